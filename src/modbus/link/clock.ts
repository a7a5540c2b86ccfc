export interface Clock {
  /** Monotonic milliseconds, for waits and durations. */
  now(): number;
  /** Milliseconds since 1970, for what people read. */
  wall(): number;
  /** Returns a function that cancels the call. */
  after(ms: number, action: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => performance.now(),
  wall: () => Date.now(),
  after(ms, action) {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};

/**
 * A deadline that is cheap to move. Timers cross into native code on a phone, so a later deadline
 * reuses the running timer: a thousand quick requests set one timer, not a thousand.
 */
export class Alarm {
  private dueAt = Infinity;
  private timerAt = Infinity;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly ring: (lateMs: number) => void,
  ) {}

  get isSet(): boolean {
    return this.dueAt !== Infinity;
  }

  set(dueAt: number): void {
    this.dueAt = dueAt;
    if (dueAt >= this.timerAt) return;
    this.cancelTimer?.();
    this.timerAt = dueAt;
    this.cancelTimer = this.clock.after(Math.ceil(dueAt - this.clock.now()), this.wake);
  }

  /** Keeps the timer for the next deadline. */
  silence(): void {
    this.dueAt = Infinity;
  }

  /** Leaves no timer behind. */
  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.dueAt = this.timerAt = Infinity;
  }

  private readonly wake = (): void => {
    const { dueAt } = this;
    this.cancelTimer = null;
    this.dueAt = this.timerAt = Infinity;
    const lateMs = this.clock.now() - dueAt;
    if (lateMs >= 0) this.ring(lateMs);
    else this.set(dueAt);
  };
}
