import { useMemo, useState } from 'react';

import type { MapSheet } from '../../maps/columns/mapSheet';
import type { Role } from '../../maps/columns/roles';
import { draftMap, type MapDraft } from '../../maps/import/draft';
import type { Answers, QuestionId } from '../../maps/import/questions';
import type { Parsed } from '../../values/input/parsed';

/** An answer holds only for the columns that it was given for. */
const ASKS_ABOUT: Partial<Record<string, Role[]>> = {
  addresses: ['address'],
  table: ['table'],
  type: ['type'],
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

function subjectOf({ name, roles }: MapSheet, { countings }: MapDraft, id: QuestionId): string {
  // Any role may let in a row that rules out a way of counting.
  const choices = id === 'addresses' ? countings : [];
  return [name, ASKS_ABOUT[id]?.map((role) => roles[role]), choices].join();
}

/** A file's sheets, with the roles and answers that the user gave. Changing one back brings its answers back. */
export function useSheets(opened: MapSheet[]): Sheets {
  const [all, setAll] = useState(opened);
  const [index, choose] = useState(0);
  const [given, setGiven] = useState<{ id: QuestionId; subject: string; answer: string }[]>([]);
  const sheet = all[index];
  const draft = useMemo(() => draftMap(sheet), [sheet]);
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
