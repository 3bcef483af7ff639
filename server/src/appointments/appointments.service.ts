import {
  DAY_MS,
  actingFor,
  byStart,
  existing,
  firstLoadedDay,
  groupRows,
  spanOfDays,
  visible,
  widen,
  type AppointmentsQuery,
  type AppointmentsReply,
  type Clock,
  type HistoryReply,
  type Id,
} from '@hourwell/core';
import { Inject, Injectable } from '@nestjs/common';
import type { SignedIn } from '../auth/callers';
import { wholeInvoice } from '../billing/whole-invoice';
import { matchDays } from '../rows/conditions';
import { Readers, shownTo } from '../rows/readers.service';
import { CLOCK } from '../tokens';

@Injectable()
export class AppointmentsService {
  constructor(
    private readonly readers: Readers,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async list(caller: SignedIn, query: AppointmentsQuery): Promise<AppointmentsReply> {
    const { setup, actor } = caller;
    const { id } = actingFor({ rows: setup, actor }, query.practitionerId);
    const reader = this.readers.open(caller);
    const where = matchDays(id, query);
    const found = groupRows(
      await reader.load([{ table: 'appointments', where }], { prepared: true }),
    );
    if (query.from < firstLoadedDay(this.clock())) {
      const inAnyZone = widen(spanOfDays(query, 'UTC'), DAY_MS);
      found.slotOverrides = await reader.settle((rows) =>
        rows.during('slotOverrides', id, inAnyZone),
      );
    }
    const shown = await reader.settle((rows) => shownTo(rows, actor, found));
    return { ...shown, appointments: shown.appointments?.sort(byStart) ?? [] };
  }

  find(caller: SignedIn, id: Id): Promise<HistoryReply> {
    return this.readers.show(caller, (rows) => {
      const appointment = visible({ rows, actor: caller.actor }, 'appointments', id);
      const { invoiceId, clientId } = appointment;
      return invoiceId
        ? wholeInvoice(rows, existing(rows, 'invoices', invoiceId))
        : { appointments: [appointment], clients: [existing(rows, 'clients', clientId)] };
    });
  }
}
