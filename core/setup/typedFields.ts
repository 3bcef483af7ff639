import { z } from 'zod';
import { fieldMessages } from '../fields';
import { isZone } from '../time/zones';

/** A field that may also arrive as text, which `read` tidies or converts first. */
function fromText<Output>(
  read: (text: string) => unknown,
  field: z.ZodType<Output>,
): z.ZodType<Output> {
  return z.preprocess((value) => (typeof value === 'string' ? read(value.trim()) : value), field);
}

export function typedWholeNumber(min: number, max: number): z.ZodType<number> {
  const hint = `Use a whole number from ${min} to ${max}`;
  return fromText(
    (text) => (/^\+?\d+([.,]00?)?$/.test(text) ? parseInt(text, 10) : text),
    z.int(hint).min(min, hint).max(max, hint),
  );
}

export function typedChoice<const Choice extends string>(
  choices: readonly Choice[],
): z.ZodType<Choice> {
  return fromText((text) => text.toLowerCase(), z.enum(choices, `Use ${choices.join(' or ')}`));
}

const flagWord = z.stringbool();

export const typedFlag = fromText(
  (text) => flagWord.safeParse(text).data,
  z.boolean('Use true or false'),
);

const currencyHint = 'Use a three-letter code like EUR';

export const typedCurrency = fromText(
  (text) => text.toUpperCase(),
  z.string(currencyHint).regex(/^[A-Z]{3}$/, currencyHint),
);

/** Phones reject some aliases, so a zone is stored under the name that it resolves to. */
export function resolvedZone(timeZone: string): string {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

// An abbreviation would be misread: to Intl, BST is Bangladesh and EST has no summer time.
const PLACE_OR_UTC = /\/|^utc$/i;

export const typedZone = fromText(
  (text) => text.replace(/\s+/g, '_'),
  z
    .string(fieldMessages.required)
    .refine((name) => PLACE_OR_UTC.test(name) && isZone(name), 'Use a zone like Europe/Berlin')
    .transform(resolvedZone),
);

/** A misspelt field would otherwise be dropped without a word. */
export function knownFields<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<Shape, z.core.$strict> {
  const known = Object.keys(shape).join(', ');
  return z.strictObject(shape, {
    error(issue) {
      if (issue.code !== 'unrecognized_keys') return `Give the fields ${known}`;
      // Between braces, YAML ends a value at its comma: `price: 90,50` has a field called 50.
      return issue.keys.some((key) => /^\d/.test(key))
        ? 'Put a value that holds a comma in quotes, like "90,50"'
        : `Unknown field ${issue.keys.join(', ')}. The fields are ${known}`;
    },
  });
}
