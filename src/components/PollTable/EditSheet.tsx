import type { ReactNode } from 'react';

import { useConnectionChanges } from '../../hooks/editing/useConnectionChanges';
import type { Form } from '../../hooks/editing/useForm';
import { useSaveOnce } from '../../hooks/editing/useSaveOnce';
import type { ConnectionEdit } from '../../values/connections/connectionEdits';
import { Sheet } from '../dialogs/Sheet';
import { useDiscardGuard } from '../dialogs/useQuestion';
import { Action } from '../ui/Action';

interface Props<Draft, Value> {
  connectionId: string;
  title: string;
  saveLabel?: string;
  form: Form<Draft, Value>;
  edit(value: Value): ConnectionEdit;
  onClose(): void;
  /** The fields, which may save from the keyboard. */
  children(save: () => void): ReactNode;
}

/** A small form that changes a connection: saves once, and asks before dropping typed text. */
export function EditSheet<Draft, Value>(props: Props<Draft, Value>): ReactNode {
  const { connectionId, title, saveLabel = 'Save', form, edit, onClose, children } = props;
  const changes = useConnectionChanges();
  const [question, discardAnd] = useDiscardGuard(form.isDirty);
  const [isSaving, saveOnce] = useSaveOnce();

  const save = async (): Promise<void> => {
    const value = form.submit();
    if (value !== null && (await saveOnce(() => changes.edit(connectionId, edit(value))))) onClose();
  };
  const actions = (
    <>
      <Action look="filled" label={saveLabel} disabled={isSaving} onPress={save} />
      <Action label="Cancel" disabled={isSaving} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onDismiss={() => discardAnd(onClose)} actions={actions}>
      {children(save)}
      {question}
    </Sheet>
  );
}
