import { expect, test } from 'vitest';
import { z } from 'zod';
import {
  businessFileSchema,
  commands,
  fieldMessages,
  instantField,
  platformPackageSchema,
  platformRequestSchema,
} from './index';

test.each([
  '2027-01-31T10:00:00+01:00',
  '2027-01-31T10:00+01:00',
  '2027-01-31T10:00:00+0100',
  '2027-01-31T04:00-0500',
  '2027-01-31 10:00:00+01',
  '2027-01-31T14:45:00.000000+0545',
  '2027-01-31T09:00Z',
  ' 2027-01-31t09:00:00z\n',
])('instantField reads %j as 09:00 UTC', (text) => {
  expect(instantField.parse(text)).toBe('2027-01-31T09:00:00.000Z');
});

test.each([
  '2027-01-31',
  '2027-01-31T10:00',
  '2027-01-31 10:00:00',
  '2027-01-31T10:00:00 01:00',
  '2027-01-31T10:00:00+1',
  '2027-02-30T10:00Z',
  1801386000000,
])('instantField rejects %j', (value) => {
  const messages = instantField.safeParse(value).error.issues.map(({ message }) => message);
  expect(messages).toEqual([fieldMessages.instant]);
});

/** Lists the optional properties of an OpenAPI schema, at any depth, that are not nullable. */
function listNonNullableOptionals({ properties = {}, required = [], items, anyOf = [] }) {
  const names = Object.keys(properties).filter(
    (name) => !required.includes(name) && !properties[name].nullable,
  );
  const subschemas = [...Object.values(properties), ...anyOf, ...(items ? [items] : [])];
  return [...names, ...subschemas.flatMap(listNonNullableOptionals)];
}

// In a PATCH, null clears a field, so it is rejected for a field that cannot be empty.
const commandSchemas = Object.entries(commands)
  .filter(([, { method }]) => method !== 'PATCH')
  .map(([type, { schema }]) => [type, schema]);

test.each([
  ...commandSchemas,
  ...Object.entries({ businessFileSchema, platformPackageSchema, platformRequestSchema }),
])('%s accepts null for every optional field', (_, schema) => {
  const openApiSchema = z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0' });
  expect(listNonNullableOptionals(openApiSchema)).toEqual([]);
});
