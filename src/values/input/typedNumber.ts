import { type Bounds, MAX_TEXT_LENGTH } from '../../constants/limits';
import { fromDecimal, isWhole, negate, type Ratio, whole } from '../numbers/ratio';
import { accept, type Parsed, reject } from './parsed';
import { toPlain } from './typedText';

const PREFIXED = /^0(x[\da-f]+|b[01]+)$/;
const DECIMAL = /^(?=[.,]?\d)(\d*)[.,]?(\d*)(?:e([+-]?\d+))?$/;
const GROUPED = /^\d{1,3}([ .,'’_]\d{3})+([.,]\d+)?$/;
/** Beyond every 64-bit float, and small enough to work out exactly. */
const MAX_EXPONENT = 400;

function ambiguity(text: string, separator: '.' | ','): string | null {
  const [, integer, found, fraction] = /^[+-]? *([1-9]\d{0,2})([.,])(\d{3})$/.exec(text) ?? [];
  if (found !== separator) return null;
  const asDecimal = `${integer}.${fraction}`.replace(/\.?0+$/, '');
  return `“${text}” is ambiguous: type ${integer}${fraction} or ${asDecimal}`;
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
  const doubt = ambiguity(typed, ',');
  if (doubt) return reject(doubt);
  const magnitude = parseUnsigned(typed.replace(/^[+-] */, '').toLowerCase(), typed);
  return magnitude.ok && typed.startsWith('-') ? accept(negate(magnitude.value)) : magnitude;
}

export function parseWhole(text: string): Parsed<bigint> {
  // Where no fraction can be meant, "1.000" is more likely a thousand than one.
  const doubt = ambiguity(toPlain(text).trim(), '.');
  if (doubt) return reject(doubt);
  const number = parseNumber(text);
  if (!number.ok) return number;
  return isWhole(number.value)
    ? accept(number.value.top / number.value.bottom)
    : reject('Enter a whole number');
}

export function parseInteger(text: string, { min, max }: Bounds): Parsed<number> {
  const integer = parseWhole(text);
  if (!integer.ok) return integer;
  const value = Number(integer.value);
  return value >= min && value <= max ? accept(value) : reject(`Must be from ${min} to ${max}`);
}
