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
      return isRowAt(top + 40) && isRowAt(bottom - 2);
    }, list);
  }
});
