import type { Failure } from '../../modbus/messages/failure';
import type { Cells } from '../../modbus/pdu/pdu';

/** How one read of a block ended: with cells, or with a failure. */
export interface Sample {
  /** On the wall clock, for people to read. */
  at: number;
  /** On the connection's timeline, which never runs backwards: for ages and charts. */
  steadyAt: number;
  /** Samples of different runs have a stop or a pause between them. */
  run: number;
  cells: Cells | null;
  failure: Failure | null;
}
