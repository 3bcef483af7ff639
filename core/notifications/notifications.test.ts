import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  MINUTE_MS,
  addDays,
  clockAt,
  clockOfMinute,
  dueReminderDay,
  eachDay,
  recordReminders,
  registerForEvent,
  reminderTimeOn,
  remindersOn,
  summaryOfDay,
  timeAt,
  toInstant,
} from '../index';
import { makePractice } from '../test/practice';

const week = eachDay({ from: '2027-01-10', to: '2027-01-16' });

function withTrainings(approvals, terms?) {
  const practice = makePractice(terms);
  for (const [title, approval] of Object.entries(approvals)) {
    const owner = { id: practice.newId(), version: 0, practitionerId: practice.me.id };
    practice.rows.put('trainings', { ...owner, title, approval });
  }
  return practice;
}

function remindedDays({ rows, me }) {
  return week.filter((day) => remindersOn(rows, me.id, day).length === 2);
}

test.each([
  ['off', {}, []],
  ['daily', {}, week],
  ['weekly', {}, ['2027-01-11']],
  ['weekly', { weekStartsOn: 0 }, ['2027-01-10']],
])('course reminders set to %s, with %o, come on the right days', (courseReminder, terms, days) => {
  const practice = withTrainings({ EMDR: 'pending' }, terms);
  practice.run('changeSettings', { courseReminder });
  expect(remindedDays(practice)).toEqual(days);
});

test('one course reminder covers all pending trainings and no others', () => {
  const { rows, me } = withTrainings({ Schema: 'pending', CBT: 'approved', EMDR: 'pending' });
  expect(remindersOn(rows, me.id, '2027-01-11')[1].subject).toBe('EMDR; Schema');
  expect(remindedDays(withTrainings({ CBT: 'approved', Sandplay: 'rejected' }))).toEqual([]);
});

test('recording a day’s reminders again adds nothing and leaves them read', () => {
  const { rows, me, asPlatform, run } = withTrainings({ EMDR: 'pending' });
  const due = [{ practitionerId: me.id, day: '2027-01-11' }];
  const { notifications } = asPlatform(recordReminders, due).changes;
  expect(notifications.map(({ kind }) => kind)).toEqual(['dailySummary', 'courseReminder']);

  run('readNotifications', { ids: notifications.map(({ id }) => id) });
  expect(asPlatform(recordReminders, due).changes).toEqual({});
  expect(rows.all('notifications').filter(({ readAt }) => readAt)).toHaveLength(2);
});

test('reminders fall due on the branch’s clock, and only for someone signed in by then', () => {
  const zones = fc.constantFrom('Europe/Berlin', 'America/New_York', 'Pacific/Chatham');
  fc.assert(
    fc.property(zones, fc.nat(365), fc.nat(24 * 60 - 1), (zone, days, minute) => {
      const day = addDays('2027-01-01', days);
      const clock = { summaryTime: clockOfMinute(minute), zone };
      fc.pre(timeAt(day, minute, zone) !== null);
      const time = reminderTimeOn(day, clock);
      expect(clockAt(time, zone)).toBe(clock.summaryTime);
      expect(dueReminderDay(clock, time - MINUTE_MS, time - 1)).toBeNull();
      expect(dueReminderDay(clock, time - MINUTE_MS, time)).toBe(day);
      expect(dueReminderDay(clock, time + 1, time + 2)).toBeNull();
    }),
  );
});

test('a summary time that the clocks skip comes as they jump', () => {
  const time = reminderTimeOn('2027-03-14', { summaryTime: '02:30', zone: 'America/New_York' });
  expect(toInstant(time)).toBe('2027-03-14T07:00:00.000Z');
});

test('a day’s summary spans the branches, and sets requests and cancellations apart', () => {
  const { rows, me, annex, book, request, run } = makePractice();
  const late = book('2027-01-11 16:00', { branchId: annex.id });
  const early = book('2027-01-11 09:00');
  run('cancel', { id: book('2027-01-11 11:00').id, by: 'practice' });
  request('2027-01-11 13:00');
  book('2027-01-12 09:00');
  expect(summaryOfDay(rows, me.id, '2027-01-11')).toEqual({ sessions: [early, late], requests: 1 });
});

test('requests and event registrations each obey their own switch', () => {
  const { rows, me, newId, asPlatform, request, run } = makePractice();
  function kindsAfterBoth(settings, wallClock) {
    const known = rows.all('notifications').length;
    run('changeSettings', settings);
    request(wallClock);
    asPlatform(registerForEvent, { id: newId(), practitionerId: me.id, title: 'Study day' });
    return rows
      .all('notifications')
      .slice(known)
      .map(({ kind }) => kind);
  }
  expect(kindsAfterBoth({ notifyRequests: false }, '2027-01-11 09:00')).toEqual([
    'eventRegistration',
  ]);
  expect(kindsAfterBoth({ notifyRequests: true, notifyEvents: false }, '2027-01-11 11:00')).toEqual(
    ['request'],
  );
});
