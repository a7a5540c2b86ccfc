import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import App from '../../../App';
import { expoSqlite } from '../../../tools/standIns/expoSqlite';
import { textOf, user } from '../../../tools/testing/appUser';
import { pressBack } from '../../../tools/testing/backButton';
import { phone } from '../../../tools/testing/phone';

/** What Android does on a change of font size or language. The JavaScript runtime lives on. */
async function recreateActivity(expected) {
  phone.setAppState('background');
  phone.keepAwake.window = { keepsScreenOn: false };
  screen.unmount();
  render(<App />);
  phone.setAppState('active');
  await user.sees(expected);
  expoSqlite.collectEarlierWrappers();
}

const screenStaysOn = (on) => waitFor(() => expect(phone.keepAwake.window.keepsScreenOn).toBe(on));

test('the database still saves after a change of font size', async () => {
  const { port } = await user.startDevice();
  await user.launch();
  await recreateActivity('No connections yet');
  await user.addTcp(port);
  screen.unmount();
  await user.launch('Saved connections: 1');
  expect(await user.sees('Meter')).toBeTruthy();
});

test('a poll goes on after a change of font size, and keeps the new window awake', async () => {
  await user.pollDevice(0, 1);
  await user.sees(/^RX ([3-9]|\d\d+)$/);
  await screenStaysOn(true);
  const replies = user.counter('rx');
  await recreateActivity('Saved connections: 1');
  await screenStaysOn(true);

  fireEvent.press(await user.sees('Meter'));
  await waitFor(() => expect(user.counter('rx')).toBeGreaterThan(replies + 3));
  expect(user.counter('err')).toBe(0);
  await user.toggle('Polling');
  await screenStaysOn(false);
});

test('a log goes on without an activity, and the next one tells how it ended', async () => {
  const { tcp } = await user.pollDevice(0, 1);
  await user.tap('Start logging');
  await waitFor(() => expect(phone.background.holdsWakeLock).toBe(true));
  phone.setAppState('background');
  phone.keepAwake.window = null;
  screen.unmount();
  const requests = tcp.requestCount;
  await new Promise((resolve) => (tcp.onRequest = () => tcp.requestCount > requests + 3 && resolve()));
  phone.background.end({ byUser: true });

  phone.keepAwake.window = { keepsScreenOn: false };
  phone.setAppState('active');
  render(<App />);
  await user.sees('Logging stopped: polling was stopped');
  await waitFor(() => expect([phone.background.holdsWakeLock, tcp.openCount]).toEqual([false, 0]));
});

test('the present value is read although the USB prompt answers while the app is in the background', async () => {
  await user.launch();
  await user.tap('Add RTU');
  await user.sees('CH340 (simulated)');
  await user.fill({ Name: 'Drive', 'Baud rate': 19200, 'Default slave ID': 7 });
  await user.save();
  fireEvent.press(await user.sees('Drive'));
  await user.addBlock(0, 1);
  await user.longPressRow('U7.HR0');
  expect(await user.sees(/1234/)).toBeTruthy();
});

test('a poll and its log go on after the share sheet, with no error counted', async () => {
  await user.pollDevice(0, 1);
  await user.seesIn('U1.HR0', '1234');
  await user.tap('Start logging');
  await user.sees(/^Logging: [1-9]/);
  await user.tap('Export log');
  fireEvent.press(await user.sees(/Recording/));
  await user.sharedFile();

  pressBack();
  const loggedRows = async () => parseInt(textOf(await user.sees(/^Logging: /)).split(' ')[1]);
  const rows = await loggedRows();
  await waitFor(async () => expect(await loggedRows()).toBeGreaterThan(rows + 3));
  expect(user.counter('err')).toBe(0);
});
