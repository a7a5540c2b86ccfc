import type { Clock } from '../modbus/clock';

/** While a list scrolls, its readings are redrawn at most this often. */
const SCROLLING_REDRAW_MS = 400;
/** Scroll events further apart than this belong to separate scrolls. */
export const SCROLL_REST_MS = 200;
const LONGEST_IDLE_WAIT = { timeout: 400 };

type Subscribe = (listener: () => void) => () => void;

/** When a screen hears of new readings. Drawing them shares a thread with polling, and must leave it room. */
export interface RedrawPace {
  /** At once, unless the screen is scrolling. */
  numbers: Subscribe;
  /** After the numbers, when the thread is idle. */
  drawings: Subscribe;
  noteScroll(): void;
}

/** Passes changes on when `schedule` says, to all listeners together so that React renders them in one go. */
function relay(source: Subscribe, schedule: (notify: () => void) => void): Subscribe {
  const listeners = new Set<() => void>();
  let unsubscribe: (() => void) | null = null;
  let isDue = false;
  const notify = (): void => {
    isDue = false;
    for (const listener of listeners) listener();
  };
  const onChange = (): void => {
    if (isDue) return;
    isDue = true;
    schedule(notify);
  };
  return (listener) => {
    if (listeners.add(listener).size === 1) unsubscribe = source(onChange);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) unsubscribe?.();
    };
  };
}

export function redrawPace(changes: Subscribe, clock: Clock): RedrawPace {
  let scrolledAt = -Infinity;
  let drawnAt = -Infinity;
  const numbers = relay(changes, (notify) => {
    const now = clock.now();
    const waitMs = now - scrolledAt < SCROLL_REST_MS ? drawnAt + SCROLLING_REDRAW_MS - now : 0;
    drawnAt = now + Math.max(0, waitMs);
    if (waitMs > 0) clock.after(waitMs, notify);
    else notify();
  });
  return {
    numbers,
    drawings: relay(numbers, (notify) => requestIdleCallback(notify, LONGEST_IDLE_WAIT)),
    noteScroll: () => void (scrolledAt = clock.now()),
  };
}
