const MISSED_CHECKS_BEFORE_TRYING = 2;
/** A unit that has answered a check before is more likely to have lost a few than to have changed. */
const STRIKES_IF_EVER_CHECKED = 3;

/** What a unit has shown of how it takes check reads. */
export class UnitHabits {
  /** The read that it last answered with values. */
  answered: Uint8Array | null = null;
  twinFirst = false;
  /** It has ignored a search's read, so it may ignore part of a range too. */
  isSilentAtHoles = false;

  /** The last one before `answered` of another table or quantity. */
  private answeredBefore: Uint8Array | null = null;
  private missedChecks = 0;
  private answeredInstead = false;
  /** Times that it has answered the real request, and no check before or after. */
  private strikes = 0;
  private hasAnsweredCheck = false;

  /** It answers its documented ranges and nothing else. */
  get ignoresChecks(): boolean {
    return this.strikes >= (this.hasAnsweredCheck ? STRIKES_IF_EVER_CHECKED : 1);
  }

  get isWorthChecking(): boolean {
    return !this.ignoresChecks && this.missedChecks < MISSED_CHECKS_BEFORE_TRYING;
  }

  get provenChecks(): Uint8Array[] {
    return this.isSilentAtHoles ? [this.answered, this.answeredBefore].filter((read) => read !== null) : [];
  }

  gaveValues(read: Uint8Array): void {
    const { answered } = this;
    if (answered && (answered[0] !== read[0] || answered[4] !== read[4])) this.answeredBefore = answered;
    this.answered = read;
    this.twinFirst = this.answeredInstead = false;
    this.missedChecks = 0;
  }

  /** A real read has ended without values. */
  wasAsked(repliedDoubtfully: boolean): void {
    this.missedChecks = 0;
    this.answeredInstead = repliedDoubtfully;
  }

  answeredCheck(): void {
    this.hasAnsweredCheck = true;
    this.answeredInstead = false;
    this.missedChecks = this.strikes = 0;
  }

  missedCheck(): void {
    if (this.answeredInstead) this.strikes++;
    this.twinFirst = this.answeredInstead = false;
    this.missedChecks++;
  }
}
