import {
  RowStore,
  dayAt,
  derivedId,
  minuteOfClock,
  requestFor,
  timeAt,
  toInstant,
  type Appointment,
  type Branch,
  type Changes,
  type Client,
  type CommandInput,
  type CommandType,
  type Intent,
  type Invoice,
  type Package,
  type Practitioner,
  type Service,
} from '@hourwell/core';
import { expect } from '@playwright/test';
import { businessFile, type ClinicSettings } from './businessFile';
import type { Login, TestServer } from './TestServer';

export type Person = Practitioner & Login;
type Acting = { as?: Person; madeAt?: string };
type Place = { as?: Person; service?: Service; branch?: Branch };

const PASSWORD = 'a quiet river bend';
const newId = () => crypto.randomUUID();
let businessesMade = 0;

/** A new business on the server, and short ways to arrange its data through the real routes. */
export async function makeClinic(server: TestServer, settings: ClinicSettings) {
  const { zone = 'Europe/Berlin', hours = { start: '09:00', end: '18:00' }, ...fields } = settings;
  const file = { ...businessFile(++businessesMade, zone), ...fields };
  const setup = await server.admin.apply(file);
  const platformKey = await server.admin.issueKey(file.key);
  await Promise.all(
    setup.practitioners.map(({ email }) => server.admin.setPassword(email, PASSWORD)),
  );

  const keyed = <Row extends { key: string }>(rows: Row[], key: string) =>
    rows.find((row) => row.key === key);
  const people: Person[] = setup.practitioners.map((row) => ({ ...row, password: PASSWORD }));
  const ownerOf = ({ practitionerId }) => people.find(({ id }) => id === practitionerId);
  const me = keyed(people, 'maya');
  const main = keyed(setup.branches, 'main');
  const individual = keyed(setup.services, 'individual');
  const tokens = new Map<string, string>();

  async function call(route: string, { as = me, body }: { as?: Person; body?: unknown } = {}) {
    // A sign-in may not outlive a change of the clock.
    const signIn = `${as.id} ${server.clockShift}`;
    if (!tokens.has(signIn)) tokens.set(signIn, (await server.signIn(as)).token);
    return server.call(route, { token: tokens.get(signIn), body });
  }

  function run<T extends CommandType>(
    type: T,
    input: CommandInput<T>,
    { as, madeAt }: Acting = {},
  ): Promise<Changes> {
    const { method, path, body } = requestFor({ ...({ type, input } as Intent), madeAt });
    return call(`${method} ${path}`, { as, body });
  }

  const platform = (route: string, body?: unknown) =>
    server.call(route, { token: platformKey, body });
  const today = () => dayAt(server.clock(), zone);

  /** `at('10:00')` today or `at('2027-01-11 10:00')`, on the branches' wall clock. */
  function at(wallClock: string) {
    const day = wallClock.slice(0, -6) || today();
    return toInstant(timeAt(day, minuteOfClock(wallClock.slice(-5)), zone));
  }

  const week = hours && [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, ...hours }));
  for (const as of week ? people : []) {
    for (const branchId of as.branchIds)
      await run('setWorkingHours', { branchId, hours: week }, { as });
  }

  return {
    file,
    business: setup.business,
    me,
    colleague: keyed(people, 'jonas'),
    manager: keyed(people, 'ruth'),
    main,
    annex: keyed(setup.branches, 'annex'),
    checkIn: keyed(setup.services, 'check-in'),
    individual,
    couples: keyed(setup.services, 'couples'),
    newId,
    today,
    at,
    call,
    run,
    platform,

    async addClient(name: string, { as, ...details }: Acting & Partial<Client> = {}) {
      return (await run('addClient', { id: newId(), name, ...details }, { as })).clients[0];
    },

    /** A day up to 90 days back works too: the booking then counts as made on that day. */
    async book(
      client: Client,
      wallClock: string,
      { as, service = individual, branch = main }: Place = {},
    ) {
      const start = at(wallClock);
      const madeAt = start < at('00:00') ? start : undefined;
      const booking = {
        id: newId(),
        clientId: client.id,
        serviceId: service.id,
        branchId: branch.id,
        start,
      };
      return (await run('book', booking, { as, madeAt })).appointments[0];
    },

    async complete(session: Appointment, madeAt?: string) {
      return (await run('complete', { id: session.id }, { as: ownerOf(session), madeAt }))
        .appointments[0];
    },

    async invoice(sessions: Appointment[], madeAt?: string) {
      const invoice = { id: newId(), appointmentIds: sessions.map(({ id }) => id) };
      return (await run('issueInvoice', invoice, { as: ownerOf(sessions[0]), madeAt })).invoices[0];
    },

    async pay(invoice: Invoice, amount: number, details: Partial<CommandInput<'addPayment'>> = {}) {
      const { id: invoiceId, clientId } = invoice;
      const payment = {
        id: newId(),
        clientId,
        invoiceId,
        amount,
        method: 'cash' as const,
        ...details,
      };
      return (await run('addPayment', payment, { as: ownerOf(invoice) })).payments[0];
    },

    /** A client asks for a time through the booking platform. */
    async request(
      name: string,
      wallClock: string,
      { as = me, service = individual, branch = main }: Place = {},
    ): Promise<Appointment> {
      const id = newId();
      const start = at(wallClock);
      const client = { key: derivedId(name), name };
      const place = { practitioner: as.key, branch: branch.key, service: service.key };
      await platform('POST /platform/requests', { id, start, client, ...place });
      const day = dayAt(Date.parse(start), zone);
      const { appointments } = await call(`GET /appointments?from=${day}&to=${day}`, { as });
      return appointments.find((appointment) => appointment.id === id);
    },

    /** The platform's route knows only its own clients, so this takes the operator's way. */
    async addPackage(client: Client, totalSessions: number, details: Partial<Package> = {}) {
      const granted = {
        id: newId(),
        version: 0,
        clientId: client.id,
        serviceId: individual.id,
        totalSessions,
        usedSessions: 0,
        expiresAt: null,
        ...details,
      };
      await server.admin.importRows(file.key, { packages: [granted] });
      return granted;
    },

    registerForEvent: (title: string, { key } = me) =>
      platform('POST /platform/event-registrations', { id: newId(), practitioner: key, title }),

    /** Changes fields of the business file, such as a payment flag. */
    change: (change: object) => platform('PUT /platform/business', Object.assign(file, change)),

    changePerson({ key }: Person, change: object) {
      Object.assign(keyed(file.practitioners, key), change);
      return platform('PUT /platform/business', file);
    },

    /** All that the server would now give this person's phone. */
    async rows(as = me) {
      const rows = new RowStore();
      let page;
      do {
        const query = page ? `?${new URLSearchParams({ cursor: page.cursor })}` : '';
        page = await call(`GET /sync${query}`, { as });
        rows.merge(page);
      } while (page.more);
      return rows;
    },

    /** Waits for a mail with a code, and takes it out of the caught mail. */
    async codeSentTo({ email }: Login) {
      const find = () =>
        server.mail.findIndex(({ to, text }) => to === email && /\b\d{8}\b/.test(text));
      await expect.poll(find, `a code mailed to ${email}`).not.toBe(-1);
      return server.mail.splice(find(), 1)[0].text.match(/\b\d{8}\b/)[0];
    },
  };
}

export type Clinic = Awaited<ReturnType<typeof makeClinic>>;
