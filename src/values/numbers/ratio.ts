import Big from 'big.js';

/**
 * Exactly `top` / `bottom` × 10^`tens`, with a positive `bottom`. Formulas work on these and round once, at the
 * end, so `x/3*3` is `x` and a 64-bit value keeps every digit.
 */
export interface Ratio {
  top: bigint;
  bottom: bigint;
  /** Kept apart, so that 1e-300 costs one digit and not 300. */
  tens: number;
}

/** A result that ends within this many digits is shown in full: any 64-bit value, scaled, does. */
const EXACT_DIGITS = 25;
const ROUNDED_DIGITS = 12;
/** A double gives back unchanged any number within these. */
const DOUBLE_DIGITS = 15;
const DOUBLE_EXPONENT = 290;

export function whole(top: bigint): Ratio {
  return { top, bottom: 1n, tens: 0 };
}

const COMMON_POWERS = Array.from({ length: 100 }, (_, exponent) => 10n ** BigInt(exponent));

function powerOfTen(exponent: number): bigint {
  return COMMON_POWERS[exponent] ?? 10n ** BigInt(exponent);
}

/** Takes JavaScript's own notation: `-12.5`, `1e-7`. */
export function fromDecimal(text: string): Ratio {
  const exponentAt = text.indexOf('e');
  const mantissa = exponentAt < 0 ? text : text.slice(0, exponentAt);
  const pointAt = mantissa.indexOf('.');
  const top = BigInt(mantissa.replace('.', ''));
  const exponent = exponentAt < 0 ? 0 : Number(text.slice(exponentAt + 1));
  const shift = pointAt < 0 ? exponent : exponent - (mantissa.length - pointAt - 1);
  return timesPowerOfTen(whole(top), shift);
}

export function timesPowerOfTen({ top, bottom, tens }: Ratio, exponent: number): Ratio {
  return { top, bottom, tens: tens + exponent };
}

export function negate({ top, bottom, tens }: Ratio): Ratio {
  return { top: -top, bottom, tens };
}

export function add(a: Ratio, b: Ratio): Ratio {
  if (a.tens < b.tens) return add(b, a);
  const top = a.top * b.bottom * powerOfTen(a.tens - b.tens) + b.top * a.bottom;
  return { top, bottom: a.bottom * b.bottom, tens: b.tens };
}

export function subtract(a: Ratio, b: Ratio): Ratio {
  return add(a, negate(b));
}

export function multiply(a: Ratio, b: Ratio): Ratio {
  return { top: a.top * b.top, bottom: a.bottom * b.bottom, tens: a.tens + b.tens };
}

/** Null for a zero divisor. */
export function divide(a: Ratio, b: Ratio): Ratio | null {
  if (b.top === 0n) return null;
  const sign = b.top < 0n ? -1n : 1n;
  return { top: sign * a.top * b.bottom, bottom: sign * a.bottom * b.top, tens: a.tens - b.tens };
}

export function compare(a: Ratio, b: Ratio): number {
  const { top } = subtract(a, b);
  return top < 0n ? -1 : top > 0n ? 1 : 0;
}

function asFraction({ top, bottom, tens }: Ratio): [top: bigint, bottom: bigint] {
  return tens < 0 ? [top, bottom * powerOfTen(-tens)] : [top * powerOfTen(tens), bottom];
}

export function isWhole(ratio: Ratio): boolean {
  const [top, bottom] = asFraction(ratio);
  return top % bottom === 0n;
}

/** To the nearest integer, halves away from zero. */
export function round(ratio: Ratio): bigint {
  const [top, bottom] = asFraction(ratio);
  return (2n * top + (top < 0n ? -bottom : bottom)) / (2n * bottom);
}

/** The value is `scaled` / 10^`places`: exactly, or else cut off after more than `digits` digits. */
function expand(
  { top, bottom, tens }: Ratio,
  digits: number,
): { scaled: bigint; places: number; exact: boolean } {
  const zeros = String(bottom).length - 1;
  // Most formulas scale by tens, and then there is nothing to divide.
  if (bottom === powerOfTen(zeros)) return { scaled: top, places: zeros - tens, exact: true };
  const places = Math.max(0, digits + 3 + zeros - String(top).length);
  const dividend = top * powerOfTen(places);
  return { scaled: dividend / bottom, places: places - tens, exact: dividend % bottom === 0n };
}

export function toNumber(ratio: Ratio): number {
  const { scaled, places } = expand(ratio, 2 * EXACT_DIGITS);
  return Number(`${scaled}e${-places}`);
}

export function toText(ratio: Ratio): string {
  const { scaled, places, exact } = expand(ratio, EXACT_DIGITS);
  const length = String(scaled < 0n ? -scaled : scaled).length;
  const endsInTime = exact && (length <= EXACT_DIGITS || scaled % powerOfTen(length - EXACT_DIGITS) === 0n);
  const wanted = endsInTime ? length : Math.max(ROUNDED_DIGITS, length - places + 2);
  const kept = Math.min(length, wanted, EXACT_DIGITS);
  const exponent = length - kept - places;
  const text = `${kept < length ? round(timesPowerOfTen(whole(scaled), kept - length)) : scaled}e${exponent}`;
  // Both print alike, but a double is far faster without a JIT.
  const fitsDouble = kept <= DOUBLE_DIGITS && Math.abs(exponent) <= DOUBLE_EXPONENT;
  return String(fitsDouble ? Number(text) : new Big(text));
}

/** Halves go away from zero. What rounds to zero has no sign. */
export function toFixed(ratio: Ratio, decimals: number): string {
  return new Big(`${round(timesPowerOfTen(ratio, decimals))}e-${decimals}`).toFixed(decimals);
}
