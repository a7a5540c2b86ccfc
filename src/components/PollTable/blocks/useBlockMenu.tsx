import { type ReactNode, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import type { Block, Connection } from '../../../types/model';
import { useQuestion } from '../../dialogs/useQuestion';
import type { TableView } from '../list/useTableView';
import { BlockMenu, type BlockSheet } from './BlockMenu';
import { CopySheet } from './CopySheet';
import { UnitNameSheet } from './UnitNameSheet';

/** A block's menu and the dialogs that follow it: render the first part, and call the second. */
export function useBlockMenu(
  connection: Connection,
  view: TableView,
): [dialogs: ReactNode, open: (block: Block) => void] {
  const [shown, setShown] = useState<{ block: Block; what: 'menu' | BlockSheet } | null>(null);
  const [question, ask] = useQuestion();
  const open = useCallback((block: Block) => {
    Keyboard.dismiss();
    setShown({ block, what: 'menu' });
  }, []);
  if (!shown) return [question, open];

  const { block, what } = shown;
  const common = { connection, onClose: () => setShown(null) };
  const dialog =
    what === 'menu' ? (
      <BlockMenu
        {...common}
        block={block}
        ask={ask}
        view={view}
        onSheet={(sheet) => setShown({ block, what: sheet })}
      />
    ) : (
      <Portal>
        {what === 'copy' ? (
          <CopySheet {...common} block={block} />
        ) : (
          <UnitNameSheet {...common} unitId={block.unitId} />
        )}
      </Portal>
    );
  return [dialog, open];
}
