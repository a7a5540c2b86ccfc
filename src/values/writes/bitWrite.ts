import type { Cells } from '../../modbus/pdu/pdu';
import { bitsOf } from '../codecs/bits';
import type { Row } from '../registers/rows';
import { requestFor, type WritePlan } from './writePlan';

export interface BitGoal {
  bit: number;
  /** Null for the opposite of what the device is first seen to hold. */
  isSet: boolean | null;
}

/** `present` is a read of this row alone. The other bits are sent as they are there. */
export function planBitFlip(row: Row, bit: number, present: Cells, preferMultiple: boolean): WritePlan {
  const { flipped, ...before } = bitsOf(row, present, 0)[bit];
  return {
    request: requestFor(row, flipped, preferMultiple),
    rows: [row],
    rounded: false,
    flip: { ...before, cells: present },
  };
}
