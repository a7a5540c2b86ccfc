import { blockOf } from '../../../tools/testing/fixtures';
import { BLANK_REGISTER } from '../registers/rows';
import { checkRegister, draftedSettings, registerDraft } from './registerDraft';

const block = blockOf();
const others = [{ startAddress: 10 }, { startAddress: 20, unitId: 2 }, { startAddress: 30, functionCode: 4 }];
const PLACE = { block, address: 1, blocks: [block, ...others.map((settings) => blockOf(settings))] };
const draftWith = (changes) => ({ ...registerDraft(BLANK_REGISTER), ...changes });

test.each([
  {},
  { unit: 'W', formula: 'x/2', decimals: 0, scaleRegister: 0, notAvailable: '0xFFFF' },
  { scaleRegister: 13 },
  { showAs: 'bits', names: '0=Ready;3=Fault' },
  { showAs: 'text-swapped:3', notAvailable: 'empty' },
])('%j is saved again as it was', (changes) => {
  const settings = { ...BLANK_REGISTER, ...changes };
  expect(checkRegister(registerDraft(settings), PLACE).value).toStrictEqual(settings);
});

test.each([
  [{ decimals: '10' }, { decimals: 'Must be from 0 to 9' }],
  [{ kind: 'names', names: '1=a\n1=b' }, { names: '1 is named twice' }],
  [
    { kind: 'text', textLength: '4' },
    { textLength: 'This text needs registers 1–4, but the block ends at 3' },
  ],
  [{ kind: 'bits', displayMode: 'float32-abcd' }, { kind: expect.stringContaining('16- or 32-bit integer') }],
  [{ scaleRegister: '20' }, { scaleRegister: expect.stringContaining('No block') }],
  [{ scaleRegister: '30' }, { scaleRegister: expect.stringContaining('No block') }],
  [{ scaleRegister: '2', displayMode: 'int32-abcd' }, { scaleRegister: 'Register 2 is part of this value' }],
])('%j is refused beside its field', (changes, errors) => {
  expect(checkRegister(draftWith(changes), PLACE).errors).toEqual(errors);
});

test('a field that the kind does not have cannot block a save', () => {
  const draft = draftWith({ kind: 'bits', decimals: 'x', formula: '(', textLength: '999' });
  expect(checkRegister(draft, PLACE).value).toStrictEqual({ ...BLANK_REGISTER, showAs: 'bits' });
});

test('a preview uses the fields that are right so far', () => {
  const settings = draftedSettings(draftWith({ decimals: '2', scaleRegister: '99' }), PLACE);
  expect(settings).toStrictEqual({ ...BLANK_REGISTER, decimals: 2 });
});
