import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { phone } from '../../../tools/testing/phone';
import { connections, jobs, launch, NEVER_CANCELLED, sharedBytes } from '../../../tools/testing/storedApp';
import { storeLog, walBytes } from '../../../tools/testing/storedLogs';
import { selectPoll } from '../../reducers/store';

const fixture = (name) => readFileSync(join(__dirname, '../../services/storage/fixtures', name));
const install = (name) => writeFileSync(phone.databaseFile(), fixture(name));
const firstLog = async () => (await jobs.archive.list(connections()[0].id))[0];
const withStatus = (connection) => ({
  ...connection,
  lastStatus: selectPoll(jobs.store.getState(), connection.id).lastStatus,
});

test('a format 1 database opens whole, and its log exports byte for byte', async () => {
  install('format-1.db');
  await launch();
  expect(connections().map(withStatus)).toEqual(
    JSON.parse(fixture('format-1.json')).map((saved) => ({ ...saved, units: {} })),
  );
  await jobs.archive.share(await firstLog(), NEVER_CANCELLED);
  expect(sharedBytes()).toEqual(fixture('format-1.csv'));
});

test('a format 2 database opens whole, and its log exports byte for byte in both forms', async () => {
  install('format-2.db');
  await launch();
  const { preferences } = jobs.store.getState();
  expect({ connections: connections().map(withStatus), preferences }).toEqual(
    JSON.parse(fixture('format-2.json')),
  );
  await jobs.archive.share(await firstLog(), NEVER_CANCELLED);
  expect(sharedBytes()).toEqual(fixture('format-2.csv'));
  await jobs.archive.shareSpreadsheet(await firstLog(), ',', NEVER_CANCELLED);
  expect(sharedBytes()).toEqual(fixture('format-2-sheet.csv'));
});

test('a format 1 database needs next to no room to open, however long its logs, and none the next time', async () => {
  install('format-1.db');
  const released = new Sqlite(phone.databaseFile());
  const connectionId = released.prepare('SELECT id FROM connections').pluck().get();
  storeLog(released, connectionId, 50_000);
  released.close();
  await launch();
  expect(walBytes()).toBeLessThan(100_000);
  expect((await jobs.archive.list(connectionId))[0].rowCount).toBe(50_000);
  await launch();
  expect(walBytes()).toBe(0);
});
