import { type ReactNode } from 'react';

import { useReplugged } from '../../hooks/useAdapters';
import { adviseOn } from '../../modbus/messages/advice';
import { type AdapterFailure, describeFailure } from '../../modbus/messages/failure';
import { Banner } from './Banner';

interface Props {
  failure: AdapterFailure;
  /** With it, the banner follows what is plugged in. */
  adapterId?: string;
  onRetry(): void;
  /** Opens the place where another adapter is chosen. */
  onEdit?(): void;
}

export function AdapterBanner({ failure, adapterId, onRetry, onEdit }: Props): ReactNode {
  const replugged = useReplugged(failure, adapterId);
  const retry = { label: 'Retry', onPress: onRetry };
  if (replugged === 'same') return <Banner tone="notice" message="Adapter attached" action={retry} />;
  if (replugged === 'another') {
    return (
      <Banner
        tone="failure"
        message="Another adapter is attached"
        advice="Edit the connection to use it, or plug in the saved one."
        action={onEdit ? { label: 'Edit', onPress: onEdit } : retry}
      />
    );
  }
  return (
    <Banner tone="failure" message={describeFailure(failure)} advice={adviseOn(failure)} action={retry} />
  );
}
