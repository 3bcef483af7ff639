import type { Services } from '@/services/services';
import { sharedSessionOf } from '@/stores/sharedSession';

/** Sends the queue, announces what is new and renews the reminders. It needs no screen. */
export async function checkInBackground(services: Services): Promise<void> {
  const session = sharedSessionOf(services);
  try {
    await session.hold();
    await session.store.getState().account?.sync.resume();
    await session.store.getState().account?.notifier.rebuild();
  } finally {
    await session.release();
  }
}
