import { strFromU8, Unzip, UnzipInflate, unzipSync } from 'fflate';

import { MAX_MAP_UNPACKED_BYTES } from '../../constants/limits';
import {
  DAMAGED_WORKBOOK,
  MAX_COLUMNS,
  MAX_FILE_ROWS,
  NO_WORKBOOK,
  TOO_LARGE_UNPACKED,
  TOO_MANY_COLUMNS,
  TOO_MANY_ROWS,
  TOO_MANY_USED_ROWS,
} from './refusals';

export class WorkbookRefusal extends Error {}

const NEEDED_PART = /^xl\/(_rels\/|worksheets\/)?[^/]+\.(xml|rels)$/;
const CELL_REFERENCE = /^ r="([A-Z]+)(\d+)/;
const STATED_ROWS = /dimension ref="\w+:[A-Z]+(\d+)/;
/** At the densest packing, this unpacks to 8 MB. */
const PIECE_BYTES = 8192;
/** Enough to find the last cell of a row that two pieces share. */
const OVERLAP_LENGTH = 4096;
/** Leaves room for a blank row after each row. */
const LAST_ROW = 2 * MAX_FILE_ROWS;
/** A larger sheet takes over a second to count, so its first part and its stated length stand for it. */
const COUNTED_BYTES = 8e6;
const SAMPLED_BYTES = 2e6;

function declaredSizes(zip: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  let total = 0;
  unzipSync(zip, {
    filter: ({ name, originalSize }) => {
      total += originalSize;
      if (NEEDED_PART.test(name)) sizes.set(name, originalSize);
      return false;
    },
  });
  if (!sizes.has('xl/workbook.xml')) throw new WorkbookRefusal(NO_WORKBOOK);
  if (total > MAX_MAP_UNPACKED_BYTES) throw new WorkbookRefusal(TOO_LARGE_UNPACKED);
  return sizes;
}

/** The workbook reader fills in every cell up to the farthest one, so one stray cell could take all memory. */
function checkedRowNumber(rowXml: string, valueEnd: number): number {
  const reference = rowXml.slice(rowXml.lastIndexOf(' r="', valueEnd), valueEnd);
  const [, letters = '', row] = CELL_REFERENCE.exec(reference) ?? [];
  let column = 0;
  for (const letter of letters) column = column * 26 + parseInt(letter, 36) - 9;
  if (column > MAX_COLUMNS) throw new WorkbookRefusal(TOO_MANY_COLUMNS);
  if (Number(row) > LAST_ROW) throw new WorkbookRefusal(TOO_MANY_ROWS);
  return Number(row);
}

/** Takes a sheet's XML as it unpacks, and throws as soon as the workbook is past a limit. */
function rowGuard(sheetBytes: number, workbook: { rows: number }): (piece: Uint8Array) => void {
  let [count, bytes, statedRows] = [0, 0, 0];
  let unfinished = '';
  return (piece) => {
    const xml = unfinished + strFromU8(piece);
    if (count === 0) statedRows ||= Number(STATED_ROWS.exec(xml)?.[1] ?? 0);
    const isSampled = sheetBytes > COUNTED_BYTES && bytes > SAMPLED_BYTES;
    bytes += piece.length;
    const rows = xml.split('row>');
    unfinished = (rows.pop() ?? '').slice(-OVERLAP_LENGTH);
    for (const row of rows) {
      const valueEnd = Math.max(row.lastIndexOf('v>'), row.lastIndexOf('is>'));
      if (valueEnd < 0) continue;
      const filledShare = ++count / checkedRowNumber(row, valueEnd);
      if (++workbook.rows > MAX_FILE_ROWS) throw new WorkbookRefusal(TOO_MANY_ROWS);
      if (isSampled && statedRows * filledShare > MAX_FILE_ROWS)
        throw new WorkbookRefusal(TOO_MANY_USED_ROWS);
    }
  };
}

/** The parts that hold cells, unpacked piece by piece so that a refusal does not wait for the whole file. */
export function unpackWorkbook(zip: Uint8Array): Record<string, Uint8Array> {
  const sizes = declaredSizes(zip);
  const parts: Record<string, Uint8Array> = {};
  const workbook = { rows: 0 };
  const unzip = new Unzip((file) => {
    const size = sizes.get(file.name);
    if (size === undefined || parts[file.name]) return;
    const part = (parts[file.name] = new Uint8Array(size));
    const guardRows = rowGuard(size, workbook);
    let filled = 0;
    file.ondata = (error, piece) => {
      if (error) throw error;
      if (filled + piece.length > size) throw new WorkbookRefusal(DAMAGED_WORKBOOK);
      if (file.name.includes('sheet')) guardRows(piece);
      part.set(piece, filled);
      filled += piece.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < zip.length; at += PIECE_BYTES) {
    unzip.push(zip.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= zip.length);
  }
  return parts;
}
