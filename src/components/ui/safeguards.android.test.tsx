import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ConfirmAction } from '../dialogs/ConfirmAction';
import { ErrorBoundary } from './ErrorBoundary';

test('a confirming button ignores the second tap of a double tap', async () => {
  jest.useFakeTimers();
  const confirm = jest.fn();
  render(<ConfirmAction label="Confirm" onPress={confirm} />);
  act(() => jest.advanceTimersByTime(300));
  fireEvent.press(screen.getByText('Confirm'));
  expect(confirm).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(100));
  fireEvent.press(screen.getByText('Confirm'));
  expect(confirm).toHaveBeenCalledTimes(1);
  jest.useRealTimers();
});

test('a screen that throws shows its message and can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Screen() {
    if (broken) throw new Error('Out of order');
    return <Text>Working</Text>;
  }
  render(
    <ErrorBoundary>
      <Screen />
    </ErrorBoundary>,
  );
  expect(await screen.findByText('Out of order')).toBeTruthy();
  broken = false;
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByText('Working')).toBeTruthy();
});
