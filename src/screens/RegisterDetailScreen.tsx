import type { ReactNode } from 'react';

import { RegisterForm } from '../components/RegisterDetail/RegisterForm';
import { useDevice } from '../hooks/useJobs';
import type { ScreenProps } from '../types/routes';
import { rowAt } from '../values/registers/rows';

export function RegisterDetailScreen({ route }: ScreenProps<'RegisterDetail'>): ReactNode {
  const { connectionId, blockId, address } = route.params;
  const device = useDevice(connectionId);
  const block = device?.blocks.find(({ id }) => id === blockId);
  const row = block && rowAt(block, address);
  return device && row && <RegisterForm device={device} row={row} />;
}
