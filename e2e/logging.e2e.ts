import { check } from './check';

check('a double tap starts one log, and another ends it', { start: 0, quantity: 1 }, async (user) => {
  await user.seesIn('U1.HR0', '1234');
  await user.doubleTap(user.text('Start logging'));
  await user.sees(/^Logging: ([5-9]|\d\d+) rows$/);
  await user.doubleTap(user.text('Stop logging'));
  await user.sees(/^Logging stopped after/);
  await user.tap('Export log');
  await user.sees('Logs: 1');
});
