import type { Role } from '@hourwell/core';

export interface CaughtMail {
  id: string;
  to: string;
  subject: string;
  text: string;
  code?: string;
}

export interface Keyed {
  key: string;
  name: string;
}

export interface Staff extends Keyed {
  role: Role;
  active: boolean;
  branches: string[];
}

/** The part of the business file that the panel reads or changes. */
export interface SampleFile extends Keyed {
  canAddPayment: boolean;
  canDeletePayment: boolean;
  branches: (Keyed & { timezone: string })[];
  services: Keyed[];
  practitioners: Staff[];
}

/** What the booking platform holds for a business. */
export interface PlatformAccount {
  key: string;
  file: SampleFile;
}
