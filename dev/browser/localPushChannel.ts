import { createStore } from 'zustand';
import type { PushChannel, PushMessage, PushPayload } from '@/services/pushChannel';
import { clock, phoneStore } from './phoneStore';

const CHECK_EVERY_MS = 1000;

const handlers = new Set<(message: PushMessage) => void>();

/** The notification on screen. As on a phone, a newer one takes its place. */
export const bannerStore = createStore<{ payload: PushPayload | null }>(() => ({ payload: null }));

export function emit(payload: PushPayload, event: PushMessage['event']): void {
  bannerStore.setState({ payload: event === 'arrived' ? payload : null });
  handlers.forEach((handler) => handler({ ...payload, event }));
}

function deliverDue(): void {
  const { scheduled, pushPermission } = phoneStore.getState();
  const due = scheduled.filter(({ at }) => at <= clock());
  if (due.length === 0) return;
  phoneStore.setState({ scheduled: scheduled.filter((entry) => !due.includes(entry)) });
  if (pushPermission === 'granted') due.forEach(({ payload }) => emit(payload, 'arrived'));
}

/** Plays the system's part, which shows scheduled messages when their time comes. */
export function startDelivery(): () => void {
  const timer = setInterval(deliverDue, CHECK_EVERY_MS);
  const unsubscribe = phoneStore.subscribe(() => queueMicrotask(deliverDue));
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

export const localPushChannel: PushChannel = {
  register: async () => phoneStore.getState().pushPermission,
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  async scheduleLocal(at, payload) {
    phoneStore.setState(({ scheduled }) => ({
      scheduled: [...scheduled.filter((entry) => entry.payload.id !== payload.id), { at, payload }],
    }));
  },
  async clearLocal() {
    phoneStore.setState({ scheduled: [] });
  },
};
