import { type ReactNode, useEffect, useMemo } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import type { FieldBinding } from '../../hooks/useForm';
import { describeFailure } from '../../modbus/messages/failure';
import { describeAdapter } from '../../values/connections/describeTarget';
import { SelectField } from './SelectField';

const NONE_FOUND = describeFailure({ kind: 'adapter', problem: 'missing' });

interface Props extends FieldBinding<string> {
  /** Takes the first adapter found, which is a default and not an edit. */
  onDefault(adapterId: string): void;
  disabled?: boolean;
}

export function AdapterField({ onDefault, ...field }: Props): ReactNode {
  const adapters = useAdapters();
  const { value } = field;
  const firstId = adapters?.[0]?.id;
  useEffect(() => {
    if (value === '' && firstId) onDefault(firstId);
  }, [value, firstId, onDefault]);

  const choices = useMemo(() => {
    const attached = (adapters ?? []).map(({ id, name }) => ({ value: id, label: name }));
    const isAway = adapters && value !== '' && !adapters.some(({ id }) => id === value);
    return isAway ? [...attached, { value, label: `${describeAdapter(value)} (not attached)` }] : attached;
  }, [adapters, value]);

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
