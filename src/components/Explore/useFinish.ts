import { useState } from 'react';

import { useAttempt } from '../../hooks/useAttempt';
import { useConnectionChanges } from '../../hooks/useConnectionChanges';
import { useRoutes } from '../../hooks/useRoutes';
import type { ConnectionEdit } from '../../values/connections/connectionEdits';

/** Saves the blocks and returns to the table. After a failure the findings stay on the screen. */
export function useFinish(
  connectionId: string,
): [isSaving: boolean, finish: (edit: ConnectionEdit) => Promise<void>] {
  const changes = useConnectionChanges();
  const attempt = useAttempt();
  const routes = useRoutes();
  const [isSaving, setSaving] = useState(false);
  const finish = async (edit: ConnectionEdit): Promise<void> => {
    setSaving(true);
    if (!(await attempt('save the blocks', () => changes.edit(connectionId, edit)))) setSaving(false);
    else if (routes.isFocused()) routes.goBack();
  };
  return [isSaving, finish];
}
