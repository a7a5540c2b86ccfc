import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from 'playwright-core';

import { runCommand } from '../node/commandLine';
import { type Simulator, startSimulator } from '../simulator/server';
import { launchBrowser } from './browser';
import { buildPreview, servePreview } from './server';
import { PHONE, SMALL_PHONE, User } from './user';

type Shoot = (name: string) => Promise<void>;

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

async function setUpMeter(user: User, { port, tcp }: Simulator, shoot: Shoot): Promise<void> {
  await shoot('connections-empty');
  await user.tap('Add TCP');
  await user.fill({ Name: 'Main meter', Host: '127.0.0.1', Port: 70000 });
  await user.tap('Advanced');
  await user.tap('Save');
  await shoot('connection-editor');
  await user.fill({ Port: port });
  await user.save();
  await user.text('Main meter').click();
  await shoot('poll-table-empty');
  await user.tap('Add block');
  await user.fill({ 'Start address': 40001 });
  await shoot('block-editor');
  await user.fill({ 'Start address': 9, Quantity: 13 });
  await user.save();
  tcp.device.holding.set([0x8000, 0, 0, 0, 0x1a2b], 16);
  await user.editRegister('U1.HR9', { Alias: 'Current limit', Unit: 'A', Formula: 'x/10' });
  await user.editRegister('U1.HR10', { Alias: 'Voltage L1', Unit: 'V', Formula: 'x/10' });
  await user.editRegister('U1.HR11', { Alias: 'Current L1', Unit: 'A', Formula: 'x/100' });
  await user.editRegister('U1.HR12', { Alias: 'Frequency', Unit: 'Hz' }, '32-bit float ABCD');
  await user.editRegister('U1.HR14', { Alias: 'Energy', Unit: 'Wh' }, '32-bit unsigned ABCD');
  await user.editRegister('U1.HR16', { Alias: 'Lifetime counter' }, '64-bit signed ABCDEFGH');
  await user.editRegister('U1.HR20', { Alias: 'Status word' }, '16-bit hex');
  await user.addBlock({ start: 0, quantity: 2, code: 'FC01 Coils' });
  await user.scrollToTop();
  await user.setInterval(100);
}

async function pollAndWrite(user: User, { tcp }: Simulator, shoot: Shoot): Promise<void> {
  await user.tap('Export log');
  await shoot('logs-empty');
  await user.back();
  await user.toggle('Polling');
  await user.tap('Start logging');
  await user.seesIn('rx', /RX \d{3}/);
  await shoot('poll-table');
  await user.byId('U1.HR10').click();
  await shoot('register-detail');
  await user.byId('Display mode list').click();
  await shoot('display-modes');
  await user.page
    .getByRole('dialog')
    .getByText(/^As the block/)
    .click();
  await user.back();
  await user.longPress(user.byId('U1.HR20'));
  await shoot('write-hex');
  await user.tap('Cancel');
  await user.scrollToTop();
  await user.longPress(user.byId('U1.HR9'));
  await user.fill({ Value: '120,55' });
  await shoot('write-entry');
  await user.tap('Review');
  await shoot('write-confirmation');
  await user.tap('Confirm write');
  await user.sees('Device holds');
  await shoot('write-result');
  await user.tap('Close');
  await user.text('Write done').waitFor({ state: 'hidden' });
  tcp.chooseFault = () => 'exception';
  await user.sees(/Server device busy/);
  await shoot('poll-table-failing');
  await user.byId('counters').click();
  await shoot('diagnostics');
  await user.back();
  tcp.chooseFault = () => null;
  await user.tap('Export log');
  await shoot('logs');
  await user.back();
  await user.page.evaluate("previewNetwork.change({ route: 'cellular', wifi: null })");
  await user.sees('Try anyway');
  await shoot('poll-table-offline');
  await user.page.evaluate("previewNetwork.change({ route: 'wifi', wifi: '127.0.0.1' })");
  await user.text(/Logging resumed/).click();
  await user.back();
}

async function scan(user: User, { port }: Simulator, shoot: Shoot): Promise<void> {
  await user.tap('TCP Scan');
  await shoot('tcp-scan-empty');
  await user.fill({ Ports: port });
  await user.toggle('Scan');
  await user.sees(/^Finished/);
  await shoot('tcp-scan');
  await user.back();
  await user.tap('RTU Scan');
  await user.fill({ 'Baud rates': '19200', 'ID range': '6-200' });
  await user.toggle('Scan');
  await user.sees('Found: 1');
  await user.page.evaluate('previewUsb.unplug()');
  await shoot('rtu-scan');
  await user.text('ID 7, 19200 baud').click();
  await user.fill({ Name: 'Pump drive' });
  await shoot('rtu-editor');
  await user.save();
  await user.back();
  await shoot('connections');
  await user.longPress(user.text('Main meter'));
  await shoot('connection-menu');
  await user.pick('Delete');
  await shoot('delete-question');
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
  const simulator = await startSimulator();
  const browser = await launchBrowser();
  try {
    const user = await User.open(browser, preview.url);
    const shoot: Shoot = async (name) => {
      if (values['large-text']) await setFontScale(user.page, 2);
      if (values.small) await user.page.setViewportSize(SMALL_PHONE);
      await user.page.waitForTimeout(600);
      if (values['large-text']) await doubleText(user.page).then(() => user.page.waitForTimeout(400));
      await user.page.screenshot({ path: join(folder, `${name}.png`) });
      await user.page.evaluate(() => {
        for (const element of document.querySelectorAll<HTMLElement>('[data-doubled]')) {
          delete element.dataset.doubled;
          Object.assign(element.style, { fontSize: '', lineHeight: '' });
        }
      });
      await setFontScale(user.page, 1);
      await user.page.setViewportSize(PHONE);
    };
    for (const tour of [setUpMeter, pollAndWrite, scan]) await tour(user, simulator, shoot);
    console.log([`Screenshots are in ${folder}`, ...user.problems].join('\n'));
  } finally {
    await Promise.all([browser.close(), simulator.stop(), preview.stop()]);
  }
}

runCommand(main);
