import { DRIVE, DRIVE_NAMES, SimulatedDrive } from '../../simulator/devices/drive';
import { FloatMeter, METER_MANUAL, METER_UNITS } from '../../simulator/devices/floatMeter';
import { SimulatedInverter } from '../../simulator/devices/inverter';
import type { Tour } from './tour';

export const drive: Tour = async (user, { tcp, port }, shoot) => {
  const device = new SimulatedDrive();
  tcp.deviceAt = () => device;
  await user.addTcp('Pump drive', port);
  await user.addBlock({ start: DRIVE.control, quantity: 7 });
  await user.toggle('Polling');
  await user.byId(`U1.HR${DRIVE.control}`).click();
  await user.tap('More');
  await user.choose('Show as', 'Bits');
  await user.fill({ Alias: 'Control word', Names: DRIVE_NAMES.control });
  await shoot('register-more');
  await user.save();
  await user.byId(`U1.HR${DRIVE.output}`).click();
  await user.tap('Display mode');
  await shoot('mode-picker');
  await user.text('42.5').click();
  await user.save();
  await shoot('drive-table');
  await user.byId(`U1.HR${DRIVE.control}`).click();
  await shoot('bit-lamps');
  await user.tap(/^Bit 11/);
  await shoot('bit-confirmation');
};

export const sixMeters: Tour = async (user, { tcp, port }, shoot) => {
  const meters = new Map(METER_UNITS.map((unitId) => [unitId, new FloatMeter(unitId)]));
  tcp.deviceAt = (unitId) => meters.get(unitId) ?? null;
  await user.addTcp('Switchboard', port);
  await user.tap('Import a map');
  await shoot('import-source');
  await user.pickFile('Choose file', 'Meters.csv', METER_MANUAL);
  await user.sees(/^2[23]\d(\.\d+)? V$/);
  await shoot('import-questions');
  for (const name of [/addresses/, /byte order/]) {
    const answers = user.page.getByRole('radiogroup', { name });
    await answers
      .getByRole('radio', { name: /Voltage L1 2[23]\d(\.\d+)? V/ })
      .first()
      .click();
  }
  await user.tap('Preview');
  await user.fill({ 'Unit IDs': '1-6', 'Request limit': 40 });
  await shoot('import-preview');
  await user.tap(/^(Add|Import)/);
  await user.toggle('Polling');
  await user.seesIn('rx', /RX \d{3}/);
  await shoot('six-meters');
  await user.tap(/^Options for Input registers 0/);
  await shoot('block-menu');
};

export const inverter: Tour = async (user, { tcp, port }, shoot) => {
  const device = new SimulatedInverter();
  tcp.deviceAt = () => device;
  await user.addTcp('Roof inverter', port);
  await user.tap('Explore the device');
  await user.sees('Unit 1: SunSpec');
  await shoot('explore-sunspec');
  await user.tap('Add as blocks');
  await user.toggle('Polling');
  await shoot('inverter-table');
};

export const unknownMeter: Tour = async (user, { tcp, port }, shoot) => {
  const device = new FloatMeter();
  tcp.deviceAt = () => device;
  await user.addTcp('Unknown meter', port);
  await user.tap('Explore the device');
  await user.sees(/no SunSpec/);
  await shoot('explore-form');
  await user.tap('Find registers');
  await user.sees(/^Finished/);
  await shoot('explore-spans');
};
