import fc from 'fast-check';

import { SEEDED } from '../../../tools/testing/fixtures';
import { parseNames, readNames } from './nameList';

const VALUES = { displayMode: 'int16', showAs: 'names' };
const BITS = { displayMode: 'uint16', showAs: 'bits' };
const listOf = (count) => Array.from({ length: count }, (_, index) => `${index}=State`).join(';');

test.each([
  '0=Stop;1=Run',
  ' 0 = Stop ;\r\n\r\n 1 = Run; ',
  '0: Stop 1: Run',
  '0:Stop,1:Run',
  '0=Stop, 1=Run',
  '0 = Stop / 1 = Run',
  '0 – Stop, 1 – Run',
  '0-Stop 1-Run',
  '0\tStop\n1\tRun',
  '0 Stop, 1 Run',
  '00：Stop；01：Run',
  'Bit 0: Stop bit1: Run',
])('%j names 0 and 1', (text) => {
  expect(parseNames(text, VALUES).value).toBe('0=Stop;1=Run');
});

test.each([
  ['−1: Fault 0x1f: Test -2: Off', '-1=Fault;0x1F=Test;-2=Off'],
  ['0:9600 1:19200', '0=9600;1=19200'],
  ['0 - 9600, 1 - 19200', '0=9600;1=19200'],
  ['0:Off,1:50Hz,2:60Hz', '0=Off;1=50Hz;2=60Hz'],
  ['0:Off 1:50Hz 2:60Hz', '0=Off;1=50Hz;2=60Hz'],
  ['1=Ratio 1:10;2=From 12:00', '1=Ratio 1:10;2=From 12:00'],
  ['1=Phase 1, then 2 - slow;2=Zone 3', '1=Phase 1, then 2 - slow;2=Zone 3'],
  ['1=Alarm 7: hot;2=Alarm 8: cold', '1=Alarm 7: hot;2=Alarm 8: cold'],
  [' \n', undefined],
  [listOf(256), listOf(256)],
])('list %# is saved in one form', (text, saved) => {
  expect(parseNames(text, VALUES)).toEqual({ ok: true, value: saved });
});

test.each([
  ['1=Run;0x01=Go', VALUES, '0x01 is named twice'],
  ['-1=Off;0xFFFF=Fault', VALUES, '0xFFFF is named twice'],
  ['32768=Top', VALUES, '32768 is out of range: use -32768 to 32767'],
  ['16=Top', BITS, 'Bit 16 is out of range: use 0 to 15'],
  ['0x0001=Ready;0x0008=Fault', BITS, 'not its mask'],
  ['1=', VALUES, '1 needs a name'],
  ['1=Run;Stop', VALUES, 'Give “Stop” as a number and a name'],
  ['1-5=Spare', VALUES, 'Give “1-5=Spare”'],
  ['0=Off, 1-5=Spare', VALUES, 'Give “0=Off, 1-5=Spare”'],
  ['1.5=Half', VALUES, 'Give “1.5=Half”'],
  ['0 Stop 1 Run', VALUES, 'Give “0 Stop 1 Run”'],
  ['2: From 12:00', VALUES, 'Give “2: From 12:00”'],
  [listOf(257), VALUES, 'At most 256 names'],
])('bad list %# gets a message', (text, typing, message) => {
  expect(parseNames(text, typing).error).toContain(message);
});

test('whatever is accepted is saved in a form that reads back the same', () => {
  const piece = fc.constantFrom(
    '1',
    '2',
    '30',
    '0xA',
    '=',
    ':',
    ': ',
    '-',
    ' ',
    ' ',
    ',',
    ';',
    '\n',
    '/',
    'On',
    'bit',
  );
  fc.assert(
    fc.property(
      fc.constantFrom('7=', '7:', '7 - ', '7 '),
      fc.array(piece, { maxLength: 9 }),
      (start, pieces) => {
        const { value } = parseNames(start + pieces.join(''), VALUES);
        if (!value) return;
        expect(parseNames(value, VALUES).value).toBe(value);
        expect(readNames(value, VALUES).size).toBe(value.split(';').length);
      },
    ),
    { ...SEEDED, numRuns: 20_000 },
  );
});
