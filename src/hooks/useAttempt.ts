import { useCallback } from 'react';

import { errorText } from '../services/errorText';
import { useNotify } from './useNotify';

export type Attempt = (what: string, work: () => Promise<unknown>) => Promise<boolean>;

/** Runs something that the user asked for, and says so if it fails. Resolves to whether it worked. */
export function useAttempt(): Attempt {
  const notify = useNotify();
  return useCallback(
    async (what, work) => {
      try {
        await work();
        return true;
      } catch (error) {
        notify('error', `Could not ${what}: ${errorText(error)}`);
        return false;
      }
    },
    [notify],
  );
}
