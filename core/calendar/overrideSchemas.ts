import { z } from 'zod';
import {
  addDefault,
  fieldMessages,
  idField,
  instantField,
  makeOmittable,
  makeOptional,
  textField,
} from '../fields';
import { limits } from '../limits';
import { DAY_MS, HOUR_MS } from '../time/days';
import { repeatSchema } from '../time/repeats';

// The extra hour is for a month in which the clocks go back.
const LONGEST_MS = limits.overrideDays * DAY_MS + HOUR_MS;

const range = z
  .object({ start: instantField, end: instantField })
  .refine(({ start, end }) => start < end, { path: ['end'], error: fieldMessages.endBeforeStart })
  .refine(({ start, end }) => Date.parse(end) - Date.parse(start) <= LONGEST_MS, {
    path: ['end'],
    error: `${fieldMessages.rangeTooLong}: use at most ${limits.overrideDays} days, or add leave`,
  });

const kindField = z.enum(['blocked', 'available']);
const labelField = makeOptional(textField(limits.labelLength));

const reach = {
  practitionerId: makeOmittable(idField),
  /** Every branch when left out. */
  branchId: idField.nullish(),
  /** Whose wall clock the times follow, where the branches lie in different zones. */
  clockBranchId: makeOmittable(idField),
};

export const addOverrideSchema = range.safeExtend({
  id: idField,
  kind: kindField,
  label: labelField,
  repeat: repeatSchema.nullish(),
  ...reach,
});

export const freeTimeSchema = range.safeExtend({
  /** `available` closes an opening again. */
  kind: addDefault(kindField, 'blocked'),
  following: addDefault(z.boolean(), false),
  ...reach,
});

export const editOverrideSchema = range.safeExtend({
  id: idField,
  /** The id of what takes its place. */
  newId: idField,
  label: labelField,
  following: addDefault(z.boolean(), false),
  /** Left out, the edited occurrences keep their days. */
  repeat: repeatSchema.nullish(),
  branchId: reach.branchId,
});

export const restoreOverridesSchema = z.object({
  remove: z.array(idField).max(limits.restoredOverrides),
  restore: z
    .array(
      range.safeExtend({
        id: idField,
        practitionerId: idField,
        branchId: idField,
        kind: kindField,
        label: labelField,
        seriesId: idField,
        repeat: repeatSchema.nullable(),
      }),
    )
    .max(limits.restoredOverrides),
});

export type AddOverride = z.output<typeof addOverrideSchema>;
export type FreeTimeRange = z.output<typeof freeTimeSchema>;
export type EditOverride = z.output<typeof editOverrideSchema>;
export type RestoreOverrides = z.output<typeof restoreOverridesSchema>;
