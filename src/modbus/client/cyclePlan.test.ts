import { memoryRig, rtuRig, TIMEOUT_MS, upTo } from '../../../tools/testing/rigs';

const TIMEOUT = 'Timeout: no reply';
const blocksOf = (units, count) =>
  upTo(units).flatMap((unitId) => upTo(count).map((index) => [100 + index, 2, unitId]));
const valuesOf = ([start]) => [1000 + start, 1001 + start];

test.each([
  ['TCP', memoryRig],
  ['RTU', rtuRig],
])('a dead unit costs one timeout and one ERR from the second cycle on, over %s', async (_, makeRig) => {
  const rig = await makeRig();
  const blocks = blocksOf(6, 9);
  rig.peer.deviceAt = (unitId) => (unitId === 3 ? null : rig.peer.device);
  const cycles = await rig.poll(blocks, 6);
  expect(cycles.map(({ busyMs }) => Math.floor(busyMs / TIMEOUT_MS))).toEqual([9, 1, 1, 1, 1, 1]);
  expect(cycles.map(({ err }) => err)).toEqual([9, 10, 11, 12, 13, 14]);
  expect(cycles[5].rows).toEqual(blocks.map((block) => (block[2] === 3 ? TIMEOUT : valuesOf(block))));
  expect(rig.network?.dials.filter((at) => at > cycles[0].busyMs) ?? []).toEqual([]);
});

test.each([0x0a, 0x0b])(
  'a unit that gets exception %i is asked for one block a cycle, in turn',
  async (exceptionCode) => {
    const rig = memoryRig();
    Object.assign(rig.peer, { exceptionCode, chooseFault: () => 'exception' });
    const cycles = await rig.poll(blocksOf(1, 3), 10);
    const asked = rig
      .sent()
      .slice(3)
      .filter((frame) => frame.startsWith('sent'));
    expect(asked.slice(0, 3)).toEqual(['sent 1:3:101:2', 'sent 1:3:102:2', 'sent 1:3:103:2']);
    expect(cycles[9].rows).toEqual(Array(3).fill(expect.stringMatching(/^Exception 0[AB] Gateway/)));
    expect(rig.counts()).toEqual([12, 12, 12]);
  },
);

test('at its first answer, all of a unit’s blocks are polled again', async () => {
  const rig = memoryRig();
  const blocks = blocksOf(1, 3);
  rig.peer.script.push('drop', 'drop', 'drop');
  const cycles = await rig.poll(blocks, 2);
  expect(cycles.map(({ rows }) => rows)).toEqual([Array(3).fill(TIMEOUT), blocks.map(valuesOf)]);
});

test('a unit that answers one block, if only with an exception, is asked for all', async () => {
  const rig = memoryRig();
  rig.peer.chooseFault = ({ pdu }) => (pdu[1] === 0 ? 'drop' : null);
  await rig.poll(
    [
      [20000, 1],
      [100, 2],
      [110, 3],
    ],
    2,
  );
  expect(rig.sent().filter((frame) => frame === 'sent 1:3:20000:1')).toHaveLength(2);
  expect(rig.counts()[2]).toBe(6);
});

test.each([[[1]], [[2]], [[1, 2]]])(
  'a gateway that hangs up on the dead units %j still gives the last one',
  async (dead) => {
    const rig = memoryRig();
    const blocks = blocksOf(3, 2);
    rig.peer.chooseFault = ({ unitId }) => (dead.includes(unitId) ? 'close' : null);
    const cycles = await rig.poll(blocks, 12);
    expect(cycles.slice(-4).map(({ rows }) => rows.slice(4))).toEqual(
      Array(4).fill(blocks.slice(4).map(valuesOf)),
    );
  },
);
