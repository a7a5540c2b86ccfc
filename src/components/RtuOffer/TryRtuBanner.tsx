import type { ReactNode } from 'react';

import { useConnectionChanges } from '../../hooks/editing/useConnectionChanges';
import { usePoll } from '../../hooks/useAppState';
import { useAttempt } from '../../hooks/useAttempt';
import { useNotify } from '../../hooks/useNotify';
import { isSlaveId } from '../../modbus/framing/rtu';
import { framingOf } from '../../modbus/link/route';
import type { Failure } from '../../modbus/messages/failure';
import type { Poll } from '../../reducers/polls';
import type { Connection } from '../../types/model';
import { describeTarget, overRtu, RTU_OVER_TCP } from '../../values/connections/describeTarget';
import { RtuOffer } from './RtuOffer';

/** A bus that echoes the request gives a length error. */
const LIKE_A_CONVERTER: Failure['kind'][] = ['timeout', 'not-modbus', 'length'];

function isOpenButMute({ counters: { rx, lateFrames, lastError }, feeds }: Poll): boolean {
  if (rx + lateFrames > 0 || !lastError || !LIKE_A_CONVERTER.includes(lastError.failure.kind)) return false;
  // The counters may have been reset.
  return !Object.values(feeds).some((feed) => feed?.lastGood);
}

/** Offers the other framing to a connection that has had no answer, and keeps it if it works. */
export function TryRtuBanner({ connection }: { connection: Connection }): ReactNode {
  const { id, target, blocks, units } = connection;
  const changes = useConnectionChanges();
  const attempt = useAttempt();
  const notify = useNotify();
  const isMute = usePoll(id, isOpenButMute);
  const range = blocks.find(({ unitId }) => isSlaveId(unitId) && !units[unitId]?.isOff);
  if (!isMute || !range || framingOf(target) === 'rtu') return null;

  const keepFraming = async (): Promise<void> => {
    await changes.edit(id, (saved) => ({ ...saved, target: overRtu(target) }));
    notify('success', `Unit ${range.unitId} answered. The framing is now ${RTU_OVER_TCP}.`);
  };
  return (
    <RtuOffer
      key={describeTarget(target)}
      trial={{ target, unitId: range.unitId, range, timing: connection }}
      onAnswer={() => attempt('save', keepFraming)}
    />
  );
}
