import { addDays, decimalText } from '@hourwell/core';
import { randomUUID } from 'node:crypto';
import { succeeded } from './caller';
import { at, makeClinic } from './clinic';

const BOOKABLE_DAY_COUNT = 80;
const ADDED_CLIENT_NAME = 'Yusuf Marlowe';
const platformClient = {
  name: 'Zofia Quill',
  phone: '+49 30 5550 1987',
  email: 'quill@example.test',
};

/** The text of every note, reason and label in the private practice. */
export const PRIVATE_NOTE = 'In confidence';

/** Every private price and payment is at least this amount; no other number in a reply is. */
export const PRIVATE_AMOUNT = 73_119_457;

export const privateTexts = [...Object.values(platformClient), ADDED_CLIENT_NAME, PRIVATE_NOTE];

/** Returns the private texts and amounts that occur anywhere in `body`. */
export function findPrivateValues(body) {
  const amounts = [];
  const json = JSON.stringify(body, (_, value) => {
    if (typeof value === 'number' && Math.abs(value) >= PRIVATE_AMOUNT) amounts.push(value);
    return value;
  });
  const texts = [...privateTexts, decimalText(PRIVATE_AMOUNT)];
  return [...texts.filter((text) => json.includes(text)), ...amounts];
}

/**
 * A clinic in which Maya treats two clients at the annex only: one from the platform (`clientId`)
 * and one whom she added (`addedClientId`). Nobody at the main branch may see any of it.
 */
export async function createPrivatePractice(server) {
  const clinic = await makeClinic(server);
  const { maya, ids } = clinic;
  const { services } = await clinic.change((file) =>
    file.services.push({ key: 'emdr', name: 'EMDR', durationMin: 30, price: 90 }),
  );
  let usedSlotCount = 0;

  const practice = {
    ...clinic,
    clientId: undefined,
    addedClientId: randomUUID(),
    serviceId: services.find(({ key }) => key === 'emdr').id,
    platformKeys: { practitioner: 'maya', branch: 'annex', service: 'emdr' },
    scope: { practitionerId: maya.id, branchId: ids.annex },

    allocateStart() {
      const slotIndex = usedSlotCount++;
      const day = addDays('2027-01-11', slotIndex % BOOKABLE_DAY_COUNT);
      return at(`${day} ${10 + Math.floor(slotIndex / BOOKABLE_DAY_COUNT)}:00`);
    },
    buildBooking: (clientId = practice.clientId) => ({
      id: randomUUID(),
      ...practice.scope,
      clientId,
      serviceId: practice.serviceId,
      start: practice.allocateStart(),
    }),
    buildRequest: () => ({
      id: randomUUID(),
      ...practice.platformKeys,
      start: practice.allocateStart(),
      client: { key: 'z-1', ...platformClient },
    }),
    buildLeave: () => ({
      id: randomUUID(),
      ...practice.scope,
      from: '2027-06-01',
      to: '2027-06-02',
      reason: PRIVATE_NOTE,
    }),
    buildBlock: () => ({
      id: randomUUID(),
      ...practice.scope,
      kind: 'blocked',
      label: PRIVATE_NOTE,
      start: at('2027-05-03 10:00'),
      end: at('2027-05-03 11:00'),
      repeat: { everyWeeks: 1, until: '2027-05-17', weekdays: [1] },
    }),

    /** Creates a platform request and runs `commandTypes` on it in order. */
    async createAppointment(...commandTypes) {
      const request = practice.buildRequest();
      let changes = succeeded(await clinic.platform.post('/platform/requests', request));
      for (const type of commandTypes) changes = await maya.run(type, { id: request.id });
      return changes.appointments[0];
    },
    async createInvoice() {
      const { id } = await practice.createAppointment('accept', 'complete');
      const input = { id: randomUUID(), appointmentIds: [id] };
      return (await maya.run('issueInvoice', input)).invoices[0];
    },
    async createPayment() {
      const input = clinic.payment(await practice.createInvoice(), PRIVATE_AMOUNT);
      return (await maya.run('addPayment', input)).payments[0];
    },
    createBooking: async (clientId?) =>
      (await maya.run('book', practice.buildBooking(clientId))).appointments[0],
    createLeave: async () => (await maya.run('addLeave', practice.buildLeave())).leaves[0],
    createBlock: async () =>
      (await maya.run('addOverride', practice.buildBlock())).slotOverrides[0],
    async createSpecialPrice(serviceId) {
      const input = { clientId: practice.clientId, serviceId };
      await maya.run('setSpecialPrice', { ...input, amount: PRIVATE_AMOUNT });
      return input;
    },
  };

  practice.clientId = (await practice.createAppointment()).clientId;
  await maya.run('editClient', { id: practice.clientId, notes: PRIVATE_NOTE });
  await practice.createSpecialPrice(practice.serviceId);
  await maya.run('addClient', { id: practice.addedClientId, name: ADDED_CLIENT_NAME });
  await practice.createBooking(practice.addedClientId);
  return practice;
}
