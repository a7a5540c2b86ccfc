import assert from 'node:assert/strict';

import { SMALL_PHONE } from '../tools/preview/user';
import { check } from './check';

const ONE = { start: 0, quantity: 1 };
const SIX = { start: 1000, quantity: 6 };

function checkSmall(name, block, steps) {
  check(`on a small phone, ${name}`, block, async (user, simulator) => {
    await user.page.setViewportSize(SMALL_PHONE);
    await steps(user, simulator);
  });
}

check('a double tap on a toggle does not undo itself', ONE, async (user) => {
  await user.seesIn('U1.HR0', '1234');
  await user.doubleTap(user.text('Start logging'));
  await user.sees(/^Logging: ([4-9]|\d\d+) rows/);
  await user.doubleTap(user.page.getByRole('switch'));
  await user.seesIn('U1.HR0', 'not live');
});

check('a second tap reaches neither the next screen nor a list of choices', ONE, async (user) => {
  await user.tap('Add block');
  await user.doubleTap(user.byId('Display mode list'));
  await user.doubleTap(user.page.getByRole('dialog').getByText('16-bit hex'));
  await user.fill({ 'Start address': 1000 });
  await user.doubleTap(user.text('Save'));
  await user.seesIn('U1.HR1000', /^0x/);
  await user.sees('Start logging');

  await user.doubleTap(user.page.getByLabel('Options for Holding register 1000, Unit 1'));
  await user.pick('Move up');
});

check('a double tap in a field selects a word', null, async (user) => {
  await user.tap('Add TCP');
  await user.doubleTap(user.field('Port'));
  await user.page.keyboard.type('1502');
  assert.equal(await user.field('Port').inputValue(), '1502');
});

checkSmall('each refused Save scrolls to the first error', null, async (user) => {
  await user.tap('Add RTU');
  await user.tap('Advanced');
  await user.fill({ 'Baud rate': 1, 'Gap between requests': 50000 });
  await user.tap('Save');
  await user.seesWhole(user.page.getByRole('alert').first());
  await user.fill({ 'Baud rate': 9600 });
  await user.tap('Save');
  await user.seesWhole(user.page.getByRole('alert'));
});

checkSmall('Review scrolls to the first error', SIX, async (user) => {
  await user.longPress(user.byId('U1.HR1000'));
  for (let address = 1001; address < 1006; address++) {
    await user.tap('Next register');
    await user.fill({ [`Value at ${address}`]: 1 });
  }
  await user.tap('Review');
  await user.seesWhole(user.page.getByRole('dialog').getByRole('alert'));
});

check('a refused scan scrolls to an error in the room above a keyboard', null, async (user) => {
  await user.tap('TCP Scan');
  await user.fill({ Subnet: '127.0.0.1/32', Timeout: 1 });
  await user.page.setViewportSize({ ...SMALL_PHONE, height: 300 });
  await user.toggle('Scan');
  await user.seesWhole(user.page.getByRole('alert'));
});

checkSmall('the list of modes shows eight at once', ONE, async (user) => {
  await user.tap('Add block');
  await user.byId('Display mode list').click();
  const choices = user.page.getByRole('dialog').getByText(/-bit /);
  await user.seesWhole(choices.first());
  await user.seesWhole(choices.nth(7));
});

checkSmall('a new or moved block comes into view', { start: 1000, quantity: 60 }, async (user) => {
  await user.addBlock(ONE);
  await user.seesWhole(user.byId('U1.HR0').getByTestId('value'));
  for (const move of ['Move up', 'Move down']) {
    await user.tap('Options for Holding register 0, Unit 1');
    await user.pick(move);
    await user.sees(move === 'Move up' ? '1001' : '1058');
    await user.seesWhole(user.text('Holding register 0'));
  }
});

checkSmall('a toast leaves a tall sheet uncovered, and its buttons in place', SIX, async (user) => {
  await user.toggle('Polling');
  await user.longPress(user.byId('U1.HR1000'));
  for (let added = 0; added < 3; added++) await user.tap('Next register');
  const before = await user.text('Review').boundingBox();
  // Stands for any message that comes while the sheet is open.
  await user.text('Start logging').dispatchEvent('click');
  // Hovering waits until the toast has slid in.
  await user.text(/^Start polling first/).hover();
  const toast = await user.text(/^Start polling first/).boundingBox();
  const sheet = await user.page.getByRole('dialog').boundingBox();
  assert.ok(toast.y + toast.height < sheet.y);
  assert.deepEqual(await user.text('Review').boundingBox(), before);
});

checkSmall('a long name keeps its end, and the baud list is whole', null, async (user) => {
  const isCut = (target) =>
    target.evaluate((it) => it.scrollHeight > it.clientHeight || it.scrollWidth > it.clientWidth);
  await user.tap('Add TCP');
  await user.fill({ Name: `${'Main switchgear room '.repeat(8)}meter 17`, Host: '127.0.0.1' });
  await user.save();
  assert.equal(await isCut(user.text(/^Main.*….*meter 17$/)), false);
  await user.tap('RTU Scan');
  assert.equal(await isCut(user.field('Baud rates')), false);
});
