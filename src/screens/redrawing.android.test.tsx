import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { textOf, user } from '../../tools/testing/appUser';
import { pressBack } from '../../tools/testing/backButton';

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
