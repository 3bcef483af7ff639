import type { Changes } from '@hourwell/core';
import { Controller } from '@nestjs/common';
import { CommandRoute, Sent, type SentCommand } from '../commands/command-route';
import { CommandRunner } from '../commands/command-runner.service';
import { LargeBody } from '../http/bodies';

@Controller()
export class CalendarController {
  constructor(private readonly commands: CommandRunner) {}

  @CommandRoute('setWorkingHours')
  setWorkingHours(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('addLeave')
  addLeave(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('removeLeave')
  removeLeave(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('addOverride')
  addOverride(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('freeTime')
  freeTime(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('editOverride')
  editOverride(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('restoreOverrides')
  @LargeBody()
  restoreOverrides(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }
}
