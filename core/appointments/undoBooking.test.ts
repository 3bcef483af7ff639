import { expect, test } from 'vitest';
import { MINUTE_MS, seesClient, toInstant } from '../index';
import { makePractice } from '../test/practice';

/** The manager books a client of their own with the colleague. */
function bookForColleague(practice) {
  const options = { actor: practice.manager };
  const clientId = practice.newId();
  practice.run('addClient', { id: clientId, name: 'Tomas Berg' }, options);
  const practitionerId = practice.colleague.id;
  const hours = [{ weekday: 1, start: '09:00', end: '18:00' }];
  practice.run('setWorkingHours', { practitionerId, branchId: practice.main.id, hours }, options);
  const input = practice.booking('2027-01-11 10:00', { practitionerId, clientId });
  return practice.run('book', input, options).appointments[0];
}

test('undoing a booking deletes the appointment', () => {
  const practice = makePractice();
  practice.run('undoBooking', { id: practice.book('2027-01-11 10:00').id });
  expect(practice.rows.all('appointments')).toEqual([]);
});

test.each([
  [10, undefined],
  [11, 'cannotUndoBooking'],
])('an undo %i minutes after the booking gives %s', (minutes, expectedCode) => {
  const practice = makePractice();
  const { id } = practice.book('2027-01-11 10:00');
  practice.now += minutes * MINUTE_MS;
  expect(practice.refusalOf('undoBooking', { id })).toBe(expectedCode);
});

test('a queued undo is timed by madeAt, not by its arrival', () => {
  const practice = makePractice();
  const { id } = practice.book('2027-01-11 10:00');
  const madeAt = toInstant(practice.now);
  practice.now += 120 * MINUTE_MS;
  expect(practice.attempt('undoBooking', { id }, { madeAt }).ok).toBe(true);
});

test('a booking that has changed since cannot be undone', () => {
  const practice = makePractice();
  const { id } = practice.book('2027-01-11 10:00');
  practice.run('move', { id, start: practice.at('2027-01-11 12:00') });
  expect(practice.refusalOf('undoBooking', { id })).toBe('cannotUndoBooking');
});

test('a manager cannot undo a booking that the practitioner made', () => {
  const practice = makePractice();
  const { id } = practice.book('2027-01-11 10:00');
  const code = practice.refusalOf('undoBooking', { id }, { actor: practice.manager });
  expect(code).toBe('cannotUndoBooking');
});

test('a request cannot be undone', () => {
  const practice = makePractice();
  const { id } = practice.request('2027-01-11 10:00');
  expect(practice.refusalOf('undoBooking', { id })).toBe('cannotUndoBooking');
});

test('the attendance row stays while the client has another appointment', () => {
  const practice = makePractice();
  practice.book('2027-01-11 10:00');
  practice.run('undoBooking', { id: practice.book('2027-01-12 10:00').id });
  expect(practice.rows.all('attendance')).toHaveLength(1);
});

test('undoing a colleague’s only appointment with a client revokes their access', () => {
  const practice = makePractice();
  const { id, clientId } = bookForColleague(practice);
  expect(seesClient(practice.rows, practice.colleague, clientId)).toBe(true);
  practice.run('undoBooking', { id }, { actor: practice.manager });
  expect(seesClient(practice.rows, practice.colleague, clientId)).toBe(false);
});

test('undoing a booking for a colleague removes their notification of it', () => {
  const practice = makePractice();
  const { id } = bookForColleague(practice);
  expect(practice.rows.all('notifications')).toHaveLength(1);
  practice.run('undoBooking', { id }, { actor: practice.manager });
  expect(practice.rows.all('notifications')).toEqual([]);
});
