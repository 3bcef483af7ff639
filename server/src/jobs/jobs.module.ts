import { Module } from '@nestjs/common';
import { JobRunner } from './job-runner.service';
import { StaleLocks } from './stale-locks.service';

@Module({ providers: [JobRunner, StaleLocks], exports: [JobRunner] })
export class JobsModule {}
