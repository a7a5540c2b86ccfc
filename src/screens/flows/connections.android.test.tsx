import { fireEvent, screen } from '@testing-library/react-native';

import { user } from '../../../tools/testing/appUser';
import { pressBack } from '../../../tools/testing/backButton';
import { phone } from '../../../tools/testing/phone';

describe('connections', () => {
  test('the list shows polling and the last status, and a duplicate brings blocks and aliases', async () => {
    await user.pollDevice(0, 1);
    await user.tapRow('U1.HR0');
    await user.fill({ Alias: 'Voltage' });
    await user.save();
    pressBack();
    await user.sees('OK');
    await user.sees('Polling');
    fireEvent(await user.sees('Meter'), 'longPress');
    await user.pick('Duplicate');
    await user.sees('Not polled');

    await user.launch('Saved connections: 2');
    await user.tap('Options for Meter');
    await user.pick('Delete');
    await user.tap('Delete');
    await user.sees('Saved connections: 1');
    fireEvent.press(await user.sees('Meter copy'));
    await user.seesIn('U1.HR0', 'Voltage');
    expect(screen.getByText('every 200 ms')).toBeTruthy();
  });

  test('one without a name is called by its target, also after that changes', async () => {
    await user.launch();
    await user.tap('Add TCP');
    await user.fill({ Host: '127.0.0.5' });
    await user.save();
    await user.tap('Options for 127.0.0.5:502');
    await user.pick('Edit');
    await user.fill({ Host: '127.0.0.6' });
    await user.save();
    await user.sees('127.0.0.6:502');
    expect(screen.queryByText(/127.0.0.5/)).toBeNull();
  });

  test('a pasted port fills its field, and Back asks before dropping edits', async () => {
    await user.launch();
    await user.tap('Add TCP');
    await user.fill({ Host: '127.000.000.005:1502' });
    await screen.findByDisplayValue('127.000.000.005:1502');
    fireEvent(user.field('Host'), 'blur');
    await screen.findByDisplayValue('1502');
    pressBack();
    await user.tap('Cancel');
    expect(user.field('Host').props.value).toBe('127.0.0.5');
    await user.seesNo('Discard changes?');
    pressBack();
    await user.tap('Discard');
    await user.seesNo('Save');
  });

  test('changing the default unit offers to move its blocks', async () => {
    await user.pollDevice(0, 1);
    await user.tap('Edit connection');
    await user.fill({ 'Default unit ID': 9 });
    await user.tap('Save');
    await user.sees('Move 1 block to unit 9?');
    await user.tap('Move');
    expect(await user.seesIn('U9.HR0', '1234')).toBeTruthy();
  });

  test('an RTU connection asks again after a denial, polls, and reports an unplugged adapter', async () => {
    phone.usb.answers.push(false);
    await user.launch();
    await user.addRtu();
    await user.addBlock(0, 1);
    await user.toggle('Polling');
    await user.sees('USB permission denied');
    await user.tap('Retry');
    await user.seesIn('U7.HR0', '1234');
    phone.usb.unplug();
    await user.sees('Adapter removed');
    expect(await user.seesIn('U7.HR0', 'not live')).toBeTruthy();
  });

  test('an error opens Advanced, which stays open while the field is corrected', async () => {
    await user.launch();
    await user.tap('Add TCP');
    await user.tap('Advanced');
    await user.fill({ Host: '127.0.0.5', 'Wait after connecting': 50000 });
    await user.tap('Advanced');
    await user.seesNo(/Some meters/);
    await user.tap('Save');
    await user.fill({ 'Wait after connecting': 3 });
    await user.seesNo(/Not saved/);
    expect(user.field('Wait after connecting').props.value).toBe('3');
  });
});
