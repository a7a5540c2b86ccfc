import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useRoutes } from '../../hooks/useRoutes';
import type { Block, Connection } from '../../types/model';
import { type Row, rowsOf } from '../../values/registers/rows';
import { useQuestion } from '../dialogs/useQuestion';
import { List } from '../ui/List';
import { layout } from '../ui/textStyles';
import { useWriteSheet } from '../WriteSheet/useWriteSheet';
import { BlockHeader } from './BlockHeader';
import { BlockMenu } from './BlockMenu';
import { NoBlocks } from './NoBlocks';
import { PollActions } from './PollActions';
import { PollHead } from './PollHead';
import { RegisterRow } from './RegisterRow';
import { TableMenu } from './TableMenu';
import { useBlockInView } from './useBlockInView';

type Item = Block | Row;

/** The list would otherwise follow its top row when blocks change places. */
const KEEP_OFFSET = { disabled: true };

const isRow = (item: Item): item is Row => 'block' in item;
const keyOf = (item: Item): string => (isRow(item) ? `${item.block.id}:${item.address}` : item.id);
const typeOf = (item: Item): string => (isRow(item) ? 'row' : 'header');

export function PollTable({ connection }: { connection: Connection }): ReactNode {
  const navigation = useRoutes();
  const { id: connectionId, blocks } = connection;
  const { type } = connection.target;
  const items = useMemo(() => blocks.flatMap((block): Item[] => [block, ...rowsOf(block)]), [blocks]);
  const [table, follow] = useBlockInView(blocks, items);
  const [menuFor, setMenuFor] = useState<Block | null>(null);
  const [question, ask] = useQuestion();
  const [writeSheet, openWriteSheet] = useWriteSheet(connectionId);

  const openDetail = useCallback(
    ({ block, address }: Row) =>
      navigation.navigate('RegisterDetail', { connectionId, blockId: block.id, address }),
    [navigation, connectionId],
  );
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item }) =>
      isRow(item) ? (
        <RegisterRow connectionId={connectionId} row={item} onOpen={openDetail} onWrite={openWriteSheet} />
      ) : (
        <BlockHeader connectionId={connectionId} type={type} block={item} onMenu={setMenuFor} />
      ),
    [connectionId, type, openDetail, openWriteSheet],
  );

  const head = <PollHead connection={connection} />;
  // On a short screen the head scrolls away to leave room for the rows.
  const isHeadFixed = !useIsShortScreen();
  return (
    <View style={layout.fill}>
      {isHeadFixed && head}
      <List
        ref={table}
        maintainVisibleContentPosition={KEEP_OFFSET}
        testID="registers"
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        ListHeaderComponent={isHeadFixed ? null : head}
        ListEmptyComponent={<NoBlocks connection={connection} />}
      />
      <PollActions connection={connection} />
      <TableMenu connection={connection} />
      {menuFor && (
        <BlockMenu
          connection={connection}
          block={menuFor}
          ask={ask}
          onMove={follow}
          onClose={() => setMenuFor(null)}
        />
      )}
      {writeSheet}
      {question}
    </View>
  );
}
