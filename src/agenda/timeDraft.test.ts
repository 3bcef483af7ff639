import { spanOf } from '@hourwell/core';
import { expect, test } from 'vitest';
import { makePractice } from '../../core/test/practice';
import { describeDays, describeRepeat } from './draftWording';
import { removeLeaveDay } from './leaveDay';
import { wallRangeOf, withWallRange } from './ranges';
import { daysOfDraft, draftOf, editOf, intentOf, readDraft } from './timeDraft';

const DAY = '2027-01-14';
const ZONE = 'Europe/Berlin';

function makeSheet() {
  const practice = makePractice();
  const desk = { practitionerId: practice.me.id, branch: practice.main };
  const span = (start, end, day = DAY) =>
    spanOf({ start: practice.at(`${day} ${start}`), end: practice.at(`${day} ${end}`) });
  const read = (draft) => readDraft(practice.rows, desk, draft);
  function save(draft, label = '') {
    const { type, input } = intentOf(desk, draft, read(draft), { id: practice.newId(), label });
    return practice.run(type, input).slotOverrides;
  }
  return { practice, span, read, save, stored: () => practice.rows.all('slotOverrides') };
}

test.each([
  ['10:00', '11:00', ['block']],
  ['13:00', '13:30', ['free']],
  ['12:00', '14:00', ['block', 'free']],
  ['07:00', '08:00', ['open', 'block']],
  ['08:00', '10:00', ['block', 'open']],
  ['19:00', '20:00', ['close', 'block']],
])('%s–%s is offered only what would change it: %j', (start, end, offers) => {
  const { span, read, save } = makeSheet();
  save(draftOf(span('13:00', '14:00')));
  save(draftOf(span('19:00', '20:00')));
  expect(read(draftOf(span(start, end)))).toMatchObject({ offers, change: offers[0] });
});

test('freeing a block at one branch leaves another branch’s own block alone', () => {
  const { practice, span, save, stored } = makeSheet();
  const [{ start, end }] = save({ ...draftOf(span('13:00', '14:00')), allBranches: false });
  practice.run('addOverride', {
    id: practice.newId(),
    kind: 'blocked',
    start,
    end,
    branchId: practice.annex.id,
  });
  save(draftOf(span('13:00', '14:00')));
  expect(stored()).toMatchObject([{ branchId: practice.annex.id }]);
});

test('editing this and following does not bring back a day that was freed', () => {
  const { span, save, stored } = makeSheet();
  const repeat = { everyWeeks: 1, until: '2027-01-28' };
  const [first] = save({ ...draftOf(span('13:00', '14:00')), repeat, allBranches: false });
  save(draftOf(span('13:00', '14:00', '2027-01-21')));
  save(editOf(first, true, span('12:00', '14:00')), 'Lunch');
  expect(
    stored()
      .map(({ start, label }) => `${start} ${label}`)
      .sort(),
  ).toEqual(['2027-01-14T11:00:00.000Z Lunch', '2027-01-28T11:00:00.000Z Lunch']);
});

test('the last of a series is freed without a question', () => {
  const { span, read, save } = makeSheet();
  save({ ...draftOf(span('13:00', '14:00')), repeat: { everyWeeks: 1, until: '2027-01-21' } });
  expect(read(draftOf(span('13:00', '14:00'))).repeating).not.toBeNull();
  expect(read(draftOf(span('13:00', '14:00', '2027-01-21'))).repeating).toBeNull();
});

test('a repeat is named by its days', () => {
  const { span, read } = makeSheet();
  const named = (repeat) => {
    const draft = { ...draftOf(span('13:00', '14:00')), repeat };
    return [describeDays(daysOfDraft(draft, read(draft), ZONE, 1)), describeRepeat(repeat, DAY, 1)];
  };
  expect(named({ everyWeeks: 1, until: '2027-03-04' })).toEqual([
    '8 Thursdays',
    'Thursdays until 4 Mar',
  ]);
  expect(named({ everyWeeks: 1, until: '2027-01-22', weekdays: [1, 2, 3, 4, 5] })).toEqual([
    '7 days',
    'Mon–Fri until 22 Jan',
  ]);
  expect(named({ everyWeeks: 2, until: '2028-01-02', weekdays: [0, 4] })).toEqual([
    '52 days',
    'Thu, Sun, fortnightly until 2 Jan 2028',
  ]);
});

test('a start that passes the end takes the end along, and no further than midnight', () => {
  const { span } = makeSheet();
  const changed = (change) =>
    wallRangeOf(withWallRange(span('13:00', '14:30'), change, ZONE), ZONE);
  expect(changed({ start: '12:00' })).toMatchObject({ start: '12:00', end: '14:30' });
  expect(changed({ start: '16:00' })).toMatchObject({ start: '16:00', end: '17:30' });
  expect(changed({ start: '23:30' })).toEqual({ from: DAY, start: '23:30', to: DAY, end: '24:00' });
});

test('several days keep their number when the first is moved past the last, over a clock change too', () => {
  const twoDays = spanOf({ start: '2027-01-13T23:00:00Z', end: '2027-01-15T23:00:00Z' });
  expect(wallRangeOf(withWallRange(twoDays, { from: '2027-03-27' }, ZONE), ZONE)).toEqual({
    from: '2027-03-27',
    start: '00:00',
    to: '2027-03-28',
    end: '24:00',
  });
});

test('a day is taken out of the middle of leave, and Undo puts it back', () => {
  const practice = makePractice();
  const { leaves } = practice.run('addLeave', {
    id: practice.newId(),
    from: '2027-01-13',
    to: '2027-01-17',
    reason: 'Flu',
  });
  const after = (intents) => {
    for (const { type, input } of intents) practice.run(type, input);
    return practice.rows.all('leaves').map(({ from, to, reason }) => `${from} ${to} ${reason}`);
  };
  const { intents, undo } = removeLeaveDay(DAY, leaves, practice.newId);
  expect(after(intents)).toEqual(['2027-01-13 2027-01-13 Flu', '2027-01-15 2027-01-17 Flu']);
  expect(after(undo)).toEqual(['2027-01-13 2027-01-17 Flu']);
});
