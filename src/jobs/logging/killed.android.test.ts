import { once } from 'node:events';
import { join } from 'node:path';

import { BUILD_FOLDER, ROOT } from '../../../tools/node/folders';
import { expoSqlite } from '../../../tools/standIns/expoSqlite';
import { bundleForNode } from '../../../tools/standIns/nodePhone/bundle';
import { startProgram } from '../../../tools/testing/commands';
import { tcpSettings } from '../../../tools/testing/fixtures';
import {
  connections,
  countRows,
  jobs,
  launch,
  NEVER_CANCELLED,
  quit,
  sharedRecords,
  simulator,
  until,
} from '../../../tools/testing/storedApp';
import { sqlite, storeLog } from '../../../tools/testing/storedLogs';

const PROGRAM = join(BUILD_FOLDER, 'loggingPhone.js');

beforeAll(() => bundleForNode(join(ROOT, 'tools/testing/loggingPhone.ts'), PROGRAM));

/** Another process dies inside the transaction that changes its 20,000th row. Then the app starts again. */
async function launchAfterKill(task, argument) {
  await quit();
  const { child } = startProgram(PROGRAM, expoSqlite.defaultDatabaseDirectory, task, argument, 20_000);
  expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);
  await launch();
  expect(sqlite().pragma('integrity_check', { simple: true })).toBe('ok');
}

test('a process killed while logging leaves a log that is closed at the next start, and exports', async () => {
  await launchAfterKill('log', simulator.port);
  const [log] = await jobs.archive.list(connections()[0].id);
  await jobs.archive.share(log, NEVER_CANCELLED);
  expect(log.rowCount).toBeGreaterThan(10_000);
  expect(log.endedAt).toBeGreaterThan(log.startedAt);
  expect(sharedRecords().map(({ register }) => register)).toEqual(
    Array.from({ length: log.rowCount }, (_, row) => `U1.HR${1000 + (row % 1000)}`),
  );

  const values = sharedRecords().map(({ value }) => value);
  await jobs.archive.shareSpreadsheet(log, ',', NEVER_CANCELLED);
  expect(sharedRecords().flatMap((line) => Object.values(line).slice(1).filter(Boolean))).toEqual(values);
  expect(sharedRecords()).toHaveLength(Math.ceil(log.rowCount / 1000));
});

test('a delete that a kill cut short stays out of the list, and ends after the next start', async () => {
  await launch();
  const deleted = await jobs.catalog.add(tcpSettings(502));
  const kept = await jobs.catalog.add(tcpSettings(503));
  for (const { id } of [deleted, kept, deleted]) storeLog(sqlite(), id, 15_000);

  await launchAfterKill('delete', deleted.id);
  expect(connections()).toEqual([kept]);
  expect(countRows('log_rows')).toBeGreaterThan(25_000);
  expect(countRows('log_rows')).toBeLessThan(30_000);
  await until(() => countRows('connections') === 1);
  expect(['log_sessions', 'log_rows'].map(countRows)).toEqual([1, 15_000]);
});

test('closing abandoned logs gives the time of their last save, once', async () => {
  await launch();
  storeLog(sqlite(), (await jobs.catalog.add(tcpSettings(502))).id, 1);
  sqlite().exec('UPDATE log_sessions SET ended_at = NULL, written_at = 42');
  const { endAbandoned } = jobs.services.logs;
  expect([await endAbandoned(), await endAbandoned()]).toEqual([42, null]);
});
