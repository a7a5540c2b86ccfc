import type { Request } from '../framing/framing';
import type { Clock } from '../link/clock';
import type { Failed, FrameKind, Response } from '../link/transport';
import { causeOf, type Failure, isFinalException } from '../messages/failure';
import { type CapturedFrame, FrameRing } from './trafficFrames';
import { UnitTraffic } from './trafficOfUnit';
import { addReply, type Figures, NO_FIGURES, type Tally, type Trouble } from './trafficTally';

export interface Counters extends Figures {
  errByCause: Readonly<Record<string, number>>;
  lastError: { failure: Failure; at: number } | null;
  lateFrames: number;
  skippedBytes: number;
  reconnects: number;
  lastRoundTripMs: number;
}

export const NO_COUNTS: Counters = {
  ...NO_FIGURES,
  errByCause: {},
  lastError: null,
  lateFrames: 0,
  skippedBytes: 0,
  reconnects: 0,
  lastRoundTripMs: 0,
};

/** Such a failure says nothing about the unit that happened to be asked. */
function isOfTheLink({ kind }: Failure): boolean {
  return kind === 'unreachable' || kind === 'adapter' || kind === 'not-modbus';
}

/**
 * Counts a connection's requests, in all and by unit, and keeps its latest frames. Every request
 * passes through here without a JIT, so one that succeeds makes no object and no string.
 */
export class Traffic {
  /** By unit ID. */
  readonly units = new Map<number, UnitTraffic>();
  /** The latest failure to reach the device at all. */
  linkTrouble: Trouble | null = null;

  private counts = { ...NO_COUNTS };
  private ring: FrameRing;
  /** False after a reset, so that a request from before it counts nowhere. */
  private isInFlight = false;
  private hasAnsweredLate = false;
  private sentAt = 0;
  private heardAt = -1;

  /** `onChange` hears of every frame but a reply, whose request is about to end. */
  constructor(
    private readonly clock: Clock,
    private readonly onChange?: () => void,
  ) {
    this.ring = new FrameRing(clock);
  }

  counters(): Counters {
    return { ...this.counts };
  }

  /** Oldest first. */
  frames(): CapturedFrame[] {
    return this.ring.list();
  }

  reset(): void {
    this.counts = { ...NO_COUNTS };
    this.ring = new FrameRing(this.clock);
    this.units.clear();
    this.linkTrouble = null;
    this.isInFlight = this.hasAnsweredLate = false;
  }

  /** A caller that has just read the monotonic clock passes `now`. */
  frame(kind: FrameKind, bytes: Uint8Array, now: number = this.clock.now()): void {
    this.ring.add(kind, bytes, now);
    if (kind === 'reply') {
      this.heardAt = now;
      return;
    }
    if (kind === 'sent' || kind === 'check') {
      this.counts.tx++;
      this.isInFlight = true;
      this.sentAt = now;
      this.heardAt = -1;
    } else if (kind === 'late') {
      this.counts.lateFrames++;
    } else if (kind === 'skipped') {
      this.counts.skippedBytes += bytes.length;
    }
    this.onChange?.();
  }

  /** A late frame has settled `request`, which had ended without an answer. */
  answeredLate(request: Request): void {
    this.hasAnsweredLate = true;
    const unit = this.units.get(request.unitId);
    unit?.answeredLate(unit.tallyOf(request));
  }

  opened(again: boolean): void {
    this.ring.rereadWallClock();
    if (again) this.counts.reconnects++;
  }

  ended(request: Request, response: Response): void {
    const { isInFlight } = this;
    if (!isInFlight && (response.ok || response.sent)) return;
    this.isInFlight = false;
    const unit = this.units.get(request.unitId) ?? this.addUnit(request.unitId);
    const tally = unit.tallyOf(request);
    if (isInFlight) tally.tx++;
    if (!response.ok) return this.failed(unit, tally, request, response);
    this.replied(tally);
    unit.succeeded(tally);
  }

  private failed(unit: UnitTraffic, tally: Tally, request: Request, { failure, sent }: Failed): void {
    if (failure.kind === 'cancelled') return;
    if (sent && (failure.kind === 'exception' || failure.kind === 'echo')) this.replied(tally);
    // Any answer to a check read serves its purpose.
    if (request.isCheck && isFinalException(failure)) return unit.succeeded(tally);

    const { counts } = this;
    const cause = causeOf(failure);
    const at = this.clock.wall();
    counts.err++;
    counts.errByCause = { ...counts.errByCause, [cause]: (counts.errByCause[cause] ?? 0) + 1 };
    counts.lastError = { failure, at };
    if (isOfTheLink(failure)) {
      this.linkTrouble = { failure, evidence: { hasAnswered: counts.rx > 0 }, at, recoveredAt: null };
    } else {
      tally.err++;
      unit.failed(
        tally,
        { functionCode: request.pdu[0], isLinkMute: counts.rx === 0 && !this.hasAnsweredLate },
        failure,
        at,
      );
    }
  }

  private replied(tally: Tally): void {
    const { counts, heardAt, linkTrouble } = this;
    const roundTripMs = (heardAt < 0 ? this.clock.now() : heardAt) - this.sentAt;
    counts.lastRoundTripMs = roundTripMs;
    addReply(counts, roundTripMs);
    addReply(tally, roundTripMs);
    if (linkTrouble) linkTrouble.recoveredAt ??= this.clock.wall();
  }

  private addUnit(unitId: number): UnitTraffic {
    const unit = new UnitTraffic(this.clock);
    this.units.set(unitId, unit);
    return unit;
  }
}
