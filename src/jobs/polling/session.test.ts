import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { feedState } from '../../reducers/feedState';
import {
  addBlock,
  changeBlock,
  changeRegister,
  changeSettings,
} from '../../values/connections/connectionEdits';

let app;
let meter;
let tcp;

async function startPolling(connection = meter, ms = 250) {
  await connection.session.start();
  await app.clock.advance(ms);
}

beforeEach(async () => {
  app = await pausedApp();
  meter = await app.connect(tcpSettings(1), [range(0, 6), range(20, 1)]);
  tcp = app.at(1).tcp;
});

describe('polling', () => {
  test('keeps the screen awake and the socket open until Stop, then marks values as not live', async () => {
    await startPolling();
    expect([app.phone.awake, app.openSockets(), feedState(meter.feed()).isCurrent]).toEqual([true, 1, true]);
    expect(meter.poll().lastStatus).toBe('ok');
    meter.session.stop();
    expect([app.phone.awake, app.openSockets(), feedState(meter.feed()).isCurrent]).toEqual([
      false,
      0,
      false,
    ]);
    expect(meter.counts()).toEqual([6, 6, 0]);
  });

  test('does not call old values live after a restart', async () => {
    await startPolling();
    meter.session.stop();
    app.at(1).state = 'silent';
    await startPolling();
    expect(feedState(meter.feed()).isCurrent).toBe(false);
  });

  test('fails every row with one ERR a cycle while the device is unreachable, and recovers', async () => {
    await startPolling();
    app.at(1).state = 'refusing';
    tcp.script.push('close');
    await app.clock.advance(2100);
    expect(meter.counts()).toEqual([7, 6, 3]);
    expect([0, 1].map((block) => feedState(meter.feed(block)).problem)).toEqual(
      Array(2).fill('Timeout: connection refused · value 2 s old'),
    );
    expect(meter.feed().lastGood.cells[0]).toBe(1234);
    expect(meter.poll().lastStatus).toBe('error');

    app.at(1).state = 'up';
    await app.clock.advance(500);
    expect(feedState(meter.feed())).toEqual({ isCurrent: true, isStale: false, problem: null });
  });

  test('keeps 300 samples', async () => {
    await startPolling(meter, 40_050);
    const { samples } = meter.feed();
    expect([samples.length, samples[299].at - samples[0].at]).toEqual([300, 29_900]);
  });

  test('runs for several connections at once', async () => {
    const other = await app.connect(tcpSettings(2), [range(0, 1)]);
    await other.session.start();
    await startPolling();
    other.session.stop();
    expect([meter.counts(), other.counts(), app.phone.awake]).toEqual([[6, 6, 0], [3, 3, 0], true]);
  });

  test('drops a reply that was on its way when its block was edited', async () => {
    tcp.script.push('late');
    tcp.lateMs = 300;
    await startPolling(meter, 100);
    await meter.edit(changeBlock(meter.connection().blocks[0].id, range(100, 6)));
    await app.clock.advance(500);
    expect(new Set(meter.feed().samples.map(({ cells }) => cells[0]))).toEqual(new Set([0]));
  });

  test('keeps history when only an alias changes, and drops it with the target', async () => {
    await startPolling();
    await meter.edit(
      changeRegister(meter.connection().blocks[0].id, 0, {
        alias: 'A',
        unit: '',
        displayMode: null,
        formula: '',
      }),
    );
    expect(meter.feed().samples).toHaveLength(3);
    app.at(2).tcp.device.holding[0] = 7;
    await meter.edit(changeSettings(tcpSettings(2), false));
    await app.clock.advance(50);
    expect(meter.feed().samples.map(({ cells }) => cells[0])).toEqual([7]);
    expect(app.at(1).open).toBe(0);
  });

  test('refuses a 501st block', async () => {
    for (let count = 2; count < 500; count++) await meter.edit(addBlock(range(count, 1)));
    await expect(meter.edit(addBlock(range(0, 1)))).rejects.toThrow('at most 500 blocks');
  });
});

describe.each([
  ['without a network', { online: false }, { online: true }],
  ['in the background', { visibility: 'background' }, { visibility: 'active' }],
])('%s', (_, away, back) => {
  test('polling pauses without an ERR, resumes, and the log tells the gap', async () => {
    tcp.script.push(null, null, 'drop');
    await meter.session.start();
    meter.session.startLog();
    await app.clock.advance(150);
    await app.change(away);
    await app.clock.advance(42_000);
    expect([meter.poll().status, app.openSockets(), ...meter.counts()]).toEqual(['paused', 0, 3, 2, 0]);
    await app.change(back);
    await app.clock.advance(50);
    // A check read follows the request that was cut short.
    expect([meter.poll().status, ...meter.counts()]).toEqual(['polling', 6, 5, 0]);
    expect([app.toasts, app.logged.length]).toEqual([['Logging resumed after a gap of 42 s'], 14]);
  });

  test('a write is not sent, and not kept for later', async () => {
    await app.change(away);
    const { outcome } = await app.jobs.writer.send(meter.connection(), meter.plan(5, '42'));
    await app.change(back);
    await app.clock.advance(5000);
    expect([outcome.status, tcp.requestCount]).toEqual(['not-sent', 0]);
  });

  test('a write on the wire is aborted and reported as not confirmed', async () => {
    tcp.script.push('drop');
    const report = app.jobs.writer.send(meter.connection(), meter.plan(5, '42'));
    await app.clock.advance(50);
    await app.change(away);
    expect([(await report).outcome.status, app.at(1).aborts]).toEqual(['unconfirmed', 1]);
  });
});

test('a network that returns without an event is noticed, and Try anyway needs none', async () => {
  await app.change({ online: false });
  await startPolling();
  app.phone.online = true;
  await app.clock.advance(3000);
  expect(meter.poll().status).toBe('polling');
  await app.change({ online: false });
  app.jobs.conditions.tryAnyway();
  expect(meter.poll().status).toBe('polling');
});

test('a system prompt over the app on iOS pauses nothing', async () => {
  await startPolling();
  await app.change({ visibility: 'covered' });
  expect(meter.poll().status).toBe('polling');
});
