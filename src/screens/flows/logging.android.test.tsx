import { ON_WIFI } from '../../../tools/standIns/netInfo';
import { user } from '../../../tools/testing/appUser';
import { phone } from '../../../tools/testing/phone';
import { sqlite, storeLog } from '../../../tools/testing/storedLogs';

test('a log starts only while polling, and is deleted after a confirmation', async () => {
  await user.pollDevice(0, 1);
  await user.seesIn('U1.HR0', '1234');
  await user.tap('Start logging');
  await user.sees(/^Logging: [1-9]/);
  await user.toggle('Polling');
  await user.sees(/^Logging stopped: polling was stopped, at/);
  await user.tap('Start logging');
  await user.sees(/^Start polling first/);
  await user.tap('Export log');
  await user.sees('Logs: 1');
  await user.tap(/^Delete log of/);
  await user.tap('Delete');
  expect(await user.sees('No logs yet')).toBeTruthy();
});

test('Start logging during a pause opens a log that fills when polling resumes', async () => {
  await user.pollDevice(0, 1);
  await user.seesIn('U1.HR0', '1234');
  phone.netInfo.change({ route: 'cellular', wifi: null });
  await user.sees(/Paused/);
  await user.tap('Start logging');
  await user.sees('Polling is paused: the log fills once it resumes');
  phone.netInfo.change(ON_WIFI);
  expect(await user.sees(/^Logging: [1-9]/)).toBeTruthy();
});

test('a delete that stalls says why, and Retry ends it', async () => {
  await user.launch();
  await user.addTcp(502);
  storeLog(sqlite(), sqlite().prepare('SELECT id FROM connections').pluck().get(), 10);
  sqlite().exec(
    "CREATE TRIGGER no_room AFTER DELETE ON log_rows BEGIN SELECT raise(ABORT, 'disk is full'); END",
  );
  await user.tap('Export log');
  await user.tap(/^Delete log of/);
  await user.tap('Delete');
  await user.sees(/^Could not finish deleting: .*disk is full/);
  sqlite().exec('DROP TRIGGER no_room');
  await user.tap('Retry');
  await user.seesNo(/^Could not finish deleting/);
  expect(sqlite().prepare('SELECT * FROM log_rows').all()).toEqual([]);
});
