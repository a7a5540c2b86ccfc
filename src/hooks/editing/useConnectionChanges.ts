import type { Connection, ConnectionContents, ConnectionSettings } from '../../types/model';
import type { ConnectionEdit } from '../../values/connections/connectionEdits';
import { useJobs } from '../useJobs';

/** Each rejects if the change could not be saved. */
export interface ConnectionChanges {
  add(settings: ConnectionSettings, contents?: ConnectionContents): Promise<Connection>;
  edit(id: string, edit: ConnectionEdit): Promise<Connection>;
  duplicate(id: string): Promise<Connection>;
  remove(id: string): Promise<void>;
}

export function useConnectionChanges(): ConnectionChanges {
  return useJobs().catalog;
}
