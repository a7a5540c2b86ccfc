import { MAX_SCAN_SOCKETS } from '../../constants/limits';
import type { ScanHit } from '../../reducers/scans';
import type { TcpTarget } from '../../types/model';
import type { TcpScanPlan } from '../../values/input/scanForms';
import { hostAt } from '../../values/input/typedHost';
import type { JobContext } from '../context';
import type { ScanRun } from './scanRun';

/** The gateway is there, and has no device at this unit. */
const GATEWAY_EXCEPTIONS = [0x0a, 0x0b];

export function tcpScanSize({ subnet, ports }: TcpScanPlan): number {
  return subnet.count * ports.length;
}

function scanPort(run: ScanRun, target: TcpTarget, { unitIds, timeoutMs }: TcpScanPlan): Promise<void> {
  return run.visit(target, async (probe) => {
    let hit: ScanHit | null = null;
    for (const unitId of unitIds) {
      const response = await probe(unitId, timeoutMs);
      if (!response || (!response.ok && !response.sent && !hit)) return;
      hit ??= { target, unitIds: [], gateway: false };
      const code = !response.ok && response.failure.kind === 'exception' ? response.failure.code : null;
      if (code !== null && GATEWAY_EXCEPTIONS.includes(code)) hit = { ...hit, gateway: true };
      else if (response.ok || code !== null) hit = { ...hit, unitIds: [...hit.unitIds, unitId] };
      run.found(hit);
    }
  });
}

async function sweep(run: ScanRun, plan: TcpScanPlan): Promise<void> {
  const { subnet, ports } = plan;
  let next = 0;
  // Port by port, so that no host is asked on many sockets at once.
  const work = async (): Promise<void> => {
    while (next < tcpScanSize(plan) && !run.isOver) {
      const pair = next++;
      const port = ports[Math.floor(pair / subnet.count)];
      await scanPort(run, { type: 'tcp', host: hostAt(subnet, pair % subnet.count), port }, plan);
      run.count('probed');
    }
  };
  await Promise.all(Array.from({ length: MAX_SCAN_SOCKETS }, work));
}

export async function scanTcp(
  { services, conditions }: JobContext,
  run: ScanRun,
  plan: TcpScanPlan,
): Promise<void> {
  // On iOS the first connect raises the local-network prompt, and all connects under it fail.
  const isCovered = (): boolean => services.lifecycle.visibility() === 'covered';
  let prompted = isCovered();
  const unsubscribe = conditions.onChange(() => {
    prompted ||= isCovered();
  });
  await sweep(run, plan).finally(unsubscribe);
  if (!prompted) return;
  await run.until(() => services.lifecycle.visibility() === 'active');
  run.count('probed', -tcpScanSize(plan));
  await sweep(run, plan);
}
