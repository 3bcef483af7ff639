import { Module } from '@nestjs/common';
import { CommandsModule } from '../commands/commands.module';
import { CalendarController } from './calendar.controller';

@Module({ imports: [CommandsModule], controllers: [CalendarController] })
export class CalendarModule {}
