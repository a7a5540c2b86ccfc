import type { Clock } from '../../modbus/link/clock';
import type { BackgroundModule } from './backgroundModule';

const MAX_TIMER_ID = 2 ** 31 - 1;

/**
 * React Native's timers stop in the background. While the service runs, each has a twin in the module and
 * the first to fire counts, so that no timer is lost when either side stops.
 */
export class TwinClock implements Clock {
  readonly now: Clock['now'];
  readonly wall: Clock['wall'];
  private readonly pending = new Map<number, { dueAt: number; fire(): void }>();
  private lastId = 0;
  private hasTwins = false;

  constructor(
    private readonly base: Clock,
    private readonly module: BackgroundModule,
  ) {
    this.now = base.now;
    this.wall = base.wall;
    module.addListener('onTimer', ({ id }) => this.pending.get(id)?.fire());
  }

  after(ms: number, action: () => void): () => void {
    const id = (this.lastId = (this.lastId % MAX_TIMER_ID) + 1);
    const cancel = (): void => {
      cancelBase();
      if (this.pending.delete(id) && this.hasTwins) this.module.clearTimer(id);
    };
    const fire = (): void => {
      cancel();
      action();
    };
    const cancelBase = this.base.after(ms, fire);
    this.pending.set(id, { dueAt: this.now() + ms, fire });
    if (this.hasTwins) this.module.setTimer(id, ms);
    return cancel;
  }

  setTwins(on: boolean): void {
    this.hasTwins = on;
    for (const [id, { dueAt }] of this.pending) {
      if (on) this.module.setTimer(id, Math.ceil(dueAt - this.now()));
      else this.module.clearTimer(id);
    }
  }
}
