import type { ReactNode } from 'react';

import { ConnectionForm } from '../components/ConnectionEditor/ConnectionForm';
import { useConnection } from '../hooks/useAppState';
import type { ScreenProps } from '../types/routes';

export function ConnectionEditorScreen({ route }: ScreenProps<'ConnectionEditor'>): ReactNode {
  const { type, connectionId, known = {}, contents } = route.params;
  return (
    <ConnectionForm type={type} connection={useConnection(connectionId)} known={known} contents={contents} />
  );
}
