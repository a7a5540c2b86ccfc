import { setTimeout as sleep } from 'node:timers/promises';

import { Platform } from 'react-native';

import { phone } from '../../tools/testing/phone';
import { network } from './network';

const requests = jest.fn(() => new Promise(() => {}));
Object.defineProperty(globalThis, 'fetch', { value: requests });

// These addresses are only compared. Nothing connects to them.
const WIFI = '192.0.2.9';
const CABLE = '203.0.113.8/25';
const HOSTS = ['192.0.2.50', '203.0.113.50', '203.0.113.200', 'plc.example', '127.0.0.1'];

async function readOn(networks) {
  await network.read();
  phone.netInfo.change(networks);
  const { available, address, interfaceFor } = await network.read();
  return { available, address, bound: HOSTS.map((host) => interfaceFor(host) ?? '-').join(' ') };
}

test.each([
  ['Wi-Fi', { route: 'wifi', wifi: WIFI }, true, 'wifi - - - -'],
  ['Wi-Fi behind mobile data', { route: 'cellular', wifi: WIFI }, true, 'wifi wifi wifi wifi -'],
  ['a VPN over Wi-Fi', { route: 'vpn', wifi: WIFI }, true, 'wifi - - - -'],
  ['a VPN alone', { route: 'vpn', wifi: null }, true, '- - - - -'],
  ['mobile data alone', { route: 'cellular', wifi: null }, false, '- - - - -'],
  ['no network', { route: 'none', wifi: null }, false, '- - - - -'],
])('on %s', async (_, networks, available, boundOnAndroid) => {
  const bound = Platform.OS === 'android' ? boundOnAndroid : '- - - - -';
  expect(await readOn(networks)).toEqual({ available, address: networks.wifi, bound });
});

if (Platform.OS === 'android') {
  test.each([
    ['alone', 'ethernet', null, '- ethernet - - -'],
    ['behind mobile data', 'cellular', null, 'ethernet ethernet ethernet ethernet -'],
    ['behind Wi-Fi', 'wifi', WIFI, 'wifi ethernet - - -'],
    ['and Wi-Fi behind mobile data', 'cellular', WIFI, 'wifi ethernet ethernet ethernet -'],
    ['into part of the Wi-Fi subnet', 'wifi', '203.0.113.9', '- ethernet wifi - -'],
  ])('on a cable %s, a socket takes the network that holds its host', async (_, route, wifi, bound) => {
    expect(await readOn({ route, wifi, ethernet: CABLE })).toEqual({
      available: true,
      address: '203.0.113.8',
      bound,
    });
  });
}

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
