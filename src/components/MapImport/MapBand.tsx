import type { ReactNode } from 'react';

import type { Connection } from '../../types/model';
import { HeadBand } from '../ui/Bands';
import type { Finish } from './useFinish';

/** What the steps of any opened map are given. */
export interface OpenedProps {
  connection: Connection | undefined;
  /** Null for pasted cells. */
  fileName: string | null;
  onBack(): void;
  onFinish: Finish;
}

export function MapBand({ fileName, detail }: { fileName: string | null; detail: string }): ReactNode {
  return <HeadBand icon="file-table-outline" title={fileName ?? 'Pasted cells'} detail={detail} />;
}
