import { statSync } from 'node:fs';

import type { Database } from 'better-sqlite3';

import { newId } from '../../src/values/connections/newId';
import { expoSqlite } from '../standIns/expoSqlite';

/** The connection that the app opened last. */
export const sqlite = (): Database => [...expoSqlite.connections].at(-1) as Database;
export const walBytes = (): number => statSync(`${sqlite().name}-wal`).size;
export const diskBytes = (): number => statSync(sqlite().name).size + walBytes();

/** Puts a finished log straight into a database of any format, far faster than recording it. */
export function storeLog(database: Database, connectionId: string, rowCount: number): string {
  const id = newId();
  database
    .prepare(
      `INSERT INTO log_sessions (id, connection_id, started_at, written_at, ended_at, row_count, byte_count)
       VALUES (?, ?, 1, 2, 2, ?, 0)`,
    )
    .run(id, connectionId, rowCount);
  database
    .prepare(
      `WITH RECURSIVE counter (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counter WHERE n < ?)
       INSERT INTO log_rows (session_id, timestamp, register, alias, raw, value, error)
       SELECT ?, '2027-01-06T09:30:00.123+01:00', 'U1.HR' || (n % 1000), '', '0x04D2', n, '' FROM counter`,
    )
    .run(rowCount, id);
  database.pragma('wal_checkpoint(TRUNCATE)');
  return id;
}

/** Leaves every log as format 1 stored it. */
export function forgetMarks(): void {
  sqlite().exec('UPDATE log_rows SET mark = NULL');
}
