import { existing } from '../access/guards';
import type { RuleContext } from '../commands/rule';
import { derivedId, type Id } from '../ids';
import type { RowReader } from '../rows/reader';
import type { Appointment, Notification, NotificationKind, Practitioner } from '../rows/tables';
import { minuteOfClock, type ClockTime } from '../time/clock';
import { addDays, weekdayOf, type Day } from '../time/days';
import { byStart } from '../time/spans';
import { dayAt, edgeAt, spanOfDays } from '../time/zones';
import { notify, type NewNotification } from './notify';

/** Reminders come by the clock. A phone announces them itself, and the server only lists them. */
export function isReminder({ kind }: { kind: NotificationKind }): boolean {
  return kind === 'dailySummary' || kind === 'courseReminder';
}

/** A practitioner's own day follows the clock of their first branch. */
export function homeZoneOf(rows: RowReader, { branchIds: [first = ''] }: Practitioner): string {
  return existing(rows, 'branches', first).timezone;
}

export interface ReminderClock {
  summaryTime: ClockTime;
  zone: string;
}

export function reminderTimeOn(day: Day, { summaryTime, zone }: ReminderClock): number {
  return edgeAt(day, minuteOfClock(summaryTime), zone);
}

/** Today, once its time has come for someone who was signed in by then. */
export function dueReminderDay(clock: ReminderClock, signedInAt: number, now: number): Day | null {
  const today = dayAt(now, clock.zone);
  const time = reminderTimeOn(today, clock);
  return signedInAt < time && time <= now ? today : null;
}

/** A day's summary, and one course reminder for all pending trainings if it is that day's turn. */
export function remindersOn(rows: RowReader, practitionerId: Id, day: Day): NewNotification[] {
  const { businessId, courseReminder } = existing(rows, 'practitioners', practitionerId);
  const reminder = (about: Pick<Notification, 'kind' | 'refId' | 'subject'>): NewNotification => ({
    ...about,
    id: derivedId(about.kind, practitionerId, day),
    practitionerId,
  });
  const summary = reminder({ kind: 'dailySummary', refId: null, subject: day });

  const startsWeek = weekdayOf(day) === rows.get('businesses', businessId)?.weekStartsOn;
  if (courseReminder === 'off' || (courseReminder === 'weekly' && !startsWeek)) return [summary];
  const pending = rows
    .where('trainings', 'practitionerId', practitionerId)
    .filter(({ approval }) => approval === 'pending')
    .sort((a, b) => a.title.localeCompare(b.title));
  const [first] = pending;
  if (!first) return [summary];
  const subject = pending.map(({ title }) => title).join('; ');
  return [summary, reminder({ kind: 'courseReminder', refId: first.id, subject })];
}

export interface DueReminders {
  practitionerId: Id;
  day: Day;
}

export function recordReminders(context: RuleContext<null>, due: DueReminders[]): void {
  for (const { practitionerId, day } of due) {
    for (const reminder of remindersOn(context.rows, practitionerId, day))
      notify(context, reminder);
  }
}

export interface DaySummary {
  /** Earliest first. Neither requests nor cancelled sessions are among them. */
  sessions: Appointment[];
  requests: number;
}

/** What a practitioner has on a day at all their branches, each by its own calendar. */
export function summaryOfDay(rows: RowReader, practitionerId: Id, day: Day): DaySummary {
  const inAnyZone = spanOfDays({ from: addDays(day, -1), to: addDays(day, 1) }, 'UTC');
  const booked = rows
    .during('appointments', practitionerId, inAnyZone)
    .filter((booking) => booking.day === day && booking.status !== 'cancelled');
  const sessions = booked.filter(({ status }) => status !== 'pending').sort(byStart);
  return { sessions, requests: booked.length - sessions.length };
}
