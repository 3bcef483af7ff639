import type { Locator } from '@playwright/test';
import { expect, type Phone } from '../support';

export const card = ({ page }: Phone, name: string | RegExp) => page.getByRole('region', { name });
export const pie = ({ page }: Phone) => page.getByRole('img', { name: /^Pie chart/ });
export const line = ({ page }: Phone) => page.getByRole('slider', { name: /^Line chart/ });

export function choose(phone: Phone, name: string) {
  return phone.tap(phone.page.getByRole('radio', { name, exact: true }));
}

export async function pickDays(phone: Phone, from: string, to: string) {
  await choose(phone, 'Custom');
  await phone.tap(/^First day/);
  await phone.pickDay(from);
  await phone.tap(/^Last day/);
  await phone.pickDay(to);
}

export function labelsOf(controls: Locator) {
  return controls.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
}

/** The first amount in the text, in hundredths. */
export function amountIn(text: string) {
  return Math.round(Number(/€([\d,]*\d(\.\d\d)?)/.exec(text)[1].replaceAll(',', '')) * 100);
}

/** Each drawn slice's colour, and how many of a circle's 360 degrees Chromium finds inside it. */
export function slicesIn(chart: Locator) {
  return chart.locator('path').evaluateAll((paths: SVGPathElement[]) =>
    paths.map((path) => {
      const angles = Array.from({ length: 360 }, (_, degree) => ((degree + 0.5) * Math.PI) / 180);
      const inside = angles.filter((angle) =>
        path.isPointInFill(new DOMPoint(45 * Math.sin(angle), -45 * Math.cos(angle))),
      );
      return [path.getAttribute('fill'), inside.length];
    }),
  );
}

/** The drawn line read back against its own grid lines, with `top` as the highest one's value. */
export function readLine(chart: Locator, top: number) {
  return chart.evaluate((root, highest) => {
    const grid = [...root.querySelectorAll('line')].map(({ y1 }) => y1.baseVal.value);
    const valueAt = (y) => Math.round((highest * (grid[0] - y)) / (grid[0] - grid.at(-1)));
    const along = (selector) =>
      [...(root.querySelector(selector)?.getAttribute('d') ?? '').matchAll(/ ([\d.]+)/g)].map(
        ([, y]) => valueAt(y),
      );
    // The last circle marks the selected week.
    const dots = [...root.querySelectorAll('circle')].slice(0, -1);
    return {
      axis: [...root.querySelectorAll('text')]
        .slice(0, grid.length)
        .map(({ textContent }) => textContent),
      dots: dots.map(({ cy }) => valueAt(cy.baseVal.value)),
      hollow: dots.map((dot) => dot.getAttribute('fill') !== dot.getAttribute('stroke')),
      solid: along('path[stroke-linecap]'),
      dashed: along('path[stroke-dasharray]'),
    };
  }, top);
}

/** Scrolls a long list to its end, and gives the label of every row that went by. */
export async function scrollThrough(rows: Locator, count: number) {
  const seen = new Set<string>();
  async function scrollOn() {
    const labels = await rows.evaluateAll((all) => {
      const lowest = all.toSorted(
        (a, b) => b.getBoundingClientRect().top - a.getBoundingClientRect().top,
      )[0];
      const shown = all.map(({ ariaLabel }) => ariaLabel);
      lowest?.scrollIntoView();
      return shown;
    });
    for (const label of labels) seen.add(label);
    return seen.size;
  }
  await expect.poll(scrollOn, { intervals: [50], timeout: 90_000 }).toBe(count);
  return [...seen];
}
