import { type ReactNode, useState } from 'react';

import { RegisterForm } from '../components/RegisterDetail/RegisterForm';
import { useConnection } from '../hooks/useAppState';
import type { ScreenProps } from '../types/routes';
import { type Row, rowAt } from '../values/registers/rows';

export function RegisterDetailScreen({ route, navigation }: ScreenProps<'RegisterDetail'>): ReactNode {
  const { connectionId, blockId, address, query = '', isNamedOnly = false } = route.params;
  const connection = useConnection(connectionId);
  const [isNaming, setNaming] = useState(false);
  const block = connection?.blocks.find(({ id }) => id === blockId);
  const row = block && rowAt(block, address);
  if (!connection || !row) return null;

  const show = (next: Row, wasRenamed: boolean): void => {
    setNaming(wasRenamed);
    navigation.setParams({ blockId: next.block.id, address: next.address });
  };
  return (
    <RegisterForm
      key={`${blockId} ${address}`}
      connection={connection}
      row={row}
      filter={{ query, isNamedOnly }}
      startsTyping={isNaming}
      onNext={show}
    />
  );
}
