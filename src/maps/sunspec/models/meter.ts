import { betweenPhases, bits, numbered, type Point, scaled, withPhases } from '../points';

const VOLTAGES = [...withPhases('Meter voltage'), 'Meter voltage L-L', ...betweenPhases('Meter voltage')];
const DIRECTIONS = ['exported', 'imported'];
const QUADRANTS = ['imported Q1', 'imported Q2', 'exported Q3', 'exported Q4'];
const EVENTS = [
  numbered(2, 'Power failure, Undervoltage, Low power factor, Overcurrent, Overvoltage, Sensor missing'),
  numbered(16, Array.from({ length: 15 }, (_, index) => `Vendor ${index + 1}`).join()),
].join(';');

const counters = (alias: string, kinds: string[]): string[] =>
  kinds.flatMap((kind) => withPhases(`${alias} ${kind}`));

/** The integer models give the power factor in per cent, and the float models as a ratio. */
export function meter(powerFactorUnit: '%' | ''): Point[] {
  return [
    ...scaled(withPhases('Meter current'), 'int16', 'A'),
    ...scaled(VOLTAGES, 'int16', 'V'),
    ...scaled(['Meter frequency'], 'int16', 'Hz'),
    ...scaled(withPhases('Meter power'), 'int16', 'W'),
    ...scaled(withPhases('Meter apparent power'), 'int16', 'VA'),
    ...scaled(withPhases('Meter reactive power'), 'int16', 'var'),
    ...scaled(withPhases('Meter power factor'), 'int16', powerFactorUnit),
    ...scaled(counters('Energy', DIRECTIONS), 'acc32', 'Wh', 'Energy'),
    ...scaled(counters('Apparent energy', DIRECTIONS), 'acc32', 'VAh', 'Apparent energy'),
    ...scaled(counters('Reactive energy', QUADRANTS), 'acc32', 'varh', 'Reactive energy'),
    bits('Meter events', EVENTS),
  ];
}
