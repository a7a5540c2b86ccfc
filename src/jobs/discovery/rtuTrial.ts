import { RETRY_MS } from '../../modbus/link/connector';
import { DEAF, type Response } from '../../modbus/link/transport';
import type { Failure } from '../../modbus/messages/failure';
import { encodeRead } from '../../modbus/pdu/pdu';
import type { ReadRange, Target, Timing } from '../../types/model';
import { overRtu } from '../../values/connections/describeTarget';
import type { JobContext } from '../context';
import { judge, PROBE } from './findings';

export interface RtuTrial {
  target: Target;
  unitId: number;
  /** Without one, the scan's probe is read. */
  range?: ReadRange;
  timing: Pick<Timing, 'timeoutMs'> & Partial<Timing>;
}

/** Sends one read as an RTU frame. Resolves to null if a slave answers, even with an exception. */
export async function tryRtu(
  { channels, conditions, services }: JobContext,
  trial: RtuTrial,
): Promise<Failure | null> {
  const { target, unitId, range, timing } = trial;
  const reason = conditions.obstacle('tcp');
  if (reason) return { kind: 'cancelled', reason };

  const transport = channels.probe(overRtu(target), DEAF, timing);
  const read = (): Promise<Response> =>
    transport.request(unitId, range ? encodeRead(range) : PROBE, timing.timeoutMs);
  let response = await read();
  if (!response.ok && !response.sent) {
    // A converter with one socket may not have seen the last one close yet.
    await new Promise<void>((resolve) => services.clock.after(RETRY_MS, resolve));
    response = await read();
  }
  transport.close('Done');
  return response.ok || judge('rtu', response.failure).verdict === 'answered' ? null : response.failure;
}
