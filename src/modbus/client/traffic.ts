import { MAX_FRAMES } from '../../constants/limits';
import type { Request } from '../framing/framing';
import type { Clock } from '../link/clock';
import type { FrameKind, Response } from '../link/transport';
import { causeOf, type Failure } from '../messages/failure';

export interface CapturedFrame {
  serial: number;
  at: number;
  kind: FrameKind;
  bytes: Uint8Array;
}

export interface Counters {
  tx: number;
  rx: number;
  err: number;
  errByCause: Readonly<Record<string, number>>;
  lastError: { failure: Failure; at: number } | null;
  lateFrames: number;
  skippedBytes: number;
  reconnects: number;
  /** Over the `rx` replies. */
  lastRoundTripMs: number;
  minRoundTripMs: number;
  maxRoundTripMs: number;
  totalRoundTripMs: number;
}

export const NO_COUNTS: Counters = {
  tx: 0,
  rx: 0,
  err: 0,
  errByCause: {},
  lastError: null,
  lateFrames: 0,
  skippedBytes: 0,
  reconnects: 0,
  lastRoundTripMs: 0,
  minRoundTripMs: Infinity,
  maxRoundTripMs: 0,
  totalRoundTripMs: 0,
};

/** A flood of noise is counted in full but kept only in part. */
const MAX_CAPTURED_BYTES = 260;

/** Counts a connection's requests and keeps its latest frames, unformatted. */
export class Traffic {
  private counts = { ...NO_COUNTS };
  private ring: CapturedFrame[] = [];
  private captured = 0;
  readonly lateUnits = new Set<number>();
  /** Null after a reset, so that a request from before it counts nowhere. */
  private sentAt: number | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onChange?: () => void,
  ) {}

  counters(): Counters {
    return { ...this.counts };
  }

  /** Oldest first. */
  frames(): CapturedFrame[] {
    const oldest = this.captured % MAX_FRAMES;
    return [...this.ring.slice(oldest), ...this.ring.slice(0, oldest)];
  }

  reset(): void {
    this.counts = { ...NO_COUNTS };
    this.ring = [];
    this.lateUnits.clear();
    this.captured = 0;
    this.sentAt = null;
  }

  frame(kind: FrameKind, bytes: Uint8Array): void {
    if (kind === 'sent' || kind === 'check') {
      this.counts.tx++;
      this.sentAt = this.clock.now();
    } else if (kind === 'late') {
      this.counts.lateFrames++;
    } else if (kind === 'skipped') {
      this.counts.skippedBytes += bytes.length;
    }
    const serial = this.captured++;
    const kept = bytes.length > MAX_CAPTURED_BYTES ? bytes.slice(0, MAX_CAPTURED_BYTES) : bytes;
    this.ring[serial % MAX_FRAMES] = { serial, at: this.clock.wall(), kind, bytes: kept };
    if (kind !== 'reply') this.onChange?.();
  }

  /** A late frame has settled `request`, which had ended without an answer. */
  answeredLate(request: Request): void {
    this.lateUnits.add(request.unitId);
  }

  opened(again: boolean): void {
    if (again) this.counts.reconnects++;
  }

  ended(request: Request, response: Response): void {
    const { counts, sentAt } = this;
    const failure = response.ok ? null : response.failure;
    if (failure?.kind === 'cancelled' || (sentAt === null && (response.ok || response.sent))) return;
    if (sentAt !== null && (!failure || failure.kind === 'exception' || failure.kind === 'echo')) {
      const roundTripMs = this.clock.now() - sentAt;
      counts.rx++;
      counts.lastRoundTripMs = roundTripMs;
      counts.totalRoundTripMs += roundTripMs;
      if (roundTripMs < counts.minRoundTripMs) counts.minRoundTripMs = roundTripMs;
      if (roundTripMs > counts.maxRoundTripMs) counts.maxRoundTripMs = roundTripMs;
    }
    // Any answer to a check read serves its purpose.
    if (failure && !(request.isCheck && failure.kind === 'exception')) {
      const cause = causeOf(failure);
      counts.err++;
      counts.errByCause = { ...counts.errByCause, [cause]: (counts.errByCause[cause] ?? 0) + 1 };
      counts.lastError = { failure, at: this.clock.wall() };
    }
  }
}
