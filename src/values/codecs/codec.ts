import type { Cells } from '../../modbus/pdu/pdu';
import type { DisplayMode } from '../registers/displayModes';
import type { Row } from '../registers/rows';

/** What a row's words come to. */
export interface Value {
  /** Only a number is charted. A word is NaN, Infinity or the like. */
  is: 'number' | 'text' | 'word';
  /** With every digit, and without a unit or a name. */
  text: string;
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
  /** A formula, a scale register, decimals and a unit apply. */
  isQuantity: boolean;
  hasNames: boolean;
  isWritable: boolean;
  /** It has a chart, a min and a max. */
  isCharted: boolean;
  /** The mode in which it reads the words. Null if it cannot be used with the chosen one. */
  modeFor(chosen: DisplayMode): DisplayMode | null;
  /** `exponent` is the scale register's value. */
  read(row: WholeRow, cells: Cells, offset: number, exponent: number): Value;
  /** For people, from the text of a number or of a device. */
  show(row: WholeRow, text: string): string;
}
