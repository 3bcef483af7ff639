import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { PHONE_STATE_KEY, newPhone, type Handover, type PhoneState } from './phoneState';

const HANDOVERS_KEPT = 20;

export const phoneStore = createStore<PhoneState>()(
  persist(() => newPhone, { name: PHONE_STATE_KEY }),
);

// The panel and the app are separate windows over the same storage.
window.addEventListener('storage', ({ key }) => {
  if (key === PHONE_STATE_KEY) void phoneStore.persist.rehydrate();
});

// Browser tests reach the store from outside the bundle.
Object.assign(window, { phoneStore });

export function clock(): number {
  return Date.now() + phoneStore.getState().clockShift;
}

export function recordHandover(handover: Handover): void {
  phoneStore.setState(({ handovers }) => ({
    handovers: [...handovers, handover].slice(-HANDOVERS_KEPT),
  }));
}
