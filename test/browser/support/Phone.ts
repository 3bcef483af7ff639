import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test, type CDPSession, type Page } from '@playwright/test';
import type { PhoneState } from '../../../dev/browser/phoneState';
import type { Signal } from '../../../dev/browser/signal';
import type { Gateway } from '../../../dev/runner/gateway';
import { Finger } from './Finger';

declare const phoneStore: { getState(): PhoneState; setState(change: Partial<PhoneState>): void };

const START_TIMEOUT_MS = 60_000;
const MOST_SHOTS_UNTIL_STILL = 8;

/** One device with the app on it: its own storage, signal and system around the app. */
export class Phone extends Finger {
  constructor(
    page: Page,
    cdp: CDPSession,
    private readonly gateway: Gateway,
  ) {
    super(page, cdp);
  }

  /** Starts the app afresh, at a route or where it was. What it stored stays. */
  async restart(route?: string) {
    await (route ? this.page.goto(route) : this.page.reload());
    await this.page.locator('body[data-ready]').waitFor({ timeout: START_TIMEOUT_MS });
  }

  /** Visible text, excluding inactive screens and sheets that are still animating out. */
  text(text: string | RegExp) {
    const outsideHiddenSheets = this.page.locator(':not([role="dialog"][aria-hidden="true"] *)');
    return this.page.getByText(text).and(outsideHiddenSheets).filter({ visible: true });
  }

  field(label: string | RegExp) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  get notification() {
    return this.page.getByRole('region', { name: 'System notification' });
  }

  get picker() {
    return this.page.locator('dialog.picker');
  }

  pickDay(day: string) {
    return this.pick('Day', day);
  }

  pickTime(clock: string) {
    return this.pick('Time', clock);
  }

  private async pick(label: string, value: string) {
    await this.picker.getByLabel(label, { exact: true }).fill(value);
    await this.tap(this.picker.getByRole('button', { name: 'Done' }));
  }

  state() {
    return this.page.evaluate(() => phoneStore.getState());
  }

  async set(change: Partial<PhoneState>) {
    await this.page.evaluate((fields) => void phoneStore.setState(fields), change);
  }

  /** The last call, message or document that the app handed to the system. */
  async lastHandover() {
    return (await this.state()).handovers.at(-1);
  }

  async setSignal(change: Partial<Signal>) {
    this.gateway.setSignal(change);
    if ('connected' in change) await this.set({ connected: change.connected });
  }

  goOffline() {
    return this.setSignal({ connected: false });
  }

  goOnline() {
    return this.setSignal({ connected: true, losesReplies: false });
  }

  /** Sends the app to the background, or brings it back. */
  setInForeground(inForeground: boolean) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      inForeground ? 'visible' : 'hidden',
    );
  }

  async expectAccessible() {
    await this.stillPicture();
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
      );
    expect(serious, 'serious faults found by axe').toEqual([]);
  }

  /** Saves NAME-light.png and NAME-dark.png in SHOTS_DIR, or else with the test's results. */
  async screenshot(name: string) {
    const folder = process.env.SHOTS_DIR ?? test.info().outputDir;
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.stillPicture(path.join(folder, `${name}-${colorScheme}.png`));
    }
  }

  /** Waits until nothing on the screen moves. */
  async stillPicture(file?: string) {
    let previous: Buffer | undefined;
    for (let shot = 0; shot < MOST_SHOTS_UNTIL_STILL; shot++) {
      const picture = await this.page.screenshot({ path: file, animations: 'disabled' });
      if (previous?.equals(picture)) return;
      previous = picture;
    }
  }
}
