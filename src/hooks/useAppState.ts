import { type EqualityFn, shallowEqual, useSelector } from 'react-redux';

import { type FeedState, feedState } from '../reducers/feedState';
import type { Poll } from '../reducers/polls';
import { type AppState, selectConnection, selectPoll } from '../reducers/store';
import type { Connection } from '../types/model';

export const useAppState = useSelector.withTypes<AppState>();

export function useConnection(connectionId: string | undefined): Connection | undefined {
  return useAppState((state) => selectConnection(state, connectionId ?? ''));
}

/** Renders again only when the picked part changes. */
export function usePoll<T>(connectionId: string, pick: (poll: Poll) => T, isSame?: EqualityFn<T>): T {
  return useAppState((state) => pick(selectPoll(state, connectionId)), isSame);
}

export function useFeedState(connectionId: string, blockId: string): FeedState {
  return usePoll(connectionId, (poll) => feedState(poll.feeds[blockId]), shallowEqual);
}
