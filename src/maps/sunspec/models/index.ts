import { asFloats, type ModelLayout, type Point, text, value } from '../points';
import { AC_MEASUREMENTS } from './acMeasurements';
import { DC_INPUTS, dcInput, INVERTER } from './inverter';
import { meter } from './meter';
import { BATTERY, STORAGE_CAPACITY, STORAGE_CONTROLS } from './storage';

const IDENTITY: Point[] = [
  text('Manufacturer', 16),
  text('Model', 16),
  text('Options', 8),
  text('Version', 8),
  text('Serial number', 16),
  value('Device address', 'uint16'),
];

const INVERTERS = ['single phase', 'split phase', 'three phase'].map((wiring) => `Inverter, ${wiring}`);
const METERS = ['single phase', 'split phase', 'wye', 'delta'].map((wiring) => `Meter, ${wiring}`);

/** Models with consecutive ids and the same points. */
function family(firstId: number, labels: string[], points: Point[]): Record<number, ModelLayout> {
  return Object.fromEntries(labels.map((label, index) => [firstId + index, { label, points }]));
}

/**
 * By model id. The order, types, units, scale factors and state numbers of the points are the SunSpec Alliance's,
 * from its repository sunspec/models (Apache-2.0). The labels are ours.
 */
export const MODELS: Partial<Record<number, ModelLayout>> = {
  1: { label: 'Identity', points: IDENTITY },
  ...family(101, INVERTERS, INVERTER),
  ...family(111, INVERTERS, asFloats(INVERTER)),
  124: { label: 'Storage controls', points: STORAGE_CONTROLS },
  160: { label: 'DC inputs (MPPT)', points: DC_INPUTS, repeated: dcInput },
  ...family(201, METERS, meter('%')),
  ...family(211, METERS, asFloats(meter(''))),
  701: { label: 'AC measurements', points: AC_MEASUREMENTS },
  713: { label: 'Storage capacity', points: STORAGE_CAPACITY },
  802: { label: 'Battery', points: BATTERY },
};
