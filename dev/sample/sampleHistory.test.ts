import {
  RowStore,
  addDays,
  businessFileSchema,
  clashOf,
  dayAt,
  followUpOf,
  followUpStages,
  paymentMethods,
  setupChanges,
  toInstant,
  visibleChanges,
} from '@hourwell/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { SAMPLE_KEY, readBusinessFile } from './businessFile';
import { testLogins } from './logins';
import { SAMPLE_ZONE, sampleHistory } from './sampleHistory';

const defined = setupChanges(new RowStore(), businessFileSchema.parse(readBusinessFile()));
const setup = { ...defined, business: defined.businesses[0] };
const [maya, jonas, noor] = ['maya', 'jonas', 'noor'].map((key) =>
  setup.practitioners.find((practitioner) => practitioner.key === key),
);
const kindsOf = (values) => [...new Set(values)].filter(Boolean).sort();

it('has a test login for each account in the business file', () => {
  const accounts = setup.practitioners.map(({ key, name, email }) => [key, { name, email }]);
  expect(testLogins).toMatchObject(Object.fromEntries(accounts));
  expect(setup.business.key).toBe(SAMPLE_KEY);
});

describe.each([
  ['on a Thursday at noon', '2027-01-07T11:00:00Z'],
  ['early on the Sunday when the clocks go forward', '2027-03-28T04:00:00Z'],
])('the sample clinic loaded %s', (_, instant) => {
  const now = Date.parse(instant);
  const today = dayAt(now, SAMPLE_ZONE);
  const rows = new RowStore();
  let history;
  let hers;

  beforeAll(() => {
    history = sampleHistory(setup, now);
    rows.merge(defined);
    rows.merge(history);
    hers = visibleChanges(rows, maya, history);
  }, 60_000);

  it('gives the main login a full day at her first branch', () => {
    const sessions = hers.appointments.filter(
      ({ day, branchId, status }) =>
        day === today && branchId === maya.branchIds[0] && status !== 'cancelled',
    );
    expect(sessions.length).toBeGreaterThanOrEqual(4);
  });

  it('reaches a year back and weeks ahead, with nothing done in the future or in closed time', () => {
    const days = kindsOf(hers.appointments.map(({ day }) => day));
    expect(days[0] < addDays(today, -365) && days.at(-1) > addDays(today, 35)).toBe(true);
    expect(history.appointments.filter(({ updatedAt }) => updatedAt > toInstant(now))).toEqual([]);
    expect(history.appointments.filter((session) => clashOf(rows, session))).toEqual([]);
  });

  it('shows her every ending, step, invoice status and payment method', () => {
    const steps = hers.appointments.flatMap((session) => session.history);
    expect(kindsOf(hers.appointments.map(({ ending }) => ending))).toHaveLength(5);
    expect(kindsOf(steps.map(({ action }) => action))).toHaveLength(14);
    expect(kindsOf(hers.invoices.map(({ status }) => status))).toEqual([
      'paid',
      'partial',
      'unpaid',
      'void',
    ]);
    expect(kindsOf(hers.payments.map(({ method }) => method))).toEqual(kindsOf(paymentMethods));
  });

  it('leaves her a handful of each thing to follow up, and few unread notifications', () => {
    const stages = hers.appointments
      .map((session) => followUpOf(rows, session, now))
      .filter(Boolean);
    const requests = hers.appointments.filter(({ status }) => status === 'pending');
    expect(kindsOf(stages)).toEqual(kindsOf(followUpStages));
    expect(stages.length).toBeLessThan(35);
    expect(requests.map(({ day }) => day < today).sort()).toEqual([false, false, false, true]);
    expect(hers.notifications.filter(({ readAt }) => !readAt).length).toBeLessThan(7);
  });

  it('has a package in use and a special price that ends soon', () => {
    expect(
      hers.packages.some(
        ({ usedSessions: used, totalSessions }) => used > 0 && used < totalSessions,
      ),
    ).toBe(true);
    expect(hers.specialPrices.map(({ endDate }) => endDate)).toContain(addDays(today, 9));
  });

  it("shows one branch's manager Busy rows, and the new colleague nothing of her own", () => {
    expect(visibleChanges(rows, jonas, history).busy.length).toBeGreaterThan(0);
    expect(Object.keys(visibleChanges(rows, noor, history))).toEqual(['practitioners']);
  });
});
