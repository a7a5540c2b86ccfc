import { BAUD } from '../../constants/limits';
import type { Scan } from '../../reducers/scans';
import type { RtuTarget } from '../../types/model';
import type { RtuScanPlan } from '../../values/input/scanForms';
import { timeoutFor } from './findings';
import type { ScanRun } from './scanRun';
import { UnitSurvey } from './unitSurvey';

export function rtuScanSize({ bauds, unitIds }: RtuScanPlan): number {
  return bauds.length * unitIds.length;
}

export async function scanRtu(run: ScanRun, plan: RtuScanPlan): Promise<void> {
  const { adapterId, parity } = plan;
  const garbled: Scan['garbled'] = {};
  for (const baud of plan.bauds) {
    if (run.isOver) return;
    const target: RtuTarget = { type: 'rtu', adapterId, baud, dataBits: 8, parity, stopBits: 1 };
    run.report.change({ line: target });
    const survey = new UnitSurvey(run, target, plan, (finding) => {
      garbled[baud] = survey.judged('garbled').map(({ unitId }) => unitId);
      run.report.change({ garbled: { ...garbled } });
      if (finding.verdict !== 'answered') return;
      run.report.found({
        rank: finding.unitId * BAUD.max + baud,
        target,
        unitIds: [finding.unitId],
        absentUnitIds: [],
        untriedUnitIds: [],
        flaw: finding.flaw,
        timeoutMs: timeoutFor([finding], plan.timeoutMs),
      });
    });
    await survey.askAll();
  }
}
