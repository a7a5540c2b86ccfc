import { blockOf, tcpSettings } from '../../../tools/testing/fixtures';
import { countRows, jobs, launch, toasts } from '../../../tools/testing/storedApp';
import { sqlite } from '../../../tools/testing/storedLogs';
import { MAX_WAITING_ROWS } from '../../services/storage/logBacklog';
import { changeInterval } from '../../values/connections/connectionEdits';

/** A log whose cycles come with no time between them, so that all their rows have to wait. */
async function hastyLog(quantity) {
  const { id } = await jobs.catalog.add(tcpSettings(502));
  const { log } = jobs.catalog.session(id);
  const block = blockOf({ quantity });
  let cycle = 0;
  log.start();
  const listed = async () => (await jobs.archive.list(id))[0];
  const logId = (await listed()).id;
  return {
    id,
    log,
    listed,
    values: async () => (await jobs.services.logs.page(logId, 0, 1000)).rows.map((row) => Number(row[4])),
    record(cycles) {
      for (let left = cycles; left > 0; left--) {
        log.beginCycle();
        log.record(block, { at: 0, cells: new Uint16Array(quantity).fill(cycle++), failure: null });
        log.flush();
      }
    },
  };
}

beforeEach(launch);

test('rows that wait are saved by one statement, each in its own log and in order', async () => {
  const [single, pair] = [await hastyLog(1), await hastyLog(2)];
  const prepare = jest.spyOn(sqlite(), 'prepare');
  for (const log of [single, pair, single, pair, single]) log.record(1);
  expect([await single.values(), await pair.values()]).toEqual([
    [0, 1, 2],
    [0, 0, 1, 1],
  ]);
  expect([await single.listed(), await pair.listed()]).toMatchObject([{ rowCount: 3 }, { rowCount: 4 }]);
  expect(prepare.mock.calls.filter(([sql]) => !sql.startsWith('SELECT'))).toHaveLength(1);
});

test('a log that outruns storage stops with a message and keeps its rows, and a small one goes on', async () => {
  const [large, small] = [await hastyLog(125), await hastyLog(1)];
  large.record(2000);
  small.record(3);
  expect(toasts).toEqual(['Logging stopped: storage cannot keep up with so many rows a second']);
  expect([large.log.progress, small.log.progress.rowCount]).toEqual([null, 3]);
  expect((await large.listed()).rowCount).toBe(MAX_WAITING_ROWS + 250);

  large.log.start();
  large.record(2);
  expect(large.log.progress.rowCount).toBe(250);
});

test('a save goes ahead of the rows that wait', async () => {
  const large = await hastyLog(125);
  large.record(400);
  await jobs.catalog.edit(large.id, changeInterval(250));
  expect(countRows('log_rows')).toBeLessThan(10_000);
  expect((await large.listed()).rowCount).toBe(50_000);
});

test('rows of a log that is gone do not fail the log that shares their batch', async () => {
  const kept = await hastyLog(1);
  kept.record(1);
  await jobs.services.logs.append('gone', [['', '', '', '', '', '']], 7, 0);
  expect([countRows('log_rows'), toasts]).toEqual([1, []]);
});

test('a new log keeps its first rows when an older batch is still waiting', async () => {
  const { log, record, listed } = await hastyLog(1);
  record(1);
  log.stop();
  log.start();
  record(2);
  expect([(await listed()).rowCount, countRows('log_rows')]).toEqual([2, 3]);
});
