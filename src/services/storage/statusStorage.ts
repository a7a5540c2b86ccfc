import type { LastStatus } from '../../types/model';
import type { Database } from './database';

/** Apart from the settings, as a status changes without the user. */
export interface StatusStorage {
  load(): Promise<{ id: string; lastStatus: LastStatus }[]>;
  save(connectionId: string, status: LastStatus): Promise<void>;
}

export function statusStorage(database: Database): StatusStorage {
  return {
    load: () =>
      database.run((db) =>
        db.getAllAsync('SELECT connection_id AS id, status AS lastStatus FROM last_statuses'),
      ),
    save: (connectionId, status) =>
      database.execute('REPLACE INTO last_statuses VALUES (?, ?)', connectionId, status),
  };
}
