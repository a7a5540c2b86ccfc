import { fireEvent, screen } from '@testing-library/react-native';

import { user } from '../../../tools/testing/appUser';
import { phone } from '../../../tools/testing/phone';

test('Diagnostics counts errors by cause, unit and block, advises, shows frames, freezes and resets', async () => {
  await user.pollDevice(20000, 1);
  await user.sees(/^ERR [1-9]/);
  await user.tapRow('counters');
  await user.sees(/^Unit 1, Holding register 20000: Exception 02/);
  await user.sees(/off by one/);
  await user.seesIn('Exception 02 Illegal data address', /^\d+$/);
  await user.seesIn('Unit 1, Holding register 20000', /^TX \d+ · RX \d+ · ERR [1-9]/);
  await user.tapRow('Unit 1');
  await user.seesNo('Holding register 20000');

  await user.tap('Freeze frames');
  await user.sees('Frozen, newest first');
  await user.sees(/^00 .. 00 00 00 03 01 83 02$/);
  const frozenTitle = screen.getByText(/^Frames: /).props.children;
  await user.tap('Figures');
  const headline = async () => (await user.sees(/^TX \d+ ·/)).props.children;
  await user.seesNo(await headline());
  await user.seesNo(await headline());
  await user.tap('Frames');
  await user.sees(frozenTitle);

  phone.setAppState('background');
  phone.background.end({ byUser: false });
  await user.tap('Reset');
  await user.sees(/^No frames yet/);
  await user.tap('Figures');
  await user.seesIn('Unit 1', 'TX 0 · RX 0 · ERR 0');
  await user.seesNo(/off by one/);
});

test('a device that stops is called off or restarting, and its return is announced', async () => {
  const simulator = await user.pollDevice(0, 1);
  await user.sees(/^RX [1-9]/);
  await user.tapRow('counters');
  await simulator.stop();
  await user.sees(/off or restarting, or another client/);
  await user.seesIn('Unit 1', 'Not reached');
  await user.startDevice(simulator.port);
  await user.sees(/^Recovered at .* from “Timeout: connection refused”/);
});

test('Share hands the figures and frames to the share sheet as one text file, even on a double tap', async () => {
  await user.pollDevice(0, 1);
  await user.sees(/^RX [1-9]/);
  await user.tapRow('counters');
  const share = await screen.findByLabelText('Share');
  fireEvent.press(share);
  fireEvent.press(share);
  const text = String(await user.sharedFile());
  expect(phone.shared).toMatchObject([
    { mimeType: 'text/plain', uri: expect.stringMatching(/Diagnostics_Meter_[\d_-]+\.txt$/) },
  ]);
  expect(text).toMatch(/^Diagnostics of Meter \(127\.0\.0\.1:\d+\)/);
  expect(text).toMatch(/^ {2}Holding register 0: TX [1-9]\d* · RX [1-9]\d* · ERR 0 · [\d. /]+ ms$/m);
  expect(text).toContain('← #1 unit 1, FC03, 2 data bytes\n  00 01 00 00 00 05 01 03 02 04 D2\n');
});
