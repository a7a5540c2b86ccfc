import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, useCallback, useContext } from 'react';
import { type EqualityFn, useSelector } from 'react-redux';

import type { Jobs } from '../jobs';
import type { Feed, Poll } from '../reducers/polls';
import { type AppState, selectConnection, selectPoll } from '../reducers/store';
import { errorText } from '../services/errorText';
import type { Block, Connection } from '../types/model';
import type { Routes } from '../types/routes';

export const JobsContext = createContext<Jobs | null>(null);

export function useJobs(): Jobs {
  const jobs = useContext(JobsContext);
  if (!jobs) throw new Error('The jobs have not been started');
  return jobs;
}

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

export function useRoutes(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}

export type Attempt = (what: string, work: () => Promise<unknown>) => Promise<boolean>;

/** Runs something that the user asked for, and says so if it fails. Resolves to whether it worked. */
export function useAttempt(): Attempt {
  const { notify } = useJobs().services;
  return useCallback(
    async (what, work) => {
      try {
        await work();
        return true;
      } catch (error) {
        notify('error', `Could not ${what}: ${errorText(error)}`);
        return false;
      }
    },
    [notify],
  );
}
