import { decodeValue, encodeValue, rawValueText } from '../registers/displayModes';
import type { Row } from '../registers/rows';
import { type Codec, isWholeRow } from './codec';
import { NUMBER } from './number';

/** A raw value with a name is a code, and is not scaled: `0 Off`, but `21.5 °C`. */
export const NAMES: Codec = {
  ...NUMBER,
  isQuantity: false,
  hasNames: true,
  read(row, cells, offset, exponent) {
    const raw = decodeValue(row.mode, cells, offset);
    const name = Number.isInteger(Number(raw)) && row.names.get(BigInt(raw));
    return name
      ? { is: 'number', text: rawValueText(row.mode, raw), name }
      : NUMBER.read(row, cells, offset, exponent);
  },
  show: (row, value) => (value.name ? `${value.text} ${value.name}` : NUMBER.show(row, value)),
};

export interface NamedValue {
  /** As the table shows it: `4 MPPT`. */
  label: string;
  /** What stands for it in the Write sheet: `4`, or the label where a typed number goes through a formula. */
  text: string;
  words: number[];
}

/** What can be written by name. Empty for a row of any other kind. */
export function namedValues(row: Row): NamedValue[] {
  if (row.codec !== NAMES || !isWholeRow(row)) return [];
  return Array.from(row.names, ([raw, name]) => {
    const text = rawValueText(row.mode, raw);
    const label = NAMES.show(row, { is: 'number', text, name });
    return { label, text: row.formula ? label : text, words: encodeValue(row.mode, raw) };
  });
}
