import { useAttempt } from '../useAttempt';
import { useJobs } from '../useJobs';

export interface PollControls {
  start(): void;
  stop(): void;
  resetCounters(): void;
}

export function usePollControls(connectionId: string): PollControls {
  const { catalog } = useJobs();
  const attempt = useAttempt();
  return {
    start: () => void attempt('start polling', () => catalog.session(connectionId).start()),
    stop: () => catalog.session(connectionId).stop(),
    resetCounters: () => catalog.session(connectionId).resetCounters(),
  };
}
