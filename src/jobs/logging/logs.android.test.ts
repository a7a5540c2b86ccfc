import { Directory, File, Paths } from 'expo-file-system';

import { range } from '../../../tools/testing/fixtures';
import { phone } from '../../../tools/testing/phone';
import {
  AWKWARD,
  countRows,
  exportedFolders,
  jobs,
  launch,
  logging,
  NEVER_CANCELLED,
  REGISTER,
  sharedRecords,
  toasts,
  until,
} from '../../../tools/testing/storedApp';
import { sqlite } from '../../../tools/testing/storedLogs';
import { changeRegister, removeBlock } from '../../values/connections/connectionEdits';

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

  test('gives way to a new one when a formula changes, so that each keeps one scale', async () => {
    const { id, session, poll, blockId } = await logging([range(0, 1)], 2);
    await jobs.catalog.edit(id, changeRegister(blockId, 0, { ...REGISTER, formula: 'x/10000' }));
    expect(toasts).toEqual(['New log started: the settings of U1.HR0 changed']);
    await until(() => poll().log.rowCount >= 2);
    session.stop();
    const values = [];
    for (const log of await jobs.archive.list(id)) {
      expect(log.endedAt).not.toBeNull();
      await jobs.archive.share(log, NEVER_CANCELLED);
      values.push([...new Set(sharedRecords().map(({ value }) => value))]);
    }
    expect(values).toEqual([['0.1234'], ['123.4']]);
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
