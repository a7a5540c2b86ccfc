import { bits, factors, numbered, type Point, state, temperatures, text, value, values } from '../points';
import { INVERTER_EVENTS } from './inverter';

const STATES = 'Off, Sleeping, Starting, Running, Throttled, Shutting down, Fault, Standby';
const TEMPERATURES = temperatures('Ambient', 'Cabinet', 'Heat sink', 'Transformer', 'Switch', 'Other');
const THROTTLE_CAUSES = `Power limit, Fixed power, Fixed var, Fixed power factor, Volt-var, Frequency-watt,
  Dynamic reactive current, Low voltage ride-through, High voltage ride-through, Watt-var, Volt-watt,
  Schedule, Low frequency ride-through, High frequency ride-through, Derated`;

function flow(suffix: string): Point[] {
  return [
    value(`AC power${suffix}`, 'int16', 'W', 'AC power'),
    value(`Apparent power${suffix}`, 'int16', 'VA', 'Apparent power'),
    value(`Reactive power${suffix}`, 'int16', 'var', 'Reactive power'),
    value(`Power factor${suffix}`, 'int16', '', 'Power factor'),
    value(`AC current${suffix}`, 'int16', 'A', 'AC current'),
  ];
}

function voltages(...places: string[]): Point[] {
  return places.map((place) => value(`AC voltage ${place}`, 'uint16', 'V', 'AC voltage'));
}

function energies(suffix: string): Point[] {
  const bothWays = (alias: string, unit: string): Point[] =>
    values([`${alias} injected${suffix}`, `${alias} absorbed${suffix}`], 'uint64', unit, alias);
  return [...bothWays('Energy', 'Wh'), ...bothWays('Reactive energy', 'varh')];
}

function phase(line: string, nextLine: string): Point[] {
  return [...flow(` ${line}`), ...voltages(`${line}-${nextLine}`, line), ...energies(` ${line}`)];
}

export const AC_MEASUREMENTS: Point[] = [
  state('Wiring', numbered(0, 'Single phase, Split phase, Three phase')),
  state('Operating state', numbered(0, 'Off, On')),
  state('Inverter state', numbered(0, STATES)),
  state('Grid connection', numbered(0, 'Disconnected, Connected')),
  bits('Alarms', numbered(0, `${INVERTER_EVENTS}, Vendor alarm`)),
  bits('Operating mode', numbered(0, 'Grid following, Grid forming, PV clipped')),
  ...flow(''),
  ...voltages('L-L', 'L-N'),
  value('Frequency', 'uint32', 'Hz', 'Frequency'),
  ...energies(''),
  ...values(TEMPERATURES, 'int16', '°C', 'Temperature'),
  ...phase('L1', 'L2'),
  ...phase('L2', 'L3'),
  ...phase('L3', 'L1'),
  value('Throttling', 'uint16', '%'),
  bits('Throttled by', numbered(0, THROTTLE_CAUSES)),
  ...factors('AC current', 'AC voltage', 'Frequency', 'AC power', 'Power factor', 'Apparent power'),
  ...factors('Reactive power', 'Energy', 'Reactive energy', 'Temperature'),
  text('Vendor alarm text', 32),
];
