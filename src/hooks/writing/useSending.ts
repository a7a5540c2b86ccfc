import { useEffect, useRef, useState } from 'react';

import type { Preference } from '../../reducers/preferences';
import type { Connection } from '../../types/model';
import { registerKey } from '../../values/registers/addressing';
import type { Row } from '../../values/registers/rows';
import type { WritePlan } from '../../values/writes/writePlan';
import { isVerified, type WriteReport } from '../../values/writes/writeReport';
import { useAttempt } from '../useAttempt';
import { useJobs } from '../useJobs';

export interface Sending {
  progress: 'waiting' | 'sent' | null;
  /** Takes back a waiting write. If the frame has just left, it goes on to its result. */
  cancel(): void;
}

/** A write that the user must hear more about. */
export interface WriteEnding {
  plan: WritePlan;
  report: WriteReport;
}

interface Endings {
  /** The device holds the value, or a toast has told of a fault in the app. */
  done(): void;
  cancelled(): void;
  other(ending: WriteEnding): void;
}

export function multiplePreference(connection: Connection, { block, address }: Row): Preference<boolean> {
  return { name: `write-multiple:${connection.id}:${registerKey(block, address)}`, initial: false };
}

/** Sends one confirmed write at a time. Closing the sheet cancels one that still waits. */
export function useSending(
  connection: Connection,
  endings: Endings,
): [sending: Sending, send: (plan: WritePlan) => Promise<void>] {
  const { writer } = useJobs();
  const attempt = useAttempt();
  const [progress, setProgress] = useState<Sending['progress']>(null);
  const current = useRef<AbortController | null>(null);

  useEffect(
    () => () => {
      current.current?.abort();
      current.current = null;
    },
    [],
  );

  const send = async (plan: WritePlan): Promise<void> => {
    if (current.current) return;
    current.current = new AbortController();
    const { signal } = current.current;
    setProgress('waiting');
    let end = endings.done;
    await attempt('finish the write', async () => {
      const report = await writer.send(connection, plan, { signal, onSent: () => setProgress('sent') });
      if (signal.aborted && report.outcome.status === 'not-sent') end = endings.cancelled;
      else if (!isVerified(plan, report)) end = () => endings.other({ plan, report });
    });
    // Once this write's sheet has closed, an ending would close the next one.
    if (!current.current) return;
    current.current = null;
    // Before `done` has closed the sheet, no render may offer the same plan again.
    if (end !== endings.done) setProgress(null);
    end();
  };
  return [{ progress, cancel: () => current.current?.abort() }, send];
}
