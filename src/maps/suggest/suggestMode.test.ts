import fc from 'fast-check';

import { scoreSuggestions } from '../../../tools/simulator/spans';
import { SEEDED } from '../../../tools/testing/fixtures';
import { suggestMode } from './suggestMode';

const PLAIN = { kind: 'plain' };
const floats = (order, offset = 0) => ({ kind: 'floats', mode: `float32-${order}`, offset });

test.each([
  ['three voltages', 0, '4366 199A 4365 CCCD 4367 0000', floats('abcd')],
  ['the same, low word first', 0, '199A 4366 CCCD 4365 0000 4367', floats('cdab')],
  ['the same, bytes swapped', 0, '6643 9A19 6543 CDCC 6743 0000', floats('badc')],
  ['the same, reversed', 0, '9A19 6643 CDCC 6543 0000 6743', floats('dcba')],
  ['floats at odd addresses', 1, '4366 199A 4365 CCCD 4367 0000', floats('abcd')],
  ['floats behind a status word', 1, '0001 4366 199A 4365 CCCD 4367 0000', floats('abcd', 1)],
  ['floats behind 600 zeros', 0, `${'0 '.repeat(600)}199A 4366 CCCD 4365`, floats('cdab')],
  ['a name', 0, '536F 6C61 7220 4C74 6400', { kind: 'text' }],
  ['a name, bytes swapped', 0, '6F53 616C 2072 744C 0064', { kind: 'text-swapped' }],
  ['microamperes that start like floats', 0, '4269 3F2B 44C1 4102 4677 40E5 4391 3E9D', PLAIN],
  ['the same in 32 bits', 0, '4269 0 3F2B 0 3EC1 0 4103 0 4077 0 40E5 0', PLAIN],
  ['a baud rate that is also a letter', 0, '0 0 4B00 0', PLAIN],
])('%s', (_, startAddress, words, suggestion) => {
  expect(
    suggestMode(
      Uint16Array.from(words.split(' '), (word) => parseInt(word, 16)),
      startAddress,
    ),
  ).toEqual(suggestion);
});

test.each(['A1B22C3D', '2C83PNT5GN09', 'T3SH4H15GR24', 'FAEN3G17HA5S'])(
  'the code %s keeps its order',
  (code) => {
    const words = Uint16Array.from(code.match(/../g), (pair) => Buffer.from(pair).readUint16BE());
    expect(suggestMode(words, 0)).toEqual({ kind: 'text' });
  },
);

test('zeros and small integers are never floats', () => {
  const words = fc.array(fc.oneof(fc.constant(0), fc.integer({ min: 62, max: 68 }), fc.nat(255)));
  fc.assert(
    fc.property(
      words,
      fc.nat(9),
      (list, start) => suggestMode(Uint16Array.from(list), start).kind !== 'floats',
    ),
    SEEDED,
  );
});

// The weights were set on seed 1.
test('on unseen spans it is right 95% of the time, and calls at most 1% of integers floats', () => {
  const scores = ['integers', 'floats', 'text'].map((kind) => scoreSuggestions(kind, SEEDED.seed, 1000));
  expect(scores[0].floats).toBeLessThanOrEqual(1);
  expect(scores[1].right).toBeGreaterThanOrEqual(95);
  expect(scores.reduce((sum, { right }) => sum + right, 0) / scores.length).toBeGreaterThanOrEqual(95);
});
