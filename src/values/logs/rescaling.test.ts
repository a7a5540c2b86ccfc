import { blockOf } from '../../../tools/testing/fixtures';
import { rescaledRegister } from './rescaling';

const POWER = { alias: 'Power', unit: 'W', formula: 'x/10' };
const LOGGED = blockOf({}, { 1: POWER });
const withPower = (changes, settings) => blockOf(settings, { 1: { ...POWER, ...changes } });

test.each([
  ['another formula', withPower({ formula: 'x/10000' }), 'U1.HR1'],
  ['no formula', withPower({ formula: '' }), 'U1.HR1'],
  ['another unit', withPower({ unit: 'kW' }), 'U1.HR1'],
  ['another mode', withPower({ displayMode: 'int16' }), 'U1.HR1'],
  ['another mode for the block', withPower({}, { displayMode: 'float32-abcd' }), 'U1.HR0'],
  ['a scale register', withPower({ scaleRegister: 0 }), 'U1.HR1'],
  ['a value for "not available"', withPower({ notAvailable: '0' }), 'U1.HR1'],
  ['another kind', blockOf({}, { 0: { showAs: 'text:1' }, 1: POWER }), 'U1.HR0'],
  ['decimals', withPower({ decimals: 1 }), null],
  ['another alias', withPower({ alias: 'Load' }), null],
  ['spaces in the formula', withPower({ formula: 'x / 10' }), null],
  ['the block’s mode as its own', withPower({ displayMode: 'uint16' }), null],
  ['a longer block', withPower({}, { quantity: 8 }), null],
  ['another unit ID', withPower({ formula: 'x' }, { unitId: 2 }), null],
])('after an edit to %s, the rescaled register is as expected', (_, edited, register) => {
  expect(rescaledRegister([LOGGED], [LOGGED], [edited])).toBe(register);
});

test.each([
  [{ formula: 'x/10' }, '0=Off;999=Open;5=Low', 'U1.HR0'],
  [{ formula: 'x/10' }, '0=Off;998=Open', 'U1.HR0'],
  [{ scaleRegister: 1 }, '0=Off', 'U1.HR0'],
  [{ formula: 'x/10' }, '999=Broken;0=Idle', null],
  [{}, '5=Low', null],
])('on a row with %j, the names %s rescale %s', (scale, names, register) => {
  const named = (names) => blockOf({}, { 0: { ...scale, showAs: 'names', names } });
  const logged = named('0=Off;999=Open');
  expect(rescaledRegister([logged], [logged], [named(names)])).toBe(register);
});

test('a register that comes back in a new block without its formula is rescaled', () => {
  expect(rescaledRegister([LOGGED], [], [blockOf({ id: 'new' })])).toBe('U1.HR1');
});

test('a block that has no rows in the log yet may change freely', () => {
  expect(rescaledRegister([], [LOGGED], [withPower({ unit: 'kW' })])).toBeNull();
});

test('two blocks that read the same registers in different modes can be renamed in turn', () => {
  const hex = blockOf({ id: 'hex', displayMode: 'hex16' });
  const renamed = withPower({ alias: 'Load' });
  const renamedHex = blockOf(hex, { 0: { alias: 'Bits' } });
  expect(rescaledRegister([LOGGED, hex, renamed], [renamed, hex], [renamed, renamedHex])).toBeNull();
});
