import type { ReactNode } from 'react';

import { useConnectionChanges } from '../../../hooks/editing/useConnectionChanges';
import { useAttempt } from '../../../hooks/useAttempt';
import { useNotify } from '../../../hooks/useNotify';
import { useRoutes } from '../../../hooks/useRoutes';
import type { Block, Connection } from '../../../types/model';
import {
  changeUnit,
  type ConnectionEdit,
  duplicateBlock,
  moveBlock,
  removeBlock,
} from '../../../values/connections/connectionEdits';
import { unitWord } from '../../../values/connections/describeTarget';
import { unitSettings, unitTitle } from '../../../values/connections/units';
import { type MenuItem, MenuSheet } from '../../dialogs/MenuSheet';
import type { Ask } from '../../dialogs/useQuestion';
import type { TableView } from '../list/useTableView';
import { blockTitle } from './BlockHeader';

export type BlockSheet = 'copy' | 'name';

interface Props {
  connection: Connection;
  block: Block;
  ask: Ask;
  view: TableView;
  onSheet(sheet: BlockSheet): void;
  onClose(): void;
}

export function BlockMenu({ connection, block, ask, view, onSheet, onClose }: Props): ReactNode {
  const changes = useConnectionChanges();
  const navigation = useRoutes();
  const attempt = useAttempt();
  const notify = useNotify();
  const title = `${unitTitle(connection, block.unitId)} · ${blockTitle(block)}`;
  const unit = unitWord(connection.target.type).toLowerCase();
  const { name, isOff } = unitSettings(connection, block.unitId);
  const save = (edit: ConnectionEdit): Promise<boolean> =>
    attempt('save', () => changes.edit(connection.id, edit));
  const [above, below] = [-1, 1].map(
    (step): Block | undefined => view.listed[view.listed.indexOf(block) + step],
  );
  const movePast = (other: Block): void => {
    view.follow(block);
    void save(moveBlock(block.id, connection.blocks.indexOf(other) - connection.blocks.indexOf(block)));
  };

  const items: (MenuItem | undefined)[] = [
    {
      label: 'Edit',
      icon: 'pencil-outline',
      run: () => navigation.navigate('BlockEditor', { connectionId: connection.id, blockId: block.id }),
    },
    {
      label: 'Duplicate',
      icon: 'content-copy',
      async run() {
        if (await save(duplicateBlock(block))) notify('success', `Duplicated ${blockTitle(block)}`);
      },
    },
    { label: `Copy to ${unit}s…`, icon: 'content-duplicate', run: () => onSheet('copy') },
    above && { label: 'Move up', icon: 'arrow-up', run: () => movePast(above) },
    below && { label: 'Move down', icon: 'arrow-down', run: () => movePast(below) },
    {
      label: `${name ? 'Rename' : 'Name'} ${unit} ${block.unitId}…`,
      icon: 'tag-outline',
      run: () => onSheet('name'),
    },
    {
      // "Switch off unit 3" would read as a command to the machine.
      label: `Switch ${isOff ? 'on' : 'off'} polling of ${unit} ${block.unitId}`,
      icon: isOff ? 'play-circle-outline' : 'pause-circle-outline',
      run: () => save(changeUnit(block.unitId, { isOff: !isOff })),
    },
    {
      label: 'Delete',
      icon: 'delete-outline',
      async run() {
        const message = 'Its aliases and formulas are deleted with it. Logs stay as they are.';
        if ((await ask({ title: `Delete “${title}”?`, message, yes: 'Delete' })) === 'yes')
          await save(removeBlock(block.id));
      },
    },
  ];
  return <MenuSheet title={title} items={items.filter((item) => item !== undefined)} onClose={onClose} />;
}
