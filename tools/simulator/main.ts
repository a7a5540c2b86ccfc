import { parseArgs } from 'node:util';

import { PORT } from '../../src/constants/limits';
import { integerArgument, runCommand } from '../node/commandLine';
import { SIMULATOR_PORT, startSimulator } from './server';
import { TCP_FAULT_NAMES, type TcpFault } from './tcpFaults';

const USAGE = `Usage: npm run simulator -- [--host ADDRESS] [--port N] [--fault NAME]... [--every N]
    [--chunk BYTES] [--late MS] [--idle MS] [--exception CODE] [--dead UNIT]... [--max-id N]
    [--gateway] [--hang-up]
--gateway sends each reply on the newest socket under the newest id. --hang-up closes each socket at once.
Faults, played in turn on every Nth request: ${TCP_FAULT_NAMES.join(', ')}`;

const POSITIVE = { min: 1, max: 1_000_000 };
const BYTE = { min: 0, max: 255 };

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      host: { type: 'string', default: '127.0.0.1' },
      port: { type: 'string', default: String(SIMULATOR_PORT) },
      fault: { type: 'string', multiple: true, default: [] },
      every: { type: 'string', default: '1' },
      chunk: { type: 'string' },
      late: { type: 'string' },
      idle: { type: 'string' },
      exception: { type: 'string' },
      dead: { type: 'string', multiple: true, default: [] },
      'max-id': { type: 'string' },
      gateway: { type: 'boolean', default: false },
      'hang-up': { type: 'boolean', default: false },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  const faults = values.fault as TcpFault[];
  const unknown = faults.find((fault) => !TCP_FAULT_NAMES.includes(fault));
  if (unknown) throw new Error(`There is no fault "${unknown}"`);
  const every = integerArgument('--every', values.every, POSITIVE);
  const deadUnits = values.dead.map((text) => integerArgument('--dead', text, BYTE));

  const { tcp, host, port } = await startSimulator(
    integerArgument('--port', values.port, { ...PORT, min: 0 }),
    values.host,
  );
  if (values.chunk) tcp.chunkSize = integerArgument('--chunk', values.chunk, POSITIVE);
  if (values.late) tcp.lateMs = integerArgument('--late', values.late, POSITIVE);
  if (values.idle) tcp.idleMs = integerArgument('--idle', values.idle, POSITIVE);
  if (values.exception) tcp.exceptionCode = integerArgument('--exception', values.exception, BYTE);
  if (values['max-id']) tcp.maxId = integerArgument('--max-id', values['max-id'], POSITIVE);
  tcp.deviceAt = (unitId) => (deadUnits.includes(unitId) ? null : tcp.device);
  tcp.isGateway = values.gateway;
  tcp.hangsUp = values['hang-up'];
  let played = 0;
  tcp.chooseFault = () =>
    tcp.requestCount % every === 0 ? (faults[played++ % faults.length] ?? null) : null;
  console.log(`Simulated device on ${host}:${port}`);
}

runCommand(main, USAGE);
