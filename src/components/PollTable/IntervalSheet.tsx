import type { ReactNode } from 'react';

import { POLL_MS } from '../../constants/limits';
import { useAttempt } from '../../hooks/useAttempt';
import { useConnectionChanges } from '../../hooks/useConnectionChanges';
import { useForm } from '../../hooks/useForm';
import type { Connection } from '../../types/model';
import { changeInterval } from '../../values/connections/connectionEdits';
import { checkFields } from '../../values/input/parsed';
import { parseInteger } from '../../values/input/typedNumber';
import { Sheet } from '../dialogs/Sheet';
import { useDismissGuard } from '../dialogs/useQuestion';
import { TextField } from '../forms/TextField';
import { Action } from '../ui/Action';

export function IntervalSheet({
  connection,
  onClose,
}: {
  connection: Connection;
  onClose(): void;
}): ReactNode {
  const changes = useConnectionChanges();
  const attempt = useAttempt();
  const form = useForm({ pollMs: String(connection.pollMs) }, (draft) =>
    checkFields({ pollMs: parseInteger(draft.pollMs, POLL_MS) }),
  );
  const [question, dismiss] = useDismissGuard(form.isDirty, onClose);

  const save = async (): Promise<void> => {
    const value = form.submit();
    if (value && (await attempt('save', () => changes.edit(connection.id, changeInterval(value.pollMs)))))
      onClose();
  };
  const actions = (
    <>
      <Action look="filled" label="Save" onPress={save} />
      <Action label="Cancel" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="How often to poll" onDismiss={dismiss} actions={actions}>
      <TextField
        autoFocus
        label="Poll interval"
        keys="digits"
        suffix="ms"
        hint={`${POLL_MS.min} to ${POLL_MS.max} ms`}
        onSubmit={save}
        {...form.bind('pollMs')}
      />
      {question}
    </Sheet>
  );
}
