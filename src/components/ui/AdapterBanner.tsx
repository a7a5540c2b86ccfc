import { type ReactNode } from 'react';

import { adviseOn } from '../../modbus/messages/advice';
import { type AdapterFailure, describeFailure } from '../../modbus/messages/failure';
import { Banner } from './Banner';

export function AdapterBanner({ failure, onRetry }: { failure: AdapterFailure; onRetry(): void }): ReactNode {
  const action = { label: 'Retry', onPress: onRetry };
  return (
    <Banner
      tone="failure"
      message={describeFailure(failure)}
      advice={adviseOn(failure, false)}
      action={action}
    />
  );
}
