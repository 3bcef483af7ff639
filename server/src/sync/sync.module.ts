import { Module } from '@nestjs/common';
import { LaterChanges } from './later-changes.service';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({ controllers: [SyncController], providers: [LaterChanges, SyncService] })
export class SyncModule {}
