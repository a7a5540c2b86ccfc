import { bytes } from '../../../tools/testing/rigs';
import { describeFrame } from './frameText';

test.each([
  ['sent', 'mbap', '00 07 00 00 00 06 01 03 00 0A 00 02', '#7 unit 1, FC03, address 10, quantity 2'],
  ['late', 'mbap', '00 07 00 00 00 05 01 03 02 04 D2', 'Late: #7 unit 1, FC03, 2 data bytes'],
  ['check', 'rtu', '01 03 00 00 00 01 84 0A', 'Check read: unit 1, FC03, address 0, quantity 1'],
  ['reply', 'rtu', '07 06 00 05 00 2A 00 00', 'unit 7, FC06, address 5, value 0x002A'],
  ['reply', 'rtu', '04 83 02 D0 F0', 'unit 4, Exception 02 Illegal data address'],
])('a %s frame in %s framing is decoded in one line', (kind, framing, frame, text) => {
  expect(describeFrame({ kind, bytes: bytes(frame) }, framing)).toBe(text);
});
