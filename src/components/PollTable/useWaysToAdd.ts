import { MAX_BLOCKS } from '../../constants/limits';
import { useNotify } from '../../hooks/useNotify';
import { useRoutes } from '../../hooks/useRoutes';
import type { Connection } from '../../types/model';
import { TOO_MANY_BLOCKS } from '../../values/connections/connectionEdits';
import type { MenuItem } from '../dialogs/MenuSheet';

/** The three ways in which a table gets its blocks. */
export function useWaysToAdd(connection: Connection): Record<'block' | 'map' | 'explore', MenuItem> {
  const navigation = useRoutes();
  const notify = useNotify();
  const params = { connectionId: connection.id };
  const addBlock = (): void => {
    if (connection.blocks.length < MAX_BLOCKS) navigation.navigate('BlockEditor', params);
    else notify('error', TOO_MANY_BLOCKS);
  };
  return {
    block: { label: 'Add block', icon: 'plus', run: addBlock },
    map: {
      label: 'Import a map',
      icon: 'file-import-outline',
      run: () => navigation.navigate('MapImport', params),
    },
    explore: {
      label: 'Explore the device',
      icon: 'compass-outline',
      run: () => navigation.navigate('Explore', params),
    },
  };
}
