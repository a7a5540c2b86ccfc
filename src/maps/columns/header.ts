import { readAddress } from '../spellings/address';
import { remembered, squeezed } from '../spellings/cellText';
import { readType } from '../spellings/valueType';
import { MAX_COLUMNS } from '../tables/refusals';
import type { SheetRow } from '../tables/sheet';
import { hintsOf, mainHintOf } from './headings';

interface HeadedRows {
  /** Empty if the sheet has no header. */
  headings: string[];
  /** Above the first header. */
  titles: SheetRow[];
  /** Each cell is in the column of its heading. */
  rows: SheetRow[];
}

interface Header {
  headings: string[];
  /** The index of its first row, and of the row after it. */
  from: number;
  to: number;
}

const SEARCHED_ROWS = 200;
const SUBHEADING = /^\(?(hex|de[cz]|(hexa)?de[cz]imal|bytes|words)\.?\)?$/i;

export function hasNumber(cells: string[]): boolean {
  return cells.some((cell) => /^\d[\da-fx]*$/i.test(cell)) || cells.some((cell) => readAddress(cell));
}

export function filledCells(cells: string[]): string[] {
  return cells.filter((cell) => cell !== '');
}

function isWordsOnly(row: SheetRow | undefined): row is SheetRow {
  return row !== undefined && !hasNumber(row.cells) && filledCells(row.cells).length > 1;
}

function countRoles(headings: string[]): number {
  return new Set(headings.map(mainHintOf).filter(Boolean)).size;
}

/** A heading that spans columns is in the first of them only. */
function joinLines(upper: string[], lower: string[]): string[] {
  let spanning = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    const [above = '', below = ''] = [upper[column], lower[column]];
    spanning = above || spanning;
    return `${SUBHEADING.test(below) ? spanning : above} ${below}`.trim();
  });
}

/** Takes in the line below or above if that makes the headings say more. */
function headerAt(rows: SheetRow[], index: number): Header {
  const { cells } = rows[index];
  for (const from of [index, index - 1]) {
    const [upper, lower] = [rows[from], rows[from + 1]];
    if (!isWordsOnly(upper) || !isWordsOnly(lower)) continue;
    const headings = joinLines(upper.cells, lower.cells);
    const fillsGap = headings.some((heading, column) => !cells[column] && mainHintOf(heading));
    const saysMore = countRoles(headings) > countRoles(cells) && (from === index || fillsGap);
    const isQualified = lower.cells.some(
      (cell, column) => SUBHEADING.test(cell) && mainHintOf(upper.cells[column] ?? ''),
    );
    if (saysMore || isQualified) return { headings, from, to: from + 2 };
  }
  return { headings: cells, from: index, to: index + 1 };
}

/** A row that has lost its address may look like a header, but has no heading in common with the last one. */
function isAmongValues(rows: SheetRow[], index: number, last: Header | undefined): boolean {
  const { cells } = rows[index];
  if (!last || !hasNumber(rows[index - 1].cells) || countRoles(cells) > 2) return false;
  return !filledCells(cells).some((cell) => last.headings.includes(cell));
}

/** Rows of words that name an address and something else. A manual repeats them on each page and for each table. */
function knownHeaders(rows: SheetRow[]): Header[] {
  const namesAddress = remembered((cell) => hintsOf(cell).address);
  const isType = remembered((cell) => /\d/.test(cell) && readType(cell)?.bits);
  const headers: Header[] = [];
  rows.forEach((row, index) => {
    if (!isWordsOnly(row) || index < (headers.at(-1)?.to ?? 0)) return;
    if (!row.cells.some(namesAddress) || row.cells.some(isType) || countRoles(row.cells) < 2) return;
    if (isAmongValues(rows, index, headers.at(-1))) return;
    const header = headerAt(rows, index);
    // With no row under it, the one before was a title.
    if (header.from <= (headers.at(-1)?.to ?? -1)) headers.pop();
    headers.push(header);
  });
  return headers;
}

/** In words that the app does not know, the header is the full row of them just above the numbers. */
function unknownHeader(rows: SheetRow[]): Header[] {
  const index = rows.slice(0, SEARCHED_ROWS).findIndex((row, at) => {
    const next = rows[at + 1]?.cells ?? [];
    return isWordsOnly(row) && hasNumber(next) && filledCells(row.cells).length >= filledCells(next).length;
  });
  const isAmongRows = rows
    .slice(0, index)
    .some(({ cells }) => filledCells(cells).length > 1 && hasNumber(cells));
  return index < 0 || isAmongRows ? [] : [headerAt(rows, index)];
}

/** Where each of another header's columns is among `headings`, which gains those that it lacks. */
function placeColumns(others: string[], headings: string[]): number[] {
  const places = others.map(() => -1);
  for (const keyOf of [squeezed, mainHintOf]) {
    const keys = headings.map(keyOf);
    others.forEach((other, column) => {
      const wanted = keyOf(other);
      if (places[column] >= 0 || wanted === undefined) return;
      places[column] = keys.findIndex((key, place) => key === wanted && !places.includes(place));
    });
  }
  return places.map((place, column) =>
    place < 0 && headings.length < MAX_COLUMNS ? headings.push(others[column]) - 1 : place,
  );
}

function rearranged(rows: SheetRow[], others: string[], headings: string[]): SheetRow[] {
  if (others.every((other, column) => other === headings[column])) return rows;
  const places = placeColumns(others, headings);
  const sources = headings.map((_, place) => places.indexOf(place));
  return rows.map(({ line, cells }) => ({ line, cells: sources.map((source) => cells[source] ?? '') }));
}

export function splitAtHeader(rows: SheetRow[]): HeadedRows {
  const known = knownHeaders(rows);
  const headers = known.length > 0 ? known : unknownHeader(rows);
  if (headers.length === 0) return { headings: [], titles: [], rows };
  const counts = headers.slice(0, SEARCHED_ROWS).map((header) => countRoles(header.headings));
  const headings = [...headers[counts.indexOf(Math.max(...counts))].headings];
  const body = headers.flatMap((header, index) =>
    rearranged(rows.slice(header.to, headers[index + 1]?.from), header.headings, headings),
  );
  return { headings, titles: rows.slice(0, headers[0].from), rows: body };
}
