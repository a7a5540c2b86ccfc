import { AppState } from 'react-native';

import { range } from '../../../tools/testing/fixtures';
import { phone } from '../../../tools/testing/phone';
import {
  countRows,
  jobs,
  launch,
  logging,
  NEVER_CANCELLED,
  sharedRecords,
  simulator,
  toasts,
  until,
} from '../../../tools/testing/storedApp';
import { sqlite } from '../../../tools/testing/storedLogs';

afterEach(() => jest.restoreAllMocks());

test('sockets, reconnects and SQLite need none of React Native’s timers', async () => {
  await launch();
  phone.background.mayNotify = false;
  for (const name of ['setTimeout', 'setInterval', 'requestAnimationFrame'])
    jest.spyOn(globalThis, name).mockImplementation(() => 0);
  await logging([range(0, 1)], 2);
  await until(() => phone.background.notice && AppState.currentState === 'active');
  phone.setAppState('background');
  simulator.tcp.script.push('reset');
  const rows = countRows('log_rows');
  await until(() => countRows('log_rows') > rows + 10);
  expect([simulator.tcp.connectionCount, toasts]).toEqual([2, []]);
});

test('a freeze is a pause in the spreadsheet', async () => {
  await launch();
  const { id, poll } = await logging([range(0, 1)], 2);
  phone.setAppState('background');
  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 600_000);
  const { rowCount } = poll().log;
  await until(() => poll().log.rowCount > rowCount);
  const [log] = await jobs.archive.list(id);
  await jobs.archive.shareSpreadsheet(log, ',', NEVER_CANCELLED);
  const remarks = sharedRecords().map(({ errors }) => errors);
  expect(remarks.filter(Boolean)).toEqual([expect.stringMatching(/paused.* 10 min/i)]);
  expect(remarks.findIndex(Boolean)).toBe(rowCount);
});

test('a log that a killed app left open is told of at the next start, once', async () => {
  await launch();
  await logging([range(0, 1)], 2);
  await launch();
  sqlite()
    .prepare('UPDATE log_sessions SET ended_at = NULL, written_at = ?')
    .run(+new Date(2027, 0, 6, 3, 12));
  await launch();
  expect(toasts).toEqual(['Logging stopped on 2027-01-06 at 03:12: the app was closed']);
  await launch();
  expect(toasts).toEqual([]);
});
