import { addDays, asSeen } from '@hourwell/core';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { verdictOf } from './support/caller';
import { at, makeClinic, signIn } from './support/clinic';
import { serveForTests } from './support/server';

const server = serveForTests();

const leadsTo = {
  pending: { accept: 'scheduled', decline: 'cancelled', move: 'pending' },
  scheduled: {
    move: 'scheduled',
    complete: 'completed',
    noShow: 'noShow',
    lateCancel: 'noShow',
    cancel: 'cancelled',
  },
  completed: { invoice: 'completed', reopen: 'scheduled' },
  noShow: { billNoShow: 'noShow', waive: 'noShow', reopen: 'scheduled' },
  cancelled: { reopen: 'scheduled' },
};

const actions = {
  accept: ({ id }) => ['accept', { id }],
  decline: ({ id }) => ['decline', { id, reason: 'Fully booked' }],
  move: ({ id, day }) => ['move', { id, start: at(`${day} 15:00`) }],
  complete: ({ id }) => ['complete', { id }],
  noShow: ({ id }) => ['noShow', { id }],
  lateCancel: ({ id }) => ['cancel', { id, by: 'client', late: true }],
  cancel: ({ id }) => ['cancel', { id, by: 'practice' }],
  invoice: ({ id }) => ['issueInvoice', { id: randomUUID(), appointmentIds: [id] }],
  billNoShow: ({ id }) => ['billNoShow', { id, invoiceId: randomUUID() }],
  waive: ({ id }) => ['waive', { id }],
  reopen: ({ id }) => ['reopen', { id }],
};

let clinic;
let daysUsed = 0;
beforeAll(async () => {
  clinic = await makeClinic(server);
});

/** On a day of its own, with the clock set to that morning. */
async function appointmentThatIs(status) {
  const day = addDays('2027-01-11', daysUsed++);
  server.now = Date.parse(at(`${day} 08:00`));
  if (status === 'pending') return clinic.requested(`${day} 10:00`);
  const booked = await clinic.book(`${day} 10:00`);
  const step = { completed: 'complete', noShow: 'noShow', cancelled: 'cancel' }[status];
  return step ? (await clinic.maya.run(...actions[step](booked))).appointments[0] : booked;
}

const stored = async ({ id }) => (await clinic.maya.read(`/appointments/${id}`)).appointments[0];

describe.each(Object.entries(leadsTo))('an appointment that is %s', (status, allowed) => {
  test.each(Object.entries(allowed))(
    'takes %s, is then %s, and records it',
    async (action, next) => {
      const appointment = await appointmentThatIs(status);
      await clinic.maya.run(...actions[action](appointment));
      const after = await stored(appointment);
      expect(after.status).toBe(next);
      expect(after.history.at(-1)).toMatchObject({
        action,
        by: clinic.maya.id,
        from: status,
        to: next,
      });
    },
  );

  const refused = Object.keys(actions).filter((action) => !(action in allowed));
  test.each(refused)('refuses %s and stays as it was', async (action) => {
    const appointment = await appointmentThatIs(status);
    expect(await clinic.maya.verdict(...actions[action](appointment))).toBe('409 wrongStatus');
    expect(await stored(appointment)).toEqual(appointment);
  });
});

test.each([
  ['completed', 'invoice'],
  ['noShow', 'billNoShow'],
])('a %s session on an invoice reopens only once that is void', async (status, action) => {
  const { maya } = clinic;
  const appointment = await appointmentThatIs(status);
  const [invoice] = (await maya.run(...actions[action](appointment))).invoices;
  expect(await maya.verdict(...actions[action](appointment))).toBe('409 alreadyInvoiced');
  expect(await maya.verdict(...actions.reopen(appointment))).toBe('409 alreadyInvoiced');

  await maya.run('voidInvoice', { id: invoice.id, reason: 'Wrong client' });

  expect(await maya.verdict(...actions.reopen(appointment))).toBe('200');
});

test('the second of two people is told what the first did, and the first change stands', async () => {
  const appointment = await appointmentThatIs('scheduled');
  const ruth = await signIn(server, clinic.ruth.email);
  await ruth.run('cancel', { ...asSeen(appointment), by: 'practice' });

  const reply = await clinic.maya.attempt('complete', asSeen(appointment));

  expect(verdictOf(reply)).toBe('409 changedMeanwhile');
  expect(reply.body.message).toMatch(/^Ruth changed this appointment first. It is now cancelled/);
  expect((await stored(appointment)).status).toBe('cancelled');
});
