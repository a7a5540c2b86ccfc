import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from 'playwright-core';

import { runCommand } from '../node/commandLine';
import { startSimulator } from '../simulator/server';
import { launchBrowser } from './browser';
import { buildPreview, servePreview } from './server';
import { drive, inverter, sixMeters, unknownMeter } from './tours/devices';
import { firstSteps } from './tours/firstSteps';
import { PHONE, SMALL_PHONE, User } from './user';

const TOURS = [firstSteps, drive, sixMeters, inverter, unknownMeter];

interface Look {
  small?: boolean;
  'large-text'?: boolean;
}

async function setFontScale(page: Page, scale: number): Promise<void> {
  await page.evaluate(`previewText.fontScale = ${scale}; visualViewport.dispatchEvent(new Event('resize'))`);
}

/** The scale changes only the layout in a browser, so this doubles every font but those of icons and the app bar. */
function doubleText(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input')) {
      const { fontSize, fontFamily } = getComputedStyle(element);
      const inAppBar = element.getBoundingClientRect().bottom <= 64 && !element.closest('[role="dialog"]');
      if (element.dataset.doubled || inAppBar || fontFamily.includes('material')) continue;
      element.dataset.doubled = 'yes';
      Object.assign(element.style, { fontSize: `${2 * parseFloat(fontSize)}px`, lineHeight: 'normal' });
    }
  });
}

async function shoot(page: Page, look: Look, path: string): Promise<void> {
  if (look['large-text']) await setFontScale(page, 2);
  if (look.small) await page.setViewportSize(SMALL_PHONE);
  await page.waitForTimeout(600);
  if (look['large-text']) await doubleText(page).then(() => page.waitForTimeout(400));
  await page.screenshot({ path });
  await page.evaluate(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[data-doubled]')) {
      delete element.dataset.doubled;
      Object.assign(element.style, { fontSize: '', lineHeight: '' });
    }
  });
  await setFontScale(page, 1);
  await page.setViewportSize(PHONE);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { small: { type: 'boolean' }, 'large-text': { type: 'boolean' } },
  });
  const folder = join(
    '.build/screenshots',
    `${values.small ? 'small' : 'phone'}${values['large-text'] ? '-large-text' : ''}`,
  );
  mkdirSync(folder, { recursive: true });
  const preview = await servePreview(await buildPreview(), 0);
  const browser = await launchBrowser();
  try {
    for (const tour of TOURS) {
      const simulator = await startSimulator();
      const user = await User.open(browser, preview.url);
      await tour(user, simulator, (name) => shoot(user.page, values, join(folder, `${name}.png`))).finally(
        simulator.stop,
      );
      await user.page.close();
      for (const problem of user.problems) console.log(problem);
    }
    console.log(`Screenshots are in ${folder}`);
  } finally {
    await Promise.all([browser.close(), preview.stop()]);
  }
}

runCommand(main);
