import { readFileSync, writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { phone } from '../../../tools/testing/phone';
import { RTU_TARGET } from '../../../tools/testing/rigs';
import {
  AWKWARD,
  connections,
  countRows,
  exportedFolders,
  jobs,
  launch,
  logging,
  NEVER_CANCELLED,
  REGISTER,
  toasts,
} from '../../../tools/testing/storedApp';
import { sqlite } from '../../../tools/testing/storedLogs';
import {
  addBlock,
  changeBlock,
  changeInterval,
  changeRegister,
  moveBlock,
  removeBlock,
} from '../../values/connections/connectionEdits';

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

test('deleting a connection erases the choices remembered for it, and no others', async () => {
  await launch();
  const [gone, kept] = [await jobs.catalog.add(tcpSettings(1)), await jobs.catalog.add(tcpSettings(2))];
  const names = [`write-multiple:${gone.id}:U1.HR0`, `write-multiple:${kept.id}:U1.HR0`, 'scan'];
  for (const name of names) await jobs.services.preferences.save(name, true);
  await jobs.catalog.remove(gone.id);
  expect(await jobs.services.preferences.load()).toEqual({ [names[1]]: true, scan: true });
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
