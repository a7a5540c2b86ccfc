import type { Block, Connection } from '../../../types/model';
import { switchedOn } from '../../../values/connections/units';
import { sameRange } from '../../../values/registers/addressing';
import { Readers } from '../../../values/registers/scale';

/** The blocks that one version of a connection polls: those of the units that are switched on. */
export class PolledBlocks {
  readonly all: Block[];
  readonly readers: Readers;
  /** Some block takes a scale register from another. */
  readonly shareScales: boolean;
  private readonly byId: Map<string, Block>;

  constructor(connection: Connection) {
    this.all = switchedOn(connection, connection.blocks);
    this.readers = new Readers(this.all);
    this.shareScales = this.all.some((block) => this.readers.scalesOf(block).length > 0);
    this.byId = new Map(this.all.map((block) => [block.id, block]));
  }

  /** The block as it is now. Null if an edit has made its reply void. */
  current(asked: Block): Block | null {
    const block = this.byId.get(asked.id);
    return block && (block === asked || sameRange(block, asked)) ? block : null;
  }

  /** A block and all that must be read with it. */
  withScales(blockId: string): Set<Block> {
    const first = this.byId.get(blockId);
    const needed = new Set(first && [first]);
    for (const block of needed) for (const scales of this.readers.scalesOf(block)) needed.add(scales);
    return needed;
  }
}
