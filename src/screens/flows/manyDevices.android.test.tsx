import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { user } from '../../../tools/testing/appUser';
import { pressBack } from '../../../tools/testing/backButton';

const seesRows = (keys) =>
  waitFor(() =>
    expect(
      screen
        .queryAllByTestId(/^U\d/)
        .map(({ props }) => props.testID)
        .sort()
        .join(' '),
    ).toBe(keys),
  );

async function pickFor(unit, item) {
  await user.tap(`Options for Holding registers 0–1, ${unit}`);
  await user.pick(item);
}

async function pollTwoUnits() {
  const simulator = await user.pollDevice(0, 2);
  await user.tapRow('U1.HR1');
  await user.fill({ Alias: 'Current' });
  await user.save();
  await pickFor('Unit 1', 'Copy to units…');
  await user.fill({ 'To unit IDs': '2' });
  await user.tap('Copy');
  await user.seesIn('U2.HR0', '1234');
  return simulator;
}

test('a dead unit shows under its name, also folded, until it is switched off', async () => {
  const { tcp } = await pollTwoUnits();
  await pickFor('Unit 2', 'Name unit 2…');
  await user.fill({ 'Unit name': ' Kitchen ' });
  await user.save();
  await user.tap('Table menu');
  await user.pick('Fold all');
  await seesRows('');
  tcp.chooseFault = ({ unitId }) => (unitId === 2 ? 'drop' : null);
  await user.sees('Timeout: no reply');

  await pickFor('Unit 2 (Kitchen)', 'Switch off polling of unit 2');
  fireEvent.press(await user.sees('Unit 2 (Kitchen) · FC03 · Polling switched off'));
  await user.seesIn('U2.HR1', 'polling off');
  await user.seesNo(/^Timeout/);
  await user.tapRow('counters');
  await user.seesIn('Unit 2 (Kitchen)', 'Polling switched off');
  expect(screen.queryByText(/^Unit 2.*Timeout/)).toBeNull();
  pressBack();
  pressBack();
  await user.sees('OK');
});

test('Register Detail says that a unit is switched off, and not to start polling', async () => {
  await user.pollDevice(0, 2);
  await pickFor('Unit 1', 'Switch off polling of unit 1');
  await user.seesIn('U1.HR0', 'polling off');
  await user.addBlock(5, 1);
  await user.tapRow('U1.HR5');
  await user.sees('Polling switched off');
  expect(await user.sees('No samples yet.')).toBeTruthy();
});

test('a search finds folded rows, and no filter hides a new block', async () => {
  await pollTwoUnits();
  fireEvent.press(await user.sees('Unit 2 · FC03'));
  await user.tap('Search');
  await user.fill({ 'Alias or address': 'CURR' });
  await seesRows('U1.HR1 U2.HR1');
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300, screenY: 500 } });
  await user.seesNo('Reset');
  DeviceEventEmitter.emit('keyboardDidHide', {});
  await user.sees('Reset');
  await user.fill({ 'Alias or address': '40003' });
  await user.sees('No row matches');
  await user.tap('Close search');
  await seesRows('U1.HR0 U1.HR1');
  await user.tap('Search');
  await user.fill({ 'Alias or address': '40003' });
  await user.sees('No row matches');
  pressBack();
  await seesRows('U1.HR0 U1.HR1');
  expect(screen.queryByLabelText('Alias or address')).toBeNull();

  await user.tap('Table menu');
  await user.pick('Named rows only');
  await user.sees('2 rows shown, 2 rows hidden');
  await user.tap('Add block');
  await user.tap('Save');
  await user.sees('Unit 2 already has a block for holding registers 0–1.');
  await user.tap('Cancel');
  await user.fill({ 'Start address': 5 });
  await user.save();
  await user.sees('Filter cleared to show what was added');
  await seesRows('U1.HR0 U1.HR1 U2.HR5 U2.HR6');
});

test('a serial line takes copies for slaves 1 to 247 only, and a block can be duplicated', async () => {
  await user.launch();
  await user.addRtu();
  await user.addBlock(0, 2);
  await pickFor('Slave 7', 'Copy to slaves…');
  await user.fill({ 'To slave IDs': '246-248' });
  await user.tap('Copy');
  expect(await screen.findByRole('alert')).toHaveTextContent(/246-248: .*1 to 247/);
  await user.tap('Cancel');
  await pickFor('Slave 7', 'Duplicate');
  await seesRows('U7.HR0 U7.HR0 U7.HR1 U7.HR1');
});

test('a block moves past the one that is listed beside it', async () => {
  await user.launch();
  await user.addRtu();
  for (const start of [0, 10, 1]) await user.addBlock(start, 2);
  await user.tap('Search');
  await user.fill({ 'Alias or address': '1' });
  await seesRows('U7.HR1 U7.HR1');
  await pickFor('Slave 7', 'Move down');
  const { store } = await globalThis.startedOnce.get('jobs');
  const starts = () => store.getState().connections[0].blocks.map(({ startAddress }) => startAddress);
  await waitFor(() => expect(starts()).toEqual([10, 1, 0]));
});
