import {
  converterRig,
  converterSocketRig,
  memoryRig,
  rtuRig,
  socketRig,
  TIMEOUT_MS,
  upTo,
} from '../../../tools/testing/rigs';
import { describeWrite } from '../client/writeOutcome';

describe.each([
  ['TCP in memory', memoryRig],
  ['TCP on a socket', socketRig],
  ['RTU', rtuRig],
  ['RTU over TCP in memory', converterRig],
  ['RTU over TCP on a socket', converterSocketRig],
  ['RTU over TCP with an echoing converter', () => converterRig({ echoes: true })],
  ['RTU with an echoing adapter', () => rtuRig({ echoes: true })],
])('%s', (_, makeRig) => {
  let rig;
  beforeEach(async () => (rig = await makeRig()));
  afterEach(() => rig.close());

  test('reads all four tables', async () => {
    rig.peer.device.coils.set([1, 0, 1], 7);
    rig.peer.device.input.set([65535, 1], 50);
    expect(await rig.read(7, 3, 1)).toEqual([1, 0, 1]);
    expect(await rig.read(0, 3, 2)).toEqual([1, 1, 0]);
    expect(await rig.read(0, 1, 3)).toEqual([1234]);
    expect(await rig.read(50, 2, 4)).toEqual([65535, 1]);
    expect(rig.counts()).toEqual([4, 4, 0]);
  });

  test.each([
    [5, 1, [1]],
    [6, 3, [0xabcd]],
    [15, 1, upTo(1968).map((i) => Number(i % 3 === 0))],
    [16, 3, upTo(123).map((i) => i * 523)],
  ])('reads back what FC%i wrote', async (writeCode, readCode, values) => {
    expect(await rig.write(writeCode, 300, values)).toEqual({ status: 'done' });
    expect(await rig.read(300, values.length, readCode)).toEqual(values);
    expect(rig.counts()).toEqual([2, 2, 0]);
  });

  test('counts an exception as both RX and ERR', async () => {
    expect(await rig.read(20000)).toBe('Exception 02 Illegal data address');
    expect(rig.counts()).toEqual([1, 1, 1]);
  });

  test('times out, and then carries on', async () => {
    rig.peer.script.push('drop');
    expect(await rig.read(100)).toBe('Timeout: no reply');
    expect(await rig.read(100)).toEqual([1100, 1101]);
    expect(rig.counts()).toEqual([3, 2, 1]);
  });

  test.each([
    ['the same size', 2, [3, 2, 1]],
    ['another size', 1, [2, 1, 1]],
  ])('never gives a late reply to a request of %s', async (_, quantity, counts) => {
    rig.peer.script.push('late');
    expect(await rig.read(100)).toBe('Timeout: no reply');
    expect(await rig.read(150, quantity)).toEqual([1150, 1151].slice(0, quantity));
    expect(rig.counts()).toEqual(counts);
    expect(rig.traffic.counters().lateFrames).toBe(1);
  });

  test.each([
    ['wrong-unit', /^Wrong unit: asked unit \d, unit \d answered$/],
    ['wrong-function', /^Wrong function code: sent FC03, got FC04$/],
    ['extra-data', /^Length error: byte count 6, expected 4$/],
  ])('gives no value for %s', async (fault, message) => {
    rig.peer.script.push(fault);
    expect(await rig.read(100)).toMatch(message);
    expect(await rig.read(150)).toEqual([1150, 1151]);
    expect(rig.counts()).toEqual([3, 2, 1]);
  });

  test.each([
    ['drop', 6, 'Write not confirmed: it may have been applied'],
    ['wrong-echo', 6, 'Write not confirmed: it may have been applied'],
    ['exception', 3, 'Exception 03 Illegal data value'],
    ['exception', 4, 'Write not confirmed: it may have been applied (Exception 04 Server device failure)'],
    ['exception', 5, 'Write not confirmed: it may have been applied (Exception 05 Acknowledge)'],
    [
      'exception',
      11,
      'Write not confirmed: it may have been applied (Exception 0B Gateway target device failed to respond)',
    ],
  ])('sends a write once when it meets %s (code %i)', async (fault, code, message) => {
    await rig.read(100);
    rig.peer.script.push(fault);
    rig.peer.exceptionCode = code;
    expect(describeWrite(await rig.write(6, 5, [42]))).toBe(message);
    await rig.wait(TIMEOUT_MS / 2);
    expect(rig.peer.requestCount).toBe(2);
    expect(rig.counts()).toEqual([2, fault === 'drop' ? 1 : 2, 1]);
  });
});
