import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../time/days';
import { overlaps, spanOf, timedOf } from '../time/spans';
import { RowStore } from './RowStore';

const ids = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const practitionerIds = fc.constantFrom('p1', 'p2');
const spans = fc.tuple(fc.nat(96), fc.integer({ min: 1, max: 60 })).map(([startHour, hours]) => ({
  start: startHour * HOUR_MS,
  end: (startHour + hours) * HOUR_MS,
}));
const operationLists = fc.array(
  fc.record({
    type: fc.constantFrom('put', 'put', 'remove', 'query'),
    id: ids,
    practitionerId: practitionerIds,
    span: spans,
  }),
  { minLength: 20, maxLength: 40 },
);

/** Queries are mixed with writes, so indexes are both built late and updated afterwards. */
function checkQueries(checkQuery) {
  fc.assert(
    fc.property(operationLists, (operations) => {
      const store = new RowStore();
      for (const { type, id, practitionerId, span } of operations) {
        if (type === 'put') store.put('busy', { id, practitionerId, ...timedOf(span) });
        else if (type === 'remove') store.remove('busy', id);
        else checkQuery(store, practitionerId, span);
      }
    }),
  );
}

const sortById = (rows) => rows.sort((a, b) => a.id.localeCompare(b.id));

test('where returns the same rows as a table scan after any writes', () => {
  checkQueries((store, practitionerId) => {
    const expected = store.all('busy').filter((row) => row.practitionerId === practitionerId);
    expect(sortById(store.where('busy', 'practitionerId', practitionerId))).toEqual(
      sortById(expected),
    );
  });
});

test('during returns the same rows as a table scan after any writes', () => {
  checkQueries((store, practitionerId, span) => {
    const expected = store
      .all('busy')
      .filter((row) => row.practitionerId === practitionerId && overlaps(spanOf(row), span));
    expect(sortById(store.during('busy', practitionerId, span))).toEqual(sortById(expected));
  });
});

test('mutating the result of a query leaves the index unchanged', () => {
  const store = new RowStore();
  store.put('busy', { id: 'a', practitionerId: 'p1' });
  store.where('busy', 'practitionerId', 'p1').pop();
  expect(store.where('busy', 'practitionerId', 'p1')).toHaveLength(1);
});

test('merge keeps the highest version of a row or its removal, in any order of arrival', () => {
  const writeLists = fc.uniqueArray(fc.record({ version: fc.nat(20), isRemoval: fc.boolean() }), {
    minLength: 1,
    selector: ({ version }) => version,
  });
  fc.assert(
    fc.property(writeLists, (writes) => {
      const store = new RowStore();
      for (const { version, isRemoval } of writes) {
        const row = { id: 'a', version };
        store.merge(isRemoval ? { removed: [{ table: 'busy', ...row }] } : { busy: [row] });
      }
      const [latest] = [...writes].sort((a, b) => b.version - a.version);
      expect(store.get('busy', 'a')?.version).toBe(latest.isRemoval ? undefined : latest.version);
    }),
  );
});
