import type { Converter } from './converter';
import { SimulatedDevice } from './devices/device';
import { SimulatedDrive } from './devices/drive';
import { startMeters } from './devices/floatMeter';
import { SimulatedInverter } from './devices/inverter';
import type { Device } from './devices/registerDevice';
import { type Simulator, startConverter, startSimulator } from './server';
import type { TcpDevice } from './tcpDevice';

export interface DemoDevice {
  name: string;
  port: number;
  about: string;
  start(port: number, host: string): Promise<Simulator<TcpDevice | Converter>>;
}

const METER_IDENTITY = ['Simulated', 'Energy meter', '1.0'];

function serving(make: () => Device): DemoDevice['start'] {
  return async (port, host) => {
    const simulator = await startSimulator(port, host);
    const device = make();
    simulator.tcp.deviceAt = () => device;
    return simulator;
  };
}

async function startMeterBehindConverter(port: number, host: string): Promise<Simulator<Converter>> {
  const converter = await startConverter(port, host);
  const { bus } = converter.tcp;
  bus.unitId = 1;
  bus.device.identity = METER_IDENTITY;
  return converter;
}

export const DEMO_DEVICES: DemoDevice[] = [
  {
    name: 'meter',
    port: 5020,
    about: 'device',
    start: serving(() => Object.assign(new SimulatedDevice(), { identity: METER_IDENTITY })),
  },
  { name: 'meters', port: 5021, about: 'float meters, units 1 to 6,', start: startMeters },
  { name: 'inverter', port: 5022, about: 'SunSpec inverter', start: serving(() => new SimulatedInverter()) },
  { name: 'drive', port: 5023, about: 'motor drive', start: serving(() => new SimulatedDrive()) },
  {
    name: 'converter',
    port: 5024,
    about: 'serial converter, RTU over TCP,',
    start: startMeterBehindConverter,
  },
];

export function announce({ about }: DemoDevice, { host, port }: Simulator<unknown>): void {
  console.log(`Simulated ${about} on ${host}:${port}`);
}
