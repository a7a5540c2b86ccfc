import { useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import type { Poll } from '../reducers/polls';
import { type AppState, type AppStore, selectPoll } from '../reducers/store';
import { type RedrawPace, redrawPace } from './redrawPace';
import { useJobs } from './useJobs';

/** Each screen has its own view of the store, and so its own pace. */
const paces = new WeakMap<AppStore, RedrawPace>();

export function useRedrawPace(): RedrawPace {
  const store = useStore<AppState>();
  const { clock } = useJobs().services;
  const pace = paces.get(store) ?? redrawPace(store.subscribe, clock);
  paces.set(store, pace);
  return pace;
}

/** Like `usePoll`, for what changes with every reply. Failures and stops must not wait, so they use `usePoll`. */
export function usePacedPoll<T>(
  connectionId: string,
  kind: 'numbers' | 'drawings',
  pick: (poll: Poll) => T,
): T {
  const store = useStore<AppState>();
  return useSyncExternalStore(useRedrawPace()[kind], () => pick(selectPoll(store.getState(), connectionId)));
}
