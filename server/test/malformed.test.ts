import { limits } from '@hourwell/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { accessTable, buildEmpty } from './support/access-table';
import { verdictOf } from './support/caller';
import { createPrivatePractice } from './support/private-practice';
import { callRoute } from './support/routes';
import { serveForTests } from './support/server';

const VALUES_PER_FIELD = Number(process.env.MALFORMED_VALUES_PER_FIELD ?? 4);
const FUZZ_TIMEOUT_MS = 25_000 * VALUES_PER_FIELD;
const SUCCESS_OR_CODED_REFUSAL = /^(200|4\d\d (?!undefined)\w+)$/;

const server = serveForTests();

const edgeCaseValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, null, '', ' ', [], {}, [null], [[]], true, { length: 1 }),
  fc.constantFrom('\0', '\ud800', '$1', '$$', "'; --", '\\', '%', '__proto__', 'constructor', '😀'),
  fc.constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e21, limits.amount, '00:00', '24:00'),
  fc.constantFrom('0000-01-01', '2000-01-01', '2027-02-30', '2100-12-31', '9999-12-31'),
  fc.constantFrom('2000-01-01T00:00:00+14:00', '2100-12-31T23:30:00-12:00', '2027-03-28T01:00:00Z'),
  fc.uuid(),
);

/** Lists every nested field of `input` with its path. The first item represents an array. */
function listFields(input, parentPath = []) {
  if (typeof input !== 'object' || input === null) return [];
  const entries = Object.entries(Array.isArray(input) ? input.slice(0, 1) : input);
  return entries.flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listFields(value, path)];
  });
}

function replaceField(input, path, value) {
  const copy = structuredClone(input);
  const parent = path.slice(0, -1).reduce((object, key) => object[key], copy);
  parent[path.at(-1)] = value;
  return copy;
}

const hasLength = ({ value }) => typeof value === 'string' || Array.isArray(value);

/** Extends a string or array beyond the largest length limit of its type. */
function exceedLengthLimit(value) {
  return typeof value === 'string'
    ? value + 'x'.repeat(limits.notesLength)
    : Array(limits.restoredOverrides + 1).fill(value[0]);
}

let practice;
beforeAll(async () => {
  practice = await createPrivatePractice(server);
});

const getCaller = (route) => (route.includes('/platform/') ? practice.platform : practice.maya);

/** An accepted value, such as empty working hours, can make the practice unusable: replace it. */
async function buildValidInput(buildInput) {
  try {
    return await buildInput(practice);
  } catch {
    practice = await createPrivatePractice(server);
    return buildInput(practice);
  }
}

const routesWithInput = accessTable.filter(({ buildInput }) => buildInput !== buildEmpty);

describe.each(routesWithInput)('$route', ({ route, buildInput, index }) => {
  test('refuses every string and array that is too long', async () => {
    const input = await buildValidInput(buildInput);

    for (const { path, value } of listFields(input).filter(hasLength)) {
      const oversizedInput = replaceField(input, path, exceedLengthLimit(value));
      const reply = await callRoute(getCaller(route), route, oversizedInput);
      expect.soft(verdictOf(reply), path.join('.')).toMatch(/^(400 malformed|413 tooLarge)$/);
    }
  });

  test(
    'returns no 5xx for an edge-case value in any field',
    { timeout: FUZZ_TIMEOUT_MS },
    async () => {
      let input = await buildValidInput(buildInput);
      const paths = listFields(input).map(({ path }) => path);
      const seed = fc.readConfigureGlobal().seed + index;
      const values = fc.sample(edgeCaseValue, { seed, numRuns: paths.length * VALUES_PER_FIELD });

      for (const [valueIndex, value] of values.entries()) {
        const path = paths[valueIndex % paths.length];
        const reply = await callRoute(getCaller(route), route, replaceField(input, path, value));
        const label = `${path.join('.')} = ${JSON.stringify(value)}`;
        expect.soft(verdictOf(reply), label).toMatch(SUCCESS_OR_CODED_REFUSAL);
        const isInputConsumed = reply.status === 200 && !route.startsWith('GET');
        if (isInputConsumed) input = await buildValidInput(buildInput);
      }
    },
  );
});

const routesWithBody = [...new Set(accessTable.map(({ route }) => route))].filter(
  (route) => !route.startsWith('GET') && route !== 'POST /auth/sign-out',
);

test.each([
  ['null', 'null'],
  ['an array', '[]'],
  ['a string', '"text"'],
  ['truncated JSON', '{"id":'],
  ['nested too deeply', '{"a":'.repeat(9) + '1' + '}'.repeat(9)],
])('every route refuses a body that is %s', async (_, body) => {
  for (const route of routesWithBody) {
    const [method, path] = route.replace(/:\w+/g, practice.clientId).split(' ');
    const reply = await getCaller(route).request(method, path, body, { 'idempotency-key': 'k' });
    expect.soft(verdictOf(reply), route).toBe('400 malformed');
  }
});

test('a business file with thousands of errors gets a short refusal', async () => {
  const trainings = Array(limits.profileEntries - 3).fill({});
  const practitioners = Array(limits.practitioners).fill({ trainings });
  const reply = await practice.platform.put('/platform/business', { practitioners });

  expect(verdictOf(reply)).toBe('400 malformed');
  expect(reply.body.message.length).toBeLessThan(1000);
});
