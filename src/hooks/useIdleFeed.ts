import { useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import type { Feed } from '../reducers/polls';
import { type AppState, type AppStore, selectPoll } from '../reducers/store';
import type { Block } from '../types/model';

const LONGEST_WAIT = { timeout: 400 };

type Subscribe = (listener: () => void) => () => void;

/** One idle callback serves every listener, so that React renders them together. */
function whenIdle(store: AppStore): Subscribe {
  const listeners = new Set<() => void>();
  let unsubscribe: (() => void) | null = null;
  let isDue = false;
  const notify = (): void => {
    isDue = false;
    for (const listener of listeners) listener();
  };
  const schedule = (): void => {
    if (!isDue) requestIdleCallback(notify, LONGEST_WAIT);
    isDue = true;
  };
  return (listener) => {
    if (listeners.add(listener).size === 1) unsubscribe = store.subscribe(schedule);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) unsubscribe?.();
    };
  };
}

const subscriptions = new WeakMap<AppStore, Subscribe>();

/** Like `useFeed`, but for drawings, which give way to requests, values and scrolling on a busy phone. */
export function useIdleFeed(connectionId: string, block: Block): Feed | undefined {
  const store = useStore<AppState>();
  const subscribe = subscriptions.get(store) ?? whenIdle(store);
  subscriptions.set(store, subscribe);
  return useSyncExternalStore(subscribe, () => selectPoll(store.getState(), connectionId).feeds[block.id]);
}
