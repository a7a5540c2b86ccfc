import { screen } from '@testing-library/react-native';

import { user } from '../../tools/testing/appUser';
import { pressBack } from '../../tools/testing/backButton';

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
