import { type ReactNode, useCallback, useState } from 'react';
import { Portal } from 'react-native-paper';
import { useStore } from 'react-redux';

import { useNotify } from '../../hooks/useNotify';
import { type AppState, selectConnection } from '../../reducers/store';
import { hideToast } from '../../services/toast';
import type { Connection } from '../../types/model';
import { TABLES } from '../../values/registers/addressing';
import { isWritable, type Row, whyNoValue } from '../../values/registers/rows';
import { WriteSheet } from './WriteSheet';

/** The sheet works on the connection and row as they were when it opened. */
export function useWriteSheet(connectionId: string): [sheet: ReactNode, open: (row: Row) => void] {
  const store = useStore<AppState>();
  const notify = useNotify();
  const [subject, setSubject] = useState<{ connection: Connection; row: Row } | null>(null);

  const open = useCallback(
    (row: Row) => {
      const connection = selectConnection(store.getState(), connectionId);
      const { name, writable } = TABLES[row.block.functionCode];
      if (!connection || !isWritable(row))
        return notify('info', writable ? whyNoValue(row) : `${name} are read-only`);
      // The last write's result must not pass for this one's.
      hideToast();
      setSubject({ connection, row });
    },
    [store, notify, connectionId],
  );
  const sheet = subject && (
    <Portal>
      <WriteSheet {...subject} onClose={() => setSubject(null)} />
    </Portal>
  );
  return [sheet, open];
}
