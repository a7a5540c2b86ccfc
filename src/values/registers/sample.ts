import type { Failure } from '../../modbus/messages/failure';
import type { Cells } from '../../modbus/pdu/pdu';

/** How one read of a block ended: with cells, or with a failure. */
export interface Sample {
  at: number;
  cells: Cells | null;
  failure: Failure | null;
}
