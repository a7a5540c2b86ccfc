import fc from 'fast-check';

import { SEEDED } from '../../../tools/testing/fixtures';
import { bytes } from '../../../tools/testing/rigs';
import { rtuFrame } from '../framing/rtu';
import { describeException } from '../messages/failure';
import { decodeRead, encodeRead, encodeWrite, rangeProblem } from './pdu';

const write = (functionCode, startAddress, values) =>
  encodeWrite({ unitId: 1, functionCode, startAddress, values });

test('requests have the layout of the Modbus application protocol', () => {
  // function, address, quantity
  expect(encodeRead({ functionCode: 3, startAddress: 0x016b, quantity: 3 })).toEqual(bytes('03 01 6B 00 03'));
  expect(encodeRead({ functionCode: 1, startAddress: 19, quantity: 2000 })).toEqual(bytes('01 00 13 07 D0'));
  // function, address, value
  expect(write(5, 172, [1])).toEqual(bytes('05 00 AC FF 00'));
  expect(write(5, 172, [0])).toEqual(bytes('05 00 AC 00 00'));
  expect(write(6, 65535, [0xbeef])).toEqual(bytes('06 FF FF BE EF'));
  // function, address, quantity, byte count, data with the first coil in the lowest bit
  expect(write(15, 19, [1, 0, 1, 1, 0, 0, 1, 1, 1, 0])).toEqual(bytes('0F 00 13 00 0A 02 CD 01'));
  expect(write(16, 1, [0x000a, 0x0102])).toEqual(bytes('10 00 01 00 02 04 00 0A 01 02'));
});

test('replies decode to one cell an address', () => {
  expect([...decodeRead(bytes('03 06 02 2B 00 00 FF 64'), 3)]).toEqual([0x022b, 0, 0xff64]);
  expect([...decodeRead(bytes('01 02 CD FF'), 9)]).toEqual([1, 0, 1, 1, 0, 0, 1, 1, 1]);
});

test('any coils decode as they were packed', () => {
  const coils = fc.array(fc.nat(1), { minLength: 1, maxLength: 1968, size: 'max' });
  const readBack = (values) =>
    decodeRead(Uint8Array.of(1, ...write(15, 0, values).subarray(5)), values.length);
  fc.assert(
    fc.property(coils, (values) => readBack(values).join() === values.join()),
    SEEDED,
  );
});

test.each([
  [1, 2000],
  [2, 2000],
  [3, 125],
  [4, 125],
  [5, 1],
  [6, 1],
  [15, 1968],
  [16, 123],
])('FC%i carries 1 to %i, and ends at address 65535', (code, max) => {
  expect(rangeProblem(code, 65536 - max, max)).toBeNull();
  expect(rangeProblem(code, 65537 - max, max)).toMatch('65536');
  expect(rangeProblem(code, 0, max + 1)).toMatch(String(max));
  expect(rangeProblem(code, 0, 0)).toMatch(String(max));
});

test.each([
  [6, 65536],
  [6, -1],
  [16, 1.5],
  [16, NaN],
  [15, 2],
])('FC%i refuses to wrap the value %d', (code, value) => {
  expect(() => write(code, 0, [value])).toThrow('whole numbers');
});

test('an RTU frame ends in its CRC, low byte first', () => {
  expect(rtuFrame(1, bytes('03 00 00 00 01'))).toEqual(bytes('01 03 00 00 00 01 84 0A'));
  expect(rtuFrame(4, bytes('83 02'))).toEqual(bytes('04 83 02 D0 F0'));
});

test('exceptions are named, with the code in two hex digits', () => {
  expect([2, 6, 0x0b, 0x2a].map(describeException)).toEqual([
    'Exception 02 Illegal data address',
    'Exception 06 Server device busy',
    'Exception 0B Gateway target device failed to respond',
    'Exception 2A Unknown exception',
  ]);
});
