import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAppState } from '@/lib/useAppState';
import type { PushMessage } from '@/services/pushChannel';
import { useServices } from '@/services/services';
import { useAccount } from '@/stores/useAccount';
import { useAcceptFromAlert } from './useAcceptFromAlert';
import { useMarkRead } from './useMarkRead';
import { useOpenSubject } from './useOpenSubject';

/** Asks for permission to notify, and answers taps on what the system shows. */
export function SystemNotifications(): ReactNode {
  const { push } = useServices();
  const { notifier, lock, connection } = useAccount();
  const accept = useAcceptFromAlert();
  const markRead = useMarkRead();
  const openSubject = useOpenSubject();

  const answer = useEffectEvent(async (message: PushMessage) => {
    if (message.event === 'arrived') return;
    await lock.getState().whenOpen();
    if (connection.closed) return;
    markRead([message.id]);
    const accepted = message.event === 'accepted' && (await accept(message));
    if (!accepted) openSubject(message);
  });

  useEffect(() => push.onMessage((message) => void answer(message)), [push]);
  useEffect(() => void notifier.askPermission(), [notifier]);
  useAppState('active', () => {
    void notifier.recheckPermission();
    void notifier.rebuild();
  });
  return null;
}
