import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { PHONE_STATE_KEY, type PhoneState } from '../../../dev/browser/phoneState';
import { openGateway, type Site } from '../../../dev/runner/gateway';
import { loadSampleClinic } from '../../../dev/sample/loadSampleClinic';
import { testLogins } from '../../../dev/sample/logins';
import { appSite } from './appSite';
import type { ClinicSettings } from './businessFile';
import { makeClinic, type Clinic } from './clinic';
import { Phone } from './Phone';
import { TestServer, type Login } from './TestServer';

export { centreOf } from './Finger';
export { expect, type Clinic, type Phone };

interface OpenOptions extends BrowserContextOptions {
  state?: Partial<PhoneState>;
  pages?: Site;
}

interface Fixtures {
  /** When the test starts. The clock runs on from there. */
  now: string;
  settings: ClinicSettings;
  /** The one clock of the server and all phones. */
  clock: { now(): number; set(instant: string): Promise<void>; advance(ms: number): Promise<void> };
  clinic: Clinic;
  /** The sample clinic's logins. A worker's tests share it, so they only read. */
  sample: typeof testLogins;
  phones: Phone[];
  /** Starts the app on a new phone, signed in unless `login` is null. */
  open(login: Login | null, route?: string, options?: OpenOptions): Promise<Phone>;
}

// The browser itself logs each refusal and lost connection, though the app handles them.
const isFailedCall = (line: string) =>
  /^(Failed to load resource|WebSocket connection).*\/v1\//.test(line);

// The preview is a development build, in which Reanimated points this setting out.
const isReducedMotionNote = (line: string) => line.startsWith('[Reanimated] Reduced motion');

export const test = base.extend<Fixtures, { server: TestServer }>({
  now: ['2027-01-07T12:05:00+01:00', { option: true }],
  settings: [{}, { option: true }],

  server: [
    async ({}, provide, { workerIndex }) => {
      const server = new TestServer(workerIndex);
      try {
        await server.start();
        await provide(server);
      } finally {
        await server.stop();
      }
    },
    { scope: 'worker' },
  ],

  phones: ({}, provide) => provide([]),

  clock: async ({ server, phones, now }, provide) => {
    async function advance(ms: number) {
      server.clockShift += ms;
      await Promise.all(phones.map((phone) => phone.set({ clockShift: server.clockShift })));
    }
    const set = (instant: string) => advance(Date.parse(instant) - server.clock());
    await set(now);
    await provide({ now: server.clock, set, advance });
  },

  clinic: async ({ server, settings, clock: _started }, provide) =>
    provide(await makeClinic(server, settings)),

  sample: async ({ server, clock }, provide) => {
    await loadSampleClinic({ admin: server.admin, now: clock.now() });
    await provide(testLogins);
  },

  open: async ({ browser, server, phones, clock: _started }, provide) => {
    const complaints: string[] = [];
    const opened: { close(): Promise<void> }[] = [];

    await provide(async (login, route = '/', { state, pages = appSite, ...options } = {}) => {
      const gateway = await openGateway(pages, server.url);
      const signInAs = login && { email: login.email, password: login.password };
      const value = JSON.stringify({
        // A banner would cover the header, so a test that wants banners grants them.
        state: { clockShift: server.clockShift, signInAs, pushPermission: 'denied', ...state },
      });
      const origins = [{ origin: gateway.url, localStorage: [{ name: PHONE_STATE_KEY, value }] }];
      const context = await browser.newContext({
        baseURL: gateway.url,
        storageState: { cookies: [], origins },
        ...options,
      });
      opened.push(context, gateway);

      context.on('weberror', (failure) => complaints.push(failure.error().stack));
      context.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        complaints.push(`${message.text()} (${message.location().url.split('?')[0]})`);
      });

      const page = await context.newPage();
      const phone = new Phone(page, await context.newCDPSession(page), gateway);
      await phone.restart(route);
      phones.push(phone);
      return phone;
    });

    for (const part of opened) await part.close();
    const unexpected = [...new Set(complaints)].filter(
      (line) => !isFailedCall(line) && !isReducedMotionNote(line),
    );
    expect(unexpected, 'errors and warnings in the console').toEqual([]);
  },
});
