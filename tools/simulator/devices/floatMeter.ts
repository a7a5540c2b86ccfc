import { systemClock } from '../../../src/modbus/link/clock';
import { type Simulator, startSimulator } from '../server';
import { TcpDevice } from '../tcpDevice';
import { FussyDevice } from './fussyDevice';

export const METER_UNITS = [1, 2, 3, 4, 5, 6];

export interface MeterValue {
  address: number;
  name: string;
  unit: string;
  /** `time` rises with each read. Higher units carry more load. */
  at(time: number, unitId: number): number;
}

type PhaseValue = (time: number, unitId: number, phase: number) => number;

const PHASES = [1, 2, 3];

const volts: PhaseValue = (time, _, phase) => 230 + 1.8 * Math.sin(time + 2 * phase);
const amperes: PhaseValue = (time, unitId, phase) => 3 + 2 * unitId + 0.9 * Math.sin(time / 3 + phase);
const powerFactor: PhaseValue = (time, _, phase) => 0.94 + 0.03 * Math.cos(time / 2 + phase);
const watts: PhaseValue = (...moment) => volts(...moment) * amperes(...moment) * powerFactor(...moment);
const distortion: PhaseValue = (time, _, phase) => 2.1 + 0.4 * Math.sin(time / 4 + phase);

function perPhase(first: number, name: string, unit: string, value: PhaseValue): MeterValue[] {
  return PHASES.map((phase, index) => ({
    address: first + 2 * index,
    name: `${name} L${phase}`,
    unit,
    at: (time, unitId) => value(time, unitId, phase),
  }));
}

/** Floats, high word first, in input registers 0–47, 60–63, 80–81 and 300–303. */
export const METER_VALUES: MeterValue[] = [
  ...perPhase(0, 'Voltage', 'V', volts),
  ...perPhase(6, 'Current', 'A', amperes),
  ...perPhase(12, 'Power', 'W', watts),
  ...perPhase(18, 'Apparent power', 'VA', (...moment) => volts(...moment) * amperes(...moment)),
  ...perPhase(
    24,
    'Reactive power',
    'var',
    (...moment) => watts(...moment) * Math.tan(Math.acos(powerFactor(...moment))),
  ),
  ...perPhase(30, 'Power factor', '', powerFactor),
  ...perPhase(36, 'Voltage THD', '%', distortion),
  ...perPhase(42, 'Current THD', '%', (...moment) => 3 * distortion(...moment)),
  {
    address: 60,
    name: 'Total power',
    unit: 'W',
    at: (time, unitId) => PHASES.reduce((sum, phase) => sum + watts(time, unitId, phase), 0),
  },
  { address: 62, name: 'Neutral current', unit: 'A', at: (time) => 0.8 + 0.2 * Math.sin(time / 3) },
  { address: 80, name: 'Frequency', unit: 'Hz', at: (time) => 50 + 0.04 * Math.cos(time) },
  { address: 300, name: 'Energy imported', unit: 'kWh', at: (time, unitId) => 4210.5 * unitId + time / 10 },
  { address: 302, name: 'Energy exported', unit: 'kWh', at: (_, unitId) => 17.3 * unitId },
];

/** As a manual has it: a title, 30001 notation, and no word on the byte order. */
export const METER_MANUAL = [
  'Three-phase meter, register list',
  'Register,Description,Data type,Unit',
  ...METER_VALUES.map(({ address, name, unit }) => `${30001 + address},${name},Float,${unit}`),
].join('\r\n');

/** A three-phase meter that rejects its holes, and takes only whole floats, 40 registers at most. */
export class FloatMeter extends FussyDevice {
  private served = 0;

  constructor(private readonly unitId: number = 1) {
    super({
      functionCode: 4,
      stretches: METER_VALUES.map(({ address }) => ({ first: address, last: address + 1, width: 2 })),
      maxQuantity: 40,
    });
    this.identity = ['Simulated', 'Meter 3P', '1.0'];
  }

  protected override beforeRead(): void {
    const time = ++this.served / 9;
    const float = new DataView(new ArrayBuffer(4));
    for (const { address, at } of METER_VALUES) {
      float.setFloat32(0, at(time, this.unitId));
      this.input.set([float.getUint16(0), float.getUint16(2)], address);
    }
  }
}

/** Six meters behind one address. Other units never answer. */
export function startMeters(port?: number, host?: string): Promise<Simulator> {
  const meters = new Map(METER_UNITS.map((unitId) => [unitId, new FloatMeter(unitId)]));
  const tcp = new TcpDevice(systemClock);
  tcp.deviceAt = (unitId) => meters.get(unitId) ?? null;
  return startSimulator(port, host, tcp);
}
