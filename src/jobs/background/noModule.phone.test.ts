import { range } from '../../../tools/testing/fixtures';
import { phone } from '../../../tools/testing/phone';
import { launch, logging, simulator, toasts, until } from '../../../tools/testing/storedApp';

test('without the module, a log pauses in the background and tells its gap', async () => {
  phone.background = null;
  await launch();
  const { poll } = await logging([range(0, 1)], 2);
  phone.setAppState('background');
  await until(() => simulator.tcp.openCount === 0);
  const { status, log } = poll();
  phone.setAppState('active');
  await until(() => poll().log.rowCount > log.rowCount);
  expect([status, toasts.at(-1)]).toEqual(['paused', expect.stringMatching(/^Logging resumed after a gap/)]);
});
