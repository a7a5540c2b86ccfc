import type { ReadRange } from '../../types/model';
import type { Failed } from '../link/transport';
import { type Failure, isGatewayException } from '../messages/failure';
import type { ReadOutcome } from './client';

interface SilentUnit {
  cause: Failed;
  /** Counts its real requests, to give each of its blocks a turn. */
  turn: number;
  /** The one block that is sent this cycle. */
  asked?: ReadRange;
}

function isUnreached(failure: Failure): boolean {
  return (
    failure.kind === 'unreachable' ||
    failure.kind === 'adapter' ||
    (failure.kind === 'not-modbus' && failure.flood === true)
  );
}

function isHangUp(failure: Failure): boolean {
  return failure.kind === 'unreachable' && failure.problem === 'dropped';
}

function isSilence(failure: Failure): boolean {
  return ['timeout', 'garbled', 'not-modbus'].includes(failure.kind) || isGatewayException(failure);
}

/** Decides which of a cycle's blocks are sent, so that what is dead does not slow what is alive. */
export class CyclePlan {
  private readonly silent = new Map<number, SilentUnit>();
  private readonly missed = new Map<number, Failed>();
  /** By unit, the cycle of its last answer. */
  private readonly heardIn: number[] = [];
  private cycle = 0;
  private noLink: Failed | null = null;
  private hasHeardAny = false;
  private firstBlock = 0;

  /** Returns the blocks in the order to take them. */
  begin<Block extends ReadRange>(blocks: readonly Block[]): readonly Block[] {
    if (this.missed.size > 0) this.findSilentUnits();
    if (this.silent.size > 0) this.giveTurns(blocks);
    // It may be the first block that makes the device hang up, and the others must get their chance.
    this.firstBlock = this.noLink && isHangUp(this.noLink.failure) ? this.firstBlock + 1 : 0;
    this.noLink = null;
    this.hasHeardAny = false;
    this.cycle++;
    if (this.firstBlock === 0) return blocks;
    return blocks.map((_, index) => blocks[(index + this.firstBlock) % blocks.length]);
  }

  /** What the block shows in place of being sent, or null if it is to be sent. */
  excuse(block: ReadRange): Failed | null {
    const unit = this.silent.get(block.unitId);
    return this.noLink ?? (unit && unit.asked !== block ? unit.cause : null);
  }

  /** Takes the outcome of a block that was not excused. */
  note({ unitId }: ReadRange, outcome: ReadOutcome): void {
    if (outcome.ok) return this.heard(unitId);
    const { failure } = outcome;
    const cause: Failed = { ok: false, failure, sent: false };
    const unit = this.silent.get(unitId);
    if (unit && outcome.sent) unit.turn++;
    if (unit) unit.cause = cause;
    if (isHangUp(failure) && (unit || this.hasHeardAny)) {
      // Some gateways hang up when a slave does not answer.
      if (!unit) this.silent.set(unitId, { cause, turn: 0 });
    } else if (isUnreached(failure)) {
      // One failed connect stands for the whole cycle.
      this.noLink = cause;
    } else if (isSilence(failure)) {
      this.missed.set(unitId, cause);
    } else if (failure.kind !== 'closed' && failure.kind !== 'cancelled') {
      this.heard(unitId);
    }
  }

  private heard(unitId: number): void {
    this.heardIn[unitId] = this.cycle;
    this.hasHeardAny = true;
    this.silent.delete(unitId);
  }

  private findSilentUnits(): void {
    for (const [unitId, cause] of this.missed) {
      const wasSilent = !this.noLink && this.heardIn[unitId] !== this.cycle;
      if (wasSilent && !this.silent.has(unitId)) this.silent.set(unitId, { cause, turn: 0 });
    }
    this.missed.clear();
  }

  private giveTurns(blocks: readonly ReadRange[]): void {
    for (const [unitId, unit] of this.silent) {
      const own = blocks.filter((block) => block.unitId === unitId);
      if (own.length === 0) this.silent.delete(unitId);
      else unit.asked = own[unit.turn % own.length];
    }
  }
}
