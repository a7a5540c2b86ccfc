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
    return this.start('tcp', tcpScanSize(plan), null, (run) => scanTcp(this.context, run, plan));
  }

  scanRtu(plan: RtuScanPlan): Promise<void> {
    return this.start('rtu', rtuScanSize(plan), plan.adapterId, (run) => scanRtu(run, plan));
  }

  cancel(type: Target['type']): void {
    this.runs[type]?.end('cancelled');
  }

  private async start(
    type: Target['type'],
    total: number,
    adapterId: string | null,
    scan: (run: ScanRun) => Promise<void>,
  ): Promise<void> {
    this.cancel(type);
    const run = new ScanRun(this.context, type, total);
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
