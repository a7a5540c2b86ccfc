import { isBitCode } from '../../modbus/pdu/pdu';
import type { ModeId } from '../../types/model';
import { KINDS } from '../../values/codecs/kinds';
import { MODES } from '../../values/registers/displayModes';
import { rowsOf } from '../../values/registers/rows';
import { valueOf } from '../../values/registers/shownValue';
import { mayBeReading } from '../suggest/floats';
import { type Suggestion, suggestMode } from '../suggest/suggestMode';
import { type Piece, type Span, wordsOf } from './spans';

export type SpanMode = Exclude<Suggestion, { kind: 'plain' }>;

/** Fewer registers may look like floats by chance. */
const FEWEST_FOR_USUAL = 8;

/** A running search reports its spans again and again. */
const remembered = new WeakMap<Piece, Partial<Record<string, Suggestion>>>();

function readsAs(span: Span, displayMode: ModeId): boolean {
  const words = wordsOf(span);
  const live = rowsOf({ ...span, id: '', displayMode, registers: {} }).filter(
    ({ offset }) => words[offset] || words[offset + 1],
  );
  return live.length > 0 && live.every((row) => mayBeReading(Number(valueOf(row, words).text)));
}

/** Whole 32-bit values cannot be 16-bit integers, so among floats they need only read well. */
function judge(span: Span, usualMode?: ModeId): Suggestion {
  const suggestion = suggestMode(wordsOf(span), span.startAddress, usualMode);
  if (suggestion.kind !== 'plain' || !usualMode || !span.hasWholeValues) return suggestion;
  return readsAs(span, usualMode) ? { kind: 'floats', mode: usualMode, offset: 0 } : suggestion;
}

function suggestionFor(span: Span, usualMode?: ModeId): Suggestion {
  const [first] = span.pieces;
  const known = remembered.get(first) ?? {};
  remembered.set(first, known);
  return (known[`${span.quantity} ${span.hasWholeValues} ${usualMode}`] ??= judge(span, usualMode));
}

/** The float mode of the most registers, with each span judged alone. */
function usualModeIn(spans: Span[]): ModeId | undefined {
  const counts = new Map<ModeId, number>();
  for (const span of spans) {
    const alone = suggestionFor(span);
    if (alone.kind === 'floats') counts.set(alone.mode, (counts.get(alone.mode) ?? 0) + span.quantity);
  }
  const most = Math.max(FEWEST_FOR_USUAL, ...counts.values());
  return [...counts.keys()].find((mode) => counts.get(mode) === most);
}

/** The suggested modes for one unit's spans. Bits and plain 16-bit values have none. */
export function spanModesOf(spans: Span[]): Map<Span, SpanMode> {
  const ofRegisters = spans.filter(({ functionCode }) => !isBitCode(functionCode));
  const usualMode = usualModeIn(ofRegisters);
  const modes = new Map<Span, SpanMode>();
  for (const span of ofRegisters) {
    const suggestion = suggestionFor(span, usualMode);
    if (suggestion.kind !== 'plain') modes.set(span, suggestion);
  }
  return modes;
}

export function modeLabel(spanMode: SpanMode): string {
  return (spanMode.kind === 'floats' ? MODES[spanMode.mode] : KINDS[spanMode.kind]).label;
}
