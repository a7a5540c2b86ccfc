import { converterRig, memoryRig, socketRig, TIMEOUT_MS } from '../../../tools/testing/rigs';
import { wordAt } from '../pdu/bytes';

const BLOCKS = [[100], [150]];
const ROWS = [
  [1100, 1101],
  [1150, 1151],
];
const gapsOf = (times) => times.slice(1).map((time, index) => time - times[index]);

describe('a device that accepts and then closes', () => {
  test.each([
    ['at once', { hangsUp: true }],
    ['at the first request', { chooseFault: () => 'close' }],
  ])('%s is not reached: a connect every 200 ms and one ERR a cycle', async (_, habit) => {
    const rig = memoryRig();
    Object.assign(rig.peer, habit);
    const cycles = await rig.poll(BLOCKS, 4);
    expect(cycles[3].rows).toEqual(Array(2).fill('Timeout: connection closed at once'));
    expect(cycles[3].busyMs).toBeGreaterThanOrEqual(TIMEOUT_MS);
    expect(gapsOf(cycles.map(({ err }) => err))).toEqual([1, 1, 1]);
    expect(Math.min(...gapsOf(rig.network.dials))).toBeGreaterThanOrEqual(200);

    Object.assign(rig.peer, { hangsUp: false, chooseFault: () => null });
    expect((await rig.poll(BLOCKS, 1))[0].rows).toEqual(ROWS);
  });

  test('gets few connects over a real socket', async () => {
    const rig = await socketRig();
    rig.peer.hangsUp = true;
    const [{ rows }] = await rig.poll(BLOCKS, 1);
    await rig.close();
    expect(rows[1]).toBe('Timeout: connection closed at once');
    expect(rig.peer.connectionCount).toBeLessThan(10);
  });

  test('is sent a write once', async () => {
    const rig = memoryRig();
    rig.peer.chooseFault = () => 'close';
    await rig.read(100);
    expect((await rig.write(6, 5, [1])).status).toBe('unconfirmed');
    expect(rig.sent()).toEqual(['sent 1:3:100:2', 'sent 1:6:5:1']);
  });

  test('on one block alone still gives the others', async () => {
    const rig = memoryRig();
    rig.peer.script.push('close', 'close');
    rig.peer.chooseFault = ({ pdu }) => (wordAt(pdu, 1) === 100 ? 'close' : null);
    await rig.read(100);
    const cycles = await rig.poll(BLOCKS, 6);
    expect(cycles.slice(-3).map(({ rows }) => rows)).toEqual(Array(3).fill(['Connection closed', ROWS[1]]));
  });
});

describe('closing after a reply', () => {
  async function socketsFor(rig, reads) {
    const before = rig.peer.connectionCount;
    for (let turn = 0; turn < reads; turn++) expect(await rig.read(100)).toEqual(ROWS[0]);
    return rig.peer.connectionCount - before;
  }

  test('is not learnt from one sighting', async () => {
    const rig = memoryRig();
    rig.peer.script.push('close-after-reply', null, null, 'close-after-reply', 'close-after-reply');
    expect(await socketsFor(rig, 10)).toBe(4);
  });

  test.each([
    ['after a minute', (rig) => rig.wait(60_000)],
    ['at the next Start', (rig) => rig.client.abort('Stopped')],
  ])('is learnt from two, and tested afresh %s', async (_, later) => {
    const rig = memoryRig();
    rig.peer.script.push('close-after-reply', 'close-after-reply');
    expect(await socketsFor(rig, 5)).toBe(5);
    await later(rig);
    expect([await socketsFor(rig, 5), ...rig.counts()]).toEqual([1, 10, 10, 0]);
  });

  test('fails no row if the close shows only at the next request', async () => {
    const rig = memoryRig();
    const used = new Set();
    rig.peer.chooseFault = () => (used.size === used.add(rig.peer.connectionCount).size ? 'reset' : null);
    await socketsFor(rig, 8);
    expect(rig.counts()[2]).toBe(2);
  });
});

test.each([
  ['in memory', memoryRig, 1000],
  ['over a real socket', socketRig, Infinity],
])('a flood drops the socket and fails the cycle with one ERR, %s', async (_, makeRig, chunkSize) => {
  const rig = await makeRig();
  rig.peer.script.push('flood');
  rig.peer.chunkSize = chunkSize;
  const cycles = await rig.poll(BLOCKS, 2);
  await rig.close();
  expect(cycles.map(({ rows }) => rows)).toEqual([['Not Modbus', 'Not Modbus'], ROWS]);
  expect([rig.peer.connectionCount, ...rig.counts()]).toEqual([2, 4, 3, 1]);
});

test('ids start again after silence, for a server that ignores those above 255', async () => {
  const rig = memoryRig();
  const ids = [];
  Object.assign(rig.peer, { maxId: 255, onRequest: ({ id }) => ids.push(id) });
  const cycles = await rig.poll(BLOCKS, 140);
  expect([ids.slice(256, 260), cycles[139].rows, cycles[139].err]).toEqual([[257, 258, 1, 2], ROWS, 3]);
});

test.each([
  ['id-zero', /^Transaction id mismatch: sent \d, got 0$/],
  ['id-previous', /^Transaction id mismatch/],
  ['twice-the-bytes', /^Length error: byte count (8, expected 4|4, expected 2)$/],
  ['wrong-unit', /^Wrong unit/],
  ['truncated', /cut off$/],
  ['not-modbus', /^Not Modbus$/],
])('a steady %s keeps its name, though check reads meet it too', async (fault, message) => {
  const rig = memoryRig();
  rig.peer.chooseFault = () => fault;
  for (let turn = 0; turn < 9; turn++) expect(await rig.read(100)).toMatch(message);
  expect(rig.counts()).toEqual([9, 0, 9]);
});

test('a close does not hide what was wrong with the reply before it', async () => {
  const rig = memoryRig();
  rig.peer.idleMs = 10;
  rig.peer.script.push('id-zero');
  expect([await rig.read(100), ...rig.counts()]).toEqual(['Transaction id mismatch: sent 1, got 0', 1, 0, 1]);
});

test.each(['dial', 'write'])(
  'a link whose %s throws fails the request, and the next one works',
  async (call) => {
    const rig = memoryRig();
    const { dial } = rig.network;
    const broken = () => {
      throw new Error('No socket');
    };
    rig.network.dial =
      call === 'dial' ? broken : (events) => ({ ...dial(events), write: broken, close: broken });
    expect(await rig.read(100)).toBe('Timeout: cannot connect (Error: No socket)');
    expect(rig.counts()).toEqual([call === 'dial' ? 0 : 1, 0, 1]);
    rig.network.dial = dial;
    expect(await rig.read(100)).toEqual(ROWS[0]);
  },
);

test('the rules of a socket hold under RTU frames too', async () => {
  const rig = converterRig();
  rig.peer.script.push('drop', 'drop', 'drop', 'drop');
  for (let turn = 0; turn < 3; turn++) await rig.read(100);
  await rig.write(16, 5, [1]);
  expect([rig.network.dials.length, rig.network.aborts]).toEqual([2, 1]);
});
