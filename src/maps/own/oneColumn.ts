import Papa from 'papaparse';

// A spreadsheet that expects semicolons opens each line of a shared file as one cell, cut at any semicolon
// in it, and saves it so.
const HEADER_START = 'table,address,';
const SAVED_AS_ONE_CELL = /^table,address,[a-z_,]+;+\r?$|^"(table,address|# \w+|CO|DI|IR|HR),/m;

/** The file's text again, or null if these are ordinary rows. */
export function rejoinedRows(rows: readonly string[][]): string | null {
  if (!rows.some(([first]) => first.startsWith(HEADER_START))) return null;
  return rows.map((cells) => cells.slice(0, cells.findLastIndex(Boolean) + 1).join(';')).join('\n');
}

/** Any other text stays as it is. */
export function rejoinedText(source: string): string {
  const text = source.replace(/^\ufeff/, '');
  if (!SAVED_AS_ONE_CELL.test(text)) return text;
  return rejoinedRows(Papa.parse<string[]>(text, { delimiter: ';' }).data) ?? text;
}
