import { setImmediate as nextTurn } from 'node:timers/promises';

/** Time passes only when a test says so. With `frameMs`, timers fire on frames, as they do on Android. */
export class PausedClock {
  time = 0;
  timersSet = 0;
  timers = new Set();

  constructor(frameMs = 0) {
    this.frameMs = frameMs;
  }

  now = () => this.time;
  wall = () => Date.UTC(2027, 0, 1) + Math.floor(this.time);

  after = (ms, action) => {
    const due = this.time + Math.max(0, ms);
    const timer = { at: this.frameMs ? (Math.floor(due / this.frameMs) + 1) * this.frameMs : due, action };
    this.timers.add(timer);
    this.timersSet++;
    return () => this.timers.delete(timer);
  };

  async advance(ms, isDone = () => false) {
    const end = this.time + ms;
    for (await nextTurn(); !isDone(); await nextTurn()) {
      const next = [...this.timers].reduce((a, b) => (b.at < a.at ? b : a), { at: Infinity });
      if (next.at > end) {
        this.time = Math.max(this.time, end);
        return;
      }
      this.timers.delete(next);
      this.time = Math.max(this.time, next.at);
      next.action();
    }
  }

  /** Lets time pass until the promise settles. */
  async until(promise) {
    let done = false;
    const settled = promise.finally(() => (done = true));
    await this.advance(3_600_000, () => done);
    if (!done) throw new Error('Still waiting after an hour');
    return settled;
  }
}
