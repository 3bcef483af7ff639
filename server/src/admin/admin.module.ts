import type { Clock } from '@hourwell/core';
import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { CredentialsModule } from '../auth/credentials.module';
import { Database } from '../database/database';
import { openMigratedDatabase } from '../database/migrate';
import { GivenModule } from '../given.module';
import { ClientDirectory } from '../platform/client-directory.service';
import { RowsModule } from '../rows/rows.module';
import { SetupModule } from '../setup/setup.module';
import { CLOCK } from '../tokens';
import { Admin } from './admin.service';

const POOL_SIZE = 2;

@Module({
  imports: [CredentialsModule, RowsModule, SetupModule],
  providers: [Admin, ClientDirectory],
})
class AdminModule {}

/** Migrates the database first. Mail is only queued; a running server sends it. */
export async function openAdmin(parts: { databaseUrl: string; clock: Clock }): Promise<Admin> {
  const given = GivenModule.of([
    { provide: Database, useValue: await openMigratedDatabase(parts.databaseUrl, POOL_SIZE) },
    { provide: CLOCK, useValue: parts.clock },
  ]);
  const context = await NestFactory.createApplicationContext(
    { module: AdminModule, imports: [given] },
    { logger: false, abortOnError: false },
  );
  return context.get(Admin);
}
