import type { Scan } from '../../reducers/scans';
import type { Target } from '../../types/model';
import type { RtuScanPlan, TcpScanPlan } from '../../values/input/scanForms';
import { type JobContext, prepareLink } from '../context';
import { rtuScanSize, scanRtu } from './rtuScan';
import { ScanRun } from './scanRun';
import { scanTcp, tcpScanSize } from './tcpScan';

/** Runs at most one scan of each type. */
export class Scanner {
  private readonly runs: Partial<Record<Target['type'], ScanRun>> = {};

  constructor(private readonly context: JobContext) {}

  scanTcp(plan: TcpScanPlan): Promise<void> {
    return this.start('tcp', { total: tcpScanSize(plan), parity: null }, null, (run) =>
      scanTcp(this.context, run, plan),
    );
  }

  scanRtu(plan: RtuScanPlan): Promise<void> {
    return this.start('rtu', { total: rtuScanSize(plan), parity: plan.parity }, plan.adapterId, (run) =>
      scanRtu(run, plan),
    );
  }

  cancel(type: Target['type']): void {
    this.runs[type]?.end('cancelled');
  }

  private async start(
    type: Target['type'],
    scope: Pick<Scan, 'total' | 'parity'>,
    adapterId: string | null,
    scan: (run: ScanRun) => Promise<void>,
  ): Promise<void> {
    this.cancel(type);
    const run = new ScanRun(this.context, type, scope);
    this.runs[type] = run;
    try {
      const failure = await prepareLink(this.context, adapterId);
      if (failure) return run.end('cancelled', failure);
      await scan(run);
      run.end('done');
    } finally {
      run.end('cancelled');
    }
  }
}
