import type { Trouble } from '../../modbus/client/trafficTally';
import { framingOf } from '../../modbus/link/route';
import { adviseOn } from '../../modbus/messages/advice';
import { describeFailure } from '../../modbus/messages/failure';
import type { Target } from '../../types/model';
import { type UnitNames, unitTitle } from '../connections/units';
import { timeText } from '../numbers/durations';
import { placeText } from '../registers/addressing';
import { type Finding, isOngoing, type Part } from './unitReports';

export function partTitle({ what }: Part): string {
  return typeof what === 'string' ? what : placeText(what.functionCode, what.startAddress, what.quantity);
}

export function troubleText({ failure, at, recoveredAt }: Trouble): string {
  const cause = describeFailure(failure);
  return recoveredAt === null
    ? `${cause}, at ${timeText(at)}`
    : `Recovered at ${timeText(recoveredAt)} from “${cause}”`;
}

export function adviceText(trouble: Trouble, target: Target): string {
  const isSerial = framingOf(target) === 'rtu';
  const evidence = { ...trouble.evidence, isSerial, hasConverter: isSerial && target.type === 'tcp' };
  if (isOngoing(trouble)) return adviseOn(trouble.failure, evidence);
  return `If it happens again: ${adviseOn(trouble.failure, { ...evidence, hasAnswered: true })}`;
}

/** "Unit 2, Coils 0–7: Exception 02 Illegal data address, at 09:41:00". */
export function findingText({ unitId, trouble, parts }: Finding, connection: UnitNames): string {
  if (unitId === null) return troubleText(trouble);
  const place = parts.length > 0 ? `, ${partTitle(parts[0])}` : '';
  const more = parts.length > 1 ? ` (and ${parts.length - 1} more failing)` : '';
  return `${unitTitle(connection, unitId)}${place}${more}: ${troubleText(trouble)}`;
}
