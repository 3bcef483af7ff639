import { Module } from '@nestjs/common';
import { CommandsModule } from '../commands/commands.module';
import { ProfileController } from './profile.controller';

@Module({ imports: [CommandsModule], controllers: [ProfileController] })
export class ProfileModule {}
