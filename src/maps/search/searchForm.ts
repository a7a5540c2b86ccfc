import { ADDRESS, type Bounds } from '../../constants/limits';
import type { ReadCode } from '../../types/model';
import { accept, type Checked, checkFields, reject } from '../../values/input/parsed';
import { parseInteger } from '../../values/input/typedNumber';
import type { SearchPlan } from './searchPlan';

/** Where makers start their tables, as addresses on the wire. */
export const USUAL_STARTS = [0, 1000, 3000, 4096, 19000, 30000, 40000, 50000];
const USUAL_SIZE = 1000;

export interface SearchDraft {
  unitId: string;
  tables: ReadCode[];
  first: string;
  last: string;
}

export function usualRange(start: number): Pick<SearchDraft, 'first' | 'last'> {
  return { first: String(start), last: String(start + USUAL_SIZE - 1) };
}

export function checkSearch(draft: SearchDraft, unitIds: Bounds): Checked<SearchPlan> {
  const first = parseInteger(draft.first, ADDRESS);
  return checkFields({
    unitId: parseInteger(draft.unitId, unitIds),
    tables: draft.tables.length > 0 ? accept(draft.tables) : reject('Choose at least one table'),
    first,
    last: parseInteger(draft.last, { ...ADDRESS, min: first.ok ? first.value : ADDRESS.min }),
  });
}
