import { RowStore, spanOf } from '@hourwell/core';
import { expect, test } from 'vitest';
import { makePractice } from '../../core/test/practice';
import { createUndoIntents } from './bookingUndo';
import { openingOf } from './openings';

function runAndUndo(practice, intents) {
  const before = new RowStore();
  before.merge({ slotOverrides: practice.rows.all('slotOverrides') });
  const changes = intents.map(({ type, input }) => practice.run(type, input));
  for (const { type, input } of createUndoIntents(changes, before)) practice.run(type, input);
}

test('undo deletes every appointment of a series', () => {
  const practice = makePractice();
  runAndUndo(practice, [
    { type: 'book', input: practice.booking('2027-01-11 10:00') },
    { type: 'book', input: practice.booking('2027-01-18 10:00') },
  ]);
  expect(practice.rows.all('appointments')).toEqual([]);
});

test('undo restores a block that was split to make room for the booking', () => {
  const practice = makePractice();
  const { me, main, at, newId } = practice;
  const block = { start: at('2027-01-11 12:00'), end: at('2027-01-11 16:00'), branchId: main.id };
  practice.run('addOverride', { id: newId(), kind: 'blocked', ...block });
  const session = spanOf({ start: at('2027-01-11 13:00'), end: at('2027-01-11 14:00') });

  runAndUndo(practice, [
    openingOf(newId(), { practitionerId: me.id, branch: main }, session),
    { type: 'book', input: practice.booking('2027-01-11 13:00') },
  ]);
  expect(practice.rows.all('slotOverrides')).toMatchObject([block]);
});
