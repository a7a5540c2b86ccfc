import assert from 'node:assert/strict';

import { check } from './check';

const BUSY_BLOCK = { start: 1000, quantity: 125 };

check('a table keeps its place and mounts no more rows under another screen', BUSY_BLOCK, async (user) => {
  const list = user.page.getByTestId('registers');
  await list.evaluate((element) => (element.scrollTop = 3000));
  await user.byId('U1.HR1066').click();
  await user.sees(/^([5-9]|\d\d+) of 300 samples$/);
  assert.ok((await list.getByTestId('value').count()) < 25);
  await user.back();
  await user.seesIn('U1.HR1066', '1066');
  assert.equal(await list.evaluate((element) => element.scrollTop), 3000);
});

check('a sparkline grows with the replies', BUSY_BLOCK, async (user) => {
  const line = await user.byId('U1.HR1000').locator('path').elementHandle();
  await user.page.waitForFunction((path) => path.getAttribute('d').split('L').length > 8, line);
  assert.equal(await user.counter('err'), 0);
});

check('no scroll, however long or short, leaves a blank strip', BUSY_BLOCK, async (user) => {
  const list = await user.page.getByTestId('registers').elementHandle();
  for (const offset of [2000, 2060, 1995, 1930, 5200, 30]) {
    await list.evaluate((element, top) => (element.scrollTop = top), offset);
    await user.page.waitForFunction((element) => {
      const { left, top, bottom } = element.getBoundingClientRect();
      const isRowAt = (y) => document.elementFromPoint(left + 5, y).closest('[data-testid^="U1."]');
      return isRowAt(top + 50) && isRowAt(bottom - 2);
    }, list);
  }
});

check(
  'the stuck heading names the unit of the rows under it',
  { start: 0, quantity: 25 },
  async (user, { tcp }) => {
    await user.tap('Options for Holding registers 0–24, Unit 1');
    await user.pick('Copy to units…');
    await user.fill({ 'To unit IDs': '2-6' });
    await user.tap('Copy');
    await user.seesIn('U2.HR0', '1234');
    await user.seesWhole(user.byId('U2.HR7'));
    await user.seesWhole(user.byId('counters'));

    await user.byId('registers').evaluate((list) => {
      // Phones do not scroll to make up for rows that grow above the top edge.
      list.style.overflowAnchor = 'none';
      list.scrollTop += 5;
    });
    await user.seesIn('stuck heading', 'Unit 2 · FC03');
    // The browser's last scroll event comes late, and must not be what moves the heading.
    const settled = (await user.counter('rx')) + 30;
    while ((await user.counter('rx')) < settled);
    tcp.chooseFault = ({ unitId }) => (unitId === 1 ? 'exception' : null);
    await user.seesIn('stuck heading', 'Unit 1 · FC03');
    await user.byId('registers').evaluate((list) => (list.scrollTop -= 300));
    await user.byId('stuck heading').getByText('Unit 1 · FC03').click();
    await user.seesWhole(user.text('Exception 06 Server device busy'));

    await user.tap('Search');
    await user.fill({ 'Alias or address': '40001' });
    await user.sees('6 rows shown, 144 rows hidden');
    await user.seesWhole(user.byId('U3.HR0'));
  },
);
