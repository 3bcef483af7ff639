import {
  addDays,
  dayAt,
  derivedId,
  eachDay,
  homeZoneOf,
  reminderTimeOn,
  remindersOn,
  wantsNotification,
  type Notification,
  type Practitioner,
  type RowReader,
} from '@hourwell/core';
import { t } from '@/i18n';
import type { PushPayload } from '@/services/pushChannel';
import { isUnread } from './inbox';
import { payloadOf } from './wording';

/** Reminders are not among these, since the phone has scheduled them itself. */
const announcedKinds = ['eventRegistration', 'appointmentChange', 'request'] as const;
const MOST_OF_A_KIND = 3;
/** With two reminders a day at most, this is well within the 64 that iOS keeps. */
const DAYS_AHEAD = 14;

/** What to show at once for notifications that have just arrived. Many of a kind become one. */
export function alertsFor(
  rows: RowReader,
  me: Practitioner,
  arrived: Notification[],
): PushPayload[] {
  return announcedKinds
    .filter((kind) => wantsNotification(me, kind))
    .flatMap((kind) => {
      const news = arrived.filter((entry) => entry.kind === kind && isUnread(rows, entry));
      if (news.length <= MOST_OF_A_KIND) return news.map((entry) => payloadOf(rows, entry));
      return {
        id: derivedId('many', kind),
        kind,
        refId: null,
        title: t(`notifications.many.${kind}`, { count: news.length }),
        body: t('notifications.many.body'),
      };
    });
}

export interface TimedAlert {
  at: number;
  payload: PushPayload;
}

/** The reminders from today on, each with its own day's figures as they stand now. */
export function reminderPlan(rows: RowReader, me: Practitioner, now: number): TimedAlert[] {
  const clock = { summaryTime: me.summaryTime, zone: homeZoneOf(rows, me) };
  const today = dayAt(now, clock.zone);
  return eachDay({ from: today, to: addDays(today, DAYS_AHEAD) }).flatMap((day) =>
    remindersOn(rows, me.id, day).map((reminder) => ({
      at: reminderTimeOn(day, clock),
      payload: payloadOf(rows, reminder),
    })),
  );
}
