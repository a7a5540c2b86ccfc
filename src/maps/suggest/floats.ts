import { magnitudeChance, nearChance, NEIGHBOUR_SHARE, WORD_VALUES } from './integers';

export type FloatOrder = 'abcd' | 'cdab' | 'badc' | 'dcba';

/** Readings lie around 2⁷, and few are more than two widths from there. */
const EXPONENT = { centre: 7, width: 8 };
const NEGATIVE_SHARE = 0.15;
const HIGH_WORDS_AN_EXPONENT = 128;
/** How a float's low word comes about: 230.1 or 229.16197. */
const LOW_SHARES = { decimal: 0.1, any: 0.5 };
const WHOLE = { share: 0.15, max: 1e6 };
const MOST_DECIMAL_DIGITS = 6;
/** A span of floats may hold a few other things. */
const STRANGER_SHARE = 0.03;
const QUIET_NAN = { high: 0x7fc0, chance: 0.02 };
const SMALL_INTEGER = 256;

const view = new DataView(new ArrayBuffer(4));

function signChance(value: number): number {
  return value < 0 ? NEGATIVE_SHARE : 1 - NEGATIVE_SHARE;
}

function highWordChance(value: number): number {
  const distance = (Math.log2(Math.abs(value)) - EXPONENT.centre) / EXPONENT.width;
  const ofExponent = Math.exp(-(distance ** 2) / 2) / (EXPONENT.width * Math.sqrt(2 * Math.PI));
  return (signChance(value) * ofExponent) / HIGH_WORDS_AN_EXPONENT;
}

/** One in the number of equally short decimals that share the value's high word. */
function decimalChance(value: number): number {
  const short = Number(value.toPrecision(MOST_DECIMAL_DIGITS));
  if (Math.fround(short) !== value) return 0;
  const digits = Number(short.toExponential().replace(/[-.]|e.*/g, ''));
  return Math.min(1, HIGH_WORDS_AN_EXPONENT / digits);
}

/** Integers that are taken for floats are nearly always far smaller or larger. */
export function mayBeReading(value: number): boolean {
  return Math.abs(value) > 1e-9 && Math.abs(value) < 1e12;
}

function floatChance(high: number, low: number, lastHigh: number): number {
  if (high === QUIET_NAN.high && low === 0) return QUIET_NAN.chance;
  view.setUint16(0, high);
  view.setUint16(2, low);
  const value = view.getFloat32(0);
  if (!mayBeReading(value)) return 0;
  const ofHigh = NEIGHBOUR_SHARE * nearChance(high, lastHigh) + (1 - NEIGHBOUR_SHARE) * highWordChance(value);
  const ofLow = LOW_SHARES.decimal * decimalChance(value);
  const ofWhole = Number.isInteger(value)
    ? signChance(value) * magnitudeChance(Math.abs(value), WHOLE.max)
    : 0;
  return ofHigh * (ofLow + LOW_SHARES.any / WORD_VALUES) + WHOLE.share * ofWhole;
}

function swapBytes(word: number): number {
  return ((word & 0xff) << 8) | (word >> 8);
}

/** In bits, how much likelier the words from `offset` on are as floats than as integers. */
export function floatEvidence(
  words: Uint16Array,
  asIntegers: number[],
  order: FloatOrder,
  offset: number,
): number {
  const highAt = order === 'abcd' || order === 'badc' ? 0 : 1;
  const straight = order === 'abcd' || order === 'cdab' ? words : words.map(swapBytes);
  let bits = 0;
  let lastHigh = 0;
  for (let at = offset; at + 1 < words.length; at += 2) {
    const either = words[at] | words[at + 1];
    if (either === 0) continue;
    const high = straight[at + highAt];
    const chance = either < SMALL_INTEGER ? 0 : floatChance(high, straight[at + 1 - highAt], lastHigh);
    bits += Math.log2(STRANGER_SHARE + chance / (asIntegers[at] * asIntegers[at + 1]));
    lastHigh = high;
  }
  return bits;
}
