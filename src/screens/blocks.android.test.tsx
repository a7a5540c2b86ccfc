import { fireEvent, screen } from '@testing-library/react-native';

import { user } from '../../tools/testing/appUser';

const rowKeys = () => screen.getAllByTestId(/^U\d/).map(({ props }) => props.testID);

describe('blocks', () => {
  test('40001 comes with a hint, and blocks can be reordered and deleted', async () => {
    await user.pollDevice(0, 1);
    await user.tap('Add block');
    await user.fill({ 'Start address': 30003, Quantity: 126 });
    await user.tap('Use FC04, address 2');
    await user.tap('Save');
    await user.sees('FC04 reads 1 to 125 registers');
    await user.fill({ Quantity: 1 });
    await user.save();
    await user.tap('Options for Input register 2');
    await user.pick('Move up');
    await user.seesNo('Move up');
    await user.launch('Meter');
    fireEvent.press(await user.sees('Meter'));
    await screen.findByTestId('U1.IR2');
    expect(rowKeys()).toEqual(['U1.IR2', 'U1.HR0']);

    await user.longPressRow('U1.IR2');
    await user.sees('Input registers are read-only');
    await user.tap('Options for Input register 2');
    await user.pick('Delete');
    await user.tap('Delete');
    await user.seesNo('Input register 2');
  });

  test('shrinking a block asks before it drops an alias', async () => {
    await user.pollDevice(0, 2);
    await user.tapRow('U1.HR1');
    await user.fill({ Alias: 'Current' });
    await user.save();
    await user.tap('Options for Holding registers 0–1');
    await user.pick('Edit');
    await user.fill({ Quantity: 1 });
    await user.tap('Save');
    await user.sees('Drop the settings of 1 register?');
    await user.tap('Drop and save');
    await user.seesIn('U1.HR0', '1234');
    expect(rowKeys()).toEqual(['U1.HR0']);
  });
});
