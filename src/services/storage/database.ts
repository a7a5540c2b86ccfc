import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { errorText } from '../errorText';
import { serialQueue } from '../serialQueue';
import { MIGRATIONS } from './migrations';

const DATABASE_NAME = 'modbus.db';

/** Until the write-ahead log has been copied into the file, a full disk gives nothing back. So it stays short. */
const CHECKPOINT_PAGES = 200;

/**
 * One connection behind one queue. The library's transactions take in any query that runs beside
 * them, and its exclusive ones use a second connection on which deletes do not cascade.
 */
export interface Database {
  run<T>(work: (db: SQLiteDatabase) => Promise<T>): Promise<T>;
  execute(sql: string, ...values: (string | number)[]): Promise<void>;
  transaction(work: (db: SQLiteDatabase) => Promise<void>): Promise<void>;
  /** Gives the space of erased rows and of the write-ahead log back to the phone. */
  releaseSpace(): Promise<void>;
}

/** On a full disk this can fail, which loses nothing. */
function releaseSpace(db: SQLiteDatabase): Promise<void> {
  return db.execAsync('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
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
  // Auto-vacuum lets the file shrink. Setting it is a write, which a full disk would refuse at each start.
  if (version === 0) await db.execAsync('PRAGMA auto_vacuum = FULL');
  await db.execAsync(
    `PRAGMA journal_mode = WAL; PRAGMA wal_autocheckpoint = ${CHECKPOINT_PAGES};
     PRAGMA synchronous = NORMAL; PRAGMA temp_store = MEMORY; PRAGMA foreign_keys = ON`,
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
    releaseSpace: () => enqueue(() => releaseSpace(db)),
  };
}
