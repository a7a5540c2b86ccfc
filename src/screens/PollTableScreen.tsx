import type { ReactNode } from 'react';

import { PollTable } from '../components/PollTable/PollTable';
import { useConnection } from '../hooks/useAppState';
import type { ScreenProps } from '../types/routes';

export function PollTableScreen({ route }: ScreenProps<'PollTable'>): ReactNode {
  const connection = useConnection(route.params.connectionId);
  return connection && <PollTable connection={connection} />;
}
