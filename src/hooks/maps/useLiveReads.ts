import { useEffect, useEffectEvent, useState } from 'react';

import { visitDevice } from '../../jobs/exploring/visit';
import type { ReadOutcome } from '../../modbus/client/client';
import { type Failure, isFinalException } from '../../modbus/messages/failure';
import type { ConnectionSettings, ReadRange } from '../../types/model';
import { registerKey } from '../../values/registers/addressing';
import { useAttempt } from '../useAttempt';
import { useJobs } from '../useJobs';

export interface LiveReads {
  /** Undefined until the range has been read. */
  outcomeOf(range: ReadRange): ReadOutcome | undefined;
  /** When the oldest value was read. */
  readAt: number | null;
  /** Why nothing can be read. */
  failure: Failure | null;
  readAgain(): void;
}

interface Results extends Pick<LiveReads, 'readAt'> {
  device: ConnectionSettings | null;
  round: number;
  outcomes: Partial<Record<string, ReadOutcome>>;
}

const NOTHING = { outcomes: {}, readAt: null };

const keyOf = (range: ReadRange): string => `${registerKey(range, range.startAddress)}+${range.quantity}`;
const isOfLink = ({ kind }: Failure): boolean => kind === 'unreachable' || kind === 'adapter';

/** Some devices stay silent at an address that they lack, so silence counts only while there is nothing else. */
function commonFailure(outcomes: Results['outcomes']): Failure | null {
  const all = Object.values(outcomes);
  const failures = all.flatMap((outcome) => (outcome?.ok === false ? outcome.failure : []));
  const hasAnswered = failures.length < all.length || failures.some(isFinalException);
  return failures.find((failure) => isOfLink(failure) || !hasAnswered) ?? null;
}

/** Reads each range once. It is no poll, and reaches no counter. */
export function useLiveReads(device: ConnectionSettings | null, ranges: ReadRange[]): LiveReads {
  const jobs = useJobs();
  const attempt = useAttempt();
  const [results, setResults] = useState<Results>({ ...NOTHING, device, round: 0 });
  if (results.device !== device) setResults({ ...NOTHING, device, round: 0 });
  const { outcomes, readAt, round } = results;

  const note = (key: string, outcome: ReadOutcome): void => {
    const at = outcome.ok ? jobs.services.clock.wall() : null;
    // A reply may come between a change of device and the end of the old one's visit.
    setResults((last) =>
      last.device === device
        ? { ...last, readAt: last.readAt ?? at, outcomes: { ...last.outcomes, [key]: outcome } }
        : last,
    );
  };
  const wanted = new Map(ranges.map((range) => [keyOf(range), range]));
  const unread = [...wanted].filter(([key]) => !outcomes[key]);
  const readAll = useEffectEvent(async (signal: AbortSignal) => {
    if (!device || unread.length === 0) return;
    await visitDevice(jobs, device, signal, async (visit) => {
      let linkDown: ReadOutcome | null = null;
      for (const [key, range] of unread) {
        const outcome: ReadOutcome = linkDown ?? (await visit.read(range));
        if (signal.aborted) return;
        if (!outcome.ok && isOfLink(outcome.failure)) linkDown = outcome;
        note(key, outcome);
      }
    });
  });
  const keys = [...wanted.keys()].join();
  useEffect(() => {
    const leaving = new AbortController();
    void attempt('read the device', () => readAll(leaving.signal));
    return () => leaving.abort();
  }, [attempt, device, keys, round]);

  return {
    outcomeOf: (range) => outcomes[keyOf(range)],
    readAt,
    failure: unread.length === 0 ? commonFailure(outcomes) : null,
    readAgain: () => setResults({ ...NOTHING, device, round: round + 1 }),
  };
}
