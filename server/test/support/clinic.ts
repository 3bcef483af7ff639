import { minuteOfClock, timeAt, toInstant } from '@hourwell/core';
import { randomUUID } from 'node:crypto';
import { makeCaller, succeeded } from './caller';

export const PASSWORD = 'a long enough password';
const ZONE = 'Europe/Berlin';

/** `at('2027-01-11 10:00')` on the branches' wall clock. */
export function at(wallClock) {
  return toInstant(timeAt(wallClock.slice(0, 10), minuteOfClock(wallClock.slice(11)), ZONE));
}

/** Maya works at both branches; Jonas and Ruth, the manager, only at the main one. */
export function businessFile(terms = {}) {
  const key = `clinic-${randomUUID().slice(0, 8)}`;
  const person = (name, role, branches) => {
    const own = name.toLowerCase();
    return { key: own, name, email: `${own}@${key}.test`, role, branches };
  };
  return {
    key,
    name: 'Riverside Therapy',
    currency: 'EUR',
    bufferMinutes: 15,
    canAddPayment: true,
    canDeletePayment: true,
    branches: [
      { key: 'main', name: 'Riverside', timezone: ZONE },
      { key: 'annex', name: 'Annex', timezone: ZONE },
    ],
    services: [
      { key: 'individual', name: 'Individual therapy', durationMin: 60, price: 700 },
      { key: 'couples', name: 'Couples therapy', durationMin: 90, price: 1000 },
    ],
    practitioners: [
      person('Maya', 'practitioner', ['main', 'annex']),
      person('Jonas', 'practitioner', ['main']),
      person('Ruth', 'manager', ['main']),
    ],
    ...terms,
  };
}

export async function signIn(server, email, password = PASSWORD) {
  const reply = await makeCaller(server).post('/auth/sign-in', { email, password });
  const { token, practitioner } = succeeded(reply);
  return Object.assign(makeCaller(server, token), { id: practitioner.id, email });
}

/** A business of the test's own, with everyone signed in, open 09:00–18:00, and one client. */
export async function makeClinic(server, terms = {}) {
  const file = businessFile(terms);
  const { business, branches, services, practitioners } = await server.admin.apply(file);
  const ids = Object.fromEntries([...branches, ...services].map(({ key, id }) => [key, id]));
  const hours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '18:00' }));
  const people = {};
  for (const { key, email, branchIds } of practitioners) {
    await server.admin.setPassword(email, PASSWORD);
    people[key] = await signIn(server, email);
    for (const branchId of branchIds) await people[key].run('setWorkingHours', { branchId, hours });
  }
  const { maya, jonas, ruth } = people;
  const contact = { name: 'Ayla Demir', phone: '(202) 555-0142', notes: 'Prefers mornings' };
  const [client] = (await maya.run('addClient', { id: randomUUID(), ...contact })).clients;

  const clinic = {
    file,
    business,
    ids,
    maya,
    jonas,
    ruth,
    client,
    platform: makeCaller(server, await server.admin.issueKey(file.key)),

    /** Edits the business file and applies it again. */
    change(edit) {
      edit(file);
      return server.admin.apply(file);
    },

    booking: (wallClock, fields?) => ({
      id: randomUUID(),
      clientId: client.id,
      serviceId: ids.individual,
      branchId: ids.main,
      start: at(wallClock),
      ...fields,
    }),
    async book(wallClock, fields?) {
      return (await maya.run('book', clinic.booking(wallClock, fields))).appointments[0];
    },
    async invoice(wallClock, fields?) {
      const { id } = await clinic.book(wallClock, fields);
      await maya.run('complete', { id });
      return (await maya.run('issueInvoice', { id: randomUUID(), appointmentIds: [id] }))
        .invoices[0];
    },
    payment: ({ id, clientId }, amount) => ({
      id: randomUUID(),
      clientId,
      invoiceId: id,
      amount,
      method: 'card',
    }),
    request: (wallClock, fields?) => ({
      id: randomUUID(),
      practitioner: 'maya',
      branch: 'main',
      service: 'individual',
      start: at(wallClock),
      client: { key: 'c-1', name: 'Noor Haddad', email: 'noor@example.test' },
      ...fields,
    }),
    async requested(wallClock, fields?) {
      const request = clinic.request(wallClock, fields);
      return succeeded(await clinic.platform.post('/platform/requests', request)).appointments[0];
    },
  };
  return clinic;
}
