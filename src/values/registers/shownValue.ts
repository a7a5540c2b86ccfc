import { type Cells, isBitCode } from '../../modbus/pdu/pdu';
import { evaluate, evaluateNonFinite } from '../formula/formula';
import type { Formula } from '../formula/formulaParser';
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

/** Devices send NaN and Infinity for a fault, so no formula turns them into a number, as `1/x` would. */
function nonFiniteText(formula: Formula, x: number): string {
  const result = evaluateNonFinite(formula, x);
  if (result === null) return FORMULA_ERROR;
  return String(Number.isFinite(result) ? NaN : result);
}

/** The text of a row in the table, the log and the Write sheet. `offset` is its place in `cells`. */
export function shownText(row: Row, cells: Cells, offset: number = row.offset): string {
  const { mode, formula } = row;
  if (!mode) return NO_VALUE;
  const raw = decodeValue(mode, cells, offset);
  if (!formula) return rawValueText(mode, raw);
  const x = exactValue(mode, raw);
  if (!x) return nonFiniteText(formula, Number(raw));
  const result = evaluate(formula, x);
  return result ? toText(result) : FORMULA_ERROR;
}

/** The shown value as a number to compare, or null if it is none. */
export function shownRatio(row: Row, cells: Cells): Ratio | null {
  const x = row.mode && exactValue(row.mode, decodeValue(row.mode, cells, row.offset));
  return x && row.formula ? evaluate(row.formula, x) : x;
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
