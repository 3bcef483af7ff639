import { expect, test } from 'vitest';
import { seesClient, visibleChanges } from '../index';
import { makePractice } from '../test/practice';

test('a colleague can neither see nor touch another practitioner’s sessions and clients', () => {
  const p = makePractice();
  const asColleague = { actor: p.colleague };
  const changes = p.run('book', p.booking('2027-01-11 10:00'));
  expect(visibleChanges(p.rows, p.colleague, changes)).toEqual({});
  expect(p.refusalOf('complete', changes.appointments[0], asColleague)).toBe('notFound');
  expect(p.refusalOf('editClient', { id: p.client.id, name: 'X' }, asColleague)).toBe('notFound');
  expect(
    p.refusalOf('book', p.booking('2027-01-12 10:00', { practitionerId: p.me.id }), asColleague),
  ).toBe('notPermitted');
});

test('a manager sees a booking at another branch only as Busy, and cannot act there', () => {
  const p = makePractice();
  const booking = p.booking('2027-01-11 10:00', { branchId: p.annex.id, practitionerId: p.me.id });
  expect(p.refusalOf('book', booking, { actor: p.manager })).toBe('notPermitted');
  const changes = p.run('book', booking);
  const { id, version, start, end } = changes.appointments[0];
  expect(visibleChanges(p.rows, p.manager, changes)).toEqual({
    busy: [{ id, version, start, end, practitionerId: p.me.id, branchId: p.annex.id }],
  });
  expect(visibleChanges(p.rows, p.manager, p.run('cancel', { id, by: 'client' }))).toEqual({
    removed: [{ table: 'busy', id, version: version + 1 }],
  });
});

test('a manager’s booking brings a client to a second practitioner', () => {
  const p = makePractice();
  const forColleague = { practitionerId: p.colleague.id, branchId: p.main.id };
  const asManager = { actor: p.manager };
  p.run(
    'setWorkingHours',
    { ...forColleague, hours: [{ weekday: 1, start: '9:00', end: '12:00' }] },
    asManager,
  );
  expect(seesClient(p.rows, p.colleague, p.client.id)).toBe(false);
  p.run('book', p.booking('2027-01-11 10:00', forColleague), asManager);
  expect(seesClient(p.rows, p.colleague, p.client.id)).toBe(true);
});
