import { SCALE_EXPONENT } from '../../constants/limits';
import type { Cells } from '../../modbus/pdu/pdu';
import type { Block, ReadRange } from '../../types/model';
import { readsRegister } from './addressing';

/** Finds the blocks that read a register, and searches only once for each. */
export class Readers {
  private readonly found = new Map<number, Block[]>();
  private readonly scales = new Map<Block, Block[]>();

  constructor(private readonly blocks: readonly Block[]) {}

  /** In the unit and table of `range`. */
  of(range: ReadRange, address: number): Block[] {
    const key = (range.unitId << 19) | (range.functionCode << 16) | address;
    let readers = this.found.get(key);
    if (!readers)
      this.found.set(key, (readers = this.blocks.filter((block) => readsRegister(block, range, address))));
    return readers;
  }

  /** The other blocks that read this one's scale registers. */
  scalesOf(block: Block): Block[] {
    let scales = this.scales.get(block);
    if (!scales) {
      const readers = Object.values(block.registers).flatMap((settings) => {
        const address = settings?.scaleRegister;
        return address === undefined || readsRegister(block, block, address) ? [] : this.of(block, address);
      });
      this.scales.set(block, (scales = [...new Set(readers)]));
    }
    return scales;
  }
}

/** What one unit's blocks gave in one cycle. A sample keeps it, so a scale register set later finds its past. */
export class Peers {
  /** Blocks and their cells in turn. Most are never looked up, so they are indexed only on demand. */
  private readonly unindexed: (Block | Cells | null)[] = [];
  private byId: Map<string, Cells | null> | null = null;

  constructor(readonly readers: Readers) {}

  add(block: Block, cells: Cells | null): void {
    this.unindexed.push(block, cells);
  }

  /** Null for a failed read, and undefined if the block has not been read. */
  cellsOf({ id }: Block): Cells | null | undefined {
    const { unindexed } = this;
    this.byId ??= new Map();
    while (unindexed.length > 0) {
      const cells = unindexed.pop() as Cells | null;
      this.byId.set((unindexed.pop() as Block).id, cells);
    }
    return this.byId.get(id);
  }
}

/** Gathers one cycle's reads. Units are kept apart, so that one's history does not hold on to another's. */
export class CycleReads {
  private readonly byUnit: Partial<Record<number, Peers>> = {};

  constructor(private readonly readers: Readers) {}

  /** The result goes on to fill with the unit's later reads. */
  add(block: Block, cells: Cells | null): Peers {
    const peers = (this.byUnit[block.unitId] ??= new Peers(this.readers));
    peers.add(block, cells);
    return peers;
  }
}

function wordAt(block: Block, address: number, cells: Cells, peers?: Peers): number | null {
  if (readsRegister(block, block, address)) return cells[address - block.startAddress];
  for (const reader of peers?.readers.of(block, address) ?? []) {
    const read = peers?.cellsOf(reader);
    if (read) return read[address - reader.startAddress];
  }
  return null;
}

/** The power of ten in a scale register, when `block` gave `cells`. Null if there was no good one. */
export function exponentOf(block: Block, address: number, cells: Cells, peers?: Peers): number | null {
  const word = wordAt(block, address, cells, peers);
  if (word === null) return null;
  const exponent = (word << 16) >> 16;
  return exponent >= SCALE_EXPONENT.min && exponent <= SCALE_EXPONENT.max ? exponent : null;
}
