import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { preferencesChanged } from '../../reducers/preferences';
import { logEveryPreference } from './connectionLog';

/** Unit 2 is dead, so a cycle takes its timeout. */
async function polling(pollMs, everyMs, timeoutMs = 100) {
  const app = await pausedApp();
  const { tcp } = app.at(502);
  tcp.deviceAt = (unitId) => (unitId === 1 ? tcp.device : null);
  const blocks = [range(0, 1), range(0, 1, { unitId: 2 })];
  const meter = await app.connect(tcpSettings(502, { timeoutMs }), blocks, pollMs);
  const logEvery = (ms) =>
    app.jobs.store.dispatch(preferencesChanged({ [logEveryPreference(meter.id).name]: ms }));
  logEvery(everyMs);
  const startedAt = app.clock.wall();
  await meter.session.start();
  const secondsOf = (register) =>
    app.logged
      .filter((row) => row[1] === register)
      .map((row) => Math.round((Date.parse(row[0]) - startedAt) / 1000));
  return { app, meter, logEvery, secondsOf };
}

test('an interval that does not divide the pace causes no drift', async () => {
  const { app, meter, secondsOf } = await polling(700, 10_000);
  meter.session.startLog();
  await app.clock.advance(305_000);
  expect(secondsOf('U1.HR0')).toEqual(Array.from({ length: 31 }, (_, slot) => 10 * slot));
});

test.each([0, 60_000])('a log of every %d ms waits for a whole cycle', async (everyMs) => {
  const { app, meter } = await polling(1000, everyMs);
  await app.clock.advance(50);
  meter.session.startLog();
  await app.clock.advance(1500);
  expect(app.logged.map((row) => row[1])).toEqual(['U1.HR0', 'U2.HR0']);
});

test('the pace can change within one log, and the first cycle after a pause is logged', async () => {
  const { app, meter, logEvery, secondsOf } = await polling(1000, 0);
  meter.session.startLog();
  await app.clock.advance(2500);
  logEvery(60_000);
  await app.clock.advance(70_000);
  await app.change({ online: false });
  await app.clock.advance(2500);
  await app.change({ online: true });
  await app.clock.advance(4500);
  logEvery(1000);
  await app.clock.advance(2000);
  expect(secondsOf('U1.HR0')).toEqual([0, 1, 2, 62, 75, 80, 81]);
});

test('the rate is that of cycles which overrun, without the time of a pause', async () => {
  const { app, meter } = await polling(100, 0, 2000);
  meter.session.startLog();
  for (const online of [false, true]) {
    await app.clock.advance(9000);
    await app.change({ online });
  }
  await app.clock.advance(9000);
  expect(meter.poll().log.cycleMs).toBeCloseTo(2000, -2);
});
