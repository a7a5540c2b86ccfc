import type { ReadCode } from '../../types/model';
import { accept, type Parsed, reject } from '../../values/input/parsed';
import { filledCells, hasNumber } from '../columns/header';
import { headingOf, type MapSheet } from '../columns/mapSheet';
import { isNothing } from '../spellings/cellText';
import { tablesNamedIn } from '../spellings/table';
import { type SkippedRow, skippedRow } from '../tables/sheet';
import { type CodedTopic, codeQuestion, type QuestionId } from './answers';
import { type Counting, possibleCountings } from './counting';
import { entryReader } from './entries';
import type { Entry } from './entry';

/** All that a sheet says by itself. */
export interface MapDraft {
  entries: Entry[];
  /** Rows that no answer can mend. */
  skipped: SkippedRow[];
  /** The ways of counting addresses that the file leaves open. */
  countings: Counting[];
  /** Of the unknown tables and types that are asked about one by one. */
  codeQuestions: QuestionId[];
  /** Those that the rows name. */
  unitIds: number[];
}

const TABLE_STRIDE = 10_000_000;
const MAX_CODE_QUESTIONS = 12;

/** A number for each address of each table of each unit, so that neighbours differ by 1. */
export function placeKey(unitId: number | undefined, table: ReadCode | undefined, address: number): number {
  return ((unitId ?? 0) * 5 + (table ?? 0)) * TABLE_STRIDE + address;
}

/** A heading that names no table leaves the section as it is, and one that names several ends it. */
function sectionAfter(section: ReadCode | undefined, heading: string): ReadCode | undefined {
  const tables = tablesNamedIn(heading);
  return tables.length > 1 ? undefined : (tables[0] ?? section);
}

function noteNeighbours(entries: Entry[]): void {
  const byPlace = new Map<number, Entry[]>();
  for (const entry of entries) {
    const place = placeKey(
      entry.unitId,
      entry.table ?? entry.address.table ?? entry.section,
      entry.address.number,
    );
    if (!byPlace.get(place)?.push(entry)) byPlace.set(place, [entry]);
  }
  const places = Float64Array.from(byPlace.keys()).sort();
  places.forEach((place, index) => {
    const sharing = byPlace.get(place) ?? [];
    const isShared =
      sharing.length > 1 &&
      sharing.filter(({ address, type }) => address.isPart || (type && type.bits > 0 && type.bits < 16))
        .length > 1;
    for (const entry of sharing) {
      entry.room = (places[index + 1] ?? Infinity) - place;
      entry.isShared = isShared;
    }
  });
}

/** Rows with any further code share the question of the rows that name none. */
function codeQuestionsOf(topic: CodedTopic, entries: Entry[]): QuestionId[] {
  const cells = new Set(entries.filter((entry) => !entry[topic]).map((entry) => entry[`${topic}Text`]));
  const codes = cells.size > 1 ? [...cells].filter((cell) => !isNothing(cell)) : [];
  return codes.slice(0, MAX_CODE_QUESTIONS).map((code) => codeQuestion(topic, code));
}

export function draftMap(sheet: MapSheet): Parsed<MapDraft> {
  if (sheet.roles.address === undefined) return reject('Which column holds the addresses?');
  const titles = sheet.titles.map(({ cells }) => cells.join(' '));
  let section = [sheet.name, ...titles, headingOf(sheet, 'address')].reduce(sectionAfter, undefined);
  const skipped = sheet.titles
    .filter(({ cells }) => filledCells(cells).length > 1 && hasNumber(cells))
    .map((row) => skippedRow(row, 'Above the header'));
  const entries: Entry[] = [];
  const readEntry = entryReader(sheet);
  sheet.rows.forEach((row, index) => {
    const entry = readEntry(index, section);
    if (entry.ok) return void entries.push(entry.value);
    const isHeading = new Set(filledCells(row.cells)).size <= 2 && !hasNumber(row.cells);
    if (isHeading) section = sectionAfter(section, row.cells.join(' '));
    skipped.push(skippedRow(row, entry.error));
  });
  noteNeighbours(entries);
  return accept({
    entries,
    skipped,
    countings: possibleCountings(entries),
    codeQuestions: [...codeQuestionsOf('table', entries), ...codeQuestionsOf('type', entries)],
    unitIds: [...new Set(entries.map(({ unitId }) => unitId))].filter((unitId) => unitId !== undefined),
  });
}
