import { setTimeout as sleep } from 'node:timers/promises';

import { startJobs } from '../../src/jobs';
import { busyBlocks, connectionTo } from '../simulator/workloads';
import { nodeServices } from '../standIns/nodePhone/services';

// Logs without a pause until it is killed, and prints how many rows it has saved.
async function main([folder, port]) {
  const { catalog, archive } = await startJobs(await nodeServices(folder));
  const { id } = await catalog.add(connectionTo(Number(port)));
  await catalog.edit(id, (connection) => ({ ...connection, blocks: busyBlocks(8, 125), pollMs: 0 }));
  await catalog.session(id).start();
  catalog.session(id).startLog();
  for (; ; await sleep(10)) console.log((await archive.list(id))[0].rowCount);
}

void main(process.argv.slice(2));
