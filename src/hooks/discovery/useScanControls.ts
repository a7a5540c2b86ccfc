import { useMemo } from 'react';

import type { Target } from '../../types/model';
import type { RtuScanPlan, TcpScanPlan } from '../../values/input/scanForms';
import { useAttempt } from '../useAttempt';
import { useJobs } from '../useJobs';

export interface ScanControls {
  scanTcp(plan: TcpScanPlan): void;
  scanRtu(plan: RtuScanPlan): void;
  cancel(type: Target['type']): void;
}

export function useScanControls(): ScanControls {
  const { scanner } = useJobs();
  const attempt = useAttempt();
  return useMemo(
    () => ({
      scanTcp: (plan) => void attempt('scan', () => scanner.scanTcp(plan)),
      scanRtu: (plan) => void attempt('scan', () => scanner.scanRtu(plan)),
      cancel: (type) => scanner.cancel(type),
    }),
    [scanner, attempt],
  );
}
