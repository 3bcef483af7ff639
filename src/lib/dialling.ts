/** A number as the dialler takes it. A bracketed zero is only for calls within its country. */
export function diallable(phone: string): string {
  const international = /^\D*\+/.test(phone);
  const digits = (international ? phone.replace('(0)', '') : phone).replace(/\D/g, '');
  return international ? `+${digits}` : digits;
}
