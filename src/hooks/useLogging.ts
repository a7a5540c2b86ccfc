import { usePoll } from './useAppState';
import { useJobs } from './useJobs';

export function useLogging(connectionId: string): { isLogging: boolean; toggle(): void } {
  const { catalog, services } = useJobs();
  const isPolling = usePoll(connectionId, (poll) => poll.status === 'polling');
  const isLogging = usePoll(connectionId, (poll) => poll.log !== null);
  return {
    isLogging,
    toggle() {
      if (isLogging) catalog.session(connectionId).log.end();
      else if (isPolling) catalog.session(connectionId).startLog();
      else services.notify('info', 'Start polling first: a log records what is polled');
    },
  };
}
