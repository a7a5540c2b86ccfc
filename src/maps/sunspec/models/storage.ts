import { bits, factors, numbered, type Point, state, value, values } from '../points';

const CHARGE_STATES = numbered(1, 'Off, Empty, Discharging, Charging, Full, Holding, Testing');

export const STORAGE_CONTROLS: Point[] = [
  value('Maximum charge power', 'uint16', 'W', 'Charge power'),
  ...values(['Charge ramp', 'Discharge ramp'], 'uint16', '%/s', 'Ramp'),
  bits('Storage limits in force', numbered(0, 'Charge, Discharge'), 'uint16'),
  value('Maximum apparent charge power', 'uint16', 'VA', 'Apparent charge power'),
  value('Minimum reserve', 'uint16', '%', 'Reserve'),
  value('Charge level', 'uint16', '%', 'Charge level'),
  value('Charge above reserve', 'uint16', 'Ah', 'Charge above reserve'),
  value('Storage voltage', 'uint16', 'V', 'Storage voltage'),
  state('Storage state', CHARGE_STATES),
  ...values(['Discharge limit', 'Charge limit'], 'int16', '%', 'Limit'),
  ...values(['Limit time window', 'Limit timeout', 'Limit ramp time'], 'uint16', 's'),
  state('Charge source', numbered(0, 'PV, Grid')),
  ...factors('Charge power', 'Ramp', 'Apparent charge power', 'Reserve', 'Charge level'),
  ...factors('Charge above reserve', 'Storage voltage', 'Limit'),
];

export const STORAGE_CAPACITY: Point[] = [
  ...values(['Rated energy', 'Available energy'], 'uint16', 'Wh', 'Stored energy'),
  ...values(['State of charge', 'State of health'], 'uint16', '%', 'Percentage'),
  state('Storage status', numbered(0, 'OK, Warning, Error')),
  ...factors('Stored energy', 'Percentage'),
];

const BATTERY_EVENTS = `Communication error,
  Too hot alarm, Too hot warning, Too cold alarm, Too cold warning,
  Charge current alarm, Charge current warning, Discharge current alarm, Discharge current warning,
  Overvoltage alarm, Overvoltage warning, Undervoltage alarm, Undervoltage warning,
  Low charge alarm, Low charge warning, High charge alarm, High charge warning,
  Voltage imbalance warning, Temperature imbalance alarm, Temperature imbalance warning,
  Contactor error, Fan error, Ground fault, Door open, Current imbalance warning,
  Other alarm, Other warning, -, Configuration alarm, Configuration warning`;
const CHEMISTRIES = `Unknown, Lead-acid, Nickel-metal hydride, Nickel-cadmium, Lithium-ion, Carbon-zinc,
  Zinc chloride, Alkaline, Rechargeable alkaline, Sodium-sulfur, Flow`;
const BATTERY_STATES = 'Disconnected, Initializing, Connected, Standby, Charge protection, Suspending';

function extremeCell(which: string): Point[] {
  return [
    value(`${which} cell voltage`, 'uint16', 'V', 'Cell voltage'),
    ...values([`${which} cell string`, `${which} cell module`], 'uint16'),
  ];
}

export const BATTERY: Point[] = [
  value('Charge capacity', 'uint16', 'Ah', 'Charge capacity'),
  value('Energy capacity', 'uint16', 'Wh', 'Energy capacity'),
  ...values(['Rated charge power', 'Rated discharge power'], 'uint16', 'W', 'Rated power'),
  value('Self-discharge a day', 'uint16', '%', 'Self-discharge'),
  ...values(['Rated maximum charge', 'Rated minimum charge'], 'uint16', '%', 'State of charge'),
  ...values(['Upper reserve', 'Lower reserve', 'Battery state of charge'], 'uint16', '%', 'State of charge'),
  value('Depth of discharge', 'uint16', '%', 'Depth of discharge'),
  value('Battery state of health', 'uint16', '%', 'State of health'),
  value('Charge cycles', 'uint32'),
  state('Charge state', CHARGE_STATES),
  state('Battery control', numbered(0, 'Remote, Local')),
  ...values(['Battery heartbeat', 'Controller heartbeat', 'Alarm reset'], 'uint16'),
  state('Battery type', `${numbered(0, CHEMISTRIES)};99=Other`),
  state('Battery state', `${numbered(1, BATTERY_STATES)};99=Fault`),
  value('Battery vendor state', 'uint16'),
  value('Warranty end date', 'uint32'),
  bits('Battery events', numbered(0, BATTERY_EVENTS)),
  bits('Battery events 2'),
  bits('Battery vendor events 1'),
  bits('Battery vendor events 2'),
  ...values(
    ['Battery voltage', 'Upper voltage limit', 'Lower voltage limit'],
    'uint16',
    'V',
    'Battery voltage',
  ),
  ...extremeCell('Highest'),
  ...extremeCell('Lowest'),
  value('Average cell voltage', 'uint16', 'V', 'Cell voltage'),
  value('Battery current', 'int16', 'A', 'Battery current'),
  ...values(['Charge current limit', 'Discharge current limit'], 'uint16', 'A', 'Current limit'),
  value('Battery power', 'int16', 'W', 'Battery power'),
  state('Request to the inverter', numbered(0, 'None, Start, Stop')),
  value('Requested power', 'int16', 'W', 'Battery power'),
  state('Battery command', numbered(1, 'Connect, Disconnect')),
  state('Inverter state for the battery', numbered(1, 'Stopped, Standby, Started')),
  ...factors('Charge capacity', 'Energy capacity', 'Rated power', 'Self-discharge'),
  ...factors('State of charge', 'Depth of discharge', 'State of health'),
  ...factors('Battery voltage', 'Cell voltage', 'Battery current', 'Current limit', 'Battery power'),
];
