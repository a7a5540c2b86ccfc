import { MAX_SHEET_COLUMNS } from '../../../constants/limits';
import type { LogRow } from '../../../types/model';
import { countText } from '../../numbers/counts';
import { MarkedPlacer } from './markedPlacer';
import type { Placer, SheetColumn, SheetSink } from './placer';
import { openingRegister, UnmarkedPlacer } from './unmarkedPlacer';

/** `time` and `errors`. */
const FIXED_COLUMNS = 2;
const TOO_WIDE = `A spreadsheet holds at most ${countText(MAX_SHEET_COLUMNS, 'column')}, and this log needs more. Tap the log for its plain CSV.`;

export interface SheetPlan {
  /** From left to right. */
  columns: (SheetColumn & { id: number })[];
  lineCount: number;
  newPlacer(sink: SheetSink): Placer;
}

function placerFor(firstRows: LogRow[]): SheetPlan['newPlacer'] {
  if (firstRows.length === 0 || firstRows[0][6]) return (sink) => new MarkedPlacer(sink);
  const opening = openingRegister(firstRows);
  return (sink) => new UnmarkedPlacer(sink, opening);
}

/** The first pass over a log, which finds its columns and its size. */
export class SheetSurvey implements SheetSink {
  private newPlacer = placerFor([]);
  private placer: Placer | null = null;
  private cycles = 0;
  private pauses = 0;
  private readonly order = new Set<number>();

  /** Throws as soon as the log is too wide. */
  take(rows: LogRow[]): void {
    if (!this.placer) {
      this.newPlacer = placerFor(rows);
      this.placer = this.newPlacer(this);
    }
    this.placer.place(rows);
    checkWidth(this.placer.leastColumns);
  }

  finish(): SheetPlan {
    const { placer, newPlacer } = this;
    const columns = [...this.order].flatMap((id) => {
      const column = placer?.columns[id];
      return column ? { ...column, id } : [];
    });
    checkWidth(columns.length);
    return { columns, lineCount: this.cycles + this.pauses, newPlacer };
  }

  pause(): void {
    this.pauses++;
  }

  beginCycle(): void {
    this.cycles++;
  }

  cell(columnId: number): void {
    // The second cycle gives the polling order, as the log may have missed the start of the first.
    if (this.cycles === 2) this.order.delete(columnId);
    this.order.add(columnId);
  }
}

function checkWidth(valueColumns: number): void {
  if (valueColumns + FIXED_COLUMNS > MAX_SHEET_COLUMNS) throw new Error(TOO_WIDE);
}
