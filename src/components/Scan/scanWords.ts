import { Platform } from 'react-native';

import type { Scan, ScanHit } from '../../reducers/scans';
import { describeTarget } from '../../values/connections/describeTarget';
import { PARITY_NAMES } from '../forms/choices';

export function describeHit({ target, unitIds, gateway }: ScanHit): { title: string; detail: string } {
  if (target.type === 'rtu')
    return { title: `ID ${unitIds[0]}, ${target.baud} baud`, detail: describeTarget(target) };
  const silent = gateway ? 'Gateway, no device at this unit' : 'Port open, no Modbus answer';
  const answered = `Answered Modbus as unit${unitIds.length > 1 ? 's' : ''} ${unitIds.join(', ')}`;
  return { title: describeTarget(target), detail: unitIds.length > 0 ? answered : silent };
}

export function emptyScanAdvice({ parity, garbled }: Scan): string {
  if (parity === null) {
    const setting = Platform.OS === 'ios' ? ' Local Network may also be off for this app in Settings.' : '';
    return `No port was open. Check the subnet and the ports, or try a longer timeout.${setting}`;
  }
  const tried = `No slave answered with parity ${PARITY_NAMES[parity].toLowerCase()}.`;
  return garbled > 0
    ? `${tried} Garbled replies: ${garbled}, so something is there. Try another parity, and check for two slaves with one ID.`
    : `${tried} Try another parity, swap the A and B wires, or raise the timeout.`;
}
