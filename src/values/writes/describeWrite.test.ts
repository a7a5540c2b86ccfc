import { blockOf } from '../../../tools/testing/fixtures';
import { namedValues } from '../codecs/names';
import { rowsOf } from '../registers/rows';
import { newValuesText, planWarnings } from './describeWrite';
import { planWrite, writableRun } from './writePlan';

const plan = (settings, text) =>
  planWrite(rowsOf(blockOf({}, { 0: settings }))[0], { texts: [text], preferMultiple: false });

test('a row with a scale register is written raw, whatever its formula, and says so', () => {
  const { value } = plan({ scaleRegister: 1, formula: 'x/10', unit: 'W' }, '25000');
  expect([value.request.values, newValuesText(value)]).toEqual([[25000], '25000']);
  expect(planWarnings(value)).toEqual([expect.stringContaining('raw')]);
});

test('decimals do not round what is confirmed', () => {
  const { value } = plan({ decimals: 0, formula: 'x/100', unit: 'Hz' }, '49.95');
  expect([newValuesText(value), planWarnings(value)]).toEqual(['49.95 Hz', []]);
});

test('an unsigned 64-bit value is written up to all ones, and no further', () => {
  const unsigned = { displayMode: 'int64-ghefcdab', showAs: 'unsigned' };
  const { value } = plan(unsigned, '18446744073709551615');
  expect([value.request.values, newValuesText(value)]).toEqual([
    Array(4).fill(0xffff),
    '18446744073709551615',
  ]);
  for (const text of ['18446744073709551616', '-1'])
    expect(plan(unsigned, text).errors[0]).toMatch(/holds 0 to 18446744073709551615$/);
});

test('text is written neither alone nor after another register', () => {
  expect(plan({ showAs: 'text:2' }, '1').errors[0]).toBe('Text cannot be written');
  expect(writableRun(rowsOf(blockOf({}, { 1: { showAs: 'text:2' } }))[0])).toHaveLength(1);
});

test('with a formula, a picked name is written as its code and a typed number as the quantity', () => {
  const setpoint = { showAs: 'names', names: '4=Auto;65535=Off', formula: 'x/10', unit: '°C' };
  const [auto] = namedValues(rowsOf(blockOf({}, { 0: setpoint }))[0]);
  const plans = [auto.text, '4'].map((text) => plan(setpoint, text).value);
  expect(plans.map((value) => [...value.request.values, newValuesText(value)])).toEqual([
    [4, '4 Auto'],
    [40, '4 °C'],
  ]);
  expect(plan(setpoint, '65535').errors[0]).toMatch(/holds 0 to 6553.5$/);
});

test('bits in a signed mode are written as they are shown, the top one too', () => {
  const { value } = plan({ showAs: 'bits', displayMode: 'int32-cdab' }, '0x8000000F');
  expect([value.request.values, newValuesText(value)]).toEqual([[0x000f, 0x8000], '0x8000000F']);
});
