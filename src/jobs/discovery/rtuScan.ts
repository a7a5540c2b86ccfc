import type { RtuTarget } from '../../types/model';
import type { RtuScanPlan } from '../../values/input/forms';
import type { ScanRun } from './scanRun';

/** The least time given to an id that has been heard late. */
const PATIENT_TIMEOUT_MS = 1000;

export function rtuScanSize({ bauds, units }: RtuScanPlan): number {
  return bauds.length * units.length;
}

function scanLine(run: ScanRun, target: RtuTarget, { units, timeoutMs }: RtuScanPlan): Promise<void> {
  const patientMs = Math.max(PATIENT_TIMEOUT_MS, 2 * timeoutMs);
  const heardLate = new Set<number>();
  const found = new Set<number>();

  return run.visit(
    target,
    async (probe) => {
      const ask = async (unit: number, waitMs: number): Promise<void> => {
        const response = await probe(unit, waitMs);
        if (!response) return;
        const kind = response.ok ? 'values' : response.failure.kind;
        if (kind === 'crc' || kind === 'garbled') run.count('garbled');
        // Each of these is a frame from this id with a good CRC.
        if (kind === 'values' || kind === 'exception' || kind === 'length' || kind === 'function') {
          found.add(unit);
          run.found({ target, units: [unit], gateway: false });
        }
      };
      for (const unit of units) {
        // No later probe would overhear the last id, so it gets the longer wait at once.
        await ask(unit, unit === units[units.length - 1] ? patientMs : timeoutMs);
        if (run.isOver) return;
        run.count('probed');
      }
      for (const unit of heardLate) if (!found.has(unit)) await ask(unit, patientMs);
    },
    (kind, frame) => {
      if (kind === 'late' && units.includes(frame[0])) heardLate.add(frame[0]);
    },
  );
}

export async function scanRtu(run: ScanRun, plan: RtuScanPlan): Promise<void> {
  const { adapterId, parity } = plan;
  for (const baud of plan.bauds) {
    await scanLine(run, { type: 'rtu', adapterId, baud, dataBits: 8, parity, stopBits: 1 }, plan);
  }
}
