import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { METER_MANUAL, METER_UNITS, METER_VALUES, startMeters } from '../tools/simulator/devices/floatMeter';
import { check } from './check';

async function importSixMeters(user, port) {
  await user.tap('Import');
  await user.pickFile('Choose file', 'Meters.csv', METER_MANUAL);
  await user.tap('Show live values');
  await user.fill({ Host: '127.0.0.1', Port: port });
  await user.tap('Read');
  for (const name of [/addresses/, /byte order/]) {
    const question = user.page.getByRole('radiogroup', { name });
    await question
      .getByRole('radio', { name: /Voltage L1 2[23]\d(\.\d+)? V/ })
      .first()
      .click();
  }
  await user.tap('Preview');
  await user.sees(/refuses this block of 48/);
  await user.fill({ 'Unit IDs': '1-6', 'Request limit': 40, 'Float decimals': 2 });
  await user.sees('30 blocks, room for 500');
  await user.tap('Continue');
  await user.save();
  await user.toggle('Polling');
  await user.seesIn('U1.IR0', /^2[23]\d\.\d\d V$/);
}

check('six meters go from a vendor’s file to live, named values in at most 25 taps', null, async (user) => {
  const meters = await startMeters();
  try {
    const taps = await user.countTaps(() => importSixMeters(user, meters.port));
    console.log(`Six meters: ${taps} taps`);
    assert.ok(taps <= 25, `${taps} taps`);
    await user.seesIn('U1.IR0', 'Voltage L1');

    const read = new Set();
    meters.tcp.onRequest = ({ unitId, pdu }) => {
      for (let offset = 0; offset < pdu[4]; offset += 2)
        read.add(`${unitId}.${(pdu[1] << 8) + pdu[2] + offset}`);
    };
    await user.seesIn('rx', /^(RX )?\d{3,}$/);
    assert.equal(read.size, METER_UNITS.length * METER_VALUES.length);
    assert.equal(await user.counter('err'), 0);
  } finally {
    await meters.stop();
  }
});

check('a shared connection imports without a question', { start: 0, quantity: 2 }, async (user) => {
  await user.editRegister('U1.HR0', { Alias: '=Flow; in', Formula: 'x/10', Unit: 'm³/h' });
  await user.back();
  await user.tap('Options for Meter');
  const [download] = await Promise.all([user.page.waitForEvent('download'), user.pick('Share')]);

  await user.tap('Import');
  await user.pickFile('Choose file', download.suggestedFilename(), readFileSync(await download.path()));
  assert.equal(await user.field('Name').inputValue(), 'Meter');
  await user.save();
  assert.equal(await user.counter('tx'), 0);
  await user.toggle('Polling');
  await user.seesIn('U1.HR0', '=Flow; in');
  await user.seesIn('U1.HR0', '123.4 m³/h');
});
