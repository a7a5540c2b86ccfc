import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { LIST_HEIGHT, ROW_HEIGHT } from '../../../tools/standIns/listLayout';
import { user } from '../../../tools/testing/appUser';

const ROWS_IN_VIEW = Math.ceil(LIST_HEIGHT / ROW_HEIGHT);

/** Leaves the last 8 points of a register in view. The block's header stands before register 0. */
function scrollAlmostPast(address) {
  fireEvent.scroll(screen.getByTestId('registers'), {
    nativeEvent: {
      contentOffset: { x: 0, y: (address + 2) * ROW_HEIGHT - 8 },
      contentSize: { width: 390, height: 126 * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: LIST_HEIGHT },
    },
  });
}

test('under its fixed head, the scrolled Poll Table has rows from edge to edge', async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  const { port } = await user.startDevice();
  await user.launch();
  await user.addTcp(port);
  await user.addBlock(0, 125);
  for (const top of [20, 40, 60, 80]) {
    scrollAlmostPast(top);
    const inView = Array.from({ length: ROWS_IN_VIEW }, (_, row) => `U1.HR${top + row}`);
    await waitFor(() => expect(inView.filter((key) => !screen.queryByTestId(key))).toEqual([]));
  }
});
