import type { ReactNode } from 'react';

import type { Failure } from '../../modbus/messages/failure';
import type { Target } from '../../types/model';
import { AdapterBanner } from '../ui/AdapterBanner';
import { OfflineBanner } from '../ui/OfflineBanner';

interface Props {
  target: Target;
  /** Of the last request, if it failed. */
  failure: Failure | undefined;
  onRetry(): void;
}

/** What keeps the phone from the device, if the user can mend it here. */
export function LinkBanner({ target, failure, onRetry }: Props): ReactNode {
  if (target.type === 'tcp') return <OfflineBanner />;
  if (failure?.kind !== 'adapter') return null;
  return <AdapterBanner failure={failure} adapterId={target.adapterId} onRetry={onRetry} />;
}
