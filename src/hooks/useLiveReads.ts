import { useEffect, useEffectEvent, useState } from 'react';

import { visitDevice } from '../jobs/exploring/visit';
import type { ReadOutcome } from '../modbus/client/client';
import type { AdapterFailure, Unreachable } from '../modbus/messages/failure';
import type { ConnectionSettings, ReadRange } from '../types/model';
import { registerKey } from '../values/registers/addressing';
import { useAttempt } from './useAttempt';
import { useJobs } from './useJobs';

export interface LiveReads {
  /** Undefined until the range has been read. */
  outcomeOf(range: ReadRange): ReadOutcome | undefined;
  /** Why nothing can be read. */
  failure: Unreachable | AdapterFailure | null;
  readAgain(): void;
}

interface Results extends Pick<LiveReads, 'failure'> {
  device: ConnectionSettings | null;
  round: number;
  outcomes: Partial<Record<string, ReadOutcome>>;
}

const NOTHING = { outcomes: {}, failure: null };

const keyOf = (range: ReadRange): string => `${registerKey(range, range.startAddress)}+${range.quantity}`;

/** Reads each range once, and again when the ranges change. It is no poll, and reaches no counter. */
export function useLiveReads(device: ConnectionSettings | null, ranges: ReadRange[]): LiveReads {
  const jobs = useJobs();
  const attempt = useAttempt();
  const [results, setResults] = useState<Results>({ ...NOTHING, device, round: 0 });
  if (results.device !== device) setResults({ ...NOTHING, device, round: 0 });

  const wanted = new Map(ranges.map((range) => [keyOf(range), range]));
  const readAll = useEffectEvent(async (signal: AbortSignal) => {
    if (!device || wanted.size === 0) return;
    await visitDevice(jobs, device, signal, async (visit) => {
      for (const [key, range] of wanted) {
        const outcome = await visit.read(range);
        if (signal.aborted) return;
        const failure = outcome.ok ? null : outcome.failure;
        if (failure?.kind === 'unreachable' || failure?.kind === 'adapter')
          return setResults((last) => ({ ...last, ...NOTHING, failure }));
        setResults((last) => ({ ...last, failure: null, outcomes: { ...last.outcomes, [key]: outcome } }));
      }
    });
  });
  const keys = [...wanted.keys()].join();
  useEffect(() => {
    const leaving = new AbortController();
    void attempt('read the device', () => readAll(leaving.signal));
    return () => leaving.abort();
  }, [attempt, device, keys, results.round]);

  return {
    outcomeOf: (range) => results.outcomes[keyOf(range)],
    failure: results.failure,
    readAgain: () => setResults({ ...NOTHING, device, round: results.round + 1 }),
  };
}
