/** Every stated limit on input, shared by the forms and the server. */
export const limits = {
  keyLength: 100,
  cursorLength: 200,
  nameLength: 120,
  labelLength: 60,
  reasonLength: 300,
  notesLength: 5000,
  phoneLength: 40,
  emailLength: 254,
  passwordLength: { min: 10, max: 200 },
  /** In hundredths. */
  amount: 99_999_999_999,
  earliestYear: 2000,
  latestYear: 2100,
  bookingMonths: 3,
  undoBookingMinutes: 10,
  hourRangesPerWeek: 70,
  leaveDays: 366,
  overrideDays: 31,
  repeatMonths: 12,
  restoredOverrides: 4000,
  notificationsRead: 500,
  bufferMinutes: 240,
  cancellationHours: 720,
  invoiceDetailLength: 500,
  branches: 100,
  services: 500,
  practitioners: 1000,
  /** Trainings, and badges, of one practitioner. */
  profileEntries: 100,
  sessionsPerInvoice: 100,
  sessionsPerPackage: 1000,
  agendaRangeDays: 366,
  reportYears: 5,
  /** Rows on one page of a report's rows or invoices. */
  reportRows: { usual: 50, max: 2000 },
  bodyBytes: 64 * 1024,
  /** For a business file, and for the undo of a long series of blocks. */
  largeBodyBytes: 2 * 1024 * 1024,
  bodyDepth: 8,
  bodyValues: 100_000,
  /** How long a queued command keeps the time at which it was made. */
  queuedDays: 90,
  /** How far back a phone's first load reaches. */
  cachedMonths: 3,
} as const;
