import type { ReactNode } from 'react';

import { NO_FILTER } from '../../values/connections/rowFilter';
import { Action } from '../ui/Action';
import { EmptyState } from '../ui/EmptyState';
import type { TableView } from './list/useTableView';

export function NoMatch({ view: { filter, changeFilter } }: { view: TableView }): ReactNode {
  const words =
    filter.query.trim() === ''
      ? { title: 'No row has an alias', advice: 'Show all rows, and tap one to name it.' }
      : {
          title: filter.isNamedOnly ? 'No named row matches' : 'No row matches',
          advice: 'Try part of an alias, or a whole address such as 10 or 40011.',
        };
  return (
    <EmptyState icon="table-search" {...words}>
      <Action label="Show all rows" onPress={() => changeFilter(NO_FILTER)} />
    </EmptyState>
  );
}
