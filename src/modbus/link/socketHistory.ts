import type { Request } from '../framing/framing';
import { RETRY_MS } from './connector';

/** How long a new socket is watched after its first reply, for a close that follows it. */
const CLOSE_WATCH_MS = 30;
const TIMEOUTS_BEFORE_REOPENING = 3;
/** Once may be chance. */
const SIGHTINGS_TO_LEARN = 2;
const RETEST_MS = 60_000;
const FLOOD_BYTES = 65_536;

/** Whether a request got nothing but the reply to an older one, as from a gateway that buffers. */
export type Lag = 'no' | 'maybe' | 'yes';

/** What the exchanges on a socket say about whether the next request should use it, and when. */
export class SocketHistory {
  /** Before this, a request could cross the device's close, or a connect would hammer it. */
  usableFrom = 0;
  /** It should be closed now. */
  isSpent = false;
  /** Sockets in a row that the device has closed without a frame. */
  barrenSockets = 0;
  /** The device has answered in this framing, and no socket since has been silent from its start. */
  isFramingProven = false;
  /** What this socket has carried, or null once it has given an answer. */
  unheard: Request[] | null = [];

  private requests = 0;
  private replies = 0;
  private hasGivenFrame = false;
  private bytesSinceFrame = 0;
  private timeoutsInRow = 0;
  private lagsInRow = 0;
  private closesAfterOneReply = 0;
  private singleUseUntil = 0;

  get isReused(): boolean {
    return this.requests > 1;
  }

  get isFlooded(): boolean {
    return this.bytesSinceFrame >= FLOOD_BYTES;
  }

  /** The device closed the last socket at this point. */
  get mayBeClosing(): boolean {
    return this.closesAfterOneReply > 0 && this.replies === 1;
  }

  sent(request: Request): void {
    this.requests++;
    if (!this.unheard) return;
    this.unheard.push(request);
    this.isFramingProven = false;
  }

  received(byteCount: number, hasFrame: boolean): void {
    if (hasFrame) {
      this.hasGivenFrame = true;
      this.bytesSinceFrame = this.timeoutsInRow = this.barrenSockets = 0;
    } else {
      this.bytesSinceFrame += byteCount;
    }
  }

  /** `isSound`: the frame was no misfit, as an echo of the request would be. */
  replied(now: number, isSound: boolean): void {
    if (isSound) {
      this.isFramingProven = true;
      this.unheard = null;
    }
    this.lagsInRow = 0;
    this.isSpent = now < this.singleUseUntil;
    if (++this.replies === 1) this.usableFrom = now + CLOSE_WATCH_MS;
    else this.closesAfterOneReply = 0;
  }

  timedOut(lag: Lag): void {
    this.lagsInRow = lag === 'no' ? 0 : this.lagsInRow + 1;
    this.isSpent =
      ++this.timeoutsInRow >= TIMEOUTS_BEFORE_REOPENING ||
      lag === 'yes' ||
      this.lagsInRow >= SIGHTINGS_TO_LEARN;
  }

  /** The device has ended the socket. `cutRequest`: a request on it got no byte back. */
  lost(now: number, cutRequest: boolean): void {
    const afterOneReply = this.replies === 1 && (now < this.usableFrom || cutRequest);
    if (afterOneReply && ++this.closesAfterOneReply >= SIGHTINGS_TO_LEARN)
      this.singleUseUntil = now + RETEST_MS;
    const wasBarren = !this.hasGivenFrame;
    this.nextSocket();
    if (!wasBarren) return;
    this.barrenSockets++;
    this.usableFrom = now + RETRY_MS;
  }

  nextSocket(): void {
    this.usableFrom = this.requests = this.replies = 0;
    this.bytesSinceFrame = this.timeoutsInRow = this.lagsInRow = 0;
    this.isSpent = this.hasGivenFrame = false;
    this.unheard = [];
  }

  /** Tests afresh whether the device closes after each reply. */
  retest(): void {
    this.singleUseUntil = 0;
  }
}
