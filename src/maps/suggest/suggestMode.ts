import type { ModeId } from '../../types/model';
import { floatEvidence, type FloatOrder } from './floats';
import { bankEvidence, integerChances } from './integers';
import { textEvidence } from './text';

export type Suggestion =
  | { kind: 'plain' }
  /** With an offset of 1, the span's first word belongs to no float. */
  | { kind: 'floats'; mode: ModeId; offset: 0 | 1 }
  | { kind: 'text' | 'text-swapped' };

const WORDS_WEIGHED = 250;
/** The bits of evidence that a suggestion needs: more for what is rarer. */
const FLOAT_DOUBT: [FloatOrder, number][] = [
  ['abcd', 4],
  ['cdab', 4.5],
  ['badc', 5.5],
  ['dcba', 5.5],
];
const DOUBT = { text: 5, swappedText: 8.5, oddAddress: 1.5, wordLeftOver: 3, usualOrder: 1, unusualOrder: 3 };

/** The longer a span, the less often all of it is one bank. */
function bankDoubt({ length }: Uint16Array): number {
  return length < 8 ? 4.5 : 8;
}

/**
 * The likeliest way to read a span of registers. It is plain 16-bit unless the words speak for another.
 * `usualMode` is that of the device's other floats.
 */
export function suggestMode(span: Uint16Array, startAddress: number, usualMode?: ModeId): Suggestion {
  const from = Math.max(0, span.findIndex((word) => word !== 0) - 1) & ~1;
  const words = span.subarray(from, from + WORDS_WEIGHED);
  const asIntegers = integerChances(words);
  const rivals: [Suggestion, bits: number][] = [
    [{ kind: 'plain' }, Math.max(0, bankEvidence(words, asIntegers) - bankDoubt(words))],
    [{ kind: 'text' }, textEvidence(words, asIntegers, false) - DOUBT.text],
    [{ kind: 'text-swapped' }, textEvidence(words, asIntegers, true) - DOUBT.swappedText],
  ];
  for (const offset of [0, 1] as const) {
    const leftOver = offset + ((span.length + offset) % 2);
    const misfit = leftOver * DOUBT.wordLeftOver + ((startAddress + offset) % 2) * DOUBT.oddAddress;
    for (const [order, doubt] of FLOAT_DOUBT) {
      const mode: ModeId = `float32-${order}`;
      const needed = mode === usualMode ? DOUBT.usualOrder : doubt + (usualMode ? DOUBT.unusualOrder : 0);
      const bits = floatEvidence(words, asIntegers, order, offset) - needed - misfit;
      rivals.push([{ kind: 'floats', mode, offset }, bits]);
    }
  }
  return rivals.reduce((best, rival) => (rival[1] > best[1] ? rival : best))[0];
}
