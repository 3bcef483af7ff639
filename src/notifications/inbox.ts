import {
  isReminder,
  isStillNews,
  type Id,
  type Notification,
  type RowReader,
} from '@hourwell/core';
import { appointmentOf } from './wording';

/** Newest first. A summary or course reminder takes the place of the one before it. */
export function inboxOf(rows: RowReader, practitionerId: Id): Notification[] {
  const all = rows
    .where('notifications', 'practitionerId', practitionerId)
    .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1));
  return all.filter(
    (entry) => !isReminder(entry) || entry === all.find(({ kind }) => kind === entry.kind),
  );
}

export function isUnread(rows: RowReader, notification: Notification): boolean {
  return isStillNews(notification, appointmentOf(rows, notification)?.status);
}

export function unreadOf(rows: RowReader, practitionerId: Id): Notification[] {
  return inboxOf(rows, practitionerId).filter((entry) => isUnread(rows, entry));
}
