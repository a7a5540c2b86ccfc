import type { Bounds } from '../../../src/constants/limits';
import { readOwnMap } from '../../../src/maps/own/readOwnMap';
import { readSheets } from '../../../src/maps/tables/readSheets';
import type { NewBlock } from '../../../src/types/model';
import { integerArgument, required } from '../../node/commandLine';
import { printSkipped, readMapFile } from '../../node/mapFile';

/** `--unit` never goes unheeded: where no row is left for it, it moves a map of one unit. */
function movedTo(unitId: number, blocks: NewBlock[]): NewBlock[] {
  const named = [...new Set(blocks.map((block) => block.unitId))];
  if (named.includes(unitId)) return blocks;
  if (named.length > 1) throw new Error(`--unit: the map names its units itself (${named.join(', ')})`);
  return blocks.map((block) => ({ ...block, unitId }));
}

export async function mapBlocks(file: string, unit: string | undefined, units: Bounds): Promise<NewBlock[]> {
  const unitId = unit === undefined ? undefined : integerArgument('--unit', unit, units);
  const [sheet] = required('--map', await readSheets(await readMapFile(file)));
  const { contents, skipped } = required('--map', readOwnMap(sheet.rows, unitId));
  printSkipped(skipped);
  const all = unitId === undefined ? contents.blocks : movedTo(unitId, contents.blocks);
  const blocks = all.filter((block) => !contents.units?.[block.unitId]?.isOff);
  if (blocks.length === 0) throw new Error('--map: it has no block of a unit that is on');
  for (const block of blocks) integerArgument(`--map: unit ${block.unitId}`, String(block.unitId), units);
  return blocks;
}
