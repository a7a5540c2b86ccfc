import { parseArgs } from 'node:util';

import { PORT } from '../../src/constants/limits';
import { integerArgument, runCommand } from '../node/commandLine';
import { Converter } from './converter';
import { announce, DEMO_DEVICES } from './demoDevices';
import { RTU_FAULT_NAMES, type RtuBus } from './rtuBus';
import type { TcpDevice } from './tcpDevice';
import { TCP_FAULT_NAMES } from './tcpFaults';

const USAGE = `Usage: npm run simulator -- [--device NAME] [--host ADDRESS] [--port N] [--fault NAME]... [--every N]
    [--chunk BYTES] [--late MS] [--idle MS] [--exception CODE] [--dead UNIT]... [--max-id N]
    [--gateway] [--hang-up] [--echo]
Devices and their ports: ${DEMO_DEVICES.map(({ name, port }) => `${name} ${port}`).join(', ')}
--gateway sends each reply on the newest socket under the newest id. --hang-up closes each socket at once.
Faults, played in turn on every Nth request: ${TCP_FAULT_NAMES.join(', ')}
The converter speaks RTU over TCP, as unit 1. --echo sends each request back. Its faults: ${RTU_FAULT_NAMES.join(', ')}`;

const POSITIVE = { min: 1, max: 1_000_000 };
const BYTE = { min: 0, max: 255 };
const OPTIONS = {
  device: { type: 'string', default: DEMO_DEVICES[0].name },
  host: { type: 'string', default: '127.0.0.1' },
  port: { type: 'string' },
  fault: { type: 'string', multiple: true },
  every: { type: 'string', default: '1' },
  chunk: { type: 'string' },
  late: { type: 'string' },
  idle: { type: 'string' },
  exception: { type: 'string' },
  dead: { type: 'string', multiple: true },
  'max-id': { type: 'string' },
  gateway: { type: 'boolean', default: false },
  'hang-up': { type: 'boolean', default: false },
  echo: { type: 'boolean', default: false },
  help: { type: 'boolean' },
} as const;

type Options = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>['values'];

function faultPlayer<Fault extends string>(
  peer: TcpDevice | RtuBus,
  known: Fault[],
  options: Options,
): () => Fault | null {
  const faults = (options.fault ?? []) as Fault[];
  const unknown = faults.find((fault) => !known.includes(fault));
  if (unknown) throw new Error(`There is no fault "${unknown}"`);
  const every = integerArgument('--every', options.every, POSITIVE);
  let played = 0;
  return () => (peer.requestCount % every === 0 ? (faults[played++ % faults.length] ?? null) : null);
}

function setUpReplies(peer: TcpDevice | RtuBus, { chunk, late, exception, dead = [] }: Options): void {
  if (chunk) peer.chunkSize = integerArgument('--chunk', chunk, POSITIVE);
  if (late) peer.lateMs = integerArgument('--late', late, POSITIVE);
  if (exception) peer.exceptionCode = integerArgument('--exception', exception, BYTE);
  const deadUnits = dead.map((text) => integerArgument('--dead', text, BYTE));
  const { deviceAt } = peer;
  peer.deviceAt = (unitId) => (deadUnits.includes(unitId) ? null : deviceAt(unitId));
}

function refuse(options: Options, ...names: (keyof Options)[]): void {
  const given = names.find((name) => options[name]);
  if (given) throw new Error(`--${given} does not apply to the ${options.device}`);
}

function setUpTcp(tcp: TcpDevice, options: Options): void {
  refuse(options, 'echo');
  setUpReplies(tcp, options);
  if (options.idle) tcp.idleMs = integerArgument('--idle', options.idle, POSITIVE);
  if (options['max-id']) tcp.maxId = integerArgument('--max-id', options['max-id'], POSITIVE);
  tcp.isGateway = options.gateway;
  tcp.hangsUp = options['hang-up'];
  tcp.chooseFault = faultPlayer(tcp, TCP_FAULT_NAMES, options);
}

function setUpBus(bus: RtuBus, options: Options): void {
  refuse(options, 'idle', 'max-id', 'gateway', 'hang-up');
  setUpReplies(bus, options);
  bus.echoes = options.echo;
  bus.chooseFault = faultPlayer(bus, RTU_FAULT_NAMES, options);
}

async function main(): Promise<void> {
  const options = parseArgs({ options: OPTIONS }).values;
  if (options.help) return console.log(USAGE);
  const device = DEMO_DEVICES.find(({ name }) => name === options.device);
  if (!device) throw new Error(`There is no device "${options.device}"`);
  const port = integerArgument('--port', options.port ?? String(device.port), { ...PORT, min: 0 });
  const simulator = await device.start(port, options.host);
  if (simulator.tcp instanceof Converter) setUpBus(simulator.tcp.bus, options);
  else setUpTcp(simulator.tcp, options);
  announce(device, simulator);
}

runCommand(main, USAGE);
