import { memoryRig, TIMEOUT_MS } from '../../../tools/testing/rigs';

function recordRequests(rig) {
  const seen = [];
  rig.peer.onRequest = ({ id, pdu }) => seen.push({ id, code: pdu[0], at: rig.clock.now() });
  return seen;
}

const READ = { unitId: 1, functionCode: 3, startAddress: 100, quantity: 1 };
const WRITE = { unitId: 1, functionCode: 6, startAddress: 5, values: [42] };

describe('connecting', () => {
  test('is tried again 200 ms after each failure, until one timeout has passed', async () => {
    const rig = memoryRig();
    rig.network.state = 'refusing';
    expect(await rig.read(100)).toBe('Timeout: connection refused');
    expect(rig.network.dials).toEqual([0, 201, 402]);
    expect([rig.clock.now(), ...rig.counts()]).toEqual([TIMEOUT_MS, 0, 0, 1]);
  });

  test('succeeds without an error if the device comes up in time', async () => {
    const rig = memoryRig();
    rig.network.state = 'refusing';
    rig.clock.after(300, () => (rig.network.state = 'up'));
    expect(await rig.read(100)).toEqual([1100, 1101]);
    expect(rig.counts()).toEqual([1, 1, 0]);
  });

  test('gives up on a silent host at the timeout, and a write is then not sent', async () => {
    const rig = memoryRig();
    rig.network.state = 'silent';
    expect(await rig.write(6, 5, [1])).toMatchObject({ status: 'not-sent', failure: { problem: 'silent' } });
    expect([rig.clock.now(), rig.network.open]).toEqual([TIMEOUT_MS, 0]);
  });
});

test('the wait after connecting and the gap do not count towards the timeout', async () => {
  const rig = memoryRig({ settleMs: 3000, gapMs: 2000 });
  const seen = recordRequests(rig);
  await rig.read(100);
  await rig.read(100);
  expect(seen.map(({ at }) => at)).toEqual([3002, 5004]);
  expect(rig.counts()).toEqual([2, 2, 0]);
});

test('quick requests share one timer', async () => {
  const rig = memoryRig();
  await rig.read(100);
  await rig.read(100);
  const before = rig.clock.timersSet;
  for (let turn = 0; turn < 100; turn++) await rig.read(100);
  // The network in memory sets two for each request.
  expect(rig.clock.timersSet - before).toBe(200);
});

test('a reply that waited behind a busy thread is not a timeout', async () => {
  const rig = memoryRig();
  rig.peer.script.push('late');
  // The reply is on its way when the thread blocks, and is due just after the timeout's timer.
  rig.peer.lateMs = TIMEOUT_MS - 1.5;
  rig.clock.after(TIMEOUT_MS + 0.75, () => (rig.clock.time += 500));
  expect(await rig.read(100)).toEqual([1100, 1101]);
});

test('late frames keep a slow device’s socket open', async () => {
  const rig = memoryRig();
  rig.peer.chooseFault = () => 'late';
  for (const address of [100, 110, 120, 130, 140]) expect(await rig.read(address)).toBe('Timeout: no reply');
  expect(rig.peer.connectionCount).toBe(1);
});

test('register values that look like the next reply are not taken for it', async () => {
  for (const fault of ['late-split', 'length-short', 'wrong-unit']) {
    const rig = memoryRig();
    // id 2, protocol 0, length 5, unit 1, FC03, 2 bytes, 0xDEAD
    rig.peer.device.holding.set([0, 2, 0, 5, 0x0103, 0x02de, 0xad00], 300);
    rig.peer.script.push(fault);
    rig.peer.chunkSize = 1;
    await rig.read(300, 7);
    expect(await rig.read(150, 1)).toEqual([1150]);
  }
});

describe('a write', () => {
  test('goes out after the request in flight and ahead of waiting reads', async () => {
    const rig = memoryRig();
    await rig.read(100);
    await rig.wait(100);
    const seen = recordRequests(rig);
    await rig.until(Promise.all([rig.client.read(READ), rig.client.read(READ), rig.client.write(WRITE)]));
    expect(seen.map(({ code }) => code)).toEqual([3, 6, 3]);
  });

  test('passes a read that is waiting out the gap', async () => {
    const rig = memoryRig({ gapMs: 1000 });
    await rig.read(100);
    const seen = recordRequests(rig);
    const [read] = await rig.until(Promise.all([rig.client.read(READ), rig.client.write(WRITE)]));
    expect(seen.map(({ code }) => code)).toEqual([6, 3]);
    expect([read.ok, ...rig.counts()]).toEqual([true, 3, 3, 0]);
  });
});

test('the socket closes and no timer is left once nothing needs them', async () => {
  const rig = memoryRig();
  await rig.read(100);
  await rig.close();
  await rig.wait(5);
  expect([rig.peer.openCount, rig.clock.timers.size]).toEqual([0, 0]);
});

test('Diagnostics keeps the last 500 frames and the round trips, until a reset', async () => {
  const rig = memoryRig();
  for (let turn = 0; turn < 300; turn++) await rig.read(100);
  rig.peer.script.push('late');
  rig.peer.lateMs = 50;
  await rig.read(20000);
  const frames = rig.traffic.frames();
  expect([frames.length, frames[0].serial, frames[499].serial]).toEqual([500, 102, 601]);
  expect(rig.traffic.counters()).toMatchObject({
    minRoundTripMs: 2,
    maxRoundTripMs: 52,
    lastRoundTripMs: 52,
    totalRoundTripMs: 652,
    errByCause: { 'Exception 02 Illegal data address': 1 },
  });

  const inFlight = rig.client.read(READ);
  rig.traffic.reset();
  await rig.until(inFlight);
  expect(rig.counts()).toEqual([0, 0, 0]);
});
