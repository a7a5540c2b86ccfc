import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, type AppStateStatus } from 'react-native';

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

export const lifecycle: Lifecycle = {
  visibility: () => VISIBILITIES[AppState.currentState] ?? 'active',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
  keepAwake(on) {
    // Android rejects this while it has no activity, when there is no screen to keep on anyway.
    (on ? activateKeepAwakeAsync(AWAKE_TAG) : deactivateKeepAwake(AWAKE_TAG)).catch(() => undefined);
  },
};
