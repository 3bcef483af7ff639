import { DAY_MS, HOUR_MS, MINUTE_MS, asSeen, balanceOf, toInstant, utcDayAt } from '@hourwell/core';
import { currentDesk } from '@/stores/currentDesk';

/** Everyone works on the same two days, so that phones often want the same time or session. */
export function randomTime(dice, firstMidnight) {
  const day = firstMidnight + dice.between(0, 1) * DAY_MS;
  return day + 8 * HOUR_MS + dice.between(0, 14) * 30 * MINUTE_MS;
}

const weights = {
  book: 16,
  move: 7,
  complete: 8,
  noShow: 3,
  cancel: 2,
  reopen: 2,
  waive: 1,
  billNoShow: 3,
  issueInvoice: 8,
  voidInvoice: 1,
  addPayment: 8,
  deletePayment: 2,
  addClient: 1,
  editClient: 1,
  setSpecialPrice: 1,
  removeSpecialPrice: 1,
  addOverride: 1,
  freeTime: 1,
  editOverride: 1,
  addLeave: 1,
  removeLeave: 8,
  changeSettings: 1,
};

/** Something that the user of this phone might try next. The rules refuse a good part of it. */
export function randomIntent(dice, { rows, account }, firstMidnight) {
  const { practitioners } = currentDesk(rows, account.id, {});
  const { id: practitionerId, businessId } = dice.pick(practitioners);
  const branchId = dice.pick(currentDesk(rows, account.id, { practitionerId }).branches).id;
  const days = { start: firstMidnight - DAY_MS, end: firstMidnight + 2 * DAY_MS };
  const oneOf = (list) => (list.length > 0 ? dice.pick(list) : {});
  const session = (...statuses) =>
    oneOf(
      rows
        .during('appointments', practitionerId, days)
        .filter(({ status }) => statuses.includes(status)),
    );

  const id = dice.uuid();
  const clientId = oneOf(rows.where('clients', 'businessId', businessId).slice(-6)).id;
  const serviceId = oneOf(rows.where('services', 'businessId', businessId)).id;
  const time = randomTime(dice, firstMidnight);
  const start = toInstant(time);
  const range = { practitionerId, start, end: toInstant(time + dice.between(1, 3) * HOUR_MS) };
  const completed = session('completed');
  const invoice = rows.get('invoices', session('completed', 'noShow').invoiceId) ?? {};

  const inputs = {
    book: () => ({ id, practitionerId, branchId, clientId, serviceId, start }),
    move: () => ({ ...asSeen(session('scheduled')), start }),
    complete: () => asSeen(session('scheduled')),
    noShow: () => asSeen(session('scheduled')),
    cancel: () => ({ ...asSeen(session('scheduled')), by: 'client' }),
    reopen: () => asSeen(session('completed', 'noShow', 'cancelled')),
    waive: () => asSeen(session('noShow')),
    billNoShow: () => ({ ...asSeen(session('noShow')), invoiceId: id }),
    issueInvoice: () => ({
      id,
      appointmentIds: [completed.id],
      expect: { total: completed.price },
    }),
    voidInvoice: () => ({ id: invoice.id, reason: 'Wrong client' }),
    addPayment: () => ({
      id,
      clientId: invoice.clientId,
      invoiceId: dice.pick([invoice.id, null]),
      amount: invoice.id && dice.pick([balanceOf(invoice), 1000]),
      method: 'cash',
    }),
    deletePayment: () => ({ id: oneOf(rows.where('payments', 'invoiceId', invoice.id)).id }),
    addClient: () => ({ id, name: `Client ${id.slice(0, 4)}` }),
    editClient: () => ({ id: clientId, notes: id }),
    setSpecialPrice: () => ({ clientId, serviceId, amount: dice.between(0, 9) * 1000 }),
    removeSpecialPrice: () => ({ clientId, serviceId }),
    addOverride: () => ({ id, branchId, kind: dice.pick(['blocked', 'available']), ...range }),
    freeTime: () => range,
    editOverride: () => ({
      id: oneOf(rows.during('slotOverrides', practitionerId, days)).id,
      newId: id,
      ...range,
    }),
    addLeave: () => ({
      id,
      practitionerId,
      from: utcDayAt(time),
      to: utcDayAt(time),
      reason: 'Ill',
    }),
    removeLeave: () => ({ id: oneOf(rows.where('leaves', 'practitionerId', practitionerId)).id }),
    changeSettings: () => ({ notifyEvents: dice.percent(50) }),
  };
  const type = dice.weighted(weights);
  return { type, input: inputs[type]() };
}
