import { expect, test } from 'vitest';
import { RowStore, byStart, clashOf, clockAt, dayAt, spanOf, undoOfOverrides } from '../index';
import { makePractice } from '../test/practice';

const weekly = { everyWeeks: 1, until: '2027-01-25' };

function range(p, day, from, to) {
  return { start: p.at(`2027-01-${day} ${from}`), end: p.at(`2027-01-${day} ${to}`) };
}

function block(p, times, fields) {
  const id = p.newId();
  return { id, ...p.run('addOverride', { id, kind: 'blocked', ...times, ...fields }) };
}

function shown(p, { id, timezone } = p.main) {
  return p.rows
    .all('slotOverrides')
    .filter(({ branchId }) => branchId === id)
    .sort(byStart)
    .map(spanOf)
    .map(
      ({ start, end }) =>
        `${dayAt(start, timezone).slice(8)} ${clockAt(start, timezone)}-${clockAt(end, timezone)}`,
    );
}

test('a block covers every branch, and freeing it leaves no rows', () => {
  const p = makePractice();
  const lunch = range(p, 11, '12:00', '13:00');
  block(p, lunch);
  expect([shown(p), shown(p, p.annex)]).toEqual([['11 12:00-13:00'], ['11 12:00-13:00']]);
  p.run('freeTime', lunch);
  expect(p.rows.all('slotOverrides')).toEqual([]);
});

test('Make available frees the range and opens only the part outside working hours', () => {
  const p = makePractice();
  block(p, range(p, 11, '16:00', '18:00'), { branchId: p.main.id });
  block(p, range(p, 11, '17:00', '20:00'), { branchId: p.main.id, kind: 'available' });
  expect(shown(p)).toEqual(['11 16:00-17:00', '11 18:00-20:00']);
  expect(p.refusalOf('book', p.booking('2027-01-11 17:30'))).toBeUndefined();
});

test('freeing the middle of this and following blocks splits each of them', () => {
  const p = makePractice();
  block(p, range(p, 11, '12:00', '15:00'), { repeat: weekly });
  p.run('freeTime', { ...range(p, 18, '13:00', '14:00'), following: true });
  const expected = [
    '11 12:00-15:00',
    '18 12:00-13:00',
    '18 14:00-15:00',
    '25 12:00-13:00',
    '25 14:00-15:00',
  ];
  expect([shown(p), shown(p, p.annex)]).toEqual([expected, expected]);
});

test('editing this and following keeps the gap of a freed week', () => {
  const p = makePractice();
  const { id } = block(p, range(p, 11, '12:00', '13:00'), { repeat: weekly });
  p.run('freeTime', range(p, 18, '12:00', '13:00'));
  p.run('editOverride', {
    id,
    newId: p.newId(),
    ...range(p, 11, '12:30', '14:00'),
    following: true,
  });
  expect(shown(p, p.annex)).toEqual(['11 12:30-14:00', '25 12:30-14:00']);
});

test('an occurrence that was edited alone still goes when an earlier one is freed with the following', () => {
  const p = makePractice();
  const { slotOverrides } = block(p, range(p, 11, '12:00', '13:00'), { repeat: weekly });
  p.run('editOverride', {
    id: slotOverrides[1].id,
    newId: p.newId(),
    ...range(p, 18, '12:30', '14:00'),
  });
  expect(shown(p)).toEqual(['11 12:00-13:00', '18 12:30-14:00', '25 12:00-13:00']);
  p.run('freeTime', { ...range(p, 11, '12:00', '13:00'), following: true });
  expect(p.rows.all('slotOverrides')).toEqual([]);
});

test('a repeat runs for a year at most', () => {
  const p = makePractice();
  const until = (day) => ({
    id: p.newId(),
    kind: 'blocked',
    ...range(p, 11, '12:00', '13:00'),
    repeat: { everyWeeks: 1, until: day },
  });
  expect(p.refusalOf('addOverride', until('2028-01-12'))).toBe('repeatTooLong');
  expect(p.refusalOf('addOverride', until('2027-01-10'))).toBe('repeatEndsEarly');
  expect(p.run('addOverride', until('2028-01-11')).slotOverrides).toHaveLength(2 * 53);
});

test('Undo puts back exactly what a change replaced', () => {
  const p = makePractice();
  block(p, range(p, 11, '12:00', '15:00'), { repeat: weekly, label: 'Admin' });
  const content = () => new Set(p.rows.all('slotOverrides').map((row) => ({ ...row, version: 0 })));
  const original = content();
  const before = new RowStore();
  before.merge({ slotOverrides: p.rows.all('slotOverrides') });

  const changes = block(p, range(p, 18, '13:00', '14:00'), { repeat: weekly, label: 'Lunch' });
  expect(content()).not.toEqual(original);
  p.run('restoreOverrides', undoOfOverrides(before, changes));
  expect(content()).toEqual(original);
});

test.each([
  ['blocked', (p) => block(p, range(p, 11, '10:30', '12:00'))],
  [
    'onLeave',
    (p) =>
      p.run('addLeave', { id: p.newId(), from: '2027-01-11', to: '2027-01-11', reason: 'Ill' }),
  ],
  ['outsideHours', (p) => p.openEveryDay('10:30', '18:00')],
])('a booking that becomes %s stays, is marked, and can still be completed', (code, close) => {
  const p = makePractice();
  const session = p.book('2027-01-11 10:00');
  expect(close(p).warnings).toMatchObject([{ code: 'clash', params: { bookings: 1 } }]);
  expect(clashOf(p.rows, session).code).toBe(code);
  expect(clashOf(p.rows, p.run('complete', { id: session.id }).appointments[0])).toBeNull();
});
