import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { launchBrowser } from '../tools/preview/browser';
import { buildPreview, servePreview } from '../tools/preview/server';
import { User } from '../tools/preview/user';
import { startSimulator } from '../tools/simulator/server';

let preview;
let browser;
before(async () => {
  preview = await servePreview(await buildPreview('e2e'), 0);
  browser = await launchBrowser();
});
after(() => Promise.all([browser?.close(), preview?.stop()]));

/** Each check starts from a fresh install. With a block, it starts while polling that block. */
export function check(name, block, steps) {
  test(name, async (t) => {
    const simulator = await startSimulator();
    const user = await User.open(browser, preview.url);
    t.after(() => Promise.all([user.page.close(), simulator.stop()]));
    if (block) {
      await user.addTcp('Meter', simulator.port, block.connection);
      await user.addBlock(block);
      await user.setInterval(200);
      await block.prepare?.(simulator);
      await user.toggle('Polling');
    }
    await steps(user, simulator);
    assert.deepEqual(user.problems, []);
  });
}
