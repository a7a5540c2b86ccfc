import type { ReactNode } from 'react';

import { useForm } from '../../../hooks/editing/useForm';
import { useSupportsUsb } from '../../../hooks/useAdapters';
import type { ConnectionSettings, Target } from '../../../types/model';
import { unitWord } from '../../../values/connections/describeTarget';
import { checkConnection, connectionDraft } from '../../../values/input/connectionForm';
import { RtuFields, TcpFields } from '../../ConnectionEditor/TargetFields';
import { Sheet } from '../../dialogs/Sheet';
import { useDiscardGuard } from '../../dialogs/useQuestion';
import { type Choice, SelectField } from '../../forms/SelectField';
import { TextField } from '../../forms/TextField';
import { Action } from '../../ui/Action';

const TYPES: Choice<Target['type']>[] = [
  { value: 'tcp', label: 'TCP' },
  { value: 'rtu', label: 'RTU' },
];

interface Props {
  device: ConnectionSettings | null;
  /** A saved connection keeps its target, and only the unit is asked for. */
  isSaved: boolean;
  onChange(device: ConnectionSettings): void;
  onClose(): void;
}

export function DeviceSheet({ device, isSaved, onChange, onClose }: Props): ReactNode {
  const supportsUsb = useSupportsUsb();
  const form = useForm(connectionDraft(device?.target.type ?? 'tcp', device ?? {}), checkConnection);
  const [question, discardAnd] = useDiscardGuard(form.isDirty);
  const { type } = form.draft;

  const read = (): void => {
    const settings = form.submit();
    if (!settings) return;
    onChange(settings);
    onClose();
  };
  const actions = (
    <>
      <Action look="filled" label="Read" onPress={read} />
      <Action label="Cancel" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Device to read" onDismiss={() => discardAnd(onClose)} actions={actions}>
      {!isSaved && supportsUsb && (
        <SelectField label="Connection type" choices={TYPES} {...form.bind('type')} />
      )}
      {!isSaved && (type === 'tcp' ? <TcpFields form={form} /> : <RtuFields form={form} />)}
      <TextField label={`${unitWord(type)} ID`} keys="digits" {...form.bind('defaultUnit')} />
      {question}
    </Sheet>
  );
}
