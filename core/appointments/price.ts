import { derivedId, type Id } from '../ids';
import type { RowReader } from '../rows/reader';
import type { Appointment, Service, SpecialPrice } from '../rows/tables';
import type { Day } from '../time/days';

export type Pricing = Pick<Appointment, 'price' | 'priceSource'>;

/** A client has one special price per service, so the pair names it. */
export function specialPriceId(clientId: Id, serviceId: Id): Id {
  return derivedId('specialPrice', clientId, serviceId);
}

export function specialPriceOf(
  rows: RowReader,
  clientId: Id,
  serviceId: Id,
): SpecialPrice | undefined {
  return rows
    .where('specialPrices', 'clientId', clientId)
    .find((row) => row.serviceId === serviceId);
}

export function appliesOn({ endDate }: SpecialPrice, day: Day): boolean {
  return endDate === null || day <= endDate;
}

export function priceOn(rows: RowReader, clientId: Id, service: Service, day: Day): Pricing {
  const special = specialPriceOf(rows, clientId, service.id);
  return special && appliesOn(special, day)
    ? { price: special.amount, priceSource: 'special' }
    : { price: service.price, priceSource: 'service' };
}

/** A move keeps the booked price unless it crosses the end date of the client's special price. */
export function priceAfterMove(
  rows: RowReader,
  appointment: Appointment,
  service: Service,
  day: Day,
): Pricing {
  const { clientId, price, priceSource } = appointment;
  const special = specialPriceOf(rows, clientId, service.id);
  const crosses = special && appliesOn(special, appointment.day) !== appliesOn(special, day);
  return crosses ? priceOn(rows, clientId, service, day) : { price, priceSource };
}
