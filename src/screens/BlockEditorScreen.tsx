import type { ReactNode } from 'react';

import { BlockForm } from '../components/BlockEditor/BlockForm';
import { useDevice } from '../hooks/useJobs';
import type { ScreenProps } from '../types/routes';

export function BlockEditorScreen({ route }: ScreenProps<'BlockEditor'>): ReactNode {
  const { connectionId, blockId } = route.params;
  const device = useDevice(connectionId);
  return device && <BlockForm device={device} block={device.blocks.find(({ id }) => id === blockId)} />;
}
