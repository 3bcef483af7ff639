import type { z } from 'zod';
import { decimalText, money } from '../money/money';
import {
  refusals,
  warningMessages,
  type MessageParams,
  type Refusal,
  type RefusalCode,
  type Warning,
  type WarningCode,
} from './refusals';

function fill(template: string, params: MessageParams): string {
  return template.replace(/{{(\w+)}}/g, (_, name: string) => {
    const value = params[name];
    if (/amount/i.test(name)) return decimalText(money(Number(value)));
    return name === 'status' && value === 'noShow' ? 'a no-show' : String(value);
  });
}

export function refusal(code: RefusalCode, params: MessageParams = {}): Refusal {
  return { code, message: fill(refusals[code][1], params), params };
}

export function warning(code: WarningCode, params: MessageParams): Warning {
  return { code, message: fill(warningMessages[code], params), params };
}

export function httpStatusOf({ code }: Refusal): number {
  return refusals[code][0];
}

const MOST_PROBLEMS_NAMED = 10;

/** Names each faulty field and its cause: `services[2].price: Use at most two decimals`. */
export function malformed(error: z.ZodError): Refusal {
  const problems = error.issues.slice(0, MOST_PROBLEMS_NAMED).map(({ path, message }) => {
    const steps = path.map((step) => (typeof step === 'number' ? `[${step}]` : `.${String(step)}`));
    return steps.length > 0 ? `${steps.join('').replace(/^\./, '')}: ${message}` : message;
  });
  return refusal('malformed', { problem: problems.join('; ') });
}

export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.message);
  }
}

export function refuse(code: RefusalCode, params?: MessageParams): never {
  throw new Refused(refusal(code, params));
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Refused(malformed(parsed.error));
  return parsed.data;
}
