import { Alarm } from '../../modbus/link/clock';
import type { ModbusTransport, Response, TransportListener } from '../../modbus/link/transport';
import type { AdapterFailure } from '../../modbus/messages/failure';
import { encodeRead } from '../../modbus/pdu/pdu';
import { IDLE_SCAN, type Scan, type ScanHit, scanUpdated } from '../../reducers/scans';
import type { Target } from '../../types/model';
import { describeTarget } from '../../values/connections/describeTarget';
import type { JobContext } from '../context';

const PROBE = encodeRead({ unitId: 0, functionCode: 3, startAddress: 0, quantity: 1 });
const PUBLISH_MS = 100;

/** Sends the probe to one unit. Null once the scan is over. */
export type Probe = (unitId: number, timeoutMs: number) => Promise<Response | null>;

/** What both scans share: progress, pauses, and ending every link at once. */
export class ScanRun {
  private readonly state: Omit<Scan, 'hits'>;
  private readonly hits = new Map<string, ScanHit>();
  private publishedHits: ScanHit[] | null = null;
  private readonly transports = new Set<ModbusTransport>();
  private waiters: (() => void)[] = [];
  private readonly alarm: Alarm;
  private readonly cleanUps: (() => void)[];

  constructor(
    private readonly context: JobContext,
    private readonly type: Target['type'],
    scope: Pick<Scan, 'total' | 'parity'>,
  ) {
    this.state = { ...IDLE_SCAN, ...scope, status: 'running' };
    this.alarm = new Alarm(context.services.clock, () => this.publish());
    this.cleanUps = [
      context.conditions.beginWork(),
      context.conditions.onChange(() => this.followConditions()),
    ];
    this.publish();
  }

  get isOver(): boolean {
    return this.state.status !== 'running';
  }

  /** Runs `work` with a link to `target`, and closes it afterwards. */
  async visit(
    target: Target,
    work: (probe: Probe) => Promise<void>,
    onFrame?: TransportListener['frame'],
  ): Promise<void> {
    const transport = this.context.channels.probe(target, {
      frame: (kind, bytes) => onFrame?.(kind, bytes),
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

  /** Waits until `isMet`, asking again whenever the conditions change. */
  async until(isMet: () => boolean): Promise<void> {
    while (!this.isOver && !isMet()) await new Promise<void>((resolve) => this.waiters.push(resolve));
  }

  /** A later hit under the same key replaces the earlier one. */
  found(hit: ScanHit): void {
    this.hits.set(describeTarget(hit.target) + (this.type === 'rtu' ? hit.unitIds[0] : ''), hit);
    this.publishedHits = null;
    this.publishSoon();
  }

  count(what: 'probed' | 'garbled', amount: number = 1): void {
    this.state[what] += amount;
    this.publishSoon();
  }

  end(status: 'done' | 'cancelled', stoppedBy: AdapterFailure | null = null): void {
    if (this.isOver) return;
    Object.assign(this.state, { status, stoppedBy });
    for (const cleanUp of this.cleanUps) cleanUp();
    this.interrupt('Cancelled');
    this.publish();
  }

  private async probe(
    transport: ModbusTransport,
    unitId: number,
    timeoutMs: number,
  ): Promise<Response | null> {
    const isClear = (): boolean => this.context.conditions.obstacle(this.type) === null;
    while (!this.isOver) {
      if (!isClear()) {
        await this.until(isClear);
        continue;
      }
      const response = await transport.request(unitId, PROBE, timeoutMs);
      const failure = response.ok ? null : response.failure;
      const interrupted = failure?.kind === 'cancelled' || (failure?.kind === 'closed' && failure.stale);
      if (failure?.kind === 'adapter') this.end('cancelled', failure);
      else if (!interrupted && !this.isOver) return response;
    }
    return null;
  }

  private followConditions(): void {
    this.interrupt(this.context.conditions.obstacle(this.type));
  }

  private interrupt(reason: string | null): void {
    if (reason) for (const transport of this.transports) transport.close(reason);
    for (const wake of this.waiters.splice(0)) wake();
  }

  private publishSoon(): void {
    if (!this.isOver && !this.alarm.isSet) this.alarm.set(this.context.services.clock.now() + PUBLISH_MS);
  }

  private publish(): void {
    this.alarm.cancel();
    this.publishedHits ??= [...this.hits.values()];
    this.context.store.dispatch(
      scanUpdated({ type: this.type, scan: { ...this.state, hits: this.publishedHits } }),
    );
  }
}
