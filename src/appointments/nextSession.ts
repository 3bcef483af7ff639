import {
  addDays,
  checkTime,
  deskOf,
  existing,
  holdsTime,
  MINUTE_MS,
  nearestFreeTimes,
  sameClockOn,
  spanOf,
  type Appointment,
  type Refusal,
  type RowReader,
  type Span,
} from '@hourwell/core';
import type { Situation } from './steps';

export interface NextSession {
  /** The first coming day on the session's weekday, at its clock time. */
  usual: number;
  isNextWeek: boolean;
  /** Why the usual time cannot be had. */
  refusal: Refusal | null;
  /** The usual time, or else the free one nearest to it. */
  offer: Span | null;
}

export function nextSessionAfter(situation: Situation, session: Appointment): NextSession {
  const { rows, business, now } = situation;
  const desk = deskOf(rows, session);
  const zone = desk.branch.timezone;
  const startAfter = (weeks: number): number =>
    sameClockOn(addDays(session.day, 7 * weeks), spanOf(session), zone).start;
  let weeks = 1;
  while (startAfter(weeks) <= now) weeks++;

  const usual = startAfter(weeks);
  const { durationMin } = existing(rows, 'services', session.serviceId);
  const span = { start: usual, end: usual + durationMin * MINUTE_MS };
  const { refusal } = checkTime(situation, desk, span);
  const search = { ...desk, durationMin, bufferMinutes: business.bufferMinutes, now };
  const [offer = null] = refusal
    ? nearestFreeTimes(rows, search, usual, 1, ({ day }) => day > session.day)
    : [span];
  return { usual, isNextWeek: weeks === 1, refusal, offer };
}

/** Whether the client already has a later session with this practitioner to look forward to. */
export function isBookedAgain(rows: RowReader, session: Appointment, now: number): boolean {
  const after = Math.max(now, Date.parse(session.start));
  return rows
    .where('appointments', 'clientId', session.clientId)
    .some(
      (other) =>
        other.practitionerId === session.practitionerId &&
        holdsTime(other.status) &&
        Date.parse(other.start) > after,
    );
}
