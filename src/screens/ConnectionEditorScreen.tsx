import type { ReactNode } from 'react';

import { ConnectionForm } from '../components/ConnectionEditor/ConnectionForm';
import { useDevice } from '../hooks/useJobs';
import type { ScreenProps } from '../types/routes';

export function ConnectionEditorScreen({ route }: ScreenProps<'ConnectionEditor'>): ReactNode {
  const { type, connectionId, known = {} } = route.params;
  return <ConnectionForm type={type} device={useDevice(connectionId)} known={known} />;
}
