import { type ReactNode, useLayoutEffect, useState } from 'react';

import { colors } from '../../constants/colors';
import { useRoutes } from '../../hooks/useRoutes';
import type { Connection } from '../../types/model';
import { MenuSheet } from '../dialogs/MenuSheet';
import { RowButton } from '../ui/ListRow';
import { useWaysToAdd } from './useWaysToAdd';

/** Puts the table's menu in the app bar. */
export function TableMenu({ connection }: { connection: Connection }): ReactNode {
  const navigation = useRoutes();
  const ways = useWaysToAdd(connection);
  const [isOpen, setOpen] = useState(false);
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <RowButton
          icon="dots-vertical"
          label="Table menu"
          color={colors.onAccent}
          onPress={() => setOpen(true)}
        />
      ),
    });
  }, [navigation]);
  return (
    isOpen && (
      <MenuSheet title={connection.name} items={[ways.map, ways.explore]} onClose={() => setOpen(false)} />
    )
  );
}
