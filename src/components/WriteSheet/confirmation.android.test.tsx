import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { rowOf, tcpSettings } from '../../../tools/testing/fixtures';
import { RTU_TARGET } from '../../../tools/testing/rigs';
import { planWrite } from '../../values/writes/writePlan';
import { WriteConfirmation } from './WriteConfirmation';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('Confirm write ignores a tap that comes before anyone could have read the confirmation', async () => {
  const onConfirm = jest.fn();
  const plan = planWrite(rowOf('uint16'), { texts: ['42'], preferMultiple: false }).value;
  const connection = tcpSettings(0, { target: RTU_TARGET, units: {} });
  render(<WriteConfirmation {...{ connection, plan, onConfirm }} present={null} />, {
    wrapper: PaperProvider,
  });
  await act(async () => jest.advanceTimersByTime(300));
  fireEvent.press(screen.getByText('Confirm write'));
  expect(onConfirm).not.toHaveBeenCalled();
  await act(async () => jest.advanceTimersByTime(100));
  fireEvent.press(screen.getByText('Confirm write'));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
