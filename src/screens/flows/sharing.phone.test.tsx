import { Platform } from 'react-native';

import { user } from '../../../tools/testing/appUser';
import { blockOf, tcpSettings } from '../../../tools/testing/fixtures';
import { phone } from '../../../tools/testing/phone';
import { RTU_TARGET } from '../../../tools/testing/rigs';
import { mapText } from '../../maps/own/writeOwnMap';

test('a shared RTU connection opens as it is on Android, and as a TCP one on iOS', async () => {
  const blocks = [blockOf({ unitId: 7 }, { 0: { alias: 'Speed' } })];
  const settings = tcpSettings(0, { name: 'Drive', target: RTU_TARGET, defaultUnit: 7 });
  phone.picker.choice = { name: 'Drive.csv', content: mapText({ blocks }, settings) };
  await user.launch();
  await user.tap('Import');
  await user.tap('Choose file');
  if (Platform.OS === 'ios') {
    await user.sees(/needs Android/);
    await user.tap('Continue');
    await user.fill({ Host: '127.0.0.1' });
  }
  await user.save();
  await user.seesIn('U7.HR0', 'Speed');
  expect(await user.sees(Platform.OS === 'ios' ? /127\.0\.0\.1:502/ : /19200/)).toBeTruthy();
});
