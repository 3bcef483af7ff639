export interface ClinicSettings {
  zone?: string;
  /** Everyone's hours at each of their branches, on all seven days. Null sets none. */
  hours?: { start: string; end: string } | null;
  /** Any other field replaces that of the business file. */
  [field: string]: unknown;
}

/** E-mail addresses are unique on a server, so each test's business has a number in its own. */
export function businessFile(number: number, timezone: string) {
  const key = `riverside${number}`;
  const person = (name: string, role: string, branches: string[]) => {
    const firstName = name.split(' ')[0].toLowerCase();
    return { key: firstName, name, email: `${firstName}@${key}.test`, role, branches };
  };
  return {
    key,
    name: 'Riverside Therapy',
    currency: 'EUR',
    bufferMinutes: 15,
    canAddPayment: true,
    canDeletePayment: true,
    branches: [
      { key: 'main', name: 'Riverside', timezone },
      { key: 'annex', name: 'Westgate', timezone },
    ],
    services: [
      { key: 'check-in', name: 'Check-in', durationMin: 30, price: 400 },
      { key: 'individual', name: 'Individual therapy', durationMin: 60, price: 700 },
      { key: 'couples', name: 'Couples therapy', durationMin: 90, price: 1000 },
    ],
    practitioners: [
      person('Maya Lindqvist', 'practitioner', ['main', 'annex']),
      person('Jonas Weber', 'practitioner', ['main']),
      person('Ruth Adler', 'manager', ['main']),
    ],
  };
}
