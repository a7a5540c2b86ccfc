import { fireEvent, screen } from '@testing-library/react-native';

import { LIST_HEIGHT, ROW_HEIGHT } from '../../tools/standIns/listLayout';
import { user } from '../../tools/testing/appUser';

test('the scrolled Poll Table has rows from its top edge to its bottom', async () => {
  const { port } = await user.startDevice();
  await user.launch();
  await user.addTcp(port);
  await user.addBlock(0, 125);
  // The block's header comes first, so this leaves the last 8 points of register 60 in view.
  fireEvent.scroll(await screen.findByTestId('registers'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 62 * ROW_HEIGHT - 8 },
      contentSize: { width: 390, height: 126 * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: LIST_HEIGHT },
    },
  });
  const inView = Array.from({ length: Math.ceil(LIST_HEIGHT / ROW_HEIGHT) }, (_, row) => `U1.HR${60 + row}`);
  await screen.findByTestId(inView.at(-1));
  expect(inView.filter((key) => !screen.queryByTestId(key))).toEqual([]);
});
