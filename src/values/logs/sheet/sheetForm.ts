import type { LogPause, LogRow } from '../../../types/model';
import { durationText } from '../../numbers/durations';
import { BYTE_ORDER_MARK, type FileForm, NEWLINE } from '../csv';
import { NOT_AVAILABLE_ERROR } from '../logRows';
import { errorNote, headingsOf, type Separator, textCell } from './cells';
import type { SheetSink } from './placer';
import type { SheetPlan } from './survey';

const TIME = 'time';
const ERRORS = 'errors';
/** Bounds the text held at once. Each row may begin a line that is as wide as the sheet. */
const MAX_HELD_CELLS = 1_000_000;
/** As text in a column of numbers, these would be charted as 0. */
const NOT_NUMBERS = new Set(['NaN', 'Infinity', '-Infinity']);

interface Place {
  position: number;
  heading: string;
  /** As in `U3.HR0`. */
  unitKey: string;
  isText: boolean;
}

/** The second pass over a log, which builds its lines. */
class SheetLines implements SheetSink {
  private done: string[] = [];
  private readonly cells: string[];
  private readonly failures = new Map<string, { headings: string[]; cause: string }>();
  /** By position. A text seldom changes, and quoting it is slow. */
  private readonly quoted: { text: string; cell: string }[] = [];

  constructor(
    private readonly places: Partial<Record<number, Place>>,
    width: number,
    private readonly separator: Separator,
  ) {
    this.cells = Array(width).fill('');
  }

  pause([timestamp, lengthMs]: LogPause): void {
    this.beginCycle(timestamp);
    this.cells[this.cells.length - 1] = `Paused for ${durationText(lengthMs)}`;
  }

  beginCycle(timestamp: string): void {
    this.endLine();
    this.cells[0] = `${timestamp.slice(0, 10)} ${this.decimal(timestamp.slice(11, 23))}`;
  }

  cell(columnId: number, { 4: value, 5: error }: LogRow): void {
    const place = this.places[columnId];
    if (!place || error === NOT_AVAILABLE_ERROR) return;
    if (error) this.noteFailure(place, error);
    else if (place.isText) this.putText(place.position, value);
    else if (NOT_NUMBERS.has(value)) this.noteFailure(place, value);
    else this.cells[place.position] = this.decimal(value);
  }

  endLine(): void {
    const { cells, failures } = this;
    if (!cells[0]) return;
    if (failures.size > 0) {
      const notes = Array.from(failures.values(), ({ headings, cause }) => errorNote(headings, cause));
      this.putText(cells.length - 1, notes.join(' | '));
      failures.clear();
    }
    this.done.push(cells.join(this.separator), NEWLINE);
    cells.fill('');
  }

  /** The lines that have ended since the last call. */
  takeText(): string {
    return this.done.splice(0).join('');
  }

  private decimal(text: string): string {
    return this.separator === ';' ? text.replace('.', ',') : text;
  }

  private putText(position: number, text: string): void {
    if (this.quoted[position]?.text !== text) this.quoted[position] = { text, cell: textCell(text) };
    this.cells[position] = this.quoted[position].cell;
  }

  private noteFailure({ unitKey, heading }: Place, cause: string): void {
    const key = `${unitKey} ${cause}`;
    const failure = this.failures.get(key);
    if (failure) failure.headings.push(heading);
    else this.failures.set(key, { headings: [heading], cause });
  }
}

/** `csvBytes`, the size of the log's plain CSV, covers all but the separators. */
export function sheetForm(
  { columns, lineCount, newPlacer }: SheetPlan,
  separator: Separator,
  csvBytes: number,
): FileForm {
  const headings = headingsOf(columns, [TIME, ERRORS]);
  const head = [TIME, ...headings, ERRORS];
  const places: Place[] = [];
  columns.forEach(({ id, register, isText }, index) => {
    places[id] = { position: index + 1, heading: headings[index], unitKey: register.split('.')[0], isText };
  });
  const lines = new SheetLines(places, head.length, separator);
  const placer = newPlacer(lines);
  const step = Math.ceil(MAX_HELD_CELLS / head.length);
  return {
    head: BYTE_ORDER_MARK + head.map(textCell).join(separator) + NEWLINE,
    byteCount: csvBytes + lineCount * head.length,
    *texts(rows) {
      for (let from = 0; from < rows.length; from += step) {
        placer.place(rows.slice(from, from + step));
        const text = lines.takeText();
        if (text) yield text;
      }
    },
    tail() {
      lines.endLine();
      return lines.takeText();
    },
  };
}
