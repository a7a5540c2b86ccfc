import { sameBytes } from '../../pdu/bytes';
import { isWrite } from '../../pdu/pdu';
import { repliesLookAlike } from '../../pdu/sizes';

const MISSED_CHECKS_BEFORE_TRYING = 2;
/** A unit that has answered a check before is more likely to have lost a few than to have changed. */
const STRIKES_IF_EVER_CHECKED = 3;
const MAX_QUIET_MS = 10_000;
const RETEST_MS = 60_000;
/** More than there are checks to choose from for one request. */
const MAX_MISSED_KEPT = 16;

/** What a unit has shown of how it takes check reads. */
export class UnitHabits {
  /** The read that it last answered with values, then the last before it whose reply looks different. */
  readonly answered: Uint8Array[] = [];
  /** Parts of a range have got replies that proved nothing. */
  twinFirst = false;
  /** It has missed a check or a search's read, so it may ignore any part of a range. */
  wholeFirst = false;
  /** When one of its replies last proved to be late. */
  lateAt = -Infinity;

  /** Checks that it has missed, and not answered, since it last gave values. */
  private missed: Uint8Array[] = [];
  private missedSinceTrial = 0;
  private isOnTrial = false;
  private answeredInstead = false;
  /** Times that it has answered the real request, and no check before or after. */
  private strikes = 0;
  private hasAnsweredCheck = false;
  private retestAt = 0;

  /** It answers its documented ranges and nothing else. */
  get wholeOnly(): boolean {
    return this.strikes >= (this.hasAnsweredCheck ? STRIKES_IF_EVER_CHECKED : 1);
  }

  isWorthChecking(pdu: Uint8Array): boolean {
    if (this.missedSinceTrial >= MISSED_CHECKS_BEFORE_TRYING) return false;
    return !this.wholeOnly || isWrite(pdu[0]) || this.answered.some((read) => !repliesLookAlike(read, pdu));
  }

  /** How long its reply may yet take, after one that may have been `doubtMs` late. */
  quietMsAfter(doubtMs: number, now: number): number {
    return now < this.lateAt + RETEST_MS ? MAX_QUIET_MS : Math.min(doubtMs, MAX_QUIET_MS);
  }

  hasMissed(check: Uint8Array): boolean {
    return this.missed.some((missed) => sameBytes(missed, check));
  }

  gaveValues(read: Uint8Array): void {
    const last = this.answered[0] as Uint8Array | undefined;
    if (last && (last[0] !== read[0] || last[4] !== read[4]) && !repliesLookAlike(last, read))
      this.answered[1] = last;
    this.answered[0] = read;
    this.twinFirst = this.isOnTrial = this.answeredInstead = false;
    this.missedSinceTrial = 0;
    if (this.missed.length > 0) this.missed = [];
  }

  /** A read goes out without the check that it needs. */
  beginTrial(): void {
    this.isOnTrial = true;
  }

  /** A refusal settles too little to end a trial, which passes to the next read. */
  refusedRead(): void {
    this.isOnTrial = this.answeredInstead = false;
  }

  missedRead(): void {
    if (this.isOnTrial) this.missedSinceTrial = 0;
    this.isOnTrial = this.answeredInstead = false;
  }

  repliedDoubtfully(now: number): void {
    this.missedRead();
    this.answeredInstead = true;
    // A bad line may have lost the checks, and a wait is less sure than a check.
    if (this.wholeOnly && now >= this.retestAt) this.strikes--;
    if (!this.wholeOnly) this.retestAt = now + RETEST_MS;
  }

  answeredCheck(check: Uint8Array): void {
    this.missed = this.missedBut(check);
    this.answeredInstead = false;
    this.missedSinceTrial = 0;
    if (this.answered.some((read) => sameBytes(read, check))) return;
    this.hasAnsweredCheck = true;
    this.strikes = 0;
  }

  /** Exceptions differ by function code alone, so the other table may tell more. */
  refusedDoubtfully(check: Uint8Array): void {
    this.twinFirst = !this.twinFirst && this.missed.every((missed) => missed[0] === check[0]);
  }

  missedCheck(check: Uint8Array): void {
    this.missed = [...this.missedBut(check), check].slice(-MAX_MISSED_KEPT);
    if (this.answeredInstead && !this.wholeOnly) this.strikes++;
    this.twinFirst = this.answeredInstead = false;
    this.wholeFirst = true;
    this.missedSinceTrial++;
  }

  private missedBut(check: Uint8Array): Uint8Array[] {
    return this.missed.filter((missed) => !sameBytes(missed, check));
  }
}
