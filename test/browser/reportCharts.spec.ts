import { lightPalette } from '../../src/theme/palette';
import { arrangeDecember, arrangeFiveYears, thirtyServices } from './reports/histories';
import {
  amountIn,
  card,
  choose,
  labelsOf,
  line,
  pickDays,
  pie,
  readLine,
  slicesIn,
} from './reports/screen';
import { centreOf, expect, test } from './support';

const { completed, cancelled, noShow } = lightPalette.status;

test('the drawn pie, bars and line match their numbers, and each leads to its rows', async ({
  clinic,
  open,
}) => {
  await arrangeDecember(clinic);
  const phone = await open(clinic.me, '/reports');
  await phone.tap('Previous period');

  await expect
    .poll(() => slicesIn(pie(phone)))
    .toEqual([
      [completed.mark, 200],
      [cancelled.mark, 120],
      [noShow.mark, 40],
    ]);
  expect(await labelsOf(card(phone, 'Appointments by status').getByRole('button'))).toEqual([
    'Appointments, 9',
    'Completed, 5, 56%',
    'Cancelled, 3, 33%',
    'No-show, 1, 11%',
  ]);
  const { x, y } = await centreOf(pie(phone));
  await phone.tap({ x: x - 40, y });
  await expect(phone.button('Cancelled, By client, 1')).toBeVisible();
  expect((await slicesIn(pie(phone))).map(([, degrees]) => degrees)).toEqual([200, 40, 80, 40]);
  await phone.expectAccessible();
  await phone.tap({ x: x - 40, y });
  await expect(phone.button(/^Ayla Demir.*Cancelled · By practice$/)).toHaveCount(2);
  await phone.tap('Back to Reports');

  const bars = card(phone, 'Revenue by service');
  expect(await labelsOf(bars.getByRole('button'))).toEqual([
    'Total, Earned, €3,000',
    'Individual therapy, €2,000',
    'Couples therapy, €1,000',
  ]);
  const [longest, half] = await bars
    .locator('rect')
    .evaluateAll((all) => all.map((bar) => bar.getBoundingClientRect().width));
  expect(half / longest).toBeCloseTo(0.5);
  expect(longest).toBeCloseTo((await line(phone).boundingBox()).width);
  await phone.tap('Individual therapy, €2,000');
  await expect
    .poll(async () => (await labelsOf(phone.button(/^Ayla Demir/))).map(amountIn))
    .toEqual([60000, 70000, 70000]);
  await phone.tap('Back to Reports');

  expect(await readLine(line(phone), 2000)).toEqual({
    axis: ['€0', '€500', '€1k', '€1.5k', '€2k'],
    dots: [700, 1700, 0, 600, 0],
    solid: [700, 1700, 0, 600, 0],
    hollow: [true, false, false, false, true],
    dashed: [0, 1000, 0, 0, 0],
  });
  const dot = (week) => line(phone).locator('circle').nth(week);
  const expectReading = (text) => expect(line(phone)).toHaveAttribute('aria-valuetext', text);
  await line(phone).scrollIntoViewIfNeeded();
  await phone.touch(dot(0));
  await phone.moveTo(dot(2));
  await expectReading(/^14–20 Dec 2026, Full week, €0,/);
  // A release in motion starts a fling, and Chromium suppresses the tap that follows one.
  await phone.rest();
  await phone.release();
  await expect(phone.text('3 days of leave · 3 cancellations · 1 no-show')).toBeVisible();
  await phone.tap('Previous week');
  await expectReading(/^7–13 Dec 2026, Full week, €1,700, €1,000 in 7–13 Nov/);
  await phone.tap(await centreOf(dot(1)));
  await expect(phone.text('7–13 Dec 2026 · 2 payments')).toBeVisible();
  await expect(phone.text('€1,700.00')).toBeVisible();
  await phone.expectAccessible();
});

test('no data gives empty states and dashes, and a first session quietly draws a full circle and one dot', async ({
  clinic,
  open,
}) => {
  const phone = await open(clinic.me, '/reports');
  await choose(phone, 'Week');
  await expect(phone.text('Owed on 10 Jan 2027')).toBeVisible();
  await expect(phone.text(/^No appointments on these days/)).toBeVisible();
  await expect(phone.text(/^No payments on these days/)).toHaveCount(2);
  await expect(phone.button('Attendance, –, nothing to compare')).toBeVisible();

  const session = await clinic.complete(
    await clinic.book(await clinic.addClient('Ayla Demir'), '10:00'),
  );
  await clinic.pay(await clinic.invoice([session]), 69999);
  await expect(phone.button('Earned, €699.99, nothing to compare')).toContainText('–');
  await expect(phone.button(/^Outstanding, €0.01/)).toBeVisible();
  expect(await slicesIn(pie(phone))).toEqual([[completed.mark, 360]]);
  expect(await readLine(line(phone), 800)).toMatchObject({
    dots: [700],
    hollow: [true],
    solid: [],
  });
});

for (const [reducedMotion, grows] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`a bar ${grows ? 'grows into place' : 'is whole at once with reduced motion'}`, async ({
    clinic,
    open,
  }) => {
    const session = await clinic.complete(
      await clinic.book(await clinic.addClient('Ayla Demir'), '10:00'),
    );
    await clinic.invoice([session]);
    const phone = await open(clinic.me, '/reports', { reducedMotion });
    const bars = card(phone, 'Revenue by service');
    const widths = await bars.evaluateHandle((root) => {
      const seen = [];
      const note = () =>
        root
          .querySelectorAll('rect')
          .forEach((bar) => seen.push(bar.getBoundingClientRect().width));
      new MutationObserver(note).observe(root, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      return seen;
    });
    await choose(phone, 'Billed');
    await expect.poll(async () => (await widths.jsonValue()).at(-1)).toBeGreaterThan(300);
    expect((await widths.jsonValue())[0] < 300).toBe(grows);
  });
}

test.describe('on a small phone', () => {
  test.use({ settings: { services: thirtyServices } });

  test('the charts hold thirty services, long names, millions and five years, which is the limit', async ({
    clinic,
    open,
    server,
  }) => {
    const { payments } = await arrangeFiveYears(server, clinic);
    const phone = await open(clinic.me, '/reports', { viewport: { width: 320, height: 640 } });
    await pickDays(phone, '2022-01-01', '2027-01-01');
    await expect(
      phone.text('A report covers at most 5 years. End it by 31 Dec 2026.'),
    ).toBeVisible();
    await expect(phone.button('Show these days')).toBeDisabled();
    await phone.tap(/^Last day/);
    await phone.pickDay('2026-12-31');
    await phone.tap('Show these days');
    await phone.tap(/^24 more/);

    const [total, ...bars] = (
      await labelsOf(card(phone, 'Revenue by service').getByRole('button', { name: /€/ }))
    ).map(amountIn);
    expect(bars).toHaveLength(30);
    expect(total).toBe(payments.reduce((sum, { amount }) => sum + amount, 0));
    expect(total).toBe(bars.reduce((sum, amount) => sum + amount));
    const drawn = await readLine(line(phone), 800_000);
    expect([drawn.solid.length, drawn.axis.at(-1)]).toEqual([262, '€800k']);

    const misfits = await card(phone, /./).evaluateAll((cards) =>
      cards.flatMap((root) => {
        const edges = root.getBoundingClientRect();
        return [...root.querySelectorAll('*')]
          .filter((part) => {
            const { left, right, width } = part.getBoundingClientRect();
            const sticksOut = width > 0 && (left < edges.left || right > edges.right);
            return sticksOut || part.getAttribute('d')?.includes('NaN');
          })
          .map(({ outerHTML }) => outerHTML.slice(0, 200));
      }),
    );
    expect(misfits).toEqual([]);
  });
});
