import { z } from 'zod';
import { actingAt, actingFor, requireNewId, visible } from '../access/guards';
import type { RuleContext } from '../commands/rule';
import {
  clockField,
  dayField,
  fieldMessages,
  idField,
  makeOmittable,
  reasonField,
  weekdayField,
} from '../fields';
import { derivedId } from '../ids';
import { limits } from '../limits';
import { clockOfMinute, minuteOfClock } from '../time/clock';
import { DAY_MS, daysBetween } from '../time/days';
import { joinSpans, widen } from '../time/spans';
import { spanOfDays } from '../time/zones';
import { closeTime, comingSpan } from './clashes';

export const hourRangeSchema = z
  .object({ weekday: weekdayField, start: clockField, end: clockField })
  .refine(({ start, end }) => start < end, { path: ['end'], error: fieldMessages.endBeforeStart });
export type HourRange = z.output<typeof hourRangeSchema>;

export const setWorkingHoursSchema = z.object({
  practitionerId: makeOmittable(idField),
  branchId: idField,
  hours: z.array(hourRangeSchema).max(limits.hourRangesPerWeek),
});

function joinRanges(hours: HourRange[]): HourRange[] {
  const weekdays = Array.from(new Set(hours.map((range) => range.weekday)));
  return weekdays.flatMap((weekday) =>
    joinSpans(
      hours
        .filter((range) => range.weekday === weekday)
        .map(({ start, end }) => ({ start: minuteOfClock(start), end: minuteOfClock(end) })),
    ).map(({ start, end }) => ({ weekday, start: clockOfMinute(start), end: clockOfMinute(end) })),
  );
}

/** Replaces a practitioner's whole week at one branch. */
export function setWorkingHours(
  context: RuleContext,
  input: z.output<typeof setWorkingHoursSchema>,
): void {
  const practitioner = actingFor(context, input.practitionerId);
  const practitionerId = practitioner.id;
  const branchId = actingAt(context, practitioner, input.branchId).id;
  closeTime(context, practitionerId, comingSpan(context.now), (rows) => {
    for (const old of rows.where('workingHours', 'practitionerId', practitionerId)) {
      if (old.branchId === branchId) rows.remove('workingHours', old.id);
    }
    for (const range of joinRanges(input.hours)) {
      const id = derivedId('hours', practitionerId, branchId, range.weekday, range.start);
      rows.put('workingHours', { id, version: 0, practitionerId, branchId, ...range });
    }
  });
}

export const addLeaveSchema = z
  .object({
    id: idField,
    practitionerId: makeOmittable(idField),
    branchId: idField.nullish(),
    from: dayField,
    to: dayField,
    reason: reasonField,
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: fieldMessages.endBeforeStart })
  .refine(({ from, to }) => daysBetween(from, to) < limits.leaveDays, {
    path: ['to'],
    error: `${fieldMessages.rangeTooLong}: use at most ${limits.leaveDays} days`,
  });

export function addLeave(context: RuleContext, input: z.output<typeof addLeaveSchema>): void {
  const { id, from, to, reason } = input;
  const practitioner = actingFor(context, input.practitionerId);
  const practitionerId = practitioner.id;
  const branchId = input.branchId ? actingAt(context, practitioner, input.branchId).id : null;
  requireNewId(context.rows, 'leaves', id);
  const inAnyZone = widen(spanOfDays(input, 'UTC'), DAY_MS);
  closeTime(context, practitionerId, inAnyZone, (rows) =>
    rows.put('leaves', { id, version: 0, practitionerId, branchId, from, to, reason }),
  );
}

export const removeLeaveSchema = z.object({ id: idField });

export function removeLeave(
  context: RuleContext,
  { id }: z.output<typeof removeLeaveSchema>,
): void {
  context.rows.remove('leaves', visible(context, 'leaves', id).id);
}
