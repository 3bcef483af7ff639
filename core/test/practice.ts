import {
  RowStore,
  decide,
  defaultSettings,
  derivedId,
  money,
  numberInvoices,
  requestAppointment,
  runCommand,
  stampChanges,
  timeAt,
  toInstant,
  minuteOfClock,
} from '../index';

/** A small business in memory, with the real rules around it. */
export function makePractice({
  zone = 'Europe/Berlin',
  now = '2027-01-10T07:00:00Z',
  onCommit = undefined,
  ...terms
} = {}) {
  let version = 0;
  let lastInvoice = 0;
  let idsMade = 0;
  const rows = new RowStore();
  const newId = () => derivedId('test', ++idsMade);
  const business = {
    id: newId(),
    version,
    key: 'riverside',
    name: 'Riverside Therapy',
    currency: 'EUR',
    bufferMinutes: 15,
    canAddPayment: true,
    canDeletePayment: true,
    cancellationHours: 24,
    weekStartsOn: 1,
    invoiceDetails: { address: null, taxNumber: null, footer: null },
    ...terms,
  };
  rows.put('businesses', business);

  function define(table, name, fields) {
    const row = {
      id: newId(),
      version,
      businessId: business.id,
      key: name,
      name,
      active: true,
      ...fields,
    };
    rows.put(table, row);
    return row;
  }
  const main = define('branches', 'Riverside', { timezone: zone });
  const annex = define('branches', 'Annex', { timezone: zone });
  const person = (name, role, branches) =>
    define('practitioners', name, {
      ...defaultSettings,
      email: `${name.toLowerCase()}@example.test`,
      role,
      branchIds: branches.map(({ id }) => id),
      retiredBranchIds: [],
    });

  function commit(outcome) {
    if (!outcome.ok) return outcome;
    const numbered = numberInvoices(outcome.changes, lastInvoice);
    lastInvoice = numbered.lastNumber;
    const changes = stampChanges(numbered.changes, ++version);
    rows.merge(changes);
    onCommit?.(changes);
    return { ok: true, changes };
  }

  function succeeded(outcome) {
    if (!outcome.ok) throw new Error(`Refused: ${outcome.refusal.message}`);
    return outcome.changes;
  }

  const practice = {
    rows,
    business,
    main,
    annex,
    newId,
    commit,
    now: Date.parse(now),
    me: person('Maya', 'practitioner', [main, annex]),
    colleague: person('Jonas', 'practitioner', [main]),
    manager: person('Ruth', 'manager', [main]),
    individual: define('services', 'Individual therapy', { durationMin: 60, price: money(70000) }),
    couples: define('services', 'Couples therapy', { durationMin: 90, price: money(100000) }),

    /** `at('2027-01-11 10:00')` on the branches' wall clock. */
    at: (wallClock) =>
      toInstant(timeAt(wallClock.slice(0, 10), minuteOfClock(wallClock.slice(11)), zone)),

    attempt(type, input, { actor = practice.me, madeAt } = {}) {
      const command = { type, input, key: newId(), madeAt };
      return commit(runCommand(rows, { business, actor, receivedAt: practice.now }, command));
    },
    run: (type, input, options) => succeeded(practice.attempt(type, input, options)),
    refusalOf: (type, input, options) => practice.attempt(type, input, options).refusal?.code,

    asPlatform(rule, input) {
      const occasion = {
        business,
        actor: null,
        now: practice.now,
        receivedAt: practice.now,
        seed: newId(),
      };
      return commit(decide(rows, occasion, (context) => rule(context, input)));
    },

    booking: (wallClock, fields) => ({
      id: newId(),
      clientId: practice.client.id,
      serviceId: practice.individual.id,
      branchId: main.id,
      start: practice.at(wallClock),
      ...fields,
    }),
    book: (wallClock, fields) =>
      practice.run('book', practice.booking(wallClock, fields)).appointments[0],
    request(wallClock, fields) {
      const request = {
        ...practice.booking(wallClock),
        practitionerId: practice.me.id,
        client: practice.client,
        ...fields,
      };
      return succeeded(practice.asPlatform(requestAppointment, request)).appointments[0];
    },
    openEveryDay(start, end, branchId = main.id) {
      const hours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start, end }));
      return practice.run('setWorkingHours', { branchId, hours });
    },
  };

  practice.openEveryDay('09:00', '18:00');
  practice.openEveryDay('09:00', '18:00', annex.id);
  practice.client = practice.run('addClient', { id: newId(), name: 'Ayla Demir' }).clients[0];
  return practice;
}
