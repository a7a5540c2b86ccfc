import { type Cells, isBitCode, MAX_QUANTITY } from '../../modbus/pdu/pdu';
import type { ReadCode } from '../../types/model';
import type { Prober } from './prober';
import type { SearchPlan } from './searchPlan';
import { endOf, type Piece } from './spans';

const ILLEGAL_FUNCTION = 0x01;
const GROWTH = 4;
/** One block's worth, so that splitting a block leaves nothing untried. */
const MOST_SINGLES_CAUGHT_UP = MAX_QUANTITY[3];

/**
 * Goes through one table. A read is served whole or not at all, so a refusal says nothing about any one
 * address: a hole takes a pair and a single at each address, and readable ground a few long reads.
 */
export class TableWalk {
  /** In the order found. */
  readonly pieces: Piece[] = [];
  /** Addresses not tried alone, as the device has taken only whole 32-bit values. */
  readonly untriedSingles: number[] = [];
  isMissing = false;
  next: number;

  /** Reads grow by this, so that none splits a 32-bit value. */
  private readonly step: 1 | 2;
  private singles: 'unknown' | 'refused' | 'taken' = 'unknown';
  /** What two pieces in a row have grown to: the device's limit, as a rule. */
  private fullLength = 0;

  constructor(
    private readonly prober: Prober,
    private readonly plan: SearchPlan,
    readonly functionCode: ReadCode,
  ) {
    this.next = plan.first;
    this.step = isBitCode(functionCode) ? 1 : 2;
  }

  async run(): Promise<void> {
    while (this.next <= this.plan.last && !this.isMissing) {
      const start = this.next;
      const isFound =
        (await this.takeFull(start)) || (await this.takeLongest(start)) || (await this.takeLone(start));
      this.next = isFound ? endOf(this.lastPiece) : start + 1;
    }
    this.next = this.plan.last + 1;
    if (this.singles === 'taken' || this.untriedSingles.length <= MOST_SINGLES_CAUGHT_UP)
      for (const address of this.untriedSingles.splice(0)) await this.takeSingle(address);
  }

  get hasWholeValues(): boolean {
    return this.singles === 'refused';
  }

  private get lastPiece(): Piece {
    return this.pieces[this.pieces.length - 1];
  }

  private follows(start: number): boolean {
    return this.pieces.length > 0 && endOf(this.lastPiece) === start;
  }

  private async takeFull(start: number): Promise<boolean> {
    const isAtLimit = this.follows(start) && this.lastPiece.cells.length === this.fullLength;
    const cells = isAtLimit ? await this.read(start, this.fullLength) : null;
    if (cells) this.pieces.push({ startAddress: start, cells });
    return cells !== null;
  }

  private async takeLongest(start: number): Promise<boolean> {
    const cells = await this.read(start, this.step);
    if (!cells) return false;
    if (this.untriedSingles.at(-1) === start - 1) await this.takeSingle(this.untriedSingles.pop() as number);
    this.pieces.push({ startAddress: start, cells });
    await this.grow(start);
    if (this.step === 2 && this.singles !== 'taken') {
      const single = (await this.read(start, 1)) ?? (await this.read(endOf(this.lastPiece) - 1, 1));
      this.singles = single ? 'taken' : 'refused';
    }
    await this.join();
    return true;
  }

  /** For a register that starts no pair. */
  private async takeLone(address: number): Promise<boolean> {
    if (this.step === 1) return false;
    if (this.singles !== 'refused' || this.follows(address)) return this.takeSingle(address);
    this.untriedSingles.push(address);
    return false;
  }

  private async takeSingle(address: number): Promise<boolean> {
    const cells = await this.read(address, 1);
    if (!cells) return false;
    this.singles = 'taken';
    this.pieces.push({ startAddress: address, cells });
    await this.join();
    return true;
  }

  /** Lengthens the last piece by leaps, and after a refusal by halves. Lengths count in steps. */
  private async grow(start: number): Promise<void> {
    const most = Math.floor(this.roomAt(start) / this.step);
    let [served, refused] = [1, most + 1];
    while (served + 1 < refused) {
      const steps = refused > most ? Math.min(served * GROWTH, most) : (served + refused) >> 1;
      const cells = await this.read(start, steps * this.step);
      if (cells) this.pieces.splice(-1, 1, { startAddress: start, cells });
      [served, refused] = cells ? [steps, refused] : [served, steps];
    }
  }

  /** Makes one piece of the last two, if they touch and the device serves them at once. */
  private async join(): Promise<void> {
    if (this.pieces.length < 2) return;
    const [before, last] = this.pieces.slice(-2);
    if (endOf(before) !== last.startAddress) return;
    const { startAddress } = before;
    const cells = await this.read(startAddress, endOf(last) - startAddress);
    if (cells) this.pieces.splice(-2, 2, { startAddress, cells });
    else if (before.cells.length === last.cells.length) this.fullLength = last.cells.length;
  }

  private roomAt(start: number): number {
    return Math.min(this.plan.last + 1 - start, MAX_QUANTITY[this.functionCode]);
  }

  private async read(startAddress: number, quantity: number): Promise<Cells | null> {
    if (this.isMissing || quantity > this.roomAt(startAddress)) return null;
    const { functionCode } = this;
    const outcome = await this.prober.probe({
      unitId: this.plan.unitId,
      functionCode,
      startAddress,
      quantity,
    });
    if (outcome.ok) return outcome.cells;
    const { failure } = outcome;
    // A table that has given values exists, whatever the device calls its holes.
    this.isMissing =
      failure.kind === 'exception' && failure.code === ILLEGAL_FUNCTION && this.pieces.length === 0;
    return null;
  }
}
