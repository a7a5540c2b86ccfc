import Papa from 'papaparse';

import type { LogRow } from '../../types/model';

/** How a log's pages of rows become a file. */
export interface FileForm {
  head: string;
  /** The room to ask for. */
  byteCount: number;
  texts(rows: LogRow[]): Iterable<string>;
  tail?(): string;
}

export const NEWLINE = '\r\n';
const STARTS_LIKE_FORMULA = /^[=+\-@\t\r]/;
/** A spreadsheet would drop a serial number's first zeros and last digits, or make a date of a version. */
const LOOKS_LIKE_NUMBER = /^(?=.*\d)[\d .,:/%$()e+-]+$/i;

/** Makes spreadsheets read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';
export const CSV_HEAD = `${BYTE_ORDER_MARK}timestamp,register,alias,raw,value,error${NEWLINE}`;

/** Keeps text from being read as a formula or a number. A device's text is stored this way. */
export function guardText(text: string): string {
  return STARTS_LIKE_FORMULA.test(text) || LOOKS_LIKE_NUMBER.test(text) ? `'${text}` : text;
}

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
