import { oneLine } from '../spellings/cellText';
import type { Sheet, SheetRow } from '../tables/sheet';
import { findRoles } from './findRoles';
import { filledCells, splitAtHeader } from './header';
import type { Role, Roles } from './roles';

export interface Column {
  /** Empty without a header. */
  heading: string;
  examples: string[];
}

/** A sheet of someone else's map. Its cells are trimmed, and its headers are not among its rows. */
export interface MapSheet extends Sheet {
  titles: SheetRow[];
  columns: Column[];
  /** How many cells the header has. 0 without one. */
  headerLength: number;
  roles: Roles;
}

const EXAMPLES = 3;
const EXAMPLE_LENGTH = 40;

function examplesOf(rows: string[][], column: number): string[] {
  const examples: string[] = [];
  for (let i = 0; i < rows.length && examples.length < EXAMPLES; i++) {
    if (rows[i][column]) examples.push(oneLine(rows[i][column], EXAMPLE_LENGTH));
  }
  return examples;
}

export function toMapSheet({ name, rows: written }: Sheet): MapSheet {
  const trimmed = written.map(({ line, cells }) => ({ line, cells: cells.map((cell) => cell.trim()) }));
  const { headings, titles, rows } = splitAtHeader(trimmed);
  const all = rows.map(({ cells }) => cells);
  // A row of one cell is a section's heading, unless the map is a bare list of addresses.
  const wide = all.filter((cells) => filledCells(cells).length > 1);
  const values = wide.length > 0 ? wide : all;
  const width = values.reduce((most, cells) => Math.max(most, cells.length), headings.length);
  const columns = Array.from({ length: width }, (_, column) => ({
    heading: (headings[column] ?? '').replace(/\s+/g, ' '),
    examples: examplesOf(values, column),
  }));
  columns.length = columns.findLastIndex(({ heading, examples }) => heading || examples.length > 0) + 1;
  const roles = findRoles(
    columns.map(({ heading }) => heading),
    values,
  );
  return { name, rows, titles, columns, headerLength: headings.length, roles };
}

/** Gives a role to a column, which loses the role it had, or to none. */
export function withRole(sheet: MapSheet, role: Role, column: number | null): MapSheet {
  const kept = Object.entries(sheet.roles).filter(([other, taken]) => other !== role && taken !== column);
  return { ...sheet, roles: Object.fromEntries(column === null ? kept : [...kept, [role, column]]) };
}

/** A role's cell in each row. */
export function cellsOf({ rows, roles }: MapSheet, role: Role): string[] {
  const column = roles[role];
  return column === undefined
    ? Array<string>(rows.length).fill('')
    : rows.map(({ cells }) => cells[column] ?? '');
}

export function headingOf({ columns, roles }: MapSheet, role: Role): string {
  return columns[roles[role] ?? -1]?.heading ?? '';
}
