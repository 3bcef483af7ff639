import { describe, expect, test } from 'vitest';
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
  p.book('2027-01-12 10:00');
  expect(seesClient(p.rows, p.colleague, p.client.id)).toBe(false);
  p.run('book', p.booking('2027-01-11 10:00', forColleague), asManager);
  expect(seesClient(p.rows, p.colleague, p.client.id)).toBe(true);
});

describe('a client added by a colleague who also works outside the manager’s branches', () => {
  test('is hidden from the manager before any appointment', () => {
    const { rows, manager, client } = makePractice();
    expect(seesClient(rows, manager, client.id)).toBe(false);
  });

  test('stays hidden while all appointments are at the other branch', () => {
    const { rows, manager, client, annex, book } = makePractice();
    book('2027-01-11 10:00', { branchId: annex.id });
    expect(seesClient(rows, manager, client.id)).toBe(false);
  });

  test('becomes visible with an appointment at the manager’s branch', () => {
    const { rows, manager, client, main, book } = makePractice();
    book('2027-01-11 10:00', { branchId: main.id });
    expect(seesClient(rows, manager, client.id)).toBe(true);
  });
});

test('a manager of all of a colleague’s branches sees the clients whom that colleague added', () => {
  const { rows, manager, me, client } = makePractice();
  expect(seesClient(rows, { ...manager, branchIds: me.branchIds }, client.id)).toBe(true);
});
