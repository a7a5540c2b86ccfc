import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { JobsContext } from '../../hooks/useJobs';
import { rowAt } from '../../values/registers/rows';
import { RegisterRow } from './RegisterRow';
import { SteppedScrollView } from './SteppedScrollView';

/** One row in a scroll view, on a paused clock, with a poll at 100 ms that has read 1234. */
async function table() {
  const app = await pausedApp();
  const meter = await app.connect(tcpSettings(502), [range(0, 1)]);
  const offsets = [];
  render(
    <JobsContext value={app.jobs}>
      <Provider store={app.jobs.store}>
        <SteppedScrollView
          testID="list"
          onScroll={(event) => offsets.push(event.nativeEvent.contentOffset.y)}
        >
          <RegisterRow connectionId={meter.id} row={rowAt(meter.connection().blocks[0], 0)} />
        </SteppedScrollView>
      </Provider>
    </JobsContext>,
  );
  const wait = (ms) => act(() => app.clock.advance(ms));
  await act(() => meter.session.start());
  await wait(150);
  const scrollTo = (y, name = 'scroll') =>
    fireEvent(screen.getByTestId('list'), name, { nativeEvent: { contentOffset: { y } } });
  return { meter, tcp: app.at(502).tcp, offsets, wait, scrollTo };
}

test('the list hears of a scroll in steps, and of the exact place where it rests', async () => {
  const { offsets, scrollTo, wait } = await table();
  for (const y of [40, 80, 120, 900, 860]) scrollTo(y);
  expect(offsets).toEqual([80, 900]);
  await wait(200);
  expect(offsets).toEqual([80, 900, 860]);
});

test.each(['scrollEndDrag', 'momentumScrollEnd'])('%s stands in for a dropped last event', async (name) => {
  const { offsets, scrollTo } = await table();
  scrollTo(500, name);
  expect(offsets).toEqual([500]);
});

test.each([
  ['a stop', ({ meter }) => act(() => meter.session.stop()), 'not live'],
  ['a failure', ({ tcp }) => tcp.script.push('exception'), /^Exception /],
])('while scrolling, %s shows at once, beside the last value read', async (_, cause, mark) => {
  const shown = await table();
  shown.tcp.device.holding[0] = 77;
  shown.scrollTo(10);
  await shown.wait(90);
  expect(screen.getByTestId('value')).toHaveTextContent('1234');

  await cause(shown);
  shown.scrollTo(20);
  await shown.wait(100);
  expect(screen.getByText(mark)).toBeTruthy();
  expect(screen.getByTestId('value')).toHaveTextContent('77');
});
