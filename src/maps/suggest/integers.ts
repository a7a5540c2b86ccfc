export const WORD_VALUES = 65_536;

/** How often a register holds each kind of word. `any` is the low half of a larger number. */
const SHARES = { zero: 0.25, positive: 0.35, negative: 0.07, flags: 0.08, limit: 0.05, any: 0.2 };
const LIMITS = [0x7fff, 0x8000, 0xffff];
const MOST_FLAGS = 4;
/** Phases and channels stand side by side, and read much the same. */
export const NEIGHBOUR_SHARE = 0.4;
const NEIGHBOUR_REACH = 1024;

/** Each order of magnitude from 1 to `max` is as likely as any other. */
export function magnitudeChance(value: number, max: number): number {
  return value > max ? 0 : Math.log1p(1 / value) / Math.log1p(max);
}

function flagsChance(word: number): number {
  let patterns = 1;
  for (let rest = word, flags = 0; rest !== 0; rest &= rest - 1) {
    if (flags === MOST_FLAGS) return 0;
    patterns *= (16 - flags) / ++flags;
  }
  return 1 / MOST_FLAGS / patterns;
}

/** Setpoints end in zeros. */
function roundness(value: number): number {
  if (value % 100 === 0) return value % 1000 === 0 ? 60 : 12;
  return value % 10 === 0 ? 2 : 0.75;
}

function loneChance(word: number): number {
  const negated = WORD_VALUES - word;
  return (
    SHARES.positive * magnitudeChance(word, WORD_VALUES) * roundness(word) +
    SHARES.negative * magnitudeChance(negated, WORD_VALUES / 2) * roundness(negated) +
    SHARES.flags * flagsChance(word) +
    (LIMITS.includes(word) ? SHARES.limit / LIMITS.length : 0) +
    SHARES.any / WORD_VALUES
  );
}

export function nearChance(word: number, neighbour: number): number {
  return magnitudeChance(Math.abs(word - neighbour) + 1, NEIGHBOUR_REACH) / 2;
}

/** How likely each word is, if the span holds 16- and 32-bit integers. */
export function integerChances(words: Uint16Array): number[] {
  let [last, beforeLast] = [0, 0];
  return Array.from(words, (word) => {
    if (word === 0) return SHARES.zero;
    const near = (nearChance(word, last) + nearChance(word, beforeLast)) / 2;
    [last, beforeLast] = [word, last];
    return NEIGHBOUR_SHARE * near + (1 - NEIGHBOUR_SHARE) * loneChance(word);
  });
}

/** Words that lie closer than this count as neighbours already. */
function spreadOf(values: number[]): number {
  return Math.max(Math.max(...values) - Math.min(...values), 2 * NEIGHBOUR_REACH);
}

/** In bits, how much likelier the words are as a bank of like channels, spread evenly over one range. */
export function bankEvidence(words: Uint16Array, asIntegers: number[]): number {
  const live = words.filter(Boolean);
  if (live.length === 0) return 0;
  const spread = Math.min(spreadOf([...live]), spreadOf([...Int16Array.from(live)]));
  // The first word says where the range lies.
  const placing = Math.log2(spread / WORD_VALUES);
  return asIntegers.reduce(
    (bits, chance, at) => (words[at] ? bits - Math.log2(spread * chance) : bits),
    placing,
  );
}
