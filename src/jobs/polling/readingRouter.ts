import type { Block, Connection } from '../../types/model';
import type { Sample } from '../../values/registers/sample';
import type { ConnectionLog } from '../logging/connectionLog';
import { PolledBlocks } from './polledBlocks';
import { ReadingRound } from './readingRound';
import type { ReadingSink } from './readingSink';

/** Says which blocks to read, and takes each sample to the screens and the log once it can be scaled. */
export class ReadingRouter {
  blocks: PolledBlocks;
  private cycle: ReadingRound | null = null;
  private outOfTurn: ReadingRound | null = null;

  constructor(
    connection: Connection,
    private readonly sink: ReadingSink,
    private readonly log: ConnectionLog,
  ) {
    this.blocks = new PolledBlocks(connection);
  }

  update(connection: Connection): void {
    this.blocks = new PolledBlocks(connection);
  }

  beginCycle(): Block[] {
    this.cycle = new ReadingRound(this.blocks.readers, {
      onReady: (block, sample) => this.show(block, sample),
      onReadyInOrder: (asked, sample) => {
        const block = this.blocks.current(asked);
        if (block) this.log.record(block, sample);
      },
    });
    return this.blocks.all;
  }

  /** These reads are not logged: a log has one row for each register and cycle. */
  beginOutOfTurn(blockId: string): Set<Block> {
    this.outOfTurn = new ReadingRound(this.blocks.readers, {
      onReady: (block, sample) => {
        this.cycle?.overtake(block.id);
        this.show(block, sample);
        this.sink.flush();
      },
    });
    return this.blocks.withScales(blockId);
  }

  add(block: Block, sample: Sample, isOutOfTurn: boolean): void {
    (isOutOfTurn ? this.outOfTurn : this.cycle)?.add(block, sample);
  }

  /** Also for a cycle that is cut short. */
  endCycle(): void {
    this.cycle?.end();
  }

  private show(block: Block, sample: Sample): void {
    if (this.blocks.current(block)) this.sink.add(block, sample);
  }
}
