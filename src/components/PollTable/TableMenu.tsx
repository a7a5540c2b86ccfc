import { type ReactNode, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { useRoutes } from '../../hooks/useRoutes';
import type { Connection } from '../../types/model';
import { type MenuItem, MenuSheet } from '../dialogs/MenuSheet';
import { RowButton } from '../ui/ListRow';
import type { TableView } from './list/useTableView';
import { useWaysToAdd } from './useWaysToAdd';

interface Props {
  connection: Connection;
  view: TableView;
  isSearching: boolean;
  onToggleSearch(): void;
}

/** Puts the table's search button and menu in the app bar. */
export function TableMenu({ connection, view, isSearching, onToggleSearch }: Props): ReactNode {
  const navigation = useRoutes();
  const ways = useWaysToAdd(connection);
  const [isOpen, setOpen] = useState(false);
  const hasBlocks = connection.blocks.length > 0;
  const toggleSearch = useEffectEvent(onToggleSearch);

  useLayoutEffect(() => {
    const open = (): void => {
      Keyboard.dismiss();
      setOpen(true);
    };
    navigation.setOptions({
      headerRight: () => (
        <View style={styles.buttons}>
          {(hasBlocks || isSearching) && (
            <RowButton
              icon={isSearching ? 'magnify-close' : 'magnify'}
              label={isSearching ? 'Close search' : 'Search'}
              color={colors.onAccent}
              onPress={() => toggleSearch()}
            />
          )}
          <RowButton icon="dots-vertical" label="Table menu" color={colors.onAccent} onPress={open} />
        </View>
      ),
    });
  }, [navigation, hasBlocks, isSearching]);
  if (!isOpen) return null;

  const { isNamedOnly } = view.filter;
  const items: (MenuItem | false)[] = [
    ways.map,
    ways.explore,
    hasBlocks && {
      label: isNamedOnly ? 'Unnamed rows too' : 'Named rows only',
      icon: isNamedOnly ? 'filter-off-outline' : 'filter-outline',
      run: () => view.changeFilter({ isNamedOnly: !isNamedOnly }),
    },
    view.matchCount > 0 && {
      label: view.isAllFolded ? 'Unfold all' : 'Fold all',
      icon: view.isAllFolded ? 'unfold-more-horizontal' : 'unfold-less-horizontal',
      run: view.toggleAllFolds,
    },
  ];
  return (
    <MenuSheet
      title={connection.name}
      items={items.filter((item) => item !== false)}
      onClose={() => setOpen(false)}
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
