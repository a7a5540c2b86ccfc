import type { ModeId, NewBlock, ReadRange } from '../../types/model';
import { DEFAULT_MODE } from '../../values/registers/displayModes';
import { BLANK_REGISTER, rowsOf } from '../../values/registers/rows';
import { showValue, valueOf } from '../../values/registers/shownValue';
import type { SpanMode } from './spanModes';
import { rangesOf, type Span, wordsOf } from './spans';

function withFloats(block: NewBlock, displayMode: ModeId, firstFloat: number): NewBlock {
  const { startAddress, quantity } = block;
  const lead = Math.abs(startAddress - firstFloat) % 2;
  if (lead === 0 && quantity % 2 === 0) return { ...block, displayMode };
  const registers: NewBlock['registers'] = {};
  for (let offset = lead; offset + 1 < quantity; offset += 2)
    registers[startAddress + offset] = { ...BLANK_REGISTER, displayMode };
  return { ...block, registers };
}

/** A row shows its text up to the first NUL, so the text after that needs a row of its own. */
function withTexts(block: NewBlock, kind: 'text' | 'text-swapped', words: Uint16Array): NewBlock {
  const hasNul = (word: number): boolean => word >> 8 === 0 || (word & 0xff) === 0;
  const starts = [...words.keys()].filter((at) => words[at] !== 0 && (at === 0 || hasNul(words[at - 1])));
  const registers: NewBlock['registers'] = {};
  for (const [index, start] of starts.entries()) {
    const length = (starts[index + 1] ?? words.length) - start;
    registers[block.startAddress + start] = { ...BLANK_REGISTER, showAs: `${kind}:${length}` };
  }
  return { ...block, registers };
}

/** The reads that the device has served. Where those cut through floats, each ends one register earlier. */
function readsOf(span: Span, spanMode?: SpanMode): ReadRange[] {
  const served = rangesOf(span);
  const [first] = served;
  const cutsFloats = spanMode?.kind === 'floats' && spanMode.offset === 1 && first.quantity % 2 === 0;
  if (!cutsFloats || served.length === 1) return served;
  const end = span.startAddress + span.quantity;
  const reads = [{ ...first, quantity: first.quantity - 1 }];
  for (let at = first.startAddress + first.quantity - 1; at < end; at += first.quantity)
    reads.push({ ...first, startAddress: at, quantity: Math.min(first.quantity, end - at) });
  return reads;
}

function blockOf(span: Span, read: ReadRange, spanMode?: SpanMode): NewBlock {
  const block: NewBlock = { ...read, displayMode: DEFAULT_MODE, registers: {} };
  if (!spanMode) return block;
  return spanMode.kind === 'floats'
    ? withFloats(block, spanMode.mode, span.startAddress + spanMode.offset)
    : withTexts(block, spanMode.kind, wordsOf(span, read));
}

export function spanBlocks(span: Span, spanMode?: SpanMode): NewBlock[] {
  return readsOf(span, spanMode).map((read) => blockOf(span, read, spanMode));
}

/** As the table will show them. Zeros read alike in every mode, so a suggestion's values start after them. */
export function firstValues(span: Span, count: number, spanMode?: SpanMode): string {
  const zeros = spanMode ? wordsOf(span).findIndex(Boolean) : 0;
  const from = span.startAddress + zeros;
  const [read] = readsOf(span, spanMode).filter(
    ({ startAddress, quantity }) => startAddress + quantity > from,
  );
  const words = wordsOf(span, read);
  const rows = rowsOf({ ...blockOf(span, read, spanMode), id: '' })
    .filter(({ address, width }) => address + width > from)
    .slice(0, count);
  const values = rows.map((row) => showValue(row, valueOf(row, words)));
  const last = rows[rows.length - 1];
  if (rows[0].address > span.startAddress) values.unshift('…');
  if (last.address + last.width < span.startAddress + span.quantity) values.push('…');
  return values.join(', ');
}
