import Papa from 'papaparse';

import type { LogRow } from '../../types/model';

const NEWLINE = '\r\n';
const STARTS_LIKE_FORMULA = /^[=+\-@\t\r]/;

/** The byte-order mark makes spreadsheets read the file as UTF-8. */
export const CSV_HEAD = `\ufefftimestamp,register,alias,raw,value,error${NEWLINE}`;

/** Only the alias is the user's text. Guarding every column would turn negative values into text. */
function guardAlias(row: LogRow): LogRow {
  return STARTS_LIKE_FORMULA.test(row[2]) ? [row[0], row[1], `'${row[2]}`, row[3], row[4], row[5]] : row;
}

export function csvLines(rows: LogRow[]): string {
  return Papa.unparse(rows.map(guardAlias), { newline: NEWLINE }) + NEWLINE;
}

export function utf8Length(text: string): number {
  return new TextEncoder().encode(text).length;
}
