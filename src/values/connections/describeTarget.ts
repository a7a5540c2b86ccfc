import type { Target } from '../../types/model';
import { endpointText } from '../input/typedHost';

export const RTU_OVER_TCP = 'RTU over TCP';

/** By USB vendor id, the first part of an adapter's id. */
const CHIP_MAKERS: Partial<Record<string, string>> = {
  1027: 'FTDI',
  1659: 'PL2303',
  4292: 'CP210x',
  6790: 'CH34x',
};

/** Works from the id alone, as the adapter may be unplugged. */
export function describeAdapter(adapterId: string): string {
  const [vendor, , port] = adapterId.split(':');
  const maker = CHIP_MAKERS[vendor] ?? 'USB adapter';
  return Number(port) > 0 ? `${maker} port ${Number(port) + 1}` : maker;
}

export function describeTarget(target: Target): string {
  if (target.type === 'tcp') {
    const endpoint = endpointText(target.host, target.port);
    return target.framing ? `${endpoint}, ${RTU_OVER_TCP}` : endpoint;
  }
  const { adapterId, baud, dataBits, parity, stopBits } = target;
  return `${describeAdapter(adapterId)}, ${baud} baud ${dataBits}${parity}${stopBits}`;
}

export function overRtu(target: Target): Target {
  return target.type === 'tcp' ? { ...target, framing: 'rtu' } : target;
}

export function sameTarget(a: Target, b: Target): boolean {
  const keys = Object.keys({ ...a, ...b }) as (keyof Target)[];
  return keys.every((key) => a[key] === b[key]);
}

export function unitWord(type: Target['type']): string {
  return type === 'tcp' ? 'Unit' : 'Slave';
}
