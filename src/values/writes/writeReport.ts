import type { ReadOutcome } from '../../modbus/client/client';
import type { WriteOutcome } from '../../modbus/client/writeOutcome';
import type { Cells } from '../../modbus/pdu/pdu';
import type { WritePlan } from './writePlan';

export interface WriteReport {
  outcome: WriteOutcome;
  /** Null if the write cannot have been applied, so that nothing was read. */
  readBack: ReadOutcome | null;
}

export function holdsWhatWasWritten({ request }: WritePlan, cells: Cells): boolean {
  return request.values.every((value, index) => cells[index] === value);
}

/** The device accepted the write, and was then seen to hold it. */
export function isVerified(plan: WritePlan, { outcome, readBack }: WriteReport): boolean {
  return outcome.status === 'done' && readBack?.ok === true && holdsWhatWasWritten(plan, readBack.cells);
}
