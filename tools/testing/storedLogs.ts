import { statSync } from 'node:fs';

import type { Database } from 'better-sqlite3';

import { newId } from '../../src/values/connections/newId';

export const walBytes = ({ name }: Database): number => statSync(`${name}-wal`).size;
export const diskBytes = (sqlite: Database): number => statSync(sqlite.name).size + walBytes(sqlite);

/** Puts a finished log straight into a database of any format, far faster than recording it. */
export function storeLog(sqlite: Database, connectionId: string, rowCount: number): string {
  const id = newId();
  sqlite
    .prepare(
      `INSERT INTO log_sessions (id, connection_id, started_at, written_at, ended_at, row_count, byte_count)
       VALUES (?, ?, 1, 2, 2, ?, 0)`,
    )
    .run(id, connectionId, rowCount);
  sqlite
    .prepare(
      `WITH RECURSIVE counter (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counter WHERE n < ?)
       INSERT INTO log_rows (session_id, timestamp, register, alias, raw, value, error)
       SELECT ?, '2027-01-06T09:30:00.123+01:00', 'U1.HR' || (n % 1000), '', '0x04D2', n, '' FROM counter`,
    )
    .run(rowCount, id);
  sqlite.pragma('wal_checkpoint(TRUNCATE)');
  return id;
}
