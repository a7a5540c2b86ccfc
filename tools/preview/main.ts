import { parseArgs } from 'node:util';

import { PORT } from '../../src/constants/limits';
import { integerArgument, runCommand } from '../node/commandLine';
import { announce, DEMO_DEVICES, type DemoDevice } from '../simulator/demoDevices';
import { HOST } from '../simulator/workloads';
import { buildPreview, servePreview } from './server';

async function offer(device: DemoDevice): Promise<void> {
  try {
    announce(device, await device.start(device.port, HOST));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    console.log(`${HOST}:${device.port} is in use, so no simulated device was started there`);
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { allow: { type: 'string', multiple: true, default: [] } } });
  const port = integerArgument('PORT', process.env.PORT ?? '8081', { ...PORT, min: 0 });
  console.log('Building the preview…');
  const { url } = await servePreview(await buildPreview(), port, values.allow);
  for (const device of DEMO_DEVICES) await offer(device);
  console.log(`Preview ready at ${url}`);
}

runCommand(main, 'Usage: [PORT=N] npm start -- [--allow CIDR]...');
