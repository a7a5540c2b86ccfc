import { type ReactNode, useEffect, useMemo } from 'react';

import type { FieldBinding } from '../../hooks/editing/useForm';
import { useAdapters } from '../../hooks/useAdapters';
import { describeFailure } from '../../modbus/messages/failure';
import { describeAdapter } from '../../values/connections/describeTarget';
import { SelectField } from './SelectField';

const NONE_FOUND = describeFailure({ kind: 'adapter', problem: 'missing' });

interface Props extends FieldBinding<string> {
  /** Takes the first adapter found, which is a default and not an edit. */
  onDefault(adapterId: string): void;
  /** An adapter that is not attached gives way to one that is. */
  onlyAttached?: boolean;
  disabled?: boolean;
}

export function AdapterField({ onDefault, onlyAttached, ...field }: Props): ReactNode {
  const adapters = useAdapters();
  const { value } = field;
  const firstId = adapters?.[0]?.id;
  const isAway = adapters !== null && value !== '' && !adapters.some(({ id }) => id === value);
  const needsDefault = value === '' || (onlyAttached && isAway);
  useEffect(() => {
    if (needsDefault && firstId) onDefault(firstId);
  }, [needsDefault, firstId, onDefault]);

  const choices = useMemo(() => {
    const attached = (adapters ?? []).map(({ id, name }) => ({ value: id, label: name }));
    return isAway ? [...attached, { value, label: `${describeAdapter(value)} (not attached)` }] : attached;
  }, [adapters, isAway, value]);

  const hint = adapters?.length === 0 ? NONE_FOUND : undefined;
  return (
    <SelectField
      {...field}
      label="Adapter"
      choices={choices}
      error={field.error && (hint ?? field.error)}
      hint={hint}
    />
  );
}
