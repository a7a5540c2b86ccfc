import { ADDRESS } from '../../constants/limits';
import { type MapValue, widthOf } from '../mapValue';
import { type SkippedRow, skippedRow } from '../tables/sheet';
import type { MapDraft } from './draft';
import { type Answers, decide, DEPENDS_ON, type QuestionId } from './questions';
import { resolver } from './resolve';

export interface PreviewRow {
  line: number;
  value: MapValue;
}

/** Both lists are in the file's order. */
export interface MapPreview {
  rows: PreviewRow[];
  skipped: SkippedRow[];
}

const EXAMPLES = 3;

/** Gives a row its addresses, or says which earlier row has one of them. */
function claim(owners: Map<number, PreviewRow>, row: PreviewRow): string | null {
  const first = row.value.functionCode * (ADDRESS.max + 1) + row.value.address;
  const end = first + widthOf(row.value);
  for (let place = first; place < end; place++) {
    const owner = owners.get(place);
    if (owner)
      return `${owner.value.address === row.value.address ? 'Same address as' : 'Overlaps'} line ${owner.line}`;
  }
  for (let place = first; place < end; place++) owners.set(place, row);
  return null;
}

export function previewMap(draft: MapDraft, answers: Answers): MapPreview {
  const resolve = resolver(decide(draft, answers));
  const owners = new Map<number, PreviewRow>();
  const rows: PreviewRow[] = [];
  const skipped = [...draft.skipped];
  for (const entry of draft.entries) {
    const resolved = resolve(entry);
    if (!resolved.ok) {
      skipped.push(skippedRow(entry.row, resolved.error));
      continue;
    }
    const row = { line: entry.row.line, value: resolved.value };
    const clash = claim(owners, row);
    if (clash) skipped.push(skippedRow(entry.row, clash));
    else rows.push(row);
  }
  return { rows, skipped: skipped.sort((a, b) => a.line - b.line) };
}

/** The first rows that a question is about, as they would be under one answer to it. */
export function examplesFor(draft: MapDraft, answers: Answers, id: QuestionId, answer: string): MapValue[] {
  const decisions = decide(draft, { ...answers, [id]: answer });
  const resolve = resolver(decisions);
  const examples: MapValue[] = [];
  for (const entry of draft.entries) {
    const resolved = DEPENDS_ON[id](entry, decisions) && resolve(entry);
    if (resolved && resolved.ok && examples.push(resolved.value) === EXAMPLES) break;
  }
  return examples;
}
