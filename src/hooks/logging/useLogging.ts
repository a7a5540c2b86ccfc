import { Platform } from 'react-native';

import { logEveryPreference } from '../../jobs/logging/connectionLog';
import type { Preference } from '../../reducers/preferences';
import type { Connection } from '../../types/model';
import { fullText } from '../../values/logs/pace';
import { usePacedPoll } from '../polling/usePacedPoll';
import { usePoll } from '../useAppState';
import { useJobs } from '../useJobs';
import { usePreference } from '../usePreference';

const WAS_TOLD_TO_STAY: Preference<boolean> = { name: 'told-to-stay-in-front', initial: false };
const STAY_IN_FRONT =
  'The app must stay in front: logging pauses while the screen is locked or another app is open';

export function useLogging(connectionId: string): { isLogging: boolean; toggle(): void } {
  const { catalog, services } = useJobs();
  const status = usePoll(connectionId, (poll) => poll.status);
  const isLogging = usePoll(connectionId, (poll) => poll.log !== null);
  const [wasTold, setWasTold] = usePreference(WAS_TOLD_TO_STAY);
  return {
    isLogging,
    toggle() {
      if (isLogging) return catalog.session(connectionId).log.stop();
      if (status === 'stopped')
        return services.notify('info', 'Start polling first: a log records what is polled');
      catalog.session(connectionId).startLog();
      if (status === 'paused')
        return services.notify('info', 'Polling is paused: the log fills once it resumes');
      if (services.background || Platform.OS === 'web' || wasTold) return;
      services.notify('info', STAY_IN_FRONT);
      setWasTold(true);
    },
  };
}

export function useLogEvery(connectionId: string): [everyMs: number, choose: (everyMs: number) => void] {
  return usePreference(logEveryPreference(connectionId));
}

/** When the open log will be full, if it goes on at this pace. */
export function useFullText(connection: Connection, everyMs: number): string {
  const { clock } = useJobs().services;
  const rowCount = usePacedPoll(connection.id, 'numbers', ({ log }) => log?.rowCount ?? 0);
  const cycleMs = usePacedPoll(
    connection.id,
    'numbers',
    ({ log, cycle }) => log?.cycleMs ?? cycle?.busyMs ?? 0,
  );
  const isPaused = usePoll(connection.id, ({ status }) => status === 'paused');
  return isPaused
    ? 'Waiting for polling'
    : fullText(connection, { rowCount, cycleMs }, everyMs, clock.wall());
}
