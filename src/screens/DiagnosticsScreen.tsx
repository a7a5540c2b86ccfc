import type { ReactNode } from 'react';

import { Diagnostics } from '../components/Diagnostics/Diagnostics';
import { useDevice } from '../hooks/useJobs';
import type { ScreenProps } from '../types/routes';

export function DiagnosticsScreen({ route }: ScreenProps<'Diagnostics'>): ReactNode {
  const device = useDevice(route.params.connectionId);
  return device && <Diagnostics device={device} />;
}
