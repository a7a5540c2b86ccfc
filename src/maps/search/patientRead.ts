import type { ReadOutcome } from '../../modbus/client/client';
import type { Failure } from '../../modbus/messages/failure';
import type { ReadRange } from '../../types/model';
import type { SearchLine } from './searchPlan';

const BUSY_EXCEPTIONS = [0x05, 0x06];
const BUSY_WAITS_MS = [50, 100, 200, 400, 800, 1600, 3200, 3200];

function isBusy(failure: Failure): boolean {
  return failure.kind === 'exception' && BUSY_EXCEPTIONS.includes(failure.code);
}

/** Asks a busy unit again, for about 10 s. */
export async function readPatiently(line: SearchLine, range: ReadRange): Promise<ReadOutcome> {
  for (const ms of BUSY_WAITS_MS) {
    const outcome = await line.read(range);
    if (outcome.ok || !isBusy(outcome.failure)) return outcome;
    await line.wait(ms);
  }
  return line.read(range);
}

/** After a patient read has failed so, no other is worth sending. */
export function endsSearch(failure: Failure): boolean {
  return failure.kind === 'cancelled' || failure.kind === 'adapter' || isBusy(failure);
}

/** A device that hangs up at a hole looks like one that drops every socket, so that does not count. */
export function isOutOfReach(failure: Failure): boolean {
  return failure.kind === 'unreachable' && failure.problem !== 'dropped';
}
