import type { Block, ConnectionContents, NewBlock } from '../types/model';
import { addBlocks, type ConnectionEdit } from '../values/connections/connectionEdits';
import { overlap } from '../values/registers/addressing';

export function onEachUnit(blocks: Omit<NewBlock, 'unitId'>[], unitIds: readonly number[]): NewBlock[] {
  return unitIds.flatMap((unitId) => blocks.map((block) => ({ ...block, unitId })));
}

/** The saved blocks whose addresses an import would read again. */
export function repeatedBlocks(saved: Block[], imported: NewBlock[]): Record<'wholly' | 'partly', Block[]> {
  const wholly: Block[] = [];
  const partly: Block[] = [];
  for (const block of saved) {
    const overlapping = imported.filter((other) => other.unitId === block.unitId && overlap(other, block));
    if (overlapping.length > 0) (isCovered(block, overlapping) ? wholly : partly).push(block);
  }
  return { wholly, partly };
}

function isCovered(block: Block, others: NewBlock[]): boolean {
  let reached = block.startAddress;
  for (const { startAddress, quantity } of others.sort((a, b) => a.startAddress - b.startAddress)) {
    if (startAddress <= reached) reached = Math.max(reached, startAddress + quantity);
  }
  return reached >= block.startAddress + block.quantity;
}

/** A file never renames or switches off a unit that the connection already reads, nor sets its interval. */
export function addContents(
  { blocks, units = {} }: ConnectionContents,
  replaced: Block[] = [],
): ConnectionEdit {
  return (connection) => {
    const known = new Set(connection.blocks.map(({ unitId }) => unitId));
    const newUnits = Object.entries(units).filter(([unitId]) => !known.has(Number(unitId)));
    const replacedIds = new Set(replaced.map(({ id }) => id));
    const kept = connection.blocks.filter(({ id }) => !replacedIds.has(id));
    return {
      ...addBlocks(blocks)({ ...connection, blocks: kept }),
      units: { ...connection.units, ...Object.fromEntries(newUnits) },
    };
  };
}
