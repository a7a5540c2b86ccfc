import { useRef } from 'react';

import type { ExportPlan } from '../services/exportFiles';
import { useAttempt } from './useAttempt';
import { useJobs } from './useJobs';

/** The most that UTF-8 needs for one unit of a JavaScript string. */
const MAX_BYTES_A_CHARACTER = 3;

export interface TextFile extends Omit<ExportPlan, 'byteCount'> {
  text: string;
}

/** Hands a text that fits in memory to the share sheet as a file. `what` names it in an error. */
export function useShareText(what: string): (compose: () => TextFile) => Promise<void> {
  const { files } = useJobs().services;
  const attempt = useAttempt();
  const isSharing = useRef(false);
  return async (compose) => {
    // Android rejects a second share sheet while one is open.
    if (isSharing.current) return;
    isSharing.current = true;
    await attempt(`share ${what}`, async () => {
      const { text, ...plan } = compose();
      const file = files.begin({ ...plan, byteCount: text.length * MAX_BYTES_A_CHARACTER });
      await file.append(text);
      await file.share();
    });
    isSharing.current = false;
  };
}
