import type { ConnectionEdit } from '../../values/connections/connectionEdits';
import { useRoutes } from '../useRoutes';
import { useConnectionChanges } from './useConnectionChanges';
import { useSaveOnce } from './useSaveOnce';

/** `prepare` may ask first, and gives null if the user backs out. */
type SaveBlocks = (connectionId: string, prepare: () => Promise<ConnectionEdit | null>) => Promise<void>;

/** Saves found or imported blocks and returns to their table. After a failure the screen stays as it is. */
export function useSaveBlocks(): [isSaving: boolean, save: SaveBlocks] {
  const changes = useConnectionChanges();
  const navigation = useRoutes();
  const [isSaving, saveOnce] = useSaveOnce();
  const save: SaveBlocks = async (connectionId, prepare) => {
    const saved = await saveOnce(async () => {
      const edit = await prepare();
      return edit !== null && changes.edit(connectionId, edit);
    });
    if (saved && navigation.isFocused()) navigation.popTo('PollTable', { connectionId });
  };
  return [isSaving, save];
}
