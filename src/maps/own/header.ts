import type { ReadCode } from '../../types/model';
import { accept, type Parsed, reject } from '../../values/input/parsed';
import { READ_CODES, TABLES } from '../../values/registers/addressing';
import type { SheetRow } from '../tables/sheet';
import { fromCell } from './cellText';
import { REGISTER_COLUMNS } from './registerCells';

export const COLUMNS = ['table', 'address', ...REGISTER_COLUMNS, 'unit_id', 'block'] as const;

export type RowCells = Record<(typeof COLUMNS)[number], string>;

export interface Header {
  /** Among the rows. */
  index: number;
  headings: string[];
  /** The headings that the format does not have, and that may bear on a value. */
  foreign: string[];
}

const REMARKS = /^((note|comment|remark|description)s?)?$/;
const MAX_TITLE_ROWS = 50;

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
    if (!headings.includes('name') && headings.includes('description'))
      headings[headings.indexOf('description')] = 'name';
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
