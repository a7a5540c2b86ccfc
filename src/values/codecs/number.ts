import type { Cells } from '../../modbus/pdu/pdu';
import { evaluate, evaluateNonFinite } from '../formula/formula';
import type { Formula } from '../formula/formulaParser';
import { fromDecimal, type Ratio, timesPowerOfTen, toFixed, toText, whole } from '../numbers/ratio';
import {
  decodeValue,
  type DisplayMode,
  type RawNumber,
  rawValueText,
  UNSIGNED_64,
} from '../registers/displayModes';
import { type Codec, DIVISION_BY_ZERO, type Value, type WholeRow } from './codec';

/** A float counts as the decimal that it shows. Null for NaN and Infinity. */
export function exactValue(mode: DisplayMode, raw: RawNumber): Ratio | null {
  if (mode.range) return whole(BigInt(raw));
  return Number.isFinite(raw) ? fromDecimal(rawValueText(mode, raw)) : null;
}

/** Devices send NaN and Infinity for a fault, so no formula turns them into a number, as `1/x` would. */
function nonFiniteValue(formula: Formula | null, x: number): Value {
  const result = formula ? evaluateNonFinite(formula, x) : x;
  if (result === null) return DIVISION_BY_ZERO;
  return { is: 'word', text: String(Number.isFinite(result) ? NaN : result) };
}

function read({ mode, formula }: WholeRow, cells: Cells, offset: number, exponent: number): Value {
  const raw = decodeValue(mode, cells, offset);
  if (!formula && exponent === 0 && (mode.range || Number.isFinite(raw)))
    return { is: 'number', text: rawValueText(mode, raw) };
  // A double gives back the ten digits of a 32-bit integer unchanged, at a fraction of the cost.
  if (!formula && mode.range && mode.words <= 2)
    return { is: 'number', text: String(Number(`${raw}e${exponent}`)) };
  const unscaled = exactValue(mode, raw);
  if (!unscaled) return nonFiniteValue(formula, Number(raw));
  const x = timesPowerOfTen(unscaled, exponent);
  const result = formula ? evaluate(formula, x) : x;
  return result ? { is: 'number', text: toText(result), exact: result } : DIVISION_BY_ZERO;
}

/** From 1e21 on, a number keeps its exponent. */
function withDecimals({ text, exact }: Value, decimals: number): string {
  return text.includes('e+') ? text : toFixed(exact ?? fromDecimal(text), decimals);
}

export const NUMBER: Codec = {
  isQuantity: true,
  isScalable: true,
  hasNames: false,
  isWritable: true,
  isCharted: true,
  modeFor: (chosen) => chosen,
  read,
  show({ decimals, unit }, value) {
    const number = decimals === null ? value.text : withDecimals(value, decimals);
    return unit ? `${number} ${unit}` : number;
  },
};

export const UNSIGNED: Codec = { ...NUMBER, modeFor: (chosen) => UNSIGNED_64[chosen.id] ?? null };
