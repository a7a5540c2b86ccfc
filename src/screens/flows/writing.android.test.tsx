import { fireEvent, screen } from '@testing-library/react-native';

import { user } from '../../../tools/testing/appUser';
import { pressBack } from '../../../tools/testing/backButton';
import { phone } from '../../../tools/testing/phone';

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
    await user.seesIn('Device holds', '1000');
    await user.sees('Write accepted, but the device holds another value');
    expect(screen.queryByText('Write done')).toBeNull();
  });

  test('reads the present value again at every Review', async () => {
    const { tcp } = await user.pollDevice(0, 1);
    await user.longPressRow('U1.HR0');
    await user.seesIn('Present value', '1234');
    await user.fill({ Value: '1' });
    for (const changed of [123, 456]) {
      tcp.device.holding[0] = changed;
      await user.tap('Review');
      expect(await user.seesIn('Present value', String(changed))).toBeTruthy();
      await user.tap('Cancel');
    }
  });

  test('names a coil by its alias, and opens only once edits are saved', async () => {
    await user.pollDevice(0, 1, { 'Function code': 'FC01 Coils' });
    await user.tapRow('U1.CO0');
    await user.fill({ Alias: 'Pump' });
    await user.tap('Write');
    expect(screen.queryByText('Write coil 0')).toBeNull();
    await user.sees('Save your changes before writing');
    await user.save();
    await user.tapRow('U1.CO0');
    await user.tap('Write');
    await user.sees('Write coil 0');
    await user.seesIn('Alias', 'Pump');
  });

  test('remembers FC16 for the register that was written with it, also after a restart', async () => {
    await user.pollDevice(5, 2);
    await user.longPressRow('U1.HR5');
    await user.fill({ Value: '1' });
    await user.toggle('Use FC16, not FC06');
    await user.tap('Review');
    await user.tap('Confirm write');
    await user.sees('Write done');
    await user.launch('Meter');
    fireEvent.press(await user.sees('Meter'));
    for (const [key, code] of [
      ['U1.HR5', /^FC16/],
      ['U1.HR6', /^FC06/],
    ]) {
      await user.reviewWrite(key, '2');
      expect(await user.seesIn('Function', code)).toBeTruthy();
      await user.tap('Cancel');
      await user.tap('Cancel');
    }
  });

  test('cancels a write that still waits, and keeps the typed value', async () => {
    const { tcp, port } = await user.startDevice();
    tcp.chooseFault = () => 'drop';
    await user.launch();
    await user.addTcp(port, { Timeout: 10_000 });
    await user.addBlock(5, 1);
    await user.reviewWrite('U1.HR5', '42');
    await user.tap('Confirm write');
    await user.sees(/has not been sent yet/);
    await user.tap('Cancel');
    await user.sees(/Write not sent \(Cancelled\)/);
    await user.sees('Write register 5');
    expect([user.field('Value').props.value, tcp.device.holding[5]]).toEqual(['42', 0]);
  });

  test('can be closed once the write is sent, whose result then leaves the next sheet open', async () => {
    const { tcp, port } = await user.startDevice();
    Object.assign(tcp, { lateMs: 5000, chooseFault: ({ pdu }) => (pdu[0] === 6 ? 'late' : null) });
    await user.launch();
    await user.addTcp(port, { Timeout: 10_000 });
    await user.addBlock(5, 2);
    await user.reviewWrite('U1.HR5', '42');
    await user.tap('Confirm write');
    await user.tap('Close');
    await user.longPressRow('U1.HR6');
    await user.sees('Holding register 5: Write done');
    await user.seesIn('Present value', '0');
    expect(screen.getByText('Write register 6')).toBeTruthy();
  });

  test('offers Retry when USB permission is denied, and asks for a new confirmation', async () => {
    await user.launch();
    await user.addRtu();
    await user.addBlock(0, 1);
    phone.usb.answers.push(false);
    await user.longPressRow('U7.HR0');
    await user.tap('Retry');
    await user.seesIn('Present value', '1234');
    await user.fill({ Value: '42' });
    await user.tap('Review');
    await user.seesIn('Present value', '1234');

    phone.usb.unplug();
    phone.usb.attached = true;
    phone.usb.answers.push(false);
    await user.tap('Confirm write');
    await user.sees('USB permission denied');
    await user.tap('Retry');
    await user.seesIn('Present value', '1234');
    await user.tap('Confirm write');
    await user.sees('Write done');
    expect(phone.usb.bus.device.holding[0]).toBe(42);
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
