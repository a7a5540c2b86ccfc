import { startJobs } from '../../src/jobs';
import { busyBlocks, connectionTo } from '../simulator/workloads';
import { expoSqlite } from '../standIns/expoSqlite';
import { nodeServices } from '../standIns/nodePhone/services';

// A phone whose process is killed in the middle of a task.

const die = () => process.kill(process.pid, 'SIGKILL');

const TASKS = {
  async log({ catalog }, port) {
    const { id } = await catalog.add(connectionTo(Number(port)));
    await catalog.edit(id, (connection) => ({ ...connection, blocks: busyBlocks(8, 125), pollMs: 0 }));
    await catalog.session(id).start();
    catalog.session(id).startLog();
  },
  delete: ({ catalog }, connectionId) => catalog.remove(connectionId),
};

async function main([folder, task, argument, fatalRow]) {
  const jobs = await startJobs(await nodeServices(folder));
  const [sqlite] = expoSqlite.connections;
  let rows = 0;
  sqlite.function('count_row', () => void (++rows === Number(fatalRow) && die()));
  for (const change of ['INSERT', 'DELETE'])
    sqlite.exec(`CREATE TEMP TRIGGER on_${change} AFTER ${change} ON log_rows BEGIN SELECT count_row(); END`);
  await TASKS[task](jobs, argument);
}

void main(process.argv.slice(2));
