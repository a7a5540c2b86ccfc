import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { connections, countRows, jobs, launch, logging, toasts } from '../../../tools/testing/storedApp';
import { diskBytes, sqlite, storeLog, walBytes } from '../../../tools/testing/storedLogs';
import { SWEEP_ROWS } from '../../services/storage/sweep';
import { changeInterval } from '../../values/connections/connectionEdits';

const sweep = () => jobs.store.getState().sweep;

async function connectionWithLogs(...rowCounts) {
  const { id } = await jobs.catalog.add(tcpSettings(502));
  await jobs.catalog.sweeper.run();
  for (const rowCount of rowCounts) storeLog(sqlite(), id, rowCount);
  return id;
}

/** Puts `commit` in the place of every COMMIT. */
function onCommit(commit) {
  const exec = sqlite().exec.bind(sqlite());
  sqlite().exec = (sql) => (sql === 'COMMIT' ? commit(() => exec(sql)) : exec(sql));
}

/** A disk with room to delete `disk.rows` rows at a time. */
function tightDisk(rows) {
  const disk = { rows };
  let stored = countRows('log_rows');
  onCommit((commit) => {
    if (stored - countRows('log_rows') > disk.rows) throw new Error('database or disk is full');
    commit();
    stored = countRows('log_rows');
  });
  return disk;
}

beforeEach(launch);

test('deleting a connection takes under 2 MB of room, and gives all of its space back', async () => {
  const empty = diskBytes();
  const id = await connectionWithLogs(100_000, 100_000);
  const kept = await connectionWithLogs(100_000);
  const before = diskBytes();
  const peak = { disk: 0, wal: 0 };
  onCommit((commit) => {
    commit();
    peak.disk = Math.max(peak.disk, diskBytes());
    peak.wal = Math.max(peak.wal, walBytes());
  });
  await jobs.catalog.remove(id);

  expect(Math.max(peak.disk - before, peak.wal)).toBeLessThan(2e6);
  expect(walBytes()).toBe(0);
  expect(diskBytes()).toBeLessThan(before / 3 + 2 * empty);
  expect([countRows('log_rows'), (await jobs.archive.list(kept)).length]).toEqual([100_000, 1]);
});

test('a save during a delete waits for one batch at most, and the progress shows meanwhile', async () => {
  const id = await connectionWithLogs(50_000);
  const other = await connectionWithLogs();
  const percents = [];
  const underWay = new Promise((resolve) =>
    jobs.store.subscribe(() => sweep() && resolve(percents.push(sweep().percent))),
  );
  const removal = jobs.catalog.remove(id);
  await underWay;
  const before = countRows('log_rows');
  await jobs.catalog.edit(other, changeInterval(250));
  expect(before - countRows('log_rows')).toBeLessThanOrEqual(SWEEP_ROWS);
  expect(connections()).toMatchObject([{ id: other, pollMs: 250 }]);
  await removal;
  expect([percents[0], percents.at(-1) > 90, sweep()]).toEqual([0, true, null]);
});

test('a batch that does not fit on the disk is made smaller', async () => {
  const id = await connectionWithLogs(1000);
  tightDisk(100);
  await jobs.archive.remove((await jobs.archive.list(id))[0]);
  expect([countRows('log_rows'), countRows('log_sessions'), sweep()]).toEqual([0, 0, null]);
});

test('a delete without any room says so, and can be taken up again', async () => {
  const id = await connectionWithLogs(1000);
  const disk = tightDisk(0);
  await jobs.catalog.remove(id);
  expect(sweep()).toEqual({ failure: 'database or disk is full' });
  disk.rows = Infinity;
  await jobs.catalog.sweeper.run();
  expect([countRows('log_rows'), countRows('connections'), sweep()]).toEqual([0, 0, null]);
});

test('a log that is deleted while it records says so, and polling goes on', async () => {
  const { id, poll } = await logging([range(0, 125)], 250);
  await jobs.archive.remove((await jobs.archive.list(id))[0]);
  expect(toasts).toEqual(['Logging stopped: the log was deleted']);
  expect([poll().status, poll().log, countRows('log_rows')]).toEqual(['polling', null, 0]);
});
