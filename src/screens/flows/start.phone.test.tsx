import { rmSync, writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { version } from '../../../package.json';
import { user } from '../../../tools/testing/appUser';
import { phone } from '../../../tools/testing/phone';

test('acceptance 1: a fresh install shows the empty state, with RTU on Android only', async () => {
  await user.launch('No connections yet');
  const rtu = Platform.OS === 'android';
  const offered = ['Add TCP', 'TCP Scan', 'Add RTU', 'RTU Scan'].map(
    (name) => screen.queryByRole('button', { name }) !== null,
  );
  expect(offered).toEqual([true, true, rtu, rtu]);
});

test('acceptance 3: an FC03 block shows 1234, TX and RX rise, and ERR stays 0', async () => {
  await user.pollDevice(0, 1);
  await user.seesIn('U1.HR0', '1234');
  await user.sees(/^RX ([3-9]|\d\d+)$/);
  expect(user.counter('tx')).toBeGreaterThanOrEqual(3);
  expect(user.counter('err')).toBe(0);
});

test('a database that cannot be opened gives a message in place of a blank page', async () => {
  writeFileSync(phone.databaseFile(), 'not a database, '.repeat(100));
  await user.launch('The app cannot start');
  expect(await user.sees(/left as it is/)).toBeTruthy();
});

test('a start that failed succeeds on Try again once the cause has gone', async () => {
  writeFileSync(phone.databaseFile(), 'not a database, '.repeat(100));
  await user.launch('The app cannot start');
  rmSync(phone.databaseFile());
  await user.tap('Try again');
  expect(await user.sees('No connections yet')).toBeTruthy();
});

test('About gives the version of the package', async () => {
  await user.launch();
  await user.tap('About');
  expect(await user.sees(`Version ${version}`)).toBeTruthy();
});
