import { z } from 'zod';
import type { AnyoneContext, RuleContext } from '../commands/rule';
import { idField } from '../fields';
import { derivedId, type Id } from '../ids';
import { limits } from '../limits';
import type {
  Appointment,
  HistoryAction,
  Notification,
  NotificationKind,
  Practitioner,
  Status,
} from '../rows/tables';
import { toInstant } from '../time/clock';

/** Whether a practitioner's settings let this kind through. */
export function wantsNotification(practitioner: Practitioner, kind: NotificationKind): boolean {
  if (kind === 'request') return practitioner.notifyRequests;
  if (kind === 'eventRegistration') return practitioner.notifyEvents;
  return kind !== 'courseReminder' || practitioner.courseReminder !== 'off';
}

/** Unread, and if it is a request, unanswered. `status` is that of its appointment. */
export function isStillNews(
  { kind, readAt }: Pick<Notification, 'kind' | 'readAt'>,
  status: Status | undefined,
): boolean {
  return !readAt && (kind !== 'request' || status === 'pending');
}

export type NewNotification = Pick<
  Notification,
  'id' | 'practitionerId' | 'kind' | 'refId' | 'subject'
>;

/** Adds a notification once, if its reader wants that kind. */
export function notify(
  { rows, actor, receivedAt }: AnyoneContext,
  notification: NewNotification,
): void {
  const reader = rows.get('practitioners', notification.practitionerId);
  if (!reader?.active || !wantsNotification(reader, notification.kind)) return;
  if (rows.get('notifications', notification.id)) return;
  rows.put('notifications', {
    ...notification,
    version: 0,
    actorId: actor?.id ?? null,
    createdAt: toInstant(receivedAt),
    readAt: null,
  });
}

/** Tells a practitioner what someone else did to one of their appointments. */
export function notifyOfChange(
  context: AnyoneContext,
  { id, practitionerId }: Appointment,
  action: HistoryAction,
): void {
  if (context.actor?.id === practitionerId) return;
  const notificationId = derivedId('notification', context.seed, id);
  // Accepting for another time is a move and then an accept. The command is named after the last.
  const earlier = context.rows.get('notifications', notificationId);
  if (earlier) {
    context.rows.put('notifications', { ...earlier, subject: action });
    return;
  }
  notify(context, {
    id: notificationId,
    practitionerId,
    kind: action === 'request' ? 'request' : 'appointmentChange',
    refId: id,
    subject: action,
  });
}

export function registerForEvent(
  context: RuleContext<null>,
  { id, practitionerId, title }: { id: Id; practitionerId: Id; title: string },
): void {
  notify(context, { id, practitionerId, kind: 'eventRegistration', refId: null, subject: title });
}

export const readNotificationsSchema = z.object({
  ids: z.array(idField).min(1).max(limits.notificationsRead),
});

export function readNotifications(
  { rows, actor, now }: RuleContext,
  { ids }: z.output<typeof readNotificationsSchema>,
): void {
  for (const id of ids) {
    const notification = rows.get('notifications', id);
    if (notification?.practitionerId === actor.id && !notification.readAt) {
      rows.put('notifications', { ...notification, readAt: toInstant(now) });
    }
  }
}
