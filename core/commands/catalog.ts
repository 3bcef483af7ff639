import type { z } from 'zod';
import * as booking from '../appointments/booking';
import * as outcomes from '../appointments/outcomes';
import { onAppointmentSchema } from '../appointments/record';
import { undoBooking, undoBookingSchema } from '../appointments/undoBooking';
import * as invoices from '../billing/invoices';
import * as payments from '../billing/payments';
import * as hours from '../calendar/hoursAndLeave';
import * as overrides from '../calendar/overrides';
import * as overrideSchemas from '../calendar/overrideSchemas';
import { restoreOverrides } from '../calendar/overrideUndo';
import * as clients from '../clients/clients';
import { readNotifications, readNotificationsSchema } from '../notifications/notify';
import { changeSettings, changeSettingsSchema } from '../profile/settings';
import type { RuleContext } from './rule';

type Method = 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface CommandSpec<Schema extends z.ZodType = z.ZodType> {
  method: Method;
  /** Under `/v1`. Each `:name` is a field of the input. */
  path: string;
  schema: Schema;
  rule: (context: RuleContext, input: z.output<Schema>) => void;
}

function at<Schema extends z.ZodType>(
  route: `${Method} /${string}`,
  schema: Schema,
  rule: CommandSpec<Schema>['rule'],
): CommandSpec<Schema> {
  const [method, path] = route.split(' ') as [Method, string];
  return { method, path, schema, rule };
}

/** Everything a practitioner can change: its route, its input and its rule. */
export const commands = {
  book: at('POST /appointments', booking.bookSchema, booking.book),
  undoBooking: at('DELETE /appointments/:id', undoBookingSchema, undoBooking),
  accept: at('POST /appointments/:id/accept', booking.acceptSchema, booking.accept),
  move: at('POST /appointments/:id/move', booking.moveSchema, booking.move),
  decline: at('POST /appointments/:id/decline', outcomes.declineSchema, outcomes.decline),
  cancel: at('POST /appointments/:id/cancel', outcomes.cancelSchema, outcomes.cancel),
  complete: at('POST /appointments/:id/complete', onAppointmentSchema, outcomes.complete),
  noShow: at('POST /appointments/:id/no-show', onAppointmentSchema, outcomes.markNoShow),
  waive: at('POST /appointments/:id/waive', outcomes.withReasonSchema, outcomes.waive),
  reopen: at('POST /appointments/:id/reopen', outcomes.withReasonSchema, outcomes.reopen),
  billNoShow: at(
    'POST /appointments/:id/bill-no-show',
    invoices.billNoShowSchema,
    invoices.billNoShow,
  ),

  issueInvoice: at('POST /invoices', invoices.issueInvoiceSchema, invoices.issueInvoice),
  voidInvoice: at('POST /invoices/:id/void', invoices.voidInvoiceSchema, invoices.voidInvoice),
  addPayment: at('POST /payments', payments.addPaymentSchema, payments.addPayment),
  deletePayment: at('DELETE /payments/:id', payments.deletePaymentSchema, payments.deletePayment),

  addClient: at('POST /clients', clients.addClientSchema, clients.addClient),
  editClient: at('PATCH /clients/:id', clients.editClientSchema, clients.editClient),
  setSpecialPrice: at(
    'PUT /clients/:clientId/special-prices/:serviceId',
    clients.setSpecialPriceSchema,
    clients.setSpecialPrice,
  ),
  removeSpecialPrice: at(
    'DELETE /clients/:clientId/special-prices/:serviceId',
    clients.removeSpecialPriceSchema,
    clients.removeSpecialPrice,
  ),

  setWorkingHours: at('PUT /working-hours', hours.setWorkingHoursSchema, hours.setWorkingHours),
  addLeave: at('POST /leaves', hours.addLeaveSchema, hours.addLeave),
  removeLeave: at('DELETE /leaves/:id', hours.removeLeaveSchema, hours.removeLeave),
  addOverride: at('POST /slot-overrides', overrideSchemas.addOverrideSchema, overrides.addOverride),
  freeTime: at('POST /slot-overrides/free', overrideSchemas.freeTimeSchema, overrides.freeTime),
  editOverride: at(
    'PUT /slot-overrides/:id',
    overrideSchemas.editOverrideSchema,
    overrides.editOverride,
  ),
  restoreOverrides: at(
    'POST /slot-overrides/restore',
    overrideSchemas.restoreOverridesSchema,
    restoreOverrides,
  ),

  changeSettings: at('PATCH /settings', changeSettingsSchema, changeSettings),
  readNotifications: at('POST /notifications/read', readNotificationsSchema, readNotifications),
};
