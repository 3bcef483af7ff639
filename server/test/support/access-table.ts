import { randomUUID } from 'node:crypto';
import {
  expectForAll,
  expectForOtherPlatform,
  forbidden,
  idTaken,
  notFound,
  ownDataOnly,
  platformOnly,
} from './access-statuses';
import { PASSWORD, at } from './clinic';
import { PRIVATE_AMOUNT, PRIVATE_NOTE } from './private-practice';

const reason = PRIVATE_NOTE;
const year = { from: '2027-01-01', to: '2027-12-31' };
const page = { limit: 5, after: `2027-12-01_2027-12-01T10:00:00.000Z_${randomUUID()}` };
const contact = { name: 'Ben Ott', phone: '030 5550 142', email: 'ben@example.test' };
const keyedClient = { key: 'b-1', ...contact };
const hours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '08:00', end: '18:00' }));

export const buildEmpty = () => ({});
const buildReason = () => ({ reason });
const buildStart = (practice) => ({ start: practice.allocateStart() });
const buildRegistration = () => ({ id: randomUUID(), practitioner: 'maya', title: 'Workshop' });
const pickId = async (createdRow) => ({ id: (await createdRow).id });
const targetScope = (fields) => (practice) => ({ ...year, ...practice.scope, ...fields });

/** Returns an input builder for a new request that has been through `commandTypes`. */
function targetAppointment(commandTypes, buildFields = buildEmpty) {
  return async (practice) => {
    const { id, status, start } = await practice.createAppointment(...commandTypes);
    const madeAt = at('2027-01-10 07:00');
    return { id, expect: { status, start }, madeAt, ...buildFields(practice) };
  };
}

async function buildPayment({ payment, createInvoice }, fields) {
  return { ...payment(await createInvoice(), PRIVATE_AMOUNT), ...fields };
}

/** A cursor at version 0 makes `/sync` replay every write instead of starting a full load. */
async function buildInitialCursor({ maya }) {
  await maya.pull();
  return { cursor: maya.cursor.replace(/_\d+$/, '_0') };
}

const publicRoutes = [
  ['GET /openapi.json', expectForAll('200'), buildEmpty],
  [
    'POST /auth/sign-in',
    expectForAll('401 wrongPassword'),
    ({ maya }) => ({ email: maya.email, password: 'not her password' }),
  ],
  ['POST /auth/codes', expectForAll('200'), () => ({ email: `${randomUUID()}@example.test` })],
  [
    'POST /auth/password',
    expectForAll('400 codeInvalid'),
    ({ maya }) => ({ email: maya.email, code: '12345678', password: PASSWORD }),
  ],
];

const accountRoutes = [
  ['POST /auth/sign-out', ownDataOnly, buildEmpty],
  ['GET /sync', ownDataOnly, buildEmpty],
  ['GET /sync', ownDataOnly, buildInitialCursor],
  ['PATCH /settings', ownDataOnly, () => ({ summaryTime: '23:00', courseReminder: 'daily' })],
  [
    'POST /notifications/read',
    ownDataOnly,
    async ({ platform }) => {
      const registration = buildRegistration();
      await platform.post('/platform/event-registrations', registration);
      return { ids: [registration.id] };
    },
  ],
];

const appointmentRoutes = [
  ['GET /appointments', ownDataOnly, () => year],
  // A manager who shares a branch with Maya gets her annex bookings as Busy.
  [
    'GET /appointments',
    { ...forbidden, managerOfMain: '200' },
    ({ maya }) => ({ ...year, practitionerId: maya.id }),
  ],
  ['GET /appointments/:id', notFound, (practice) => pickId(practice.createAppointment())],
  ['POST /appointments', forbidden, (practice) => practice.buildBooking()],
  // The start is outside working hours, because a booking at the main branch would share the client.
  [
    'POST /appointments',
    { ...notFound, managerElsewhere: '403 notPermitted', owner: '409 outsideHours' },
    ({ booking, addedClientId }) => booking('2027-01-11 03:00', { clientId: addedClientId }),
  ],
  ['DELETE /appointments/:id', notFound, (practice) => pickId(practice.createBooking())],
  ['POST /appointments/:id/accept', notFound, targetAppointment([], buildStart)],
  ['POST /appointments/:id/decline', notFound, targetAppointment([], buildReason)],
  ['POST /appointments/:id/move', notFound, targetAppointment([], buildStart)],
  [
    'POST /appointments/:id/cancel',
    notFound,
    targetAppointment(['accept'], () => ({ by: 'client', late: false, reason })),
  ],
  ['POST /appointments/:id/complete', notFound, targetAppointment(['accept'])],
  ['POST /appointments/:id/no-show', notFound, targetAppointment(['accept'])],
  ['POST /appointments/:id/waive', notFound, targetAppointment(['accept', 'noShow'], buildReason)],
  ['POST /appointments/:id/reopen', notFound, targetAppointment(['accept', 'noShow'], buildReason)],
  [
    'POST /appointments/:id/bill-no-show',
    notFound,
    targetAppointment(['accept', 'noShow'], () => ({ invoiceId: randomUUID() })),
  ],
];

const billingRoutes = [
  ['GET /invoices', ownDataOnly, () => year],
  ['GET /invoices', forbidden, targetScope(page)],
  ['GET /invoices/:id', notFound, (practice) => pickId(practice.createInvoice())],
  [
    'POST /invoices',
    notFound,
    async ({ createAppointment }) => ({
      id: randomUUID(),
      appointmentIds: [(await createAppointment('accept', 'complete')).id],
    }),
  ],
  [
    'POST /invoices/:id/void',
    notFound,
    async ({ createInvoice }) => ({ id: (await createInvoice()).id, reason }),
  ],
  [
    'POST /payments',
    notFound,
    (practice) =>
      buildPayment(practice, { paidAt: at('2027-01-09 10:00'), expect: { total: PRIVATE_AMOUNT } }),
  ],
  ['POST /payments', notFound, (practice) => buildPayment(practice, { invoiceId: null })],
  ['DELETE /payments/:id', notFound, (practice) => pickId(practice.createPayment())],
];

const clientRoutes = [
  ['GET /clients', ownDataOnly, buildEmpty],
  ['GET /clients/:id/history', notFound, ({ clientId }) => ({ id: clientId })],
  ['GET /clients/:id/history', notFound, ({ addedClientId }) => ({ id: addedClientId })],
  ['POST /clients', idTaken, ({ clientId }) => ({ id: clientId, name: 'Someone Else' })],
  ['POST /clients', ownDataOnly, () => ({ id: randomUUID(), ...contact })],
  [
    'PATCH /clients/:id',
    notFound,
    ({ addedClientId }) => ({ id: addedClientId, notes: PRIVATE_NOTE, status: 'active' }),
  ],
  [
    'PUT /clients/:clientId/special-prices/:serviceId',
    notFound,
    ({ clientId, serviceId }) => ({
      clientId,
      serviceId,
      amount: PRIVATE_AMOUNT,
      endDate: year.to,
    }),
  ],
  [
    'DELETE /clients/:clientId/special-prices/:serviceId',
    notFound,
    ({ createSpecialPrice, ids }) => createSpecialPrice(ids.couples),
  ],
];

const calendarRoutes = [
  ['PUT /working-hours', forbidden, ({ scope }) => ({ ...scope, hours })],
  ['POST /leaves', forbidden, (practice) => practice.buildLeave()],
  [
    'POST /leaves',
    idTaken,
    async ({ createLeave }) => ({ id: (await createLeave()).id, ...year, reason: 'Away' }),
  ],
  ['DELETE /leaves/:id', notFound, (practice) => pickId(practice.createLeave())],
  ['POST /slot-overrides', forbidden, (practice) => practice.buildBlock()],
  [
    'POST /slot-overrides',
    idTaken,
    async ({ createBlock }) => {
      const { id, kind, start, end } = await createBlock();
      return { id, kind, start, end };
    },
  ],
  [
    'POST /slot-overrides/free',
    forbidden,
    async ({ createBlock, scope }) => {
      const { kind, start, end } = await createBlock();
      return { ...scope, kind, start, end, following: true };
    },
  ],
  [
    'PUT /slot-overrides/:id',
    notFound,
    async ({ createBlock }) => {
      const { id, start, end, label, repeat, branchId } = await createBlock();
      return { id, newId: randomUUID(), start, end, label, repeat, branchId, following: true };
    },
  ],
  // For another business the row does not exist, so removing it is a no-op.
  [
    'POST /slot-overrides/restore',
    { ...notFound, otherBusiness: '200' },
    async ({ createBlock }) => ({ remove: [(await createBlock()).id], restore: [] }),
  ],
  [
    'POST /slot-overrides/restore',
    forbidden,
    ({ buildBlock }) => ({ remove: [], restore: [{ ...buildBlock(), seriesId: randomUUID() }] }),
  ],
];

const reportRoutes = [
  ['GET /reports', ownDataOnly, () => year],
  ['GET /reports', forbidden, targetScope({ basis: 'billed' })],
  ['GET /reports/rows', forbidden, targetScope({ figure: 'earned', ...page })],
  ...['earned', 'billed', 'owedAfter', 'appointments'].map((figure) => [
    'GET /reports/rows',
    ownDataOnly,
    ({ maya }) => ({ ...year, figure, by: 'practitioner', key: maya.id }),
  ]),
  ...['GET /reports', 'GET /reports/rows', 'GET /invoices'].map((route) => [
    route,
    { ...ownDataOnly, owner: '403 notPermitted', colleague: '403 notPermitted' },
    () => ({ ...year, practitionerId: 'all', ...(route.endsWith('rows') && { figure: 'billed' }) }),
  ]),
];

const platformRoutes = [
  ['PUT /platform/business', expectForOtherPlatform('403 otherBusiness'), ({ file }) => file],
  [
    'GET /platform/availability',
    platformOnly,
    ({ platformKeys }) => ({ ...platformKeys, day: '2027-01-11' }),
  ],
  // Uses another client, because the reply holds the booked price, which is private for `clientId`.
  [
    'POST /platform/requests',
    platformOnly,
    ({ buildRequest }) => ({ ...buildRequest(), client: keyedClient }),
  ],
  ['GET /platform/requests/:id', platformOnly, (practice) => pickId(practice.createAppointment())],
  [
    'PUT /platform/packages/:key',
    platformOnly,
    () => ({ key: 'p-1', client: keyedClient, service: 'emdr', totalSessions: 5 }),
  ],
  [
    'PUT /platform/packages/:key',
    platformOnly,
    () => ({ key: 'p-2', client: 'z-1', service: 'couples', totalSessions: 5, expiresAt: year.to }),
  ],
  // The other business has its own practitioner with the key `maya`.
  ['POST /platform/event-registrations', expectForOtherPlatform('200'), buildRegistration],
];

/**
 * Every HTTP route under `/v1`, the status that each caller must get, and a function that builds
 * a valid input targeting the private practice. A route that is missing here fails the access test.
 */
export const accessTable = [
  ...publicRoutes,
  ...accountRoutes,
  ...appointmentRoutes,
  ...billingRoutes,
  ...clientRoutes,
  ...calendarRoutes,
  ...reportRoutes,
  ...platformRoutes,
].map(([route, expectedStatuses, buildInput], index) => ({
  route,
  expectedStatuses,
  buildInput,
  index,
}));
