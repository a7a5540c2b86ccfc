import type { ReactNode } from 'react';

import { RtuScanForm } from '../components/Scan/RtuScanForm';

export function RtuScanScreen(): ReactNode {
  return <RtuScanForm />;
}
