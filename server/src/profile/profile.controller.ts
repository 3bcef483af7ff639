import type { Changes } from '@hourwell/core';
import { Controller } from '@nestjs/common';
import { CommandRoute, Sent, type SentCommand } from '../commands/command-route';
import { CommandRunner } from '../commands/command-runner.service';

@Controller()
export class ProfileController {
  constructor(private readonly commands: CommandRunner) {}

  @CommandRoute('changeSettings')
  changeSettings(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }

  @CommandRoute('readNotifications')
  readNotifications(@Sent() sent: SentCommand): Promise<Changes> {
    return this.commands.run(sent);
  }
}
