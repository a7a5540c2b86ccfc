import type { ReactNode } from 'react';

import { useForm } from '../../../hooks/editing/useForm';
import type { Connection } from '../../../types/model';
import { changeUnit } from '../../../values/connections/connectionEdits';
import { unitWord } from '../../../values/connections/describeTarget';
import { unitSettings, unitTitle } from '../../../values/connections/units';
import { checkFields } from '../../../values/input/parsed';
import { parseLabel } from '../../../values/input/typedText';
import { TextField } from '../../forms/TextField';
import { EditSheet } from '../EditSheet';

interface Props {
  connection: Connection;
  unitId: number;
  onClose(): void;
}

export function UnitNameSheet({ connection, unitId, onClose }: Props): ReactNode {
  const form = useForm({ name: unitSettings(connection, unitId).name }, ({ name }) =>
    checkFields({ name: parseLabel(name) }),
  );
  return (
    <EditSheet
      connectionId={connection.id}
      title={unitTitle(connection, unitId)}
      form={form}
      edit={(settings) => changeUnit(unitId, settings)}
      onClose={onClose}
    >
      {(save) => (
        <TextField
          autoFocus
          label={`${unitWord(connection.target.type)} name`}
          hint="Shown beside its ID. Leave it empty for none."
          onSubmit={save}
          {...form.bind('name')}
        />
      )}
    </EditSheet>
  );
}
