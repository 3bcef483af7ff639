import { DAY_MS, weekdayOf, type ClockTime, type Day } from '@hourwell/core';
import { rangeOn } from './calendars';
import type { Caseload } from './Caseload';
import { fates } from './fates';
import { FRI, MON, SAT } from './rota';
import { bookSession } from './treatment';

const shortDay = { '09:30': 'intake', '11:00': 'couples' };
const fullDay = { ...shortDay, '13:30': 'individual', '15:00': 'checkIn' };

function open(caseload: Caseload, day: Day, until: ClockTime, sessions: typeof shortDay): void {
  const { sim } = caseload;
  const maya = sim.practitioner('maya');
  sim.at(sim.timeOf(day, '12:00') - 23 * DAY_MS, () => {
    sim.run(maya, 'addOverride', {
      id: sim.newId(),
      kind: 'available',
      label: 'Weekend clinic',
      branchId: sim.branch('riverside').id,
      ...rangeOn(sim, day, ['09:00', until]),
    });
    for (const [time, service] of Object.entries(sessions)) {
      const offer = { practitioner: maya.key, branch: 'riverside', service };
      const treatment = caseload.takeOn(offer, { habit: 'card' });
      sim.run(maya, 'addClient', treatment.client);
      fates.attended(treatment, bookSession(treatment, sim.timeOf(day, time)));
    }
  });
}

/** Maya opens the odd Saturday, and today too if it would otherwise be her day off. */
export function planOpenings(caseload: Caseload): void {
  const { sim } = caseload;
  for (const week of [-4, 1]) open(caseload, sim.dayOf(week, SAT), '14:00', shortDay);
  const weekday = weekdayOf(sim.today);
  if (weekday < MON || weekday > FRI) open(caseload, sim.today, '17:00', fullDay);
}
