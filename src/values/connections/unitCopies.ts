import { MAX_BLOCKS } from '../../constants/limits';
import type { Block, Connection, ReadRange } from '../../types/model';
import { accept, type Parsed, reject } from '../input/parsed';
import { countText } from '../numbers/counts';
import { overlap, placeText, sameRange } from '../registers/addressing';
import { TOO_MANY_BLOCKS } from './connectionEdits';
import { unitWord } from './describeTarget';
import { shortList } from './shortList';
import { blocksOfUnit } from './units';

export interface UnitCopies {
  /** They keep their originals' ids until `addBlocks` gives them their own. */
  blocks: Block[];
  /** What will be added, and what will not. */
  summary: string;
}

function scaleRegistersOf(block: Block): ReadRange[] {
  return Object.values(block.registers).flatMap((register) =>
    register?.scaleRegister === undefined
      ? []
      : { ...block, startAddress: register.scaleRegister, quantity: 1 },
  );
}

/** Adds the siblings that read a scale register which neither `wanted` nor `own` reads. */
function withScaleBlocks(wanted: Block[], siblings: Block[], own: Block[]): Block[] {
  const needed = [...wanted];
  // The loop also visits what it appends, as a scale register's block may have scaled values too.
  for (const block of needed) {
    for (const scale of scaleRegistersOf(block)) {
      const readsIt = (other: Block): boolean => overlap(other, scale);
      const source = !needed.some(readsIt) && !own.some(readsIt) && siblings.find(readsIt);
      if (source) needed.push(source);
    }
  }
  return siblings.filter((block) => needed.includes(block));
}

function summaryOf(connection: Connection, chosen: Block[], unitIds: number[], copies: Block[]): string {
  const unit = unitWord(connection.target.type).toLowerCase();
  const chosenIds = new Set(chosen.map(({ id }) => id));
  const sentence = (start: string, concerns: (added: Block[], unitId: number) => boolean): string[] => {
    const ids = unitIds.filter((unitId) => concerns(blocksOfUnit({ blocks: copies }, unitId), unitId));
    return ids.length > 0 ? [`${start} ${unit}${ids.length > 1 ? 's' : ''} ${shortList(ids)}.`] : [];
  };
  const forScales = copies
    .filter(({ id }) => !chosenIds.has(id))
    .map(({ functionCode, startAddress, quantity }) => placeText(functionCode, startAddress, quantity));
  return [
    ...sentence(`Adds ${countText(copies.length, 'block')} to`, (added) => added.length > 0),
    ...(forScales.length > 0
      ? [`Included for the scale registers: ${shortList([...new Set(forScales)])}.`]
      : []),
    ...sentence(
      'A block that is already there stays as it is, on',
      (added) => added.filter(({ id }) => chosenIds.has(id)).length < chosen.length,
    ),
    ...sentence('Some addresses will be read twice on', (added, unitId) =>
      blocksOfUnit(connection, unitId).some((own) => added.some((copy) => overlap(own, copy))),
    ),
  ].join('\n');
}

/** Copies of blocks of one unit for other units. A unit that has a block's range keeps its own. */
export function planCopies(connection: Connection, chosen: Block[], unitIds: number[]): Parsed<UnitCopies> {
  const siblings = blocksOfUnit(connection, chosen[0].unitId);
  const room = MAX_BLOCKS - connection.blocks.length;
  const blocks: Block[] = [];
  for (const unitId of unitIds) {
    const own = blocksOfUnit(connection, unitId);
    const missing = chosen.filter((block) => {
      const copy = { ...block, unitId };
      return !own.some((other) => sameRange(other, copy));
    });
    blocks.push(...withScaleBlocks(missing, siblings, own).map((block) => ({ ...block, unitId })));
    if (blocks.length > room) return reject(`${TOO_MANY_BLOCKS}: there is room for ${room} more`);
  }
  return blocks.length > 0
    ? accept({ blocks, summary: summaryOf(connection, chosen, unitIds, blocks) })
    : reject(`Nothing to copy: ${chosen.length > 1 ? 'these blocks are' : 'this block is'} already there`);
}
