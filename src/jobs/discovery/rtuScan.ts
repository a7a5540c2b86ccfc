import type { RtuTarget } from '../../types/model';
import type { RtuScanPlan } from '../../values/input/scanForms';
import type { ScanRun } from './scanRun';

/** The least time given to an id that has been heard late. */
const PATIENT_TIMEOUT_MS = 1000;

export function rtuScanSize({ bauds, unitIds }: RtuScanPlan): number {
  return bauds.length * unitIds.length;
}

function scanLine(run: ScanRun, target: RtuTarget, { unitIds, timeoutMs }: RtuScanPlan): Promise<void> {
  const patientMs = Math.max(PATIENT_TIMEOUT_MS, 2 * timeoutMs);
  const heardLate = new Set<number>();
  const found = new Set<number>();

  return run.visit(
    target,
    async (probe) => {
      const ask = async (unitId: number, waitMs: number): Promise<void> => {
        const response = await probe(unitId, waitMs);
        if (!response) return;
        const kind = response.ok ? 'values' : response.failure.kind;
        if (kind === 'crc' || kind === 'garbled') run.count('garbled');
        // Each of these is a frame from this id with a good CRC.
        if (kind === 'values' || kind === 'exception' || kind === 'length' || kind === 'function') {
          found.add(unitId);
          run.found({ target, unitIds: [unitId], gateway: false });
        }
      };
      for (const unitId of unitIds) {
        // No later probe would overhear the last id, so it gets the longer wait at once.
        await ask(unitId, unitId === unitIds[unitIds.length - 1] ? patientMs : timeoutMs);
        if (run.isOver) return;
        run.count('probed');
      }
      for (const unitId of heardLate) if (!found.has(unitId)) await ask(unitId, patientMs);
    },
    (kind, frame) => {
      if (kind === 'late' && unitIds.includes(frame[0])) heardLate.add(frame[0]);
    },
  );
}

export async function scanRtu(run: ScanRun, plan: RtuScanPlan): Promise<void> {
  const { adapterId, parity } = plan;
  for (const baud of plan.bauds) {
    await scanLine(run, { type: 'rtu', adapterId, baud, dataBits: 8, parity, stopBits: 1 }, plan);
  }
}
