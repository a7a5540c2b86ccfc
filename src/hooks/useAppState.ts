import { type EqualityFn, useSelector } from 'react-redux';

import type { Feed, Poll } from '../reducers/polls';
import { type AppState, selectConnection, selectPoll } from '../reducers/store';
import type { Block, Connection } from '../types/model';

export const useAppState = useSelector.withTypes<AppState>();

export function useConnection(connectionId: string | undefined): Connection | undefined {
  return useAppState((state) => selectConnection(state, connectionId ?? ''));
}

/** Renders again only when the picked part changes. */
export function usePoll<T>(connectionId: string, pick: (poll: Poll) => T, isSame?: EqualityFn<T>): T {
  return useAppState((state) => pick(selectPoll(state, connectionId)), isSame);
}

/** Renders again with each read of the block. */
export function useFeed(connectionId: string, block: Block): Feed | undefined {
  return usePoll(connectionId, (poll) => poll.feeds[block.id]);
}
