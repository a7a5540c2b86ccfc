import { setTimeout as sleep } from 'node:timers/promises';

import { parse } from 'csv-parse/sync';
import { Directory, File, Paths } from 'expo-file-system';

import { startJobs } from '../../src/jobs';
import { selectPoll } from '../../src/reducers/store';
import { openServices } from '../../src/services';
import { addBlock, changeInterval, changeRegister } from '../../src/values/connections/connectionEdits';
import { startSimulator } from '../simulator/server';
import { tcpSettings } from './fixtures';
import { phone } from './phone';
import { sqlite } from './storedLogs';

// The app's jobs on real SQLite files and a real socket, without the screens.

export const AWKWARD = `Robert'); DROP TABLE blocks;-- "°C" 温度 🙂`;
export const REGISTER = { alias: AWKWARD, unit: '°C', displayMode: 'int16', formula: 'x/10' };
export const NEVER_CANCELLED = { onProgress() {}, isCancelled: () => false };

export let jobs;
export let toasts;
export let simulator;

export async function quit() {
  jobs?.dispose();
  // A read comes after the saves that still wait.
  await jobs?.archive.list('');
  jobs = null;
  phone.closeDatabase();
}

export async function launch() {
  await quit();
  toasts = [];
  jobs = await startJobs({ ...(await openServices()), notify: (_, text) => toasts.push(text) });
}
export const connections = () => jobs.store.getState().connections;
export const countRows = (table) => sqlite().prepare(`SELECT count(*) FROM ${table}`).pluck().get();
export const exportedFolders = () =>
  new Directory(Paths.cache, 'exports').list().flatMap((connection) => connection.list());
export const sharedBytes = () => Buffer.from(new File(phone.shared.at(-1).uri).bytesSync());
export const sharedRecords = () => parse(sharedBytes(), { bom: true, columns: true });

export async function until(isMet) {
  for (let waited = 0; !isMet(); waited += 10) {
    if (waited > 50_000) throw new Error(`Never met: ${isMet}`);
    await sleep(10);
  }
}

/** A connection that is polling and logging, on Android under the background service. */
export async function logging(blocks, rows) {
  const { id } = await jobs.catalog.add(tcpSettings(simulator.port));
  for (const block of blocks) await jobs.catalog.edit(id, addBlock(block));
  const connection = await jobs.catalog.edit(id, changeInterval(100));
  await jobs.catalog.edit(id, changeRegister(connection.blocks[0].id, 0, REGISTER));
  const session = jobs.catalog.session(id);
  const poll = () => selectPoll(jobs.store.getState(), id);
  await session.start();
  session.startLog();
  await until(() => poll().log.rowCount >= rows && phone.background?.holdsWakeLock !== false);
  return { id, session, poll, blockId: connection.blocks[0].id };
}

beforeEach(async () => (simulator = await startSimulator()));
afterEach(async () => {
  jobs?.dispose();
  jobs = null;
  await simulator.stop();
});
