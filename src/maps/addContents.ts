import type { ConnectionContents, NewBlock } from '../types/model';
import { addBlocks, type ConnectionEdit } from '../values/connections/connectionEdits';

export function onEachUnit(blocks: NewBlock[], unitIds: readonly number[]): NewBlock[] {
  return unitIds.flatMap((unitId) => blocks.map((block) => ({ ...block, unitId })));
}

/** A file never renames or switches off a unit that the connection already reads, nor sets its interval. */
export function addContents({ blocks, units = {} }: ConnectionContents): ConnectionEdit {
  return (connection) => {
    const known = new Set(connection.blocks.map(({ unitId }) => unitId));
    const newUnits = Object.entries(units).filter(([unitId]) => !known.has(Number(unitId)));
    return {
      ...addBlocks(blocks)(connection),
      units: { ...connection.units, ...Object.fromEntries(newUnits) },
    };
  };
}
