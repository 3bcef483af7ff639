import {
  availabilityOf,
  businessIdOf,
  existing,
  newClient,
  packageIdOf,
  receiveEventRegistration,
  receivePackage,
  receiveRequest,
  refuse,
  requestStateOf,
  type AvailabilityQuery,
  type AvailabilityReply,
  type BusinessFile,
  type Changes,
  type Clock,
  type EventRegistration,
  type Id,
  type PlatformPackage,
  type PlatformRequest,
  type RequestState,
} from '@hourwell/core';
import { Inject, Injectable } from '@nestjs/common';
import type { BusinessCaller } from '../auth/callers';
import { Readers } from '../rows/readers.service';
import { businessOf } from '../rows/setups.service';
import { Writer } from '../rows/writer.service';
import { SetupService } from '../setup/setup.service';
import { CLOCK } from '../tokens';
import { ClientDirectory } from './client-directory.service';

/** What the booking platform may do. No answer holds a client's row, which carries the notes. */
@Injectable()
export class PlatformService {
  constructor(
    private readonly readers: Readers,
    private readonly writer: Writer,
    private readonly setup: SetupService,
    private readonly clients: ClientDirectory,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async putBusiness({ businessId, setup }: BusinessCaller, file: BusinessFile): Promise<Changes> {
    if (businessIdOf(file.key) !== businessId) {
      refuse('otherBusiness', { key: businessOf(setup).key });
    }
    return (await this.setup.apply(file)).changes;
  }

  availability(caller: BusinessCaller, query: AvailabilityQuery): Promise<AvailabilityReply> {
    const occasion = { business: businessOf(caller.setup), now: this.clock() };
    return this.readers.open(caller).settle((rows) => availabilityOf({ rows, ...occasion }, query));
  }

  request({ businessId }: BusinessCaller, request: PlatformRequest): Promise<Changes> {
    return this.writer.write(businessId, async (write) => {
      const clientId = await this.clients.enrol(write, request.client);
      await write.run((context) => receiveRequest(context, request, clientId));
      const held = await write.reader.settle((rows) => existing(rows, 'appointments', request.id));
      // What practitioners have written into the history since stays inside the practice.
      return { appointments: [{ ...held, history: held.history.slice(0, 1) }] };
    });
  }

  requestState(caller: BusinessCaller, id: Id): Promise<RequestState> {
    return this.readers.open(caller).settle((rows) => requestStateOf(rows, id));
  }

  putPackage(
    { businessId }: BusinessCaller,
    key: string,
    { client, ...terms }: PlatformPackage,
  ): Promise<Changes> {
    return this.writer.write(businessId, async (write) => {
      const clientId =
        typeof client === 'string'
          ? ((await this.clients.idOfKey(write, client)) ?? refuse('notFound', { thing: 'client' }))
          : await this.clients.enrol(write, client);
      const { packages } = await write.run((context) => {
        if (typeof client !== 'string' && !context.rows.get('clients', clientId)) {
          context.rows.put('clients', newClient(context, { ...client, id: clientId }));
        }
        receivePackage(context, { ...terms, id: packageIdOf(businessId, key), clientId });
      });
      return { packages };
    });
  }

  registerForEvent({ businessId }: BusinessCaller, event: EventRegistration): Promise<Changes> {
    return this.writer.write(businessId, (write) =>
      write.run((context) => receiveEventRegistration(context, event)),
    );
  }
}
