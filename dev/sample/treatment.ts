import {
  MINUTE_MS,
  addDays,
  checkTime,
  comingTimesOn,
  requestAppointment,
  toInstant,
  type Branch,
  type Contact,
  type Day,
  type Id,
  type Practitioner,
  type Service,
  type TimeSearch,
} from '@hourwell/core';
import type { Simulation } from './Simulation';

export type Habit = 'card' | 'cash' | 'transfer' | 'inBatches';

/** One client seeing one practitioner. */
export interface Treatment {
  sim: Simulation;
  who: Practitioner;
  branch: Branch;
  service: Service;
  client: Contact & { id: Id };
  /** How the client settles up. */
  habit: Habit;
}

function searchFor({ sim, who, branch, service }: Treatment): TimeSearch {
  const { bufferMinutes } = sim.setup.business;
  const { durationMin } = service;
  return { practitionerId: who.id, branch, durationMin, bufferMinutes, now: sim.now };
}

export function isFree(treatment: Treatment, start: number): boolean {
  const { rows, now, setup } = treatment.sim;
  const span = { start, end: start + treatment.service.durationMin * MINUTE_MS };
  return !checkTime({ rows, now, business: setup.business }, searchFor(treatment), span).refusal;
}

/** The free starts on a day that leave the buffer to their neighbours. */
export function roomyStartsOn(treatment: Treatment, day: Day): number[] {
  return comingTimesOn(treatment.sim.rows, searchFor(treatment), day)
    .filter(({ tight }) => !tight)
    .map(({ start }) => start);
}

export function firstFreeFrom(treatment: Treatment, day: Day): number {
  return roomyStartsOn(treatment, day)[0] ?? firstFreeFrom(treatment, addDays(day, 1));
}

export function bookSession(treatment: Treatment, start: number, actor = treatment.who): Id {
  const { sim, who, branch, service, client } = treatment;
  const id = sim.newId();
  sim.run(actor, 'book', {
    id,
    practitionerId: who.id,
    branchId: branch.id,
    serviceId: service.id,
    clientId: client.id,
    start: toInstant(start),
  });
  return id;
}

export function requestSession(
  { sim, who, branch, service, client }: Treatment,
  start: number,
): Id {
  const id = sim.newId();
  sim.asPlatform(requestAppointment, {
    id,
    practitionerId: who.id,
    branchId: branch.id,
    serviceId: service.id,
    client,
    start: toInstant(start),
  });
  return id;
}
