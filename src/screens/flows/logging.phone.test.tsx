import { Platform } from 'react-native';
import Toast from 'react-native-toast-message';

import { user } from '../../../tools/testing/appUser';

test('on iOS alone, and only once, Start logging says that the app must stay in front', async () => {
  await user.pollDevice(0, 1);
  await user.seesIn('U1.HR0', '1234');
  const show = jest.spyOn(Toast, 'show');
  for (const tap of ['Start logging', 'Stop logging', 'Start logging']) await user.tap(tap);
  await user.sees('Log every cycle');
  const notices = show.mock.calls.filter(([{ text1 }]) => text1.includes('must stay in front'));
  expect(notices).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
