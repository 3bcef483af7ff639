import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { makeCaller, succeeded, verdictOf } from './support/caller';
import { at, businessFile, makeClinic } from './support/clinic';
import { serveForTests } from './support/server';

const server = serveForTests();

const offer = { practitioner: 'maya', branch: 'main', service: 'couples', day: '2027-01-11' };

test('a platform key and a sign-in each open only their own routes', async () => {
  const { maya, platform, file } = await makeClinic(server);
  const availability = async (caller) =>
    verdictOf(await caller.get('/platform/availability', offer));
  expect(verdictOf(await platform.get('/clients'))).toBe('401 notSignedIn');
  expect(await availability(maya)).toBe('401 platformKeyInvalid');

  const renewed = makeCaller(server, await server.admin.issueKey(file.key));
  expect(await availability(platform)).toBe('401 platformKeyInvalid');
  expect(await availability(renewed)).toBe('200');
});

test('the platform changes its own business and no other', async () => {
  const { platform, file } = await makeClinic(server);
  const reply = await platform.put('/platform/business', { ...file, bufferMinutes: 30 });
  expect(reply.body).toMatchObject({ businesses: [{ bufferMinutes: 30 }] });

  const other = businessFile();
  expect(verdictOf(await platform.put('/platform/business', other))).toBe('403 otherBusiness');
  expect(await server.admin.findSetup(other.key)).toBeUndefined();
});

describe('availability', () => {
  test('lists the coming starts at which the whole session fits', async () => {
    const { maya, platform, ids, book } = await makeClinic(server);
    await book('2027-01-11 12:00', { branchId: ids.annex });
    const afternoon = { start: at('2027-01-11 15:00'), end: at('2027-01-11 18:00') };
    await maya.run('addOverride', { id: randomUUID(), kind: 'blocked', ...afternoon });
    server.now = Date.parse(at('2027-01-11 09:30'));

    expect(await platform.read('/platform/availability', offer)).toEqual({
      starts: ['10:00', '10:30', '13:00', '13:30'].map((clock) => at(`2027-01-11 ${clock}`)),
    });
  });

  test('names what is unknown, retired or at another branch', async () => {
    const { platform, change } = await makeClinic(server);
    const messageFor = async (fields) =>
      (await platform.get('/platform/availability', { ...offer, ...fields })).body.message;
    expect(await messageFor({ service: 'yoga' })).toMatch(/service does not exist/);
    expect(await messageFor({ practitioner: 'jonas', branch: 'annex' })).toMatch(/does not work/);
    await change((file) => file.services.pop());
    expect(await messageFor({})).toMatch(/Couples therapy is no longer in use/);
  });
});

describe('a request', () => {
  test('is Pending, and reaches its practitioner with the client and a notification', async () => {
    const { maya, requested } = await makeClinic(server);
    await maya.pull();
    const { id } = await requested('2027-01-11 10:00');
    expect(await maya.pullPage()).toMatchObject({
      appointments: [{ id, status: 'pending', source: 'request' }],
      clients: [{ name: 'Noor Haddad', createdBy: null }],
      notifications: [{ kind: 'request', refId: id }],
    });
  });

  test('sent many times is taken once, and its id serves no other request', async () => {
    const { maya, platform, request } = await makeClinic(server);
    const sent = request('2027-01-11 10:00');
    const send = (fields?) => platform.post('/platform/requests', { ...sent, ...fields });

    const replies = (await Promise.all([send(), send(), send()])).map(succeeded);
    expect(replies).toEqual([replies[0], replies[0], replies[0]]);
    await maya.run('accept', { id: sent.id, start: at('2027-01-11 14:00') });
    expect((await send()).body.appointments).toMatchObject([{ status: 'scheduled' }]);
    expect(verdictOf(await send({ start: at('2027-01-12 10:00') }))).toBe('409 idTaken');

    const [page] = await maya.pull();
    expect([page.appointments.length, page.notifications.length, page.clients.length]).toEqual([
      1, 1, 2,
    ]);
  });

  test('joins a known client only when the name and a contact both match', async () => {
    const { client, requested } = await makeClinic(server);
    const phone = '+1 202 555 0142';
    const same = await requested('2027-01-11 10:00', {
      client: { key: 'a', name: 'AYLA  demir', phone },
    });
    const sibling = await requested('2027-01-11 12:00', {
      client: { key: 'b', name: 'Can Demir', phone },
    });
    const renamed = await requested('2027-01-11 14:00', {
      client: { key: 'a', name: 'Ayla Kaya' },
    });

    expect([same.clientId, renamed.clientId]).toEqual([client.id, client.id]);
    expect(sibling.clientId).not.toBe(client.id);
  });

  test('that is refused leaves no client behind and does not say why someone is away', async () => {
    const { maya, platform, business, request } = await makeClinic(server);
    const leave = { id: randomUUID(), from: '2027-01-11', to: '2027-01-11', reason: 'Surgery' };
    await maya.run('addLeave', leave);

    const reply = await platform.post('/platform/requests', request('2027-01-11 10:00'));

    expect(verdictOf(reply)).toBe('409 notAvailable');
    expect(
      await server.database.query('SELECT name FROM clients WHERE "businessId" = $1', [
        business.id,
      ]),
    ).toEqual([{ name: 'Ayla Demir' }]);
  });

  test('tells the platform a decline reason, and nothing else that was written', async () => {
    const { maya, platform, book, request, requested } = await makeClinic(server);
    const { id, start, end } = await requested('2027-01-11 10:00');
    await maya.run('decline', { id, reason: 'Fully booked' });
    expect(await platform.read(`/platform/requests/${id}`)).toEqual({
      id,
      start,
      end,
      status: 'cancelled',
      declineReason: 'Fully booked',
    });

    const sent = request('2027-01-11 12:00');
    await platform.post('/platform/requests', sent);
    await maya.run('accept', { id: sent.id });
    await maya.run('cancel', { id: sent.id, by: 'client', reason: 'Relapse' });
    const state = await platform.read(`/platform/requests/${sent.id}`);
    const repeat = succeeded(await platform.post('/platform/requests', sent));
    expect(JSON.stringify([state, repeat])).not.toContain('Relapse');

    const own = await book('2027-01-12 10:00');
    expect(verdictOf(await platform.get(`/platform/requests/${own.id}`))).toBe('404 notFound');
  });
});

describe('a package', () => {
  const terms = { client: 'c-1', service: 'individual', totalSessions: 2 };

  test('keeps its used sessions when its terms change', async () => {
    const { maya, platform, requested } = await makeClinic(server);
    const put = (fields?) => platform.put('/platform/packages/p-1', { ...terms, ...fields });
    const { id } = await requested('2027-01-11 10:00');
    await put();
    await maya.run('accept', { id });
    await maya.run('complete', { id });

    expect((await put({ totalSessions: 10, expiresAt: '2027-06-30' })).body.packages).toMatchObject(
      [{ totalSessions: 10, usedSessions: 1, expiresAt: '2027-06-30' }],
    );
    expect(verdictOf(await put({ service: 'couples' }))).toBe('409 packageInUse');
  });

  test("can be bought before a first request, given the client's details", async () => {
    const { platform, requested } = await makeClinic(server);
    expect(verdictOf(await platform.put('/platform/packages/p-1', terms))).toBe('404 notFound');

    const client = { key: 'c-1', name: 'Noor Haddad' };
    const reply = await platform.put('/platform/packages/p-1', { ...terms, client });

    const { clientId } = await requested('2027-01-11 10:00');
    expect(reply.body).toEqual({ packages: [expect.objectContaining({ clientId })] });
  });
});

test('an event registration notifies once, and only those who want it', async () => {
  const { maya, jonas, platform } = await makeClinic(server);
  const register = async (event) =>
    verdictOf(await platform.post('/platform/event-registrations', event));
  await jonas.run('changeSettings', { notifyEvents: false });
  const event = { id: randomUUID(), practitioner: 'maya', title: 'Trauma workshop' };

  expect([await register(event), await register(event)]).toEqual(['200', '200']);
  expect(await register({ ...event, title: 'Another' })).toBe('409 idTaken');
  expect(await register({ ...event, id: randomUUID(), practitioner: 'jonas' })).toBe('200');

  expect((await maya.pullPage()).notifications).toMatchObject([{ subject: 'Trauma workshop' }]);
  expect((await jonas.pullPage()).notifications).toBeUndefined();
});
