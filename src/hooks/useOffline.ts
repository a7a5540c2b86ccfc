import { useEffect } from 'react';

import { OFFLINE } from '../jobs/conditions';
import { useAppState } from './useAppState';
import { useJobs } from './useJobs';

/** Null while there is a local network, which is watched for as long as the component shows. */
export function useOffline(): { message: string; tryAnyway(): void } | null {
  const { conditions } = useJobs();
  const offline = useAppState((state) => state.network.offline);
  useEffect(() => conditions.watchNetwork(), [conditions]);
  return offline ? { message: OFFLINE, tryAnyway: () => conditions.tryAnyway() } : null;
}
