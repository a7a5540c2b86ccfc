import { ON_WIFI } from '../../../tools/standIns/netInfo';
import { user } from '../../../tools/testing/appUser';
import { phone } from '../../../tools/testing/phone';

test('a device on USB Ethernet is polled through the cable while mobile data is the default route', async () => {
  const boundTo = new Set();
  phone.sockets.onConnect = (_, options) => boundTo.add(options.interface);
  phone.netInfo.change({ route: 'cellular', wifi: null, ethernet: '127.0.0.2/24' });
  await user.pollDevice(0, 1);
  await user.seesIn('U1.HR0', '1234');
  expect([...boundTo]).toEqual(['ethernet']);
});

test('without a network polling pauses, and resumes by itself or on Try anyway', async () => {
  await user.pollDevice(0, 1);
  await user.seesIn('U1.HR0', '1234');
  for (const resume of [() => phone.netInfo.change(ON_WIFI), () => user.tap('Try anyway')]) {
    phone.netInfo.change({ route: 'cellular', wifi: null });
    await user.sees('Not connected to a local network');
    await user.seesIn('U1.HR0', 'not live');
    await resume();
    await user.seesNo('not live');
  }
  expect(user.counter('err')).toBe(0);
});
