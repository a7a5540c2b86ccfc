import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { ReadOutcome } from '../../modbus/client/client';
import { hideToast } from '../../services/toast';
import type { Connection } from '../../types/model';
import type { Row } from '../../values/registers/rows';
import { planWrite, type WriteDraft, type WritePlan } from '../../values/writes/writePlan';
import { type Form, useForm } from '../editing/useForm';
import { usePreference } from '../usePreference';
import { usePresentValue } from './usePresentValue';
import { multiplePreference, type Sending, useSending, type WriteEnding } from './useSending';

type Stage = { name: 'entry' } | { name: 'confirm'; plan: WritePlan } | ({ name: 'result' } & WriteEnding);

interface WriteFlow {
  stage: Stage;
  sending: Sending;
  form: Form<WriteDraft, WritePlan>;
  present: ReadOutcome | null;
  readAgain(rows: Row[]): void;
  /** Also the only way to try again: every send has a confirmation of its own. */
  review(): void;
  edit(): void;
  send(plan: WritePlan): Promise<void>;
}

/** Type, confirm, send, read back. Only a write that the device now holds ends the flow by itself. */
export function useWriteFlow(connection: Connection, row: Row, onEnd: () => void): WriteFlow {
  const [preferMultiple, rememberMultiple] = usePreference(multiplePreference(connection, row));
  const form = useForm<WriteDraft, WritePlan>({ texts: [''], preferMultiple }, (draft) =>
    planWrite(row, draft),
  );
  const [present, readAgain] = usePresentValue(connection, row);
  const [stage, setStage] = useState<Stage>({ name: 'entry' });
  const edit = (): void => setStage({ name: 'entry' });
  const [sending, sendPlan] = useSending(connection, {
    done: onEnd,
    cancelled: edit,
    other: (ending) => setStage({ name: 'result', ...ending }),
  });

  const review = (): void => {
    const plan = form.submit();
    if (!plan) return;
    Keyboard.dismiss();
    hideToast();
    readAgain(plan.rows);
    setStage({ name: 'confirm', plan });
  };
  const send = (plan: WritePlan): Promise<void> => {
    if (form.draft.preferMultiple !== preferMultiple) rememberMultiple(form.draft.preferMultiple);
    return sendPlan(plan);
  };
  return { stage, sending, form, present, readAgain, review, edit, send };
}
