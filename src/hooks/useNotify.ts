import type { Notify } from '../services/toast';
import { useJobs } from './useJobs';

export function useNotify(): Notify {
  return useJobs().services.notify;
}
