import type { ClockTime, Day } from '@hourwell/core';
import type { Caseload, Offer } from './Caseload';
import { cast, type Traits } from './cast';
import { planCourse } from './courses';
import { FIRST_WEEK, LAST_WEEK, type Rota } from './rota';
import type { Simulation } from './Simulation';

/** A time in the week that one regular client after another holds. */
interface Seat extends Offer {
  weekday: number;
  time: ClockTime;
  leave: Rota['leave'];
}

function daysOf(sim: Simulation, seat: Seat, from: number, to: number, everyWeeks: number): Day[] {
  const days: Day[] = [];
  for (let week = from; week <= to; week += everyWeeks) {
    const isAway = seat.leave.some(
      (leave) => week >= leave.week && (week - leave.week) * 7 + seat.weekday <= leave.days,
    );
    if (!isAway) days.push(sim.dayOf(week, seat.weekday));
  }
  return days;
}

function someTraits(sim: Simulation, { service }: Offer): Traits {
  if (sim.dice.percent(4)) return { packageSessions: sim.dice.pick([5, 10]) };
  const reduced = Math.round((sim.service(service).price * 0.8) / 500) * 500;
  return sim.dice.percent(12) ? { specialPrice: { amount: reduced } } : {};
}

function fillSeat(caseload: Caseload, seat: Seat): void {
  const { sim } = caseload;
  const { dice } = sim;
  const { practitioner, weekday, time } = seat;
  const seatClient = (traits: Traits, from: number, to: number, everyWeeks: number): void =>
    planCourse(caseload.takeOn(seat, traits), {
      ...traits,
      time,
      days: daysOf(sim, seat, from, to, everyWeeks),
      isNew: from > FIRST_WEEK + 1,
    });

  const member = cast.find(
    (other) => practitioner === 'maya' && other.weekday === weekday && other.time === time,
  );
  if (member) seatClient(member, member.firstWeek, LAST_WEEK, 1);

  const lastWeek = member ? member.firstWeek - 1 : LAST_WEEK;
  for (let from = FIRST_WEEK; from < Math.min(lastWeek - 2, 2);) {
    const to = Math.min(from + dice.between(10, 40), lastWeek);
    // Two fortnightly clients take turns in one seat.
    const clients = dice.percent(25) ? 2 : 1;
    for (let turn = 0; turn < clients; turn++) {
      seatClient(someTraits(sim, seat), from + turn, to, clients);
    }
    const next = to + dice.between(1, 4);
    // No seat stands empty this week.
    from = to < 0 ? Math.min(next, 0) : next;
  }
}

export function planRegulars(caseload: Caseload, practitioner: string, rota: Rota): void {
  for (const { branch, weekdays, sessions } of rota.shifts) {
    for (const weekday of weekdays) {
      for (const [time, service] of Object.entries(sessions)) {
        fillSeat(caseload, { practitioner, branch, service, weekday, time, leave: rota.leave });
      }
    }
  }
}
