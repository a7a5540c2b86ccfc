import type { LogRow } from '../../types/model';
import type { SerialQueue } from '../serialQueue';
import type { Database } from './database';

/** As CSV; in the database it is about twice that. Other saves wait for one such batch at most. */
const MAX_BATCH_BYTES = 400_000;

/** Bounds the memory of waiting rows, and what a kill can lose. */
export const MAX_WAITING_ROWS = 100_000;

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
 * Two statements however many logs there are, as each waits for a turn of the JavaScript thread.
 * The join drops the rows of a log that was erased while they waited.
 */
function save(database: Database, parts: Part[]): Promise<void> {
  return database.transaction(async (db) => {
    await db.runAsync(
      `INSERT INTO log_rows (session_id, timestamp, register, alias, raw, value, error)
       SELECT log.id, line.value ->> 0, line.value ->> 1, line.value ->> 2, line.value ->> 3,
         line.value ->> 4, line.value ->> 5
       FROM json_each(?) AS part
         CROSS JOIN log_sessions AS log ON log.id = part.value ->> 0
         CROSS JOIN json_each(part.value, '$[1]') AS line`,
      JSON.stringify(parts.map(({ id, rows }) => [id, rows])),
    );
    await db.runAsync(
      `UPDATE log_sessions
       SET row_count = row_count + added.row_total, byte_count = byte_count + added.bytes, written_at = added.at
       FROM (SELECT value ->> 0 AS log_id, sum(value ->> 1) AS row_total, sum(value ->> 2) AS bytes,
               max(value ->> 3) AS at
             FROM json_each(?) GROUP BY log_id) AS added
       WHERE id = added.log_id`,
      JSON.stringify(parts.map(({ id, rows, byteCount, at }) => [id, rows.length, byteCount, at])),
    );
  });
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
