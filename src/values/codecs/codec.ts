import type { Cells } from '../../modbus/pdu/pdu';
import type { Ratio } from '../numbers/ratio';
import type { DisplayMode } from '../registers/displayModes';
import type { Row } from '../registers/rows';

/** What a row's words come to. */
export interface Value {
  /** Only a number is charted. A word is NaN, Infinity or the like. */
  is: 'number' | 'text' | 'word';
  /** With every digit, and without a unit or a name. */
  text: string;
  /** A formula's result, of which `text` may be a rounding. */
  exact?: Ratio;
  /** Of a named value. */
  name?: string;
}

export const NOT_AVAILABLE: Value = { is: 'word', text: 'n/a' };
export const DIVISION_BY_ZERO: Value = { is: 'word', text: 'ERR' };

/** A row that has all its registers. */
export type WholeRow = Row & { mode: DisplayMode };

export function isWholeRow(row: Row): row is WholeRow {
  return row.mode !== null;
}

/** All that sets one kind of value apart. */
export interface Codec {
  /** It always shows as a number, and never in words. */
  isQuantity: boolean;
  /** A formula, a scale register, decimals and a unit apply. */
  isScalable: boolean;
  hasNames: boolean;
  isWritable: boolean;
  /** It has a chart, a min and a max. */
  isCharted: boolean;
  /** The mode in which it reads the words. Null if it cannot be used with the chosen one. */
  modeFor(chosen: DisplayMode): DisplayMode | null;
  /** `exponent` is the scale register's value. */
  read(row: WholeRow, cells: Cells, offset: number, exponent: number): Value;
  /** For people, from a number or a text that `read` gave. */
  show(row: WholeRow, value: Value): string;
}
