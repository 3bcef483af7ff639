import { Module } from '@nestjs/common';
import { CommandsModule } from '../commands/commands.module';
import { ClientsController } from './clients.controller';
import { ClientsService } from './clients.service';

@Module({
  imports: [CommandsModule],
  controllers: [ClientsController],
  providers: [ClientsService],
})
export class ClientsModule {}
