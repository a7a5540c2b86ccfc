// Redraws the PNGs in src/assets: `npx tsx tools/commands/icons/render.ts`. CHROMIUM names another browser binary.
import path from 'node:path';
import { chromium } from 'playwright-core';

import { ARTWORKS } from './artwork';

const ASSETS = path.resolve(__dirname, '../../../src/assets');

async function render(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium' });
  try {
    const page = await browser.newPage();
    for (const { file, pixels, svg } of ARTWORKS) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
      await page.screenshot({ path: path.join(ASSETS, file), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void render();
