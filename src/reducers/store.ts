import { configureStore, type Store, Tuple } from '@reduxjs/toolkit';

import type { Connection } from '../types/model';
import { connectionsReducer } from './connections';
import { networkReducer, type NetworkState } from './network';
import { IDLE_POLL, type Poll, type Polls, pollsReducer } from './polls';
import { type Preferences, preferencesReducer } from './preferences';
import { type Scans, scansReducer } from './scans';
import { type Sweep, sweepReducer } from './sweep';

export interface AppState {
  connections: Connection[];
  polls: Polls;
  scans: Scans;
  network: NetworkState;
  preferences: Preferences;
  sweep: Sweep;
}

export type AppStore = Store<AppState>;

export function createAppStore(): AppStore {
  return configureStore({
    reducer: {
      connections: connectionsReducer,
      polls: pollsReducer,
      scans: scansReducer,
      network: networkReducer,
      preferences: preferencesReducer,
      sweep: sweepReducer,
    },
    // The default development checks walk every sample on every action.
    middleware: () => new Tuple(),
    devTools: false,
  });
}

export function selectConnection(state: AppState, id: string): Connection | undefined {
  return state.connections.find((connection) => connection.id === id);
}

export function selectPoll(state: AppState, id: string): Poll {
  return state.polls[id] ?? IDLE_POLL;
}
