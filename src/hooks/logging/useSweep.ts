import type { Sweep } from '../../reducers/sweep';
import { useAppState } from '../useAppState';
import { useJobs } from '../useJobs';

export function useSweep(): { sweep: Sweep; retry(): void } {
  const { sweeper } = useJobs().catalog;
  return { sweep: useAppState((state) => state.sweep), retry: () => void sweeper.run() };
}
