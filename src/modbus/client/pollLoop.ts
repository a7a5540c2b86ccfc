import type { ReadRange } from '../../types/model';
import { Alarm, type Clock } from '../link/clock';
import type { ModbusClient, ReadOutcome } from './client';
import { CyclePlan } from './cyclePlan';

export interface CycleTiming {
  /** From the first request to the last reply. */
  busyMs: number;
  /** Since the start of the cycle before; null for the first. */
  periodMs: number | null;
}

export interface PollOptions<Block extends ReadRange> {
  client: ModbusClient;
  clock: Clock;
  /** Read at the start of each cycle. */
  blocks(): readonly Block[];
  /** Asked at each block's turn, for what must not wait until the next cycle. */
  isSkipped?(block: Block): boolean;
  intervalMs(): number;
  /** `outOfTurn`: the read came from `readNext`, so no `onCycle` need follow soon. */
  onReading(block: Block, outcome: ReadOutcome, outOfTurn: boolean): void;
  onCycle(timing: CycleTiming): void;
}

/** One run of polling, from `run` to `stop`. */
export class PollLoop<Block extends ReadRange> {
  private stopped = false;
  private slotAt = 0;
  private startedAt = 0;
  private resume: (() => void) | null = null;
  private readonly urgent: Block[] = [];
  private readonly plan = new CyclePlan();
  private readonly alarm: Alarm;

  constructor(private readonly options: PollOptions<Block>) {
    this.alarm = new Alarm(options.clock, () => this.resume?.());
  }

  async run(): Promise<void> {
    const { client, clock, blocks, isSkipped, intervalMs, onReading, onCycle } = this.options;
    const { plan } = this;
    const release = client.hold();
    let previousStart: number | null = null;
    this.startedAt = this.slotAt = clock.now();
    try {
      while (!this.stopped) {
        for (const block of plan.begin(blocks())) {
          if (this.urgent.length > 0) await this.readUrgent();
          if (this.stopped) return;
          if (isSkipped?.(block)) continue;
          const excuse = plan.excuse(block);
          const outcome = excuse ?? (await client.read(block));
          if (this.stopped) return;
          if (!excuse) plan.note(block, outcome);
          onReading(block, outcome, false);
        }
        const { startedAt } = this;
        const endedAt = clock.now();
        onCycle({
          busyMs: endedAt - startedAt,
          periodMs: previousStart === null ? null : startedAt - previousStart,
        });
        previousStart = startedAt;

        if (endedAt < this.dueAt()) await this.rest();
        this.startedAt = clock.now();
        const slotAt = this.slotAt + intervalMs();
        // A slot that has passed whole is given up, and the grid moves, so that no burst follows.
        this.slotAt = this.startedAt - slotAt < intervalMs() ? slotAt : this.startedAt;
      }
    } finally {
      release();
    }
  }

  /** Reads `block` ahead of the others, or at once between cycles. That is no cycle, and moves none. */
  readNext(block: Block): void {
    if (!this.urgent.includes(block)) this.urgent.push(block);
    this.resume?.();
  }

  /** Applies a changed interval to the wait under way. */
  reschedule(): void {
    if (this.alarm.isSet) this.alarm.set(this.dueAt());
  }

  /** The caller cancels the client's request, if it does not want to wait for it. */
  stop(): void {
    this.stopped = true;
    this.alarm.cancel();
    this.resume?.();
  }

  /** After a late start, cycles return to the grid with at least half an interval between them. */
  private dueAt(): number {
    const intervalMs = this.options.intervalMs();
    return Math.max(this.slotAt + intervalMs, this.startedAt + intervalMs / 2);
  }

  private async readUrgent(): Promise<void> {
    while (this.urgent.length > 0 && !this.stopped) {
      const block = this.urgent.shift() as Block;
      const outcome = await this.options.client.read(block);
      if (outcome.ok) this.plan.note(block, outcome);
      if (!this.stopped) this.options.onReading(block, outcome, true);
    }
  }

  private async rest(): Promise<void> {
    while (!this.stopped && this.options.clock.now() < this.dueAt()) {
      if (this.urgent.length > 0) {
        await this.readUrgent();
      } else {
        await new Promise<void>((resolve) => {
          this.resume = resolve;
          this.alarm.set(this.dueAt());
        });
      }
    }
  }
}
