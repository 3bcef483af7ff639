import { Module } from '@nestjs/common';
import { CommandsModule } from '../commands/commands.module';
import { BillingController } from './billing.controller';

@Module({ imports: [CommandsModule], controllers: [BillingController] })
export class BillingModule {}
