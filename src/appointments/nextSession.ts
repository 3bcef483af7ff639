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
  type Day,
  type Refusal,
  type RowReader,
  type Span,
} from '@hourwell/core';
import type { Situation } from './steps';

export interface NextSession {
  /** The session's weekday and clock time, in the first week that the client has not booked. */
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
  const dayAfter = (weeks: number): Day => addDays(session.day, 7 * weeks);
  const startAfter = (weeks: number): number =>
    sameClockOn(dayAfter(weeks), spanOf(session), zone).start;
  let weeks = 1;
  const bookedDays = laterSessions(rows, session, now).map(({ day }) => day);
  while (startAfter(weeks) <= now || bookedDays.includes(dayAfter(weeks))) weeks++;

  const usual = startAfter(weeks);
  const { durationMin } = existing(rows, 'services', session.serviceId);
  const span = { start: usual, end: usual + durationMin * MINUTE_MS };
  const { refusal } = checkTime(situation, desk, span);
  const search = { ...desk, durationMin, bufferMinutes: business.bufferMinutes, now };
  const [offer = null] = refusal
    ? nearestFreeTimes(
        rows,
        search,
        usual,
        1,
        ({ day }) => day > session.day && !bookedDays.includes(day),
      )
    : [span];
  return { usual, isNextWeek: weeks === 1, refusal, offer };
}

function laterSessions(rows: RowReader, session: Appointment, now: number): Appointment[] {
  const after = Math.max(now, Date.parse(session.start));
  return rows
    .where('appointments', 'clientId', session.clientId)
    .filter(({ practitionerId }) => practitionerId === session.practitionerId)
    .filter(({ status, start }) => holdsTime(status) && Date.parse(start) > after);
}

export function isBookedAgain(rows: RowReader, session: Appointment, now: number): boolean {
  return laterSessions(rows, session, now).length > 0;
}
