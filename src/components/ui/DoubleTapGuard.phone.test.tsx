import { act, render, screen } from '@testing-library/react-native';

import { DoubleTapGuard, TAKES_DOUBLE_TAPS } from './DoubleTapGuard';

const eventAt = (timestamp, pageY) => ({ nativeEvent: { timestamp, pageX: 100, pageY } });

/** Plays a touch of 50 ms, and says whether the control under it got it. */
function touch(at, y, { liftY = y, on = {} } = {}) {
  const guard = screen.root.props;
  const isTaken = guard.onStartShouldSetResponderCapture(eventAt(at, y));
  const lift = eventAt(at + 50, liftY);
  on.onTouchEnd?.(lift);
  act(() => guard.onTouchEnd(lift));
  return !isTaken;
}

beforeEach(() => void render(<DoubleTapGuard />));

test('a second tap on the same spot is dropped, and does not prolong the wait', () => {
  expect([touch(0, 100), touch(400, 110), touch(460, 100)]).toEqual([true, false, true]);
});

test('a second tap is known by its own time, however late the app hears of it', async () => {
  touch(0, 100);
  expect(screen.getByTestId('tap cover')).toBeTruthy();
  await act(() => new Promise((resolve) => setTimeout(resolve, 450)));
  expect(screen.queryByTestId('tap cover')).toBeNull();
  expect(touch(150, 100)).toBe(false);
});

test('a quick tap on another spot counts', () => {
  expect([touch(0, 100), touch(100, 148)]).toEqual([true, true]);
});

test('a swipe is no first tap', () => {
  expect([touch(0, 300, { liftY: 100 }), touch(100, 100)]).toEqual([true, true]);
});

test('a text field gets both taps', () => {
  expect([touch(0, 100, { on: TAKES_DOUBLE_TAPS }), touch(100, 100)]).toEqual([true, true]);
});
