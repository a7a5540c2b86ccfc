import { lostAddresses } from '../../maps/search/splitBlock';
import type { Block, BlockSettings, Connection } from '../../types/model';
import { droppedAddresses, withSettings } from '../../values/connections/connectionEdits';
import { shortList } from '../../values/connections/shortList';
import { unitTitle } from '../../values/connections/units';
import { countText } from '../../values/numbers/counts';
import { placeText, sameRange, TABLES } from '../../values/registers/addressing';
import { hiddenAddresses } from '../../values/registers/rows';
import type { Question } from '../dialogs/useQuestion';
import { shortName } from '../ui/shortName';

/** As in `1 (Current), 4 and 12 more`. */
function listText({ registers }: Block, addresses: number[]): string {
  const listed = addresses.map((address) => {
    const alias = registers[address]?.alias;
    return alias ? `${address} (${shortName(alias)})` : address;
  });
  return shortList(listed);
}

/** A new block starts as the last one, so a Save too early would repeat it. */
export function repeatQuestion(
  connection: Connection,
  edited: Block | undefined,
  settings: BlockSettings,
): Question | null {
  const isSame = (block: Block): boolean => sameRange(block, settings);
  if ((edited && isSame(edited)) || !connection.blocks.some(isSame)) return null;
  const { unitId, functionCode, startAddress, quantity } = settings;
  const place = placeText(functionCode, startAddress, quantity).toLowerCase();
  return {
    title: 'Read the same block twice?',
    message: `${unitTitle(connection, unitId)} already has a block for ${place}.`,
    yes: 'Read twice',
  };
}

/** The same address in another table is another register. Yes moves the settings, and no drops them. */
export function tableQuestion(block: Block, settings: BlockSettings): Question | null {
  const kept = Object.keys(withSettings(block, settings).registers).map(Number);
  if (kept.length === 0 || settings.functionCode === block.functionCode) return null;
  const [from, to] = [block, settings].map(({ functionCode }) => TABLES[functionCode].name.toLowerCase());
  return {
    title: `Move aliases and formulas to the ${to}?`,
    message: `They were set for the ${from}: ${listText(block, kept)}. The ${to} at those addresses may hold something else.`,
    yes: 'Move and save',
    no: 'Drop and save',
  };
}

/** `cause` starts a sentence that the addresses end. */
function lossQuestion(block: Block, lost: number[], cause: string, yes: string): Question | null {
  if (lost.length === 0) return null;
  return {
    title: `Drop the settings of ${countText(lost.length, 'register')}?`,
    message: `${cause} ${listText(block, lost)}. Alias, unit, mode and formula are deleted there.`,
    yes,
  };
}

export function dropQuestion(block: Block, settings: BlockSettings): Question | null {
  return lossQuestion(block, droppedAddresses(block, settings), 'The new range leaves out', 'Drop and save');
}

export function splitQuestion(block: Block, parts: Block[]): Question | null {
  return lossQuestion(block, lostAddresses(block, parts), 'The device does not serve', 'Drop and split');
}

export function hideQuestion(before: Block, after: Block): Question | null {
  const hiddenBefore = hiddenAddresses(before);
  const hidden = hiddenAddresses(after).filter((address) => !hiddenBefore.includes(address));
  if (hidden.length === 0) return null;
  return {
    title: `Hide ${countText(hidden.length, 'register')} in a wider value?`,
    message: `The table will have no row for ${listText(after, hidden)}. Alias, unit, mode and formula are kept there, and return with a narrower mode.`,
    yes: 'Hide and save',
  };
}
