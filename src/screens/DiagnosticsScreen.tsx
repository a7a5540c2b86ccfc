import type { ReactNode } from 'react';

import { Diagnostics } from '../components/Diagnostics/Diagnostics';
import { useConnection } from '../hooks/useAppState';
import type { ScreenProps } from '../types/routes';

export function DiagnosticsScreen({ route }: ScreenProps<'Diagnostics'>): ReactNode {
  const connection = useConnection(route.params.connectionId);
  return connection && <Diagnostics connection={connection} />;
}
