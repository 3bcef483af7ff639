import { Module } from '@nestjs/common';
import { AppointmentsModule } from './appointments/appointments.module';
import { AuthModule } from './auth/auth.module';
import { BillingModule } from './billing/billing.module';
import { CalendarModule } from './calendar/calendar.module';
import { ClientsModule } from './clients/clients.module';
import { HealthController } from './health/health.controller';
import { LiveModule } from './live/live.module';
import { MailModule } from './mail/mail.module';
import { NotificationsModule } from './notifications/notifications.module';
import { PlatformModule } from './platform/platform.module';
import { ProfileModule } from './profile/profile.module';
import { ReportsModule } from './reports/reports.module';
import { RowsModule } from './rows/rows.module';
import { SyncModule } from './sync/sync.module';

@Module({
  imports: [
    AppointmentsModule,
    AuthModule,
    BillingModule,
    CalendarModule,
    ClientsModule,
    LiveModule,
    MailModule,
    NotificationsModule,
    PlatformModule,
    ProfileModule,
    ReportsModule,
    RowsModule,
    SyncModule,
  ],
  controllers: [HealthController],
})
export class AppModule {}
