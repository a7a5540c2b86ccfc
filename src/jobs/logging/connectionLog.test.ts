import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { RTU_TARGET } from '../../../tools/testing/rigs';
import { changeSettings } from '../../values/connections/connectionEdits';

async function logging(settings = tcpSettings(502)) {
  const app = await pausedApp();
  const meter = await app.connect(settings, [range(0, 2)]);
  void meter.session.start();
  await app.clock.advance(1050);
  meter.session.startLog();
  await app.clock.advance(300);
  return { app, meter };
}

function expectEnd({ app, meter }, cause) {
  const message = `Logging stopped: ${cause}`;
  expect([meter.poll().log, meter.poll().logEnd.cause]).toEqual([null, message]);
  expect(app.toasts).toContain(message);
}

test('Stop logging says how many rows the log has, and leaves no notice behind', async () => {
  const { app, meter } = await logging();
  meter.session.log.stop();
  expect([app.toasts, meter.poll().logEnd]).toEqual([['Logging stopped after 6 rows'], null]);
});

test('a log that ends with its poll says so', async () => {
  const run = await logging();
  run.meter.session.stop();
  expectEnd(run, 'polling was stopped');
});

test('a log whose adapter is removed says so', async () => {
  const run = await logging(tcpSettings(0, { target: RTU_TARGET }));
  run.app.usb.unplug();
  await run.app.clock.advance(100);
  expectEnd(run, 'Adapter removed');
});

test('a log ends at a change of target, before the other device has answered', async () => {
  const run = await logging();
  await run.meter.edit(changeSettings(tcpSettings(503), false));
  await run.app.clock.advance(300);
  expectEnd(run, 'the connection now points at another device');
  expect([run.app.logged.length, run.meter.poll().status]).toEqual([6, 'polling']);
});

test('a log that starts during a pause fills after it, and counts its gap from its own start', async () => {
  const { app, meter } = await logging();
  meter.session.log.stop();
  await app.change({ online: false });
  await app.clock.advance(60_000);
  meter.session.startLog();
  await app.clock.advance(5000);
  await app.change({ online: true });
  await app.clock.advance(50);
  expect([app.toasts.at(-1), meter.poll().log.rowCount]).toEqual(['Logging resumed after a gap of 5 s', 2]);
});
