import { encodeValue, rawValueText } from '../registers/displayModes';
import type { Row } from '../registers/rows';
import { type Codec, isWholeRow } from './codec';
import { NUMBER } from './number';

export const NAMES: Codec = {
  ...NUMBER,
  isQuantity: false,
  hasNames: true,
  show({ mode, names }, text) {
    const isWhole = mode.range !== null || Number.isInteger(Number(text));
    const name = isWhole && names.get(BigInt(mode.range ? text : Number(text)));
    return name ? `${text} ${name}` : text;
  },
};

export interface NamedValue {
  /** As the table shows it: `4 MPPT`. */
  label: string;
  /** As it would be typed: `4`. */
  text: string;
  words: number[];
}

/** What can be written by name. Empty for a row of any other kind. */
export function namedValues(row: Row): NamedValue[] {
  if (row.codec !== NAMES || !isWholeRow(row)) return [];
  return Array.from(row.names.keys(), (raw) => {
    const text = rawValueText(row.mode, raw);
    return { label: NAMES.show(row, text), text, words: encodeValue(row.mode, raw) };
  });
}
