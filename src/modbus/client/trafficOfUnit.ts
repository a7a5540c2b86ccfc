import { MAX_BLOCKS } from '../../constants/limits';
import type { Request } from '../framing/framing';
import type { Clock } from '../link/clock';
import type { Evidence } from '../messages/advice';
import { type Failure, isFinalException, isGatewayException } from '../messages/failure';
import { isWrite } from '../pdu/pdu';
import { addFigures, newTally, type Tally, type Trouble } from './trafficTally';

/** Room for every block, and for the ranges of edits and single reads beside them. */
export const MAX_RANGES = 4 * MAX_BLOCKS;
/**
 * A late reply explains silences until the unit has answered, or missed, this many requests. Misses
 * get longer, since reopening a silent socket loses the late replies that were on their way.
 */
const LATE_EVIDENCE = { answers: 3, misses: 6 };

/** 29 bits, so that a map takes it as a small integer. */
export function rangeKey(functionCode: number, startAddress: number, quantity: number): number {
  return (quantity << 18) | ((functionCode & 3) << 16) | startAddress;
}

/** A gateway's 0A and 0B are replies, but not the unit's. */
function isSilence(failure: Failure): boolean {
  return failure.kind === 'timeout' || isGatewayException(failure);
}

/** What one unit was asked and how it answered. Each request counts in exactly one tally. */
export class UnitTraffic {
  /** Reads, by `rangeKey`. */
  readonly ranges = new Map<number, Tally>();
  /** The reads of ranges that had to make room, and of the unit's identity. */
  readonly retired = newTally();
  readonly writes = newTally();
  readonly checks = newTally();
  /** The latest silence, until the unit answers again. */
  silence: Trouble | null = null;

  private answers = 0;
  private misses = 0;
  private lateUntil = { answers: 0, misses: 0 };
  private wrongId: number | undefined;

  constructor(private readonly clock: Clock) {}

  tallyOf({ pdu, isCheck }: Request): Tally {
    if (isCheck) return this.checks;
    if (pdu[0] > 4) return isWrite(pdu[0]) ? this.writes : this.retired;
    const key = rangeKey(pdu[0], (pdu[1] << 8) | pdu[2], (pdu[3] << 8) | pdu[4]);
    return this.ranges.get(key) ?? this.addRange(key);
  }

  succeeded(tally: Tally): void {
    tally.unitAnswers = ++this.answers;
    if (tally.trouble) tally.trouble.recoveredAt ??= this.clock.wall();
    if (this.misses > 0) this.endSilence();
  }

  failed(tally: Tally, known: Evidence, failure: Failure, at: number): void {
    const { answers, misses, lateUntil } = this;
    const evidence = {
      ...known,
      earlierWrongId: this.wrongId,
      hasAnswered: answers > 0,
      answersOthers: tally.trouble?.recoveredAt === null && answers > tally.unitAnswers,
      // One slow block among many quick ones is judged by its own last reply.
      answersLate:
        (answers < lateUntil.answers && misses < lateUntil.misses) || tally.tx - tally.lateAtTx <= 1,
    };
    tally.trouble = { failure, evidence, at, recoveredAt: null };
    if (failure.kind === 'transaction') this.wrongId = failure.got;
    if (isFinalException(failure)) {
      this.answers++;
      this.endSilence();
    } else {
      this.misses++;
      this.silence = isSilence(failure) ? tally.trouble : null;
    }
    tally.unitAnswers = this.answers;
  }

  answeredLate(tally: Tally): void {
    this.lateUntil = {
      answers: this.answers + LATE_EVIDENCE.answers,
      misses: this.misses + LATE_EVIDENCE.misses,
    };
    // Checks and writes are rare, so the one before says nothing about the next.
    if (tally !== this.checks && tally !== this.writes) tally.lateAtTx = tally.tx;
    if (tally.trouble) tally.trouble.evidence.answersLate = true;
    if (this.silence) this.silence.evidence.answersLate = true;
  }

  private addRange(key: number): Tally {
    if (this.ranges.size >= MAX_RANGES) {
      const longestUnusedFirst = [...this.ranges].sort(([, a], [, b]) => a.unitAnswers - b.unitAnswers);
      for (const [unused, tally] of longestUnusedFirst.slice(0, MAX_RANGES / 2)) {
        addFigures(this.retired, tally);
        this.ranges.delete(unused);
      }
    }
    const tally = newTally();
    this.ranges.set(key, tally);
    return tally;
  }

  /** No further check may ever be sent, so any answer ends the trouble of the last. */
  private endSilence(): void {
    this.silence = null;
    if (this.checks.trouble) this.checks.trouble.recoveredAt ??= this.clock.wall();
  }
}
