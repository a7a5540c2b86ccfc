import { fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';

import { textOf, user } from '../../../tools/testing/appUser';
import { phone } from '../../../tools/testing/phone';
import { colors } from '../../constants/colors';

const expectRed = (key) =>
  expect(screen.getByTestId(key)).toHaveStyle({ backgroundColor: colors.failureBackground });

test('acceptance 2: port 70000 gives an inline error, keeps the text and saves nothing', async () => {
  await user.launch();
  await user.tap('Add TCP');
  await user.fill({ Host: '127.0.0.1', Port: '70000' });
  await user.tap('Save');
  await user.sees('Must be from 1 to 65535');
  expect(user.field('Port').props.value).toBe('70000');
  await user.launch('No connections yet');
});

test('acceptance 4: the formula x/10 shows 123.4, and an invalid one is not saved', async () => {
  await user.pollDevice(0, 1);
  await user.tapRow('U1.HR0');
  await user.fill({ Formula: 'x/' });
  await user.tap('Save');
  await user.sees('Not saved: check the marked fields.');
  await user.fill({ Formula: 'x/10' });
  await user.sees('Preview: x = 1234 gives 123.4');
  await user.save();
  expect(await user.seesIn('U1.HR0', '123.4')).toBeTruthy();
});

test('acceptance 5: float ABCD shows 12.5, and CDAB another value', async () => {
  const { tcp } = await user.pollDevice(0, 2);
  tcp.device.holding.set([0x4148, 0]);
  for (const [mode, value] of [
    ['32-bit float ABCD', '12.5'],
    ['32-bit float CDAB', '2.3418e-41'],
  ]) {
    await user.tapRow('U1.HR0');
    await user.choose('Display mode', mode);
    await user.save();
    await user.seesIn('U1.HR0', value);
  }
  expect(screen.queryByTestId('U1.HR1')).toBeNull();
});

test('acceptance 6: a rejected address turns its row red and names exception 02', async () => {
  await user.pollDevice(20000, 1);
  await user.seesIn('U1.HR20000', 'Exception 02 Illegal data address');
  expectRed('U1.HR20000');
  expect(user.counter('err')).toBeGreaterThan(0);
});

test.each([
  ['is killed', (simulator) => simulator.stop()],
  ['freezes', (simulator) => (simulator.tcp.chooseFault = () => 'freeze')],
])('acceptance 7: when the simulator %s, ERR rises and the row shows a timeout', async (_, silence) => {
  const simulator = await user.pollDevice(0, 1);
  await user.seesIn('U1.HR0', '1234');
  await silence(simulator);
  await user.seesIn('U1.HR0', /^Timeout: .* · value \d+ s old$/);
  expectRed('U1.HR0');
  expect(user.counter('err')).toBeGreaterThan(0);
});

test('acceptance 8: writing 42 to holding register 5 gives a toast, and the next poll shows it', async () => {
  const { tcp } = await user.pollDevice(0, 6);
  await user.reviewWrite('U1.HR5', '42');
  await user.seesIn('Function', 'FC06 Write single register');
  expect(tcp.device.holding[5]).toBe(0);
  await user.tap('Confirm write');
  await user.sees('Write done');
  await user.seesIn('U1.HR5', '42');
});

test('acceptance 9: writing the coils 1,0,1 shows that pattern', async () => {
  const { tcp } = await user.pollDevice(0, 3, { 'Function code': 'FC01 Coils' });
  tcp.device.coils[1] = 1;
  await user.reviewWrite('U1.CO0', '1,0,1');
  await user.seesIn('Function', 'FC15 Write multiple coils');
  await user.tap('Confirm write');
  await user.seesIn('U1.CO0', '1');
  await user.seesIn('U1.CO2', '1');
  expect(screen.getAllByTestId('value').map(textOf)).toEqual(['1', '0', '1']);
});

test('acceptance 10: a /24 scan lists the device, and tapping it prefills a connection', async () => {
  const { port } = await user.startDevice(0, '127.0.0.50');
  await user.launch();
  await user.tap('TCP Scan');
  await user.fill({ Ports: port, 'Unit IDs': 3, Timeout: 3000 });
  expect(user.field('Subnet').props.value).toBe('127.0.0.0/24');
  await user.toggle('Scan');
  await user.sees('Finished, 254 of 254 tried');
  await user.sees('Answered Modbus as unit 3');
  expect(phone.sockets.mostOpen).toBe(32);
  fireEvent.press(await user.sees(`127.0.0.50:${port}`));
  await user.sees('Save');
  expect(['Host', 'Port', 'Default unit ID'].map((label) => user.field(label).props.value)).toEqual([
    '127.0.0.50',
    String(port),
    '3',
  ]);
  await user.save();
  await user.sees('Saved');
});

test('acceptance 11: an RTU scan finds ID 7 at 19200 baud, and unplugging stops it', async () => {
  await user.launch();
  await user.tap('RTU Scan');
  await user.sees('CH340 (simulated)');
  await user.fill({ 'ID range': '5-9' });
  await user.toggle('Scan');
  const hit = await user.sees('ID 7, 19200 baud');
  phone.usb.unplug();
  await user.sees('Adapter removed');
  await user.sees(/^Stopped/);
  await user.sees('No USB-serial adapter found');
  fireEvent.press(hit);
  await user.sees('Save');
  expect(['Baud rate', 'Default slave ID'].map((label) => user.field(label).props.value)).toEqual([
    '19200',
    '7',
  ]);
});

test('acceptance 12: ten cycles of two registers export as 20 rows under the header', async () => {
  const { tcp, port } = await user.startDevice();
  await user.launch();
  await user.addTcp(port, { Timeout: 10000 });
  await user.addBlock(0, 2);
  await user.setInterval(100);
  // The first reply waits until logging is on, and the eleventh never comes.
  tcp.lateMs = 3000;
  tcp.script.push('late', ...Array(9).fill(null), 'drop');
  await user.toggle('Polling');
  await user.seesNo(/^· St/);
  await user.tap('Start logging');
  await user.sees('Logging: 20 rows');
  await user.tap('Stop logging');
  await user.tap('Export log');
  fireEvent.press(await user.sees(/^20 rows · \d/));

  const [header, ...rows] = parse(await user.sharedFile(), { bom: true });
  expect(header.join()).toBe('timestamp,register,alias,raw,value,error');
  expect(rows.map((row) => row.slice(1).join())).toEqual(
    Array(10).fill(['U1.HR0,,0x04D2,1234,', 'U1.HR1,,0x0000,0,']).flat(),
  );
  expect(phone.shared[0]).toMatchObject({
    mimeType: 'text/csv',
    uri: expect.stringMatching(/Meter_.*\.csv$/),
  });
});
