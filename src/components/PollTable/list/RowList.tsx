import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useCallback, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Block } from '../../../types/model';
import type { Row } from '../../../values/registers/rows';
import { List } from '../../ui/List';
import { isRow, type Item, keyOf, type Table, typeOf } from './items';
import { StuckHeading } from './StuckHeading';

/** The list would otherwise follow its top row when blocks change places. */
const KEEP_OFFSET = { disabled: true };

interface Props {
  table: RefObject<Table | null>;
  items: Item[];
  head: ReactElement | null;
  empty: ReactElement;
  renderHeading(block: Block): ReactElement;
  renderRow(row: Row): ReactElement;
}

export function RowList({ table, items, head, empty, renderHeading, renderRow }: Props): ReactNode {
  const stuckHeading = useRef<() => void>(null);
  const placeHeading = useCallback(() => stuckHeading.current?.(), []);
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item }) => (isRow(item) ? renderRow(item) : renderHeading(item)),
    [renderRow, renderHeading],
  );
  return (
    <View style={styles.frame}>
      <StuckHeading ref={stuckHeading} table={table} items={items} renderHeading={renderHeading} />
      <List
        ref={table}
        maintainVisibleContentPosition={KEEP_OFFSET}
        testID="registers"
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        onScroll={placeHeading}
        onCommitLayoutEffect={placeHeading}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        ListHeaderComponent={head}
        ListEmptyComponent={empty}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
