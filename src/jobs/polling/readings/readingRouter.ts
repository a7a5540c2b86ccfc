import type { Block, Connection } from '../../../types/model';
import type { Sample } from '../../../values/registers/sample';
import { CycleReads } from '../../../values/registers/scale';
import type { ConnectionLog } from '../../logging/connectionLog';
import type { ReadingSink } from '../readingSink';
import { PolledBlocks } from './polledBlocks';
import { ScaleQueue } from './scaleQueue';

/** One cycle, or the reads after one write. */
interface Round {
  reads: CycleReads;
  /** Null if no sample can have to wait. */
  queue: ScaleQueue | null;
}

/** Says which blocks to read, and takes each sample to the screens and the log once it can be scaled. */
export class ReadingRouter {
  blocks: PolledBlocks;
  private cycle: Round | null = null;
  private outOfTurn: Round | null = null;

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
    const { all, readers, shareScales } = this.blocks;
    const queue = shareScales ? new ScaleQueue({ onReady: this.show, onReadyInOrder: this.record }) : null;
    this.cycle = { reads: new CycleReads(readers), queue };
    this.log.beginCycle();
    return all;
  }

  /** These reads are not logged: a log has one row for each register and cycle. */
  beginOutOfTurn(blockId: string): Set<Block> {
    const onReady = (block: Block, sample: Sample): void => {
      this.cycle?.queue?.overtake(block.id);
      this.show(block, sample);
      this.sink.flush();
    };
    this.outOfTurn = { reads: new CycleReads(this.blocks.readers), queue: new ScaleQueue({ onReady }) };
    return this.blocks.withScales(blockId);
  }

  /** False if an edit has made the reply void. Others may wait for its scale registers all the same. */
  add(asked: Block, sample: Sample, isOutOfTurn: boolean): boolean {
    const { reads, queue } = (isOutOfTurn ? this.outOfTurn : this.cycle) as Round;
    const block = this.blocks.current(asked);
    sample.peers = reads.add(asked, sample.cells);
    if (queue) {
      queue.add(block ?? asked, sample, sample.peers);
    } else if (block) {
      this.sink.add(block, sample);
      this.log.record(block, sample);
    }
    return block !== null;
  }

  /** Also for a cycle that is cut short. */
  endCycle(): void {
    this.cycle?.queue?.end();
  }

  private readonly show = (asked: Block, sample: Sample): void => {
    if (this.blocks.current(asked)) this.sink.add(asked, sample);
  };

  private readonly record = (asked: Block, sample: Sample): void => {
    const block = this.blocks.current(asked);
    if (block) this.log.record(block, sample);
  };
}
