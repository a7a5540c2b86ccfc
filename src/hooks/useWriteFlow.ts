import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ReadOutcome } from '../modbus/client/client';
import type { Preference } from '../reducers/preferences';
import { hideToast } from '../services/toast';
import type { Connection } from '../types/model';
import { registerKey } from '../values/registers/addressing';
import type { Row } from '../values/registers/rows';
import { planWrite, type WriteDraft, type WritePlan } from '../values/writes/writePlan';
import { isVerified, type WriteReport } from '../values/writes/writeReport';
import { useAttempt } from './useAttempt';
import { type Form, useForm } from './useForm';
import { useJobs } from './useJobs';
import { usePreference } from './usePreference';
import { usePresentValue } from './usePresentValue';

type Stage =
  | { name: 'entry' }
  | { name: 'confirm'; plan: WritePlan }
  | { name: 'waiting' | 'sent' }
  | { name: 'result'; plan: WritePlan; report: WriteReport };

interface WriteFlow {
  stage: Stage;
  form: Form<WriteDraft, WritePlan>;
  present: ReadOutcome | null;
  readAgain(rows: Row[]): void;
  /** Also the only way to try again: every send has a confirmation of its own. */
  review(): void;
  edit(): void;
  send(plan: WritePlan): Promise<void>;
  /** Takes back a waiting write. If the frame has just left, the flow goes on to its result. */
  cancel(): void;
}

function multiplePreference(connection: Connection, { block, address }: Row): Preference<boolean> {
  return { name: `write-multiple:${connection.id}:${registerKey(block, address)}`, initial: false };
}

/** Type, confirm, send, read back. Only a write that the device now holds ends the flow by itself. */
export function useWriteFlow(connection: Connection, row: Row, onEnd: () => void): WriteFlow {
  const { writer } = useJobs();
  const attempt = useAttempt();
  const [preferMultiple, rememberMultiple] = usePreference(multiplePreference(connection, row));
  const form = useForm<WriteDraft, WritePlan>({ texts: [''], preferMultiple }, (draft) =>
    planWrite(row, draft),
  );
  const [present, readAgain] = usePresentValue(connection, row);
  const [stage, setStage] = useState<Stage>({ name: 'entry' });
  const sending = useRef<AbortController | null>(null);

  useEffect(
    () => () => {
      sending.current?.abort();
      sending.current = null;
    },
    [],
  );

  const review = (): void => {
    const plan = form.submit();
    if (!plan) return;
    Keyboard.dismiss();
    hideToast();
    readAgain(plan.rows);
    setStage({ name: 'confirm', plan });
  };

  const send = async (plan: WritePlan): Promise<void> => {
    if (sending.current) return;
    sending.current = new AbortController();
    const { signal } = sending.current;
    if (form.draft.preferMultiple !== preferMultiple) rememberMultiple(form.draft.preferMultiple);
    setStage({ name: 'waiting' });
    let next: Stage | null = null;
    await attempt('finish the write', async () => {
      const report = await writer.send(connection, plan, {
        signal,
        onSent: () => setStage({ name: 'sent' }),
      });
      if (signal.aborted && report.outcome.status === 'not-sent') next = { name: 'entry' };
      else if (!isVerified(plan, report)) next = { name: 'result', plan, report };
    });
    // Once this flow's sheet has closed, `onEnd` would close the next one.
    if (!sending.current) return;
    sending.current = null;
    if (next) setStage(next);
    else onEnd();
  };

  return {
    stage,
    form,
    present,
    readAgain,
    review,
    edit: () => setStage({ name: 'entry' }),
    send,
    cancel: () => sending.current?.abort(),
  };
}
