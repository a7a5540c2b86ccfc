import { FakeTransport } from '../../../tools/simulator/fakeTransport';
import { range } from '../../../tools/testing/fixtures';
import { PausedClock } from '../../../tools/testing/pausedClock';
import { ModbusClient } from './client';
import { PollLoop } from './pollLoop';
import { Traffic } from './traffic';

function polling({ blocks = [range(0, 1)], intervalMs = 100, frameMs = 0, script = [] }) {
  const clock = new PausedClock(frameMs);
  const traffic = new Traffic(clock);
  const transport = new FakeTransport(clock, traffic);
  transport.script.push(...script);
  const plan = { intervalMs };
  const readings = [];
  const loop = new PollLoop({
    client: new ModbusClient(transport, traffic, () => 1000),
    clock,
    blocks: () => blocks,
    intervalMs: () => plan.intervalMs,
    onReading: (block, outcome) =>
      readings.push([block.startAddress, outcome.ok ? outcome.cells[0] : outcome.failure.kind]),
    onCycle() {},
  });
  const running = loop.run();
  return {
    clock,
    transport,
    traffic,
    loop,
    plan,
    readings,
    running,
    starts: () => transport.requests.map(({ at }) => at),
  };
}

test('blocks go one at a time, in order, and a failing one does not stop the others', async () => {
  const blocks = [range(2, 1), range(1, 1), range(0, 1)];
  const { clock, readings, starts, traffic } = polling({
    blocks,
    intervalMs: 5000,
    script: [{ exception: 2 }, 'drop'],
  });
  await clock.advance(2000);
  expect(readings).toEqual([
    [2, 'exception'],
    [1, 'timeout'],
    [0, 1234],
  ]);
  expect(starts()).toEqual([0, 1, 1001]);
  expect(traffic.counters()).toMatchObject({ tx: 3, rx: 2, err: 2 });
});

test('cycles keep to the grid on a clock that ticks in frames', async () => {
  const { clock, starts } = polling({ frameMs: 17 });
  await clock.advance(100_050);
  expect(starts()).toHaveLength(1001);
  expect(starts().filter((at, cycle) => at < cycle * 100 || at > cycle * 100 + 18)).toEqual([]);
});

test('after an overrun the next cycle starts at once, with no timer and no burst', async () => {
  const { clock, starts } = polling({ script: [null, { delayMs: 350 }] });
  await clock.advance(449);
  const timersBefore = clock.timersSet;
  await clock.advance(1);
  // The one new timer is the fake's reply.
  expect(clock.timersSet - timersBefore).toBe(1);
  await clock.advance(250);
  expect(starts()).toEqual([0, 100, 450, 550, 650]);
});

test.each([
  { delayMs: 120, expected: [0, 100, 220, 300, 400, 500] },
  { delayMs: 199, expected: [0, 100, 299, 349, 400, 500] },
  { delayMs: 200, expected: [0, 100, 300, 400, 500] },
])('a cycle of $delayMs ms at 100 ms leaves starts at $expected', async ({ delayMs, expected }) => {
  const { clock, starts } = polling({ script: [null, { delayMs }] });
  await clock.advance(550);
  expect(starts()).toEqual(expected);
});

test('a timer that rings very late is not followed by a burst', async () => {
  const { clock, starts } = polling({});
  await clock.advance(150);
  clock.time = 290;
  await clock.advance(200);
  expect(starts()).toEqual([0, 100, 290, 340, 400]);
});

test('a shorter interval cuts the wait under way', async () => {
  const { clock, loop, plan, starts } = polling({ intervalMs: 60_000 });
  await clock.advance(5000);
  plan.intervalMs = 100;
  loop.reschedule();
  await clock.advance(250);
  expect(starts()).toEqual([0, 5000, 5100, 5200]);
});

test('stopping closes the link and leaves no timer', async () => {
  const { clock, loop, transport, running } = polling({});
  await clock.advance(150);
  expect(transport.isOpen).toBe(true);
  loop.stop();
  await running;
  expect([transport.isOpen, clock.timers.size]).toEqual([false, 0]);
});

test('a block asked for out of turn is read next, or at once between cycles, and moves no cycle', async () => {
  const blocks = [range(1, 1), range(2, 1), range(3, 1)];
  const { clock, loop, readings, starts } = polling({ blocks, intervalMs: 5000 });
  loop.readNext(blocks[2]);
  await clock.advance(1000);
  loop.readNext(blocks[1]);
  await clock.advance(4000);
  expect(readings.map(([address]) => address)).toEqual([1, 3, 2, 3, 2]);
  expect(starts()).toEqual([0, 1, 2, 3, 1000, 5000]);
});
