import { useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import type { Poll } from '../../reducers/polls';
import { type AppState, selectPoll } from '../../reducers/store';
import type { Row } from '../../values/registers/rows';
import { showSample } from '../../values/registers/series';
import { NO_VALUE } from '../../values/registers/shownValue';
import type { PacedStore, RedrawKind } from './redrawPace';

/** Like `usePoll`, for what changes with every reply. `pick` returns a primitive or a part of the store. */
export function usePacedPoll<T>(connectionId: string, kind: RedrawKind, pick: (poll: Poll) => T): T {
  const store = useStore<AppState>() as PacedStore;
  return useSyncExternalStore(store.paced[kind], () => pick(selectPoll(store.getState(), connectionId)));
}

/** A row's last good value, with its unit or name. */
export function useShownValue(connectionId: string, row: Row): string {
  return usePacedPoll(connectionId, 'numbers', ({ feeds }) => {
    const sample = feeds[row.block.id]?.lastGood;
    return sample ? showSample(row, sample) : NO_VALUE;
  });
}
