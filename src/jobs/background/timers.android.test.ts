import { AppState } from 'react-native';

import { range } from '../../../tools/testing/fixtures';
import { phone } from '../../../tools/testing/phone';
import { countRows, launch, logging, simulator, toasts, until } from '../../../tools/testing/storedApp';

afterEach(() => jest.restoreAllMocks());

test('sockets, reconnects and SQLite need none of React Native’s timers', async () => {
  await launch();
  phone.background.mayNotify = false;
  for (const name of ['setTimeout', 'setInterval', 'requestAnimationFrame'])
    jest.spyOn(globalThis, name).mockImplementation(() => 0);
  await logging([range(0, 1)], 2);
  await until(() => phone.background.notice && AppState.currentState === 'active');
  phone.setAppState('background');
  simulator.tcp.script.push('reset');
  const rows = countRows('log_rows');
  await until(() => countRows('log_rows') > rows + 10);
  expect([simulator.tcp.connectionCount, toasts]).toEqual([2, []]);
});
