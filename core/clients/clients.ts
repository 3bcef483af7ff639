import { z } from 'zod';
import { existing, requireNewId, visible } from '../access/guards';
import { specialPriceId } from '../appointments/price';
import type { AnyoneContext, RuleContext } from '../commands/rule';
import {
  idField,
  moneyField,
  nameField,
  makeOptional,
  optionalDayField,
  optionalEmailField,
  phoneField,
  textField,
} from '../fields';
import type { Id } from '../ids';
import { limits } from '../limits';
import { clientStatuses, type Client } from '../rows/tables';
import { toInstant } from '../time/clock';
import type { Contact } from './matching';

export const contactSchema = z.object({
  name: nameField,
  phone: phoneField,
  email: optionalEmailField,
});
export const clientDetailsSchema = contactSchema.extend({
  notes: makeOptional(textField(limits.notesLength)),
});
export const addClientSchema = clientDetailsSchema.extend({ id: idField });

export function newClient(
  { business, actor, now }: AnyoneContext,
  { id, name, phone, email, notes = null }: Contact & { id: Id; notes?: string | null },
): Client {
  const origin = {
    businessId: business.id,
    createdAt: toInstant(now),
    createdBy: actor?.id ?? null,
  };
  return { id, version: 0, name, phone, email, notes, status: 'active', ...origin };
}

export function addClient(context: RuleContext, input: z.output<typeof addClientSchema>): void {
  requireNewId(context.rows, 'clients', input.id);
  context.rows.put('clients', newClient(context, input));
}

/** Only the fields that are sent change, so two people can edit different ones at once. */
export const editClientSchema = z.object({
  id: idField,
  name: nameField.optional(),
  phone: onlyIfSent(phoneField),
  email: onlyIfSent(optionalEmailField),
  notes: onlyIfSent(clientDetailsSchema.shape.notes),
  status: z.enum(clientStatuses).optional(),
});

function onlyIfSent<Output>(
  field: z.ZodType<Output, string | null | undefined>,
): z.ZodOptional<z.ZodType<Output, string | null>> {
  return z
    .string()
    .nullable()
    .pipe(field as z.ZodType<Output, string | null>)
    .optional();
}

export function editClient(context: RuleContext, input: z.output<typeof editClientSchema>): void {
  const old = visible(context, 'clients', input.id);
  const {
    name = old.name,
    phone = old.phone,
    email = old.email,
    notes = old.notes,
    status = old.status,
  } = input;
  context.rows.put('clients', { ...old, name, phone, email, notes, status });
}

export const removeSpecialPriceSchema = z.object({ clientId: idField, serviceId: idField });
export const setSpecialPriceSchema = removeSpecialPriceSchema.extend({
  amount: moneyField,
  endDate: optionalDayField,
});

export function setSpecialPrice(
  context: RuleContext,
  input: z.output<typeof setSpecialPriceSchema>,
): void {
  const client = visible(context, 'clients', input.clientId);
  const service = existing(context.rows, 'services', input.serviceId);
  context.rows.put('specialPrices', {
    ...input,
    id: specialPriceId(client.id, service.id),
    version: 0,
  });
}

export function removeSpecialPrice(
  context: RuleContext,
  { clientId, serviceId }: z.output<typeof removeSpecialPriceSchema>,
): void {
  const price = visible(context, 'specialPrices', specialPriceId(clientId, serviceId));
  context.rows.remove('specialPrices', price.id);
}
