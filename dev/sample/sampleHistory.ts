import type { Changes } from '@hourwell/core';
import type { BusinessSetup } from '../../server/src/index';
import { planCalendar } from './calendars';
import { Caseload } from './Caseload';
import { SAMPLE_SUMMARY_TIME, planInbox, readOldNotifications } from './inbox';
import { planOpenings } from './openings';
import { planRegulars } from './regulars';
import { rotas } from './rota';
import { Simulation } from './Simulation';

export const SAMPLE_ZONE = 'Europe/Berlin';

const SEED = 7;

/** The rows that a year of work leaves in the sample clinic. Its invoices are not numbered yet. */
export function sampleHistory(setup: BusinessSetup, now: number): Changes {
  const sim = new Simulation(setup, SAMPLE_ZONE, now, SEED);
  const caseload = new Caseload(sim);
  for (const [key, rota] of Object.entries(rotas)) {
    planCalendar(sim, sim.practitioner(key), rota);
    planRegulars(caseload, key, rota);
  }
  planOpenings(caseload);
  planInbox(caseload);
  sim.playToPresent();
  readOldNotifications(sim);
  sim.run(sim.practitioner('maya'), 'changeSettings', { summaryTime: SAMPLE_SUMMARY_TIME });

  const history = sim.rows.changes();
  // The server numbers invoices in the order in which it gets them.
  history.invoices?.sort((a, b) => Date.parse(a.issuedAt) - Date.parse(b.issuedAt));
  return history;
}
