import type { Database } from './database';

export interface PreferenceStorage {
  /** By name. */
  load(): Promise<Record<string, unknown>>;
  save(name: string, value: unknown): Promise<void>;
}

export function preferenceStorage(database: Database): PreferenceStorage {
  return {
    async load() {
      const saved = await database.run((db) =>
        db.getAllAsync<{ name: string; json: string }>('SELECT name, json FROM preferences'),
      );
      return Object.fromEntries(saved.map(({ name, json }) => [name, JSON.parse(json)]));
    },
    save: (name, value) =>
      database.execute('REPLACE INTO preferences VALUES (?, ?)', name, JSON.stringify(value)),
  };
}
