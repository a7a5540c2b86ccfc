import type { Cells } from '../../modbus/pdu/pdu';
import type { RedrawKind } from './redrawPace';
import { usePacedPoll } from './usePacedPoll';

/** A block's last good read. */
export function useLastCells(
  connectionId: string,
  blockId: string,
  pace: RedrawKind = 'numbers',
): Cells | null {
  return usePacedPoll(connectionId, pace, ({ feeds }) => feeds[blockId]?.lastGood?.cells ?? null);
}
