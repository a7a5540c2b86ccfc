import { parseArgs } from 'node:util';

import { PORT } from '../../src/constants/limits';
import { integerArgument, runCommand } from '../node/commandLine';
import { SIMULATOR_PORT, startSimulator } from '../simulator/server';
import { buildPreview, servePreview } from './server';

const SIMULATOR = `127.0.0.1:${SIMULATOR_PORT}`;

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { allow: { type: 'string', multiple: true, default: [] } } });
  const port = integerArgument('PORT', process.env.PORT ?? '8081', { ...PORT, min: 0 });
  console.log('Building the preview…');
  const { url } = await servePreview(await buildPreview(), port, values.allow);
  try {
    await startSimulator(SIMULATOR_PORT);
    console.log(`Simulated device on ${SIMULATOR}`);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    console.log(`${SIMULATOR} is in use, so no simulated device was started`);
  }
  console.log(`Preview ready at ${url}`);
}

runCommand(main, 'Usage: [PORT=N] npm start -- [--allow CIDR]...');
