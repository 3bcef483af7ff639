/** Every way a request can be refused: its HTTP status and its words, with `{{params}}`. */
export const refusals = {
  malformed: [400, '{{problem}}'],
  codeInvalid: [400, 'That code is wrong or has expired. Ask for a new one.'],

  notSignedIn: [401, 'Please sign in again.'],
  platformKeyInvalid: [401, 'The platform key is missing, wrong or has been replaced.'],
  accountUnknown: [401, 'Account not defined in your business'],
  wrongPassword: [401, 'That password is wrong. Try again, or choose Forgot password.'],
  passwordNotSet: [401, 'You have no password yet. Choose Set a password to get a code by e-mail.'],

  notPermitted: [403, 'You cannot act for that practitioner at that branch.'],
  addPaymentForbidden: [403, 'Your business does not allow adding payments.'],
  deletePaymentForbidden: [403, 'Your business does not allow deleting payments.'],
  otherBusiness: [403, 'key: This platform key belongs to the business {{key}}.'],

  notFound: [404, 'That {{thing}} does not exist, or is not yours to see.'],

  idTaken: [409, 'That id is already in use.'],
  retired: [409, '{{name}} is no longer in use at your business.'],
  notAtBranch: [409, '{{name}} does not work at that branch.'],
  notOnHalfHour: [409, 'Times must be on the hour or half hour.'],
  beforeToday: [409, 'That day has passed. Choose today or later.'],
  timePassed: [409, 'That time has passed.'],
  tooFarAhead: [409, 'Bookings can be made up to 3 months ahead, until {{day}}.'],
  onLeave: [409, '{{day}} is a leave day ({{reason}}).'],
  blocked: [409, '{{start}}–{{end}} is blocked.'],
  outsideHours: [409, 'That time is outside working hours.'],
  overlap: [409, 'That time overlaps the booking at {{start}}–{{end}}.'],
  notAvailable: [409, 'That time is not available.'],
  repeatEndsEarly: [409, 'A repeat cannot end before its first day.'],
  repeatTooLong: [409, 'A repeat can run for a year at most, until {{day}}.'],
  changedMeanwhile: [
    409,
    '{{who}} changed this appointment first. It is now {{status}}, on {{day}} at {{start}}.',
  ],
  wrongStatus: [409, 'That cannot be done to an appointment that is {{status}}.'],
  cannotUndoBooking: [
    409,
    'Only your own unchanged booking of the last {{minutes}} minutes can be undone. Cancel it instead.',
  ],
  alreadyInvoiced: [409, 'This session is on an invoice. Void the invoice first.'],
  alreadyWaived: [409, 'The fee for this session is already waived.'],
  declinedForGood: [409, 'A declined request cannot be reopened. Book a new appointment instead.'],
  noticeWasGiven: [409, 'The client gave {{hours}} hours of notice or more, so this is not late.'],
  mixedInvoice: [409, 'An invoice covers one client, one practitioner and one branch.'],
  totalChanged: [409, 'The invoice total is now {{amount}}. Check it and try again.'],
  invoiceVoid: [409, 'This invoice has been voided.'],
  invoiceHasPayments: [409, 'This invoice has payments. Delete them before voiding it.'],
  nothingOwed: [409, 'Nothing is owed.'],
  overpayment: [409, 'That is more than the {{amount}} still owed.'],
  paidInFuture: [409, 'A payment cannot be dated later than today.'],
  packageInUse: [
    409,
    'This package is in use. Keep its client and service, and a total of at least {{used}}.',
  ],
  emailTaken: [409, '{{field}}: That address has an account at another business.'],
  keyChanged: [409, '{{field}}: The practitioner with this address has the key {{key}}. Keep it.'],
  fixedByBookings: [409, '{{field}}: Bookings were made with {{value}}, so it cannot change.'],
  keyReused: [409, 'That Idempotency-Key was already used for a different request.'],

  tooLarge: [413, 'The request is too large.'],
  tooFast: [429, 'Too many attempts. Wait a few minutes and try again.'],
} as const;

/** What is worth a second look but does not stop a command. */
export const warningMessages = {
  buffer: 'Less than the {{minutes}} min buffer to the booking at {{start}}–{{end}}.',
  overlapsCompleted: 'This overlaps the completed session at {{start}}–{{end}}.',
  priceChanged: 'The price changes from {{oldAmount}} to {{amount}}.',
  clash: 'Bookings that now lie in closed time: {{bookings}}. They stay booked.',
} as const;

export type RefusalCode = keyof typeof refusals;
export type WarningCode = keyof typeof warningMessages;

/** `day` is a Day, `status` a Status, `amount` and `oldAmount` are Money; the app formats them. */
export type MessageParams = Record<string, string | number>;

interface Notice<Code> {
  code: Code;
  message: string;
  params: MessageParams;
}
export type Refusal = Notice<RefusalCode>;
export type Warning = Notice<WarningCode>;

/** Refusals that another time can mend. */
export const timeConflicts: readonly RefusalCode[] = [
  'overlap',
  'blocked',
  'onLeave',
  'outsideHours',
  'beforeToday',
  'tooFarAhead',
];
