import type { ReactNode } from 'react';

import { BlockForm } from '../components/BlockEditor/BlockForm';
import { useConnection } from '../hooks/useAppState';
import type { ScreenProps } from '../types/routes';

export function BlockEditorScreen({ route }: ScreenProps<'BlockEditor'>): ReactNode {
  const { connectionId, blockId } = route.params;
  const connection = useConnection(connectionId);
  return (
    connection && (
      <BlockForm connection={connection} block={connection.blocks.find(({ id }) => id === blockId)} />
    )
  );
}
