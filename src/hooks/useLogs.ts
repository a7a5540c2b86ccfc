import { useCallback, useEffect, useRef, useState } from 'react';

import type { LogSession } from '../types/model';
import { usePoll } from './useAppState';
import { useAttempt } from './useAttempt';
import { useJobs } from './useJobs';

const REFRESH_MS = 1000;

export interface Logs {
  /** Null until loaded. */
  sessions: LogSession[] | null;
  /** From 0 to 1 during an export. */
  progress: number | null;
  share(log: LogSession): Promise<void>;
  cancelExport(): void;
  remove(log: LogSession): Promise<void>;
}

export function useLogs(connectionId: string): Logs {
  const { archive } = useJobs();
  const attempt = useAttempt();
  const recordingId = usePoll(connectionId, (poll) => poll.log?.id);
  const [sessions, setSessions] = useState<LogSession[] | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const exportState = useRef<'idle' | 'running' | 'cancelled'>('idle');

  const refresh = useCallback(
    () => attempt('list the logs', () => archive.list(connectionId).then(setSessions)),
    [archive, attempt, connectionId],
  );
  useEffect(() => {
    void refresh();
    const timer = recordingId ? setInterval(refresh, REFRESH_MS) : undefined;
    return () => clearInterval(timer);
  }, [refresh, recordingId]);

  const cancelExport = useCallback(() => {
    if (exportState.current === 'running') exportState.current = 'cancelled';
  }, []);
  useEffect(() => cancelExport, [cancelExport]);

  return {
    sessions,
    progress,
    cancelExport,
    async share(log) {
      // Android rejects a second share sheet while one is open.
      if (exportState.current !== 'idle') return;
      exportState.current = 'running';
      setProgress(0);
      const isCancelled = (): boolean => exportState.current === 'cancelled';
      await attempt('export the log', () => archive.share(log, { onProgress: setProgress, isCancelled }));
      exportState.current = 'idle';
      setProgress(null);
    },
    async remove(log) {
      setSessions((listed) => listed && listed.filter(({ id }) => id !== log.id));
      await attempt('delete the log', () => archive.remove(log));
      await refresh();
    },
  };
}
