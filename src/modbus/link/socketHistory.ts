/** How long a new socket is watched after its first reply, for a close that follows it. */
const CLOSE_WATCH_MS = 30;
const TIMEOUTS_BEFORE_REOPENING = 3;
const CUT_SOCKETS_TO_LEARN = 2;

/** What the exchanges on a socket say about whether the next request should use it. */
export class SocketHistory {
  /** A request sent before this time could cross the device's close on the wire. */
  reusableFrom = 0;

  private requests = 0;
  private replies = 0;
  private timeoutsInRow = 0;
  private cutSocketsInRow = 0;
  private closesAfterEachReply = false;

  get isReused(): boolean {
    return this.requests > 1;
  }

  get isSpent(): boolean {
    return this.timeoutsInRow >= TIMEOUTS_BEFORE_REOPENING || (this.closesAfterEachReply && this.replies > 0);
  }

  sent(): void {
    this.requests++;
  }

  replied(now: number): void {
    this.timeoutsInRow = 0;
    if (++this.replies === 1) this.reusableFrom = now + CLOSE_WATCH_MS;
    else this.cutSocketsInRow = 0;
  }

  repliedLate(): void {
    this.timeoutsInRow = 0;
  }

  timedOut(): void {
    this.timeoutsInRow++;
  }

  closedByDevice(now: number, duringRequest: boolean): void {
    if (this.replies !== 1) return;
    // A slower close shows as the second request being cut off, which once may be chance.
    if (now < this.reusableFrom || (duringRequest && ++this.cutSocketsInRow >= CUT_SOCKETS_TO_LEARN)) {
      this.closesAfterEachReply = true;
    }
  }

  nextSocket(): void {
    this.reusableFrom = this.requests = this.replies = this.timeoutsInRow = 0;
  }
}
