import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useRoutes } from '../../hooks/useRoutes';
import type { Block, Connection } from '../../types/model';
import { unitSettings } from '../../values/connections/units';
import type { Row } from '../../values/registers/rows';
import { useBackStep } from '../dialogs/useBackStep';
import { layout } from '../ui/textStyles';
import { useWriteSheet } from '../WriteSheet/useWriteSheet';
import { BlockHeader } from './blocks/BlockHeader';
import { useBlockMenu } from './blocks/useBlockMenu';
import { FilterBar } from './FilterBar';
import { PollHead } from './head/PollHead';
import { RowList } from './list/RowList';
import { useTableView } from './list/useTableView';
import { NoBlocks } from './NoBlocks';
import { NoMatch } from './NoMatch';
import { PollActions } from './PollActions';
import { RegisterRow } from './rows/RegisterRow';
import { TableMenu } from './TableMenu';

export function PollTable({ connection }: { connection: Connection }): ReactNode {
  const navigation = useRoutes();
  const { id: connectionId, blocks } = connection;
  const view = useTableView(connection);
  const { table, items, filter, folded, toggleFold, changeFilter } = view;
  const [isSearching, setSearching] = useState(false);
  const [blockMenu, openBlockMenu] = useBlockMenu(connection, view);
  const [writeSheet, openWriteSheet] = useWriteSheet(connectionId);

  const toggleSearch = (): void => {
    if (filter.query !== '') changeFilter({ query: '' });
    setSearching(!isSearching);
  };
  useBackStep({ stepBack: isSearching ? toggleSearch : undefined });
  const openDetail = useCallback(
    ({ block, address }: Row) =>
      navigation.navigate('RegisterDetail', { connectionId, blockId: block.id, address, ...filter }),
    [navigation, connectionId, filter],
  );
  const renderRow = useCallback(
    (row: Row) => (
      <RegisterRow
        connectionId={connection.id}
        row={row}
        isOff={unitSettings(connection, row.block.unitId).isOff}
        onOpen={openDetail}
        onWrite={openWriteSheet}
      />
    ),
    [connection, openDetail, openWriteSheet],
  );
  const renderHeading = useCallback(
    (block: Block) => (
      <BlockHeader
        connection={connection}
        block={block}
        isFolded={folded.has(block.id)}
        onFold={toggleFold}
        onMenu={openBlockMenu}
      />
    ),
    [connection, folded, toggleFold, openBlockMenu],
  );

  // On a short screen the head scrolls away to leave room for the rows.
  const isHeadFixed = !useIsShortScreen();
  // There, or above the keyboard, it would leave no room for the matches of a search.
  const isCramped = useIsKeyboardOpen() || (!isHeadFixed && filter.query !== '');
  const head = (
    <View style={isSearching && isCramped && styles.hidden}>
      <PollHead connection={connection} />
    </View>
  );
  return (
    <View style={layout.fill}>
      <FilterBar blocks={blocks} view={view} isSearching={isSearching} />
      {isHeadFixed && head}
      <RowList
        table={table}
        items={items}
        head={isHeadFixed ? null : head}
        empty={blocks.length === 0 ? <NoBlocks connection={connection} /> : <NoMatch view={view} />}
        renderHeading={renderHeading}
        renderRow={renderRow}
      />
      <PollActions connection={connection} />
      <TableMenu
        connection={connection}
        view={view}
        isSearching={isSearching}
        onToggleSearch={toggleSearch}
      />
      {blockMenu}
      {writeSheet}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
