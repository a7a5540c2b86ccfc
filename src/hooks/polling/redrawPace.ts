import { Alarm, type Clock } from '../../modbus/link/clock';
import type { AppState, AppStore } from '../../reducers/store';

/** The least time between two redraws. They share a thread with polling, and must leave it room. */
export const REDRAW_MS = { numbers: 200, drawings: 500 };

export type RedrawKind = keyof typeof REDRAW_MS;
type Subscribe = (listener: () => void) => () => void;

/** Whether the user can see a screen. */
export interface Sight {
  isInSight(): boolean;
  onChange: Subscribe;
}

/** One screen's view of the store. It tells of no change while the screen is out of sight. */
export interface PacedStore extends AppStore {
  paced: Record<RedrawKind, Subscribe>;
}

function urgentChanges({ polls }: AppState): number {
  return Object.values(polls).reduce((sum, poll) => sum + (poll?.urgentChanges ?? 0), 0);
}

/** Tells all its listeners together, so that React renders them in one go. */
function throttle(store: AppStore, clock: Clock, sight: Sight, periodMs: number): Subscribe {
  const listeners = new Set<() => void>();
  const alarm = new Alarm(clock, tell);
  let sources: (() => void)[] = [];
  let toldAt = -Infinity;
  let toldUrgent = 0;

  function tell(): void {
    alarm.cancel();
    if (!sight.isInSight()) return;
    toldAt = clock.now();
    toldUrgent = urgentChanges(store.getState());
    for (const listener of listeners) listener();
  }

  function onChange(): void {
    const dueAt = toldAt + periodMs;
    if (clock.now() >= dueAt || urgentChanges(store.getState()) !== toldUrgent) tell();
    else alarm.set(dueAt);
  }

  return (listener) => {
    if (listeners.add(listener).size === 1) sources = [store.subscribe(onChange), sight.onChange(tell)];
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      alarm.cancel();
      for (const unsubscribe of sources) unsubscribe();
    };
  };
}

export function paceStore(store: AppStore, clock: Clock, sight: Sight): PacedStore {
  const every = (periodMs: number): Subscribe => throttle(store, clock, sight, periodMs);
  return {
    ...store,
    subscribe: every(0),
    paced: { numbers: every(REDRAW_MS.numbers), drawings: every(REDRAW_MS.drawings) },
  };
}
