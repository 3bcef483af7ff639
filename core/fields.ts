import { z } from 'zod';
import { limits } from './limits';
import { money } from './money/money';
import { parseAmount } from './money/parseAmount';
import { toInstant } from './time/clock';

/** What a form shows beside a field, and the server after the field's name. */
export const fieldMessages = {
  required: 'This cannot be empty',
  tooLong: 'This is too long',
  unreadableText: 'This holds characters that cannot be saved',
  id: 'Use a UUID',
  email: 'Enter an e-mail address like name@example.com',
  phone: 'Enter a phone number with at least five digits',
  day: 'Use a date like 2027-01-31',
  instant: 'Use a date and time with an offset, like 2027-01-31T10:00:00+01:00',
  year: `Use a year from ${limits.earliestYear} to ${limits.latestYear}`,
  clock: 'Use a time on the half hour, like 09:30',
  endBeforeStart: 'The end must come after the start',
  rangeTooLong: 'This range is too long',
  code: 'Enter the eight digits from the e-mail',
  passwordTooShort: `Use at least ${limits.passwordLength.min} characters`,
  amountMissing: 'Enter an amount',
  amountMalformed: 'Enter an amount like 120 or 120.50',
  amountAmbiguous: 'This could mean thousands or decimals. Write it like 1234 or 1.23',
  amountTooPrecise: 'Use at most two decimals',
  amountTooLarge: 'This amount is too large',
  amountNotPositive: 'The amount must be more than 0',
  amountNotWhole: 'Give the amount in whole hundredths',
} as const;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed text with one kind of line end. It may be empty. */
export function textField(maxLength: number): z.ZodString {
  return z
    .string({ error: ({ input }) => ((input ?? '') === '' ? fieldMessages.required : undefined) })
    .overwrite((text) => text.replace(/\r\n?/g, '\n').normalize('NFC').trim())
    .max(maxLength, `${fieldMessages.tooLong}: use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE.test(text), fieldMessages.unreadableText);
}

/** One line of text that must say something. */
export function lineField(maxLength: number): z.ZodString {
  return textField(maxLength)
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .min(1, fieldMessages.required);
}

type OptionalText = z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodTransform<string | null, string | null | undefined>
>;

/** Missing, null and empty all become null. */
export function makeOptional(field: z.ZodString): OptionalText {
  return field.nullish().transform((text) => text || null);
}

/** An optional field in which null means omitted, as many JSON serializers send it. */
export function makeOmittable<Output, Input>(
  field: z.ZodType<Output, Input>,
): z.ZodOptional<z.ZodType<Output | undefined, Input | null>> {
  return field
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

type DefaultedField<Output, Input> = z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodType<Output, Input>>>,
  z.ZodType<Output>
>;

/** Missing and null both become `defaultValue`. */
export function addDefault<Output, Input>(
  field: z.ZodType<Output, Input>,
  defaultValue: Output,
): DefaultedField<Output, Input> {
  return field.nullish().transform((value) => value ?? defaultValue);
}

/** Rewrites the other usual forms, such as `2027-01-31 10:00+01`, as `2027-01-31T10:00:00+01:00`. */
function normalizeDateTime(text: string): string {
  return text
    .trim()
    .toUpperCase()
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)$/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

function inKnownYears(text: string): boolean {
  const year = Number(text.slice(0, 4));
  return limits.earliestYear <= year && year <= limits.latestYear;
}

const emailText = textField(limits.emailLength)
  .toLowerCase()
  .refine(
    (text) => text === '' || /^[^\s@<>",;]+@[^\s@<>",;]+\.[^\s@<>",;.]{2,}$/.test(text),
    fieldMessages.email,
  );

export const idField = z.guid(fieldMessages.id).toLowerCase();
export const keyField = lineField(limits.keyLength);
export const nameField = lineField(limits.nameLength);
export const reasonField = lineField(limits.reasonLength);
export const optionalReasonField = makeOptional(textField(limits.reasonLength));
export const emailField = emailText.min(1, fieldMessages.email);
export const optionalEmailField = makeOptional(emailText);
export const weekdayField = z.int().min(0).max(6);

export const phoneField = textField(limits.phoneLength)
  .refine((text) => text === '' || text.replace(/\D/g, '').length >= 5, fieldMessages.phone)
  .nullish()
  .transform((text) => text ?? '');

export const dayField = z.iso
  .date({ error: fieldMessages.day, abort: true })
  .refine(inKnownYears, { error: fieldMessages.year, abort: true });

export const optionalDayField = dayField.nullish().transform((day) => day ?? null);

const dateTimeField = z
  .string(fieldMessages.instant)
  .overwrite(normalizeDateTime)
  .check(z.iso.datetime({ offset: true, error: fieldMessages.instant, abort: true }));

/** Accepts any year: a phone's wrong clock is ignored, and does not make its command fail. */
export const madeAtField = makeOmittable(dateTimeField);

export const instantField = dateTimeField
  .refine(inKnownYears, { error: fieldMessages.year, abort: true })
  .transform((text) => toInstant(Date.parse(text)));

export const clockField = z
  .string()
  .overwrite((text) => text.trim().padStart(5, '0'))
  .regex(/^(([01]\d|2[0-3]):[03]0|24:00)$/, fieldMessages.clock);

/** An amount on the wire: whole hundredths. */
export const moneyField = z
  .int(fieldMessages.amountNotWhole)
  .min(0, fieldMessages.amountNotPositive)
  .max(limits.amount, fieldMessages.amountTooLarge)
  .transform(money);

/** An amount as a person writes it, in a form or in the business file. */
export const typedAmountField = z
  .union([z.string(), z.number()], fieldMessages.amountMissing)
  .transform((typed, context) => {
    const amount = parseAmount(String(typed));
    if (typeof amount === 'number') return amount;
    context.addIssue({ code: 'custom', message: fieldMessages[amount] });
    return z.NEVER;
  });
