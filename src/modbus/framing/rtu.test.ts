import { rtuRig, TIMEOUT_MS, upTo } from '../../../tools/testing/rigs';

describe.each([false, true])('with echo %s, at every chunk size', (echoes) => {
  test.each([
    [null, [1100, 1101], [2, 2, 0]],
    ['stray-bytes', [1100, 1101], [2, 2, 0]],
    ['other-slave-first', [1100, 1101], [2, 2, 0]],
    ['bad-crc', 'CRC error', [3, 2, 1]],
    ['swapped-crc', 'CRC error: its two bytes are swapped', [3, 2, 1]],
    ['truncated', 'Timeout: the reply was cut off', [3, 2, 1]],
    ['noise', 'Timeout: garbled reply', [3, 2, 1]],
    ['late', 'Timeout: no reply', [3, 2, 1]],
    ['wrong-unit', 'Wrong unit: asked unit 7, unit 8 answered', [3, 2, 1]],
    ['other-master', 'Another master is on the bus', [3, 2, 1]],
  ])('%s', async (fault, outcome, counts) => {
    for (const chunkSize of upTo(11)) {
      const rig = await rtuRig({ echoes });
      rig.peer.script.push(fault);
      rig.peer.chunkSize = chunkSize;
      expect(await rig.read(100)).toEqual(outcome);
      expect(await rig.read(150)).toEqual([1150, 1151]);
      expect(rig.counts()).toEqual(counts);
    }
  });
});

describe('an echo', () => {
  test('is not a reply, even where it reads as one', async () => {
    const rig = await rtuRig({ echoes: true });
    // 07 01 03 00 00 18 CRC is also a reply with three data bytes.
    rig.peer.device.coils.fill(1, 0x300, 0x318);
    expect(await rig.read(0x300, 24, 1)).toEqual(Array(24).fill(1));
    rig.peer.script.push('drop');
    expect(await rig.read(0x300, 24, 1)).toBe('Timeout: no reply');
  });

  test.each([5, 6])('does not confirm FC%i once the adapter is known to echo', async (code) => {
    const rig = await rtuRig({ echoes: true });
    await rig.read(100);
    rig.peer.script.push('drop');
    expect((await rig.write(code, 5, [1])).status).toBe('unconfirmed');
  });

  test('does not hide an exception while the adapter is still unknown', async () => {
    const rig = await rtuRig({ echoes: true });
    expect(await rig.write(6, 20000, [1])).toMatchObject({ status: 'refused', failure: { code: 2 } });
  });
});

test('a single copy of FC06 is accepted after the timeout at first, and at once after a read', async () => {
  const rig = await rtuRig();
  expect(await rig.write(6, 5, [1])).toEqual({ status: 'done' });
  expect(rig.clock.now()).toBeGreaterThan(TIMEOUT_MS);
  await rig.read(100);
  const before = rig.clock.now();
  expect(await rig.write(6, 5, [2])).toEqual({ status: 'done' });
  expect(rig.clock.now() - before).toBeLessThan(10);
});

test.each([
  [1200, 33],
  [9600, 5],
  [115200, 2],
])('at %i baud the line rests 3.5 characters, or 1.75 ms, before a request', async (baud, wholeMs) => {
  const rig = await rtuRig({ baud });
  await rig.read(100);
  await rig.read(100);
  const [, reply, request] = rig.traffic.frames();
  expect(request.at - reply.at).toBe(wholeMs);
});

test('the timeout allows for the time on the wire', async () => {
  const rig = await rtuRig({ baud: 1200, timeoutMs: 100 });
  rig.peer.script.push('late');
  // 255 bytes take 2.3 s at this speed.
  rig.peer.lateMs = 2400;
  expect(await rig.read(100, 125)).toHaveLength(125);
});

test('unplugging during a write leaves it unconfirmed', async () => {
  const rig = await rtuRig();
  rig.peer.script.push('drop');
  rig.clock.after(50, () => rig.usb.unplug());
  expect(await rig.write(16, 5, [1])).toEqual({
    status: 'unconfirmed',
    failure: { kind: 'adapter', problem: 'removed' },
  });
  expect(await rig.read(100)).toBe('No USB-serial adapter found');
});
