import {
  DAY_MS,
  MINUTE_MS,
  addDays,
  addMonths,
  grantPackage,
  money,
  type ClockTime,
  type Day,
} from '@hourwell/core';
import { settleUp } from './billing';
import type { Traits } from './cast';
import { fates, usualFates, type Fate } from './fates';
import { clientNotes } from './people';
import { bookSession, isFree, requestSession, type Treatment } from './treatment';

/** A client's sessions from first to last, all at one time of day. */
export interface Course extends Traits {
  days: Day[];
  time: ClockTime;
  /** False for a client who was already coming when the history begins. */
  isNew: boolean;
}

const DAYS_UNTIL_PASSIVE = 21;

function agreeTerms({ sim, who, client, service }: Treatment, course: Course, first: Day): void {
  const { specialPrice, packageSessions } = course;
  const terms = { clientId: client.id, serviceId: service.id };
  const notes = course.notes ?? (sim.dice.percent(40) ? sim.dice.pick(clientNotes) : null);
  if (notes) sim.run(who, 'editClient', { id: client.id, notes });
  if (specialPrice) {
    const { amount, daysLeft } = specialPrice;
    const endDate = daysLeft === undefined ? null : addDays(sim.today, daysLeft);
    sim.run(who, 'setSpecialPrice', { ...terms, amount: money(amount), endDate });
  }
  if (packageSessions) {
    const bought = { totalSessions: packageSessions, expiresAt: addMonths(first, 6) };
    sim.asPlatform(grantPackage, { id: sim.newId(), ...terms, ...bought });
  }
}

/** The client phones, or asks through the platform, for a first session. */
function arrive(treatment: Treatment, { isNew }: Course, start: number): void {
  const { sim, who, client } = treatment;
  const consultation = { ...treatment, service: sim.service('intake') };
  const first = isNew && isFree(consultation, start) ? consultation : treatment;
  if (isNew && sim.dice.percent(60) && isFree(first, start)) {
    const id = requestSession(first, start);
    const answered = Math.min(sim.now + sim.dice.between(5, 120) * MINUTE_MS, sim.present);
    sim.at(answered, () => sim.run(who, 'accept', { id }));
    fates.attended(first, id);
  } else {
    sim.run(who, 'addClient', client);
    if (isFree(first, start)) fates.attended(first, bookSession(first, start));
  }
}

function fateOn({ sim }: Treatment, { days, lately }: Course, day: Day): Fate {
  if (day === sim.today) return 'attended';
  if (!lately) return sim.dice.weighted(usualFates);
  const latestFirst = days.filter((other) => other < sim.today).reverse();
  return lately[latestFirst.indexOf(day)] ?? 'attended';
}

export function planCourse(treatment: Treatment, course: Course): void {
  const { sim, who, client } = treatment;
  const [first, ...later] = course.days;
  if (!first) return;
  const begins = sim.timeOf(first, course.time);
  sim.at(begins - sim.dice.between(5, 14) * DAY_MS - 20 * MINUTE_MS, () => {
    arrive(treatment, course, begins);
    agreeTerms(treatment, course, first);
  });

  // Each session is booked on the way out of an earlier one.
  const lead = sim.dice.between(4, 8) * 7 * DAY_MS;
  const onTheWayOut = (treatment.service.durationMin + 15) * MINUTE_MS;
  for (const day of later) {
    const start = sim.timeOf(day, course.time);
    const fate = fates[fateOn(treatment, course, day)];
    sim.at(Math.max(begins, start - lead) + onTheWayOut, () => {
      if (isFree(treatment, start)) fate(treatment, bookSession(treatment, start));
    });
  }

  sim.at(sim.timeOf(addDays(later.at(-1) ?? first, DAYS_UNTIL_PASSIVE), '18:00'), () => {
    settleUp(treatment, { final: true });
    sim.run(who, 'editClient', { id: client.id, status: 'passive' });
  });
}
