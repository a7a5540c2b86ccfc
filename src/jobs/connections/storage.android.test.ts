import { once } from 'node:events';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import { parse } from 'csv-parse/sync';
import { Directory, File, Paths } from 'expo-file-system';

import { startJobs } from '..';
import { startSimulator } from '../../../tools/simulator/server';
import { expoSqlite } from '../../../tools/standIns/expoSqlite';
import { bundleForNode } from '../../../tools/standIns/nodePhone/bundle';
import { startProgram } from '../../../tools/testing/commands';
import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { phone } from '../../../tools/testing/phone';
import { RTU_TARGET } from '../../../tools/testing/rigs';
import { selectPoll } from '../../reducers/store';
import { openServices } from '../../services';
import {
  addBlock,
  changeBlock,
  changeInterval,
  changeRegister,
  moveBlock,
  removeBlock,
} from '../../values/connections/connectionEdits';

const AWKWARD = `Robert'); DROP TABLE blocks;-- "°C" 温度 🙂`;
const REGISTER = { alias: AWKWARD, unit: '°C', displayMode: 'int16', formula: 'x/10' };
const NEVER_CANCELLED = { onProgress() {}, isCancelled: () => false };

let jobs;
let toasts;
let simulator;

async function launch() {
  jobs?.dispose();
  toasts = [];
  jobs = await startJobs({ ...(await openServices()), notify: (_, text) => toasts.push(text) });
}
const connections = () => jobs.store.getState().connections;
const sqlite = () => [...expoSqlite.connections].at(-1);
const countRows = (table) => sqlite().prepare(`SELECT count(*) FROM ${table}`).pluck().get();
const exportedFolders = () =>
  new Directory(Paths.cache, 'exports').list().flatMap((connection) => connection.list());
const sharedRecords = () =>
  parse(Buffer.from(new File(phone.shared.at(-1).uri).bytesSync()), { bom: true, columns: true });

async function until(isMet) {
  for (let waited = 0; !isMet(); waited += 10) {
    if (waited > 50_000) throw new Error(`Never met: ${isMet}`);
    await sleep(10);
  }
}

/** A connection that is polling and logging. */
async function logging(blocks, rows) {
  const { id } = await jobs.catalog.add(tcpSettings(simulator.port));
  for (const block of blocks) await jobs.catalog.edit(id, addBlock(block));
  const connection = await jobs.catalog.edit(id, changeInterval(100));
  await jobs.catalog.edit(id, changeRegister(connection.blocks[0].id, 0, REGISTER));
  const session = jobs.catalog.session(id);
  const poll = () => selectPoll(jobs.store.getState(), id);
  await session.start();
  session.startLog();
  await until(() => poll().log.rowCount >= rows);
  return { id, session, poll, blockId: connection.blocks[0].id };
}

beforeEach(async () => (simulator = await startSimulator()));
afterEach(async () => {
  jobs?.dispose();
  jobs = null;
  await simulator.stop();
});

test('connections, blocks, their order, registers and the interval survive a restart', async () => {
  await launch();
  await jobs.catalog.add(tcpSettings(0, { target: RTU_TARGET, name: '007' }));
  const { id } = await jobs.catalog.add(tcpSettings(502, { name: AWKWARD, settleMs: 5, gapMs: 6 }));
  const edits = [
    addBlock(range(0, 10)),
    addBlock(range(20, 2)),
    addBlock(range(30, 4, { displayMode: 'float32-cdab' })),
    changeInterval(250),
  ];
  // All at once, as quick taps would.
  const [first, second, third] = (await Promise.all(edits.map((edit) => jobs.catalog.edit(id, edit)))).at(
    -1,
  ).blocks;
  for (const edit of [
    changeRegister(first.id, 1, REGISTER),
    changeRegister(first.id, 9, REGISTER),
    changeBlock(first.id, range(1, 3)),
    removeBlock(second.id),
    moveBlock(third.id, -1),
  ]) {
    await jobs.catalog.edit(id, edit);
  }
  await jobs.catalog.duplicate(id);
  const before = connections();
  await launch();

  expect(connections()).toEqual(before);
  for (const connection of connections().slice(1)) {
    expect(connection.pollMs).toBe(250);
    expect(connection.blocks.map(({ startAddress, registers }) => [startAddress, registers])).toEqual([
      [30, {}],
      [1, { 1: REGISTER }],
    ]);
  }
});

test('deleting a polling connection deletes its blocks, registers, logs and exports, and nothing else', async () => {
  await launch();
  const { id } = await logging([range(0, 2)], 2);
  await jobs.catalog.duplicate(id);
  await jobs.archive.share((await jobs.archive.list(id))[0], NEVER_CANCELLED);
  await jobs.catalog.remove(id);
  expect(['connections', 'blocks', 'registers', 'log_sessions', 'log_rows'].map(countRows)).toEqual([
    1, 1, 1, 0, 0,
  ]);
  expect([exportedFolders(), phone.sockets.openCount, toasts]).toEqual([
    [],
    0,
    ['Logging stopped: the connection was deleted'],
  ]);
});

test('a failed save changes nothing', async () => {
  await launch();
  const { id } = await jobs.catalog.add(tcpSettings(502));
  sqlite().pragma('query_only = ON');
  await expect(jobs.catalog.edit(id, changeInterval(250))).rejects.toMatchObject({ code: 'SQLITE_READONLY' });
  expect(connections()[0].pollMs).toBe(1000);
  sqlite().pragma('query_only = OFF');
  expect((await jobs.catalog.edit(id, changeInterval(250))).pollMs).toBe(250);
});

test.each([
  [
    'is from a newer version',
    (file) => new Sqlite(file).exec('PRAGMA user_version = 99').close(),
    'newer version',
  ],
  ['is damaged', (file) => writeFileSync(file, 'not a database, '.repeat(100)), 'not a database'],
])('a database that %s gives a message and is left as it is', async (_, create, cause) => {
  create(phone.databaseFile());
  const before = readFileSync(phone.databaseFile());
  await expect(launch()).rejects.toThrow(new RegExp(`left as it is.*${cause}`));
  expect(readFileSync(phone.databaseFile()).equals(before)).toBe(true);
});

test('the database of release 1.0.0 opens whole', async () => {
  const fixtures = join(__dirname, '../../services/storage/fixtures');
  copyFileSync(join(fixtures, 'format-1.db'), phone.databaseFile());
  await launch();
  const withStatus = (connection) => ({
    ...connection,
    lastStatus: jobs.store.getState().polls[connection.id].lastStatus,
  });
  expect(connections().map(withStatus)).toEqual(
    JSON.parse(readFileSync(join(fixtures, 'format-1.json'), 'utf8')),
  );
  await jobs.archive.share((await jobs.archive.list(connections()[0].id))[0], NEVER_CANCELLED);
  expect(sharedRecords()).toEqual(
    parse(readFileSync(join(fixtures, 'format-1.csv')), { bom: true, columns: true }),
  );
});

test('a process killed while logging leaves a log that is closed at the next start, and exports', async () => {
  const program = join(__dirname, '../../../.build/loggingPhone.js');
  bundleForNode(join(__dirname, '../../../tools/testing/loggingPhone.ts'), program);
  const { child, nextLine } = startProgram(program, expoSqlite.defaultDatabaseDirectory, simulator.port);
  let savedRows = 0;
  while (savedRows < 5000) savedRows = Number(await nextLine());
  child.kill('SIGKILL');
  await once(child, 'exit');

  await launch();
  const [log] = await jobs.archive.list(connections()[0].id);
  await jobs.archive.share(log, NEVER_CANCELLED);
  expect(log.rowCount).toBeGreaterThanOrEqual(savedRows);
  expect(log.endedAt).toBeGreaterThan(log.startedAt);
  expect(sqlite().pragma('integrity_check', { simple: true })).toBe('ok');
  expect(sharedRecords().map(({ register }) => register)).toEqual(
    Array.from({ length: log.rowCount }, (_, row) => `U1.HR${1000 + (row % 1000)}`),
  );
});

describe('a log', () => {
  beforeEach(launch);

  test('is a record that later edits leave alone, and its listed size is the file’s', async () => {
    const { id, session, blockId } = await logging([range(0, 2), range(20000, 1)], 6);
    session.stop();
    await jobs.catalog.edit(id, removeBlock(blockId));
    const [log] = await jobs.archive.list(id);
    await jobs.archive.share(log, NEVER_CANCELLED);
    expect(sharedRecords().slice(0, 3)).toMatchObject([
      { register: 'U1.HR0', alias: AWKWARD, raw: '0x04D2', value: '123.4', error: '' },
      { register: 'U1.HR1', alias: '', raw: '0x0000', value: '0', error: '' },
      { register: 'U1.HR20000', raw: '', value: '', error: 'Exception 02 Illegal data address' },
    ]);
    expect([sharedRecords().length, new File(phone.shared[0].uri).size]).toEqual([
      log.rowCount,
      log.byteCount,
    ]);
  });

  test('stops with a message when the disk is full, and polling goes on', async () => {
    const { poll } = await logging([range(0, 125)], 125);
    sqlite().pragma('max_page_count = 1');
    await until(() => poll().log === null);
    const { rx } = poll().counters;
    await until(() => poll().counters.rx > rx);
    expect(toasts).toEqual([expect.stringMatching(/^Logging stopped.*disk is full/)]);
  });

  test('is not exported to a phone without room for it, or once deleted', async () => {
    const { id, session } = await logging([range(0, 2)], 2);
    session.stop();
    const [log] = await jobs.archive.list(id);
    const freeBytes = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(log.byteCount - 1);
    await expect(jobs.archive.share(log, NEVER_CANCELLED)).rejects.toThrow('of free storage');
    freeBytes.mockRestore();
    await jobs.archive.remove(log);
    await expect(jobs.archive.share(log, NEVER_CANCELLED)).rejects.toThrow('has been deleted');
    expect(phone.shared).toEqual([]);
  });

  test('stops at exactly 500,000 rows with a toast, and its export can be cancelled', async () => {
    const coils = Array.from({ length: 15 }, () => range(0, 1999, { functionCode: 1 }));
    const { id, poll, session } = await logging(coils, 1);
    await until(() => poll().log === null);
    expect([toasts, poll().status, poll().logEnd.cause]).toEqual([
      [expect.stringMatching('500,000 rows')],
      'polling',
      toasts[0],
    ]);
    session.stop();
    const [log] = await jobs.archive.list(id);
    expect([log.rowCount, countRows('log_rows')]).toEqual([500_000, 500_000]);

    const progress = [];
    await jobs.archive.share(log, {
      onProgress: (part) => progress.push(part),
      isCancelled: () => progress.length === 2,
    });
    expect([progress, phone.shared, exportedFolders()]).toEqual([[0.004, 0.008], [], []]);
  });

  test('takes its export with it when deleted, and old exports go at the next start', async () => {
    const { id, session, poll } = await logging([range(0, 2)], 2);
    session.log.stop();
    session.startLog();
    const logs = await jobs.archive.list(id);
    for (const log of logs) await jobs.archive.share(log, NEVER_CANCELLED);
    await jobs.archive.remove(logs[0]);
    expect([poll().log, exportedFolders().length]).toEqual([null, 1]);
    await launch();
    expect(new Directory(Paths.cache, 'exports').exists).toBe(false);
  });
});
