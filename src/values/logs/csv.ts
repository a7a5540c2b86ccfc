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
const LOOKS_LIKE_NUMBER = /^(?=.*\d)[\d .,:/%$€£()+-]+$/;
// The words that a spreadsheet knows in English and German.
const MONTHS =
  /jan(uary?)?|feb(ruary?)?|mar(ch)?|märz?|mrz|apr(il)?|ma[iy]|jun[ei]?|jul[iy]?|aug(ust)?|sep(tember|t)?|o[ck]t(ober)?|nov(ember)?|de[cz](ember)?/i;
const TRUTH_OR_ERROR = /^(true|false|wahr|falsch|#n\/a|#nv|#.+[!?])$/i;
/** As in `12E45`, `2027-01-06T09:30` and `1 PM`. */
const DIGIT_AND_LETTERS = /\d[ .:-]*(e|t(?=\d)|[ap]m$)/i;

/** Makes spreadsheets read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';
export const CSV_HEAD = `${BYTE_ORDER_MARK}timestamp,register,alias,raw,value,error${NEWLINE}`;

function looksLikeValue(text: string): boolean {
  return (
    TRUTH_OR_ERROR.test(text) ||
    LOOKS_LIKE_NUMBER.test(text.replace(MONTHS, '').replace(DIGIT_AND_LETTERS, '0'))
  );
}

/** Keeps text from being read as a formula or a value. A device's text is stored this way. */
export function guardText(text: string): string {
  return STARTS_LIKE_FORMULA.test(text) || looksLikeValue(text) ? `'${text}` : text;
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
