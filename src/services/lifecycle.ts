import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, type AppStateStatus } from 'react-native';

import { serialQueue } from './serialQueue';

/** `covered` is iOS under a system prompt or the app switcher, where timers and sockets still run. */
export type Visibility = 'active' | 'covered' | 'background';

export interface Lifecycle {
  visibility(): Visibility;
  onChange(listener: () => void): () => void;
  keepAwake(on: boolean): void;
}

const VISIBILITIES: Partial<Record<AppStateStatus, Visibility>> = {
  inactive: 'covered',
  background: 'background',
};
const AWAKE_TAG = 'modbus';
const inTurn = serialQueue();

export const lifecycle: Lifecycle = {
  visibility: () => VISIBILITIES[AppState.currentState] ?? 'active',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
  keepAwake(on) {
    // Android rejects both calls while it has no activity. The tag then stays, and an activation that
    // finds a tag does nothing, so it is taken away first.
    const steps = on ? [deactivateKeepAwake, activateKeepAwakeAsync] : [deactivateKeepAwake];
    for (const step of steps) inTurn(() => step(AWAKE_TAG)).catch(() => undefined);
  },
};
