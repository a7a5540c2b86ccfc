import { fireEvent, waitFor } from '@testing-library/react-native';

import { ON_WIFI } from '../../../tools/standIns/netInfo';
import { user } from '../../../tools/testing/appUser';
import { pressBack } from '../../../tools/testing/backButton';
import { phone } from '../../../tools/testing/phone';

const valuesOf = (...labels) => labels.map((label) => user.field(label).props.value);

/** Unit 1 answers at once. The others keep the scan going for longer than any test runs. */
async function startLongScan() {
  const simulator = await user.startDevice();
  simulator.tcp.chooseFault = ({ unitId }) => (unitId === 1 ? null : 'drop');
  await scan(simulator, { 'Unit IDs': '1-200', Timeout: 9000 });
  await user.sees(/^Answered Modbus as unit 1/);
  return simulator;
}

async function scan({ port }, fields) {
  await user.launch();
  await user.tap('TCP Scan');
  await user.fill({ Subnet: '127.0.0.1/32', Ports: port, ...fields });
  await user.toggle('Scan');
}

async function leave() {
  pressBack();
  await user.seesNo('Scan');
}

test('leaving the screen cancels the scan, and keeps its hits', async () => {
  const { tcp } = await startLongScan();
  expect(tcp.openCount).toBe(1);
  await leave();
  await waitFor(() => expect(tcp.openCount).toBe(0));
  await user.tap('TCP Scan');
  await user.sees(/^Stopped, \d of 200 tried/);
  await user.sees(/Still to try: units \d-200$/);
});

test('saving a hit returns to the running scan, where one more tap opens its Poll Table', async () => {
  const { tcp, port } = await startLongScan();
  fireEvent.press(await user.sees(`127.0.0.1:${port}`));
  await user.sees('Save');
  expect(valuesOf('Timeout')).toEqual(['9000']);
  await user.save();
  await user.sees(/^Scanning/);
  fireEvent.press(await user.sees('Saved'));
  await user.sees('Add block');
  await waitFor(() => expect(tcp.openCount).toBe(0));
});

test('a hit writes its units as ranges, and notes a misfitting reply', async () => {
  const simulator = await user.startDevice();
  simulator.tcp.script.push('wrong-function');
  await scan(simulator, { 'Unit IDs': '9, 1-4, 7', Timeout: 9000 });
  await user.sees('Finished, 6 of 6 tried');
  fireEvent.press(await user.sees(/^Answered Modbus as units 1-4, 7, 9\sWrong function code/));
  await user.sees('Save');
  expect(valuesOf('Default unit ID')).toEqual(['1']);
});

test('without a network the scan says that it is paused', async () => {
  await startLongScan();
  phone.netInfo.change({ route: 'none', wifi: null });
  await user.sees(/^Paused/);
  phone.netInfo.change(ON_WIFI);
  await user.sees(/^Scanning/);
});

test('both forms keep their settings across a restart, and the subnet only on the same network', async () => {
  const simulator = await user.startDevice();
  await scan(simulator, { 'Unit IDs': '2-3', Timeout: 700 });
  await leave();
  await user.tap('RTU Scan');
  await user.fill({ 'Baud rates': '4800', 'ID range': '5-9' });
  await leave();

  await user.launch();
  await user.tap('RTU Scan');
  await user.sees('Scan');
  expect(valuesOf('Baud rates', 'ID range')).toEqual(['4800', '5-9']);
  await leave();
  await user.tap('TCP Scan');
  await user.sees('Scan');
  expect(valuesOf('Subnet', 'Ports', 'Unit IDs', 'Timeout')).toEqual([
    '127.0.0.1/32',
    String(simulator.port),
    '2-3',
    '700',
  ]);
  phone.netInfo.change({ route: 'wifi', wifi: '127.0.5.9' });
  await waitFor(() => expect(valuesOf('Subnet')).toEqual(['127.0.5.0/24']));
});

test('an RTU scan names its baud rate, and the slave that it heard garbled', async () => {
  phone.usb.bus.script.push('bad-crc', 'bad-crc');
  await user.launch();
  await user.tap('RTU Scan');
  await user.sees('CH340 (simulated)');
  await user.fill({ 'Baud rates': '19200', 'ID range': '7-247', Timeout: 3000 });
  await user.toggle('Scan');
  await user.sees(/^Scanning at 19200 baud/);
  await user.sees('Garbled replies: ID 7 at 19200 baud');
});
