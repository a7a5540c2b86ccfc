import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { RTU_TARGET } from '../../../tools/testing/rigs';

let app;

async function startPolling(connection, ms = 250) {
  await connection.session.start();
  await app.clock.advance(ms);
}

beforeEach(async () => {
  app = await pausedApp();
});

describe('over USB', () => {
  const connectDrive = (target = RTU_TARGET) =>
    app.connect(tcpSettings(0, { target }), [range(0, 1, { unitId: 7 })]);
  const stateOf = (drive) => [drive.poll().status, drive.poll().stoppedBy?.problem];

  test('denied permission stops the poll, and Retry starts it, with or without a network', async () => {
    const drive = await connectDrive();
    await app.change({ online: false });
    app.usb.answers.push(false);
    await startPolling(drive);
    expect(stateOf(drive)).toEqual(['stopped', 'denied']);
    await startPolling(drive);
    expect([...stateOf(drive), drive.feed().lastGood.cells[0]]).toEqual(['polling', undefined, 1234]);
  });

  test.each([
    ['between requests', 250],
    ['during a request', 201],
  ])('unplugging %s stops the poll, and the adapter is found again after replugging', async (_, ms) => {
    const drive = await connectDrive();
    await startPolling(drive, ms);
    app.usb.unplug();
    await app.clock.advance(0);
    expect([...stateOf(drive), app.phone.awake]).toEqual(['stopped', 'removed', false]);
    await startPolling(drive);
    expect(stateOf(drive)).toEqual(['stopped', 'missing']);
    app.usb.attached = true;
    await startPolling(drive);
    expect(stateOf(drive)).toEqual(['polling', undefined]);
  });

  test('a normal Stop closes the port and blames nothing', async () => {
    const drive = await connectDrive();
    await startPolling(drive);
    drive.session.stop();
    await app.clock.advance(100);
    expect([...stateOf(drive), app.usb.line]).toEqual(['stopped', undefined, null]);
  });

  test('a second poll with other line settings is refused and leaves the first alone', async () => {
    const [first, second] = [await connectDrive(), await connectDrive({ ...RTU_TARGET, baud: 9600 })];
    await startPolling(first);
    await startPolling(second);
    expect([stateOf(second), stateOf(first), first.counts()[2]]).toEqual([
      ['stopped', 'in-use'],
      ['polling', undefined],
      0,
    ]);
  });
});
