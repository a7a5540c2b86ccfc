import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { feedState } from '../../reducers/feedState';
import { changeInterval, changeSettings } from '../../values/connections/connectionEdits';

let app;
let tcp;
let saves;

beforeEach(async () => {
  app = await pausedApp();
  tcp = app.at(1).tcp;
  saves = [];
  app.jobs.services.statuses.save = async (_, status) => void saves.push(status);
});

/** The timeout is 1000 ms. */
async function polling(blockCount, pollMs, settings) {
  const blocks = Array.from({ length: blockCount }, (_, index) => range(index * 20, index + 1));
  const meter = await app.connect(tcpSettings(1, settings), blocks, pollMs);
  await meter.session.start();
  await app.clock.advance(50);
  return {
    ...meter,
    current: () => blocks.filter((_, index) => feedState(meter.feed(index)).isCurrent).length,
  };
}

const freeze = () => (tcp.chooseFault = () => 'drop');

function moveWallClock(ms) {
  const { wall } = app.clock;
  app.clock.wall = () => wall() + ms;
}

function everStale(meter) {
  const seen = { stale: false };
  app.jobs.store.subscribe(
    () => (seen.stale ||= Object.values(meter.poll().feeds).some((feed) => feedState(feed).isStale)),
  );
  return seen;
}

describe('a device with 8 blocks that freezes', () => {
  test('has no live value once the interval and one timeout have passed, and all again when it answers', async () => {
    const meter = await polling(8, 1000);
    freeze();
    await app.clock.advance(1900);
    expect(meter.current()).toBe(8);
    await app.clock.advance(100);
    expect(meter.current()).toBe(0);
    expect(feedState(meter.feed(7))).toEqual({ isCurrent: false, isStale: true, problem: null });
    tcp.chooseFault = () => null;
    await app.clock.advance(5000);
    expect([meter.current(), meter.poll().lastStatus]).toEqual([8, 'ok']);
  });

  test('is in error from its first timeout, also after Stop and Start', async () => {
    const meter = await polling(8, 1000);
    freeze();
    await app.clock.advance(2000);
    expect(meter.poll().lastStatus).toBe('error');
    meter.session.stop();
    await meter.session.start();
    expect([meter.poll().lastStatus, saves]).toEqual(['error', ['error']]);
  });

  test('does not look live again when the interval is raised', async () => {
    const meter = await polling(8, 1000);
    freeze();
    await app.clock.advance(2000);
    await meter.edit(changeInterval(60_000));
    await app.clock.advance(1500);
    expect(meter.current()).toBe(0);
  });
});

test('values of a slow but healthy line stay live, and are overdue one timeout after its cycle', async () => {
  const meter = await polling(8, 100, { gapMs: 500 });
  const seen = everStale(meter);
  await app.clock.advance(20_000);
  expect([seen.stale, meter.current()]).toEqual([false, 8]);
  freeze();
  await app.clock.advance(5200);
  expect(meter.current()).toBe(0);
});

test.each([0, 200])(
  'beside a dead unit, the values of another stay live, with a gap of %d ms',
  async (gapMs) => {
    const blocks = [1, 1, 1, 2, 2, 2].map((unitId, index) => range(index * 20, 4, { unitId }));
    const meter = await app.connect(tcpSettings(1, { gapMs }), blocks);
    tcp.chooseFault = ({ unitId }) => (unitId === 2 ? 'drop' : null);
    await meter.session.start();
    await app.clock.advance(15_000);
    const seen = everStale(meter);
    await app.clock.advance(30_000);
    expect([seen.stale, meter.feed(0).failure, meter.feed(3).failure?.kind]).toEqual([
      false,
      null,
      'timeout',
    ]);
  },
);

test('an age ticks between cycles, whatever the wall clock does', async () => {
  const meter = await polling(1, 60_000);
  freeze();
  await app.clock.advance(62_000);
  const problems = [];
  for (const jumpMs of [0, 3_600_000, -7_200_000]) {
    moveWallClock(jumpMs);
    await app.clock.advance(1000);
    problems.push(feedState(meter.feed()).problem);
  }
  expect(problems).toEqual([63, 64, 65].map((age) => `Timeout: no reply · value ${age} s old`));
});

test('an age includes the time that the phone slept, when its monotonic clock stood still', async () => {
  const meter = await polling(1, 1000);
  await app.change({ visibility: 'background' });
  moveWallClock(3_600_000);
  freeze();
  await app.change({ visibility: 'active' });
  await app.clock.advance(1500);
  expect(feedState(meter.feed()).problem).toMatch('value 60 min old');
});

test('TX shows while its request still waits', async () => {
  freeze();
  const meter = await polling(1, 1000, { timeoutMs: 10_000 });
  await app.clock.advance(100);
  expect(meter.counts()).toEqual([1, 0, 0]);
});

test('a flapping device causes no save while it is polled, and one at Stop', async () => {
  const meter = await polling(1, 100);
  const saveConnection = jest.spyOn(app.jobs.services.connections, 'save');
  const handle = tcp.device.handle.bind(tcp.device);
  let requests = 0;
  tcp.device.handle = (pdu) => (++requests % 2 ? Uint8Array.of(0x83, 6) : handle(pdu));
  const shown = [];
  while (shown.length < 20) {
    await app.clock.advance(100);
    shown.push(meter.poll().lastStatus);
  }
  expect([shown, saves]).toEqual([Array(10).fill(['error', 'ok']).flat(), []]);
  meter.session.stop();
  expect([saves, saveConnection.mock.calls]).toEqual([['ok'], []]);
});

test.each([
  ['in-use', 'ok'],
  ['removed', 'error'],
])(
  'an adapter that is %s leaves the status %s, and is forgotten with the target',
  async (problem, status) => {
    const meter = await polling(1, 100);
    meter.session.stop({ kind: 'adapter', problem });
    expect([meter.poll().lastStatus, meter.poll().stoppedBy.problem]).toEqual([status, problem]);
    await meter.edit(changeSettings(tcpSettings(2), false));
    expect([meter.poll().lastStatus, meter.poll().stoppedBy]).toEqual(['never', null]);
  },
);

test('a stopped poll updates the store no more', async () => {
  const meter = await polling(2, 100);
  freeze();
  await app.clock.advance(1500);
  meter.session.stop();
  await app.clock.advance(200);
  const stopped = meter.poll();
  await app.clock.advance(60_000);
  expect(meter.poll()).toBe(stopped);
});

test('each stop and each pause begins a new run of samples', async () => {
  const meter = await polling(1, 100);
  await app.clock.advance(100);
  meter.session.stop();
  await meter.session.start();
  await app.clock.advance(50);
  await app.change({ online: false });
  await app.change({ online: true });
  await app.clock.advance(50);
  expect(meter.feed().samples.map(({ run }) => run)).toEqual([1, 1, 2, 3]);
});

test('a block read out of turn reaches the table at once, and the log not at all', async () => {
  const meter = await polling(2, 60_000);
  meter.session.startLog();
  tcp.device.holding[20] = 42;
  meter.session.readNext(meter.connection().blocks[1].id);
  await app.clock.advance(20);
  expect([meter.feed(1).lastGood.cells[0], meter.poll().log.rowCount]).toEqual([42, 0]);
});
