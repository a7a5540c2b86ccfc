import fc from 'fast-check';

import { blockOf, SEEDED } from '../../../tools/testing/fixtures';
import { encodeValue, MODE_LIST, MODES } from '../registers/displayModes';
import { isWritable, rowsOf } from '../registers/rows';
import { showExtreme, showSample } from '../registers/series';
import { showInFull } from '../registers/shownValue';
import { bitsOf } from './bits';
import { parseShowAs } from './kinds';
import { namedValues } from './names';
import { parseNotAvailable, suggestNotAvailable } from './notAvailable';

const rowWith = (settings) => rowsOf(blockOf({}, { 0: settings }))[0];
const sampleOf = (words) => ({ cells: Uint16Array.from(words) });
const float = (value) => encodeValue(MODES['float32-cdab'], value);
const FLOAT = { displayMode: 'float32-cdab' };
const STATE = { showAs: 'names', names: '3=Starting;4=MPPT;0xFFFF=Fault' };
const STATUS = { showAs: 'bits', names: '9=Remote;0=Ready;3=Fault;31=Top' };
const ONES = [0xffff, 0xffff, 0xffff, 0xffff];

test.each([
  [{ ...FLOAT, decimals: 1, unit: 'V' }, float(229.16197), '229.2 V'],
  [{ formula: 'x/1000', decimals: 2 }, [1005], '1.01'],
  [{ formula: 'x/3', decimals: 9 }, [51790], '17263.333333333'],
  [{ formula: 'x*1e7/3', decimals: 3 }, [10000], '33333333333.333'],
  [{ ...FLOAT, formula: 'x-273.15', decimals: 1 }, float(1e-30), '-273.1'],
  [{ ...FLOAT, decimals: 1 }, float(-0.04), '0.0'],
  [{ ...FLOAT, decimals: 1 }, float(-0), '0.0'],
  [{ ...FLOAT, decimals: 0 }, float(-2.5), '-3'],
  [{ ...FLOAT, decimals: 2 }, float(3e38), '3e+38'],
  [{ ...FLOAT, decimals: 2, unit: 'V' }, float(-Infinity), '-Infinity'],
  [{ displayMode: 'hex16', decimals: 2, unit: 'V', scaleRegister: 1 }, [10, 1], '0x000A'],
  [{ ...STATE, unit: 'V', formula: 'x/10' }, [4], '4 MPPT'],
  [{ ...STATE, unit: 'V', formula: 'x/10' }, [40], '4 V'],
  [{ ...STATE, unit: 'V', scaleRegister: 1, decimals: 2 }, [215, -1], '21.50 V'],
  [STATE, [5], '5'],
  [{ ...STATE, displayMode: 'int16' }, [0xffff], '-1 Fault'],
  [{ ...STATE, displayMode: 'hex16' }, [4], '0x0004 MPPT'],
  [{ ...STATE, ...FLOAT }, float(3), '3 Starting'],
  [{ ...STATE, ...FLOAT }, float(3.5), '3.5'],
  [STATUS, [0x0201], '0x0201 Ready, Remote'],
  [STATUS, [0x0002], '0x0002'],
  [{ ...STATUS, displayMode: 'int16' }, [0x8008], '0x8008 Fault'],
  [{ ...STATUS, displayMode: 'int32-cdab' }, [1, 0x8000], '0x80000001 Ready, Top'],
  [{ ...STATUS, ...FLOAT }, float(1.5), '1.5'],
  [{ showAs: 'text:3' }, [0x534d, 0x4100, 0x5858], 'SMA'],
  [{ showAs: 'text-swapped:2' }, [0x4d53, 0x2041], 'SMA'],
  [{ showAs: 'text:2', unit: 'V', decimals: 1 }, [0x3030, 0x3731], '0071'],
  [{ showAs: 'text:3' }, [0xc2b0, 0x0a43, 0xff00], '°\ufffdC\ufffd'],
  [{ showAs: 'text:1' }, [0x0041], '(empty)'],
  [{ showAs: 'unsigned', displayMode: 'int64-ghefcdab', unit: 'Wh' }, ONES, '18446744073709551615 Wh'],
  [{ scaleRegister: 1 }, [25000, -1], '2500'],
  [{ scaleRegister: 1, displayMode: 'int16' }, [-5, -3], '-0.005'],
  [{ scaleRegister: 1, formula: 'x+1' }, [3, 10], '30000000001'],
  [{ ...FLOAT, scaleRegister: 2 }, [...float(230.1), -1], '23.01'],
  [{ scaleRegister: 1, unit: 'W' }, [3, 11], 'n/a'],
  [{ scaleRegister: 1 }, [3, 0x8000], 'n/a'],
  [{ notAvailable: '0x8000', displayMode: 'int16', unit: 'A' }, [0x8000], 'n/a'],
  [{ notAvailable: '0x80000000', displayMode: 'int32-dcba' }, [0, 0x0080], 'n/a'],
  [{ notAvailable: '0x80000000', displayMode: 'int32-dcba' }, [0x8000, 0], '128'],
  [{ notAvailable: '-1', displayMode: 'int64-abcdefgh' }, ONES, 'n/a'],
  [{ notAvailable: '0', displayMode: 'uint32-abcd' }, [0, 0], 'n/a'],
  [{ notAvailable: '0xFFFFFFFF' }, ONES, '65535'],
  [{ ...FLOAT, notAvailable: 'NaN' }, [0x1234, 0xffc0], 'n/a'],
  [{ ...FLOAT, notAvailable: '-999.9' }, float(-999.9), 'n/a'],
  [{ showAs: 'text:2', notAvailable: 'empty' }, [0x0041, 0x4141], 'n/a'],
  [{ showAs: 'text:2', notAvailable: '0xFFFF' }, ONES, 'n/a'],
])('%j shows %j as %s', (settings, words, shown) => {
  expect(showSample(rowWith(settings), sampleOf(words))).toBe(shown);
});

test('min and max follow each change of the settings, and leave out text and n/a', () => {
  const samples = [
    [0x3132, 1],
    [4, 1],
    [0xffff, 1],
  ].map(sampleOf);
  const extremes = (settings) => ['min', 'max'].map((end) => showExtreme(rowWith(settings), samples, end));
  expect(extremes({})).toEqual(['4', '65535']);
  expect(extremes({ notAvailable: '0xFFFF', decimals: 1, unit: 'A' })).toEqual(['4.0 A', '12594.0 A']);
  expect(extremes({ scaleRegister: 1 })).toEqual(['40', '655350']);
  expect(extremes(STATE)).toEqual(['4 MPPT', '65535 Fault']);
  expect(extremes({ ...STATE, formula: 'x/10' })).toEqual(['4 MPPT', '65535 Fault']);
  expect(extremes({ ...STATE, formula: 'x/10', names: '4=Off' })).toEqual(['4 Off', '6553.5']);
  expect(extremes(STATUS)).toEqual(['0x0004', '0xFFFF']);
  expect(extremes({ showAs: 'text:1' })).toEqual(['—', '—']);
});

test('a scaled integer has the same digits as exact arithmetic gives', () => {
  const [fast, exact] = ['', 'x'].map((formula) =>
    rowWith({ displayMode: 'int32-abcd', scaleRegister: 2, formula }),
  );
  fc.assert(
    fc.property(fc.nat(0xffff), fc.nat(0xffff), fc.integer({ min: -10, max: 10 }), (...words) => {
      expect(showSample(fast, sampleOf(words))).toBe(showSample(exact, sampleOf(words)));
    }),
    SEEDED,
  );
});

test('a write shows every digit, and text is not written', () => {
  const inFull = (settings) => showInFull(rowWith({ unit: 'V', ...settings }), [2345], 0);
  expect(inFull({ formula: 'x/100', decimals: 0 })).toBe('23.45 V');
  expect(inFull({ formula: 'x/100', scaleRegister: 1 })).toBe('2345');
  expect(inFull({ notAvailable: '2345' })).toBe('2345 V (n/a)');
  expect(isWritable(rowWith({ showAs: 'text:2' }))).toBe(false);
});

test('in every mode, a name’s words read back as that name, and a flip changes one bit', () => {
  const words = fc.array(fc.nat(0xffff), { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(fc.constantFrom(...MODE_LIST), fc.nat(0x7fff), words, ({ id }, value, cells) => {
      const named = rowWith({ displayMode: id, showAs: 'names', names: `${value}=Run` });
      expect(showInFull(named, namedValues(named)[0].words, 0)).toMatch(/ Run$/);
      const row = rowWith({ displayMode: id, showAs: 'bits' });
      const before = bitsOf(row, cells);
      for (const { bit, flipped } of before) {
        const changed = bitsOf(row, flipped).filter((after) => after.isSet !== before[after.bit].isSet);
        expect(changed.map((after) => after.bit)).toEqual([bit]);
      }
    }),
    SEEDED,
  );
});

test.each([
  [{}, [0xffff], '0xFFFF'],
  [{}, [0], null],
  [{}, [0xfffe], null],
  [{ displayMode: 'int16' }, [0x7fff], '0x7FFF'],
  [{ displayMode: 'int32-cdab' }, [0, 0x8000], '0x80000000'],
  [{ displayMode: 'int64-abcdefgh', showAs: 'unsigned' }, ONES, '0xFFFFFFFFFFFFFFFF'],
  [FLOAT, ONES, 'NaN'],
  [FLOAT, [0xffff, 0xff7f], '0xFF7FFFFF'],
  [FLOAT, float(230), null],
  [{ showAs: 'text:2' }, [0, 0], 'empty'],
  [{ showAs: 'text:2' }, [0xffff, 0x4141], null],
  [{ notAvailable: '0' }, [0xffff], null],
])('for %j with %j, the offer of "not available" is %s', (settings, words, offer) => {
  expect(suggestNotAvailable(rowWith(settings), words)).toBe(offer);
  if (offer) expect(showSample(rowWith({ ...settings, notAvailable: offer }), sampleOf(words))).toBe('n/a');
});

test.each([
  [' 0Xffff ffff ', { displayMode: 'uint32-abcd' }, '0xFFFFFFFF'],
  ['−32768', { displayMode: 'int16' }, '-32768'],
  ['nan', FLOAT, 'NaN'],
  ['-999,9', FLOAT, '-999.9'],
  ['0x0000', { displayMode: 'int16', showAs: 'text:4' }, 'empty'],
  ['0x10000', { displayMode: 'uint16' }, '0x10000 is out of range: it has more than 16 bits'],
  ['-1', { displayMode: 'uint16' }, '-1 is out of range: use 0 to 65535 for 16-bit unsigned'],
  ['NaN', { displayMode: 'uint16' }, '“NaN” is not a number'],
  ['1e39', FLOAT, '1e39 is out of range for 32-bit float CDAB'],
])('"not available" typed as %j for %j gives %s', (text, typing, result) => {
  const parsed = parseNotAvailable(text, typing);
  expect(parsed.value ?? parsed.error).toBe(result);
});

test.each([
  [' Text-Swapped: 08', 'text-swapped:8'],
  ['text:126', 'Text takes 1 to 125 registers'],
  ['unsigned', '“Unsigned number” needs a 64-bit integer, not 16-bit signed'],
  ['colour', 'Use names, bits, unsigned, text:N or text-swapped:N'],
])('the kind %j gives %s', (text, result) => {
  const parsed = parseShowAs(text, 'int16');
  expect(parsed.value ?? parsed.error).toBe(result);
});
