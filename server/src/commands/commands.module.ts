import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module';
import { CommandRunner } from './command-runner.service';

@Module({ imports: [JobsModule], providers: [CommandRunner], exports: [CommandRunner] })
export class CommandsModule {}
