/** Each kind of character, and how often each kind, in this order, follows it. Padding costs nothing. */
const KINDS = [
  { members: /\0/, count: 1, next: [1, 0.02, 0.3, 0.6, 0.07, 0.008, 0.002] },
  { members: / /, count: 1, next: [0.03, 0.35, 0.15, 0.37, 0.08, 0.015, 0.005] },
  { members: /\d/, count: 10, next: [0.1, 0.04, 0.58, 0.17, 0.01, 0.098, 0.002] },
  { members: /[A-Z]/, count: 26, next: [0.05, 0.05, 0.28, 0.38, 0.18, 0.058, 0.002] },
  { members: /[a-z]/, count: 20, next: [0.08, 0.09, 0.015, 0.02, 0.775, 0.018, 0.002] },
  { members: /[-._/]/, count: 3, next: [0.01, 0.02, 0.66, 0.25, 0.05, 0.008, 0.002] },
  { members: /[!-~]/, count: 28, next: [0.15, 0.25, 0.2, 0.2, 0.1, 0.05, 0.05] },
];
const NUL = 0;
const FEWEST_WORDS = 2;
const KIND_OF = Array.from({ length: 256 }, (_, byte) =>
  KINDS.findIndex(({ members }) => members.test(String.fromCharCode(byte))),
);

/** In bits, how much likelier the words are as text than as integers. */
export function textEvidence(words: Uint16Array, asIntegers: number[], isSwapped: boolean): number {
  if (words.filter(Boolean).length < FEWEST_WORDS) return -Infinity;
  let bits = 0;
  let last = NUL;
  for (let at = 0; at < words.length; at++) {
    if (words[at] === 0 && last === NUL) continue;
    const first = KIND_OF[isSwapped ? words[at] & 0xff : words[at] >> 8];
    const second = KIND_OF[isSwapped ? words[at] >> 8 : words[at] & 0xff];
    // A text starts with its register.
    if (first < 0 || second < 0 || (first === NUL && second !== NUL)) return -Infinity;
    bits += Math.log2((chanceAfter(last, first) * chanceAfter(first, second)) / asIntegers[at]);
    last = second;
  }
  return bits;
}

function chanceAfter(last: number, kind: number): number {
  return KINDS[last].next[kind] / KINDS[kind].count;
}
