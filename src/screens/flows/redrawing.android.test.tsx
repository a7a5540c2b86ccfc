import { setTimeout as sleep } from 'node:timers/promises';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { textOf, user } from '../../../tools/testing/appUser';
import { pressBack } from '../../../tools/testing/backButton';
import { phone } from '../../../tools/testing/phone';
import { REDRAW_MS } from '../../hooks/polling/redrawPace';

/** One entry for each time that anything rendered inside the app, a screen or a row. */
const mockRenders = [];

function mockProfiled(Component, nameOf) {
  const { createElement, Profiler, useState } = jest.requireActual('react');
  return function Profiled(props) {
    const [id] = useState(() => nameOf(props));
    return createElement(
      Profiler,
      { id, onRender: () => mockRenders.push(id) },
      createElement(Component, props),
    );
  };
}
jest.mock('../../navigation/WhileInSight', () => ({
  WhileInSight: mockProfiled(
    jest.requireActual('../../navigation/WhileInSight').WhileInSight,
    ({ navigation }) => navigation.getState().routes.at(-1).name,
  ),
}));
jest.mock('../../navigation/WhileInFront', () => ({
  WhileInFront: mockProfiled(jest.requireActual('../../navigation/WhileInFront').WhileInFront, () => 'app'),
}));
jest.mock('../../components/PollTable/rows/RegisterRow', () => ({
  RegisterRow: mockProfiled(
    jest.requireActual('../../components/PollTable/rows/RegisterRow').RegisterRow,
    ({ row }) => `row ${row.address}`,
  ),
}));

async function rendersDuring(work) {
  mockRenders.length = 0;
  await work();
  return mockRenders.reduce((counts, id) => ({ ...counts, [id]: (counts[id] ?? 0) + 1 }), {});
}

async function requests(tcp, count) {
  for (const end = tcp.requestCount + count; tcp.requestCount < end;) await sleep(20);
}

/** Two registers at 100 ms. The first changes with every request. */
async function pollFast() {
  const { tcp } = await user.pollDevice(0, 2);
  await user.setInterval(100);
  tcp.chooseFault = () => {
    tcp.device.holding[0]++;
    return null;
  };
  return tcp;
}

test('an unchanged number renders nothing, while its neighbour moves', async () => {
  const tcp = await pollFast();
  // Its sparkline has then reached its full width.
  await requests(tcp, 40);
  const renders = await rendersDuring(() => requests(tcp, 15));
  expect(Object.keys(renders).sort()).toEqual(['PollTable', 'app', 'row 0']);
});

test.each([
  ['PollTable', null],
  ['RegisterDetail', 'U1.HR0'],
  ['Diagnostics', 'counters'],
])('with %s on top, no other screen renders', async (name, opener) => {
  const tcp = await pollFast();
  if (opener) await user.tapRow(opener);
  await requests(tcp, 10);
  const inSight = await rendersDuring(() => requests(tcp, 10));
  expect(Object.keys(inSight).filter((id) => !id.startsWith('row'))).toEqual([name, 'app']);
});

test('no screen and no dialog renders in the background, while the poll goes on', async () => {
  const tcp = await pollFast();
  await user.tapRow('U1.HR0');
  await user.tap(/^Display mode/);
  await waitFor(() => expect(phone.background.holdsWakeLock).toBe(true));
  phone.setAppState('background');
  // What was under way may still land. A screen that went on redrawing would never be quiet for this long.
  const twoRedraws = () => requests(tcp, (2 * REDRAW_MS.drawings) / 100);
  await waitFor(async () => expect(await rendersDuring(twoRedraws)).toEqual({}));
  phone.setAppState('active');
  expect(await rendersDuring(twoRedraws)).toHaveProperty('app');
});

test('after a killed service, the message waits for the return, and no value is live until the device answers', async () => {
  const tcp = await pollFast();
  await requests(tcp, 10);
  const toasts = jest.spyOn(Toast, 'show');
  phone.setAppState('background');
  phone.background.end({ byUser: false });
  expect(toasts).not.toHaveBeenCalled();
  tcp.chooseFault = () => 'drop';
  phone.setAppState('active');
  await user.sees(/^Android ended polling in the background/);
  await user.seesIn('U1.HR1', /not live|Timeout/);
});

test('Connections does not say OK of a restarted poll that has had no answer', async () => {
  const { tcp, port } = await user.startDevice();
  await user.launch();
  await user.addTcp(port, { Timeout: 10_000 });
  await user.addBlock(0, 1);
  await user.toggle('Polling');
  await user.seesIn('U1.HR0', '1234');
  await user.toggle('Polling');
  await user.seesIn('U1.HR0', 'not live');
  tcp.chooseFault = () => 'drop';
  await user.toggle('Polling');
  pressBack();
  await user.sees('Waiting');
  expect(screen.queryByText('OK')).toBeNull();
});

test('the head gives the real interval for as long as cycles overrun', async () => {
  const { tcp } = await user.pollDevice(0, 1);
  tcp.lateMs = 600;
  tcp.chooseFault = () => 'late';
  await user.sees(/^really [6-9]\d0 ms$/);
  tcp.chooseFault = () => null;
  await user.seesNo(/^really/);
});

test('a covered Poll Table renders no replies, and has the newest as soon as it shows again', async () => {
  const { tcp } = await user.pollDevice(0, 1);
  await user.seesIn('U1.HR0', '1234');
  const tableValue = () => textOf(screen.getByTestId('value', { includeHiddenElements: true }));
  const openDetailUntil = async (value) => {
    await user.tapRow('U1.HR0');
    await user.sees('Save');
    tcp.device.holding[0] = value;
    await user.seesIn('Last', String(value));
  };
  await openDetailUntil(7);
  expect(tableValue()).toBe('1234');
  tcp.chooseFault = () => 'drop';
  pressBack();
  await user.seesIn('U1.HR0', '7');
  tcp.chooseFault = () => null;

  // The start of a back swipe, which leaves the focus where it is.
  await openDetailUntil(8);
  fireEvent(screen.getByTestId('registers', { includeHiddenElements: true }), 'willAppear');
  await waitFor(() => expect(tableValue()).toBe('8'));
});
