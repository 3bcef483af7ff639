import { commands, limits } from '@hourwell/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { makeCaller, verdictOf } from './support/caller';
import { PASSWORD, makeClinic } from './support/clinic';
import { serveForTests } from './support/server';

const server = serveForTests();
const visitor = makeCaller(server);

const keyed = (headers?) => ({ 'idempotency-key': randomUUID(), ...headers });

describe('a request is refused with its cause', () => {
  test.each([
    ['broken JSON', '{"name":', {}, 400, /not valid JSON/],
    ['bytes that are not UTF-8', Buffer.from('{"name":"Zoë"}', 'latin1'), {}, 400, /UTF-8/],
    ['a list for a body', '[]', {}, 400, /must be a JSON object/],
    ['another content type', 'name=x', { 'content-type': 'text/plain' }, 400, /application\/json/],
    ['deep nesting', '['.repeat(20_000) + ']'.repeat(20_000), {}, 400, /nested more than 8/],
    ['a large body', { notes: 'x'.repeat(limits.bodyBytes) }, {}, 413, /too large/],
    ['a long name', { id: randomUUID(), name: 'x'.repeat(121) }, {}, 400, /^name: .*120/],
    ['a NUL', { id: randomUUID(), name: 'a\0b' }, {}, 400, /^name: .*cannot be saved/],
    ['a long key', {}, { 'idempotency-key': 'k'.repeat(101) }, 400, /^Idempotency-Key/],
  ])('for %s', async (_, body, headers, status, message) => {
    const { maya } = await makeClinic(server);
    const reply = await maya.request('POST', '/clients', body, keyed(headers));
    expect([reply.status, reply.body.message]).toEqual([status, expect.stringMatching(message)]);
  });

  test('for a faulty address or range', async () => {
    const { maya } = await makeClinic(server);
    const messageFor = async (path, query?) => (await maya.get(path, query)).body.message;
    expect(await messageFor('/nowhere')).toMatch(/route does not exist/);
    expect(await messageFor('/invoices/%E0%A4%A')).toMatch(/address is malformed/);
    expect(await messageFor('/invoices/7')).toMatch(/^id: /);
    expect(await messageFor('/appointments', { from: '2027-02-30', to: '2027-03-01' })).toMatch(
      /^from: /,
    );
    expect(await messageFor('/appointments', { from: '2027-01-02', to: '2027-01-01' })).toMatch(
      /^to: /,
    );
    expect(await messageFor('/appointments', { from: '2020-01-01', to: '2027-01-01' })).toMatch(
      /366 days/,
    );
  });
});

test('no answer may be cached', async () => {
  const { maya } = await makeClinic(server);
  for (const [caller, path] of [
    [maya, '/clients'],
    [visitor, '/clients'],
    [maya, '/nowhere'],
    [maya, '/invoices/%'],
  ]) {
    expect((await caller.get(path)).headers.get('cache-control')).toBe('no-store');
  }
});

test('the OpenAPI document describes requests by the schemas that check them', async () => {
  const { paths } = await visitor.read('/openapi.json');
  const requiredOf = ({ requestBody }) => requestBody.content['application/json'].schema.required;

  for (const { method, path } of Object.values(commands)) {
    expect(paths[`/v1${path.replace(/:(\w+)/g, '{$1}')}`]).toHaveProperty(method.toLowerCase());
  }
  expect(requiredOf(paths['/v1/appointments/{id}/decline'].post)).toEqual(['reason']);
  expect(requiredOf(paths['/v1/platform/requests'].post)).toContain('client');
  expect(requiredOf(paths['/v1/platform/business'].put)).toContain('currency');
  expect(paths['/v1/appointments'].get.parameters.map(({ name }) => name)).toEqual([
    'from',
    'to',
    'practitionerId',
  ]);
});

test('mail is sent again after the mail server fails, whose words stay out of the log', async () => {
  const { email } = (await makeClinic(server)).maya;
  const { deliver } = server;
  let failures = 0;
  const spy = vi.spyOn(server, 'deliver').mockImplementation(async (mail) => {
    const isFirstCode = mail.to === email && /code/.test(mail.subject) && failures++ === 0;
    if (isFirstCode) throw Object.assign(new Error(`451 Not now, ${email}`), { code: 'EENVELOPE' });
    return deliver(mail);
  });
  onTestFinished(() => spy.mockRestore());

  await visitor.post('/auth/codes', { email });
  const [code] = /\d{8}/.exec((await server.takeMail(email, /code/)).text);

  expect(verdictOf(await visitor.post('/auth/password', { email, code, password: PASSWORD }))).toBe(
    '200',
  );
  expect(server.logLines.join('')).toContain('EENVELOPE');
  expect(server.logLines.join('')).not.toContain(email);
});

test('the log names routes and faults, and holds nothing personal', async () => {
  const { maya, client } = await makeClinic(server);
  await server.database.query(`ALTER TABLE clients ADD CONSTRAINT broken CHECK (name <> 'Zeynep')`);
  server.logLines.length = 0;

  const failed = await maya.attempt('editClient', { id: client.id, name: 'Zeynep' });
  await maya.get('/clients', { search: 'Zeynep', token: maya.token });
  await maya.get('/Zeynep');
  await maya.request('POST', '/clients', '{"name": Zeynep', keyed());
  await visitor.post('/auth/sign-in', { email: maya.email, password: PASSWORD });

  expect(verdictOf(failed)).toBe('500 serverError');
  expect(server.logLines.map((line) => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ method: 'PATCH', route: '/v1/clients/:id', status: 500 }),
      expect.objectContaining({ err: expect.objectContaining({ constraint: 'broken' }) }),
    ]),
  );
  for (const secret of [
    'Zeynep',
    client.id,
    client.phone,
    client.notes,
    maya.token,
    maya.email,
    PASSWORD,
  ]) {
    expect(server.logLines.join('') + JSON.stringify(failed.body)).not.toContain(secret);
  }
});
