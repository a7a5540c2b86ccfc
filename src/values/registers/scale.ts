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
export interface Peers {
  readers: Readers;
  /** By block id. Null for a failed read. */
  cells: Map<string, Cells | null>;
}

/** Gathers one cycle's reads. Units are kept apart, so that one's history does not hold on to another's. */
export class CycleReads {
  private readonly byUnit = new Map<number, Peers>();

  constructor(private readonly readers: Readers) {}

  /** The result goes on to fill with the unit's later reads. */
  add({ id, unitId }: Block, cells: Cells | null): Peers {
    let peers = this.byUnit.get(unitId);
    if (!peers) this.byUnit.set(unitId, (peers = { readers: this.readers, cells: new Map() }));
    peers.cells.set(id, cells);
    return peers;
  }
}

function wordAt(block: Block, address: number, cells: Cells, peers?: Peers): number | null {
  if (readsRegister(block, block, address)) return cells[address - block.startAddress];
  for (const reader of peers?.readers.of(block, address) ?? []) {
    const read = peers?.cells.get(reader.id);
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
