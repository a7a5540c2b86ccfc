import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { errorText } from '../errorText';
import { serialQueue } from '../serialQueue';
import { MIGRATIONS } from './migrations';

const DATABASE_NAME = 'modbus.db';

/**
 * One connection behind one queue. The library's transactions take in any query that runs beside
 * them, and its exclusive ones use a second connection on which deletes do not cascade.
 */
export interface Database {
  run<T>(work: (db: SQLiteDatabase) => Promise<T>): Promise<T>;
  execute(sql: string, ...values: (string | number)[]): Promise<void>;
  transaction(work: (db: SQLiteDatabase) => Promise<void>): Promise<void>;
}

async function inTransaction(db: SQLiteDatabase, work: () => Promise<void>): Promise<void> {
  await db.execAsync('BEGIN');
  try {
    await work();
    await db.execAsync('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back already. The library's own helper would then report
    // the failed ROLLBACK in place of the cause.
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function prepare(db: SQLiteDatabase): Promise<void> {
  const version =
    (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error('It was saved by a newer version of this app. Update the app to open it.');
  }
  // Auto-vacuum gives a deleted log's space back to the phone.
  await db.execAsync(
    'PRAGMA auto_vacuum = FULL; PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON',
  );
  for (let step = version; step < MIGRATIONS.length; step++) {
    await inTransaction(db, () => db.execAsync(`${MIGRATIONS[step]} PRAGMA user_version = ${step + 1}`));
  }
}

/** Never deletes or replaces a file that it cannot read. */
export async function openDatabase(): Promise<Database> {
  let opened: SQLiteDatabase | null = null;
  try {
    opened = await openDatabaseAsync(DATABASE_NAME);
    await prepare(opened);
  } catch (error) {
    await opened?.closeAsync().catch(() => undefined);
    throw new Error(`Your saved data cannot be opened, and has been left as it is. ${errorText(error)}`);
  }
  const db = opened;
  const enqueue = serialQueue();
  return {
    run: (work) => enqueue(() => work(db)),
    execute: (sql, ...values) => enqueue(async () => void (await db.runAsync(sql, values))),
    transaction: (work) => enqueue(() => inTransaction(db, () => work(db))),
  };
}
