import { type ReactNode, useState } from 'react';

import { useAttempt } from '../../hooks/useAttempt';
import { useConnectionChanges } from '../../hooks/useConnectionChanges';
import type { Form } from '../../hooks/useForm';
import type { ConnectionEdit } from '../../values/connections/connectionEdits';
import { Sheet } from '../dialogs/Sheet';
import { useDismissGuard } from '../dialogs/useQuestion';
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
  const attempt = useAttempt();
  const [question, dismiss] = useDismissGuard(form.isDirty, onClose);
  const [isSaving, setSaving] = useState(false);

  const save = async (): Promise<void> => {
    const value = isSaving ? null : form.submit();
    if (value === null) return;
    setSaving(true);
    if (await attempt('save', () => changes.edit(connectionId, edit(value)))) onClose();
    else setSaving(false);
  };
  const actions = (
    <>
      <Action look="filled" label={saveLabel} disabled={isSaving} onPress={save} />
      <Action label="Cancel" disabled={isSaving} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onDismiss={dismiss} actions={actions}>
      {children(save)}
      {question}
    </Sheet>
  );
}
