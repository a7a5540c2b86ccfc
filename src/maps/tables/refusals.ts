import { MAX_MAP_BYTES, MAX_MAP_ROWS, MAX_MAP_UNPACKED_BYTES } from '../../constants/limits';
import { countText } from '../../values/numbers/counts';

/** With the header. Blank rows do not count. */
export const MAX_FILE_ROWS = MAX_MAP_ROWS + 1;
export const MAX_COLUMNS = 256;

const SAVE_LESS = 'Save the part that you need as a file of its own.';

export const EMPTY = 'The file is empty.';
export const TOO_LARGE = `The file is larger than ${MAX_MAP_BYTES / 1e6} MB. ${SAVE_LESS}`;
export const TOO_LARGE_UNPACKED = `The workbook unpacks to more than ${MAX_MAP_UNPACKED_BYTES / 1e6} MB. ${SAVE_LESS}`;
export const TOO_MANY_ROWS = `The file has more than ${countText(MAX_MAP_ROWS, 'row')}. ${SAVE_LESS}`;
export const TOO_MANY_USED_ROWS = `The file has more than ${countText(MAX_MAP_ROWS, 'row')}, counting formatted blank ones. ${SAVE_LESS}`;
export const TOO_MANY_COLUMNS = `The file has more than ${MAX_COLUMNS} columns. ${SAVE_LESS}`;
export const PDF =
  'This is a PDF. Copy its register table into a spreadsheet, then import that or paste its cells.';
export const OLD_WORKBOOK =
  'This is an old .xls workbook, or one with a password. Save it as .xlsx or CSV, without a password.';
export const NO_WORKBOOK =
  'This is a zip file but not an .xlsx workbook. Unpack it, or save it as .xlsx or CSV.';
export const DAMAGED_WORKBOOK = 'The workbook is damaged or incomplete. Save it again as .xlsx or CSV.';
export const NO_TEXT = 'This is a binary file, not a table. Save the map as UTF-8 CSV or as .xlsx.';
export const MARKUP = 'This is a JSON, XML or HTML file, not a table. Save the map as CSV or .xlsx.';
