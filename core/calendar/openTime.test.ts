import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import {
  addDays,
  clockOfMinute,
  freeTimesOn,
  isOpen,
  readDiary,
  runCommand,
  toInstant,
} from '../index';
import { awkwardZones } from '../test/awkwardZones';
import { makePractice } from '../test/practice';

const HALF_HOUR = 30 * 60_000;

/** Three days as a plain list of half hours, worked out with luxon alone. */
function slotsAround(day, zone) {
  const first = DateTime.fromISO(addDays(day, -1), { zone });
  const end = DateTime.fromISO(addDays(day, 2), { zone }).toMillis();
  const slots = [];
  for (let start = first.toMillis(); start < end; start += HALF_HOUR) {
    const local = DateTime.fromMillis(start, { zone });
    const previous = slots.at(-1);
    const minute = local.hour * 60 + local.minute;
    // When the clocks go back, the repeated stretch belongs to the last half hour before it.
    const repeated = previous?.day === local.toISODate() && previous.minute >= minute;
    slots.push({
      start,
      end: start + HALF_HOUR,
      day: local.toISODate(),
      weekday: local.weekday % 7,
      minute: repeated ? previous.minute : minute,
      repeated,
    });
  }
  return slots;
}

const hourRanges = fc.array(
  fc
    .tuple(fc.nat(6), fc.nat(47), fc.integer({ min: 1, max: 30 }))
    .map(([weekday, first, length]) => ({
      weekday,
      from: first * 30,
      to: Math.min(48, first + length) * 30,
    })),
  { maxLength: 25, size: 'max' },
);
const edits = fc.array(
  fc.noBias(
    fc.tuple(
      fc.constantFrom('blocked', 'blocked', 'available', 'available', 'free', 'free', 'close'),
      fc.nat(140),
      fc.nat(20),
    ),
  ),
  { maxLength: 12, size: 'max' },
);

function applyToBoth(p, covered, edit) {
  const range = {
    start: toInstant(covered[0].start),
    end: toInstant(covered.at(-1).end),
    branchId: p.main.id,
  };
  if (edit === 'free') p.run('freeTime', range);
  else if (edit === 'close') p.run('freeTime', { ...range, kind: 'available' });
  else p.run('addOverride', { ...range, id: p.newId(), kind: edit });

  for (const slot of covered) {
    if (edit === 'close') slot.opened = false;
    else slot.blocked = edit === 'blocked';
    if (edit === 'available') slot.opened = true;
  }
}

test.each(awkwardZones)(
  'open time in $zone around $day equals a slot-by-slot model',
  ({ zone, day }) => {
    fc.assert(
      fc.property(
        hourRanges,
        edits,
        fc.integer({ min: -1, max: 6 }),
        (ranges, steps, leaveOffset) => {
          const p = makePractice({ zone, now: `${addDays(day, -3)}T12:00:00Z` });
          const slots = slotsAround(day, zone);
          const leaveDay = addDays(day, leaveOffset);
          const hours = ranges.map(({ weekday, from, to }) => ({
            weekday,
            start: clockOfMinute(from),
            end: clockOfMinute(to),
          }));
          p.run('setWorkingHours', { branchId: p.main.id, hours });
          p.run('addLeave', { id: p.newId(), from: leaveDay, to: leaveDay, reason: 'Away' });
          for (const [edit, first, extra] of steps)
            applyToBoth(p, slots.slice(first, first + extra + 1), edit);

          const inHours = (slot) =>
            ranges.some(
              ({ weekday, from, to }) =>
                weekday === slot.weekday && from <= slot.minute && slot.minute < to,
            );
          const expected = slots.map(
            (slot) => slot.day !== leaveDay && !slot.blocked && (!!slot.opened || inHours(slot)),
          );
          const desk = { practitionerId: p.me.id, branch: p.main };
          const diary = readDiary(p.rows, desk, { from: addDays(day, -1), to: addDays(day, 1) });
          expect(slots.map((slot) => isOpen(diary, slot))).toEqual(expected);

          const offered = freeTimesOn(
            p.rows,
            { ...desk, durationMin: 60, bufferMinutes: 0, now: p.now },
            day,
          ).map(({ start }) => start);
          const candidates = slots.filter((slot) => slot.day === day && !slot.repeated);
          const fits = (slot) => expected[slots.indexOf(slot)] && expected[slots.indexOf(slot) + 1];
          const books = ({ start }) => {
            const input = p.booking(`${day} 12:00`, { start: toInstant(start) });
            return runCommand(
              p.rows,
              { business: p.business, actor: p.me, receivedAt: p.now },
              { type: 'book', input, key: 'try' },
            ).ok;
          };
          expect(offered).toEqual(candidates.filter(fits).map(({ start }) => start));
          expect(offered).toEqual(candidates.filter(books).map(({ start }) => start));
        },
      ),
      { numRuns: 25 },
    );
  },
);
