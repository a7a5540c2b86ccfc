export interface SheetRow {
  /** Where the row starts in the file, counted from 1. */
  line: number;
  cells: string[];
}

/** Blank rows are left out. Only a workbook's sheets have names. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export interface SkippedRow {
  line: number;
  /** The row's first cells, to know it by. */
  text: string;
  reason: string;
}

const ROW_TEXT_LENGTH = 80;

export function skippedRow({ line, cells }: SheetRow, reason: string): SkippedRow {
  const text = cells.filter(isFilled).join(', ').slice(0, ROW_TEXT_LENGTH);
  return { line, text: text.replace(/\s+/g, ' '), reason };
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}
