import { setImmediate as nextTurn } from 'node:timers/promises';

import { phone } from '../../tools/testing/phone';
import { lifecycle } from './lifecycle';

async function keepAwake(on, window) {
  phone.keepAwake.window = window;
  lifecycle.keepAwake(on);
  await nextTurn();
  return window?.keepsScreenOn;
}

test('the screen is kept on again after work ended while there was no activity', async () => {
  expect(await keepAwake(true, { keepsScreenOn: false })).toBe(true);
  await keepAwake(false, null);
  expect(await keepAwake(true, { keepsScreenOn: false })).toBe(true);
});
