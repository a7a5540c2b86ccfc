import { Alarm, type Clock } from '../../modbus/link/clock';

const BEAT_MS = 1000;
/** More than a busy thread accounts for. */
const FROZEN_MS = 5000;

/** Notices afterwards that the process stood still. It goes by the wall clock, as the other stops in sleep. */
export class Pulse {
  private beatAt: number | null = null;
  private readonly alarm: Alarm;

  constructor(
    private readonly clock: Clock,
    private readonly onThaw: (frozenAt: number) => void,
  ) {
    this.alarm = new Alarm(clock, () => this.check() || this.beat());
  }

  watch(on: boolean): void {
    if (on) return this.beat();
    this.beatAt = null;
    this.alarm.cancel();
  }

  /** True if it finds a freeze, which ends the watch. For whatever may get its turn before the next beat. */
  check(): boolean {
    const { beatAt } = this;
    if (beatAt === null || this.clock.wall() - beatAt < FROZEN_MS) return false;
    this.watch(false);
    this.onThaw(beatAt);
    return true;
  }

  private beat(): void {
    this.beatAt = this.clock.wall();
    this.alarm.set(this.clock.now() + BEAT_MS);
  }
}
