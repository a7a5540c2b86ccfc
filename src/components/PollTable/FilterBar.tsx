import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/metrics';
import type { Block } from '../../types/model';
import { countText } from '../../values/numbers/counts';
import { rowsOf } from '../../values/registers/rows';
import { SearchField } from '../forms/SearchField';
import { TickRow } from '../ui/TickRow';
import type { TableView } from './list/useTableView';

interface Props {
  blocks: Block[];
  view: TableView;
  isSearching: boolean;
}

/** Stays in view for as long as a filter may hide a row. */
export function FilterBar({ blocks, view, isSearching }: Props): ReactNode {
  const { filter, matchCount, changeFilter } = view;
  if (!isSearching && !filter.isNamedOnly) return null;
  const hiddenCount = blocks.reduce((sum, block) => sum + rowsOf(block).length, 0) - matchCount;
  return (
    <View>
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label="Alias or address"
            value={filter.query}
            onChange={(query) => changeFilter({ query })}
          />
        </View>
      )}
      <TickRow
        title="Named rows only"
        detail={`${countText(matchCount, 'row')} shown, ${countText(hiddenCount, 'row')} hidden`}
        ticked={filter.isNamedOnly}
        onPress={() => changeFilter({ isNamedOnly: !filter.isNamedOnly })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.small, paddingTop: space.tight } });
