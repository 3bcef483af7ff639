import { toInstant, type ClockTime, type Day, type Practitioner, type Timed } from '@hourwell/core';
import { FIRST_WEEK, FRI, MON, type Rota } from './rota';
import type { Simulation } from './Simulation';

// Even, so that a fortnightly block keeps its rhythm when it is renewed.
const WEEKS_PER_SERIES = 40;
const WEEKS_OF_NOTICE = 10;

export function rangeOn(sim: Simulation, day: Day, [start, end]: [ClockTime, ClockTime]): Timed {
  return { start: toInstant(sim.timeOf(day, start)), end: toInstant(sim.timeOf(day, end)) };
}

/** A practitioner sets their hours, keeps their standing blocks going and enters leave. */
export function planCalendar(sim: Simulation, who: Practitioner, rota: Rota): void {
  const inWeek = (week: number, play: () => void): void =>
    sim.at(sim.timeOf(sim.dayOf(week, MON), '07:30'), play);

  for (const branchId of who.branchIds) {
    const hours = rota.shifts
      .filter(({ branch }) => sim.branch(branch).id === branchId)
      .flatMap(({ weekdays, hours: [start, end] }) =>
        weekdays.map((weekday) => ({ weekday, start, end })),
      );
    inWeek(FIRST_WEEK - 4, () => sim.run(who, 'setWorkingHours', { branchId, hours }));
  }

  for (const { label, weekdays, hours, everyWeeks } of rota.blocks) {
    for (let week = FIRST_WEEK; week <= 0; week += WEEKS_PER_SERIES) {
      const first = rangeOn(sim, sim.dayOf(week, Math.min(...weekdays)), hours);
      const repeat = { everyWeeks, weekdays, until: sim.dayOf(week + WEEKS_PER_SERIES - 1, FRI) };
      inWeek(week - WEEKS_OF_NOTICE, () =>
        sim.run(who, 'addOverride', { id: sim.newId(), kind: 'blocked', label, ...first, repeat }),
      );
    }
  }

  for (const { week, days, reason } of rota.leave) {
    const range = { from: sim.dayOf(week, MON), to: sim.dayOf(week, days) };
    inWeek(week - WEEKS_OF_NOTICE, () =>
      sim.run(who, 'addLeave', { id: sim.newId(), ...range, reason }),
    );
  }
}
