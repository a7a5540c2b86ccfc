export interface SheetRow {
  line: number;
  cells: string[];
}
