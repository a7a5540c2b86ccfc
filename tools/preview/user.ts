import type { Browser, Locator, Page } from 'playwright-core';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
const LONG_PRESS_MS = 700;

export interface BlockFields {
  start: number;
  quantity: number;
  code?: string;
  mode?: string;
}

/** Works the preview as a person would, for the browser tests, the benchmarks and the screenshots. */
export class User {
  /** Uncaught errors, and requests that left the preview's origin. */
  readonly problems: string[] = [];
  /** Taps that a person would make, and that the page does not get: into a field, or on a file. */
  private unseenTaps = 0;

  private constructor(readonly page: Page) {}

  /** Starts from an empty install. */
  static async open(browser: Browser, url: string, viewport: typeof PHONE = PHONE): Promise<User> {
    const user = new User(await browser.newPage({ viewport }));
    const { page, problems } = user;
    page.setDefaultTimeout(20_000);
    page.on('pageerror', (error) => problems.push(String(error)));
    page.on('request', (request) => {
      if (
        !request
          .url()
          .replace(/^blob:/, '')
          .startsWith(url) &&
        !request.url().startsWith('data:')
      )
        problems.push(request.url());
    });
    // The tools' compiler wraps named functions in this helper, also those that run in the page.
    await page.addInitScript('window.__name = (fn) => fn');
    await page.addInitScript("window.presses = 0; addEventListener('pointerdown', () => presses++, true)");
    await page.goto(url);
    await user.sees('No connections yet');
    return user;
  }

  /** A long press counts as one tap. Scrolling and typing count as none. */
  async countTaps(job: () => Promise<unknown>): Promise<number> {
    const taps = async (): Promise<number> => (await this.page.evaluate<number>('presses')) + this.unseenTaps;
    const before = await taps();
    await job();
    return (await taps()) - before;
  }

  /** Screens lower in the stack stay in the page, hidden. The last match is the topmost dialog's. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  field(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true }).last();
  }

  byId(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true }).last();
  }

  sees(text: string | RegExp): Promise<void> {
    return this.text(text).waitFor();
  }

  seesIn(testId: string, text: string | RegExp): Promise<void> {
    return this.byId(testId).getByText(text, { exact: true }).first().waitFor();
  }

  /** Waits until it is scrolled into view with nothing over it, which `sees` does not ask for. */
  async seesWhole(target: Locator): Promise<void> {
    await this.page.waitForFunction(
      (element) => {
        const { left, width, top, bottom } = element!.getBoundingClientRect();
        return [top + 1, bottom - 1].every((y) =>
          element!.contains(document.elementFromPoint(left + width / 2, y)),
        );
      },
      await target.elementHandle(),
    );
  }

  /** The second tap goes to the same spot, whatever is there by then. */
  async doubleTap(target: Locator): Promise<void> {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await this.page.mouse.dblclick(x + width / 2, y + height / 2);
  }

  tap(name: string | RegExp): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).last().click();
  }

  pick(menuItem: string): Promise<void> {
    return this.page.getByRole('menuitem', { name: menuItem }).click();
  }

  toggle(name: string): Promise<void> {
    return this.page.getByRole('switch', { name, exact: true }).click();
  }

  longPress(target: Locator): Promise<void> {
    return target.click({ delay: LONG_PRESS_MS });
  }

  back(): Promise<void> {
    return this.page.getByLabel(/back$/i).filter({ visible: true }).last().click();
  }

  async scrollToTop(): Promise<void> {
    await this.byId('registers').evaluate((list) => (list.scrollTop = 0));
  }

  async fill(fields: Record<string, string | number>): Promise<void> {
    for (const [label, value] of Object.entries(fields)) {
      const field = this.field(label);
      if (await field.evaluate((element) => element !== document.activeElement)) this.unseenTaps++;
      await field.fill(String(value));
    }
  }

  /** Taps a button that opens the system's file picker, and picks a file there. */
  async pickFile(button: string, name: string, contents: string | Uint8Array): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
    this.unseenTaps++;
  }

  async choose(label: string, choice: string): Promise<void> {
    await this.byId(`${label} list`).click();
    await this.page.getByRole('dialog').getByText(choice, { exact: true }).click();
    await this.page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  async counter(name: 'tx' | 'rx' | 'err'): Promise<number> {
    return Number((await this.byId(name).innerText()).split(' ')[1]);
  }

  /** Ends in the new connection's Poll Table. */
  async addTcp(name: string, port: number, fields: Record<string, string | number> = {}): Promise<void> {
    await this.tap('Add TCP');
    await this.fill({ Name: name, Host: '127.0.0.1', Port: port, ...fields });
    await this.tap('Save');
    await this.text(name).click();
  }

  async addBlock({ start, quantity, code, mode }: BlockFields): Promise<void> {
    await this.tap('Add block');
    if (code) await this.choose('Function code', code);
    if (mode) await this.choose('Display mode', mode);
    await this.fill({ 'Start address': start, Quantity: quantity });
    await this.save();
  }

  async save(): Promise<void> {
    await this.tap('Save');
    await this.page.getByRole('button', { name: 'Save', exact: true }).waitFor({ state: 'hidden' });
  }

  async setInterval(ms: number): Promise<void> {
    await this.tap(/^Poll interval/);
    await this.fill({ 'Poll interval': ms });
    await this.save();
  }

  async editRegister(key: string, fields: Record<string, string>, mode?: string): Promise<void> {
    await this.byId(key).click();
    await this.fill(fields);
    if (mode) await this.choose('Display mode', mode);
    await this.save();
  }

  /** Stops at the confirmation. */
  async reviewWrite(key: string, value: string): Promise<void> {
    await this.longPress(this.byId(key));
    await this.fill({ Value: value });
    await this.tap('Review');
  }
}
