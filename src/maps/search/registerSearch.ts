import type { Failure } from '../../modbus/messages/failure';
import type { ReadCode } from '../../types/model';
import { likelyReads } from './likelyReads';
import { Prober, SearchStopped } from './prober';
import type { SearchLine, SearchPlan, Serves } from './searchPlan';
import { type Span, spansOf } from './spans';
import { TableWalk } from './tableWalk';

export interface Findings {
  plan: SearchPlan;
  spans: Span[];
  /** How much of the plan is done, from 0 to 1. */
  fraction: number;
  requests: number;
  hasAnswered: boolean;
  hasAnsweredLate: boolean;
  isSilentAtHoles: boolean;
  /** Skipped after exception 01. */
  missingTables: ReadCode[];
  /** Those that took only whole 32-bit values, and so were not searched for lone registers. */
  wholeValueTables: ReadCode[];
  stoppedBy: Failure | null;
}

/** Finds the addresses that a unit serves. It reads nothing outside the plan. */
export class RegisterSearch {
  private readonly prober: Prober;
  private readonly walks: TableWalk[];
  private requests = 0;
  private stoppedBy: Failure | null = null;

  constructor(
    private readonly plan: SearchPlan,
    private readonly line: SearchLine,
  ) {
    const counted: SearchLine = {
      timeoutMs: line.timeoutMs,
      traffic: line.traffic,
      wait: (ms) => line.wait(ms),
      read: async (range) => {
        const outcome = await line.read(range);
        if (outcome.ok || outcome.sent) this.requests++;
        return outcome;
      },
    };
    this.prober = new Prober(counted, () => likelyReads(plan, line.timeoutMs));
    this.walks = plan.tables.map((functionCode) => new TableWalk(this.prober, plan, functionCode));
  }

  /** `afterwards` may put further reads to the unit, as part of the search. */
  async run(afterwards?: (spans: Span[], serves: Serves) => Promise<void>): Promise<Findings> {
    try {
      for (const walk of this.walks) await walk.run();
      await afterwards?.(this.findings().spans, this.prober.serves);
    } catch (error) {
      if (!(error instanceof SearchStopped)) throw error;
      this.stoppedBy = error.failure;
    }
    return this.findings();
  }

  /** What has been found so far. */
  findings(): Findings {
    const { plan, prober, walks, requests, stoppedBy } = this;
    const { unitId, first, last } = plan;
    const tablesWhere = (holds: (walk: TableWalk) => boolean): ReadCode[] =>
      walks.filter(holds).map(({ functionCode }) => functionCode);
    return {
      plan,
      spans: walks.flatMap(({ pieces, functionCode, hasWholeValues }) =>
        spansOf(pieces, { unitId, functionCode, hasWholeValues }),
      ),
      fraction: walks.reduce((sum, { next }) => sum + next - first, 0) / (walks.length * (last + 1 - first)),
      requests,
      hasAnswered: prober.hasAnswered,
      hasAnsweredLate: this.line.traffic.counters().lateFrames > 0,
      isSilentAtHoles: prober.silentHoles > 0,
      missingTables: tablesWhere((walk) => walk.isMissing),
      wholeValueTables: tablesWhere((walk) => walk.untriedSingles.length > 0),
      stoppedBy,
    };
  }
}
