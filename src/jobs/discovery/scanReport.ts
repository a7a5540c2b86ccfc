import { Alarm } from '../../modbus/link/clock';
import type { AdapterFailure } from '../../modbus/messages/failure';
import { IDLE_SCAN, type Scan, type ScanHit, scanUpdated } from '../../reducers/scans';
import type { Target } from '../../types/model';
import type { JobContext } from '../context';

const PUBLISH_MS = 100;

function placeOf(rank: number, hits: ScanHit[]): number {
  let [low, high] = [0, hits.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (hits[middle].rank < rank) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A scan's progress and hits, on their way to the store. */
export class ScanReport {
  private readonly scan: Scan;
  private readonly hits: ScanHit[] = [];
  private publishedHits: ScanHit[] | null = null;
  /** The last scan's results, which stay until this one has really begun. */
  private previous: Scan | null;
  private readonly alarm: Alarm;

  constructor(
    private readonly context: JobContext,
    private readonly type: Target['type'],
    total: number,
  ) {
    this.previous = context.store.getState().scans[type];
    this.scan = { ...IDLE_SCAN, total, status: 'running' };
    this.alarm = new Alarm(context.services.clock, () => this.publish());
    this.publish();
  }

  get isOver(): boolean {
    return this.scan.status !== 'running';
  }

  get hasHits(): boolean {
    return this.hits.length > 0;
  }

  begin(): void {
    this.previous = null;
    this.publishSoon();
  }

  change(changes: Partial<Pick<Scan, 'isPaused' | 'probed' | 'line' | 'garbled'>>): void {
    Object.assign(this.scan, changes);
    this.publishSoon();
  }

  count(probes: number): void {
    this.change({ probed: this.scan.probed + probes });
  }

  /** A later hit of the same rank replaces the earlier one. */
  found(hit: ScanHit): void {
    const place = placeOf(hit.rank, this.hits);
    this.hits.splice(place, this.hits[place]?.rank === hit.rank ? 1 : 0, hit);
    this.publishedHits = null;
    this.publishSoon();
  }

  end(status: 'done' | 'cancelled', stoppedBy: AdapterFailure | null): void {
    Object.assign(this.scan, this.previous ?? { status }, { stoppedBy });
    this.publish();
  }

  private publishSoon(): void {
    if (!this.isOver && !this.alarm.isSet) this.alarm.set(this.context.services.clock.now() + PUBLISH_MS);
  }

  private publish(): void {
    this.alarm.cancel();
    this.publishedHits ??= [...this.hits];
    const hits = this.previous?.hits ?? this.publishedHits;
    this.context.store.dispatch(scanUpdated({ type: this.type, scan: { ...this.scan, hits } }));
  }
}
