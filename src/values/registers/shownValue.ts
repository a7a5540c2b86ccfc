import { type Cells, isBitCode } from '../../modbus/pdu/pdu';
import { approximate, evaluate } from '../formula/formula';
import { fromDecimal, type Ratio, toText, whole } from '../numbers/ratio';
import { decodeValue, type DisplayMode, hexWord, type RawNumber, rawValueText } from './displayModes';
import type { Row } from './rows';

export const NO_VALUE = '—';
export const FORMULA_ERROR = 'ERR';

/** A float counts as the decimal that it shows. Null for NaN and Infinity. */
function exactValue(mode: DisplayMode, raw: RawNumber): Ratio | null {
  if (mode.range) return whole(BigInt(raw));
  return Number.isFinite(raw) ? fromDecimal(rawValueText(mode, raw)) : null;
}

/** The text of a row in the table, the log and the Write sheet. `offset` is its place in `cells`. */
export function shownText(row: Row, cells: Cells, offset: number = row.offset): string {
  const { mode, formula } = row;
  if (!mode) return NO_VALUE;
  const raw = decodeValue(mode, cells, offset);
  const x = formula && exactValue(mode, raw);
  if (!x) return rawValueText(mode, raw);
  const result = evaluate(formula, x);
  return result ? toText(result) : FORMULA_ERROR;
}

/** The shown value as a number to compare, or null where a chart has a gap. */
export function shownRatio(row: Row, cells: Cells): Ratio | null {
  const x = row.mode && exactValue(row.mode, decodeValue(row.mode, cells, row.offset));
  return x && row.formula ? evaluate(row.formula, x) : x;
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
