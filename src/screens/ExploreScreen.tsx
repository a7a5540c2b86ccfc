import { type ReactNode, useState } from 'react';

import { Explore } from '../components/Explore/Explore';
import { Split } from '../components/Explore/Split';
import { useConnection } from '../hooks/useAppState';
import type { ScreenProps } from '../types/routes';

export function ExploreScreen({ route }: ScreenProps<'Explore'>): ReactNode {
  const { connectionId, blockId } = route.params;
  const connection = useConnection(connectionId);
  // A split removes the block before the screen has left.
  const [block] = useState(connection?.blocks.find(({ id }) => id === blockId));
  if (!connection) return null;
  return block ? <Split connection={connection} block={block} /> : <Explore connection={connection} />;
}
