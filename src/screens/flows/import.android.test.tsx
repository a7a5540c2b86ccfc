import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { user } from '../../../tools/testing/appUser';
import { pressBack } from '../../../tools/testing/backButton';
import { phone } from '../../../tools/testing/phone';
import { MAX_MAP_BYTES } from '../../constants/limits';

const MAP = [
  'Address;Name;Table;Type;Factor;Unit',
  '101;Voltage;Holding;U16;10;V',
  '102;Current;Holding;U16;100;A',
  '102;Current again;Holding;U16;100;A',
  '110;Hours;Holding;U16;1;h',
].join('\n');

const choose = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

async function pick(content, name = 'pump.csv') {
  phone.picker.choice = { name, content };
  await user.tap('Choose file');
}

async function startInPollTable(fields) {
  const { tcp, port } = await user.startDevice();
  tcp.device.holding.set([2301, 520], 100);
  await user.launch();
  await user.addTcp(port, fields);
  await user.tap('Import a map');
  return tcp;
}

test('each answer shows what it would read, and a double tap adds the blocks once', async () => {
  const tcp = await startInPollTable();
  const codes = new Set();
  tcp.onRequest = ({ pdu }) => codes.add(pdu[0]);
  await pick(MAP);
  await user.sees('23010 V');
  expect(screen.queryByText(/multiply or divide/)).toBeNull();
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  expect(user.field('Preview')).toBeDisabled();
  fireEvent.press(screen.getAllByRole('radio', { name: /23010 V/ })[0]);
  await choose('radio', /230\.1 V/);
  await user.tap('Preview');

  await user.sees('2 blocks, room for 500 · 1 row skipped');
  await choose('checkbox', /Hours/);
  await user.tap('Skipped: 1');
  await user.sees(/^Line 4: /);
  const add = user.field('Add blocks');
  fireEvent.press(add);
  fireEvent.press(add);
  await user.seesNo('Add blocks');
  await user.seesIn('U1.HR100', 'Voltage');
  const { catalog, store } = await globalThis.startedOnce.get('jobs');
  // Edits take turns, so this one waits for a second import.
  const { blocks } = await catalog.edit(store.getState().connections[0].id, (same) => same);
  expect(blocks).toMatchObject([{ startAddress: 100, quantity: 2 }]);
  expect([user.counter('tx'), [...codes]]).toEqual([0, [3]]);
});

test('a file that is too large, no map or unreadable gets its cause, and the next one opens', async () => {
  await user.launch();
  await user.tap('Import');
  await pick(new Uint8Array(MAX_MAP_BYTES + 1));
  await user.sees(/5 MB/);
  await pick('%PDF-1.7', 'manual.pdf');
  await user.sees('Could not import manual.pdf');
  await user.sees(/PDF/);
  phone.picker.choice = new Error('The provider is offline');
  await user.tap('Choose file');
  await user.sees('The provider is offline');
  await pick(MAP);
  expect(await user.sees('Pick an answer')).toBeTruthy();
});

test('Back from the editor and from the preview loses nothing, and 500 blocks are the most', async () => {
  await user.launch();
  await user.tap('Import');
  await user.fill({ 'Or paste cells': MAP.replaceAll(';', '\t') });
  await user.tap('Use these cells');
  await choose('radio', /HR100/);
  await choose('radio', /x\/10/);
  await user.tap('Preview');
  await user.fill({ 'Unit IDs': '1-251' });
  await user.sees(/502 blocks, but the connection has room for 500/);
  expect(user.field('Continue')).toBeDisabled();
  await user.fill({ 'Unit IDs': '2-251' });
  await user.tap('Continue');
  await user.sees('Save');

  pressBack();
  await user.seesNo('Save');
  pressBack();
  await user.sees('Preview');
  pressBack();
  await user.sees('Discard changes?');
  await user.tap('Cancel');
  await user.tap('Preview');
  expect(await user.sees(/^500 blocks/)).toBeTruthy();
});

test('a shared file cannot put the broadcast ID on a serial line', async () => {
  await user.launch();
  await user.addRtu();
  await user.tap('Import a map');
  await pick('table,address,name,mode,unit_id\nHR,0,Speed,uint16,0');
  await user.sees(/^Slave IDs: 0/);
  expect(user.field('Add blocks')).toBeDisabled();
  await user.fill({ 'Slave IDs': 7 });
  await user.tap('Add blocks');
  await user.seesIn('U7.HR0', 'Speed');
});

test('an answer holds for as long as its column does', async () => {
  await user.launch();
  await user.tap('Import');
  await pick(MAP);
  await choose('radio', /HR100/);
  await choose('radio', /x\/10/);
  await user.tap('Change columns');
  await user.choose('Unit', 'None');
  await user.seesNo(/Unit: “Unit”/);
  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(2);
  await user.choose('Address', '5. Factor');
  await user.sees('Pick an answer');
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
});

test('a silent unit gets advice', async () => {
  const tcp = await startInPollTable({ Timeout: 100 });
  tcp.chooseFault = () => 'drop';
  await pick(MAP);
  expect(await user.sees(/^Check the unit ID/)).toBeTruthy();
});

test('a map imported again asks before it replaces its blocks, and floats can be rounded', async () => {
  const tcp = await startInPollTable();
  tcp.device.holding.set([0x4364, 0x38db, 7]);
  const preview = async () => {
    await pick('Address;Name;Table;Type;Byte order\n0;Voltage;Holding;Float;ABCD\n2;Starts;Holding;U16;');
    await user.tap('Preview');
  };
  await preview();
  fireEvent(await screen.findByLabelText('Name or address'), 'focus');
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300, screenY: 500 } });
  await user.seesNo('Unit IDs');
  DeviceEventEmitter.emit('keyboardDidHide', {});
  await user.tap('Add blocks');
  await user.tap('Table menu');
  await user.pick('Import a map');
  await preview();
  await user.fill({ 'Float decimals': 1 });
  await screen.findAllByDisplayValue('1');
  await user.tap('Add blocks');
  await user.sees(/already reads HR0–2 on unit 1/);
  await user.tap('Replace');
  await user.toggle('Polling');
  await user.seesIn('U1.HR0', '228.2');
  await user.seesIn('U1.HR2', '7');
  expect(screen.getAllByTestId('U1.HR0')).toHaveLength(1);
});

test('a full table takes the map that replaces its blocks, and no more', async () => {
  await startInPollTable();
  const open = async (unitIds) => {
    await pick('table,address,name,mode\nHR,0,Speed,uint16\nIR,0,Flow,uint16');
    await user.fill({ 'Unit IDs': unitIds });
  };
  await open('1-250');
  await user.tap('Add blocks');
  await user.tap('Table menu');
  await user.pick('Import a map');
  await open('249-251');
  await user.sees(/6 blocks, but the connection has room for 4 by replacing 4/);
  expect(user.field('Add blocks')).toBeDisabled();
  await user.fill({ 'Unit IDs': '249-250' });
  await user.tap('Add blocks');
  await user.sees('Replace 4 blocks?');
  expect(screen.queryByText('Keep both')).toBeNull();
  await user.tap('Replace');
  await user.seesNo('Add blocks');
});

test('the editor moves imported blocks with the default unit, and leaves none on unit 0 of an RTU line', async () => {
  await user.launch();
  await user.tap('Import');
  await pick('table,address,name,mode\nHR,0,Speed,uint16');
  const saveOverRtu = async (unitIds, blocks) => {
    await user.fill({ 'Unit IDs': unitIds });
    await user.sees(`${blocks}, room for 500`);
    await user.tap('Continue');
    await user.fill({ Host: '127.0.0.1', 'Default unit ID': 5 });
    await user.choose('Framing', 'RTU over TCP');
    await user.sees(/^For a serial converter/);
    await user.tap('Save');
  };
  await saveOverRtu('3 255', '2 blocks');
  await user.sees(/First move or delete the blocks on ID 255/);
  pressBack();
  await user.tap('Discard');
  await user.seesNo('Save');
  await saveOverRtu('0', '1 block');
  await user.sees('RTU cannot read unit 0.');
  expect(screen.queryByText(/^Keep on/)).toBeNull();
  await user.tap('Move');
  await user.seesIn('U5.HR0', 'Speed');
});

test('a list of several units keeps each row on its own, and never reads the broadcast ID', async () => {
  const asked = new Set();
  const { bus } = phone.usb;
  bus.deviceAt = (unitId) => asked.add(unitId) && bus.device;
  await user.launch();
  await user.addRtu();
  await user.tap('Import a map');
  await pick('Slave,Register,Name,Type\n0,0,Alarm,U16\n3,0,Flow,U16\n9,0,Level,U16');
  await user.sees('1234');
  await user.seesNo('…');
  await choose('radio', 'U9.HR0 Level');
  await user.tap('Preview');
  await user.sees(/^Slave IDs: 0/);
  await choose('checkbox', /Alarm/);
  await user.tap('Add blocks');
  await user.seesIn('U3.HR0', 'Flow');
  await user.seesIn('U9.HR0', 'Level');
  expect([...asked]).toEqual([3, 9]);
});
