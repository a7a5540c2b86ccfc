import { useEffect, useState } from 'react';

import type { ReadOutcome } from '../../modbus/client/client';
import type { Connection, ReadRange } from '../../types/model';
import type { Row } from '../../values/registers/rows';
import { rangeOfRows } from '../../values/writes/writePlan';
import { useAttempt } from '../useAttempt';
import { useJobs } from '../useJobs';

/** Reads a row at once, and any rows on request. The value is null until the newest read has ended. */
export function usePresentValue(
  connection: Connection,
  row: Row,
): [present: ReadOutcome | null, readAgain: (rows: Row[]) => void] {
  const { writer } = useJobs();
  const attempt = useAttempt();
  // Each request is a new object, so an equal range is read again too.
  const [range, setRange] = useState(() => rangeOfRows([row]));
  const [read, setRead] = useState<{ range: ReadRange; outcome: ReadOutcome } | null>(null);

  useEffect(() => {
    let wanted = true;
    void attempt('read the present value', async () => {
      const outcome = await writer.readPresent(connection, range);
      if (wanted) setRead({ range, outcome });
    });
    return () => {
      wanted = false;
    };
  }, [attempt, writer, connection, range]);
  return [read?.range === range ? read.outcome : null, (rows) => setRange(rangeOfRows(rows))];
}
