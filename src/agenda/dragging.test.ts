import { expect, test } from 'vitest';
import { formatClockRange } from '@/lib/formatTimes';
import { makePractice } from '../../core/test/practice';
import { planDay } from './dayPlan';
import { barredSpans, droppedSlot, sessionAt, stretchedSpan, withEdgeAt } from './dragging';
import { edgeSpeed, getOffsetToShow, sideOf, turnOf } from './scrolling';

const DAY = '2027-01-11';
const planOf = ({ rows, me, main }) => planDay(rows, { practitionerId: me.id, branch: main }, DAY);
const clocks = (span) => formatClockRange(span, 'Europe/Berlin');
const day = planOf(makePractice());

test('a selection keeps the held slot whichever way it is stretched, and stays on the day', () => {
  expect([28, 31, 26, -5, 90].map((reached) => clocks(stretchedSpan(day, 28, reached)))).toEqual([
    '14:00–14:30',
    '14:00–16:00',
    '13:00–14:30',
    '00:00–14:30',
    '14:00–24:00',
  ]);
});

test('a handle stops half an hour short of the other, and at the ends of the day', () => {
  const span = stretchedSpan(day, 28, 30);
  expect([27, 40, -3].map((line) => clocks(withEdgeAt(day, span, 'start', line)))).toEqual([
    '13:30–15:30',
    '15:00–15:30',
    '00:00–15:30',
  ]);
  expect([32, 2, 60].map((line) => clocks(withEdgeAt(day, span, 'end', line)))).toEqual([
    '14:00–16:00',
    '14:00–14:30',
    '14:00–24:00',
  ]);
});

test('a hold finds the one of two neighbours that is under the finger', () => {
  const practice = makePractice();
  const first = practice.book(`${DAY} 10:00`);
  practice.run('complete', { id: first.id });
  const second = practice.book(`${DAY} 10:30`);
  const held = (depth, across) => sessionAt(planOf(practice), { depth, across })?.key;
  expect([held(21.5, 0.2), held(21.5, 0.8), held(20.5, 0.8), held(23, 0.8)]).toEqual([
    first.id,
    second.id,
    undefined,
    undefined,
  ]);
});

test('a card stays on the day, and one from the night before can stay where it was', () => {
  expect([droppedSlot(day, 20, -30), droppedSlot(day, 20, 40), droppedSlot(day, -1, 0)]).toEqual([
    0, 47, -1,
  ]);
});

test('closed time, other bookings and gaps that are too short are barred, but not its own time', () => {
  const practice = makePractice();
  const moving = practice.book(`${DAY} 10:00`);
  practice.book(`${DAY} 13:00`);
  practice.book(`${DAY} 14:30`, { branchId: practice.annex.id });
  expect(barredSpans(practice.rows, planOf(practice), moving, practice.now).map(clocks)).toEqual([
    '00:00–09:00',
    '13:00–15:30',
    '18:00–24:00',
  ]);
});

test('the grid scrolls only under a finger that was dragged towards an edge', () => {
  expect(edgeSpeed(250, 100, 500)).toBe(0);
  expect(edgeSpeed(490, 2, 500)).toBe(0);
  expect(edgeSpeed(20, 15, 500)).toBe(0);
  expect([edgeSpeed(472, 100, 500), edgeSpeed(900, 500, 500), edgeSpeed(0, -100, 500)]).toEqual([
    0.3, 0.6, -0.6,
  ]);
});

test('a card that was picked up near a side does not turn the day', () => {
  expect([sideOf(380, 5, 390), sideOf(380, 120, 390), sideOf(10, -120, 390)]).toEqual([0, 1, -1]);
});

test('a swipe turns the page when it is long or quick, and not when it is taken back', () => {
  expect([
    turnOf(-120, 0, 390),
    turnOf(30, 900, 390),
    turnOf(-40, 0, 390),
    turnOf(-60, 2000, 390),
  ]).toEqual([1, -1, 0, 0]);
});

test('the grid moves no further than it must to show a selection', () => {
  const frame = { top: 1000, height: 88 };
  expect([900, 500, 1200].map((offset) => getOffsetToShow(frame, offset, 300))).toEqual([
    900, 820, 968,
  ]);
  expect(getOffsetToShow({ top: 0, height: 2112 }, 900, 300)).toBe(900);
});
