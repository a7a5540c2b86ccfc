import type { LogLayout, LogMark, LogRow } from '../../../types/model';
import type { Placer, SheetColumn, SheetSink } from './placer';

/** Follows the marks that `Marker` left. */
export class MarkedPlacer implements Placer {
  readonly columns: SheetColumn[] = [];
  private readonly layouts: LogLayout[] = [];
  private cycle = -1;
  private layout: LogLayout = { unitName: '', values: [] };
  private isLayoutNew = false;
  private offset = 0;

  constructor(private readonly sink: SheetSink) {}

  get leastColumns(): number {
    return this.columns.length;
  }

  // Rows and marks are indexed: without a JIT, destructuring an array costs an iterator.
  place(rows: LogRow[]): void {
    for (let index = 0; index < rows.length; index++) {
      const row = rows[index];
      if (row[6]) this.beginReading(row[6], row[0]);
      const value = this.layout.values[this.offset++];
      if (!value) continue;
      if (this.isLayoutNew) {
        const [id, unit, isText] = value;
        this.columns[id] = { register: row[1], unitName: this.layout.unitName, alias: row[2], unit, isText };
      }
      this.sink.cell(value[0], row);
    }
  }

  private beginReading(mark: LogMark, timestamp: string): void {
    const { 0: cycle, 1: layoutId, 2: news } = mark;
    if (news?.pauses) for (const pause of news.pauses) this.sink.pause(pause);
    if (news?.layout) this.layouts[layoutId] = news.layout;
    if (cycle !== this.cycle) this.sink.beginCycle(timestamp);
    this.cycle = cycle;
    this.layout = this.layouts[layoutId];
    this.isLayoutNew = news?.layout !== undefined;
    this.offset = 0;
  }
}
