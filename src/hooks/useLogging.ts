import { usePoll } from './useAppState';
import { useJobs } from './useJobs';

export function useLogging(connectionId: string): { isLogging: boolean; toggle(): void } {
  const { catalog, services } = useJobs();
  const status = usePoll(connectionId, (poll) => poll.status);
  const isLogging = usePoll(connectionId, (poll) => poll.log !== null);
  return {
    isLogging,
    toggle() {
      if (isLogging) return catalog.session(connectionId).log.stop();
      if (status === 'stopped')
        return services.notify('info', 'Start polling first: a log records what is polled');
      catalog.session(connectionId).startLog();
      if (status === 'paused') services.notify('info', 'Polling is paused: the log fills once it resumes');
    },
  };
}
