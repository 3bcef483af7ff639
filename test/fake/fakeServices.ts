import { derivedId } from '@hourwell/core';
import { createSessionStore } from '@/stores/sessionStore';
import { FakeNetwork } from './FakeNetwork';
import { FAKE_PASSWORD } from './FakeServer';
import { MemoryDatabase } from './MemoryDatabase';

function memoryStore() {
  const values = new Map();
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

/** `shown` holds what was due when it was handed over, and `scheduled` all that was for later. */
function fakePush(clock) {
  const handlers = new Set();
  const push = {
    allowed: true,
    shown: [],
    scheduled: new Map(),
    emit: (message) => handlers.forEach((handler) => handler(message)),
    register: () => push.permission(),
    permission: async () => (push.allowed ? 'granted' : 'denied'),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async scheduleLocal(at, payload) {
      if (!push.allowed) return;
      if (at <= clock()) push.shown.push(payload);
      else push.scheduled.set(payload.id, { at, payload });
    },
    async clearLocal(except = []) {
      for (const id of push.scheduled.keys()) if (!except.includes(id)) push.scheduled.delete(id);
    },
    dismissAll: async () => void push.shown.splice(0),
  };
  return push;
}

let phonesMade = 0;

/**
 * All the services of one phone. What it stores outlives the app, so starting the app on the same
 * services is a restart. Beside them stand `network`, `database`, and `calls` to the device.
 */
export function makeFakeServices(server, overrides = {}) {
  const phone = ++phonesMade;
  let idsMade = 0;
  const network = new FakeNetwork(server);
  const database = new MemoryDatabase();
  const calls = [];
  const noted =
    (name) =>
    async (...args) =>
      void calls.push([name, ...args]);

  return {
    network,
    database,
    calls,
    backend: network.backend,
    connectivity: network.connectivity,
    clock: () => server.practice.now,
    newId: () => derivedId('phone', phone, ++idsMade),
    openDatabase: () => database.open(),
    secrets: memoryStore(),
    preferences: memoryStore(),
    push: fakePush(() => server.practice.now),
    biometrics: { support: async () => 'available', check: async () => 'passed' },
    haptic: noted('haptic'),
    screenReader: { announceText() {}, focusView() {}, isVoiceOverEnabled: async () => false },
    // Host elements by name, so that a render test can find them and this file needs no React Native.
    controls: { DayPicker: 'DayPicker', ClockPicker: 'ClockPicker', SheetTextInput: 'TextInput' },
    documents: { sharePdf: noted('sharePdf'), shareCsv: noted('shareCsv') },
    launcher: {
      call: noted('call'),
      message: noted('message'),
      openSettings: noted('openSettings'),
    },
    ...overrides,
  };
}

/** Leaves the phone as it is after a sign-in and a first load, with the app closed. */
export async function signInOn(services, { email }, password = FAKE_PASSWORD) {
  const session = createSessionStore(services);
  const reply = await session.getState().signIn(email, password);
  if (reply.kind !== 'ok') throw new Error(`Could not sign in: ${JSON.stringify(reply)}`);
  await session.getState().account.sync.now();
  await session.getState().close();
}
