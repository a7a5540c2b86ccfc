import { type Cells, isBitCode } from '../modbus/pdu';
import { decodeValue, hexWord, rawValueText } from './displayModes';
import { approximate, evaluate } from './formula';
import { fromDecimal, type Ratio, toText } from './ratio';
import type { Row } from './rows';

export const NO_VALUE = '—';
export const FORMULA_ERROR = 'ERR';

/** The text of a row in the table, the log and the Write sheet. `offset` is its place in `cells`. */
export function shownText(row: Row, cells: Cells, offset: number = row.offset): string {
  if (!row.mode) return NO_VALUE;
  const raw = decodeValue(row.mode, cells, offset);
  const text = rawValueText(row.mode, raw);
  if (!row.formula || !Number.isFinite(Number(raw))) return text;
  const result = evaluate(row.formula, fromDecimal(text));
  return result ? toText(result) : FORMULA_ERROR;
}

/** The shown value as a number to compare, or null where a chart has a gap. */
export function shownRatio(row: Row, cells: Cells): Ratio | null {
  if (!row.mode) return null;
  const raw = decodeValue(row.mode, cells, row.offset);
  if (!Number.isFinite(Number(raw))) return null;
  const x = fromDecimal(row.mode.radix ? String(raw) : rawValueText(row.mode, raw));
  return row.formula ? evaluate(row.formula, x) : x;
}

/** Not finite where a chart has a gap. */
export function chartValue(row: Row, cells: Cells | null): number {
  if (!row.mode || !cells) return NaN;
  const x = Number(decodeValue(row.mode, cells, row.offset));
  return row.formula && Number.isFinite(x) ? approximate(row.formula, x) : x;
}

export function rawText(cells: ArrayLike<number>, offset: number, count: number): string {
  let text = hexWord(cells[offset]);
  for (let i = 1; i < count; i++) text += ` ${hexWord(cells[offset + i])}`;
  return text;
}

export function withUnit(row: Row, text: string): string {
  const isQuantity = !isBitCode(row.block.functionCode) && !row.mode?.radix && /\d/.test(text);
  return row.unit && isQuantity ? `${text} ${row.unit}` : text;
}
