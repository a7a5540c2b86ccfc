import { useEffect, useRef, useState } from 'react';

import { type Portrait, portray } from '../../jobs/exploring/portrait';
import { findParts, findRegisters, type SplitFindings } from '../../jobs/exploring/searches';
import { type Visit, visitDevice } from '../../jobs/exploring/visit';
import type { Findings } from '../../maps/search/registerSearch';
import type { SearchPlan } from '../../maps/search/searchPlan';
import type { AdapterFailure } from '../../modbus/messages/failure';
import type { Block, ConnectionSettings } from '../../types/model';
import { useAttempt } from '../useAttempt';
import { useJobs } from '../useJobs';

type Job<Input, Found> = (visit: Visit, input: Input, report: (soFar: Found) => void) => Promise<Found>;

interface TaskState<Found> {
  status: 'idle' | 'running' | 'done' | 'cancelled';
  found: Found | null;
  adapterFailure: AdapterFailure | null;
}

export interface Task<Input, Found> extends TaskState<Found> {
  /** Ends the run before it. */
  start(input: Input): void;
  /** Keeps what was found. */
  cancel(): void;
  clear(): void;
}

export type IdentifyTask = Task<number, Portrait>;

const IDLE: TaskState<never> = { status: 'idle', found: null, adapterFailure: null };

function useTask<Input, Found>(settings: ConnectionSettings, job: Job<Input, Found>): Task<Input, Found> {
  const jobs = useJobs();
  const attempt = useAttempt();
  const [state, setState] = useState<TaskState<Found>>(IDLE);
  const latest = useRef<AbortController>(null);
  // Nothing reads a device from a screen that is gone.
  useEffect(() => () => latest.current?.abort(), []);

  const cancel = (): void => latest.current?.abort();
  const start = async (input: Input): Promise<void> => {
    cancel();
    const run = (latest.current = new AbortController());
    const change = (changes: Partial<TaskState<Found>>): void => {
      if (latest.current === run) setState((current) => ({ ...current, ...changes }));
    };
    change({ status: 'running', adapterFailure: null });
    const hasWorked = await attempt('read the device', () =>
      visitDevice(jobs, settings, run.signal, async (visit) => {
        const found = await job(visit, input, (soFar) => change({ found: soFar }));
        change({ found, status: visit.isOver ? 'cancelled' : 'done', adapterFailure: visit.adapterFailure });
      }),
    );
    if (!hasWorked) change({ status: 'cancelled' });
  };
  const clear = (): void => {
    cancel();
    latest.current = null;
    setState(IDLE);
  };
  return { ...state, start: (input) => void start(input), cancel, clear };
}

export function useIdentify(settings: ConnectionSettings): IdentifyTask {
  return useTask(settings, portray);
}

export function useRegisterSearch(settings: ConnectionSettings): Task<SearchPlan, Findings> {
  return useTask(settings, findRegisters);
}

export function usePartSearch(settings: ConnectionSettings): Task<Block, SplitFindings> {
  return useTask<Block, SplitFindings>(settings, findParts);
}
