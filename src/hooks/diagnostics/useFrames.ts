import { useState } from 'react';

import type { CapturedFrame } from '../../modbus/client/trafficFrames';
import { usePacedPoll } from '../polling/usePacedPoll';
import { useJobs } from '../useJobs';

/** Frames held still while polling goes on, oldest first, or null. */
export type FrozenFrames = CapturedFrame[] | null;

export function useFrameFreeze(connectionId: string): [FrozenFrames, (on: boolean) => void] {
  const { traffic } = useJobs().catalog.session(connectionId);
  const [frozen, setFrozen] = useState<FrozenFrames>(null);
  return [frozen, (on) => setFrozen(on ? traffic.frames() : null)];
}

/** Newest first. */
export function useFrames(connectionId: string, frozen: FrozenFrames): CapturedFrame[] {
  const { traffic } = useJobs().catalog.session(connectionId);
  // Frames stay out of the store. Its counters only say when to fetch them again.
  usePacedPoll(connectionId, 'drawings', (poll) => (frozen ? null : poll.counters));
  return (frozen?.slice() ?? traffic.frames()).reverse();
}
