import Big from 'big.js';

/**
 * An exact fraction with a positive denominator. Formulas work on these and round once, at the end,
 * so `x/3*3` is `x` and a 64-bit value keeps every digit.
 */
export interface Ratio {
  top: bigint;
  bottom: bigint;
}

/** A result that ends within this many digits is shown in full: any 64-bit value, scaled, does. */
const EXACT_DIGITS = 25;
const ROUNDED_DIGITS = 12;
/** A double gives any 15 digits back unchanged, and prints them far faster than big.js. */
const FITS_A_DOUBLE = /^-?\d{1,15}0{0,99}e-\d{1,2}$/;

export function whole(top: bigint): Ratio {
  return { top, bottom: 1n };
}

const COMMON_POWERS = Array.from({ length: 100 }, (_, exponent) => 10n ** BigInt(exponent));

function powerOfTen(exponent: number): bigint {
  return COMMON_POWERS[exponent] ?? 10n ** BigInt(exponent);
}

/** Takes JavaScript's own notation: `-12.5`, `1e-7`. */
export function fromDecimal(text: string): Ratio {
  const [mantissa, exponent = '0'] = text.split('e');
  const [integer, fraction = ''] = mantissa.split('.');
  const top = BigInt(integer + fraction);
  const shift = Number(exponent) - fraction.length;
  return shift >= 0 ? whole(top * powerOfTen(shift)) : { top, bottom: powerOfTen(-shift) };
}

export function negate(a: Ratio): Ratio {
  return { top: -a.top, bottom: a.bottom };
}

export function add(a: Ratio, b: Ratio): Ratio {
  return { top: a.top * b.bottom + b.top * a.bottom, bottom: a.bottom * b.bottom };
}

export function subtract(a: Ratio, b: Ratio): Ratio {
  return add(a, negate(b));
}

export function multiply(a: Ratio, b: Ratio): Ratio {
  return { top: a.top * b.top, bottom: a.bottom * b.bottom };
}

/** Null for a zero divisor. */
export function divide(a: Ratio, b: Ratio): Ratio | null {
  if (b.top === 0n) return null;
  const sign = b.top < 0n ? -1n : 1n;
  return { top: sign * a.top * b.bottom, bottom: sign * a.bottom * b.top };
}

export function compare(a: Ratio, b: Ratio): number {
  const { top } = subtract(a, b);
  return top < 0n ? -1 : top > 0n ? 1 : 0;
}

export function isWhole({ top, bottom }: Ratio): boolean {
  return top % bottom === 0n;
}

/** To the nearest integer, halves away from zero. */
export function round({ top, bottom }: Ratio): bigint {
  return (2n * top + (top < 0n ? -bottom : bottom)) / (2n * bottom);
}

/** As `1234e-1`. It is cut off after at least `digits` digits, unless it ends before that. */
function expand({ top, bottom }: Ratio, digits: number): { text: string; exact: boolean } {
  const zeros = String(bottom).length - 1;
  // Most formulas scale by tens, and then there is nothing to divide.
  if (bottom === powerOfTen(zeros)) return { text: `${top}e-${zeros}`, exact: true };
  const places = Math.max(0, digits + 3 + zeros - String(top).length);
  const scaled = top * powerOfTen(places);
  return { text: `${scaled / bottom}e-${places}`, exact: scaled % bottom === 0n };
}

export function toNumber(ratio: Ratio): number {
  return Number(expand(ratio, 2 * EXACT_DIGITS).text);
}

export function toText(ratio: Ratio): string {
  const { text, exact } = expand(ratio, EXACT_DIGITS);
  if (exact && FITS_A_DOUBLE.test(text)) return String(Number(text));
  const decimal = new Big(text);
  if (exact && decimal.c.length <= EXACT_DIGITS) return decimal.toString();
  const integerDigits = decimal.e + 1;
  return decimal.prec(Math.min(EXACT_DIGITS, Math.max(ROUNDED_DIGITS, integerDigits + 2))).toString();
}
