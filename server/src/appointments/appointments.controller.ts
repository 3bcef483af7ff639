import {
  appointmentsQuerySchema,
  idField,
  type AppointmentsQuery,
  type AppointmentsReply,
  type Changes,
  type HistoryReply,
} from '@hourwell/core';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { Caller } from '../auth/access.guard';
import type { SignedIn } from '../auth/callers';
import { CommandRoute, Sent, type SentCommand } from '../commands/command-route';
import { CommandRunner } from '../commands/command-runner.service';
import { AppointmentsService } from './appointments.service';

@Controller()
export class AppointmentsController {
  constructor(
    private readonly commands: CommandRunner,
    private readonly appointments: AppointmentsService,
  ) {}

  @Get('appointments')
  list(
    @Caller() caller: SignedIn,
    @Query({ schema: appointmentsQuerySchema }) query: AppointmentsQuery,
  ): Promise<AppointmentsReply> {
    return this.appointments.list(caller, query);
  }

  @Get('appointments/:id')
  find(
    @Caller() caller: SignedIn,
    @Param('id', { schema: idField }) id: string,
  ): Promise<HistoryReply> {
    return this.appointments.find(caller, id);
  }

  @CommandRoute('book')
  book(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('undoBooking')
  undoBooking(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('accept')
  accept(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('move')
  move(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('decline')
  decline(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('cancel')
  cancel(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('complete')
  complete(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('noShow')
  noShow(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('waive')
  waive(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('reopen')
  reopen(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }
}
