import type { Block } from '../../../types/model';
import type { Sample } from '../../../values/registers/sample';
import type { Peers } from '../../../values/registers/scale';

interface Listener {
  /** The sample has all the scale registers that it will get. */
  onReady(block: Block, sample: Sample): void;
  /** The same, but in the order of reading. */
  onReadyInOrder?(block: Block, sample: Sample): void;
}

interface Held {
  block: Block;
  sample: Sample;
  /** How many blocks it still waits for. */
  missing: number;
  isOvertaken: boolean;
}

/** Samples wait here for the blocks that hold their scale registers. */
export class ScaleQueue {
  /** From the first sample that waits. */
  private readonly held: Held[] = [];
  private readonly waitingFor = new Map<string, Held[]>();

  constructor(private readonly listener: Listener) {}

  add(block: Block, sample: Sample, peers: Peers): void {
    const entry: Held = { block, sample, missing: 0, isOvertaken: false };
    for (const scales of sample.cells ? peers.readers.scalesOf(block) : []) {
      if (peers.cellsOf(scales) === undefined) this.wait(entry, scales.id);
    }
    if (entry.missing === 0) this.listener.onReady(block, sample);
    if (this.held.length > 0) this.release(block, sample);
    this.held.push(entry);
    this.drain();
  }

  /** A newer sample of the block is in view, which the one that waits must not replace. */
  overtake(blockId: string): void {
    for (const entry of this.held) if (entry.block.id === blockId) entry.isOvertaken = true;
  }

  /** A sample that still waits counts as not read. */
  end(): void {
    for (const { block, sample, missing } of this.held.splice(0))
      if (missing === 0) this.listener.onReadyInOrder?.(block, sample);
  }

  private wait(entry: Held, blockId: string): void {
    const waiting = this.waitingFor.get(blockId) ?? [];
    this.waitingFor.set(blockId, waiting);
    waiting.push(entry);
    entry.missing++;
  }

  private release(scales: Block, { cells, steadyAt }: Sample): void {
    for (const entry of this.waitingFor.get(scales.id) ?? []) {
      if (--entry.missing > 0 || entry.isOvertaken) continue;
      // Its age counts from now, or a slow but healthy cycle would leave it overdue.
      this.listener.onReady(entry.block, cells ? { ...entry.sample, steadyAt } : entry.sample);
    }
    this.waitingFor.delete(scales.id);
  }

  private drain(): void {
    while (this.held.length > 0 && this.held[0].missing === 0) {
      const { block, sample } = this.held.shift() as Held;
      this.listener.onReadyInOrder?.(block, sample);
    }
  }
}
