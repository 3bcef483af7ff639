import type { Client } from '../rows/tables';

// Letters that Unicode does not take apart into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};

/** Text without case, accents or extra spaces, so that `IŞIK` and `isik` both find Işık. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ıßøłđæœς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** A number's digits without the zeros that are dialled before it. */
export function phoneDigits(phone: string): string {
  return phone.replace(/\(0\)|\D/g, '').replace(/^0+/, '');
}

const SHORTEST_NATIONAL_NUMBER = 7;
const LONGEST_COUNTRY_CODE = 3;

/** Whether two spellings, with or without a country code, are one number. */
export function isSamePhone(a: string, b: string): boolean {
  const [short = '', long = ''] = [phoneDigits(a), phoneDigits(b)].sort(
    (x, y) => x.length - y.length,
  );
  if (short.length < SHORTEST_NATIONAL_NUMBER) return short !== '' && short === long;
  return long.endsWith(short) && long.length - short.length <= LONGEST_COUNTRY_CODE;
}

export type Contact = Pick<Client, 'name' | 'phone' | 'email'>;

/** Families share numbers and addresses, so the name must match as well. */
export function isSamePerson(a: Contact, b: Contact): boolean {
  const reachedAlike = isSamePhone(a.phone, b.phone) || (a.email !== null && a.email === b.email);
  return reachedAlike && foldText(a.name) === foldText(b.name);
}
