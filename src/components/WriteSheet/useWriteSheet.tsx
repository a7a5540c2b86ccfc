import { type ReactNode, useCallback, useState } from 'react';
import { Portal } from 'react-native-paper';
import { useStore } from 'react-redux';

import { useNotify } from '../../hooks/useNotify';
import { type AppState, selectConnection } from '../../reducers/store';
import { hideToast } from '../../services/toast';
import type { Connection } from '../../types/model';
import { isWritable, type Row } from '../../values/registers/rows';
import type { BitGoal } from '../../values/writes/bitWrite';
import { whyNotWritable } from '../../values/writes/writePlan';
import { BitWriteSheet } from './BitWriteSheet';
import { WriteSheet } from './WriteSheet';

/** With a goal it writes that one bit. */
type Open = (row: Row, goal?: BitGoal) => void;

/** The sheet works on the connection and row as they were when it opened. */
export function useWriteSheet(connectionId: string): [sheet: ReactNode, open: Open] {
  const store = useStore<AppState>();
  const notify = useNotify();
  const [subject, setSubject] = useState<{ connection: Connection; row: Row; goal?: BitGoal } | null>(null);

  const open = useCallback<Open>(
    (row, goal) => {
      const connection = selectConnection(store.getState(), connectionId);
      if (!connection || !isWritable(row)) return notify('info', whyNotWritable(row));
      // The last write's result must not pass for this one's.
      hideToast();
      setSubject({ connection, row, goal });
    },
    [store, notify, connectionId],
  );
  const close = (): void => setSubject(null);
  const sheet = subject && (
    <Portal>
      {subject.goal ? (
        <BitWriteSheet {...subject} goal={subject.goal} onClose={close} />
      ) : (
        <WriteSheet {...subject} onClose={close} />
      )}
    </Portal>
  );
  return [sheet, open];
}
