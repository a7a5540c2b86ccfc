import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '../../../tools/node/folders';
import { ON_WIFI } from '../../../tools/standIns/netInfo';
import { blockOf, range, tcpSettings } from '../../../tools/testing/fixtures';
import { phone } from '../../../tools/testing/phone';
import {
  AWKWARD,
  connections,
  exportedFolders,
  jobs,
  launch,
  logging,
  NEVER_CANCELLED,
  sharedBytes,
  sharedRecords,
  simulator,
  until,
} from '../../../tools/testing/storedApp';
import { sqlite, storeLog } from '../../../tools/testing/storedLogs';
import { selectPoll } from '../../reducers/store';

const METER = {
  100: { alias: 'Voltage L1', unit: 'V', displayMode: 'float32-abcd' },
  102: { alias: 'State', showAs: 'names', names: '4=MPPT' },
  103: { alias: 'Version', showAs: 'text:2' },
  105: { unit: 'kW', displayMode: 'int16', formula: 'x/10' },
  106: { alias: 'Spare', notAvailable: '0' },
};
const HEADINGS = Object.fromEntries(
  [1, 3].flatMap((unit) => [
    [`U${unit}.HR100`, `Meter ${unit} Voltage L1 [V]`],
    [`U${unit}.HR102`, `Meter ${unit} State`],
    [`U${unit}.HR103`, `Meter ${unit} Version`],
    [`U${unit}.HR105`, `U${unit}.HR105 [kW]`],
    [`U${unit}.HR106`, `Meter ${unit} Spare`],
  ]),
);

async function mixedLog() {
  const { holding } = simulator.tcp.device;
  holding.set([0x4365, 0x8000, 4, 0x7631, 0x2e32], 100);
  simulator.tcp.onRequest = () => void (holding[105] -= 7);
  const blocks = [1, 3].map((unitId) => blockOf(range(100, 7, { unitId }), METER));
  const { id } = await jobs.catalog.add(tcpSettings(simulator.port, { timeoutMs: 10_000 }), {
    blocks: [...blocks, blockOf(range(20000, 1))],
    units: { 1: { name: 'Meter 1', isOff: false }, 3: { name: 'Meter 3', isOff: false } },
    pollMs: 100,
  });
  const session = jobs.catalog.session(id);
  const poll = () => selectPoll(jobs.store.getState(), id);
  const moreRows = (from = poll().log.rowCount) => until(() => poll().log.rowCount >= from + 30);
  await session.start();
  session.startLog();
  await moreRows();
  phone.netInfo.change({ route: 'cellular', wifi: null });
  await until(() => poll().status === 'paused');
  phone.netInfo.change(ON_WIFI);
  await moreRows();
  session.stop();
  await jobs.catalog.edit(id, (connection) => ({ ...connection, blocks: [], units: {} }));
  return (await jobs.archive.list(id))[0];
}

test('the spreadsheet of a mixed log holds the values of its CSV, under the names of the time', async () => {
  await launch();
  const log = await mixedLog();
  await launch();
  await jobs.archive.share(log, NEVER_CANCELLED);
  const head = ['time', ...Object.values(HEADINGS), 'U1.HR20000', 'errors'];
  const empty = Object.fromEntries(head.map((heading) => [heading, '']));
  const cycles = [];
  for (const { timestamp, register, value, error } of sharedRecords()) {
    if (register === 'U1.HR100') cycles.push({ ...empty, time: timestamp.slice(0, -6).replace('T', ' ') });
    if (register === 'U1.HR20000') cycles.at(-1).errors = `${register}: ${error}`;
    if (value) cycles.at(-1)[HEADINGS[register]] = value;
  }

  await jobs.archive.shareSpreadsheet(log, ',', NEVER_CANCELLED);
  const lines = sharedRecords();
  const times = lines.map(({ time }) => time);
  const pause = lines.splice(
    lines.findIndex(({ errors }) => errors.startsWith('Paused')),
    1,
  );
  expect([Object.keys(lines[0]), lines, times]).toEqual([head, cycles, [...times].sort()]);
  expect(pause).toEqual([
    { ...empty, time: expect.any(String), errors: expect.stringMatching(/^Paused for \d+ s$/) },
  ]);

  await jobs.archive.shareSpreadsheet(log, ';', NEVER_CANCELLED);
  expect(sharedBytes().toString().split('\r\n')[1]).toBe(
    `${times[0].replace('.', ',')};229,5;4;v1.2;-0,7;;229,5;4;v1.2;-1,4;;;U1.HR20000: Exception 02 Illegal data address`,
  );
});

test('the log of release 1.0.0 exports for a spreadsheet, without units', async () => {
  copyFileSync(join(ROOT, 'src/services/storage/fixtures/format-1.db'), phone.databaseFile());
  await launch();
  await jobs.archive.shareSpreadsheet(
    (await jobs.archive.list(connections()[0].id))[0],
    ',',
    NEVER_CANCELLED,
  );
  const cells = {
    [AWKWARD]: '123.4',
    'U1.HR1': '0',
    'U1.HR20000': '',
    errors: 'U1.HR20000: Exception 02 Illegal data address',
  };
  expect(sharedRecords()).toEqual([
    { time: '2027-01-06 19:36:25.656', ...cells },
    { time: '2027-01-06 19:36:25.743', ...cells },
  ]);
});

test('a log that is too wide is refused before the rest of it is read', async () => {
  await launch();
  const coils = Array.from({ length: 9 }, () => range(0, 2000, { functionCode: 1 }));
  const { id, session } = await logging(coils, 36_000);
  session.stop();
  const [log] = await jobs.archive.list(id);
  const page = jest.spyOn(jobs.services.logs, 'page');
  await expect(jobs.archive.shareSpreadsheet(log, ',', NEVER_CANCELLED)).rejects.toThrow('16,384 columns');
  expect([page.mock.calls.length, phone.shared]).toEqual([9, []]);
});

test('a cancel in either pass leaves only the CSV shared before, and a delete leaves no file', async () => {
  await launch();
  const { id } = await jobs.catalog.add(tcpSettings(502));
  storeLog(sqlite(), id, 5000);
  const [log] = await jobs.archive.list(id);
  await jobs.archive.share(log, NEVER_CANCELLED);
  for (const pages of [1, 4]) {
    const progress = [];
    await jobs.archive.shareSpreadsheet(log, ',', {
      onProgress: (part) => progress.push(part),
      isCancelled: () => progress.length === pages,
    });
    expect([progress.length, phone.shared.length, exportedFolders().length]).toEqual([pages, 1, 1]);
    expect(progress).toEqual([...progress].sort());
  }
  await jobs.archive.shareSpreadsheet(log, ',', NEVER_CANCELLED);
  await jobs.archive.remove(log);
  expect(exportedFolders()).toEqual([]);
});
