import {
  HOUR_MS,
  RowStore,
  addDays,
  dayAt,
  decide,
  edgeAt,
  grantPackage,
  groupRows,
  listRows,
  numberInvoices,
  paymentMethods,
  requestAppointment,
  runCommand,
  stampChanges,
  toInstant,
} from '@hourwell/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

export const FIRST_DAY = '2025-11-20';

const fates = [
  'complete',
  'complete',
  'complete',
  'noShow',
  'late',
  'cancel',
  'stay',
  'request',
  'decline',
];
const moneySteps = ['invoice', 'invoice', 'pay', 'pay', 'pay', 'settle', 'billNoShow'];
const otherSteps = ['waive', 'void', 'deletePayment', 'reopen', 'move', 'leave', 'package'];

export const anyStep = fc.noBias(
  fc.record({
    kind: fc.constantFrom(...fates, ...moneySteps, ...otherSteps),
    hours: fc.nat(120),
    pick: fc.nat(999),
    amount: fc.integer({ min: 1, max: 60_000 }),
  }),
);

/** Plays steps through the real rules in memory. A step that the rules refuse changes nothing. */
export function makeHistory(setup) {
  const { business, branches, services, practitioners } = setup;
  const rows = new RowStore();
  rows.merge({ businesses: [business], branches, services, practitioners });
  let [version, lastNumber, now] = [0, 0, Date.parse(FIRST_DAY)];
  let unsaved = new Map();

  function commit(outcome) {
    if (!outcome.ok) return;
    const numbered = numberInvoices(outcome.changes, lastNumber);
    lastNumber = numbered.lastNumber;
    const changes = rows.merge(stampChanges(numbered.changes, ++version));
    for (const { table, row } of listRows(changes)) unsaved.set(row.id, table);
  }

  const runAs = (actor, type, input) =>
    commit(
      runCommand(rows, { business, actor, receivedAt: now }, { type, input, key: randomUUID() }),
    );
  const asPlatform = (rule, input) =>
    commit(
      decide(rows, { business, actor: null, now, receivedAt: now, seed: randomUUID() }, (context) =>
        rule(context, input),
      ),
    );

  const names = ['=HYPERLINK("x")', 'Işık, "Ayla"', 'Noor Haddad'];
  const hours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '00:00', end: '24:00' }));
  const desks = practitioners.flatMap((actor, index) => {
    const clientId = randomUUID();
    runAs(actor, 'addClient', { id: clientId, name: names[index] });
    return actor.branchIds.map((branchId) => {
      runAs(actor, 'setWorkingHours', { branchId, hours });
      return { actor, clientId, branchId };
    });
  });

  function play({ kind, hours: wait, pick, amount }) {
    now += wait * HOUR_MS;
    const { actor, clientId, branchId } = desks[pick % desks.length];
    const run = (type, input) => runAs(actor, type, input);
    const zone = rows.get('branches', branchId).timezone;
    const today = dayAt(now, zone);
    const start = toInstant(edgeAt(addDays(today, 1), (pick % 22) * 60, zone));
    const serviceId = services[amount % services.length].id;
    const id = randomUUID();
    const booking = { id, clientId, serviceId, branchId, start };
    const open = (status) =>
      rows.all('appointments').filter((row) => row.status === status && !row.invoiceId);
    const owing = rows
      .all('invoices')
      .filter(({ status }) => ['unpaid', 'partial'].includes(status));
    const onOneOf = (candidates, type, inputFor) => {
      const row = candidates[amount % candidates.length];
      if (row)
        runAs(rows.get('practitioners', row.practitionerId), type, {
          id: row.id,
          ...inputFor?.(row),
        });
    };
    const session = (type, input) => {
      run('setSpecialPrice', { clientId, serviceId, amount });
      run('book', booking);
      now = Date.parse(start);
      run(type, { id, ...input });
    };
    const request = () =>
      asPlatform(requestAppointment, {
        ...booking,
        practitionerId: actor.id,
        client: rows.get('clients', clientId),
      });
    // A third of payments are dated back, some to before their invoice.
    const payment = {
      id,
      method: paymentMethods[amount % 3],
      paidAt: toInstant(now - (pick % 3 ? 0 : pick * HOUR_MS)),
    };

    ({
      complete: () => [
        session('complete'),
        play({ kind: 'another', hours: 0, pick, amount: amount + pick }),
      ],
      another: () => pick % 3 && session('complete'),
      noShow: () => session('noShow'),
      late: () => session('cancel', { by: 'client', late: true }),
      cancel: () => session('cancel', { by: amount % 2 ? 'client' : 'practice' }),
      stay: () => run('book', booking),
      request,
      decline: () => [request(), run('decline', { id, reason: 'Full' })],
      invoice: () =>
        onOneOf(open('completed'), 'issueInvoice', (first) => ({
          id,
          appointmentIds: open('completed')
            .filter((row) => row.clientId === first.clientId && row.branchId === first.branchId)
            .map((row) => row.id),
        })),
      pay: () =>
        onOneOf(owing, 'addPayment', (invoice) => ({
          ...payment,
          clientId: invoice.clientId,
          amount,
        })),
      settle: () =>
        onOneOf(owing, 'addPayment', (invoice) => ({
          ...payment,
          clientId: invoice.clientId,
          invoiceId: invoice.id,
          amount: invoice.total - invoice.paid,
        })),
      billNoShow: () => onOneOf(open('noShow'), 'billNoShow', () => ({ invoiceId: id })),
      waive: () => onOneOf(open('noShow'), 'waive'),
      void: () => onOneOf(owing, 'voidInvoice', () => ({ reason: 'Slip' })),
      deletePayment: () => onOneOf(rows.all('payments'), 'deletePayment'),
      reopen: () => onOneOf(rows.all('appointments'), 'reopen'),
      move: () => onOneOf(open('scheduled'), 'move', () => ({ start })),
      leave: () =>
        run('addLeave', {
          id,
          from: addDays(today, -(amount % 20)),
          to: today,
          reason: 'Away',
          branchId: amount % 2 ? branchId : null,
        }),
      package: () =>
        asPlatform(grantPackage, { id, clientId, serviceId, totalSessions: 1, expiresAt: null }),
    })[kind]();
  }

  /** Plays the steps, and returns all that has changed since the last call. */
  function advance(steps) {
    const saved = rows.all('payments');
    steps.forEach(play);
    const touched = [...unsaved].map(([id, table]) => ({ table, row: rows.get(table, id) }));
    unsaved = new Map();
    return {
      written: groupRows(touched.filter(({ row }) => row)),
      deletedPayments: saved.filter(({ id }) => !rows.get('payments', id)),
    };
  }

  return { rows, advance };
}
