import type { ReactNode } from 'react';

import { PollTable } from '../components/PollTable/PollTable';
import { useDevice } from '../hooks/useJobs';
import type { ScreenProps } from '../types/routes';

export function PollTableScreen({ route }: ScreenProps<'PollTable'>): ReactNode {
  const device = useDevice(route.params.connectionId);
  return device && <PollTable device={device} />;
}
