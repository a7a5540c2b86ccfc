import assert from 'node:assert/strict';

import { FloatMeter } from '../tools/simulator/devices/floatMeter';
import { FussyDevice } from '../tools/simulator/devices/fussyDevice';
import { SimulatedInverter } from '../tools/simulator/devices/inverter';
import { SDM630 } from '../tools/simulator/devices/searchLayouts';
import { check } from './check';

/** Counts from the scan hit on. `choose` works the Explore screen. */
async function tapsToPolling(user, { tcp, port }, device, choose) {
  tcp.deviceAt = () => device;
  await user.tap('TCP Scan');
  await user.fill({ Subnet: '127.0.0.1/32', Ports: port, Timeout: 3000 });
  await user.toggle('Scan');
  await user.sees('Finished, 1 of 1 tried');
  return user.countTaps(async () => {
    await user.text(`127.0.0.1:${port}`).click();
    await user.save();
    await user.text(`127.0.0.1:${port}`).click();
    await user.tap('Explore the device');
    await choose();
    await user.tap('Add as blocks');
    await user.toggle('Polling');
  });
}

async function scrollTo(user, text) {
  await user.byId('registers').hover();
  for (let turns = 0; turns < 100 && !(await user.text(text).isVisible()); turns++) {
    await user.page.mouse.wheel(0, 100);
    await user.page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

check('from a scan hit to an inverter’s named values in 8 taps', null, async (user, simulator) => {
  const taps = await tapsToPolling(user, simulator, new SimulatedInverter(), () =>
    user.sees('Unit 1: SunSpec'),
  );
  await scrollTo(user, 'AC voltage L1');
  await user.sees('230.1 V');
  assert.ok(taps <= 8, `${taps} taps`);
});

check('from a scan hit to an unknown meter’s floats in 10 taps', null, async (user, simulator) => {
  const taps = await tapsToPolling(user, simulator, new FloatMeter(), async () => {
    await user.sees('Simulated Meter 3P 1.0');
    await user.seesWhole(user.text(/a read clears a latch/));
    await user.tap('Find registers');
    await user.sees(/^Finished, [\d,]+ requests/);
    await user.tap('Use all suggested modes');
  });
  await user.seesIn('U1.IR0', /^2(2[89]|3[01])\.\d+$/);
  await scrollTo(user, '17.3');
  await user.seesIn('U1.IR302', '17.3');
  assert.equal(await user.counter('err'), 0);
  assert.ok(taps <= 10, `${taps} taps`);
});

check('Split around holes keeps aliases, and asks before it drops one', null, async (user, { tcp, port }) => {
  const meter = new FloatMeter();
  tcp.deviceAt = () => meter;
  await user.addTcp('Meter', port);
  await user.addBlock({ start: 58, quantity: 24, code: 'FC04 Input registers' });
  await user.editRegister('U1.IR58', { Alias: 'Missing' });
  await user.editRegister('U1.IR60', { Alias: 'Total power' });
  await user.toggle('Polling');
  await user.tap(/^Split around holes/);
  await user.tap('Find the holes');
  await user.tap('Replace with 2 blocks');
  await user.sees(/does not serve 58 \(Missing\)/);
  await user.tap('Drop and split');
  await user.byId('U1.IR80').waitFor();
  await user.seesIn('U1.IR60', 'Total power');
  assert.equal(await user.text('Missing').count(), 0);
});

check('a search ends when its screen is left', null, async (user, { tcp, port }) => {
  const device = new FussyDevice({ ...SDM630, atHoles: 'silence' });
  tcp.deviceAt = () => device;
  await user.addTcp('Meter', port);
  await user.tap('Explore the device');
  await user.sees(/no SunSpec/);
  await user.tap('Find registers');
  await user.sees('Readable spans: 1');
  assert.equal(tcp.openCount, 1);
  await user.back();
  for (let waits = 0; waits < 100 && tcp.openCount > 0; waits++) await user.page.waitForTimeout(100);
  assert.equal(tcp.openCount, 0);
});
