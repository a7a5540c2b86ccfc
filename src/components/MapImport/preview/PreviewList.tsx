import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../../constants/metrics';
import { useIsKeyboardOpen } from '../../../hooks/useIsKeyboardOpen';
import type { MapPreview, PreviewRow } from '../../../maps/import/preview';
import type { SkippedRow } from '../../../maps/tables/sheet';
import { FORM_SCROLLING } from '../../forms/Fields';
import { FormScroll } from '../../forms/FormScroll';
import { SearchField } from '../../forms/SearchField';
import { Action } from '../../ui/Action';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Tabs } from '../../ui/Tabs';
import { TickRow } from '../../ui/TickRow';
import { SkippedLine } from '../SkippedLine';
import { describeValue, placeOf, searchPreview } from './previewText';

interface Props {
  preview: MapPreview;
  unticked: ReadonlySet<number>;
  onChange(unticked: ReadonlySet<number>): void;
  /** Above the rows. */
  children: ReactNode;
}

export function PreviewList({ preview, unticked, onChange, children }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const [isInSearch, setInSearch] = useState(false);
  const [showsSkipped, setShowsSkipped] = useState(preview.rows.length === 0);
  const sought = useDeferredValue(search);
  const found = useMemo(() => searchPreview(preview, sought), [preview, sought]);
  const isAllTicked = useMemo(() => !found.rows.some(({ line }) => unticked.has(line)), [found, unticked]);
  const tabs = [`Values: ${found.rows.length}`, `Skipped: ${found.skipped.length}`];

  const tick = (rows: PreviewRow[], isTicked: boolean): void => {
    const lines = new Set(unticked);
    for (const { line } of rows) lines[isTicked ? 'delete' : 'add'](line);
    onChange(lines);
  };
  // Under the fields, the keyboard would cover the matches.
  const isTyping = useIsKeyboardOpen() && isInSearch;
  const head = (
    <>
      <View style={isTyping && styles.hidden}>{children}</View>
      <View style={styles.search}>
        <View style={styles.field} onFocus={() => setInSearch(true)} onBlur={() => setInSearch(false)}>
          <SearchField label="Name or address" value={search} onChange={setSearch} />
        </View>
        <Action
          label={isAllTicked ? 'Untick all' : 'Tick all'}
          disabled={showsSkipped || found.rows.length === 0}
          onPress={() => tick(found.rows, !isAllTicked)}
        />
      </View>
      <Tabs
        labels={tabs}
        selected={tabs[showsSkipped ? 1 : 0]}
        onSelect={(tab) => setShowsSkipped(tab === tabs[1])}
      />
    </>
  );

  return (
    <List<PreviewRow | SkippedRow>
      {...FORM_SCROLLING}
      testID="map rows"
      renderScrollComponent={FormScroll}
      // It would hold a row in place through a search, and so scroll the search field away.
      maintainVisibleContentPosition={{ disabled: true }}
      data={showsSkipped ? found.skipped : found.rows}
      renderItem={({ item }) =>
        'value' in item ? (
          <TickRow
            title={item.value.settings.alias || placeOf(item.value)}
            detail={describeValue(item.value)}
            ticked={!unticked.has(item.line)}
            onPress={() => tick([item], unticked.has(item.line))}
          />
        ) : (
          <SkippedLine row={item} />
        )
      }
      ListHeaderComponent={head}
      ListEmptyComponent={
        sought ? (
          <EmptyState
            icon="magnify-close"
            title="No row matches"
            advice="Try part of a name, or an address."
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.small,
    paddingHorizontal: space.side,
    paddingTop: space.small,
  },
  hidden: { display: 'none' },
  field: { flexGrow: 1, flexBasis: 180 },
});
