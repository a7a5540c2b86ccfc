import type { Cells } from '../../modbus/pdu/pdu';
import type { ModeId } from '../../types/model';
import { decodeValue, encodeValue, MODES, patternText } from '../registers/displayModes';
import type { Row } from '../registers/rows';
import { type Codec, isWholeRow } from './codec';
import { NUMBER } from './number';

const isSet = (pattern: number, bit: number): boolean => ((pattern >>> bit) & 1) === 1;

export const BITS: Codec = {
  ...NUMBER,
  isQuantity: false,
  isScalable: false,
  hasNames: true,
  // The top bit is no sign: 0x8000 is above 0x0001, and can be typed.
  modeFor: ({ id, range, words }) =>
    range && words <= 2 ? MODES[id.replace(/^int/, 'uint') as ModeId] : null,
  show({ mode, names }, { text }) {
    const pattern = Number(text);
    const lit = [...names].filter(([bit]) => isSet(pattern, Number(bit))).map(([, name]) => name);
    return `${patternText(mode, BigInt(pattern))} ${lit.join(', ')}`.trimEnd();
  },
};

export interface Bit {
  /** 0 is the lowest. */
  bit: number;
  /** Empty if it has none. */
  name: string;
  isSet: boolean;
  /** The row's words with only this bit changed. */
  flipped: number[];
}

/** The lowest first. Empty for a row of any other kind. */
export function bitsOf(row: Row, cells: Cells, offset: number = row.offset): Bit[] {
  if (row.codec !== BITS || !isWholeRow(row)) return [];
  const pattern = Number(decodeValue(row.mode, cells, offset));
  return Array.from({ length: 16 * row.width }, (_, bit) => ({
    bit,
    name: row.names.get(BigInt(bit)) ?? '',
    isSet: isSet(pattern, bit),
    flipped: encodeValue(row.mode, pattern ^ (1 << bit)),
  }));
}
