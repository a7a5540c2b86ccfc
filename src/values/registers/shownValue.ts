import type { Cells } from '../../modbus/pdu/pdu';
import { isWholeRow, NOT_AVAILABLE, type Value } from '../codecs/codec';
import { exactValue } from '../codecs/number';
import { evaluate } from '../formula/formula';
import type { Ratio } from '../numbers/ratio';
import { decodeValue, hexWord } from './displayModes';
import { NO_NAMES, type Row } from './rows';
import { exponentOf, type Peers } from './scale';

export const NO_VALUE = '—';
const NOTHING: Value = { is: 'word', text: NO_VALUE };

/** From a read of the row's whole block. */
export function valueOf(row: Row, cells: Cells | null, peers?: Peers): Value {
  if (!cells || !isWholeRow(row)) return NOTHING;
  if (row.notAvailable?.matches(row, cells, row.offset)) return NOT_AVAILABLE;
  const exponent = row.scaleRegister === null ? 0 : exponentOf(row.block, row.scaleRegister, cells, peers);
  return exponent === null ? NOT_AVAILABLE : row.codec.read(row, cells, row.offset, exponent);
}

/** As the table has it: `229.2 V`, `4 MPPT`, `n/a`. */
export function showValue(row: Row, value: Value): string {
  return value.is !== 'word' && isWholeRow(row) ? row.codec.show(row, value) : value.text;
}

/** Without the names of bits, for where lamps show them. */
export function showBriefly(row: Row, value: Value): string {
  return showValue({ ...row, names: NO_NAMES }, value);
}

function unscaledValue(row: Row, cells: Cells, offset: number): Value {
  return isWholeRow(row) ? row.codec.read(row, cells, offset, 0) : NOTHING;
}

/** The row without its scale register, formula and unit. */
export function rawRow(row: Row): Row {
  return { ...row, scaleRegister: null, formula: null, decimals: null, unit: '' };
}

/**
 * For a write, where neither rounding nor "n/a" may hide a digit. `offset` is the row's place in `cells`.
 * A row with a scale register gives its raw value.
 */
export function showInFull(row: Row, cells: Cells, offset: number): string {
  const full = row.scaleRegister === null ? { ...row, decimals: null } : rawRow(row);
  const text = showValue(full, unscaledValue(full, cells, offset));
  return isWholeRow(row) && row.notAvailable?.matches(row, cells, offset)
    ? `${text} (${NOT_AVAILABLE.text})`
    : text;
}

/** The number as it would be typed: after the formula, without a scale register, a unit or a name. */
export function shownText(row: Row, cells: Cells, offset: number = row.offset): string {
  return unscaledValue(row, cells, offset).text;
}

/** That number to compare, or null if it is none. */
export function shownRatio(row: Row, cells: Cells): Ratio | null {
  const x = row.mode && exactValue(row.mode, decodeValue(row.mode, cells, row.offset));
  return x && row.formula ? evaluate(row.formula, x) : x;
}

export function rawText(cells: ArrayLike<number>, offset: number, count: number): string {
  let text = hexWord(cells[offset]);
  for (let i = 1; i < count; i++) text += ` ${hexWord(cells[offset + i])}`;
  return text;
}
