import { configureStore, type Store, Tuple } from '@reduxjs/toolkit';

import type { Device } from '../types/model';
import { devicesReducer } from './devices';
import { networkReducer, type NetworkState } from './network';
import { IDLE_POLL, type Poll, type Polls, pollsReducer } from './polls';
import { type Scans, scansReducer } from './scans';

export interface AppState {
  devices: Device[];
  polls: Polls;
  scans: Scans;
  network: NetworkState;
}

export type AppStore = Store<AppState>;

export function createAppStore(): AppStore {
  return configureStore({
    reducer: { devices: devicesReducer, polls: pollsReducer, scans: scansReducer, network: networkReducer },
    // The default development checks walk every sample on every action.
    middleware: () => new Tuple(),
    devTools: false,
  });
}

export function selectDevice(state: AppState, id: string): Device | undefined {
  return state.devices.find((device) => device.id === id);
}

export function selectPoll(state: AppState, id: string): Poll {
  return state.polls[id] ?? IDLE_POLL;
}
