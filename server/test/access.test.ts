import { LIVE_NOT_SIGNED_IN } from '@hourwell/core';
import { WsAdapter } from '@nestjs/platform-ws';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { callerNames, outsiderNames, ownerNames } from './support/access-statuses';
import { accessTable } from './support/access-table';
import { makeCaller, verdictOf } from './support/caller';
import { PASSWORD, makeClinic, signIn } from './support/clinic';
import {
  PRIVATE_AMOUNT,
  createPrivatePractice,
  findPrivateValues,
  privateTexts,
} from './support/private-practice';
import { callRoute, getReplySchema, recordRegisteredRoutes } from './support/routes';
import { eventually, serveForTests } from './support/server';

const registeredRoutes = recordRegisteredRoutes();
const createWebSocketServer = vi.spyOn(WsAdapter.prototype, 'create');
const server = serveForTests();

let practice;
let callers;
let openApiDocument;

async function addManager(key, branch) {
  const email = `${key}@${practice.file.key}.test`;
  await practice.change(({ practitioners }) =>
    practitioners.push({ key, name: key, email, role: 'manager', branches: [branch] }),
  );
  await server.admin.setPassword(email, PASSWORD);
  return signIn(server, email);
}

beforeAll(async () => {
  practice = await createPrivatePractice(server);
  await practice.createPayment();
  await practice.createInvoice();
  await practice.createLeave();
  await practice.createBlock();
  practice.file.branches.push({ key: 'north', name: 'North', timezone: 'Europe/Oslo' });
  const otherClinic = await makeClinic(server);
  callers = {
    owner: await signIn(server, practice.maya.email),
    anonymous: makeCaller(server),
    otherBusiness: otherClinic.ruth,
    colleague: practice.jonas,
    managerOfMain: practice.ruth,
    managerElsewhere: await addManager('olga', 'north'),
    deactivated: await addManager('dora', 'annex'),
    platform: practice.platform,
    otherPlatform: otherClinic.platform,
  };
  await practice.change(({ practitioners }) => (practitioners.at(-1).active = false));
  openApiDocument = await callers.anonymous.read('/openapi.json');
});

/** Returns every row of every table except the throttle's, as text. */
async function dumpRows() {
  const rows = await server.database.query(`
    SELECT tablename || unnest(xpath('//line/text()', query_to_xml(
      format('SELECT stored::text AS line FROM %I stored', tablename), false, false, '')))::text AS line
    FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'attempts'`);
  return new Set(rows.map(({ line }) => line));
}

async function findRowsChangedBy(action) {
  const before = await dumpRows();
  await action();
  const after = await dumpRows();
  return [...before, ...after].filter((row) => before.has(row) !== after.has(row));
}

function hasPrivateClientId(text) {
  return text.includes(practice.clientId) || text.includes(practice.addedClientId);
}

function isPrivateRow(row) {
  return row.includes(practice.maya.id) || hasPrivateClientId(row);
}

async function callAsEveryCaller({ route, expectedStatuses, buildInput }) {
  const replies = {};
  async function callAs(name, input) {
    replies[name] = await callRoute(callers[name], route, input);
    if (route === 'POST /auth/sign-out' && replies[name].status === 200) {
      callers[name] = await signIn(server, callers[name].email);
    }
  }
  const isWriter = (name) => !route.startsWith('GET') && expectedStatuses[name] === '200';

  // A read or a refused write must change nothing, so these callers can share one input.
  const sharedInput = await buildInput(practice);
  const nonWriters = callerNames.filter((name) => !isWriter(name));
  const unauthorizedChanges = await findRowsChangedBy(() =>
    Promise.all(nonWriters.map((name) => callAs(name, sharedInput))),
  );

  // Anyone else who may write must leave the rows of the private practice unchanged.
  const otherWriters = callerNames.filter((name) => isWriter(name) && !ownerNames.includes(name));
  for (const name of otherWriters) {
    const input = await buildInput(practice);
    const changedRows = await findRowsChangedBy(() => callAs(name, input));
    unauthorizedChanges.push(...changedRows.filter(isPrivateRow));
  }

  for (const name of ownerNames.filter(isWriter)) await callAs(name, sharedInput);
  return { replies, unauthorizedChanges };
}

test('the access table lists every registered HTTP route', () => {
  const listedRoutes = accessTable.map(({ route }) => route.replace(' ', ' /v1'));

  expect(new Set(['GET /health', ...listedRoutes])).toEqual(registeredRoutes);
});

test('/live is the only WebSocket route', () => {
  const paths = createWebSocketServer.mock.calls.map(([, options]) => options.path);

  expect(paths).toEqual(['/v1/live']);
});

test('findPrivateValues detects every private value in the owner’s own data', async () => {
  expect(findPrivateValues(await callers.owner.pull())).toEqual(
    expect.arrayContaining([...privateTexts, PRIVATE_AMOUNT]),
  );
});

describe.each(accessTable.map((entry) => [entry.route, entry]))('%s', (route, entry) => {
  let replies;
  let unauthorizedChanges;
  beforeAll(async () => {
    ({ replies, unauthorizedChanges } = await callAsEveryCaller(entry));
  });

  test('returns the expected status to each caller', () => {
    const statuses = callerNames.map((name) => [name, verdictOf(replies[name])]);

    expect(Object.fromEntries(statuses)).toEqual(entry.expectedStatuses);
  });

  test('returns private data to nobody but the owner', () => {
    for (const name of callerNames.filter((callerName) => callerName !== 'owner')) {
      const { body } = replies[name];
      // The OpenAPI document states numeric limits above PRIVATE_AMOUNT, so only its text counts.
      const searchedBody = route === 'GET /openapi.json' ? JSON.stringify(body) : body;
      expect(findPrivateValues(searchedBody), name).toEqual([]);
    }
  });

  // The document does not describe its own route.
  if (route !== 'GET /openapi.json') {
    test('replies as the OpenAPI document describes', () => {
      for (const [name, { status, body }] of Object.entries(replies)) {
        const schema = getReplySchema(openApiDocument, route, status);
        expect(schema.safeParse(body).error, name).toBeUndefined();
      }
    });
  }

  test('changes no row without authorization', () => {
    expect(unauthorizedChanges).toEqual([]);
  });

  test('adds no private data to the next /sync of anyone else', async () => {
    for (const name of outsiderNames) {
      const pages = await callers[name].pull();
      expect(findPrivateValues(pages), name).toEqual([]);
      expect(hasPrivateClientId(JSON.stringify(pages)), name).toBe(false);
    }
  });
});

describe('/live', () => {
  test.each(['anonymous', 'deactivated', 'platform', 'otherPlatform'])(
    'closes the socket of %s without sending a message',
    async (name) => {
      const { closed, messages } = await callers[name].listen();

      expect(await closed).toBe(LIVE_NOT_SIGNED_IN);
      expect(messages).toEqual([]);
    },
  );

  test.each(['owner', 'colleague', 'managerOfMain', 'managerElsewhere'])(
    'sends %s only the version of a write',
    async (name) => {
      const { messages } = await callers[name].listen();
      const { version } = await practice.createAppointment();

      await eventually(() => expect(messages).toEqual([{ version: version - 1 }, { version }]));
    },
  );

  test('does not announce a write to another business', async () => {
    const { messages } = await callers.otherBusiness.listen();
    await practice.createAppointment();
    // Announcements arrive in order, so this one proves that the first was not merely late.
    const changes = await callers.otherBusiness.run('changeSettings', { summaryTime: '22:00' });
    const [{ version }] = changes.practitioners;

    await eventually(() => expect(messages).toEqual([{ version: version - 1 }, { version }]));
  });
});

test('/health returns only the status', async () => {
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
});

test('the log of all these requests holds no name, phone number, note or credential', () => {
  const log = server.logLines.join('');
  const credentials = Object.values(callers).flatMap(({ token, email }) => [token, email]);
  const secrets = [...privateTexts, ...credentials.filter(Boolean), PASSWORD, 'Maya', 'Ben Ott'];

  expect(log).toContain('"route":"/v1/clients/:id"');
  expect([...secrets, practice.clientId].filter((secret) => log.includes(secret))).toEqual([]);
});
