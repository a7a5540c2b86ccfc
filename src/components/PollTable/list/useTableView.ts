import { type RefObject, useCallback, useMemo, useState } from 'react';

import { useNotify } from '../../../hooks/useNotify';
import { usePreference } from '../../../hooks/usePreference';
import type { Block, Connection } from '../../../types/model';
import { filterRows, NO_FILTER, type RowFilter } from '../../../values/connections/rowFilter';
import { type Item, itemsOf, type Table } from './items';
import { useBlockInView } from './useBlockInView';

/** Which rows the table lists, and where it stands. None of it changes what is polled or logged. */
export interface TableView {
  table: RefObject<Table | null>;
  items: Item[];
  filter: RowFilter;
  /** The blocks that the filter leaves. */
  listed: Block[];
  /** Folded rows included. */
  matchCount: number;
  /** By block id. */
  folded: ReadonlySet<string>;
  isAllFolded: boolean;
  changeFilter(changes: Partial<RowFilter>): void;
  toggleFold(block: Block): void;
  toggleAllFolds(): void;
  follow(block: Block): void;
}

const NONE: ReadonlySet<string> = new Set();

function toggled(ids: ReadonlySet<string>, id: string): ReadonlySet<string> {
  const next = new Set(ids);
  return next.delete(id) ? next : next.add(id);
}

/** A search is for the moment, and "Named rows only" is remembered. */
function useFilter(connectionId: string): [RowFilter, (changes: Partial<RowFilter>) => void] {
  const [query, setQuery] = useState('');
  const [isNamedOnly, setNamedOnly] = usePreference({
    name: `named-rows-only:${connectionId}`,
    initial: false,
  });
  const change = useCallback(
    (changes: Partial<RowFilter>) => {
      if (changes.query !== undefined) setQuery(changes.query);
      if (changes.isNamedOnly !== undefined) setNamedOnly(changes.isNamedOnly);
    },
    [setNamedOnly],
  );
  return [useMemo(() => ({ query, isNamedOnly }), [query, isNamedOnly]), change];
}

export function useTableView({ id, blocks, units }: Connection): TableView {
  const notify = useNotify();
  const [filter, setFilter] = useFilter(id);
  // A search has folds of its own: it starts with every match in view, and leaves the table as it was.
  const tableFolds = useState(NONE);
  const [searchFolds, setSearchFolds] = useState(NONE);
  const [folded, setFolded] = filter.query.trim() === '' ? tableFolds : [searchFolds, setSearchFolds];

  const sections = useMemo(() => filterRows({ blocks, units }, filter), [blocks, units, filter]);
  const items = useMemo(() => itemsOf(sections, folded), [sections, folded]);
  const uncover = useCallback(() => {
    setFilter(NO_FILTER);
    notify('info', 'Filter cleared to show what was added');
  }, [setFilter, notify]);
  const [table, follow] = useBlockInView(blocks, items, uncover);
  const isAllFolded = sections.every(({ block }) => folded.has(block.id));

  return {
    table,
    items,
    filter,
    listed: sections.map(({ block }) => block),
    matchCount: sections.reduce((sum, { rows }) => sum + rows.length, 0),
    folded,
    isAllFolded,
    follow,
    changeFilter(changes) {
      setFilter(changes);
      setSearchFolds(NONE);
      table.current?.scrollToTop({ animated: false });
    },
    toggleFold: useCallback(
      (block) => {
        follow(block);
        setFolded((ids) => toggled(ids, block.id));
      },
      [follow, setFolded],
    ),
    toggleAllFolds() {
      setFolded(isAllFolded ? NONE : new Set(blocks.map((block) => block.id)));
      table.current?.scrollToTop({ animated: false });
    },
  };
}
