import { type ReactNode } from 'react';

import { useOffline } from '../../hooks/useOffline';
import { Banner } from './Banner';

export function OfflineBanner(): ReactNode {
  const offline = useOffline();
  if (!offline) return null;
  return (
    <Banner
      tone="notice"
      message={offline.message}
      action={{ label: 'Try anyway', onPress: offline.tryAnyway }}
    />
  );
}
