import {
  decimalText,
  fieldMessages,
  money,
  statuses,
  type MessageParams,
  type MoneyMark,
  type Refusal,
  type Warning,
} from '@hourwell/core';
import { t } from '@/i18n';
import { formatDay } from './formatDays';
import { formatMoney } from './formatMoney';

function inWords(params: MessageParams, currency: string | undefined): MessageParams {
  const words = { ...params };
  if (typeof params.day === 'string') words.day = formatDay(params.day);
  const status = statuses.find((known) => known === params.status);
  if (status) words.status = t(`statusInSentence.${status}`);
  for (const name of ['amount', 'oldAmount']) {
    const value = params[name];
    if (typeof value !== 'number') continue;
    words[name] = currency ? formatMoney(money(value), currency) : decimalText(money(value));
  }
  return words;
}

/** A code that only a newer server knows falls back on the server's own words. */
export function describeRefusal({ code, params, message }: Refusal, currency?: string): string {
  return t(`refusals.${code}`, { replace: inWords(params, currency), defaultValue: message });
}

export function describeWarning({ code, params, message }: Warning, currency: string): string {
  return t(`warnings.${code}`, { replace: inWords(params, currency), defaultValue: message });
}

export function describeMoneyMark(mark: MoneyMark, currency: string): string {
  if (mark.kind === 'package')
    return t('moneyMark.package', { session: mark.session, of: mark.of });
  if (mark.kind === 'owing')
    return t('moneyMark.owing', { amount: formatMoney(mark.balance, currency, 'whole') });
  return t(`moneyMark.${mark.kind}`);
}

const fieldFaults = Object.keys(fieldMessages) as (keyof typeof fieldMessages)[];

/** What a schema says of a picker that was left empty. Zod's own messages begin with "Invalid". */
const formatErrorPrefixes = [
  fieldMessages.id,
  fieldMessages.day,
  fieldMessages.clock,
  fieldMessages.instant,
  'Invalid',
];

/** Translates a schema's message. A choice not yet made reads as missing, not as malformed. */
export function describeFieldError(
  message: string = fieldMessages.required,
  value?: unknown,
): string {
  const unchosen = !value && formatErrorPrefixes.some((prefix) => message.startsWith(prefix));
  const fault = unchosen
    ? 'required'
    : fieldFaults.find((known) => fieldMessages[known] === message);
  if (fault) return t(`fieldErrors.${fault}`);
  const limit = message.startsWith(fieldMessages.tooLong) && /\d+/.exec(message)?.[0];
  return limit ? t('fieldErrors.atMost', { limit }) : message;
}
