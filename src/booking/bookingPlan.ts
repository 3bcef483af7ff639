import {
  Draft,
  addDays,
  bookingWindow,
  checkTime,
  derivedId,
  draftAppointment,
  edgeAt,
  minuteOfClock,
  readDiary,
  refusal,
  repeatDays,
  runCommand,
  spanOf,
  spanOfDay,
  toInstant,
  whyClosed,
  whyDayIsRefused,
  type Appointment,
  type Business,
  type Day,
  type Desk,
  type Id,
  type Instant,
  type Intent,
  type Practitioner,
  type Refusal,
  type RefusalCode,
  type Repeat,
  type RowReader,
  type Service,
  type TimeCheck,
} from '@hourwell/core';
import { openingOf } from './openings';
import { nearestWithin, startOf, type Slot } from './slots';

const USUAL_SESSIONS = 6;

export interface Planning {
  rows: RowReader;
  business: Business;
  actor: Practitioner;
  now: number;
  desk: Desk;
  service: Service;
}

export interface BookingWish extends Slot {
  id: Id;
  clientId: Id | null;
  /** 0 books it once. */
  everyWeeks: 0 | Repeat['everyWeeks'];
  until: Day | null;
  /** The kind of closed time that the user has agreed to make available. */
  opens: RefusalCode | null;
  /** Other starts for the repeats that did not fit, by the day that each replaces. */
  otherStarts: Record<Day, Instant>;
}

export interface PlannedDate extends TimeCheck {
  /** Its day in the series, even if the session was put on another. */
  day: Day;
  session: Appointment;
  opening: Intent | null;
}

/** What rules out every time on a day: the booking limit, or leave. */
export function whyDayIsOut({ rows, desk, now }: Planning, day: Day): Refusal | null {
  const zone = desk.branch.timezone;
  const closed = whyClosed(readDiary(rows, desk, { from: day, to: day }), spanOfDay(day, zone));
  return whyDayIsRefused(day, now, zone) ?? (closed?.code === 'onLeave' ? closed : null);
}

/** The repeat as it will be booked: never before its first day, nor past the booking limit. */
export function repeatOf(
  { now, desk }: Planning,
  { day, everyWeeks, until }: BookingWish,
): Repeat | null {
  const { to } = bookingWindow(now, desk.branch.timezone);
  if (everyWeeks === 0 || day > to) return null;
  const wanted = until ?? addDays(day, (USUAL_SESSIONS - 1) * everyWeeks * 7);
  return { everyWeeks, until: nearestWithin({ from: day, to }, wanted) };
}

/** Every date of a booking with what the rules say of it. Times are judged without a client too. */
export function planBooking(planning: Planning, wish: BookingWish): PlannedDate[] {
  const { clock } = wish;
  if (clock === null) return [];
  const { business, actor, now, desk, service } = planning;
  const zone = desk.branch.timezone;
  const rows = new Draft(planning.rows);
  const context = { rows, business, actor, now, receivedAt: now, seed: wish.id, warnings: [] };

  function judge(session: Appointment): Omit<PlannedDate, 'day' | 'session'> {
    const span = spanOf(session);
    const check = checkTime(context, desk, span);
    if (check.refusal?.code !== wish.opens) return { ...check, opening: null };
    const opening = openingOf(derivedId(session.id, 'opening'), desk, span);
    const outcome = runCommand(rows, context, { ...opening, key: session.id });
    if (!outcome.ok) return { refusal: outcome.refusal, warnings: [], opening: null };
    const opened = new Draft(rows);
    opened.apply(outcome.changes);
    return { ...checkTime({ ...context, rows: opened }, desk, span), opening };
  }

  const repeat = repeatOf(planning, wish);
  return (repeat ? repeatDays(wish.day, repeat, business.weekStartsOn) : [wish.day]).map((day) => {
    const otherStart = wish.otherStarts[day];
    const session = draftAppointment(context, desk, service, {
      id: derivedId(wish.id, day),
      clientId: wish.clientId ?? '',
      start: otherStart ?? toInstant(edgeAt(day, minuteOfClock(clock), zone)),
    });
    const skipped = !otherStart && startOf({ day, clock }, zone) === null;
    const verdict = skipped
      ? { refusal: refusal('notAvailable'), warnings: [], opening: null }
      : judge(session);
    if (!verdict.refusal) rows.put('appointments', session);
    return { day, session, ...verdict };
  });
}

/** An ordinary booking for each date that fits. */
export function intentsOfPlan(dates: readonly PlannedDate[]): Intent[] {
  return dates.flatMap(({ session, opening, refusal: refused }): Intent[] => {
    if (refused) return [];
    const { id, practitionerId, branchId, clientId, serviceId, start } = session;
    const booking: Intent = {
      type: 'book',
      input: { id, practitionerId, branchId, clientId, serviceId, start },
    };
    return opening ? [opening, booking] : [booking];
  });
}
