import { limits } from '../limits';
import { money, type Money } from './money';

export type AmountFault =
  'amountMissing' | 'amountMalformed' | 'amountAmbiguous' | 'amountTooPrecise' | 'amountTooLarge';

const ONE_MARK_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MORE_THAN_TWO_DECIMALS = /^\d*[.,]\d{3,}$/;
const WITH_DECIMAL_POINT = /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/;
const WITH_DECIMAL_COMMA = /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/;

/** Reads an amount as people type it, with either decimal mark and any grouping. */
export function parseAmount(typed: string): Money | AmountFault {
  const text = typed.replace(/[\s'’]/g, '');
  if (text === '') return 'amountMissing';
  if (ONE_MARK_BEFORE_THREE_DIGITS.test(text)) return 'amountAmbiguous';
  if (MORE_THAN_TWO_DECIMALS.test(text)) return 'amountTooPrecise';
  const parts = WITH_DECIMAL_POINT.exec(text) ?? WITH_DECIMAL_COMMA.exec(text);
  if (!parts || !/\d/.test(text)) return 'amountMalformed';
  const [, whole = '', fraction = ''] = parts;
  const value = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return value > limits.amount ? 'amountTooLarge' : money(value);
}
