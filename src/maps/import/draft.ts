import type { ReadCode } from '../../types/model';
import { accept, type Parsed, reject } from '../../values/input/parsed';
import { filledCells, hasNumber } from '../columns/header';
import { headingOf, type MapSheet } from '../columns/mapSheet';
import { tablesNamedIn } from '../spellings/table';
import { type SkippedRow, skippedRow } from '../tables/sheet';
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
}

const TABLE_STRIDE = 10_000_000;

/** A heading that names no table leaves the section as it is, and one that names several ends it. */
function sectionAfter(section: ReadCode | undefined, heading: string): ReadCode | undefined {
  const tables = tablesNamedIn(heading);
  return tables.length > 1 ? undefined : (tables[0] ?? section);
}

function noteNeighbours(entries: Entry[]): void {
  const byPlace = new Map<number, Entry[]>();
  for (const entry of entries) {
    const place =
      (entry.table ?? entry.address.table ?? entry.section ?? 0) * TABLE_STRIDE + entry.address.number;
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
  return accept({ entries, skipped, countings: possibleCountings(entries) });
}
