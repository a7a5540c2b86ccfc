import type { ReactNode } from 'react';

import { LogList } from '../components/LogExport/LogList';
import type { ScreenProps } from '../types/routes';

export function LogExportScreen({ route }: ScreenProps<'LogExport'>): ReactNode {
  return <LogList connectionId={route.params.connectionId} />;
}
