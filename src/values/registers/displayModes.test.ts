import fc from 'fast-check';

import { blockOf, rowOf, SEEDED } from '../../../tools/testing/fixtures';
import { planFacts, planWarnings } from '../writes/describeWrite';
import { parseValue } from '../writes/typedValue';
import { planWrite } from '../writes/writePlan';
import { MODE_LIST } from './displayModes';
import { isWritable, rowsOf } from './rows';
import { shownText } from './shownValue';

const show = (mode, words, formula) => shownText(rowOf(mode, formula), Uint16Array.from(words));

/** Node's Buffer, and swaps in place of the app's table of byte places. */
function decodeIndependently(id, words) {
  const [type, order = 'ab'] = id.split('-');
  const wire = Buffer.from(words.slice(0, order.length / 2).flatMap((word) => [word >> 8, word & 0xff]));
  if (/^(cd|gh)/.test(order)) wire.swap16().reverse();
  if (/^ba/.test(order)) wire.swap16();
  if (/^(dc|hg)/.test(order)) wire.reverse();
  const reader = {
    int16: 'Int16',
    int32: 'Int32',
    uint32: 'UInt32',
    float32: 'Float',
    int64: 'BigInt64',
    float64: 'Double',
  };
  return wire[`read${reader[type] ?? 'UInt16'}BE`]();
}

test('there are 24 modes', () => {
  expect(new Set(MODE_LIST.map(({ id }) => id)).size).toBe(24);
});

test.each(MODE_LIST.map(({ id }) => id))(
  '%s agrees with an independent decoder, and writes back what it shows',
  (id) => {
    const word = fc.oneof(
      fc.constantFrom(0, 1, 0x7fff, 0x8000, 0xffff, 0x7f80, 0x7ff0, 0x0080, 0xff7f),
      fc.nat(0xffff),
    );
    fc.assert(
      fc.property(fc.array(word, { minLength: 4, maxLength: 4 }), (words) => {
        const expected = decodeIndependently(id, words);
        const text = show(id, words);
        if (typeof expected === 'bigint') expect(text).toBe(String(expected));
        else expect(id.startsWith('float32') ? Math.fround(Number(text)) : Number(text)).toBe(expected);
        if (/NaN|Infinity|^-0$/.test(text)) return;
        expect(parseValue(rowOf(id), text).value).toEqual({
          words: words.slice(0, rowOf(id).width),
          rounded: false,
        });
      }),
      SEEDED,
    );
  },
);

test.each([
  ['float32-abcd', [0x4148, 0], '', '12.5'],
  ['float32-cdab', [0x4148, 0], '', '2.3418e-41'],
  ['float32-abcd', [0x3dcc, 0xcccd], '', '0.1'],
  ['float32-abcd', [0x4366, 0x199a], 'x/10', '23.01'],
  ['float32-abcd', [0x7fc0, 0], 'x/10', 'NaN'],
  ['float32-abcd', [0xff80, 0], '', '-Infinity'],
  ['uint16', [2732], 'x*0.1-273.15', '0.05'],
  ['uint16', [1234], 'x/3', '411.333333333'],
  ['uint16', [1234], 'x/3*3', '1234'],
  ['uint16', [0], '1/x', 'ERR'],
  ['hex16', [1234], 'x/10', '0x04D2'],
  ['bin16', [5], 'x/10', '0b0000000000000101'],
  ['int64-abcdefgh', [0x7fff, 0xffff, 0xffff, 0xffff], 'x/1000', '9223372036854775.807'],
])('%s of %j with formula %j shows %s', (mode, words, formula, text) => {
  expect(show(mode, words, formula)).toBe(text);
});

describe('a typed value', () => {
  test.each([
    ['uint16', 'x/10', '123,4', [1234], false],
    ['uint16', 'x/10', '123.45', [1235], true],
    ['int16', 'x*0.1-273.15', '0.05', [2732], false],
    ['int16', '', '−1', [0xffff], false],
    ['uint16', 'x*x', '12', [12], false],
    ['uint16', 'x*0+5', '12', [12], false],
    ['hex16', 'x/10', '10', [16], false],
    ['hex16', '', '0b12', [0x0b12], false],
    ['bin16', '', '1000 0001', [129], false],
    ['float32-abcd', '', '16777217', [0x4b80, 0], true],
    ['int64-abcdefgh', 'x/1000', '9223372036854775.807', [0x7fff, 0xffff, 0xffff, 0xffff], false],
  ])('for %s with formula %j, %j is sent as %j', (mode, formula, text, words, rounded) => {
    expect(parseValue(rowOf(mode, formula), text).value).toEqual({ words, rounded });
  });

  test.each([
    ['uint16', '', '65536', 'holds 0 to 65535'],
    ['uint16', '', '-1', 'holds 0 to 65535'],
    ['uint16', '', '1.5', 'whole number'],
    ['uint16', '-x/10', '1', 'holds -6553.5 to 0'],
    ['int32-cdab', '', '2147483648', 'Out of range'],
    ['int64-abcdefgh', '', '9223372036854775808', 'Out of range'],
    ['float32-abcd', '', '1e39', 'too large'],
    ['float32-abcd', '', '1e-50', 'too close to 0'],
    ['hex16', '', '10000', 'holds 0x0000 to 0xFFFF'],
    ['bin16', '', '12', 'binary digits'],
  ])('for %s with formula %j, %j is rejected: %s', (mode, formula, text, cause) => {
    expect(parseValue(rowOf(mode, formula), text).error).toMatch(cause);
  });
});

describe('rows', () => {
  const layout = (block) => rowsOf(block).map((row) => `${row.address}:${row.mode?.id ?? 'none'}`);

  test('a trailing word without its partner shows a dash and cannot be written', () => {
    const block = blockOf({ startAddress: 11, quantity: 5, displayMode: 'int32-abcd' });
    expect(layout(block)).toEqual(['11:int32-abcd', '13:int32-abcd', '15:none']);
    expect([shownText(rowsOf(block)[2], new Uint16Array(5)), isWritable(rowsOf(block)[2])]).toEqual([
      '—',
      false,
    ]);
  });

  test('an override never shifts the values after it', () => {
    const floats = (registers) => layout(blockOf({ quantity: 6, displayMode: 'float32-abcd' }, registers));
    expect(floats({ 0: { displayMode: 'int16' } })).toEqual([
      '0:int16',
      '1:none',
      '2:float32-abcd',
      '4:float32-abcd',
    ]);
    expect(floats({ 1: { displayMode: 'int32-abcd' } })).toEqual([
      '0:none',
      '1:int32-abcd',
      '3:none',
      '4:float32-abcd',
    ]);
  });

  test('bits take no mode or formula, and inputs are not writable', () => {
    const [row] = rowsOf(
      blockOf({ functionCode: 2, displayMode: 'float32-abcd' }, { 0: { formula: 'x*5' } }),
    );
    expect([shownText(row, Uint8Array.of(1)), isWritable(row)]).toEqual(['1', false]);
  });
});

describe('a write plan', () => {
  const plan = (block, texts, preferMultiple = false) =>
    planWrite(rowsOf(block)[0], { texts, preferMultiple });
  const coils = blockOf({ functionCode: 1 });

  test.each([
    [coils, ['1'], false, 5, [1]],
    [coils, ['1'], true, 15, [1]],
    [coils, ['1,0,1'], false, 15, [1, 0, 1]],
    [blockOf(), ['42'], false, 6, [42]],
    [blockOf(), ['42'], true, 16, [42]],
    [blockOf({ displayMode: 'float32-cdab' }), ['12.5'], false, 16, [0, 0x4148]],
    [blockOf({}, { 1: { displayMode: 'int32-abcd' } }), ['7', '-2'], false, 16, [7, 0xffff, 0xfffe]],
  ])('picks the function code (%#)', (block, texts, preferMultiple, functionCode, values) => {
    expect(plan(block, texts, preferMultiple).value.request).toEqual({
      unitId: 1,
      functionCode,
      startAddress: 0,
      values,
    });
  });

  test('stays inside its block and the frame limit', () => {
    expect(plan(coils, ['1 1 1 1 1']).errors[0]).toBe('The block ends at coil 3');
    expect(plan(blockOf({ functionCode: 1, quantity: 2000 }), ['1 '.repeat(1969)]).errors[0]).toMatch('1968');
  });

  test('is described from the words that will be sent', () => {
    const block = blockOf(
      { unitId: 0, startAddress: 5 },
      { 5: { alias: 'Limit', unit: 'A', formula: 'x/10' } },
    );
    const { value } = plan(block, ['4.26']);
    const device = { name: 'Drive', target: { type: 'tcp', host: '::1', port: 502 }, units: {} };
    expect(planFacts(device, value, { ok: true, cells: [10] }).map(({ text }) => text)).toEqual([
      'Drive',
      '[::1]:502',
      '0',
      'FC06 Write single register',
      '5 (40006)',
      'Limit',
      '1 A',
      '4.3 A',
      '0x002B',
    ]);
    expect(planWarnings(value)).toEqual([
      expect.stringMatching('set to 4.3 A'),
      expect.stringMatching('every device'),
    ]);
  });
});

test.each([
  ['-x', 0x7f80, '-Infinity'],
  ['5-x/10', 0xff80, 'Infinity'],
  ['x*x', 0xff80, 'Infinity'],
  ['x*(0.1*3-0.3)', 0x7f80, 'NaN'],
  ['1/x', 0x7f80, 'NaN'],
  ['-x', 0x7fc0, 'NaN'],
  ['x/0', 0x7f80, 'ERR'],
])('%s of the non-finite float whose first word is %d shows %s', (formula, word, text) => {
  expect(show('float32-abcd', [word, 0], formula)).toBe(text);
});

test.each([
  [0x6b00, '1.5474251e+26'],
  [0xec80, '-1.2379401e+27'],
  [0x0f80, '1.2621775e-29'],
])('the power of two with the high word %i needs only eight digits', (high, text) => {
  expect(show('float32-abcd', [high, 0])).toBe(text);
});
