import { useState } from 'react';

import type { CapturedFrame } from '../modbus/client/traffic';
import { usePoll } from './useAppState';
import { useJobs } from './useJobs';

export interface Frames {
  /** Newest first. */
  frames: CapturedFrame[];
  isFrozen: boolean;
  freeze(on: boolean): void;
}

export function useFrames(connectionId: string): Frames {
  const { traffic } = useJobs().catalog.session(connectionId);
  const [frozen, setFrozen] = useState<CapturedFrame[] | null>(null);
  // Frames stay out of the store. Its counters only say when to fetch them again.
  usePoll(connectionId, (poll) => (frozen ? null : poll.counters));
  const frames = frozen ?? traffic.frames().reverse();
  return { frames, isFrozen: frozen !== null, freeze: (on) => setFrozen(on ? frames : null) };
}
