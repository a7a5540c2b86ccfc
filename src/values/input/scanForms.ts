import { BAUD, MAX_SCAN_PAIRS, PORT, RTU_UNIT, TCP_UNIT, TIMEOUT_MS } from '../../constants/limits';
import type { Parity } from '../../types/model';
import { parseAdapter } from './connectionForm';
import { accept, type Checked, checkFields, reject } from './parsed';
import { parseSubnet, type Subnet } from './typedHost';
import { parseIntegerList } from './typedList';
import { parseInteger } from './typedNumber';

export interface TcpScanPlan {
  subnet: Subnet;
  ports: number[];
  unitIds: number[];
  timeoutMs: number;
}

export type TcpScanDraft = Record<keyof TcpScanPlan, string>;

export function checkTcpScan(draft: TcpScanDraft): Checked<TcpScanPlan> {
  const subnet = parseSubnet(draft.subnet);
  const ports = parseIntegerList(draft.ports, PORT, true);
  const pairs = subnet.ok && ports.ok ? subnet.value.count * ports.value.length : 0;
  return checkFields({
    subnet,
    ports:
      pairs > MAX_SCAN_PAIRS
        ? reject(`That is ${pairs} host-port pairs; a scan covers at most ${MAX_SCAN_PAIRS}`)
        : ports,
    unitIds: parseIntegerList(draft.unitIds, TCP_UNIT, true),
    timeoutMs: parseInteger(draft.timeoutMs, TIMEOUT_MS),
  });
}

export interface RtuScanPlan {
  adapterId: string;
  bauds: number[];
  unitIds: number[];
  parity: Parity;
  timeoutMs: number;
}

export type RtuScanDraft = Record<Exclude<keyof RtuScanPlan, 'parity'>, string> & { parity: Parity };

export function checkRtuScan(draft: RtuScanDraft): Checked<RtuScanPlan> {
  return checkFields({
    adapterId: parseAdapter(draft.adapterId),
    bauds: parseIntegerList(draft.bauds, BAUD, false),
    unitIds: parseIntegerList(draft.unitIds, RTU_UNIT, true),
    parity: accept(draft.parity),
    timeoutMs: parseInteger(draft.timeoutMs, TIMEOUT_MS),
  });
}
