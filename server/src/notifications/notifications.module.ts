import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module';
import { Deliveries } from './deliveries.service';
import { Reminders } from './reminders.service';

@Module({ imports: [JobsModule], providers: [Deliveries, Reminders], exports: [Deliveries] })
export class NotificationsModule {}
