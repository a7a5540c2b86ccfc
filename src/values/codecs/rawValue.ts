import { accept, type Parsed, reject } from '../input/parsed';
import { parseWhole } from '../input/typedNumber';
import type { DisplayMode } from '../registers/displayModes';

/** Whole numbers that every float holds exactly. */
const FLOAT_RANGE = [-(2n ** 24n), 2n ** 24n];

export function isPattern(typed: string): boolean {
  return /^0[xb]/i.test(typed);
}

/** Hex or binary digits that give a value's bits, the most significant first whatever the byte order. */
export function parsePattern(typed: string, { words }: DisplayMode): Parsed<bigint> {
  const pattern = parseWhole(typed);
  if (!pattern.ok || pattern.value === BigInt.asUintN(16 * words, pattern.value)) return pattern;
  return reject(`${typed} is out of range: it has more than ${16 * words} bits`);
}

/** A whole number that a mode holds. For a signed integer, `0xFFFF` is -1. */
export function parseRawInteger(typed: string, mode: DisplayMode): Parsed<bigint> {
  const [min, max] = mode.range ?? FLOAT_RANGE;
  if (mode.range && isPattern(typed)) {
    const pattern = parsePattern(typed, mode);
    return pattern.ok && min < 0n ? accept(BigInt.asIntN(16 * mode.words, pattern.value)) : pattern;
  }
  const raw = parseWhole(typed);
  if (!raw.ok || (raw.value >= min && raw.value <= max)) return raw;
  return reject(`${typed} is out of range: use ${min} to ${max} for ${mode.label}`);
}
