import { idField, type Changes, type ClientsReply, type HistoryReply } from '@hourwell/core';
import { Controller, Get, Param } from '@nestjs/common';
import { Caller } from '../auth/access.guard';
import type { SignedIn } from '../auth/callers';
import { CommandRoute, Sent, type SentCommand } from '../commands/command-route';
import { CommandRunner } from '../commands/command-runner.service';
import { ClientsService } from './clients.service';

@Controller()
export class ClientsController {
  constructor(
    private readonly commands: CommandRunner,
    private readonly clients: ClientsService,
  ) {}

  @Get('clients')
  list(@Caller() caller: SignedIn): Promise<ClientsReply> {
    return this.clients.list(caller);
  }

  @Get('clients/:id/history')
  history(
    @Caller() caller: SignedIn,
    @Param('id', { schema: idField }) id: string,
  ): Promise<HistoryReply> {
    return this.clients.history(caller, id);
  }

  @CommandRoute('addClient')
  addClient(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('editClient')
  editClient(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('setSpecialPrice')
  setSpecialPrice(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('removeSpecialPrice')
  removeSpecialPrice(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }
}
