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

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}
