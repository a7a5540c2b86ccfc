import type { Block, NewBlock } from '../../types/model';
import {
  addBlocks,
  type ConnectionEdit,
  removeBlock,
  withSettings,
} from '../../values/connections/connectionEdits';
import { sameRange } from '../../values/registers/addressing';
import { DEFAULT_MODE, MODES } from '../../values/registers/displayModes';
import { BLANK_REGISTER, type Row, rowsOf } from '../../values/registers/rows';
import type { SearchPlan, Serves } from './searchPlan';
import { endOf, rangesOf, type Span } from './spans';

export function planFor({ unitId, functionCode, startAddress, quantity }: Block): SearchPlan {
  return { unitId, tables: [functionCode], first: startAddress, last: startAddress + quantity - 1 };
}

/** The rows that lie whole in the span, cut where its pieces are, or earlier where that would split one. */
function groupRows(block: Block, { startAddress, quantity, pieces }: Span): Row[][] {
  const longest = Math.max(...pieces.map(({ cells }) => cells.length));
  const cuts = new Set(pieces.map(endOf));
  const groups: Row[][] = [];
  let group: Row[] | undefined;
  for (const row of rowsOf(block)) {
    const end = row.address + row.width;
    if (row.address < startAddress || end > startAddress + quantity) continue;
    if (!group || cuts.has(row.address) || end - group[0].address > longest) groups.push((group = []));
    group.push(row);
  }
  return groups;
}

function partOf(block: Block, rows: Row[]): Block {
  const [{ address: startAddress, offset }] = rows;
  const quantity = rows.reduce((sum, { width }) => sum + width, 0);
  const part = withSettings(block, { ...block, startAddress, quantity });
  if (offset % MODES[block.displayMode].words === 0) return part;
  // A block's mode counts from its start, so here it would pair the wrong registers.
  for (const { address, mode } of rows) {
    const settings = part.registers[address] ?? BLANK_REGISTER;
    if (mode)
      part.registers[address] = { ...settings, displayMode: settings.displayMode ?? block.displayMode };
  }
  return { ...part, displayMode: DEFAULT_MODE };
}

/** The parts of a block that the device serves. Each of their rows reads as it did in the block. */
export async function partsOf(block: Block, spans: Span[], serves: Serves): Promise<Block[]> {
  const parts: Block[] = [];
  for (const span of spans) {
    for (const rows of groupRows(block, span)) {
      const part = partOf(block, rows);
      if (rangesOf(span).some((served) => sameRange(served, part)) || (await serves(part))) parts.push(part);
    }
  }
  return parts;
}

/** The addresses whose settings no part keeps. */
export function lostAddresses(block: Block, parts: NewBlock[]): number[] {
  return Object.keys(block.registers)
    .map(Number)
    .filter((address) => !parts.some(({ registers }) => registers[address]));
}

/** The parts take the block's place in the polling order. */
export function replaceWithParts(blockId: string, parts: NewBlock[]): ConnectionEdit {
  return (connection) => {
    const place = connection.blocks.findIndex(({ id }) => id === blockId);
    if (place < 0) return connection;
    const { blocks } = addBlocks(parts)(removeBlock(blockId)(connection));
    blocks.splice(place, 0, ...blocks.splice(blocks.length - parts.length));
    return { ...connection, blocks };
  };
}
