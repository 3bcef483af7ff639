import type { CDPSession, Locator, Page } from '@playwright/test';
import { waitForSheet } from './waitForSheet';

export interface Point {
  x: number;
  y: number;
}
export type Target = Locator | Point;

/** Longer than any long press in the app. */
const HOLD_MS = 650;
/** Far enough to rule out a tap or a hold. */
const FIRST_MOVE = 20;
const MOVE_STEPS = 10;

/** Real touches, sent through the browser's input pipeline. */
export class Finger {
  /** How often the finger has come down. */
  taps = 0;
  private at: Point = { x: 0, y: 0 };

  constructor(
    readonly page: Page,
    readonly cdp: CDPSession,
  ) {}

  /** A name stands for the button with exactly that name. */
  async tap(target: Target | string | RegExp) {
    this.taps++;
    if (typeof target === 'string' || target instanceof RegExp) target = this.button(target);
    if ('x' in target) return this.page.touchscreen.tap(target.x, target.y);
    await waitForSheet(target);
    await target.tap();
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async hold(target: Target) {
    await this.lift(target);
    await this.release();
  }

  async drag(from: Target, to: Target) {
    await this.lift(from);
    await this.moveTo(to);
    await this.release();
  }

  async swipe(from: Target, by: Partial<Point>) {
    if (!('x' in from)) await from.scrollIntoViewIfNeeded();
    await this.brush(from, by);
    // Let go in motion, the page would fling, and the next tap would only stop that.
    await this.rest();
    await this.release();
  }

  async touch(target: Target) {
    this.taps++;
    if (!('x' in target)) await target.scrollIntoViewIfNeeded();
    await this.send('touchStart', await centreOf(target));
  }

  /** Comes down already moving, so that a slow machine cannot make a hold of it, and stays down. */
  async brush(from: Target, { x = 0, y = 0 }: Partial<Point>) {
    this.taps++;
    const start = await centreOf(from);
    const lead = Math.min(1, FIRST_MOVE / Math.hypot(x, y));
    const first = { x: start.x + x * lead, y: start.y + y * lead };
    await Promise.all([this.send('touchStart', start), this.send('touchMove', first)]);
    await this.moveBy({ x: x * (1 - lead), y: y * (1 - lead) });
  }

  async lift(target: Target) {
    await this.touch(target);
    await this.rest();
  }

  /** Stays for a long press. The page's own timer keeps it in step with the app's. */
  async rest() {
    await this.page.evaluate((ms) => new Promise((done) => setTimeout(done, ms)), HOLD_MS);
  }

  async moveTo(target: Target) {
    const { x, y } = await centreOf(target);
    await this.moveBy({ x: x - this.at.x, y: y - this.at.y });
  }

  async moveBy({ x = 0, y = 0 }: Partial<Point>) {
    const start = this.at;
    for (let step = 1; step <= MOVE_STEPS; step++) {
      const share = step / MOVE_STEPS;
      await this.send('touchMove', { x: start.x + x * share, y: start.y + y * share });
    }
  }

  release() {
    return this.send('touchEnd');
  }

  private async send(type: 'touchStart' | 'touchMove' | 'touchEnd', point?: Point) {
    this.at = point ?? this.at;
    await this.cdp.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

export async function centreOf(target: Target): Promise<Point> {
  if ('x' in target) return target;
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
