import type { Evidence } from '../messages/advice';
import type { Failure } from '../messages/failure';

export interface Figures {
  tx: number;
  rx: number;
  err: number;
  /** Over the `rx` replies. */
  minRoundTripMs: number;
  maxRoundTripMs: number;
  totalRoundTripMs: number;
}

export const NO_FIGURES: Figures = {
  tx: 0,
  rx: 0,
  err: 0,
  minRoundTripMs: Infinity,
  maxRoundTripMs: 0,
  totalRoundTripMs: 0,
};

/** A failure, with what was known around it. Its times are the wall clock's. */
export interface Trouble {
  failure: Failure;
  evidence: Evidence;
  at: number;
  recoveredAt: number | null;
}

/** The figures and the latest trouble of one kind of request to one unit. */
export interface Tally extends Figures {
  trouble: Trouble | null;
  /** How many answers the unit had given when the latest of these requests ended. */
  unitAnswers: number;
  /** What `tx` was when one of these requests was last answered late. */
  lateAtTx: number;
}

export function newTally(): Tally {
  return { ...NO_FIGURES, trouble: null, unitAnswers: 0, lateAtTx: -Infinity };
}

export function addFigures(sum: Figures, part: Figures): void {
  sum.tx += part.tx;
  sum.rx += part.rx;
  sum.err += part.err;
  sum.totalRoundTripMs += part.totalRoundTripMs;
  if (part.minRoundTripMs < sum.minRoundTripMs) sum.minRoundTripMs = part.minRoundTripMs;
  if (part.maxRoundTripMs > sum.maxRoundTripMs) sum.maxRoundTripMs = part.maxRoundTripMs;
}

export function addReply(figures: Figures, roundTripMs: number): void {
  figures.rx++;
  figures.totalRoundTripMs += roundTripMs;
  if (roundTripMs < figures.minRoundTripMs) figures.minRoundTripMs = roundTripMs;
  if (roundTripMs > figures.maxRoundTripMs) figures.maxRoundTripMs = roundTripMs;
}
