import { syncQuerySchema, type SyncPage, type SyncQuery } from '@hourwell/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Caller } from '../auth/access.guard';
import type { SignedIn } from '../auth/callers';
import { Deliveries } from '../notifications/deliveries.service';
import { SyncService } from './sync.service';

@Controller('sync')
export class SyncController {
  constructor(
    private readonly sync: SyncService,
    private readonly deliveries: Deliveries,
  ) {}

  @Get()
  async pull(
    @Caller() caller: SignedIn,
    @Query({ schema: syncQuerySchema }) query: SyncQuery,
  ): Promise<SyncPage> {
    const page = await this.sync.pull(caller, query.cursor);
    await this.deliveries.notePulled(page.notifications);
    return page;
  }
}
