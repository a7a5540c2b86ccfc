import {
  converterRig,
  expectRecovery,
  gatewayRig,
  memoryRig,
  rtuRig,
  TIMEOUT_MS,
  upTo,
} from '../../../../tools/testing/rigs';
import { wordAt } from '../../pdu/bytes';

const TIMEOUT = 'Timeout: no reply';
const REFUSED = 'Exception 02 Illegal data address';
const [A, B] = [
  [1100, 1101],
  [1150, 1151],
];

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

  test('a unit that takes writes and answers nothing gets them again after two silent checks', async () => {
    rig.peer.chooseFault = () => 'drop';
    const outcomes = [];
    for (const value of upTo(5))
      outcomes.push([(await rig.write(16, 5, [value])).status, rig.peer.device.holding[5]].join(' '));
    expect(outcomes).toEqual(['unconfirmed 1', 'not-sent 1', 'not-sent 1', 'unconfirmed 4', 'unconfirmed 5']);
    expect(rig.counts()).toEqual([5, 0, 5]);
  });

  test('a write sent after two silent checks is not confirmed by the late echo of the one before', async () => {
    rig.peer.script.push(null, 'late');
    rig.peer.lateMs = 3.5 * TIMEOUT_MS;
    rig.peer.chooseFault = () => 'drop';
    await rig.read(100);
    for (const status of ['unconfirmed', 'not-sent', 'not-sent', 'unconfirmed'])
      expect((await rig.write(6, 5, [1])).status).toBe(status);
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

    test('is given the whole 10 s once it has been seen to answer late', async () => {
      rig.peer.script.push('drop');
      await rig.poll([[100], [150]], 8);
      rig.peer.script.push('late');
      await rig.read(100);
      await rig.wait(TIMEOUT_MS);
      rig.peer.script.push('late', 'late');
      expect(await rig.read(100)).toBe(TIMEOUT);
      rig.peer.lateMs = 2.8 * TIMEOUT_MS;
      rig.clock.after(TIMEOUT_MS, () => (rig.peer.device.holding[150] = 7));
      expect(await rig.read(150)).not.toEqual(B);
      await rig.wait(3 * TIMEOUT_MS);
      expect(await rig.read(150)).toEqual([7, 1151]);
    });

    test('gets one check after a minute, in case a bad line had lost the others', async () => {
      rig.peer.script.push('drop');
      await rig.poll([[100], [150]], 8);
      await rig.wait(60_000);
      rig.traffic.reset();
      rig.peer.script.push('drop');
      expectRecovery(await rig.poll([[100], [150]], 8), [A, B]);
      expect(sent().filter((frame) => frame.startsWith('check'))).toEqual(['check 3:150:1']);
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
