import type { ReactNode } from 'react';

import { MAX_BLOCKS } from '../../constants/limits';
import { useSaveBlocks } from '../../hooks/editing/useSaveBlocks';
import { useRoutes } from '../../hooks/useRoutes';
import { addContents, repeatedBlocks } from '../../maps/addContents';
import type { Block, Connection, ConnectionContents, ConnectionSettings, NewBlock } from '../../types/model';
import { unitWord } from '../../values/connections/describeTarget';
import { shortList } from '../../values/connections/shortList';
import { countText } from '../../values/numbers/counts';
import { spanText, TABLES } from '../../values/registers/addressing';
import { agrees, type Ask, useQuestion } from '../dialogs/useQuestion';

export type Finish = (contents: ConnectionContents, known: Partial<ConnectionSettings>) => Promise<void>;

/** As in `IR0–39, IR60–63 on units 1, 2`. */
function blocksText({ target }: Connection, blocks: Block[]): string {
  const places = new Set(
    blocks.map((block) => TABLES[block.functionCode].short + spanText(block.startAddress, block.quantity)),
  );
  const unitIds = new Set(blocks.map(({ unitId }) => unitId));
  const units = unitWord(target.type).toLowerCase() + (unitIds.size > 1 ? 's' : '');
  return `${shortList([...places])} on ${units} ${shortList([...unitIds])}`;
}

/** Asks before an address is read twice. Gives the saved blocks that go, or null if the user backs out. */
async function blocksToReplace(
  connection: Connection,
  imported: NewBlock[],
  ask: Ask,
): Promise<Block[] | null> {
  const { wholly, partly } = repeatedBlocks(connection.blocks, imported);
  const overlaps =
    partly.length > 0 ? `The import overlaps ${blocksText(connection, partly)}, which the table keeps.` : '';
  if (wholly.length === 0) {
    const question = overlaps
      ? { title: 'Read some addresses twice?', message: overlaps, yes: 'Read twice' }
      : null;
    return (await agrees(ask, question)) ? [] : null;
  }
  const answer = await ask({
    title: `Replace ${countText(wholly.length, 'block')}?`,
    message:
      `The table already reads ${blocksText(connection, wholly)}. Replace deletes the aliases and formulas there, and takes the map’s. ${overlaps}`.trim(),
    yes: 'Replace',
    no: connection.blocks.length + imported.length <= MAX_BLOCKS ? 'Keep both' : undefined,
  });
  return { yes: wholly, no: [], cancel: null }[answer];
}

/** Adds the blocks to the connection, once. Without one, opens the editor with what is `known`. */
export function useFinish(connection: Connection | undefined): [dialog: ReactNode, finish: Finish] {
  const navigation = useRoutes();
  const [, saveBlocks] = useSaveBlocks();
  const [dialog, ask] = useQuestion();
  const finish: Finish = async (contents, known) => {
    if (!connection)
      return navigation.navigate('ConnectionEditor', { type: known.target?.type ?? 'tcp', known, contents });
    await saveBlocks(connection.id, async () => {
      const replaced = await blocksToReplace(connection, contents.blocks, ask);
      return replaced && addContents(contents, replaced);
    });
  };
  return [dialog, finish];
}
