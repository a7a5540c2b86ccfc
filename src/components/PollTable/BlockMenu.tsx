import type { ReactNode } from 'react';

import { useAttempt } from '../../hooks/useAttempt';
import { useConnectionChanges } from '../../hooks/useConnectionChanges';
import { useRoutes } from '../../hooks/useRoutes';
import type { Block, Connection } from '../../types/model';
import { type ConnectionEdit, moveBlock, removeBlock } from '../../values/connections/connectionEdits';
import { unitWord } from '../../values/connections/describeTarget';
import { type MenuItem, MenuSheet } from '../dialogs/MenuSheet';
import type { Ask } from '../dialogs/useQuestion';
import { blockTitle } from './BlockHeader';

interface Props {
  connection: Connection;
  block: Block;
  ask: Ask;
  onMove(block: Block): void;
  onClose(): void;
}

export function BlockMenu({ connection, block, ask, onMove, onClose }: Props): ReactNode {
  const changes = useConnectionChanges();
  const navigation = useRoutes();
  const attempt = useAttempt();
  const title = `${unitWord(connection.target.type)} ${block.unitId} · ${blockTitle(block)}`;
  const position = connection.blocks.indexOf(block);
  const save = (edit: ConnectionEdit): void => void attempt('save', () => changes.edit(connection.id, edit));
  const move = (step: 1 | -1): void => {
    onMove(block);
    save(moveBlock(block.id, step));
  };

  const items: (MenuItem | false)[] = [
    {
      label: 'Edit',
      icon: 'pencil-outline',
      run: () => navigation.navigate('BlockEditor', { connectionId: connection.id, blockId: block.id }),
    },
    position > 0 && { label: 'Move up', icon: 'arrow-up', run: () => move(-1) },
    position < connection.blocks.length - 1 && {
      label: 'Move down',
      icon: 'arrow-down',
      run: () => move(1),
    },
    {
      label: 'Delete',
      icon: 'delete-outline',
      async run() {
        const message = 'Its aliases and formulas are deleted with it. Logs stay as they are.';
        if ((await ask({ title: `Delete “${title}”?`, message, yes: 'Delete' })) === 'yes')
          save(removeBlock(block.id));
      },
    },
  ];
  return <MenuSheet title={title} items={items.filter((item) => item !== false)} onClose={onClose} />;
}
