import { z } from 'zod';
import { contactSchema } from '../clients/clients';
import { dayField, idField, instantField, keyField, nameField, optionalDayField } from '../fields';
import { limits } from '../limits';
import type { Appointment } from '../rows/tables';
import type { Instant } from '../time/clock';

const offer = z.object({ practitioner: keyField, branch: keyField, service: keyField });

const platformClientSchema = contactSchema.extend({ key: keyField });

export const availabilitySchema = offer.extend({ day: dayField });

export const platformRequestSchema = offer.extend({
  id: idField,
  start: instantField,
  client: platformClientSchema,
});

export const packageTermsSchema = z.object({
  service: keyField,
  totalSessions: z.int().min(1).max(limits.sessionsPerPackage),
  expiresAt: optionalDayField,
});

export const platformPackageSchema = packageTermsSchema.extend({
  /** The details are for a client who buys a package before their first request. */
  client: z.union([keyField, platformClientSchema], "Give the client's key, or their details"),
});

export const eventRegistrationSchema = z.object({
  id: idField,
  practitioner: keyField,
  title: nameField,
});

export type PlatformClient = z.output<typeof platformClientSchema>;
export type AvailabilityQuery = z.output<typeof availabilitySchema>;
export type PlatformRequest = z.output<typeof platformRequestSchema>;
export type PackageTerms = z.output<typeof packageTermsSchema>;
export type PlatformPackage = z.output<typeof platformPackageSchema>;
export type EventRegistration = z.output<typeof eventRegistrationSchema>;

export interface AvailabilityReply {
  starts: Instant[];
}

export interface RequestState extends Pick<Appointment, 'id' | 'status' | 'start' | 'end'> {
  declineReason: string | null;
}
