import type { Connection } from '../types/model';
import type { WritePlan } from '../values/writes/writePlan';
import type { WriteReport } from '../values/writes/writeReport';
import { useJobs } from './useJobs';

export function useSendWrite(connection: Connection): (plan: WritePlan) => Promise<WriteReport> {
  const { writer } = useJobs();
  return (plan) => writer.send(connection, plan);
}
