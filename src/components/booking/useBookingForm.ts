import { dayAt, type Client, type Id, type RowReader, type Service } from '@hourwell/core';
import equal from 'fast-deep-equal/es6';
import { useState } from 'react';
import type { BookingLink } from '@/booking/bookingLink';
import type { BookingWish, Planning } from '@/booking/bookingPlan';
import { findArrangedServiceId, lastServiceId } from '@/booking/habits';
import { slotAt, type Slot } from '@/booking/slots';
import { useNow } from '@/lib/useNow';
import { useServices } from '@/services/services';
import { useBusiness, useMe, useRowReader } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';

interface BookingFields extends BookingWish {
  /** Null follows the client's last service. */
  serviceId: Id | null;
}

export interface BookingForm {
  wish: BookingWish;
  planning: Planning;
  client: Client | undefined;
  edited: boolean;
  saved: boolean;
  change: (fields: Partial<BookingFields>) => void;
  /** Also forgets what was agreed for the time before. */
  changeSlot: (slot: Partial<Slot>) => void;
  markSaved: () => void;
}

export function useBookingForm(
  link: BookingLink,
  services: readonly Service[],
  usual: Service,
): BookingForm {
  const { newId } = useServices();
  const { desk } = useDesk();
  const business = useBusiness();
  const actor = useMe();
  const now = useNow();
  const liveRows = useRowReader();
  // While the form slides away, it must not find its own booking in its way.
  const [rowsAtSave, setRowsAtSave] = useState<RowReader | null>(null);
  const rows = rowsAtSave ?? liveRows;
  const zone = desk.branch.timezone;

  const [opened] = useState<BookingFields>(() => ({
    id: newId(),
    ...(link.start
      ? slotAt(Date.parse(link.start), zone)
      : { day: link.day ?? dayAt(now, zone), clock: null }),
    clientId: link.clientId,
    serviceId: link.serviceId,
    everyWeeks: 0,
    until: null,
    opens: null,
    otherStarts: {},
  }));
  const [fields, setFields] = useState(opened);
  const change: BookingForm['change'] = (changed) => setFields((old) => ({ ...old, ...changed }));

  const client = fields.clientId ? rows.get('clients', fields.clientId) : undefined;
  const serviceId =
    fields.serviceId ??
    (client && lastServiceId(rows, client.id, desk.practitionerId)) ??
    (client && findArrangedServiceId(rows, client.id, opened.day));
  const service = services.find(({ id }) => id === serviceId) ?? usual;

  return {
    wish: fields,
    planning: { rows, business, actor, now, desk, service },
    client,
    edited: !equal(fields, opened),
    saved: rowsAtSave !== null,
    change,
    changeSlot: (slot) => change({ ...slot, opens: null, otherStarts: {} }),
    markSaved: () => setRowsAtSave(rows),
  };
}
