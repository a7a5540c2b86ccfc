import { SimulatedDevice } from '../../../tools/simulator/device';
import { converterRig, memoryRig, rtuRig, socketRig, TIMEOUT_MS } from '../../../tools/testing/rigs';
import { rtuFrame } from '../framing/rtu';
import { wordAt } from '../pdu/bytes';
import { encodeRead } from '../pdu/pdu';
import { Unanswered } from './unanswered';

const TIMEOUT = 'Timeout: no reply';
const REFUSED = 'Exception 02 Illegal data address';
const [A, B] = [
  [1100, 1101],
  [1150, 1151],
];

function gatewayRig(timing) {
  const rig = memoryRig(timing);
  rig.peer.isGateway = true;
  return rig;
}

/** Every value shown is its own block's, and the last cycle is whole and quick. */
function expectRecovery(cycles, rows) {
  const wrong = cycles.flatMap((cycle) =>
    cycle.rows.filter((row, at) => Array.isArray(row) && row.join() !== rows[at].join()),
  );
  expect(wrong).toEqual([]);
  expect(cycles.at(-1).rows).toEqual(rows);
  expect(cycles.at(-1).busyMs).toBeLessThan(100);
}

/** The unit answers these `start:quantity` ranges of FC03, and ignores all else. */
function answerOnly({ peer }, ...ranges) {
  peer.chooseFault = ({ pdu }) =>
    pdu[0] > 4 || (pdu[0] === 3 && ranges.includes(`${wordAt(pdu, 1)}:${wordAt(pdu, 3)}`)) ? null : 'drop';
}

describe.each([
  ['a gateway that stamps the current id', gatewayRig],
  ['a TCP device', memoryRig],
  ['RTU', rtuRig],
  ['RTU over a socket', converterRig],
])('%s', (_, makeRig) => {
  let rig;
  beforeEach(async () => (rig = await makeRig()));
  const sent = () => rig.sent().map((frame) => frame.replace(` ${rig.unitId}:`, ' '));

  test('a clean line sees the blocks’ own requests and no other', async () => {
    await rig.poll([[100], [150], [20000]], 2);
    expect(sent()).toEqual(Array(2).fill(['sent 3:100:2', 'sent 3:150:2', 'sent 3:20000:2']).flat());
  });

  describe.each([1, 2])('with blocks of %i', (quantity) => {
    const blocks = [
      [100, quantity],
      [150, quantity],
    ];
    const rows = [A, B].map((row) => row.slice(0, quantity));

    test.each([1.1, 2.5, 3.5, 4.5, 7.2, 40])(
      'a reply %d timeouts late crosses no value',
      async (timeouts) => {
        rig.peer.script.push(null, null, 'late');
        rig.peer.lateMs = timeouts * TIMEOUT_MS;
        expectRecovery(await rig.poll(blocks, 50), rows);
      },
    );

    test.each([1.2, 2.5, 3.5])(
      'a device that takes %d timeouts each time gives no value until it speeds up',
      async (timeouts) => {
        rig.peer.script.push(...Array(30).fill('late'));
        rig.peer.lateMs = timeouts * TIMEOUT_MS;
        const cycles = await rig.poll(blocks, 150);
        expect(cycles.slice(0, 10).flatMap((cycle) => cycle.rows)).toEqual(Array(20).fill(TIMEOUT));
        expectRecovery(cycles, rows);
      },
    );

    test.each([3, 4, 5, 300])(
      'a unit that missed %i requests gives values at its first answer',
      async (missed) => {
        rig.peer.script.push(...Array(missed).fill('drop'));
        expectRecovery(await rig.poll(blocks, missed + 2), rows);
        expect(rig.counts()[2]).toBe(missed);
      },
    );
  });

  test.each([
    ['part of a range that has answered', [100, 2, 3], [150, 2, 3], 'check 3:100:1'],
    ['the twin table for a single register', [100, 1, 3], [150, 1, 3], 'check 4:100:1'],
    ['the twin table for a byte of coils', [100, 8, 1], [150, 3, 1], 'check 2:100:1'],
  ])('the check reads %s, however much later', async (_, answered, lost, check) => {
    rig.peer.script.push(null, 'drop');
    await rig.read(...answered);
    await rig.read(...lost);
    await rig.wait(3_600_000);
    expect(await rig.read(...lost)).toHaveLength(lost[1]);
    expect([sent()[2], ...rig.counts()]).toEqual([check, 4, 3, 1]);
  });

  test('an unanswered check fails its request unsent, with one ERR, and after two the request is tried', async () => {
    rig.peer.chooseFault = () => 'drop';
    for (let turn = 0; turn < 4; turn++) expect(await rig.read(100)).toBe(TIMEOUT);
    expect(sent()).toEqual(['sent 3:100:2', 'check 3:100:1', 'check 3:100:1', 'sent 3:100:2']);
    expect(rig.counts()).toEqual([4, 0, 4]);
  });

  test('a block is not given the late reply to its own earlier request', async () => {
    rig.peer.script.push('late');
    await rig.read(100);
    rig.peer.device.holding[100] = 7;
    expect(await rig.read(100)).toEqual([7, 1101]);
  });

  test('a late exception is not shown under the next block', async () => {
    rig.peer.script.push('late');
    await rig.read(20000);
    expect([await rig.read(100, 1), ...rig.counts()]).toEqual([[1100], 2, 1, 1]);
  });

  test.each([
    [[[100], [20000], [20010]]],
    [[[20000, 3], [20010, 4], [100]]],
    [[[20000], [20010]]],
    [
      [
        [20000, 1],
        [20010, 5],
      ],
    ],
  ])('a lost reply among refused blocks %j costs one timeout', async (blocks) => {
    for (let lost = 0; lost < blocks.length; lost++) {
      rig = await makeRig();
      rig.peer.script.push(...Array(blocks.length + lost).fill(null), 'drop');
      const cycles = (await rig.poll(blocks, 6)).slice(2);
      expect(cycles.map(({ rows }) => rows)).toEqual(
        Array(4).fill(blocks.map(([start]) => (start === 100 ? A : REFUSED))),
      );
      expect(cycles.filter(({ busyMs }) => busyMs > 100)).toEqual([]);
      expect(
        sent()
          .slice(-2 * blocks.length)
          .join(),
      ).not.toMatch('check');
    }
  });

  test('a write is not confirmed by the late echo of the one before', async () => {
    rig.peer.script.push(null, 'late');
    rig.peer.chooseFault = ({ pdu }) => (pdu[0] === 6 ? 'drop' : null);
    await rig.read(100);
    for (let turn = 0; turn < 2; turn++) expect((await rig.write(6, 5, [1])).status).toBe('unconfirmed');
    expect(sent().slice(1)).toEqual(['sent 6:5:1', 'check 3:100:2', 'sent 6:5:1']);
  });

  test('a write behind unanswered checks is never tried', async () => {
    rig.peer.chooseFault = () => 'drop';
    await rig.write(16, 5, [1]);
    for (let turn = 0; turn < 4; turn++) expect((await rig.write(16, 5, [2])).status).toBe('not-sent');
    expect(rig.peer.device.holding[5]).toBe(1);
  });

  describe('a unit that answers only its documented ranges', () => {
    beforeEach(() => answerOnly(rig, '100:2', '150:2'));

    test.each([
      ['drop', 0],
      ['late', 1.5],
      ['late', 3.5],
    ])('recovers from a %s (%d), and gets no checks once that is known', async (fault, timeouts) => {
      rig.peer.script.push('drop');
      expectRecovery(await rig.poll([[100], [150]], 8), [A, B]);
      rig.traffic.reset();
      rig.peer.script.push(fault);
      rig.peer.lateMs = timeouts * TIMEOUT_MS;
      expectRecovery(await rig.poll([[100], [150]], 8), [A, B]);
      expect(sent().join()).not.toMatch('check');
    });

    test('waits at most 10 s for quiet', async () => {
      rig.peer.script.push('drop');
      for (let turn = 0; turn < 3; turn++) await rig.read(100);
      await rig.wait(60_000);
      const [{ rows, busyMs }] = await rig.poll([[150]], 1);
      expect([rows, Math.floor(busyMs / 1000)]).toEqual([[B], 10]);
    });

    test.each([[[120, 100]], [[120, 130, 100]], [[120, 130, 140, 100]]])(
      'is not starved by the unanswered blocks of %j',
      async (starts) => {
        const cycles = await rig.poll(
          starts.map((start) => [start]),
          20,
        );
        expect(cycles.slice(-3).map(({ rows }) => rows)).toEqual(
          Array(3).fill(starts.map((start) => (start === 100 ? A : TIMEOUT))),
        );
      },
    );
  });
});

describe('behind a gateway', () => {
  test.each([0.1, 1.5, 4.5])('a reply %d timeouts after exception 0B crosses no value', async (timeouts) => {
    const rig = gatewayRig();
    rig.peer.script.push('gateway-0b-late');
    rig.peer.lateMs = timeouts * TIMEOUT_MS;
    expectRecovery(await rig.poll([[100], [150]], 10), [A, B]);
  });

  test('exception 0B to the check settles nothing', async () => {
    const rig = gatewayRig();
    rig.peer.exceptionCode = 0x0b;
    rig.peer.script.push('exception', 'exception');
    await rig.read(100);
    expect(await rig.read(150)).toMatch('Exception 0B');
    expect([await rig.read(150), ...rig.counts()]).toEqual([B, 4, 4, 2]);
    expect(rig.sent().slice(1)).toEqual(['check 1:3:150:1', 'check 1:3:150:1', 'sent 1:3:150:2']);
  });

  test.each([
    ['gateway-buffering', 2, 2],
    ['gateway-buffering', 1, 3],
    ['buffering', 2, 3],
  ])('%s with a second block of %i is cured by one new socket', async (fault, quantity, errors) => {
    const rig = memoryRig();
    rig.peer.script.push(fault);
    expectRecovery(await rig.poll([[100], [150, quantity]], 6), [A, B.slice(0, quantity)]);
    expect([rig.peer.connectionCount, rig.counts()[2]]).toEqual([2, errors]);
  });

  test.each([
    [1, 255],
    [255, 1],
    [0, 1],
  ])('unit %i’s late reply is not shown under unit %i, be they one device or two', async (first, second) => {
    for (const separate of [false, true]) {
      for (let lateMs = TIMEOUT_MS; lateMs < TIMEOUT_MS + 50; lateMs++) {
        const rig = gatewayRig();
        const other = new SimulatedDevice();
        other.holding.set(rig.peer.device.holding);
        if (separate) rig.peer.deviceAt = (unitId) => (unitId === first ? rig.peer.device : other);
        rig.peer.script.push('late');
        rig.peer.lateMs = lateMs;
        expectRecovery(
          await rig.poll(
            [
              [100, 2, first],
              [150, 2, second],
            ],
            4,
          ),
          [A, B],
        );
      }
    }
  });

  test('a dead unit does not keep unit 255 from its values', async () => {
    const rig = gatewayRig();
    rig.peer.deviceAt = (unitId) => (unitId === 255 ? rig.peer.device : null);
    const cycles = await rig.poll(
      [
        [100, 2, 1],
        [150, 2, 255],
      ],
      9,
    );
    expect(cycles.map(({ rows }) => rows)).toEqual(Array(9).fill([TIMEOUT, B]));
  });

  test.each([
    ['in memory', memoryRig],
    ['on a real socket', socketRig],
  ])('a reply that outlives its socket crosses no value, %s', async (_, makeRig) => {
    const rig = await makeRig();
    Object.assign(rig.peer, { isGateway: true, lateMs: 100 });
    rig.peer.script.push('late');
    const arrived = new Promise((resolve) => (rig.peer.onRequest = resolve));
    void arrived.then(() => rig.client.abort('Stopped'));
    expect([await rig.read(100), await rig.read(150), ...rig.counts()]).toEqual(['Stopped', B, 3, 2, 0]);
    await rig.close();
  });
});

describe('another master', () => {
  const replyOf = (...words) =>
    rtuFrame(7, Uint8Array.of(3, 2 * words.length, ...words.flatMap((word) => [0, word])));

  function onNextRequest({ peer }, steps) {
    jest.spyOn(peer, 'transmit').mockImplementationOnce(steps);
  }

  test('that asks just before us does not get its reply shown', async () => {
    const rig = await rtuRig();
    onNextRequest(rig, () => [replyOf(1, 2), rtuFrame(7, Uint8Array.of(3, 2, 0, 0, 2)), 20, replyOf(8, 9)]);
    expect([await rig.read(100), await rig.read(150), ...rig.counts()]).toEqual([[1, 2], B, 3, 3, 0]);
  });

  test('that asks what we ask is not taken for an echo', async () => {
    const rig = await rtuRig();
    await rig.read(100);
    onNextRequest(rig, (request) => [request, replyOf(1, 2), 20, replyOf(1, 2)]);
    expect([await rig.read(100), await rig.read(150)]).toEqual(['Another master is on the bus', B]);
  });
});

test('the record of a unit that never answers is bounded', () => {
  const record = new Unanswered();
  const read = (quantity) => ({ unitId: 1, pdu: encodeRead({ functionCode: 3, startAddress: 0, quantity }) });
  for (let id = 1; id <= 10_000; id++) record.add({ request: read(1 + (id % 2)), id });
  expect([record.size, record.hasLookalike(read(2)), record.hasLookalike(read(3))]).toEqual([
    64,
    true,
    false,
  ]);
});
