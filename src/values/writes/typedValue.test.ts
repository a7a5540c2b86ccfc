import { rowOf } from '../../../tools/testing/fixtures';
import { parseValue } from './typedValue';

test.each([
  ['bin16', '', '0x0006', [6]],
  ['bin16', '', '110', [6]],
  ['hex16', '', '0b110', [6]],
  ['hex16', '', '0b0000 0000 0000 0110', [6]],
  ['hex16', '', '0B10', [0x0b10]],
  ['uint16', 'x*10', '1500', [150]],
  ['uint16', 'x/1000', '1.500', [1500]],
  ['uint16', 'x/10', '1.2340', [12]],
  ['float32-abcd', '', '1.125', [0x3f90, 0]],
  ['float32-abcd', '', '0.500', [0x3f00, 0]],
])('for %s with formula %j, %j is sent as %j', (mode, formula, typed, words) => {
  expect(parseValue(rowOf(mode, formula), typed).value.words).toEqual(words);
});

test.each([
  ['uint16', 'x*10', '1.500', 'ambiguous: type 1500 or 1.5'],
  ['int16', 'x*10', ' −1.500', 'ambiguous: type -1500 or -1.5'],
  ['uint16', 'x/10', '1.234', 'ambiguous: type 1234 or 1.2340'],
  ['uint16', 'x+1000', '1.500', 'ambiguous'],
  ['float32-abcd', '', '10.000', 'ambiguous: type 10000 or 10'],
  ['bin16', '', '0x10000', 'Out of range'],
])('for %s with formula %j, %j is refused: %s', (mode, formula, typed, cause) => {
  expect(parseValue(rowOf(mode, formula), typed).error).toMatch(cause);
});
