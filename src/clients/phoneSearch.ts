import { isSamePhone, phoneDigits } from '@hourwell/core';

const COUNTRY_CODE_LENGTHS = [1, 2, 3];
/** Fewer digits than this after a prefix would match by chance. */
const FEWEST_TELLING_DIGITS = 3;

export interface PhoneKey {
  /** Every digit, as written. */
  written: string;
  /** Without the zeros that are dialled first. */
  bare: string;
  international: boolean;
}

export function phoneKeyOf(phone: string): PhoneKey {
  return {
    written: phone.replace(/\D/g, ''),
    bare: phoneDigits(phone),
    international: /^\D*(\+|00)/.test(phone),
  };
}

/** Digits and the marks that people put between them, with no letters. */
export function looksLikePhone(text: string): boolean {
  return /\d/.test(text) && !/\p{L}/u.test(text);
}

/** Tells whether a saved number holds what was typed. Either may lack the country code. */
export function phoneMatcher(text: string): (saved: PhoneKey) => boolean {
  const typed = phoneKeyOf(text);
  const isTelling = (digits: string): boolean => digits.length >= FEWEST_TELLING_DIGITS;
  const nationalParts = COUNTRY_CODE_LENGTHS.map((length) => typed.bare.slice(length)).filter(
    isTelling,
  );

  return (saved) => {
    if (saved.written.includes(typed.written)) return true;
    const place = isTelling(typed.bare) ? saved.bare.indexOf(typed.bare) : -1;
    if (place === 0) return true;
    if (saved.international) return COUNTRY_CODE_LENGTHS.includes(place);
    return (
      nationalParts.some((part) => saved.bare.startsWith(part)) &&
      (typed.international || isSamePhone(typed.bare, saved.bare))
    );
  };
}
