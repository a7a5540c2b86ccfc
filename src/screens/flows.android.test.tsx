import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { ON_WIFI } from '../../tools/standIns/netInfo';
import { textOf, user } from '../../tools/testing/appUser';
import { phone } from '../../tools/testing/phone';

const backHandlers = [];
BackHandler.addEventListener = (_, handler) => {
  backHandlers.unshift(handler);
  return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
};
const pressBack = () => backHandlers.some((handler) => handler());

const rowKeys = () => screen.getAllByTestId(/^U\d/).map(({ props }) => props.testID);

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
    await user.tap('Add RTU');
    await user.sees('CH340 (simulated)');
    await user.fill({ Name: 'Drive', 'Baud rate': 19200, 'Default slave ID': 7 });
    await user.save();
    fireEvent.press(await user.sees('Drive'));
    await user.addBlock(0, 1);
    await user.toggle('Polling');
    await user.sees('USB permission denied');
    await user.tap('Retry');
    await user.seesIn('U7.HR0', '1234');
    phone.usb.unplug();
    await user.sees('Adapter removed');
    expect(await user.seesIn('U7.HR0', 'not live')).toBeTruthy();
  });
});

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

  test.each(['scrollEndDrag', 'momentumScrollEnd'])(
    'rows fill in at %s, without a scroll event',
    async (end) => {
      await user.pollDevice(0, 125);
      await user.seesIn('U1.HR0', '1234');
      fireEvent(screen.getByTestId('registers'), end, {
        nativeEvent: { contentOffset: { x: 0, y: 100 * 48 } },
      });
      expect(await user.seesIn('U1.HR105', '105')).toBeTruthy();
    },
  );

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

describe('the Write sheet', () => {
  test('rejects a value out of range, and writes several registers as one FC16', async () => {
    const { tcp } = await user.pollDevice(0, 3);
    await user.reviewWrite('U1.HR0', '70000');
    await user.sees(/^Out of range/);
    await user.seesIn('Present value', '1234');
    await user.tap('Next register');
    await user.fill({ 'Value at 0': '7', 'Value at 1': '0x10' });
    await user.tap('Review');
    await user.seesIn('Present value', '0: 1234\n1: 0');
    await user.seesIn('Raw', '0x0007 0x0010');
    await user.tap('Confirm write');
    await user.seesNo(/Send this write|Writing/);
    expect([...tcp.device.holding.slice(0, 3)]).toEqual([7, 16, 0]);
  });

  test('clears the last write’s toast when it opens', async () => {
    await user.pollDevice(5, 1);
    await user.reviewWrite('U1.HR5', '1');
    await user.tap('Confirm write');
    await user.sees('Write done');
    await user.seesNo('Writing…');
    await user.longPressRow('U1.HR5');
    await user.sees('Write register 5');
    expect(screen.queryByText('Write done')).toBeNull();
  });

  test('says so when the device holds another value', async () => {
    await user.pollDevice(9, 1);
    await user.reviewWrite('U1.HR9', '5000');
    await user.tap('Confirm write');
    expect(await user.seesIn('Device holds', '1000')).toBeTruthy();
  });

  test('still writes when the present value is unknown, and keeps an unconfirmed write in view', async () => {
    const { tcp } = await user.pollDevice(5, 1);
    let writes = 0;
    tcp.chooseFault = ({ pdu }) => (pdu[0] === 3 ? 'exception' : ++writes && 'close');
    await user.longPressRow('U1.HR5');
    await user.fill({ Value: '1' });
    await user.toggle('Use FC16, not FC06');
    await user.tap('Review');
    await user.seesIn('Present value', /^unknown/);
    await user.seesIn('Function', /^FC16/);
    await user.tap('Confirm write');
    await user.sees('Check the device');
    await user.sees('Write not confirmed: it may have been applied');
    await user.tap('Close');
    expect(writes).toBe(1);
  });

  test('sends nothing when Back steps out of it', async () => {
    const { tcp } = await user.pollDevice(5, 1);
    await user.reviewWrite('U1.HR5', '42');
    await user.sees('Send this write?');
    pressBack();
    await user.sees('Write register 5');
    pressBack();
    await user.tap('Discard');
    await user.seesNo('Write register 5');
    expect(tcp.device.holding[5]).toBe(0);
  });
});

test('Diagnostics counts errors by cause, advises, shows frames, freezes and resets', async () => {
  await user.pollDevice(20000, 1);
  await user.sees(/^ERR [1-9]/);
  await user.tapRow('counters');
  await user.sees(/off by one/);
  await user.seesIn('Exception 02 Illegal data address', /^\d+$/);
  await user.sees('00 01 00 00 00 03 01 83 02');
  await user.tap('Freeze frames');
  await user.sees('Frozen, newest first');
  const frozenTitle = screen.getByText(/^Frames: /).props.children;
  const headline = () => screen.getByText(/^TX \d+ ·/).props.children;
  await user.seesNo(headline());
  await user.seesNo(headline());
  expect(screen.getByText(/^Frames: /).props.children).toBe(frozenTitle);

  phone.setAppState('background');
  await user.tap('Reset');
  await user.sees('TX 0 · RX 0 · ERR 0');
  await user.sees(/^No frames yet/);
});

test('without a network polling pauses, and resumes by itself or on Try anyway', async () => {
  await user.pollDevice(0, 1);
  await user.seesIn('U1.HR0', '1234');
  for (const resume of [() => phone.netInfo.change(ON_WIFI), () => user.tap('Try anyway')]) {
    phone.netInfo.change({ route: 'cellular', wifi: null });
    await user.sees('Not connected to a local network');
    await user.seesIn('U1.HR0', 'not live');
    await resume();
    await user.seesNo('not live');
  }
  expect(user.counter('err')).toBe(0);
});

test('a log starts only while polling, and is deleted after a confirmation', async () => {
  await user.pollDevice(0, 1);
  await user.seesIn('U1.HR0', '1234');
  await user.tap('Start logging');
  await user.sees(/^Logging: [1-9]/);
  await user.toggle('Polling');
  await user.seesNo('Stop logging');
  await user.tap('Start logging');
  await user.sees(/^Start polling first/);
  await user.tap('Export log');
  await user.sees('Logs: 1');
  await user.tap(/^Delete log of/);
  await user.tap('Delete');
  expect(await user.sees('No logs yet')).toBeTruthy();
});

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
