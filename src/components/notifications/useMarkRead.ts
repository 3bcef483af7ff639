import { limits, type Id } from '@hourwell/core';
import { useCommands } from '@/stores/useCommands';

/** An id may be one that the phone has not pulled yet, as a reminder that it showed itself is. */
export function useMarkRead(): (ids: Id[]) => void {
  const { issue, currentRows } = useCommands();
  return (ids) => {
    const unread = ids.filter((id) => !currentRows().get('notifications', id)?.readAt);
    while (unread.length > 0) {
      issue('readNotifications', { ids: unread.splice(0, limits.notificationsRead) });
    }
  };
}
