import { syncQuerySchema, type SyncPage, type SyncQuery } from '@hourwell/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Caller } from '../auth/access.guard';
import type { SignedIn } from '../auth/callers';
import { SyncService } from './sync.service';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  pull(
    @Caller() caller: SignedIn,
    @Query({ schema: syncQuerySchema }) query: SyncQuery,
  ): Promise<SyncPage> {
    return this.sync.pull(caller, query.cursor);
  }
}
