import {
  betweenPhases,
  bits,
  byPhase,
  factors,
  numbered,
  type Point,
  scaled,
  state,
  temperatures,
  text,
  value,
  withPhases,
} from '../points';

const STATES = 'Off, Sleeping, Starting, MPPT, Throttled, Shutting down, Fault, Standby';

export const INVERTER_EVENTS = `Ground fault, DC overvoltage, AC disconnect open, DC disconnect open,
  Grid disconnected, Cabinet open, Manual shutdown, Too hot,
  Frequency high, Frequency low, AC overvoltage, AC undervoltage,
  String fuse blown, Too cold, Memory lost, Hardware test failed`;

export const INVERTER: Point[] = [
  ...scaled(withPhases('AC current'), 'uint16', 'A'),
  ...scaled([...betweenPhases('AC voltage'), ...byPhase('AC voltage')], 'uint16', 'V', 'AC voltage'),
  ...scaled(['AC power'], 'int16', 'W'),
  ...scaled(['Frequency'], 'uint16', 'Hz'),
  ...scaled(['Apparent power'], 'int16', 'VA'),
  ...scaled(['Reactive power'], 'int16', 'var'),
  ...scaled(['Power factor'], 'int16', '%'),
  ...scaled(['Energy produced'], 'acc32', 'Wh'),
  ...scaled(['DC current'], 'uint16', 'A'),
  ...scaled(['DC voltage'], 'uint16', 'V'),
  ...scaled(['DC power'], 'int16', 'W'),
  ...scaled(temperatures('Cabinet', 'Heat sink', 'Transformer', 'Other'), 'int16', '°C', 'Temperature'),
  state('State', numbered(1, STATES)),
  value('Vendor state', 'uint16'),
  bits('Events', numbered(0, INVERTER_EVENTS)),
  bits('Events 2'),
  ...[1, 2, 3, 4].map((number) => bits(`Vendor events ${number}`)),
];

const INPUT_EVENTS = numbered(
  0,
  `Ground fault, Overvoltage, -, DC disconnect open, -, Cabinet open, Manual shutdown, Too hot,
  -, -, -, -, Fuse blown, Too cold, Memory lost, Arc detected,
  -, -, -, -, Test failed, Undervoltage, Overcurrent`,
);
const INPUT_STATES = numbered(1, `${STATES}, Test`);

export const DC_INPUTS: Point[] = [
  ...factors('Input current', 'Input voltage', 'Input power', 'Input energy'),
  bits('Input events', INPUT_EVENTS),
  value('Number of inputs', 'uint16'),
  value('Timestamp period', 'uint16'),
];

export function dcInput(number: number): Point[] {
  const input = `Input ${number}`;
  return [
    value(`${input} ID`, 'uint16'),
    text(`${input} name`, 8),
    value(`${input} current`, 'uint16', 'A', 'Input current'),
    value(`${input} voltage`, 'uint16', 'V', 'Input voltage'),
    value(`${input} power`, 'uint16', 'W', 'Input power'),
    value(`${input} energy`, 'acc32', 'Wh', 'Input energy'),
    value(`${input} timestamp`, 'uint32', 's'),
    value(`${input} temperature`, 'int16', '°C'),
    state(`${input} state`, INPUT_STATES),
    bits(`${input} events`, INPUT_EVENTS),
  ];
}
