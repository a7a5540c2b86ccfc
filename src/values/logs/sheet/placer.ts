import type { LogPause, LogRow } from '../../../types/model';

export interface SheetColumn {
  register: string;
  unitName: string;
  alias: string;
  unit: string;
  isText: boolean;
}

export interface SheetSink {
  pause(pause: LogPause): void;
  beginCycle(timestamp: string): void;
  cell(columnId: number, row: LogRow): void;
}

/** Goes through a log once, a page at a time, and tells each row's cycle and column. */
export interface Placer {
  /** By id, with the names that they had last. Null for what has turned out to be a second word. */
  readonly columns: (SheetColumn | null)[];
  /** The log has at least so many columns. */
  readonly leastColumns: number;
  place(rows: LogRow[]): void;
}
