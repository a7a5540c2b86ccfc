import type { ReactNode } from 'react';

import type { Note } from '../../maps/search/searchNotes';
import type { AdapterFailure } from '../../modbus/messages/failure';
import type { Target } from '../../types/model';
import { AdapterBanner } from '../ui/AdapterBanner';
import { Banner } from '../ui/Banner';

interface Props {
  target: Target;
  adapterFailure: AdapterFailure | null;
  problem: Note | null;
  onRetry(): void;
}

export function ProblemBanner({ target, adapterFailure, problem, onRetry }: Props): ReactNode {
  if (adapterFailure && target.type === 'rtu')
    return <AdapterBanner failure={adapterFailure} adapterId={target.adapterId} onRetry={onRetry} />;
  return problem && <Banner tone="failure" {...problem} action={{ label: 'Retry', onPress: onRetry }} />;
}
