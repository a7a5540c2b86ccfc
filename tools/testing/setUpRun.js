module.exports = () => {
  // A half-hour zone with daylight saving, so that no test passes only in UTC.
  process.env.TZ = 'Australia/Adelaide';
};
