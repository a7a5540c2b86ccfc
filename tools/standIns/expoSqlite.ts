import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';

type Value = string | number | bigint | null;

class NativeStatement {
  statement: Sqlite.Statement<Value[], Value[]> | null = null;
  private rows: Value[][] = [];

  async runAsync(_database: unknown, params: Record<string, Value>): Promise<object> {
    await nextTurn();
    const statement = this.statement as Sqlite.Statement<Value[], Value[]>;
    // Android binds every whole number as an integer.
    const values = Object.values(params).map((value) =>
      Number.isInteger(value) ? BigInt(value as number) : value,
    );
    if (!statement.reader) {
      const { changes, lastInsertRowid } = statement.run(...values);
      return { changes, lastInsertRowId: Number(lastInsertRowid), firstRowValues: [] };
    }
    this.rows = statement.raw().all(...values);
    return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
  }

  async stepAsync(): Promise<Value[] | null> {
    return this.rows.shift() ?? null;
  }

  async getAllAsync(): Promise<Value[][]> {
    return this.rows.splice(0);
  }

  async getColumnNamesAsync(): Promise<string[]> {
    return this.statement?.reader ? this.statement.columns().map(({ name }) => name) : [];
  }

  async finalizeAsync(): Promise<void> {
    this.statement = null;
  }
}

function connect(path: string): Sqlite.Database {
  const sqlite = new Sqlite(path);
  // better-sqlite3 switches them on; the phone's build does not.
  sqlite.pragma('foreign_keys = OFF');
  expoSqlite.connections.add(sqlite);
  return sqlite;
}

const wrapperCounts = new WeakMap<Sqlite.Database, number>();

function countWrappers(sqlite: Sqlite.Database, change: number): number {
  const count = (wrapperCounts.get(sqlite) ?? 0) + change;
  wrapperCounts.set(sqlite, count);
  return count;
}

/** Every open of one file wraps the same connection. */
class NativeDatabase {
  readonly sqlite: Sqlite.Database;

  constructor(path: string) {
    this.sqlite = [...expoSqlite.connections].find(({ name }) => name === path) ?? connect(path);
    countWrappers(this.sqlite, 1);
  }

  async initAsync(): Promise<void> {}

  async execAsync(source: string): Promise<void> {
    await nextTurn();
    this.sqlite.exec(source);
  }

  async prepareAsync(target: NativeStatement, source: string): Promise<NativeStatement> {
    target.statement = this.sqlite.prepare(source);
    return target;
  }

  async closeAsync(): Promise<void> {
    if (countWrappers(this.sqlite, -1) > 0) return;
    this.sqlite.close();
    expoSqlite.connections.delete(this.sqlite);
  }
}

/** The native half of expo-sqlite, over real SQLite files. */
export const expoSqlite = {
  defaultDatabaseDirectory: '',
  connections: new Set<Sqlite.Database>(),
  NativeDatabase,
  NativeStatement,
  /** On Android, collecting the wrapper of an earlier open destroys the connection under the later one. */
  collectEarlierWrappers(): void {
    for (const sqlite of expoSqlite.connections) if (countWrappers(sqlite, 0) > 1) sqlite.close();
  },
  async ensureDatabasePathExistsAsync(path: string): Promise<void> {
    mkdirSync(dirname(path), { recursive: true });
  },
};
