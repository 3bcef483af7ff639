import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module';
import { LaterChanges } from './later-changes.service';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({
  imports: [NotificationsModule],
  controllers: [SyncController],
  providers: [LaterChanges, SyncService],
})
export class SyncModule {}
