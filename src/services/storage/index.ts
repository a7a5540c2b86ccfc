import { type ConnectionStorage, connectionStorage } from './connectionStorage';
import { openDatabase } from './database';
import { openLogInbox } from './logBacklog';
import { type LogStorage, logStorage } from './logStorage';
import { type PreferenceStorage, preferenceStorage } from './preferenceStorage';
import { type StatusStorage, statusStorage } from './statusStorage';

export interface StorageServices {
  connections: ConnectionStorage;
  statuses: StatusStorage;
  preferences: PreferenceStorage;
  logs: LogStorage;
}

export async function openStorage(): Promise<StorageServices> {
  const database = await openDatabase();
  await openLogInbox(database);
  return {
    connections: connectionStorage(database),
    statuses: statusStorage(database),
    preferences: preferenceStorage(database),
    logs: logStorage(database),
  };
}
