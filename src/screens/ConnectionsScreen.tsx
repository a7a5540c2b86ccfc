import type { ReactNode } from 'react';

import { ConnectionList } from '../components/Connections/ConnectionList';

export function ConnectionsScreen(): ReactNode {
  return <ConnectionList />;
}
