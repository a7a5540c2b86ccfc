import type { ReactNode } from 'react';

import { useSaveBlocks } from '../../hooks/editing/useSaveBlocks';
import { useNotify } from '../../hooks/useNotify';
import { spanKey } from '../../maps/search/spans';
import type { Connection, NewBlock } from '../../types/model';
import { addBlocks } from '../../values/connections/connectionEdits';
import { countText } from '../../values/numbers/counts';
import { sameRange } from '../../values/registers/addressing';
import { Action } from '../ui/Action';
import type { Explorer } from './useExplorer';

/** The saved block shows all that the found one would. */
function covers(saved: NewBlock, found: NewBlock): boolean {
  return (
    sameRange(saved, found) &&
    saved.displayMode === found.displayMode &&
    Object.keys(found.registers).every((address) => address in saved.registers)
  );
}

export function ExploreActions({
  connection,
  explorer,
}: {
  connection: Connection;
  explorer: Explorer;
}): ReactNode {
  const { suggestions, accepted } = explorer;
  const [isSaving, saveBlocks] = useSaveBlocks();
  const notify = useNotify();
  const add = (blocks: NewBlock[]): void => {
    const added = blocks.filter((block) => !connection.blocks.some((saved) => covers(saved, block)));
    const repeats = blocks.length - added.length;
    if (repeats > 0) notify('info', `Left out ${countText(repeats, 'block')} that the table has already`);
    void saveBlocks(connection.id, async () => addBlocks(added));
  };
  if (explorer.isFormOpen)
    return <Action look="filled" label="Find registers" onPress={explorer.findRegisters} />;
  const keys = [...suggestions.keys()].map(spanKey);
  return (
    <>
      {!keys.every(accepted.has) && (
        <Action label="Use all suggested modes" onPress={() => accepted.reset(keys)} />
      )}
      <Action
        look="filled"
        label="Add as blocks"
        disabled={isSaving || !explorer.hasTicks}
        onPress={() => add(explorer.tickedBlocks())}
      />
    </>
  );
}
