import { type Bounds, MAX_TEXT_LENGTH } from '../../constants/limits';
import { fromDecimal, isWhole, negate, type Ratio, round, whole } from '../numbers/ratio';
import { accept, type Parsed, reject } from './parsed';
import { toPlain } from './typedText';

const PREFIXED = /^0(x[\da-f]+|b[01]+)$/;
const DECIMAL = /^(?=[.,]?\d)(\d*)[.,]?(\d*)(?:e([+-]?\d+))?$/;
const GROUPED = /^\d{1,3}([ .,'’_]\d{3})+([.,]\d+)?$/;
/** Beyond every 64-bit float, and small enough to work out exactly. */
const MAX_EXPONENT = 400;

/** A number such as `1,234` or `1.500`, whose separator may group thousands or start a fraction. */
export interface Ambiguity {
  separator: string;
  asThousands: Ratio;
  /** A fraction has no use for a last zero, so thousands are likely meant. */
  endsInZero: boolean;
  error: string;
}

export function ambiguityOf(text: string): Ambiguity | null {
  const found = /^([+-]?) *([1-9]\d{0,2})([.,])(\d{3})$/.exec(toPlain(text).trim());
  if (!found) return null;
  const [typed, sign, integer, separator, fraction] = found;
  const thousands = Number(sign + integer + fraction);
  const endsInZero = fraction.endsWith('0');
  // The advice must differ from what was typed, and a fourth decimal ends all doubt.
  const asDecimal = `${thousands / 1000}${separator === '.' && !endsInZero ? '0' : ''}`;
  const error = `“${typed}” is ambiguous: type ${thousands} or ${asDecimal}`;
  return { separator, asThousands: whole(BigInt(thousands)), endsInZero, error };
}

function parseUnsigned(digits: string, typed: string): Parsed<Ratio> {
  if (PREFIXED.test(digits)) return accept(whole(BigInt(digits)));
  const decimal = DECIMAL.exec(digits);
  if (!decimal) {
    return reject(
      GROUPED.test(digits) ? `Type “${typed}” without thousands separators` : `“${typed}” is not a number`,
    );
  }
  const [, integer, fraction, exponent = '0'] = decimal;
  if (Math.abs(Number(exponent)) > MAX_EXPONENT) return reject(`The exponent is at most ±${MAX_EXPONENT}`);
  return accept(fromDecimal(`0${integer}.${fraction}e${exponent}`));
}

export function parseNumber(text: string): Parsed<Ratio> {
  const typed = toPlain(text).trim();
  if (typed === '') return reject('Enter a number');
  if (typed.length > MAX_TEXT_LENGTH) return reject(`At most ${MAX_TEXT_LENGTH} characters`);
  const doubt = ambiguityOf(typed);
  if (doubt?.separator === ',') return reject(doubt.error);
  const magnitude = parseUnsigned(typed.replace(/^[+-] */, '').toLowerCase(), typed);
  return magnitude.ok && typed.startsWith('-') ? accept(negate(magnitude.value)) : magnitude;
}

export function parseWhole(text: string): Parsed<bigint> {
  // Where no fraction can be meant, "1.000" is more likely a thousand than one.
  const doubt = ambiguityOf(text);
  if (doubt) return reject(doubt.error);
  const number = parseNumber(text);
  if (!number.ok) return number;
  return isWhole(number.value) ? accept(round(number.value)) : reject('Enter a whole number');
}

export function parseInteger(text: string, { min, max }: Bounds): Parsed<number> {
  const integer = parseWhole(text);
  if (!integer.ok) return integer;
  const value = Number(integer.value);
  return value >= min && value <= max ? accept(value) : reject(`Must be from ${min} to ${max}`);
}
