import { user } from '../../tools/testing/appUser';

test('a log starts only while polling, and is deleted after a confirmation', async () => {
  await user.pollDevice(0, 1);
  await user.seesIn('U1.HR0', '1234');
  await user.tap('Start logging');
  await user.sees(/^Logging: [1-9]/);
  await user.toggle('Polling');
  await user.seesNo('Stop logging');
  await user.tap('Start logging');
  await user.sees(/^Start polling first/);
  await user.tap('Export log');
  await user.sees('Logs: 1');
  await user.tap(/^Delete log of/);
  await user.tap('Delete');
  expect(await user.sees('No logs yet')).toBeTruthy();
});
