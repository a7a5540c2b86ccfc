import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { RTU_TARGET } from '../../../tools/testing/rigs';

const MINUTE = 60_000;

let app;
let android;
let meter;
let tcp;

beforeEach(async () => {
  app = await pausedApp({ hasBackgroundModule: true });
  android = app.android;
  meter = await app.connect(tcpSettings(1, { name: 'Meter' }), [range(0, 1)], 1000);
  tcp = app.at(1).tcp;
});

afterEach(async () => {
  app.jobs.dispose();
  await pass(100);
  expect(android).toMatchObject({ holdsWakeLock: false, notice: null, timerCount: 0, overlaps: 0 });
});

const pass = (ms) => app.clock.advance(ms);
const leave = () => app.change({ visibility: 'background' });
const comeBack = () => app.change({ visibility: 'active' });

/** Ends between the first cycle and the second, whose timer was set before the service ran. */
async function logAndLeave() {
  await meter.session.start();
  meter.session.startLog();
  await pass(500);
  await leave();
}

describe('with the service', () => {
  test('an hour in the background loses no cycle', async () => {
    const times = [];
    tcp.onRequest = () => times.push(Math.floor(app.clock.now() / 10) * 10);
    await logAndLeave();
    await pass(60 * MINUTE);
    await comeBack();
    await pass(2000);
    expect(times).toEqual(Array.from({ length: 3603 }, (_, cycle) => cycle * 1000));
    expect([app.logged.length, tcp.connectionCount, ...meter.counts()]).toEqual([3603, 1, 3603, 3603, 0]);
    expect(app.toasts).toEqual([]);
    expect(android.posts).toBeLessThan(730);
  });

  test('a request that was sent in front times out in the background', async () => {
    tcp.script.push('drop');
    await logAndLeave();
    await pass(5000);
    expect([meter.poll().counters.err, meter.feed().failure]).toEqual([1, null]);
  });

  test('the notification gives each connection with its rows and errors', async () => {
    tcp.script.push('exception');
    await logAndLeave();
    await pass(5000);
    expect(android.notice).toEqual({ title: 'Polling Meter', text: '6 rows logged · 1 error' });
    await comeBack();
    await (await app.connect(tcpSettings(2, { name: 'Drive' }), [range(0, 1)])).session.start();
    await pass(5000);
    expect(android.notice).toEqual({
      title: 'Polling 2 connections',
      text: 'Meter: 11 rows logged · 1 error\nDrive: Not logging · 0 errors',
    });
  });

  test('Stop in the notification ends every poll and log, for good', async () => {
    const drive = await app.connect(tcpSettings(2), [range(0, 1)]);
    await drive.session.start();
    await logAndLeave();
    android.end({ byUser: true });
    await comeBack();
    await pass(5000);
    expect([meter.poll().status, drive.poll().status, app.openSockets()]).toEqual(['stopped', 'stopped', 0]);
    expect([android.holdsWakeLock, app.toasts]).toEqual([false, ['Logging stopped: polling was stopped']]);
  });

  test('a lost network pauses the poll, which resumes in the background even if Android tells of nothing', async () => {
    await logAndLeave();
    await app.change({ online: false });
    await pass(29_000);
    expect([android.notice.text, app.openSockets()]).toEqual(['Paused · 1 row logged · 0 errors', 0]);
    app.phone.online = true;
    await pass(1500);
    expect([meter.counts(), app.toasts]).toEqual([[2, 2, 0], ['Logging resumed after a gap of 30 s']]);
  });
});

test('a poll that the user leaves as it starts waits for the return, without blaming Android', async () => {
  void meter.session.start();
  await leave();
  await pass(100);
  expect([meter.poll().status, android.holdsWakeLock]).toEqual(['paused', false]);
  await comeBack();
  await pass(100);
  expect([meter.poll().status, android.holdsWakeLock, app.toasts]).toEqual(['polling', true, []]);
});

describe('the wake lock', () => {
  test('is held from the first poll to the last', async () => {
    const drive = await app.connect(tcpSettings(2), [range(0, 1)]);
    const held = [];
    for (const step of [
      comeBack,
      () => meter.session.start(),
      () => drive.session.start(),
      () => meter.session.stop(),
      () => app.jobs.catalog.remove(drive.id),
    ]) {
      await step();
      await pass(100);
      held.push(android.holdsWakeLock);
    }
    expect(held).toEqual([false, true, true, true, false]);
  });

  test('follows the last of many quick starts and stops', async () => {
    for (let ms = 0; ms < 30; ms += 3) {
      await meter.session.start();
      await pass(ms);
      meter.session.stop();
      await pass(ms % 2);
    }
    await pass(100);
    expect([android.holdsWakeLock, android.overlaps, app.toasts]).toEqual([false, 0, []]);
  });

  test('goes when a removed adapter ends the last poll in the background', async () => {
    meter = await app.connect(tcpSettings(1, { target: RTU_TARGET }), [range(0, 1, { unitId: 7 })], 1000);
    await logAndLeave();
    await pass(3000);
    app.usb.unplug();
    await pass(100);
    expect([app.logged.length, meter.poll().status, android.holdsWakeLock]).toEqual([4, 'stopped', false]);
  });
});

describe('without the service, the poll pauses, the app says why, and the next return tries again', () => {
  async function expectGap(cause) {
    await pass(42_000);
    expect([meter.poll().status, app.openSockets(), android.holdsWakeLock]).toEqual(['paused', 0, false]);
    await comeBack();
    await pass(2500);
    expect(meter.counts()).toEqual([4, 4, 0]);
    expect(app.toasts).toEqual([expect.stringMatching(cause), 'Logging resumed after a gap of 42 s']);
    android.refuses = null;
    await leave();
    await comeBack();
    await pass(100);
    expect(android.holdsWakeLock).toBe(true);
  }

  test.each(['to start', 'the foreground'])('Android refuses %s', async (refuses) => {
    android.refuses = refuses;
    await logAndLeave();
    await expectGap(/^Android refused/);
  });

  test('Android kills it in the background, and each pending timer still fires once', async () => {
    const fired = [];
    const setTimer = (name, ms) => app.jobs.services.clock.after(ms, () => fired.push(name));
    setTimer('before the service', 5000);
    await logAndLeave();
    setTimer('under it', 5500);
    android.end({ byUser: false });
    setTimer('after it', 6000);
    expect(android.timerCount).toBe(0);
    await expectGap(/^Android ended/);
    expect(fired).toEqual(['before the service', 'under it', 'after it']);
  });
});

describe.each([
  ['frozen', () => (app.clock.time += MINUTE)],
  [
    'asleep, with its monotonic clock',
    () => {
      const { wall } = app.clock;
      app.clock.wall = () => wall() + MINUTE;
    },
  ],
])('a process that was %s', (_, freeze) => {
  const TOLD = [expect.stringMatching(/^Android froze/), expect.stringMatching(/gap of 6[01] s$/)];

  test.each([
    ['in the background', () => pass(2000)],
    ['at the return', comeBack],
  ])('shows the gap when it thaws %s', async (_, thaw) => {
    await logAndLeave();
    freeze();
    await thaw();
    await pass(100);
    const [before, after] = meter.feed().samples;
    expect([app.toasts, meter.poll().counters.err]).toEqual([TOLD, 0]);
    expect(after.run).not.toBe(before.run);
    expect(after.steadyAt - before.steadyAt).toBeGreaterThan(MINUTE);
  });

  test('counts no error for the request that it was waiting for', async () => {
    meter = await app.connect(tcpSettings(1, { timeoutMs: 5000 }), [range(0, 1)], 1000);
    tcp.script.push('drop');
    await logAndLeave();
    freeze();
    await comeBack();
    await pass(10_000);
    expect([meter.poll().counters.err, meter.feed().live]).toEqual([0, true]);
  });

  test('does not resume a poll that had just stopped', async () => {
    await (await app.connect(tcpSettings(2), [range(0, 1)])).session.start();
    await logAndLeave();
    meter.session.stop();
    freeze();
    await pass(2000);
    expect(meter.poll().status).toBe('stopped');
  });

  test('does not take a reply from before for a new one', async () => {
    await logAndLeave();
    await app.clock.advance(1000, () => tcp.requestCount === 2);
    freeze();
    tcp.device.holding[0] = 7;
    await pass(100);
    expect(meter.feed().samples.map(({ cells }) => cells[0])).toEqual([1234, 7]);
  });
});

describe('leave to notify', () => {
  beforeEach(() => {
    android.mayNotify = false;
    app.phone.askToNotify = jest.fn(async () => {});
  });

  test.each([
    [true, 'Polling Meter'],
    [false, undefined],
  ])('is asked for once when a log starts, and no cycle waits for the answer %s', async (answer, title) => {
    app.phone.askToNotify.mockImplementation(async () => {
      void app.change({ visibility: 'background' });
      await new Promise((resolve) => app.clock.after(10_200, resolve));
      android.mayNotify = answer;
      void app.change({ visibility: 'active' });
    });
    await meter.session.start();
    meter.session.startLog();
    await pass(10_500);
    expect(android.notice?.title).toBe(title);
    await leave();
    await pass(10_000);
    expect([app.logged.length, app.toasts, app.phone.askToNotify.mock.calls.length]).toEqual([21, [], 1]);
  });

  test('without a log, is asked for only after a long absence', async () => {
    await meter.session.start();
    for (const awayMs of [5000, MINUTE]) {
      await pass(MINUTE);
      await leave();
      await pass(awayMs);
      expect(app.phone.askToNotify).not.toHaveBeenCalled();
      await comeBack();
    }
    expect(app.phone.askToNotify).toHaveBeenCalledTimes(1);
  });
});
