import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  addDays,
  recordReminders,
  registerForEvent,
  type Notification,
} from '@hourwell/core';
import type { Caseload, Offer } from './Caseload';
import { THU, TUE } from './rota';
import type { Simulation } from './Simulation';
import { bookSession, firstFreeFrom, requestSession } from './treatment';

export const SAMPLE_SUMMARY_TIME = '07:30';

const withMaya = { practitioner: 'maya', branch: 'riverside', service: 'intake' };

/** The requests that still wait for an answer: when each was made, and for how many days on. */
const waiting: { name: string; offer: Offer; hoursAgo: number; inDays: number }[] = [
  { name: 'Daniel Osei', offer: withMaya, hoursAgo: 9 * 24, inDays: -6 },
  { name: 'Marta Oliveira', offer: withMaya, hoursAgo: 19, inDays: 1 },
  { name: 'Sofia Marchetti', offer: withMaya, hoursAgo: 3, inDays: 3 },
  { name: 'Yusuf Rahman', offer: withMaya, hoursAgo: 0.4, inDays: 5 },
  { name: 'Clara Engel', offer: { ...withMaya, practitioner: 'jonas' }, hoursAgo: 6, inDays: 2 },
  {
    name: 'Noah Petrović',
    offer: { practitioner: 'elif', branch: 'oldTown', service: 'young' },
    hoursAgo: 2,
    inDays: 4,
  },
];

const declined = [
  { week: -37, reason: 'I do not offer assessments for court' },
  { week: -24, reason: 'Referred to a colleague who works with addiction' },
  { week: -13, reason: 'I already see a member of the family' },
  { week: -2, reason: 'No weekly place is free at that time' },
];

/** Schedules the requests, manager's booking, events and summary that create notifications. */
export function planInbox(caseload: Caseload): void {
  const { sim } = caseload;
  const { present, today } = sim;

  for (const { name, offer, hoursAgo, inDays } of waiting) {
    const treatment = caseload.named(name) ?? caseload.takeOn(offer, { name });
    sim.at(present - hoursAgo * HOUR_MS, () =>
      requestSession(treatment, firstFreeFrom(treatment, addDays(today, inDays))),
    );
  }

  for (const { week, reason } of declined) {
    const treatment = caseload.takeOn(withMaya);
    const { who, client } = treatment;
    sim.at(sim.timeOf(sim.dayOf(week, TUE), '12:40'), () => {
      const id = requestSession(treatment, firstFreeFrom(treatment, sim.dayOf(week, THU)));
      sim.at(sim.now + 35 * MINUTE_MS, () => {
        sim.run(who, 'decline', { id, reason });
        sim.run(who, 'editClient', { id: client.id, status: 'passive' });
      });
    });
  }

  const referral = caseload.takeOn(withMaya, { name: 'Ben Aldridge' });
  sim.at(present - 5 * HOUR_MS, () => {
    const ruth = sim.practitioner('ruth');
    sim.run(ruth, 'addClient', referral.client);
    bookSession(referral, firstFreeFrom(referral, addDays(today, 7)), ruth);
  });

  const events = { 'Study day: working with grief': 16, 'Open evening: sleep and stress': 0.3 };
  for (const [title, daysAgo] of Object.entries(events)) {
    const registration = { id: sim.newId(), practitionerId: referral.who.id, title };
    sim.at(present - daysAgo * DAY_MS, () => sim.asPlatform(registerForEvent, registration));
  }

  const summary = { practitionerId: referral.who.id, day: today };
  sim.at(sim.timeOf(today, SAMPLE_SUMMARY_TIME), () => sim.asPlatform(recordReminders, [summary]));
}

/** Everyone has read all but the last few hours' notifications. */
export function readOldNotifications(sim: Simulation): void {
  const isOld = ({ createdAt }: Notification): boolean =>
    Date.parse(createdAt) < sim.present - 12 * HOUR_MS;
  for (const reader of sim.setup.practitioners) {
    const old = sim.rows.where('notifications', 'practitionerId', reader.id).filter(isOld);
    if (old.length > 0) sim.run(reader, 'readNotifications', { ids: old.map(({ id }) => id) });
  }
}
