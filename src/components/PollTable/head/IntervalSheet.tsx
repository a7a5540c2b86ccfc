import type { ReactNode } from 'react';

import { POLL_MS } from '../../../constants/limits';
import { useForm } from '../../../hooks/editing/useForm';
import type { Connection } from '../../../types/model';
import { changeInterval } from '../../../values/connections/connectionEdits';
import { checkFields } from '../../../values/input/parsed';
import { parseInteger } from '../../../values/input/typedNumber';
import { TextField } from '../../forms/TextField';
import { EditSheet } from '../EditSheet';

interface Props {
  connection: Connection;
  onClose(): void;
}

export function IntervalSheet({ connection, onClose }: Props): ReactNode {
  const form = useForm({ pollMs: String(connection.pollMs) }, (draft) =>
    checkFields({ pollMs: parseInteger(draft.pollMs, POLL_MS) }),
  );
  return (
    <EditSheet
      connectionId={connection.id}
      title="How often to poll"
      form={form}
      edit={({ pollMs }) => changeInterval(pollMs)}
      onClose={onClose}
    >
      {(save) => (
        <TextField
          autoFocus
          label="Poll interval"
          keys="digits"
          suffix="ms"
          hint={`${POLL_MS.min} to ${POLL_MS.max} ms`}
          onSubmit={save}
          {...form.bind('pollMs')}
        />
      )}
    </EditSheet>
  );
}
