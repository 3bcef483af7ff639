import { DAY_MS, Draft } from '@hourwell/core';
import { describe, expect, it } from 'vitest';
import { makePractice } from '../../core/test/practice';
import { itemOf, newsOf, withBookings } from './checklist';
import { intentOf, strandedBookings, undoOfDecisions } from './decisions';

const issue = (practice, intents) =>
  intents.forEach(({ type, input }) => practice.run(type, input));

describe('deciding on stranded bookings', () => {
  it('lists those of today and later, but none that was clashing already', () => {
    const practice = makePractice();
    const { rows, me, main } = practice;
    const [, today, tomorrow] = ['10', '11', '12', '13'].map((date) =>
      practice.book(`2027-01-${date} 09:00`),
    );
    const [leave] = practice.run('addLeave', {
      id: practice.newId(),
      from: '2027-01-13',
      to: '2027-01-13',
      reason: 'Away',
    }).leaves;
    const after = new Draft(rows);
    after.put('leaves', { ...leave, from: '2027-01-10' });
    const noon = Date.parse(practice.at('2027-01-11 12:00'));
    expect(strandedBookings(rows, after, { practitionerId: me.id, branch: main }, noon)).toEqual([
      today,
      tomorrow,
    ]);
  });

  it('undoes decisions that took over each other’s time', () => {
    const practice = makePractice();
    const bookings = ['09:00', '11:00', '13:00'].map((clock) =>
      practice.book(`2027-01-11 ${clock}`),
    );
    const decisions = [
      { booking: bookings[0], kind: 'cancel' },
      { booking: bookings[1], kind: 'move', start: bookings[0].start },
      { booking: bookings[2], kind: 'move', start: bookings[1].start },
    ];
    issue(practice, [...decisions.map(intentOf), ...undoOfDecisions(decisions)]);
    expect(bookings.map(({ id }) => practice.rows.get('appointments', id))).toMatchObject(
      bookings.map(({ start }) => ({ start, status: 'scheduled' })),
    );
  });

  it('declines a request without telling the client why, and for good', () => {
    const practice = makePractice();
    const decisions = [{ booking: practice.request('2027-01-11 09:00'), kind: 'cancel' }];
    issue(practice, [...decisions.map(intentOf), ...undoOfDecisions(decisions)]);
    const { ending, history } = practice.rows.get('appointments', decisions[0].booking.id);
    expect([ending, history.at(-1).reason]).toEqual([
      'declined',
      'The time is no longer available',
    ]);
  });
});

describe('the checklist', () => {
  function movedSession() {
    const practice = makePractice();
    const session = practice.book('2027-01-11 09:00');
    const moveTo = (wallClock) =>
      practice.run('move', { id: session.id, start: practice.at(wallClock) }).appointments[0];
    const [entry] = withBookings(practice.rows, [], [session], practice.now);
    return { ...practice, session, entry, moveTo, moved: moveTo('2027-01-12 09:00') };
  }

  it('drops a client after Undo, unless they were already told', () => {
    const { rows, now, entry, moved, moveTo } = movedSession();
    const told = { ...entry, told: newsOf(moved) };
    expect(itemOf(rows, told, now)).toMatchObject({ change: 'moved', told: true });
    moveTo('2027-01-11 09:00');
    expect(itemOf(rows, entry, now)).toBeNull();
    expect(itemOf(rows, told, now)).toMatchObject({ change: 'restored', told: false });
  });

  it('remembers the time that the client knows when a session moves twice', () => {
    const { rows, now, session, entry, moved } = movedSession();
    expect(withBookings(rows, [entry], [moved], now)).toMatchObject([{ was: session.start }]);
    expect(withBookings(rows, [{ ...entry, told: newsOf(moved) }], [moved], now)).toMatchObject([
      { was: moved.start, told: null },
    ]);
  });

  it('forgets a session a day after its time', () => {
    const { rows, entry, moved } = movedSession();
    expect(itemOf(rows, entry, Date.parse(moved.start))).not.toBeNull();
    expect(itemOf(rows, entry, Date.parse(moved.end) + DAY_MS)).toBeNull();
  });
});
