import { selectPoll } from '../../reducers/store';
import type { Connection } from '../../types/model';
import { reportText } from '../../values/diagnostics/reportText';
import { exportName } from '../../values/logs/exportName';
import { useJobs } from '../useJobs';
import { useShareText } from '../useShareText';
import type { FrozenFrames } from './useFrames';

/** Frozen frames are shared in place of the latest: they hold what the user has caught. */
export function useShareDiagnostics(connection: Connection, frozen: FrozenFrames): () => void {
  const { catalog, services, store } = useJobs();
  const share = useShareText('the diagnostics');
  return () =>
    void share(() => {
      const { traffic } = catalog.session(connection.id);
      const { cycle } = selectPoll(store.getState(), connection.id);
      const at = services.clock.wall();
      return {
        folder: [connection.id, 'diagnostics'],
        name: exportName(`Diagnostics ${connection.name}`, at, 'txt'),
        text: reportText({ connection, traffic, cycle, frames: frozen ?? traffic.frames(), at }),
      };
    });
}
