import { SCROLL_REST_MS } from '../constants/metrics';
import type { Clock } from '../modbus/link/clock';

/** How often a scrolling screen redraws its readings. */
const WHILE_SCROLLING_MS = { numbers: 400, drawings: 1000 };
const LONGEST_IDLE_WAIT = { timeout: 400 };

type Subscribe = (listener: () => void) => () => void;
type Schedule = (notify: () => void) => void;

/** When a screen hears of new readings. Drawing them shares a thread with polling, and must leave it room. */
export interface RedrawPace {
  /** At once, unless the screen is scrolling. */
  numbers: Subscribe;
  /** After the numbers, when the thread is idle. */
  drawings: Subscribe;
  noteScroll(): void;
}

/** Passes changes on when `schedule` says, to all listeners together so that React renders them in one go. */
function relay(source: Subscribe, schedule: Schedule): Subscribe {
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

  function whileScrollingEvery(periodMs: number): Schedule {
    let notifiedAt = -Infinity;
    return function attempt(notify) {
      const waitMs = Math.min(notifiedAt + periodMs, scrolledAt + SCROLL_REST_MS) - clock.now();
      if (waitMs > 0) return void clock.after(Math.ceil(waitMs), () => attempt(notify));
      notifiedAt = clock.now();
      notify();
    };
  }

  const numbers = relay(changes, whileScrollingEvery(WHILE_SCROLLING_MS.numbers));
  const dueDrawings = relay(numbers, whileScrollingEvery(WHILE_SCROLLING_MS.drawings));
  return {
    numbers,
    drawings: relay(dueDrawings, (notify) => requestIdleCallback(notify, LONGEST_IDLE_WAIT)),
    noteScroll: () => void (scrolledAt = clock.now()),
  };
}
