import { idField, visible, type Changes, type HistoryReply } from '@hourwell/core';
import { Controller, Get, Param } from '@nestjs/common';
import { Caller } from '../auth/access.guard';
import type { SignedIn } from '../auth/callers';
import { CommandRoute, Sent, type SentCommand } from '../commands/command-route';
import { CommandRunner } from '../commands/command-runner.service';
import { Readers } from '../rows/readers.service';
import { wholeInvoice } from './whole-invoice';

@Controller()
export class BillingController {
  constructor(
    private readonly commands: CommandRunner,
    private readonly readers: Readers,
  ) {}

  @Get('invoices/:id')
  findInvoice(
    @Caller() caller: SignedIn,
    @Param('id', { schema: idField }) id: string,
  ): Promise<HistoryReply> {
    return this.readers.show(caller, (rows) =>
      wholeInvoice(rows, visible({ rows, actor: caller.actor }, 'invoices', id)),
    );
  }

  @CommandRoute('billNoShow')
  billNoShow(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('issueInvoice')
  issueInvoice(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('voidInvoice')
  voidInvoice(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('addPayment')
  addPayment(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('deletePayment')
  deletePayment(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }
}
