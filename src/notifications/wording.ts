import {
  existing,
  summaryOfDay,
  type Appointment,
  type HistoryAction,
  type NewNotification,
  type Notification,
  type RowReader,
} from '@hourwell/core';
import { t } from '@/i18n';
import { formatDay } from '@/lib/formatDays';
import { formatClock, formatMoment } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';
import type { PushPayload } from '@/services/pushChannel';

type Told = NewNotification & Partial<Pick<Notification, 'actorId'>>;
type Content = Omit<PushPayload, 'id' | 'kind' | 'refId'>;

export function appointmentOf(
  rows: RowReader,
  { refId }: Pick<Told, 'refId'>,
): Appointment | undefined {
  return refId ? rows.get('appointments', refId) : undefined;
}

function aboutAppointment(rows: RowReader, told: Told, title: string): Content {
  const appointment = appointmentOf(rows, told);
  if (!appointment) return { title, body: '' };
  const { start, branchId } = appointment;
  const { name, timezone } = existing(rows, 'branches', branchId);
  return { title, body: dotted(formatMoment(start, timezone), name), start };
}

function aboutDay(rows: RowReader, { practitionerId, subject: day }: Told): Content {
  const { sessions, requests } = summaryOfDay(rows, practitionerId, day);
  const [first] = sessions;
  const booked = first
    ? t('notifications.summary.sessions', {
        count: sessions.length,
        first: formatClock(first.start, existing(rows, 'branches', first.branchId).timezone),
      })
    : t('notifications.summary.none');
  return {
    title: t('notifications.summary.title', { day: formatDay(day) }),
    body: dotted(booked, requests > 0 && t('followUps.line.request', { count: requests })),
    day,
  };
}

function contentOf(rows: RowReader, told: Told): Content {
  const { kind, subject, actorId } = told;
  switch (kind) {
    case 'request':
      return aboutAppointment(rows, told, t('notifications.request'));
    case 'appointmentChange': {
      const name =
        (actorId && rows.get('practitioners', actorId)?.name) ?? t('notifications.colleague');
      return aboutAppointment(
        rows,
        told,
        t(`notifications.change.${subject as HistoryAction}`, { name }),
      );
    }
    case 'dailySummary':
      return aboutDay(rows, told);
    case 'eventRegistration':
      return { title: t('notifications.event'), body: subject };
    case 'courseReminder':
      return {
        title: t('notifications.course'),
        body: t('notifications.coursePending', { titles: subject }),
      };
  }
}

/** A locked phone shows this to anyone, so it names neither the client nor the treatment. */
export function payloadOf(rows: RowReader, told: Told): PushPayload {
  return { id: told.id, kind: told.kind, refId: told.refId, ...contentOf(rows, told) };
}
