import { useEffect, useRef, useState } from 'react';

import { type RtuTrial, tryRtu } from '../../jobs/discovery/rtuTrial';
import type { Failure } from '../../modbus/messages/failure';
import { useJobs } from '../useJobs';

export type { RtuTrial };

export interface RtuTrialState {
  isTrying: boolean;
  /** Of the last try. */
  failure: Failure | null;
  start(): void;
}

/** An answer that comes after the component has gone is dropped. */
export function useRtuTrial(trial: RtuTrial, onAnswer: () => void): RtuTrialState {
  const jobs = useJobs();
  const [outcome, setOutcome] = useState<Failure | 'trying' | null>(null);
  const running = useRef<Promise<Failure | null> | null>(null);
  useEffect(() => () => void (running.current = null), []);

  const start = async (): Promise<void> => {
    if (running.current) return;
    setOutcome('trying');
    running.current = tryRtu(jobs, trial);
    const failure = await running.current;
    if (!running.current) return;
    running.current = null;
    setOutcome(failure);
    if (!failure) onAnswer();
  };
  return { isTrying: outcome === 'trying', failure: outcome === 'trying' ? null : outcome, start };
}
