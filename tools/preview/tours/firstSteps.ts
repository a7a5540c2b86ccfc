import type { Simulator } from '../../simulator/server';
import type { User } from '../user';
import type { Shoot, Tour } from './tour';

async function setUpMeter(user: User, { port, tcp }: Simulator, shoot: Shoot): Promise<void> {
  await shoot('connections-empty');
  await user.tap('Add TCP');
  await user.fill({ Name: 'Main meter', Host: '127.0.0.1', Port: 70000 });
  await user.tap('Advanced');
  await user.tap('Save');
  await shoot('connection-editor');
  await user.fill({ Port: port });
  await user.save();
  await user.text('Main meter').click();
  await shoot('poll-table-empty');
  await user.tap('Add block');
  await user.fill({ 'Start address': 40001 });
  await shoot('block-editor');
  await user.fill({ 'Start address': 9, Quantity: 13 });
  await user.save();
  tcp.device.holding.set([0x8000, 0, 0, 0, 0x1a2b], 16);
  await user.editRegister('U1.HR9', { Alias: 'Current limit', Unit: 'A', Formula: 'x/10' });
  await user.editRegister('U1.HR10', { Alias: 'Voltage L1', Unit: 'V', Formula: 'x/10' });
  await user.editRegister('U1.HR11', { Alias: 'Current L1', Unit: 'A', Formula: 'x/100' });
  await user.editRegister('U1.HR12', { Alias: 'Frequency', Unit: 'Hz' }, '32-bit float ABCD');
  await user.editRegister('U1.HR14', { Alias: 'Energy', Unit: 'Wh' }, '32-bit unsigned ABCD');
  await user.editRegister('U1.HR16', { Alias: 'Lifetime counter' }, '64-bit signed ABCDEFGH');
  await user.editRegister('U1.HR20', { Alias: 'Status word' }, '16-bit hex');
  await user.addBlock({ start: 0, quantity: 2, code: 'FC01 Coils' });
  await user.scrollToTop();
  await user.setInterval(100);
}

async function pollAndWrite(user: User, { tcp }: Simulator, shoot: Shoot): Promise<void> {
  await user.tap('Export log');
  await shoot('logs-empty');
  await user.back();
  await user.toggle('Polling');
  await user.tap('Start logging');
  await user.seesIn('rx', /RX \d{3}/);
  await shoot('poll-table');
  await user.byId('U1.HR10').click();
  await shoot('register-detail');
  await user.back();
  await user.longPress(user.byId('U1.HR20'));
  await shoot('write-hex');
  await user.tap('Cancel');
  await user.scrollToTop();
  await user.longPress(user.byId('U1.HR9'));
  await user.fill({ Value: '120,55' });
  await shoot('write-entry');
  await user.tap('Review');
  await shoot('write-confirmation');
  await user.tap('Confirm write');
  await user.sees('Device holds');
  await shoot('write-result');
  await user.tap('Close');
  await user.text(/^Write accepted/).waitFor({ state: 'hidden' });
  tcp.chooseFault = () => 'exception';
  await user.sees(/Server device busy/);
  await shoot('poll-table-failing');
  await user.byId('counters').click();
  await shoot('diagnostics');
  await user.back();
  tcp.chooseFault = () => null;
  await user.tap('Export log');
  await shoot('logs');
  await user.back();
  await user.page.evaluate("previewNetwork.change({ route: 'cellular', wifi: null })");
  await user.sees('Try anyway');
  await shoot('poll-table-offline');
  await user.page.evaluate("previewNetwork.change({ route: 'wifi', wifi: '127.0.0.1' })");
  await user.text(/Logging resumed/).click();
  await user.back();
}

async function scan(user: User, { port }: Simulator, shoot: Shoot): Promise<void> {
  await user.tap('TCP Scan');
  await shoot('tcp-scan-empty');
  await user.fill({ Ports: port });
  await user.toggle('Scan');
  await user.sees(/^Finished/);
  await shoot('tcp-scan');
  await user.back();
  await user.tap('RTU Scan');
  await user.fill({ 'Baud rates': '19200', 'ID range': '6-200' });
  await user.toggle('Scan');
  await user.sees('Found: 1');
  await user.page.evaluate('previewUsb.unplug()');
  await shoot('rtu-scan');
  await user.text('ID 7, 19200 baud').click();
  await user.fill({ Name: 'Pump drive' });
  await shoot('rtu-editor');
  await user.save();
  await user.back();
  await shoot('connections');
  await user.longPress(user.text('Main meter'));
  await shoot('connection-menu');
  await user.pick('Delete');
  await shoot('delete-question');
}

export const firstSteps: Tour = async (...scene) => {
  for (const part of [setUpMeter, pollAndWrite, scan]) await part(...scene);
};
