import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { check } from './check';

check('a double tap starts one log, and another ends it', { start: 0, quantity: 1 }, async (user) => {
  await user.seesIn('U1.HR0', '1234');
  await user.doubleTap(user.text('Start logging'));
  await user.sees(/^Logging: ([5-9]|\d\d+) rows$/);
  await user.doubleTap(user.text('Stop logging'));
  await user.sees(/^Logging stopped after/);
  await user.tap('Export log');
  await user.sees('Logs: 1');
});

check('a log of every second exports for a spreadsheet', { start: 0, quantity: 2 }, async (user) => {
  await user.editRegister('U1.HR0', { Alias: 'Flow', Unit: 'm³/h', Formula: 'x/10' });
  await user.tap('Start logging');
  await user.tap(/Log every cycle$/);
  await user.text('1 s').click();
  await user.sees('Log every 1 s');
  await user.sees(/^Full on \w{3} at/);
  await user.sees(/^Logging: [1-9]/);
  await user.tap('Export log');
  await user.tap(/^Export for a spreadsheet/);
  await user.text('Semicolons, decimal commas').click();
  const [download] = await Promise.all([user.page.waitForEvent('download'), user.tap('Share')]);
  assert.match(
    readFileSync(await download.path(), 'utf8'),
    /^\ufefftime;Flow \[m³\/h\];U1\.HR1;errors\r\n([\d-]{10} [\d:]{8},\d{3};123,4;0;\r\n)+$/,
  );
});
