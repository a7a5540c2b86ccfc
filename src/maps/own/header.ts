import type { ReadCode } from '../../types/model';
import { accept, type Parsed, reject } from '../../values/input/parsed';
import { READ_CODES, readManualNotation, TABLES } from '../../values/registers/addressing';
import type { SheetRow } from '../tables/sheet';
import { fromCell } from './cellText';
import { parseMode, REGISTER_COLUMNS } from './registerCells';

export const COLUMNS = ['table', 'address', ...REGISTER_COLUMNS, 'unit_id', 'block'] as const;

export type RowCells = Record<(typeof COLUMNS)[number], string>;

export interface Header {
  /** Among the rows. */
  index: number;
  headings: string[];
  /** The headings that the format does not have, and that may bear on a value. */
  foreign: string[];
}

const OURS_ALONE = ['show_as', 'scale_register', 'not_available'];
const REMARKS = /^((note|comment|remark|description)s?)?$/;
const MAX_TITLE_ROWS = 50;
const SAMPLED_ROWS = 200;

export const isComment = ({ cells }: SheetRow): boolean => /^\s*#/.test(cells[0]);

export const keyOf = (text: string): string => text.trim().toLowerCase().replace(/[ -]/g, '_');

export function parseTable(text: string): Parsed<ReadCode> {
  const short = text.toUpperCase();
  const code = READ_CODES.find((code) => TABLES[code].short === short);
  return code ? accept(code) : reject('Use CO, DI, IR or HR');
}

export function findHeader(rows: readonly SheetRow[]): Header | null {
  for (let index = 0, titles = 0; index < rows.length && titles <= MAX_TITLE_ROWS; index++) {
    if (isComment(rows[index])) continue;
    titles++;
    const headings = rows[index].cells.map(keyOf);
    if (!headings.includes('table') || !headings.includes('address')) continue;
    const foreign = headings.filter((name) => !COLUMNS.some((ours) => ours === name) && !REMARKS.test(name));
    return { index, headings, foreign };
  }
  return null;
}

export function valueRows(rows: readonly SheetRow[], header: Header): SheetRow[] {
  return rows.slice(header.index + 1).filter((row) => !isComment(row));
}

export function cellsOf({ cells }: SheetRow, headings: string[]): RowCells {
  const named: Partial<RowCells> = {};
  for (const column of COLUMNS) named[column] = fromCell(cells[headings.indexOf(column)]);
  return named as RowCells;
}

/**
 * A vendor's list may have such columns too. Taken for ours, its types or its notation would be misread
 * without a question, so a file in doubt is left to the import that asks.
 */
export function isOwnMap(rows: readonly SheetRow[]): boolean {
  const header = findHeader(rows);
  if (!header) return false;
  if (OURS_ALONE.some((name) => header.headings.includes(name))) return true;
  if (header.foreign.length > 0) return false;
  const sample = valueRows(rows, header)
    .slice(0, SAMPLED_ROWS)
    .map((row) => cellsOf(row, header.headings));
  const inOurWords = sample.filter(
    ({ table, mode }) => parseTable(table).ok && (!mode || parseMode(mode).ok),
  );
  if (2 * inOurWords.length < sample.length) return false;
  // Only this format has a mode with a byte order after it.
  return inOurWords.some(({ mode }) => mode.includes('-')) || !mayBeManualNotation(inOurWords);
}

function mayBeManualNotation(sample: RowCells[]): boolean {
  // A coil's number has usually lost its leading zeros, and so tells nothing.
  const telling = sample.filter(
    ({ table, address }) => table.toUpperCase() !== 'CO' || /^0\d{4}/.test(address),
  );
  const fitsTable = ({ table, address }: RowCells): boolean => {
    const place = readManualNotation(address);
    return place !== null && TABLES[place.functionCode].short === table.toUpperCase();
  };
  return telling.length > 0 && telling.every(fitsTable);
}
