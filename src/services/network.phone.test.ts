import { setTimeout as sleep } from 'node:timers/promises';

import { Platform } from 'react-native';

import { phone } from '../../tools/testing/phone';
import { network } from './network';

const requests = jest.fn(() => new Promise(() => {}));
Object.defineProperty(globalThis, 'fetch', { value: requests });

// These addresses are only compared. Nothing connects to them.
const IN_WIFI_SUBNET = '192.0.2.50';
const ELSEWHERE = '198.51.100.7';

test.each([
  ['Wi-Fi', { route: 'wifi', wifi: '192.0.2.9' }, true, [true, false]],
  [
    'Wi-Fi without internet, behind mobile data',
    { route: 'cellular', wifi: '192.0.2.9' },
    true,
    [true, true],
  ],
  ['a VPN over Wi-Fi', { route: 'vpn', wifi: '192.0.2.9' }, true, [true, false]],
  ['a VPN alone', { route: 'vpn', wifi: null }, true, [false, false]],
  ['Ethernet', { route: 'ethernet', wifi: null, ethernet: '192.0.2.8' }, true, [false, false]],
  [
    'Ethernet and Wi-Fi in one subnet',
    { route: 'ethernet', wifi: '192.0.2.9', ethernet: '192.0.2.8' },
    true,
    [false, false],
  ],
  ['mobile data alone', { route: 'cellular', wifi: null }, false, [false, false]],
  ['no network', { route: 'none', wifi: null }, false, [false, false]],
])('on %s', async (_, networks, available, bindsOnAndroid) => {
  await network.read();
  phone.netInfo.change(networks);
  const local = await network.read();
  expect([local.available, local.address]).toEqual([available, networks.ethernet ?? networks.wifi]);
  expect([IN_WIFI_SUBNET, ELSEWHERE].map(local.needsWifi)).toEqual(
    Platform.OS === 'android' ? bindsOnAndroid : [false, false],
  );
});

test('a change is announced, and NetInfo asks no server', async () => {
  const listener = jest.fn();
  const unsubscribe = network.onChange(listener);
  await network.read();
  listener.mockClear();
  phone.netInfo.change({ route: 'cellular', wifi: null });
  await sleep(50);
  unsubscribe();
  expect(listener).toHaveBeenCalled();
  expect(requests).not.toHaveBeenCalled();
});
