import { dayField, idField, instantField } from '@hourwell/core';
import { z } from 'zod';

/** What a link to New Appointment may fill in. A part that cannot be read is left empty. */
export const bookingLinkSchema = z.object({
  start: instantField.nullable().catch(null),
  day: dayField.nullable().catch(null),
  clientId: idField.nullable().catch(null),
  serviceId: idField.nullable().catch(null),
});

export type BookingLink = z.output<typeof bookingLinkSchema>;
