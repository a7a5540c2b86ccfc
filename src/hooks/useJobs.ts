import { createContext, useContext } from 'react';

import type { Jobs } from '../jobs';

export const JobsContext = createContext<Jobs | null>(null);

/** For other hooks only: components never reach into a job. */
export function useJobs(): Jobs {
  const jobs = useContext(JobsContext);
  if (!jobs) throw new Error('The jobs have not been started');
  return jobs;
}
