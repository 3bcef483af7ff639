import { readFileSync, readdirSync } from 'node:fs';
import { derivedId } from '@hourwell/core';
import { expect, test } from 'vitest';
import { migrations } from '@/db/migrations';
import { FakeServer, makeFakeServices } from '../fake';
import { TestPhone, offlinePhone } from './TestPhone';

const samples = new URL('samples/', import.meta.url);

async function phoneHolding(server, script) {
  const phone = new TestPhone(makeFakeServices(server));
  await (await phone.database.open()).execAsync(script);
  return phone;
}

test.each(readdirSync(samples))(
  '%s opens through the migrations, and its queue syncs',
  async (file) => {
    const server = new FakeServer();
    const { me, client, rows, at } = server.practice;
    const phone = await phoneHolding(server, readFileSync(new URL(file, samples), 'utf8'));
    phone.services.newId = () => crypto.randomUUID();
    phone.network.weather = (route) => (route === 'signIn' ? 'success' : 'networkFailure');
    await phone.signIn(me);

    expect(phone.rows.get('clients', client.id).name).toBe('Ayla Demir');
    expect(phone.queue).toEqual(['book failed', 'complete waiting', 'addClient pending']);

    phone.account.refusals.reschedule(phone.failedKey, at('2027-01-11 15:00'));
    phone.network.weather = () => 'success';
    await phone.sync();
    expect(rows.all('appointments')).toMatchObject([{ status: 'completed' }]);
    expect(rows.all('clients').map(({ name }) => name)).toContain('İpek Çağlar');
  },
);

test('a database from a newer release is left alone', async () => {
  const newer = { user_version: migrations.length + 1 };
  const phone = await phoneHolding(new FakeServer(), `PRAGMA user_version = ${newer.user_version}`);
  await phone.session.restore();
  expect(phone.session.phase).toBe('failed');
  expect(await phone.database.getAllAsync('PRAGMA user_version')).toEqual([newer]);
});

test('more rows than fit in one batch come back as they were, whatever their text', async () => {
  const { practice, phone } = await offlinePhone();
  const clients = Array.from({ length: 4500 }, (_, index) => ({
    ...practice.client,
    id: derivedId('client', index),
    notes: `"O'Neil"},{ \\ ]\n\u2028 🌿 ${index}`,
  }));
  phone.account.ledger.absorb({ clients });
  await phone.restart();
  expect(clients.map(({ id }) => phone.rows.get('clients', id))).toEqual(clients);
});
