import { useEffect, useState } from 'react';

import type { ReadOutcome } from '../modbus/client/client';
import type { Connection, ReadRange } from '../types/model';
import { useAttempt } from './useAttempt';
import { useJobs } from './useJobs';

/** Reads a range once, and again if it changes. Null while the read is under way. */
export function usePresentValue(connection: Connection, range: ReadRange): ReadOutcome | null {
  const { writer } = useJobs();
  const attempt = useAttempt();
  const { unitId, functionCode, startAddress, quantity } = range;
  const key = [unitId, functionCode, startAddress, quantity].join();
  const [read, setRead] = useState<{ key: string; outcome: ReadOutcome } | null>(null);

  useEffect(() => {
    let wanted = true;
    void attempt('read the present value', async () => {
      const outcome = await writer.readPresent(connection, { unitId, functionCode, startAddress, quantity });
      if (wanted) setRead({ key, outcome });
    });
    return () => {
      wanted = false;
    };
  }, [attempt, writer, connection, key, unitId, functionCode, startAddress, quantity]);
  return read?.key === key ? read.outcome : null;
}
