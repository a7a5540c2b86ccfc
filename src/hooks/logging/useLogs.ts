import { useCallback, useEffect, useRef, useState } from 'react';

import type { ExportControl } from '../../jobs/logging/logArchive';
import type { LogSession } from '../../types/model';
import type { Separator } from '../../values/logs/sheet/cells';
import { usePoll } from '../useAppState';
import { useAttempt } from '../useAttempt';
import { useJobs } from '../useJobs';

const REFRESH_MS = 1000;

export interface Logs {
  /** Null until loaded. */
  sessions: LogSession[] | null;
  /** From 0 to 1 during an export. */
  progress: number | null;
  share(log: LogSession): Promise<void>;
  shareSpreadsheet(log: LogSession, separator: Separator): Promise<void>;
  cancelExport(): void;
  remove(log: LogSession): Promise<void>;
}

export function useLogs(connectionId: string): Logs {
  const { archive, services } = useJobs();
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

  const runExport = async (start: (control: ExportControl) => Promise<void>): Promise<void> => {
    // Android rejects a second share sheet while one is open.
    if (exportState.current !== 'idle') return;
    exportState.current = 'running';
    setProgress(0);
    const isCancelled = (): boolean => exportState.current === 'cancelled';
    const onProgress = (fraction: number): void => {
      if (services.lifecycle.visibility() !== 'background') setProgress(fraction);
    };
    await attempt('export the log', () => start({ onProgress, isCancelled }));
    exportState.current = 'idle';
    setProgress(null);
  };

  return {
    sessions,
    progress,
    cancelExport,
    share: (log) => runExport((control) => archive.share(log, control)),
    shareSpreadsheet: (log, separator) =>
      runExport((control) => archive.shareSpreadsheet(log, separator, control)),
    async remove(log) {
      setSessions((listed) => listed && listed.filter(({ id }) => id !== log.id));
      await attempt('delete the log', () => archive.remove(log));
      await refresh();
    },
  };
}
