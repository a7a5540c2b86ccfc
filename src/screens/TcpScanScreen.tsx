import type { ReactNode } from 'react';

import { TcpScanForm } from '../components/Scan/TcpScanForm';

export function TcpScanScreen(): ReactNode {
  return <TcpScanForm />;
}
