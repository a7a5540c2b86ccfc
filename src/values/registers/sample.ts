import type { Failure } from '../../modbus/messages/failure';
import type { Cells } from '../../modbus/pdu/pdu';
import type { Peers } from './scale';

/** How one read of a block ended: with cells, or with a failure. */
export interface Sample {
  /** On the wall clock, for people to read. */
  at: number;
  /** On the connection's timeline, which never runs backwards: for ages and charts. */
  steadyAt: number;
  /** Samples of different runs have a stop, a pause or a time with their unit off between them. */
  run: number;
  cells: Cells | null;
  failure: Failure | null;
  /** Where its scale registers in other blocks come from. */
  peers?: Peers;
}
