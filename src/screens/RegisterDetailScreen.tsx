import type { ReactNode } from 'react';

import { RegisterForm } from '../components/RegisterDetail/RegisterForm';
import { useConnection } from '../hooks/useAppState';
import type { ScreenProps } from '../types/routes';
import { rowAt } from '../values/registers/rows';

export function RegisterDetailScreen({ route }: ScreenProps<'RegisterDetail'>): ReactNode {
  const { connectionId, blockId, address } = route.params;
  const connection = useConnection(connectionId);
  const block = connection?.blocks.find(({ id }) => id === blockId);
  const row = block && rowAt(block, address);
  return connection && row && <RegisterForm connection={connection} row={row} />;
}
