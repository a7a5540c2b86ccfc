import { bytes, converterRig, memoryRig, upTo } from '../../../tools/testing/rigs';
import { describeWrite } from '../client/writeOutcome';
import { wordAt } from '../pdu/bytes';
import { encodeRead } from '../pdu/pdu';
import { crc16 } from './crc';
import { MbapFraming } from './mbap';
import { rtuFrame } from './rtu';

const readOf = (startAddress, quantity, functionCode = 3) =>
  encodeRead({ functionCode, startAddress, quantity });
const EVERY_UNIT = [0, ...upTo(255)];

describe('MBAP bytes on a serial bus', () => {
  test('get no transaction id that would make them a write with a fitting CRC', () => {
    const framing = new MbapFraming({});
    let skipped = 0;
    const writes = [];
    for (const unitId of EVERY_UNIT) {
      for (const id of EVERY_UNIT.flatMap((slave) => [slave * 256 + 5, slave * 256 + 6])) {
        framing.id = id - 1;
        const frame = framing.encode({ unitId, pdu: readOf(0, 2, 3 + (unitId % 2)) });
        if (wordAt(frame, 0) !== id) skipped++;
        else if (crc16(frame, 0, 8) === 0 || crc16(frame, 0, 12) === 0) writes.push(frame);
      }
    }
    expect(writes).toEqual([]);
    expect(skipped).toBeGreaterThan(0);
  });

  // From its length on, such a read is a broadcast FC06 with the quantity as its CRC.
  const unlucky = upTo(247)
    .flatMap((unitId) =>
      upTo(255).map((start) => [
        start,
        wordAt(rtuFrame(0, Uint8Array.of(6, unitId, 3, 0, start)), 6),
        unitId,
      ]),
    )
    .find(([, quantity]) => quantity > 1 && quantity <= 125);

  test('are never a read that ends like a broadcast write', async () => {
    const rig = converterRig({ framing: 'mbap' });
    await rig.poll([unlucky], 6);
    expect([...new Set(rig.sent())]).toEqual([`check ${unlucky[2]}:3:${unlucky[0]}:1`]);
  });

  test('while a Modbus TCP device gets that read once it has answered a check', async () => {
    const rig = memoryRig();
    const cycles = await rig.poll([unlucky], 3);
    expect(cycles.map(({ rows }) => rows[0].length)).toEqual(Array(3).fill(unlucky[1]));
    expect(rig.counts()).toEqual([4, 4, 0]);
  });

  test('are never a check read that ends so', async () => {
    const start = upTo(65_000).find((at) => crc16(Uint8Array.of(0, 6, 1, ...readOf(at, 1)), 0, 8) === 0);
    const rig = converterRig({ framing: 'mbap' });
    await rig.poll([[start, 2, 1]], 4);
    expect(rig.sent()).toEqual(Array(4).fill(`sent 1:3:${start}:2`));
  });

  test('are harmless as the scan’s probe and as identity requests, to any unit', () => {
    const requests = [readOf(0, 1), bytes('2B 0E 01 00'), bytes('11')].flatMap((pdu) =>
      EVERY_UNIT.map((unitId) => ({ unitId, pdu })),
    );
    expect(requests.filter((request) => new MbapFraming({}).mayPassAsWrite(request))).toEqual([]);
  });
});

describe('RTU bytes at a Modbus TCP server', () => {
  const endsIn06 = upTo(999).find((start) => rtuFrame(7, readOf(start, 2))[7] === 6);

  /** Replaces the converter with a server that reads headers as loosely as libmodbus, and never replies. */
  function writesSeenBehind({ network }) {
    const writes = [];
    network.tcp = {
      accept() {
        const input = [];
        return {
          data: (chunk) => input.push(...chunk) >= 12 && input[7] === 6 && writes.push(input),
          closed() {},
        };
      },
    };
    return writes;
  }

  test('never follow a read whose CRC stands where the function code would', async () => {
    const rig = converterRig();
    const writes = writesSeenBehind(rig);
    await rig.poll([[endsIn06]], 12);
    expect([writes, rig.counts()[0]]).toEqual([[], 12]);
  });

  test('never hold a write whose data is another, also after the converter has changed its mode', async () => {
    const rig = converterRig();
    await rig.read(100);
    rig.network.tcp.wire.end();
    const writes = writesSeenBehind(rig);
    await rig.wait(1000);
    await rig.poll([[100]], 3);
    expect(await rig.write(16, 300, [0x0600, 0x0102])).toMatchObject({ status: 'not-sent' });
    expect(writes).toEqual([]);
  });

  test('while a converter gets that write once it has answered a check', async () => {
    const rig = converterRig();
    expect(await rig.write(16, 300, [0x0600, 0x0102])).toEqual({ status: 'done' });
    expect(rig.sent()).toEqual(['check 7:3:300:1', 'sent 7:16:300:2']);
  });
});

test('no write goes to unit 0 in an RTU frame', async () => {
  const rig = converterRig();
  const outcome = await rig.until(
    rig.client.write({ unitId: 0, functionCode: 6, startAddress: 5, values: [1] }),
  );
  expect(describeWrite(outcome)).toMatch(/unit 0 would write to every slave/);
  expect(rig.network.framesWritten).toBe(0);
});
