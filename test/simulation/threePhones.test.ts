import { DAY_MS, holdsTime, spanOf, tables, utcMidnightOf } from '@hourwell/core';
import { expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { readRows } from '@/db/cachedRows';
import { createHttpBackend } from '@/services/httpBackend';
import { standingOf } from '@/sync/replay';
import { Dice } from '../../dev/sample/Dice';
import { PASSWORD, makeClinic } from '../../server/test/support/clinic';
import { eventually, serveForTests } from '../../server/test/support/server';
import { makeFakeServices } from '../fake';
import { TestPhone } from '../sync/TestPhone';
import { SimulatedUser } from './SimulatedUser';

const COMMANDS = Number(process.env.SIMULATED_COMMANDS ?? 450);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const COMMANDS_A_DAY = 125;
const BOOKABLE_DAYS = 85;

// Node 20 has no WebSocket of its own.
vi.stubGlobal('WebSocket', WebSocket);
const server = serveForTests();

async function phoneOf(person) {
  const phone = new TestPhone(
    makeFakeServices(createHttpBackend(server.url), { clock: () => server.now }),
  );
  await phone.signIn(person, PASSWORD);
  return phone;
}

async function storedRows(phone) {
  await phone.account.ledger.save();
  return readRows(phone.database, phone.account.id);
}

/** The keys that the server has applied for this account since a cursor, once for each time. */
async function appliedSince({ account, services }, cursor) {
  const { body } = await services.backend.pull(account.connection.token, cursor);
  return [
    ...body.applied,
    ...(body.more ? await appliedSince({ account, services }, body.cursor) : []),
  ];
}

async function expectToEqualServer(phone) {
  const wanted = await storedRows(await phoneOf(phone.session));
  const stored = await storedRows(phone);
  const sorted = (rows) => rows.sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const table of tables) {
    const rows = sorted(wanted.all(table));
    expect(sorted(stored.all(table)), `stored ${table}`).toEqual(rows);
    expect(
      rows.map(({ id }) => phone.rows.get(table, id)),
      `shown ${table}`,
    ).toEqual(rows);
  }
  return wanted;
}

test('a change on one phone reaches another over the live socket', async () => {
  const { maya, ruth, booking } = await makeClinic(server);
  const [mine, managers] = [await phoneOf(maya), await phoneOf(ruth)];
  for (const time of ['10:00', '12:00']) {
    const [{ id }] = mine.issue('book', booking(`2027-01-11 ${time}`)).appointments;
    await eventually(() => expect(managers.rows.get('appointments', id)).toBeDefined());
  }
});

test(
  `three phones agree with the server after ${COMMANDS} commands through faults (seed ${SEED})`,
  { timeout: 90_000 + COMMANDS * 200 },
  async ({ annotate }) => {
    const { maya, ruth } = await makeClinic(server);
    const phones = [await phoneOf(maya), await phoneOf(maya), await phoneOf(ruth)];
    const firstCursor = phones[0].account.ledger.status.getState().cursor;
    const users = phones.map((phone, index) => {
      const weather = new Dice(SEED * 10 + index + 5);
      phone.network.weather = () =>
        weather.weighted({ success: 16, networkFailure: 2, lostReply: 2 });
      return new SimulatedUser(phone, new Dice(SEED * 10 + index));
    });

    for (let turn = 0; turn < COMMANDS; turn++) {
      const day = Math.floor(turn / COMMANDS_A_DAY) % BOOKABLE_DAYS;
      await users[turn % users.length].takeTurn(utcMidnightOf('2027-01-11') + day * DAY_MS);
    }
    for (const phone of phones) {
      phone.network.weather = () => 'success';
      await phone.setOnline(true);
    }

    const tally = { applied: 0, failed: 0, waiting: 0, discarded: 0, refusals: 0, restarts: 0 };
    for (const user of users) {
      await user.phone.sync();
      const applied = await appliedSince(user.phone, firstCursor);
      for (const { type, keys, discarded } of user.issued) {
        const fates = [
          ...applied.filter((key) => keys.has(key)).map(() => 'applied'),
          ...user.phone.view.steps
            .filter(({ queued }) => keys.has(queued.command.key))
            .map(standingOf),
          ...(discarded ? ['discarded'] : []),
        ];
        expect(fates.join(), `the fate of a ${type}`).toMatch(
          /^(applied|failed|waiting|discarded)$/,
        );
        tally[fates[0]]++;
      }
      tally.refusals += user.refusedKeys.size;
      tally.restarts += user.restarts;
      await user.discardAll();
    }
    await annotate(JSON.stringify(tally));
    expect(tally.applied).toBeGreaterThan(COMMANDS / 4);
    expect(Math.min(tally.refusals, tally.restarts)).toBeGreaterThan(0);

    for (const phone of phones) {
      await phone.sync();
      const rows = await expectToEqualServer(phone);
      const holding = (sessions) => sessions.filter(({ status }) => holdsTime(status));
      for (const session of holding(rows.all('appointments'))) {
        const meanwhile = rows.during('appointments', session.practitionerId, spanOf(session));
        expect(holding(meanwhile)).toEqual([session]);
      }
    }
  },
);
