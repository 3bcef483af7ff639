import { createStore } from 'zustand';
import type { PushChannel, PushMessage, PushPayload } from '@/services/pushChannel';
import { clock, phoneStore } from './phoneStore';

const CHECK_EVERY_MS = 1000;
const DELIVERIES_KEPT = 50;

const handlers = new Set<(message: PushMessage) => void>();

/** The notifications on screen. As on a phone, the newest lies on top of the others. */
export const bannerStore = createStore<{ pile: PushPayload[] }>(() => ({ pile: [] }));

export function dismiss({ id }: PushPayload): void {
  bannerStore.setState(({ pile }) => ({ pile: pile.filter((shown) => shown.id !== id) }));
}

export function tap(payload: PushPayload, event: 'opened' | 'accepted'): void {
  dismiss(payload);
  if (handlers.size === 0) phoneStore.setState({ missedTap: { ...payload, event } });
  handlers.forEach((handler) => handler({ ...payload, event }));
}

function deliver(payload: PushPayload): void {
  dismiss(payload);
  bannerStore.setState(({ pile }) => ({ pile: [...pile, payload] }));
  phoneStore.setState(({ delivered }) => ({
    delivered: [...delivered, payload].slice(-DELIVERIES_KEPT),
  }));
  handlers.forEach((handler) => handler({ ...payload, event: 'arrived' }));
}

function deliverDue(): void {
  const { scheduled, pushPermission } = phoneStore.getState();
  const due = scheduled.filter(({ at }) => at <= clock());
  if (due.length === 0) return;
  phoneStore.setState({ scheduled: scheduled.filter((entry) => !due.includes(entry)) });
  if (pushPermission === 'granted') due.forEach(({ payload }) => deliver(payload));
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
  register: () => localPushChannel.permission(),
  permission: async () => phoneStore.getState().pushPermission,
  onMessage(handler) {
    handlers.add(handler);
    const { missedTap } = phoneStore.getState();
    if (missedTap) {
      phoneStore.setState({ missedTap: null });
      handler(missedTap);
    }
    return () => void handlers.delete(handler);
  },
  async scheduleLocal(at, payload) {
    phoneStore.setState(({ scheduled }) => ({
      scheduled: [...scheduled.filter((entry) => entry.payload.id !== payload.id), { at, payload }],
    }));
  },
  async clearLocal(except = []) {
    phoneStore.setState(({ scheduled }) => ({
      scheduled: scheduled.filter(({ payload }) => except.includes(payload.id)),
    }));
  },
  async dismissAll() {
    bannerStore.setState({ pile: [] });
  },
};
