import { screen } from '@testing-library/react-native';

import { user } from '../../tools/testing/appUser';
import { phone } from '../../tools/testing/phone';

test('Diagnostics counts errors by cause, advises, shows frames, freezes and resets', async () => {
  await user.pollDevice(20000, 1);
  await user.sees(/^ERR [1-9]/);
  await user.tapRow('counters');
  await user.sees(/off by one/);
  await user.seesIn('Exception 02 Illegal data address', /^\d+$/);
  await user.sees('00 01 00 00 00 03 01 83 02');
  await user.tap('Freeze frames');
  await user.sees('Frozen, newest first');
  const frozenTitle = screen.getByText(/^Frames: /).props.children;
  const headline = () => screen.getByText(/^TX \d+ ·/).props.children;
  await user.seesNo(headline());
  await user.seesNo(headline());
  expect(screen.getByText(/^Frames: /).props.children).toBe(frozenTitle);

  phone.setAppState('background');
  await user.tap('Reset');
  await user.sees('TX 0 · RX 0 · ERR 0');
  await user.sees(/^No frames yet/);
});
