import { useRef } from 'react';

import { useAttempt } from '../../hooks/useAttempt';
import { useConnectionChanges } from '../../hooks/useConnectionChanges';
import { useRoutes } from '../../hooks/useRoutes';
import { addContents } from '../../maps/addContents';
import type { Connection, ConnectionContents, ConnectionSettings } from '../../types/model';

type Finish = (contents: ConnectionContents, known: Partial<ConnectionSettings>) => Promise<void>;

/** Adds the blocks to the connection, once. Without one, opens the editor with what is `known`. */
export function useFinish(connection: Connection | undefined): Finish {
  const navigation = useRoutes();
  const changes = useConnectionChanges();
  const attempt = useAttempt();
  const isTaken = useRef(false);
  return async (contents, known) => {
    if (!connection)
      return navigation.navigate('ConnectionEditor', { type: known.target?.type ?? 'tcp', known, contents });
    if (isTaken.current) return;
    isTaken.current = true;
    isTaken.current = await attempt('import', () => changes.edit(connection.id, addContents(contents)));
    if (isTaken.current) navigation.popTo('PollTable', { connectionId: connection.id });
  };
}
