import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { RowStore, businessFileSchema, parseOrRefuse, setupChanges, stampChanges } from '../index';

const main = { key: 'main', name: 'Riverside', timezone: 'Europe/Berlin' };
const individual = { key: 'individual', name: 'Individual', durationMin: 60, price: 90.5 };
const maya = {
  key: 'maya',
  name: 'Maya',
  email: 'maya@example.test',
  role: 'manager',
  branches: ['main'],
};

const fileWith = (fields?) =>
  parseOrRefuse(businessFileSchema, {
    key: 'riverside',
    name: 'Riverside Therapy',
    currency: 'EUR',
    bufferMinutes: 15,
    canAddPayment: true,
    canDeletePayment: false,
    branches: [main],
    services: [individual],
    practitioners: [maya],
    ...fields,
  });

function makeBusiness() {
  const rows = new RowStore();
  let version = 0;
  function apply(fields?) {
    const changes = setupChanges(rows, fileWith(fields));
    rows.merge(stampChanges(changes, ++version));
    return changes;
  }
  return { rows, apply };
}

describe('a business file', () => {
  test('as people type it reads like a clean one', () => {
    const typed = fileWith({
      currency: ' eur',
      bufferMinutes: '15',
      canAddPayment: 'YES',
      canDeletePayment: 'off',
      weekStartsOn: null,
      branches: [{ ...main, timezone: 'europe/berlin ' }],
      services: [{ ...individual, durationMin: '60.0', price: '90,5' }],
      practitioners: [{ ...maya, email: 'Maya@Example.test', role: 'Manager', badges: null }],
    });
    expect(typed).toEqual(fileWith());
    expect(typed).toMatchObject({
      cancellationHours: 24,
      weekStartsOn: 1,
      services: [{ price: 9050 }],
    });
  });

  test.each([
    [{ bufferMinute: 5 }, /^Unknown field bufferMinute\./],
    [{ name: undefined }, /^name: This cannot be empty/],
    [{ canAddPayment: 'maybe' }, /^canAddPayment: Use true or false/],
    [{ branches: [{ ...main, timezone: 'BST' }] }, /^branches\[0\]\.timezone: Use a zone/],
    [{ branches: [main, { ...main, key: 'MAIN' }] }, /^branches\[1\]\.key: main is listed twice/],
    [{ services: [{ ...individual, durationMin: 50 }] }, /^services\[0\]\.durationMin: .*of 30/],
    [{ services: [{ ...individual, price: 90, 50: null }] }, /^services\[0\]: .*in quotes/],
    [{ services: [{ ...individual, price: -5 }] }, /^services\[0\]\.price: /],
    [{ practitioners: undefined }, /^practitioners: Give a list/],
    [
      { practitioners: [{ ...maya, branches: ['annex'] }] },
      /branches: No branch has the key annex/,
    ],
    [{ practitioners: [maya, { ...maya, key: 'twin' }] }, /^practitioners\[1\]\.email: .*twice/],
  ])('with %o is refused by field and cause', (fields, message) => {
    expect(() => fileWith(fields)).toThrow(message);
  });
});

test('after any series of files the last one holds, nothing is lost, and it applies only once', () => {
  const keys = fc.subarray(['a', 'b', 'c', 'd']);
  fc.assert(
    fc.property(fc.array(keys, { minLength: 1, maxLength: 4 }), (series) => {
      const { rows, apply } = makeBusiness();
      const fieldsFor = (listed) => ({
        services: listed.map((key) => ({ ...individual, key })),
        practitioners: [
          { ...maya, trainings: listed.map((title) => ({ title, approval: 'pending' })) },
        ],
      });
      for (const listed of series) apply(fieldsFor(listed));

      const last = series.at(-1);
      const services = rows.all('services');
      expect(services.flatMap(({ key, active }) => (active ? key : [])).sort()).toEqual(last);
      expect(services).toHaveLength(new Set(series.flat()).size);
      expect(
        rows
          .all('trainings')
          .map(({ title }) => title)
          .sort(),
      ).toEqual(last);
      expect(apply(fieldsFor(last))).toEqual({});
    }),
  );
});

test("a file leaves a practitioner's own settings alone", () => {
  const { rows, apply } = makeBusiness();
  const [stored] = apply().practitioners;
  rows.put('practitioners', { ...stored, summaryTime: '06:45' });

  expect(apply({ practitioners: [{ ...maya, name: 'Maya Ott' }] }).practitioners).toMatchObject([
    { id: stored.id, name: 'Maya Ott', summaryTime: '06:45' },
  ]);
});

test('a known address under a new key is refused, since it would start an empty account', () => {
  const { apply } = makeBusiness();
  apply();
  expect(() => apply({ practitioners: [{ ...maya, key: 'mya' }] })).toThrow(/has the key maya/);
});

test('the currency and a zone can be corrected until something is booked', () => {
  const { rows, apply } = makeBusiness();
  const elsewhere = { branches: [{ ...main, timezone: 'Asia/Tokyo' }] };
  const { practitioners, branches } = apply({ ...elsewhere, currency: 'JPY' });
  expect(apply()).toMatchObject({ businesses: [{ currency: 'EUR' }], branches: [main] });

  rows.put('attendance', {
    id: 'booked',
    practitionerId: practitioners[0].id,
    branchId: branches[0].id,
  });

  expect(() => apply({ currency: 'JPY' })).toThrow(/^currency: Bookings were made with EUR/);
  expect(() => apply(elsewhere)).toThrow(/^branches\[0\]\.timezone: /);
});
