import type { SQLiteDatabase } from 'expo-sqlite';

import type { Database } from './database';

/** Usually half a megabyte of write-ahead log. */
export const SWEEP_ROWS = 4096;
const SHRINK_FACTOR = 8;

const DELETED_LOGS = `log_sessions
  WHERE deleted OR connection_id IN (SELECT id FROM connections WHERE deleted)`;

/** Newest first: those rows lie nearest the end of the file, so fewer pages move to close the gap. */
async function erase(db: SQLiteDatabase, rowLimit: number): Promise<void> {
  const log = await db.getFirstAsync<{ id: string }>(
    `SELECT id FROM ${DELETED_LOGS} ORDER BY rowid DESC LIMIT 1`,
  );
  if (log) {
    const { changes } = await db.runAsync(
      'DELETE FROM log_rows WHERE id IN (SELECT id FROM log_rows WHERE session_id = ? ORDER BY id DESC LIMIT ?)',
      [log.id, rowLimit],
    );
    if (changes < rowLimit) await db.runAsync('DELETE FROM log_sessions WHERE id = ?', log.id);
    else await db.runAsync('UPDATE log_sessions SET row_count = row_count - ? WHERE id = ?', changes, log.id);
  }
  await db.runAsync(
    `DELETE FROM preferences WHERE EXISTS
       (SELECT 1 FROM connections WHERE deleted AND instr(preferences.name || ':', ':' || id || ':'))`,
  );
  await db.runAsync(
    'DELETE FROM connections WHERE deleted AND id NOT IN (SELECT connection_id FROM log_sessions)',
  );
}

/** Long rows, or rows strewn among another log's, can need more room than the disk has left. */
async function eraseWhatFits(database: Database, rowLimit: number): Promise<void> {
  try {
    await database.transaction((db) => erase(db, rowLimit)).finally(database.releaseSpace);
  } catch (error) {
    if (rowLimit === 1) throw error;
    await eraseWhatFits(database, Math.ceil(rowLimit / SHRINK_FACTOR));
  }
}

export async function sweep(database: Database): Promise<number | null> {
  await eraseWhatFits(database, SWEEP_ROWS);
  const left = await database.run((db) =>
    db.getFirstAsync<{ rowCount: number | null }>(`SELECT sum(row_count) AS rowCount FROM ${DELETED_LOGS}`),
  );
  return left?.rowCount ?? null;
}
