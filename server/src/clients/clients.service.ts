import { groupRows, visible, type ClientsReply, type HistoryReply, type Id } from '@hourwell/core';
import { Injectable } from '@nestjs/common';
import type { SignedIn } from '../auth/callers';
import { Readers, shownTo } from '../rows/readers.service';
import { clientsWithinReach } from './within-reach';

@Injectable()
export class ClientsService {
  constructor(private readonly readers: Readers) {}

  async list(caller: SignedIn): Promise<ClientsReply> {
    const { actor } = caller;
    const reader = this.readers.open(caller);
    const found = await reader.load([{ table: 'clients', where: clientsWithinReach(actor) }]);
    const { clients = [] } = await reader.settle((rows) => shownTo(rows, actor, groupRows(found)));
    return { clients };
  }

  history(caller: SignedIn, id: Id): Promise<HistoryReply> {
    return this.readers.show(caller, (rows) => ({
      appointments: rows.where('appointments', 'clientId', id),
      invoices: rows.where('invoices', 'clientId', id),
      payments: rows.where('payments', 'clientId', id),
      clients: [visible({ rows, actor: caller.actor }, 'clients', id)],
    }));
  }
}
