import { connectionMapText } from '../../maps/own/writeOwnMap';
import type { Connection } from '../../types/model';
import { exportName } from '../../values/logs/exportName';
import { useJobs } from '../useJobs';
import { useShareText } from '../useShareText';

export function useShareMap(): (connection: Connection) => void {
  const { clock } = useJobs().services;
  const share = useShareText('the connection');
  return (connection) =>
    void share(() => ({
      folder: [connection.id, 'map'],
      name: exportName(`Map ${connection.name}`, clock.wall()),
      text: connectionMapText(connection),
    }));
}
