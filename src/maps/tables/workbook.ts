import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { accept, type Parsed, reject } from '../../values/input/parsed';
import { DAMAGED_WORKBOOK } from './refusals';
import { isFilled, type Sheet } from './sheet';
import { unpackWorkbook, WorkbookRefusal } from './workbookParts';

function cellText(cell: unknown): string {
  // A spreadsheet turns 1/10 into a date, which must not pass for a number.
  return cell instanceof Date ? cell.toUTCString().slice(5, 16) : String(cell ?? '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Parsed<Sheet[]>> {
  try {
    // The reader hands large packed parts to a Worker, which a phone lacks.
    const sheets = await readExcelFile(zipSync(unpackWorkbook(bytes), { level: 0 }), { trim: false });
    return accept(
      sheets.map(({ sheet, data }) => ({
        name: sheet,
        rows: data
          .map((cells, index) => ({ line: index + 1, cells: cells.map(cellText) }))
          .filter(({ cells }) => cells.some(isFilled)),
      })),
    );
  } catch (error) {
    return reject(error instanceof WorkbookRefusal ? error.message : DAMAGED_WORKBOOK);
  }
}
