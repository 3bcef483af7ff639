import type { Id } from '../ids';
import type { Money } from '../money/money';
import type { ClockTime, Instant } from '../time/clock';
import type { Day } from '../time/days';
import type { Repeat } from '../time/repeats';
import type { Timed } from '../time/spans';

export const roles = ['practitioner', 'manager'] as const;
export const courseReminders = ['off', 'daily', 'weekly'] as const;
export const approvals = ['pending', 'approved', 'rejected'] as const;
export const clientStatuses = ['active', 'passive'] as const;
export const statuses = ['pending', 'scheduled', 'completed', 'noShow', 'cancelled'] as const;
export const paymentMethods = ['cash', 'card', 'transfer'] as const;

export type Role = (typeof roles)[number];
export type CourseReminder = (typeof courseReminders)[number];
export type Approval = (typeof approvals)[number];
export type ClientStatus = (typeof clientStatuses)[number];
export type Status = (typeof statuses)[number];
export type PaymentMethod = (typeof paymentMethods)[number];

export interface Stored {
  id: Id;
  /** The business's counter at the last write. A row that the server has not seen has 0. */
  version: number;
}

/** Whose session or money a row is. */
export interface Placed {
  practitionerId: Id;
  branchId: Id;
}

interface FromBusinessFile extends Stored {
  businessId: Id;
  key: string;
  name: string;
  /** False once the business has retired it. */
  active: boolean;
}

export interface Business extends Stored {
  key: string;
  name: string;
  currency: string;
  bufferMinutes: number;
  canAddPayment: boolean;
  canDeletePayment: boolean;
  cancellationHours: number;
  weekStartsOn: number;
  invoiceDetails: { address: string | null; taxNumber: string | null; footer: string | null };
}

export interface Branch extends FromBusinessFile {
  timezone: string;
}

export interface Service extends FromBusinessFile {
  durationMin: number;
  price: Money;
}

export interface Practitioner extends FromBusinessFile {
  email: string;
  role: Role;
  branchIds: Id[];
  /** Branches that were retired while they were in `branchIds`. */
  retiredBranchIds: Id[];
  biometricEnabled: boolean;
  summaryTime: ClockTime;
  courseReminder: CourseReminder;
  notifyRequests: boolean;
  notifyEvents: boolean;
}

export interface Training extends Stored {
  practitionerId: Id;
  title: string;
  approval: Approval;
}

export interface Badge extends Stored {
  practitionerId: Id;
  name: string;
  iconKey: string;
}

export interface Client extends Stored {
  businessId: Id;
  name: string;
  phone: string;
  email: string | null;
  notes: string | null;
  status: ClientStatus;
  createdAt: Instant;
  /** Null for a client who came through the platform. */
  createdBy: Id | null;
}

export interface SpecialPrice extends Stored {
  clientId: Id;
  serviceId: Id;
  amount: Money;
  endDate: Day | null;
}

export interface Package extends Stored {
  clientId: Id;
  serviceId: Id;
  totalSessions: number;
  usedSessions: number;
  expiresAt: Day | null;
}

export interface FeeDecision {
  appointmentId: Id;
  start: Instant;
  decision: 'billed' | 'waived';
}

/** A client's record with one practitioner at one branch. It also makes the client visible. */
export interface Attendance extends Stored, Placed {
  clientId: Id;
  attended: number;
  missed: number;
  /** The latest few, oldest first. */
  fees: FeeDecision[];
}

/** How a cancelled session (the first three) or a no-show (the last two) came about. */
export type Ending = 'declined' | 'byClient' | 'byPractice' | 'missed' | 'lateCancellation';

export type HistoryAction =
  | 'request'
  | 'book'
  | 'accept'
  | 'decline'
  | 'move'
  | 'complete'
  | 'noShow'
  | 'lateCancel'
  | 'cancel'
  | 'reopen'
  | 'waive'
  | 'invoice'
  | 'billNoShow'
  | 'voidInvoice';

export interface HistoryEntry {
  action: HistoryAction;
  /** Null when the client acted through the platform. */
  by: Id | null;
  at: Instant;
  /** Later than `at` for a change made offline. */
  receivedAt: Instant;
  from: Status | null;
  to: Status;
  reason?: string;
  ending?: Ending;
  movedFrom?: Instant;
}

export interface Appointment extends Stored, Placed, Timed {
  clientId: Id;
  serviceId: Id;
  /** The day of `start` at the branch. */
  day: Day;
  price: Money;
  priceSource: 'service' | 'special';
  status: Status;
  ending: Ending | null;
  feeWaived: boolean;
  source: 'request' | 'app';
  invoiceId: Id | null;
  /** The package that covers this session, and which of its sessions this is. */
  packageUseId: Id | null;
  packageSession: number | null;
  history: HistoryEntry[];
  updatedAt: Instant;
}

/** All that a manager learns of a colleague's booking at a branch that is not theirs. */
export interface Busy extends Stored, Placed, Timed {}

export interface WorkingHours extends Stored, Placed {
  weekday: number;
  start: ClockTime;
  end: ClockTime;
}

export interface Leave extends Stored {
  practitionerId: Id;
  /** Null covers every branch. */
  branchId: Id | null;
  from: Day;
  to: Day;
  reason: string;
}

export type OverrideKind = 'blocked' | 'available';

export interface SlotOverride extends Stored, Placed, Timed {
  kind: OverrideKind;
  label: string | null;
  /** Shared by all rows that one command made, across days and branches. */
  seriesId: Id;
  repeat: Repeat | null;
}

export interface InvoiceLine {
  appointmentId: Id;
  serviceId: Id;
  serviceName: string;
  start: Instant;
  day: Day;
  kind: 'session' | 'package' | 'missed' | 'lateCancellation';
  amount: Money;
}

export type InvoiceStatus = 'unpaid' | 'partial' | 'paid' | 'void';

export interface Invoice extends Stored, Placed {
  clientId: Id;
  appointmentIds: Id[];
  /** Oldest session first. */
  lines: InvoiceLine[];
  /** Null until the server has numbered it. */
  number: string | null;
  total: Money;
  paid: Money;
  status: InvoiceStatus;
  issuedAt: Instant;
  /** The day of `issuedAt` at the branch. */
  day: Day;
  voidReason: string | null;
}

export interface PaymentShare {
  appointmentId: Id;
  serviceId: Id;
  amount: Money;
}

export interface Payment extends Stored, Placed {
  clientId: Id;
  invoiceId: Id;
  amount: Money;
  split: PaymentShare[];
  method: PaymentMethod;
  paidAt: Instant;
  /** The day of `paidAt` at the branch. */
  day: Day;
  createdBy: Id;
}

export type NotificationKind =
  'request' | 'appointmentChange' | 'dailySummary' | 'eventRegistration' | 'courseReminder';

export interface Notification extends Stored {
  practitionerId: Id;
  kind: NotificationKind;
  /** The appointment or training that it is about. */
  refId: Id | null;
  /** What happened: a `HistoryAction`, the summary's day, or an event's or training's title. */
  subject: string;
  /** The colleague who acted, if one did. */
  actorId: Id | null;
  createdAt: Instant;
  readAt: Instant | null;
}

export interface Tables {
  businesses: Business;
  branches: Branch;
  services: Service;
  practitioners: Practitioner;
  trainings: Training;
  badges: Badge;
  clients: Client;
  specialPrices: SpecialPrice;
  packages: Package;
  attendance: Attendance;
  workingHours: WorkingHours;
  leaves: Leave;
  slotOverrides: SlotOverride;
  invoices: Invoice;
  appointments: Appointment;
  busy: Busy;
  payments: Payment;
  notifications: Notification;
}

export type Table = keyof Tables;

/** Each table comes after those that its rows refer to. */
export const tables = [
  'businesses',
  'branches',
  'services',
  'practitioners',
  'trainings',
  'badges',
  'clients',
  'specialPrices',
  'packages',
  'attendance',
  'workingHours',
  'leaves',
  'slotOverrides',
  'invoices',
  'appointments',
  'busy',
  'payments',
  'notifications',
] as const satisfies readonly Table[];
