import { fireEvent, screen } from '@testing-library/react-native';

import { user } from '../../../tools/testing/appUser';

const rowKeys = () => screen.getAllByTestId(/^U\d/).map(({ props }) => props.testID);

async function pollWithAlias() {
  await user.pollDevice(0, 2);
  await user.tapRow('U1.HR1');
  await user.fill({ Alias: 'Current' });
  await user.save();
}

async function editBlock(title = 'Holding registers 0–1') {
  await user.tap(`Options for ${title}, Unit 1`);
  await user.pick('Edit');
}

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
    await user.tap('Options for Input register 2, Unit 1');
    await user.pick('Move up');
    await user.seesNo('Move up');
    await user.launch('Meter');
    fireEvent.press(await user.sees('Meter'));
    await screen.findByTestId('U1.IR2');
    expect(rowKeys()).toEqual(['U1.IR2', 'U1.HR0']);

    await user.longPressRow('U1.IR2');
    await user.sees('Input registers are read-only');
    await user.tap('Options for Input register 2, Unit 1');
    await user.sees('Unit 1 · Input register 2');
    await user.pick('Delete');
    await user.sees('Delete “Unit 1 · Input register 2”?');
    await user.tap('Delete');
    await user.seesNo('Input register 2');
  });

  test('shrinking a block asks before it drops an alias', async () => {
    await pollWithAlias();
    await editBlock();
    await user.fill({ Quantity: 1 });
    await user.tap('Save');
    await user.sees('Drop the settings of 1 register?');
    await user.tap('Drop and save');
    await user.seesIn('U1.HR0', '1234');
    expect(rowKeys()).toEqual(['U1.HR0']);
  });

  test('another function code asks whether the aliases move or go', async () => {
    await pollWithAlias();
    await editBlock();
    await user.choose('Function code', 'FC04 Input registers');
    await user.tap('Save');
    await user.sees(/set for the holding registers: 1 \(Current\)/);
    await user.tap('Move and save');
    await user.seesIn('U1.IR1', 'Current');

    await editBlock('Input registers 0–1');
    await user.choose('Function code', 'FC03 Holding registers');
    await user.tap('Save');
    await user.tap('Drop and save');
    await user.seesIn('U1.HR0', '1234');
    expect(screen.queryByText('Current')).toBeNull();
  });

  test.each([
    ['register', () => user.tapRow('U1.HR0')],
    ['block', () => editBlock()],
  ])(
    'a wider mode for a %s asks before it hides a named neighbour, which can come back',
    async (_, openEditor) => {
      await pollWithAlias();
      await openEditor();
      await user.choose('Display mode', '32-bit float ABCD');
      await user.tap('Save');
      await user.sees(/no row for 1 \(Current\)/);
      await user.tap('Cancel');
      await user.seesNo('Hide and save');
      await user.tap('Save');
      await user.tap('Hide and save');
      await user.seesIn('U1.HR0', '0–1');
      expect(rowKeys()).toEqual(['U1.HR0']);

      await openEditor();
      await user.choose('Display mode', '16-bit signed');
      await user.save();
      await user.seesIn('U1.HR1', 'Current');
    },
  );

  test('a block too short for one value is refused, unless it reads bits', async () => {
    await user.pollDevice(0, 1);
    await user.tap('Add block');
    await user.choose('Display mode', '32-bit float ABCD');
    await user.tap('Save');
    await user.sees('32-bit float ABCD needs at least 2 registers');
    await user.choose('Function code', 'FC01 Coils');
    await user.save();
    expect(await screen.findByTestId('U1.CO0')).toBeTruthy();
  });
});

test('only a refused range offers a split', async () => {
  const { tcp } = await user.pollDevice(9999, 2);
  await user.sees('Split around holes');
  tcp.chooseFault = () => 'exception';
  await user.seesIn('U1.HR9999', /^Exception 06/);
  await user.seesNo('Split around holes');
});
