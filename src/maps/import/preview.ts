import { accept, type Parsed, reject } from '../../values/input/parsed';
import { claimPlaces, type MapValue, widthOf } from '../mapValue';
import { type SkippedRow, skippedRow } from '../tables/sheet';
import { type Answers, decide, type QuestionId } from './answers';
import { type MapDraft, placeKey } from './draft';
import { isAbout } from './questions';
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
const NO_SCALE_REGISTER = 'The row that its scale names is skipped, or is not one register of the same table';

/** Gives a row its addresses, or says which earlier row has one of them. */
function claim(owners: Map<number, PreviewRow>, row: PreviewRow): Parsed<PreviewRow> {
  const first = placeKey(row.value.unitId, row.value.functionCode, row.value.address);
  const owner = claimPlaces(owners, first, widthOf(row.value), row)?.owner;
  if (!owner) return accept(row);
  return reject(
    `${owner.value.address === row.value.address ? 'Same address as' : 'Overlaps'} line ${owner.line}`,
  );
}

function lacksScaleRegister(owners: Map<number, PreviewRow>, value: MapValue): boolean {
  const address = value.settings.scaleRegister;
  if (address === undefined) return false;
  const owner = owners.get(placeKey(value.unitId, value.functionCode, address))?.value;
  return !owner || owner === value || widthOf(owner) > 1;
}

export function previewMap(draft: MapDraft, answers: Answers): MapPreview {
  const resolve = resolver(decide(answers, draft.countings));
  const owners = new Map<number, PreviewRow>();
  const results = draft.entries.map((entry) => {
    const resolved = resolve(entry);
    return resolved.ok ? claim(owners, { line: entry.row.line, value: resolved.value }) : resolved;
  });
  const rows: PreviewRow[] = [];
  const skipped = [...draft.skipped];
  results.forEach((result, index) => {
    if (result.ok && !lacksScaleRegister(owners, result.value.value)) rows.push(result.value);
    else skipped.push(skippedRow(draft.entries[index].row, result.ok ? NO_SCALE_REGISTER : result.error));
  });
  return { rows, skipped: skipped.sort((a, b) => a.line - b.line) };
}

/** The first rows that a question is about, as they would be under one answer to it. */
export function examplesFor(draft: MapDraft, answers: Answers, id: QuestionId, answer: string): MapValue[] {
  const decisions = decide({ ...answers, [id]: answer }, draft.countings);
  const isAsked = isAbout(draft, id, decisions);
  const resolve = resolver(decisions);
  const examples: MapValue[] = [];
  for (const entry of draft.entries) {
    const resolved = isAsked(entry) && resolve(entry);
    if (resolved && resolved.ok && examples.push(resolved.value) === EXAMPLES) break;
  }
  return examples;
}
