import type { LogRow, LogSession } from '../../types/model';
import type { Database } from './database';

export interface LogPage {
  rows: LogRow[];
  /** Where the next page starts. */
  lastId: number;
}

export interface LogStorage {
  create(session: LogSession): Promise<void>;
  append(id: string, rows: LogRow[], byteCount: number, at: number): Promise<void>;
  end(id: string, at: number): Promise<void>;
  /** Ends the logs that were open when the app was killed. */
  endAbandoned(): Promise<void>;
  /** Newest first. */
  list(connectionId: string): Promise<LogSession[]>;
  page(id: string, afterId: number, size: number): Promise<LogPage>;
  remove(id: string): Promise<void>;
}

/** Rows cross to and from SQLite as one JSON text, which costs far less than a value at a time. */
export function logStorage(database: Database): LogStorage {
  const { execute } = database;
  return {
    create: ({ id, connectionId, startedAt, byteCount }) =>
      execute(
        `INSERT INTO log_sessions (id, connection_id, started_at, written_at, row_count, byte_count)
         VALUES (?, ?, ?, ?, 0, ?)`,
        id,
        connectionId,
        startedAt,
        startedAt,
        byteCount,
      ),
    append: (id, rows, byteCount, at) =>
      database.transaction(async (db) => {
        await db.runAsync(
          `INSERT INTO log_rows (session_id, timestamp, register, alias, raw, value, error)
           SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
           FROM json_each(?)`,
          id,
          JSON.stringify(rows),
        );
        await db.runAsync(
          'UPDATE log_sessions SET row_count = row_count + ?, byte_count = byte_count + ?, written_at = ? WHERE id = ?',
          [rows.length, byteCount, at, id],
        );
      }),
    end: (id, at) => execute('UPDATE log_sessions SET ended_at = ? WHERE id = ?', at, id),
    endAbandoned: () => execute('UPDATE log_sessions SET ended_at = written_at WHERE ended_at IS NULL'),
    list: (connectionId) =>
      database.run((db) =>
        db.getAllAsync<LogSession>(
          `SELECT id, connection_id AS connectionId, started_at AS startedAt, ended_at AS endedAt,
             row_count AS rowCount, byte_count AS byteCount
           FROM log_sessions WHERE connection_id = ? ORDER BY rowid DESC`,
          connectionId,
        ),
      ),
    page: (id, afterId, size) =>
      database.run(async (db) => {
        const page = await db.getFirstAsync<{ json: string; lastId: number | null }>(
          `SELECT json_group_array(json_array(timestamp, register, alias, raw, value, error) ORDER BY id) AS json,
             max(id) AS lastId
           FROM (SELECT * FROM log_rows WHERE session_id = ? AND id > ? ORDER BY id LIMIT ?)`,
          [id, afterId, size],
        );
        return { rows: JSON.parse(page?.json ?? '[]') as LogRow[], lastId: page?.lastId ?? afterId };
      }),
    remove: (id) => execute('DELETE FROM log_sessions WHERE id = ?', id),
  };
}
