import { TCP_FAULT_NAMES } from '../../../tools/simulator/tcpFaults';
import { memoryRig, socketRig, upTo } from '../../../tools/testing/rigs';

const VALUES = [1100, 1101];
const TIMEOUT = 'Timeout: no reply';
const CUT_OFF = 'Timeout: the reply was cut off';
const BUSY = 'Exception 06 Server device busy';

// The outcome of a read that meets the fault. Then TX, RX and ERR once the next read has
// succeeded (a third frame is a check read), the sockets used, and what Diagnostics notes.
const FAULTS = {
  late: [TIMEOUT, [3, 2, 1], 1, { lateFrames: 1 }],
  'late-split': [CUT_OFF, [3, 2, 1], 1, { lateFrames: 1 }],
  'gateway-late': [TIMEOUT, [3, 2, 1], 1, { lateFrames: 1 }],
  'gateway-0b-late': [
    'Exception 0B Gateway target device failed to respond',
    [3, 3, 1],
    1,
    { lateFrames: 1 },
  ],
  'foreign-id-first': [VALUES, [2, 2, 0], 1],
  'id-previous': ['Transaction id mismatch: sent 1, got 0', [3, 2, 1], 1],
  'twice-the-bytes': ['Length error: byte count 8, expected 4', [3, 2, 1], 1],
  'not-modbus': ['Not Modbus', [3, 2, 1], 1, { skippedBytes: 28 }],
  drop: [TIMEOUT, [3, 2, 1], 1],
  truncated: [CUT_OFF, [3, 2, 1], 2],
  duplicate: [VALUES, [2, 2, 0], 1, { lateFrames: 1 }],
  'id-zero': ['Transaction id mismatch: sent 1, got 0', [3, 2, 1], 1],
  'id-swapped': ['Transaction id mismatch: sent 1, got 256', [3, 2, 1], 1],
  'unit-zero': [VALUES, [2, 2, 0], 1],
  'unit-255': [VALUES, [2, 2, 0], 1],
  'wrong-unit': ['Wrong unit: asked unit 1, unit 2 answered', [3, 2, 1], 1],
  'wrong-function': ['Wrong function code: sent FC03, got FC04', [3, 2, 1], 1],
  'length-short': ['Length error: MBAP length 6, expected 7', [3, 2, 1], 2],
  'length-long': ['Length error: MBAP length 13, expected 7', [3, 2, 1], 2],
  'count-wrong': ['Length error: byte count 6, expected 4', [3, 2, 1], 2],
  'extra-data': ['Length error: byte count 6, expected 4', [3, 2, 1], 1],
  padded: ['Length error: MBAP length 9, expected 7', [3, 2, 1], 2],
  exception: [BUSY, [2, 2, 1], 1],
  'exception-length-2': [BUSY, [2, 2, 1], 1],
  'exception-length-4': [BUSY, [2, 2, 1], 1],
  'heartbeat-before': [VALUES, [2, 2, 0], 1, { skippedBytes: 17 }],
  'heartbeat-after': [VALUES, [2, 2, 0], 1, { skippedBytes: 17 }],
  'close-after-reply': [VALUES, [2, 2, 0], 2, { reconnects: 1 }],
  'close-mid-reply': ['Connection closed', [3, 2, 1], 2],
  close: ['Connection closed', [3, 2, 1], 2],
  reset: ['Connection closed', [3, 2, 1], 2],
};

async function play(rig, fault, chunkSize) {
  const [outcome, counts, sockets, notes] = FAULTS[fault];
  rig.peer.script.push(fault);
  rig.peer.chunkSize = chunkSize;
  // The exception comes at once, so the reply must be less late to come within the next request.
  if (fault === 'gateway-0b-late') rig.peer.lateMs = 100;
  try {
    expect(await rig.read(100)).toEqual(outcome);
    expect(await rig.read(150)).toEqual([1150, 1151]);
    expect(rig.counts()).toEqual(counts);
    expect(rig.peer.connectionCount).toBe(sockets);
    expect(rig.traffic.counters()).toMatchObject({ lateFrames: 0, skippedBytes: 0, ...notes });
  } finally {
    await rig.close();
  }
}

test('the table holds every fault of the simulator but those that last, and the one of writes', () => {
  expect(TCP_FAULT_NAMES.filter((name) => !FAULTS[name])).toEqual([
    'gateway-buffering',
    'buffering',
    'freeze',
    'wrong-echo',
    'flood',
  ]);
});

describe.each(Object.keys(FAULTS))('%s', (fault) => {
  test('at every chunk size', async () => {
    for (const chunkSize of upTo(30)) await play(memoryRig(), fault, chunkSize);
  });
  test('over a real socket, whole and byte by byte', async () => {
    await Promise.all([Infinity, 1].map(async (chunkSize) => play(await socketRig(), fault, chunkSize)));
  });
});

describe.each([
  ['in memory', memoryRig],
  ['over a real socket', socketRig],
])('%s', (_, makeRig) => {
  let rig;
  beforeEach(async () => (rig = await makeRig()));
  afterEach(() => rig.close());

  test('a silent socket is reopened after three timeouts, and no sooner', async () => {
    rig.peer.script.push('freeze');
    for (let turn = 0; turn < 3; turn++) expect(await rig.read(100)).toBe(TIMEOUT);
    expect(rig.peer.connectionCount).toBe(1);
    expect(await rig.read(100)).toEqual(VALUES);
    expect([rig.peer.connectionCount, ...rig.counts()]).toEqual([2, 7, 3, 3]);
  });

  test('a closed idle socket is reopened without an error', async () => {
    rig.peer.idleMs = 100;
    await rig.read(100);
    await rig.wait(400);
    expect(await rig.read(100)).toEqual(VALUES);
    expect([rig.peer.connectionCount, ...rig.counts()]).toEqual([2, 2, 2, 0]);
  });

  test('a device that closes after each reply gets a socket for each request, and no error', async () => {
    rig.peer.chooseFault = () => 'close-after-reply';
    for (let turn = 0; turn < 5; turn++) expect(await rig.read(100)).toEqual(VALUES);
    expect(await rig.write(6, 5, [1])).toEqual({ status: 'done' });
    expect([rig.peer.connectionCount, ...rig.counts()]).toEqual([6, 6, 6, 0]);
  });

  test.each(['close', 'reset'])(
    'a read that meets a %s on a reused socket is sent once more',
    async (fault) => {
      rig.peer.script.push(null, fault, null, null, fault, fault);
      await rig.read(100);
      expect(await rig.read(100)).toEqual(VALUES);
      expect(rig.counts()).toEqual([4, 3, 1]);
      expect(await rig.read(100)).toBe('Connection closed');
      expect(rig.counts()).toEqual([6, 3, 3]);
    },
  );

  test('a read that got part of a reply, and a write, are not sent again', async () => {
    rig.peer.script.push(null, 'close-mid-reply', null, null, 'close');
    await rig.read(100);
    expect(await rig.read(100)).toBe('Connection closed');
    await rig.read(100);
    expect((await rig.write(6, 5, [1])).status).toBe('unconfirmed');
    expect(rig.counts()).toEqual([5, 3, 2]);
  });

  test.each([0, 255])('a request to unit %i goes out as such and takes any unit’s reply', async (unitId) => {
    const seen = [];
    rig.peer.onRequest = (request) => seen.push(request.unitId);
    rig.peer.script.push('wrong-unit');
    expect(await rig.read(100, 2, 3, unitId)).toEqual(VALUES);
    expect(seen).toEqual([unitId]);
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 0x99])('exception %i keeps the socket', async (code) => {
    rig.peer.exceptionCode = code;
    rig.peer.script.push('exception');
    expect(await rig.read(100)).toMatch(`Exception ${code.toString(16).toUpperCase().padStart(2, '0')} `);
    expect(await rig.read(100)).toEqual(VALUES);
    // After 05 and 0B the reply may still come, so a check read goes first.
    const frames = code === 5 || code === 11 ? 3 : 2;
    expect([rig.peer.connectionCount, ...rig.counts()]).toEqual([1, frames, frames, 1]);
  });
});

test('the socket is reset, not closed, after a write times out', async () => {
  const rig = await socketRig();
  rig.peer.script.push('drop');
  await rig.write(6, 5, [1]);
  await rig.read(100);
  expect([rig.simulator.resetsSeen(), rig.peer.connectionCount]).toEqual([1, 2]);
  await rig.close();
});
