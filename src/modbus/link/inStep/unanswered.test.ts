import { SimulatedDevice } from '../../../../tools/simulator/devices/device';
import {
  expectRecovery,
  gatewayRig,
  memoryRig,
  rtuRig,
  socketRig,
  TIMEOUT_MS,
} from '../../../../tools/testing/rigs';
import { rtuFrame } from '../../framing/rtu';
import { encodeRead } from '../../pdu/pdu';
import { Unanswered } from './unanswered';

const TIMEOUT = 'Timeout: no reply';
const [A, B] = [
  [1100, 1101],
  [1150, 1151],
];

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

  test.each(['unit-zero', 'unit-255'])(
    'with %s in every reply, a late one is not shown under the next unit',
    async (fault) => {
      const rig = gatewayRig();
      rig.peer.chooseFault = () => fault;
      await rig.poll(
        [
          [100, 2, 1],
          [150, 2, 2],
        ],
        1,
      );
      rig.peer.outboxOf(rig.peer.device).play([1.5 * TIMEOUT_MS]);
      expectRecovery(
        await rig.poll(
          [
            [100, 2, 1],
            [150, 2, 2],
          ],
          4,
        ),
        [A, B],
      );
      expect(rig.counts()[2]).toBe(1);
    },
  );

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
