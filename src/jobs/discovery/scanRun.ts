import type { Clock } from '../../modbus/link/clock';
import type { ModbusTransport, Response, TransportListener } from '../../modbus/link/transport';
import type { AdapterFailure } from '../../modbus/messages/failure';
import type { Target } from '../../types/model';
import type { JobContext } from '../context';
import { PROBE } from './findings';
import { ScanReport } from './scanReport';

/** Sends the probe to one unit. Null once the scan is over. */
export type Probe = (unitId: number, timeoutMs: number) => Promise<Response | null>;

/** What both scans share: pauses, and ending every link at once. */
export class ScanRun {
  readonly report: ScanReport;
  readonly clock: Clock;
  private readonly transports = new Set<ModbusTransport>();
  private readonly waiters = new Set<() => void>();
  private readonly cleanUps: (() => void)[];

  constructor(
    private readonly context: JobContext,
    private readonly type: Target['type'],
    total: number,
  ) {
    this.clock = context.services.clock;
    this.report = new ScanReport(context, type, total);
    this.cleanUps = [
      context.conditions.beginWork(),
      context.conditions.onChange(() => this.followConditions()),
    ];
  }

  get isOver(): boolean {
    return this.report.isOver;
  }

  get isPaused(): boolean {
    return this.context.conditions.obstacle(this.type) !== null;
  }

  /** Runs `work` with a link to `target`, and lets go of it afterwards. */
  async visit(
    target: Target,
    onFrame: TransportListener['frame'],
    work: (probe: Probe) => Promise<void>,
  ): Promise<void> {
    const transport = this.context.channels.probe(target, {
      frame: onFrame,
      opened: () => undefined,
      lost: (failure) => this.end('cancelled', failure),
    });
    this.transports.add(transport);
    try {
      await work((unitId, timeoutMs) => this.probe(transport, unitId, timeoutMs));
    } finally {
      this.transports.delete(transport);
      transport.close('Done');
    }
  }

  /** Waits until `isMet`, asking again at each `wake` and whenever the conditions change. */
  until(isMet: () => boolean, atMostMs?: number): Promise<void> {
    return new Promise((resolve) => {
      const finish = (): void => {
        cancelTimer?.();
        this.waiters.delete(check);
        resolve();
      };
      const check = (): void => {
        if (this.isOver || isMet()) finish();
      };
      const cancelTimer = atMostMs === undefined ? null : this.clock.after(atMostMs, finish);
      this.waiters.add(check);
      check();
    });
  }

  wake(): void {
    for (const check of this.waiters) check();
  }

  end(status: 'done' | 'cancelled', stoppedBy: AdapterFailure | null = null): void {
    if (this.isOver) return;
    this.report.end(status, stoppedBy);
    for (const cleanUp of this.cleanUps) cleanUp();
    this.interrupt('Cancelled');
  }

  private async probe(
    transport: ModbusTransport,
    unitId: number,
    timeoutMs: number,
  ): Promise<Response | null> {
    // Only once: on a socket shared with a poll, every close would look stale.
    let staleRetries = 1;
    while (!this.isOver) {
      if (this.isPaused) {
        await this.until(() => !this.isPaused);
        continue;
      }
      const response = await transport.request(unitId, PROBE, timeoutMs);
      const failure = response.ok ? null : response.failure;
      const wasStale = failure?.kind === 'closed' && failure.stale;
      const interrupted = failure?.kind === 'cancelled' || (wasStale && staleRetries-- > 0);
      if (failure?.kind === 'adapter') this.end('cancelled', failure);
      else if (!interrupted && !this.isOver) return response;
    }
    return null;
  }

  private followConditions(): void {
    this.report.change({ isPaused: this.isPaused });
    this.interrupt(this.context.conditions.obstacle(this.type));
  }

  private interrupt(reason: string | null): void {
    if (reason) for (const transport of this.transports) transport.close(reason);
    this.wake();
  }
}
