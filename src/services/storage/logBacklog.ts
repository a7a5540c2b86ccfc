import type { LogRow } from '../../types/model';
import type { SerialQueue } from '../serialQueue';
import type { Database } from './database';

/** As CSV; in the database it is about twice that. Other saves wait for one such batch at most. */
const MAX_BATCH_BYTES = 400_000;

/** Bounds the memory of waiting rows, and what a kill can lose. */
export const MAX_WAITING_ROWS = 50_000;

interface Part {
  id: string;
  rows: LogRow[];
  byteCount: number;
  at: number;
}

interface Batch {
  parts: Part[];
  byteCount: number;
  saved: Promise<void>;
}

/**
 * Makes saving a batch one statement. Each call to SQLite waits for a turn of the JavaScript thread, and
 * a transaction of several would fall behind a busy poll. Rows of a log that has been erased are dropped.
 */
export function openLogInbox(database: Database): Promise<void> {
  return database.run((db) =>
    db.execAsync(
      `CREATE TEMP VIEW IF NOT EXISTS log_inbox (log_id, lines, line_count, bytes, at) AS SELECT 0, 0, 0, 0, 0;
       CREATE TEMP TRIGGER IF NOT EXISTS log_arrival INSTEAD OF INSERT ON log_inbox
       WHEN EXISTS (SELECT 1 FROM log_sessions WHERE id = new.log_id)
       BEGIN
         INSERT INTO log_rows (session_id, timestamp, register, alias, raw, value, error, mark)
         SELECT new.log_id, value ->> '$[0]', value ->> '$[1]', value ->> '$[2]', value ->> '$[3]',
           value ->> '$[4]', value ->> '$[5]', value ->> '$[6]'
         FROM json_each(new.lines);
         UPDATE log_sessions
         SET row_count = row_count + new.line_count, byte_count = byte_count + new.bytes, written_at = new.at
         WHERE id = new.log_id;
       END`,
    ),
  );
}

function save(database: Database, parts: Part[]): Promise<void> {
  return database.execute(
    `INSERT INTO log_inbox
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    JSON.stringify(parts.map(({ id, rows, byteCount, at }) => [id, rows, rows.length, byteCount, at])),
  );
}

/** The rows of all logs that wait for the database. Those that wait together are saved together. */
export class LogBacklog {
  private filling: Batch | null = null;
  private waitingRows = 0;
  private readonly waitingByLog = new Map<string, number>();

  constructor(
    private readonly database: Database,
    private readonly inTurn: SerialQueue,
  ) {}

  add(part: Part): Promise<void> {
    if (!this.filling || this.filling.byteCount + part.byteCount > MAX_BATCH_BYTES)
      this.filling = this.newBatch();
    this.filling.parts.push(part);
    this.filling.byteCount += part.byteCount;
    this.count(part.id, part.rows.length);
    return this.filling.saved;
  }

  /** Only of a log with more than its share, so that a small log outlasts a large one beside it. */
  isOverrun(id: string): boolean {
    const share = MAX_WAITING_ROWS / this.waitingByLog.size;
    return this.waitingRows > MAX_WAITING_ROWS && (this.waitingByLog.get(id) ?? 0) > share;
  }

  private newBatch(): Batch {
    const parts: Part[] = [];
    const saved = this.inTurn(async () => {
      if (this.filling?.parts === parts) this.filling = null;
      try {
        await save(this.database, parts);
      } finally {
        for (const { id, rows } of parts) this.count(id, -rows.length);
      }
    });
    return { parts, byteCount: 0, saved };
  }

  private count(id: string, change: number): void {
    const waiting = (this.waitingByLog.get(id) ?? 0) + change;
    if (waiting > 0) this.waitingByLog.set(id, waiting);
    else this.waitingByLog.delete(id);
    this.waitingRows += change;
  }
}
