import { blockOf } from '../../../tools/testing/fixtures';
import { hiddenAddresses, rowsOf, whyNoValue } from './rows';

const reasons = (block) =>
  rowsOf(block)
    .filter(({ mode }) => !mode)
    .map(whyNoValue);
const FLOATS = { startAddress: 10, displayMode: 'float32-abcd' };

test('a row without a value names the registers that it needs, and what is in the way', () => {
  expect(reasons(blockOf({ ...FLOATS, quantity: 3 }))).toEqual([
    'This 32-bit value needs registers 12–13, but the block ends at 12.',
  ]);
  expect(reasons(blockOf({}, { 1: { displayMode: 'int64-abcdefgh' } }))).toEqual([
    'This 64-bit value needs registers 1–4, but the block ends at 3.',
  ]);
  for (const address of [10, 11])
    expect(reasons(blockOf(FLOATS, { [address]: { displayMode: 'int16' } }))).toEqual([
      'This 32-bit value needs registers 10–11, but another display mode uses one of them.',
    ]);
});

test('only settings inside a wider value count as hidden', () => {
  const registers = { 10: { alias: 'First' }, 13: { formula: 'x/10' } };
  expect(hiddenAddresses(blockOf(FLOATS, registers))).toEqual([13]);
  expect(hiddenAddresses(blockOf({ ...FLOATS, functionCode: 1 }, registers))).toEqual([]);
});

test('text takes its own registers in a block of any mode, and says so when the block is too short', () => {
  const registers = { 11: { showAs: 'text:3' }, 13: { alias: 'Inside' } };
  const block = blockOf({ ...FLOATS, quantity: 6 }, registers);
  expect(rowsOf(block).map(({ width }) => width)).toEqual([1, 3, 2]);
  expect(hiddenAddresses(block)).toEqual([13]);
  expect(reasons({ ...block, quantity: 3 })[1]).toBe(
    'This text needs registers 11–13, but the block ends at 12.',
  );
});
