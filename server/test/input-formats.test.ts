import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { at, makeClinic } from './support/clinic';
import { serveForTests } from './support/server';

const server = serveForTests();

let clinic;
beforeAll(async () => {
  clinic = await makeClinic(server);
});

test('a retry with null optional fields is the same request as one without them', async () => {
  const { maya, invoice, payment } = clinic;
  const input = payment(await invoice('2027-01-11 10:00'), 100);
  const key = randomUUID();
  const firstReply = await maya.run('addPayment', input, { key });

  const nullInput = { ...input, paidAt: null, expect: null };

  expect(await maya.run('addPayment', nullInput, { key, madeAt: null })).toEqual(firstReply);
});

test('a null practitionerId defaults to the caller', async () => {
  const appointment = await clinic.book('2027-01-12 10:00', { practitionerId: null });
  expect(appointment.practitionerId).toBe(clinic.maya.id);
});

test('madeAt accepts the same formats as other instants', async () => {
  const input = { id: randomUUID(), name: 'Ben Ott' };
  const { clients } = await clinic.maya.run('addClient', input, { madeAt: '2027-01-09 18:30+01' });
  expect(clients[0].createdAt).toBe(at('2027-01-09 18:30'));
});

test.each([
  ['no content type', {}],
  ['a JSON content type', { 'content-type': 'application/json' }],
  ['a form content type', { 'content-type': 'application/x-www-form-urlencoded' }],
  ['a text content type', { 'content-type': 'text/plain' }],
])('an action accepts an empty body with %s', async (_, contentHeaders) => {
  const { id } = await clinic.book('2027-01-13 10:00');
  const headers = { 'idempotency-key': randomUUID(), ...contentHeaders };

  const reply = await clinic.maya.request(
    'POST',
    `/appointments/${id}/no-show`,
    undefined,
    headers,
  );

  expect(reply.body).toMatchObject({ appointments: [{ status: 'noShow' }] });
});

test('an empty query parameter counts as omitted', async () => {
  const period = { from: '2027-01-01', to: '2027-01-31' };
  const query = { ...period, basis: '', branchId: '', practitionerId: '' };

  expect(await clinic.maya.read('/reports', query)).toEqual(
    await clinic.maya.read('/reports', period),
  );
});

test('/live accepts the bare token as its first message', async () => {
  const { messages } = await clinic.maya.listen(`${clinic.maya.token}\n`);
  expect(messages).toEqual([{ version: expect.any(Number) }]);
});

test('an unknown route returns 404 for a body of any content type', async () => {
  const reply = await clinic.maya.request('POST', '/unknown', 'a=b', {
    'content-type': 'text/plain',
  });
  expect(reply.status).toBe(404);
});
