import Big from 'big.js';

/** A number as it is shown, with the nearest double for the many cases in which that will do. */
export interface Decimal {
  text: string;
  nearest: number;
}

export interface Extremes<T extends Decimal = Decimal> {
  min: T;
  max: T;
}

/** Doubles place a value finely enough in a span of this share of its size, or more. */
const LEAST_SHARE = 1e-11;
const LEAST_SPAN = 1e-300;
/** More than any shown value has. */
const KEPT_DIGITS = 30;

const parsed = new WeakMap<Decimal, Big>();

function exact(value: Decimal): Big {
  const known = parsed.get(value);
  if (known) return known;
  const big = new Big(value.text);
  parsed.set(value, big);
  return big;
}

function isBelow(a: Decimal, b: Decimal): boolean {
  return a.nearest === b.nearest ? a.text !== b.text && exact(a).lt(exact(b)) : a.nearest < b.nearest;
}

/** Null if there is no number among them. */
export function extremesOf<T extends Decimal>(values: readonly (T | null)[]): Extremes<T> | null {
  let min: T | null = null;
  let max: T | null = null;
  for (const value of values) {
    if (!value) continue;
    if (!min || isBelow(value, min)) min = value;
    if (!max || isBelow(max, value)) max = value;
  }
  return min && max && { min, max };
}

/** Gives a value's place from 0 at `min` to 1 at `max`, or 0.5 if those are equal. */
export function placeBetween({ min, max }: Extremes): (value: Decimal) => number {
  if (!isBelow(min, max)) return () => 0.5;
  const span = max.nearest - min.nearest;
  if (Number.isFinite(span) && span > Math.max(LEAST_SPAN, Math.abs(max.nearest) * LEAST_SHARE))
    return (value) => (value.nearest - min.nearest) / span;

  // Too close together, too small or too large for doubles, until scaled to about 1 and taken from `min`.
  const largest = exact(max).abs().gt(exact(min).abs()) ? max : min;
  const scale = new Big(`1e${-exact(largest).e}`);
  const scaled = (value: Decimal): Big => exact(value).times(scale).round(KEPT_DIGITS);
  const low = scaled(min);
  const rise = (value: Decimal): number => scaled(value).minus(low).toNumber();
  const fullRise = rise(max);
  return (value) => rise(value) / fullRise;
}
