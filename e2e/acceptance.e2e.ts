import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { check } from './check';

check('acceptance 1: the empty start', null, async (user) => {
  for (const words of ['No connections yet', 'Add TCP', 'Add RTU']) await user.sees(words);
});

check('acceptance 2: port 70000 is not saved', null, async (user) => {
  await user.tap('Add TCP');
  await user.fill({ Host: '127.0.0.1', Port: 70000 });
  await user.tap('Save');
  await user.sees('Must be from 1 to 65535');
  await user.page.reload();
  await user.sees('No connections yet');
});

check('acceptance 3: FC03 shows 1234', { start: 0, quantity: 1 }, async (user) => {
  await user.seesIn('U1.HR0', '1234');
  await user.sees(/^TX ([3-9]|\d\d+)$/);
  await user.sees(/^RX ([3-9]|\d\d+)$/);
  assert.equal(await user.counter('err'), 0);
});

check('acceptance 4: x/10 shows 123.4, also after a restart', { start: 0, quantity: 1 }, async (user) => {
  await user.editRegister('U1.HR0', { Formula: 'x/10' });
  await user.seesIn('U1.HR0', '123.4');
  await user.page.reload();
  await user.text('Meter').click();
  await user.sees('every 200 ms');
  await user.toggle('Polling');
  await user.seesIn('U1.HR0', '123.4');
});

check('acceptance 5: float ABCD and CDAB', { start: 0, quantity: 2 }, async (user, { tcp }) => {
  tcp.device.holding.set([0x4148, 0]);
  await user.editRegister('U1.HR0', {}, '32-bit float ABCD');
  await user.seesIn('U1.HR0', '12.5');
  await user.editRegister('U1.HR0', {}, '32-bit float CDAB');
  await user.seesIn('U1.HR0', '2.3418e-41');
});

check('acceptance 6: exception 02', { start: 20000, quantity: 1 }, async (user) => {
  await user.seesIn('U1.HR20000', 'Exception 02 Illegal data address');
  assert.ok((await user.counter('err')) > 0);
});

for (const [how, silence] of [
  ['killed', (simulator) => simulator.stop()],
  ['frozen', (simulator) => (simulator.tcp.chooseFault = () => 'freeze')],
]) {
  check(`acceptance 7: a ${how} simulator`, { start: 0, quantity: 1 }, async (user, simulator) => {
    await user.seesIn('U1.HR0', '1234');
    await silence(simulator);
    await user.seesIn('U1.HR0', /^Timeout: /);
    assert.ok((await user.counter('err')) > 0);
  });
}

check('acceptance 8: FC06', { start: 0, quantity: 6 }, async (user) => {
  await user.reviewWrite('U1.HR5', '42');
  await user.tap('Confirm write');
  await user.sees('Write done');
  await user.seesIn('U1.HR5', '42');
});

check('acceptance 9: FC15', { start: 0, quantity: 3, code: 'FC01 Coils' }, async (user) => {
  await user.reviewWrite('U1.CO0', '1,0,1');
  await user.tap('Confirm write');
  await user.seesIn('U1.CO2', '1');
  const values = await Promise.all(
    [0, 1, 2].map((coil) => user.byId(`U1.CO${coil}`).getByTestId('value').innerText()),
  );
  assert.deepEqual(values, ['1', '0', '1']);
});

check('acceptance 10: TCP scan', null, async (user, { port }) => {
  await user.tap('TCP Scan');
  await user.fill({ Ports: port, Timeout: 3000 });
  await user.toggle('Scan');
  await user.sees('Finished, 254 of 254 tried');
  await user.text(`127.0.0.1:${port}`).click();
  assert.equal(await user.field('Port').inputValue(), String(port));
});

check('acceptance 11: RTU scan', null, async (user) => {
  await user.tap('RTU Scan');
  await user.sees('CH340 (simulated)');
  await user.fill({ 'ID range': '5-14' });
  await user.toggle('Scan');
  await user.sees('ID 7, 19200 baud');
  await user.page.evaluate('previewUsb.unplug()');
  await user.sees('Adapter removed');
});

// The first reply waits until logging is on, and the eleventh never comes.
const tenReplies = ({ tcp }) =>
  Object.assign(tcp, { lateMs: 3000 }).script.push('late', ...Array(9).fill(null), 'drop');

check(
  'acceptance 12: CSV export',
  { start: 0, quantity: 2, connection: { Timeout: 10000 }, prepare: tenReplies },
  async (user) => {
    await user.tap('Start logging');
    await user.sees('Logging: 20 rows');
    await user.tap('Stop logging');
    await user.tap('Export log');
    const [download] = await Promise.all([user.page.waitForEvent('download'), user.text(/^20 rows/).click()]);
    const [header, ...rows] = readFileSync(await download.path(), 'utf8')
      .trimEnd()
      .split('\r\n');
    assert.deepEqual([header, rows.length], ['\ufefftimestamp,register,alias,raw,value,error', 20]);
  },
);
