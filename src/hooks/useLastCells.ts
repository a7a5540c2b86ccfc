import type { Cells } from '../modbus/pdu/pdu';
import { usePacedPoll } from './usePacedPoll';

/** A block's last good read. */
export function useLastCells(connectionId: string, blockId: string): Cells | null {
  return usePacedPoll(connectionId, 'numbers', ({ feeds }) => feeds[blockId]?.lastGood?.cells ?? null);
}
