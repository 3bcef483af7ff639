import { unreadOf } from '@/notifications/inbox';
import { useAccount } from '@/stores/useAccount';
import { useRows } from '@/stores/useRows';

export function useUnreadCount(): number {
  const { id } = useAccount();
  return useRows((rows) => unreadOf(rows, id).length);
}
