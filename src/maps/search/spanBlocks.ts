import { isBitCode } from '../../modbus/pdu/pdu';
import type { ModeId, NewBlock } from '../../types/model';
import { KINDS } from '../../values/codecs/kinds';
import { DEFAULT_MODE, MODES } from '../../values/registers/displayModes';
import { BLANK_REGISTER, rowsOf } from '../../values/registers/rows';
import { showValue, valueOf } from '../../values/registers/shownValue';
import { type Suggestion, suggestMode } from '../suggest/suggestMode';
import { type Piece, rangesOf, type Span } from './spans';

export type SpanMode = Exclude<Suggestion, { kind: 'plain' }>;

/** By a span's last piece, which is new whenever the span has grown. */
const suggestions = new WeakMap<Piece, Suggestion>();

function wordsOf({ startAddress, quantity, pieces }: Span): Uint16Array {
  const words = new Uint16Array(quantity);
  for (const piece of pieces) words.set(piece.cells, piece.startAddress - startAddress);
  return words;
}

/** Null for bits and plain 16-bit values. */
export function suggestionFor(span: Span): SpanMode | null {
  if (isBitCode(span.functionCode)) return null;
  const last = span.pieces[span.pieces.length - 1];
  const suggestion = suggestions.get(last) ?? suggestMode(wordsOf(span), span.startAddress);
  suggestions.set(last, suggestion);
  return suggestion.kind === 'plain' ? null : suggestion;
}

export function modeLabel(spanMode: SpanMode): string {
  return (spanMode.kind === 'floats' ? MODES[spanMode.mode] : KINDS[spanMode.kind]).label;
}

function withFloats(block: NewBlock, displayMode: ModeId, firstFloat: number): NewBlock {
  const { startAddress, quantity } = block;
  const lead = Math.abs(startAddress - firstFloat) % 2;
  if (lead === 0 && quantity % 2 === 0) return { ...block, displayMode };
  const registers: NewBlock['registers'] = {};
  for (let offset = lead; offset + 1 < quantity; offset += 2)
    registers[startAddress + offset] = { ...BLANK_REGISTER, displayMode };
  return { ...block, registers };
}

/** One block for each read that the device has served. */
export function spanBlocks(span: Span, spanMode: SpanMode | null): NewBlock[] {
  return rangesOf(span).map((range) => {
    const block: NewBlock = { ...range, displayMode: DEFAULT_MODE, registers: {} };
    if (spanMode?.kind === 'floats')
      return withFloats(block, spanMode.mode, span.startAddress + spanMode.offset);
    if (spanMode)
      block.registers[range.startAddress] = {
        ...BLANK_REGISTER,
        showAs: `${spanMode.kind}:${range.quantity}`,
      };
    return block;
  });
}

/** As the table will show them. */
export function firstValues(span: Span, spanMode: SpanMode | null, count: number): string {
  const [piece] = span.pieces;
  const [block] = spanBlocks({ ...span, pieces: [piece] }, spanMode);
  const rows = rowsOf({ ...block, id: '' });
  const values = rows.slice(0, count).map((row) => showValue(row, valueOf(row, piece.cells)));
  return values.join(', ') + (rows.length > count || span.pieces.length > 1 ? ', …' : '');
}
