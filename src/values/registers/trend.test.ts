import fc from 'fast-check';

import { rowOf, SEEDED } from '../../../tools/testing/fixtures';
import { encodeValue } from './displayModes';
import { seriesOf } from './series';
import { trendPath } from './trend';

/** One a second. Null is a failed read. */
const samplesOf = (row, raws) =>
  raws.map((raw, index) => ({
    steadyAt: index * 1000,
    run: 1,
    cells: raw === null ? null : encodeValue(row.mode, raw),
  }));

function chart(row, samples) {
  const { extremes } = seriesOf(row, samples);
  const plot = { width: 10 * (samples.length - 1), height: 10, slots: samples.length };
  return [trendPath(row, samples, plot), extremes?.min.text, extremes?.max.text];
}

const BIG = 2n ** 62n;
const ZIGZAG = 'M0 5h0L10 10L20 0';

test.each([
  [
    'errors, NaN and Infinity as gaps',
    'float32-abcd',
    '',
    [10, 20, null, NaN, Infinity, 15],
    ['M0 10h0L10 0M50 5h0', '10', '20'],
  ],
  [
    'Infinity as a gap under any formula',
    'float32-abcd',
    '1/x',
    [1, Infinity, 2],
    ['M0 0h0M20 10h0', '0.5', '1'],
  ],
  [
    'a division by an exact zero as a gap',
    'uint16',
    '1/(x*0.1-0.3)',
    [2, 3, 4],
    ['M0 10h0M20 0h0', '-10', '10'],
  ],
  [
    '64-bit values that are equal as doubles',
    'int64-abcdefgh',
    '',
    [BIG + 50n, BIG, BIG + 99n],
    [ZIGZAG, `${BIG}`, `${BIG + 99n}`],
  ],
  [
    'what is left of a 64-bit value',
    'int64-abcdefgh',
    `x-${BIG}`,
    [BIG + 1n, BIG, BIG + 2n],
    [ZIGZAG, '0', '2'],
  ],
  ['a span beyond any double', 'float64-abcdefgh', '', [0, -1e308, 1e308], [ZIGZAG, '-1e+308', '1e+308']],
  [
    'results too large for doubles',
    'float64-abcdefgh',
    'x*1e300',
    [2e300, 1e300, 3e300],
    [ZIGZAG, '1e+600', '3e+600'],
  ],
  [
    'results too small for doubles',
    'float64-abcdefgh',
    'x/1e300',
    [1e-300, 0, 2e-300],
    [ZIGZAG, '0', '2e-600'],
  ],
  ['hex words', 'hex16', '', [0x10, 0, 0x20], [ZIGZAG, '0x0000', '0x0020']],
  [
    'a steady binary word as one level step',
    'bin16',
    '',
    [1, 1, 1],
    ['M0 5h0L20 5', '0b0000000000000001', '0b0000000000000001'],
  ],
  ['nothing without a number', 'uint16', 'x/0', [1, null], ['', undefined, undefined]],
])('a chart draws %s', (_, mode, formula, raws, expected) => {
  const row = rowOf(mode, formula);
  expect(chart(row, samplesOf(row, raws))).toEqual(expected);
});

test('samples stand at their time, with a gap at a stop or pause', () => {
  const row = rowOf('uint16');
  const samples = samplesOf(row, [0, 1, 1, 0]).map((sample, index) =>
    index < 2 ? sample : { ...sample, run: 2, steadyAt: sample.steadyAt + 27_000 },
  );
  expect(chart(row, samples)[0]).toBe('M0 10h0L1 0M29 0h0L30 10');
});

test('a sparkline grows from the right, and then keeps the latest samples', () => {
  const row = rowOf('uint16');
  const path = (raws) => trendPath(row, samplesOf(row, raws), { width: 20, height: 10, slots: 3 });
  expect([[7], [7, 9], [1000, 8, 7, 9]].map(path)).toEqual(['M20 5h0', 'M10 10h0L20 0', ZIGZAG]);
});

test('a series has one shape wherever it lies in the 64-bit range', () => {
  const row = rowOf('int64-abcdefgh');
  const steps = fc.array(fc.bigInt(0n, 10n), { maxLength: 20 }).map((some) => [0n, 10n, ...some]);
  fc.assert(
    fc.property(fc.bigInt(-(2n ** 63n), 2n ** 63n - 11n), steps, (base, raws) => {
      const [path] = chart(row, samplesOf(row, raws));
      const moved = raws.map((raw) => base + raw);
      expect(chart(row, samplesOf(row, moved))).toEqual([path, `${base}`, `${base + 10n}`]);
    }),
    SEEDED,
  );
});

test('a new reply costs one sample, a new alias none, and a new formula all', () => {
  const row = rowOf('uint16', 'x/10');
  const touched = new Set();
  const samples = samplesOf(row, Array(301).fill(5)).map(({ cells, ...sample }, index) =>
    Object.defineProperty(sample, 'cells', { get: () => touched.add(index) && cells }),
  );
  const cost = (ofRow, from) => {
    touched.clear();
    return [chart(ofRow, samples.slice(from, from + 300))[1], touched.size];
  };
  expect([
    cost(row, 0),
    cost(row, 1),
    cost({ ...row, alias: 'A' }, 1),
    cost(rowOf('uint16', 'x/100'), 1),
  ]).toEqual([
    ['0.5', 300],
    ['0.5', 1],
    ['0.5', 0],
    ['0.05', 300],
  ]);
});
