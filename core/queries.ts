import { z } from 'zod';
import { dayField, fieldMessages, idField } from './fields';
import { limits } from './limits';
import type { RowsByTable } from './rows/changes';
import type { Appointment } from './rows/tables';
import { addDays, addMonths, daysBetween, utcDayAt, type Day } from './time/days';

/** The first day that a first load covers in full. The spare day allows for any branch's zone. */
export function firstLoadedDay(now: number): Day {
  return addMonths(addDays(utcDayAt(now), -1), -limits.cachedMonths);
}

export const syncQuerySchema = z.object({
  cursor: z.string().max(limits.cursorLength, fieldMessages.tooLong).optional(),
});

export const appointmentsQuerySchema = z
  .object({ from: dayField, to: dayField, practitionerId: idField.optional() })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: fieldMessages.endBeforeStart })
  .refine(({ from, to }) => daysBetween(from, to) < limits.agendaRangeDays, {
    path: ['to'],
    error: `${fieldMessages.rangeTooLong}: use at most ${limits.agendaRangeDays} days`,
  });

export type SyncQuery = z.output<typeof syncQuerySchema>;
export type AppointmentsQuery = z.output<typeof appointmentsQuerySchema>;

/** `GET /appointments`. Overrides come with a range that starts before the first loaded day. */
export interface AppointmentsReply extends Pick<RowsByTable, 'busy' | 'slotOverrides'> {
  appointments: Appointment[];
}

/** `GET /clients`. */
export type ClientsReply = Required<Pick<RowsByTable, 'clients'>>;

/** `GET /appointments/:id`, `GET /invoices/:id` and `GET /clients/:id/history`. */
export type HistoryReply = Pick<RowsByTable, 'clients' | 'appointments' | 'invoices' | 'payments'>;
