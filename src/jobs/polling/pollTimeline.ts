import type { Clock } from '../../modbus/link/clock';
import { isFinalException } from '../../modbus/messages/failure';
import type { Freshness } from '../../reducers/feed';
import type { Block, Connection } from '../../types/model';
import type { Sample } from '../../values/registers/sample';

/** A dead unit adds a gap and a timeout to each cycle. Without some slack, other values would flicker. */
const CYCLE_JITTER_MS = 100;

/** When one connection's samples were taken, and how soon the next ones are due. */
export class PollTimeline {
  private run = 0;
  /** By unit id. To be switched off ends a unit's run. */
  private readonly unitBreaks: number[] = [];
  private sleptMs = 0;
  /** How far the wall clock was ahead of the monotonic one at the last sample or start. */
  private wallLead = Infinity;
  private readingFrom = 0;
  private readonly answerMs = new Map<string, number>();

  constructor(
    private readonly clock: Clock,
    private readonly connection: () => Connection,
    private readonly polledBlocks: () => Block[],
  ) {}

  beginRun(): void {
    this.run++;
    // A phone's monotonic clock stands still while it sleeps, which would make old values look young.
    const wallLead = this.clock.wall() - this.clock.now();
    this.sleptMs += Math.max(0, wallLead - this.wallLead);
    this.wallLead = wallLead;
  }

  noteEdit(): void {
    for (const [unitId, unit] of Object.entries(this.connection().units))
      if (unit?.isOff) this.unitBreaks[Number(unitId)] = (this.unitBreaks[Number(unitId)] ?? 0) + 1;
  }

  sample(unitId: number, cells: Sample['cells'], failure: Sample['failure']): Sample {
    const run = this.run + (this.unitBreaks[unitId] ?? 0);
    const at = this.clock.wall();
    const now = this.clock.now();
    this.wallLead = at - now;
    return { at, steadyAt: now + this.sleptMs, run, cells, failure, peers: undefined };
  }

  beginCycle(): void {
    this.readingFrom = this.now();
  }

  noteReading(blockId: string, { failure, steadyAt }: Sample): void {
    if (!failure || isFinalException(failure)) this.answerMs.set(blockId, steadyAt - this.readingFrom);
    this.readingFrom = steadyAt;
  }

  freshness(): Freshness {
    const { pollMs, timeoutMs, gapMs } = this.connection();
    return {
      now: this.now(),
      overdueMs: Math.max(pollMs, this.healthyCycleMs() + gapMs + CYCLE_JITTER_MS) + timeoutMs,
    };
  }

  /** From each block's last answer, as a line with a dead unit never has a whole healthy cycle. */
  private healthyCycleMs(): number {
    let total = 0;
    for (const { id } of this.polledBlocks()) total += this.answerMs.get(id) ?? 0;
    return total;
  }

  private now(): number {
    return this.clock.now() + this.sleptMs;
  }
}
