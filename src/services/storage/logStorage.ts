import type { LogRow, LogSession } from '../../types/model';
import { serialQueue } from '../serialQueue';
import type { Database } from './database';
import { LogBacklog } from './logBacklog';
import { sweep } from './sweep';

export interface LogPage {
  rows: LogRow[];
  /** Where the next page starts. */
  lastId: number;
}

export interface LogStorage {
  create(session: LogSession): Promise<void>;
  append(id: string, rows: LogRow[], byteCount: number, at: number): Promise<void>;
  /** Whether this log's rows come faster than they can be saved. */
  isOverrun(id: string): boolean;
  end(id: string, at: number): Promise<void>;
  /** Ends the logs that were open when the app was killed. Gives the time of their last save, if any. */
  endAbandoned(): Promise<number | null>;
  /** Newest first. */
  list(connectionId: string): Promise<LogSession[]>;
  page(id: string, afterId: number, size: number, withMarks?: boolean): Promise<LogPage>;
  /** Only marks it as deleted. */
  remove(id: string): Promise<void>;
  /** Erases one batch of what is marked as deleted. Gives the rows left, or null when all is gone. */
  sweep(): Promise<number | null>;
}

/** Rows cross to and from SQLite as one JSON text, which costs far less than a value at a time. */
export function logStorage(database: Database): LogStorage {
  // Logs queue among themselves first, so that any other save finds one batch ahead of it at most.
  const inTurn = serialQueue();
  const execute: Database['execute'] = (...query) => inTurn(() => database.execute(...query));
  const run: Database['run'] = (work) => inTurn(() => database.run(work));
  const backlog = new LogBacklog(database, inTurn);
  return {
    // Goes ahead of the waiting batches, as the log's first rows may join one.
    create: ({ id, connectionId, startedAt, byteCount }) =>
      database.execute(
        `INSERT INTO log_sessions (id, connection_id, started_at, written_at, row_count, byte_count)
         VALUES (?, ?, ?, ?, 0, ?)`,
        id,
        connectionId,
        startedAt,
        startedAt,
        byteCount,
      ),
    append: (id, rows, byteCount, at) => backlog.add({ id, rows, byteCount, at }),
    isOverrun: (id) => backlog.isOverrun(id),
    end: (id, at) => execute('UPDATE log_sessions SET ended_at = ? WHERE id = ?', at, id),
    endAbandoned: () =>
      run(async (db) => {
        const open = await db.getFirstAsync<{ at: number | null }>(
          'SELECT max(written_at) AS at FROM log_sessions WHERE ended_at IS NULL AND NOT deleted',
        );
        await db.runAsync('UPDATE log_sessions SET ended_at = written_at WHERE ended_at IS NULL');
        return open?.at ?? null;
      }),
    list: (connectionId) =>
      run((db) =>
        db.getAllAsync<LogSession>(
          `SELECT id, connection_id AS connectionId, started_at AS startedAt, ended_at AS endedAt,
             row_count AS rowCount, byte_count AS byteCount
           FROM log_sessions WHERE connection_id = ? AND NOT deleted ORDER BY rowid DESC`,
          connectionId,
        ),
      ),
    page: (id, afterId, size, withMarks) =>
      run(async (db) => {
        const fields = `timestamp, register, alias, raw, value, error${withMarks ? ', json(mark)' : ''}`;
        const page = await db.getFirstAsync<{ json: string; lastId: number | null }>(
          `SELECT json_group_array(json_array(${fields}) ORDER BY id) AS json,
             max(id) AS lastId
           FROM (SELECT * FROM log_rows WHERE session_id = ? AND id > ? ORDER BY id LIMIT ?)`,
          [id, afterId, size],
        );
        return { rows: JSON.parse(page?.json ?? '[]') as LogRow[], lastId: page?.lastId ?? afterId };
      }),
    remove: (id) => execute('UPDATE log_sessions SET deleted = 1 WHERE id = ?', id),
    sweep: () => inTurn(() => sweep(database)),
  };
}
