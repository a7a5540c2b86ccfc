import { useMemo, useState } from 'react';

import type { MapSheet } from '../../maps/columns/mapSheet';
import type { Role } from '../../maps/columns/roles';
import type { Answers, QuestionId, Topic } from '../../maps/import/answers';
import { draftMap, type MapDraft } from '../../maps/import/draft';
import { topicOf } from '../../maps/import/questions';
import { accept, type Parsed } from '../../values/input/parsed';

/** An answer holds only for the columns that it was given for. */
const ASKS_ABOUT: Record<Topic, Role[]> = {
  addresses: ['address'],
  table: ['table'],
  type: ['type'],
  bits: ['table', 'type'],
  order: ['order'],
  scale: ['scale', 'decimals'],
  offset: ['offset'],
};

export interface Sheets {
  all: MapSheet[];
  index: number;
  /** Of the chosen sheet. */
  draft: Parsed<MapDraft>;
  answers: Answers;
  isTouched: boolean;
  choose(index: number): void;
  changeColumns(sheet: MapSheet): void;
  answer(id: QuestionId, answer: string): void;
}

/** The rows of a file with one unit go to the units that the user names, so they drop their own. */
function draftOf(sheet: MapSheet): Parsed<MapDraft> {
  const draft = draftMap(sheet);
  if (!draft.ok || draft.value.unitIds.length !== 1) return draft;
  return accept({
    ...draft.value,
    entries: draft.value.entries.map((entry) => ({ ...entry, unitId: undefined })),
  });
}

function subjectOf({ name, roles }: MapSheet, { countings }: MapDraft, id: QuestionId): string {
  // Any role may let in a row that rules out a way of counting.
  const choices = id === 'addresses' ? countings : [];
  return [name, ASKS_ABOUT[topicOf(id)].map((role) => roles[role]), choices].join();
}

/** A file's sheets, with the roles and answers that the user gave. Changing one back brings its answers back. */
export function useSheets(opened: MapSheet[]): Sheets {
  const [all, setAll] = useState(opened);
  const [index, choose] = useState(0);
  const [given, setGiven] = useState<{ id: QuestionId; subject: string; answer: string }[]>([]);
  const sheet = all[index];
  const draft = useMemo(() => draftOf(sheet), [sheet]);
  const answers = useMemo(() => {
    const holding = given.filter(
      ({ id, subject }) => draft.ok && subject === subjectOf(sheet, draft.value, id),
    );
    return Object.fromEntries(holding.map(({ id, answer }) => [id, answer]));
  }, [sheet, draft, given]);

  return {
    all,
    index,
    draft,
    answers,
    isTouched: all !== opened || given.length > 0,
    choose,
    changeColumns: (changed) => setAll(all.map((other) => (other === sheet ? changed : other))),
    answer(id, answer) {
      if (draft.ok) setGiven([...given, { id, subject: subjectOf(sheet, draft.value, id), answer }]);
    },
  };
}
