import { z } from 'zod';
import {
  addDefault,
  emailField,
  keyField,
  makeOptional,
  nameField,
  textField,
  typedAmountField,
} from '../fields';
import { limits } from '../limits';
import { approvals, roles } from '../rows/tables';
import { DAY_MINUTES, SLOT_MINUTES } from '../time/clock';
import { foldKey } from './keys';
import {
  knownFields,
  typedChoice,
  typedCurrency,
  typedFlag,
  typedWholeNumber,
  typedZone,
} from './typedFields';

/** A list in which no two entries share a value of the named fields. */
function listOf<Field extends string, Entry extends Record<Field, string>>(
  entry: z.ZodType<Entry>,
  most: number,
  ...uniqueFields: Field[]
): z.ZodArray<z.ZodType<Entry>> {
  return z
    .array(entry, 'Give a list')
    .max(most, `List at most ${most}`)
    .superRefine((entries, context) => {
      for (const field of uniqueFields) {
        const seen = new Set<string>();
        entries.forEach((each, index) => {
          const value = foldKey(each[field]);
          const message = `${value} is listed twice`;
          if (seen.has(value)) context.addIssue({ code: 'custom', path: [index, field], message });
          seen.add(value);
        });
      }
    });
}

const named = { key: keyField, name: nameField };
const detailField = makeOptional(textField(limits.invoiceDetailLength));

const branchSchema = knownFields({ ...named, timezone: typedZone });

const serviceSchema = knownFields({
  ...named,
  durationMin: typedWholeNumber(SLOT_MINUTES, DAY_MINUTES).refine(
    (minutes) => minutes % SLOT_MINUTES === 0,
    `Use a multiple of ${SLOT_MINUTES}`,
  ),
  price: typedAmountField,
});

const trainingSchema = knownFields({ title: nameField, approval: typedChoice(approvals) });
const badgeSchema = knownFields({ name: nameField, iconKey: keyField.toLowerCase() });

const practitionerSchema = knownFields({
  ...named,
  email: emailField,
  role: typedChoice(roles),
  branches: z
    .array(keyField, 'Give a list of branch keys, like [main]')
    .min(1, 'Name at least one branch')
    .max(limits.branches),
  active: addDefault(typedFlag, true),
  trainings: addDefault(listOf(trainingSchema, limits.profileEntries, 'title'), []),
  badges: addDefault(listOf(badgeSchema, limits.profileEntries, 'name'), []),
});

export const businessFileSchema = knownFields({
  ...named,
  currency: typedCurrency,
  bufferMinutes: typedWholeNumber(0, limits.bufferMinutes),
  canAddPayment: typedFlag,
  canDeletePayment: typedFlag,
  cancellationHours: addDefault(typedWholeNumber(0, limits.cancellationHours), 24),
  weekStartsOn: addDefault(typedWholeNumber(0, 6), 1),
  invoiceDetails: addDefault(
    knownFields({ address: detailField, taxNumber: detailField, footer: detailField }),
    { address: null, taxNumber: null, footer: null },
  ),
  branches: listOf(branchSchema, limits.branches, 'key').min(1, 'List at least one branch'),
  services: listOf(serviceSchema, limits.services, 'key'),
  practitioners: listOf(practitionerSchema, limits.practitioners, 'key', 'email'),
}).superRefine(({ branches, practitioners }, context) => {
  const branchKeys = new Set(branches.map(({ key }) => foldKey(key)));
  practitioners.forEach((practitioner, index) => {
    for (const key of practitioner.branches.filter((each) => !branchKeys.has(foldKey(each)))) {
      const path = ['practitioners', index, 'branches'];
      context.addIssue({ code: 'custom', path, message: `No branch has the key ${key}` });
    }
  });
});

export type BusinessFile = z.output<typeof businessFileSchema>;
