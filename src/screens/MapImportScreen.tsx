import type { ReactNode } from 'react';

import { MapImport } from '../components/MapImport/MapImport';
import { useConnection } from '../hooks/useAppState';
import type { ScreenProps } from '../types/routes';

export function MapImportScreen({ route }: ScreenProps<'MapImport'>): ReactNode {
  return <MapImport connection={useConnection(route.params.connectionId)} />;
}
