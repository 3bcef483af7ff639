import type { Clock } from '@hourwell/core';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { WsAdapter } from '@nestjs/platform-ws';
import type { DestinationStream } from 'pino';
import { AppModule } from './app.module';
import { Database } from './database/database';
import { openMigratedDatabase } from './database/migrate';
import { GivenModule } from './given.module';
import { createAdapter } from './http/adapter';
import { FailuresFilter } from './http/failures.filter';
import { serveOpenApi } from './http/openapi';
import { ValidationPipe } from './http/validation.pipe';
import { createLog } from './log';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import { CLOCK, LOG, MAILER } from './tokens';

export interface ServerParts {
  settings: Settings;
  clock: Clock;
  mailer: Mailer;
  /** Where log lines go instead of standard output, or false for nowhere. */
  log?: DestinationStream | false;
}

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in hand, then lets go of every connection. */
  close(): Promise<void>;
}

/** Migrates the database, then listens. */
export async function createServer(parts: ServerParts): Promise<RunningServer> {
  const { databaseUrl, host = '127.0.0.1', port = 3000, poolSize = 10 } = parts.settings;
  const log = createLog(parts.log);
  const adapter = createAdapter(parts.settings, log);
  const given = GivenModule.of([
    { provide: Database, useValue: await openMigratedDatabase(databaseUrl, poolSize) },
    { provide: CLOCK, useValue: parts.clock },
    { provide: MAILER, useValue: parts.mailer },
    { provide: LOG, useValue: log },
  ]);
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [given] },
    adapter,
    { logger: false, abortOnError: false, bodyParser: false },
  );
  app.setGlobalPrefix('v1', { exclude: ['health'] });
  app.useGlobalPipes(new ValidationPipe());
  app.useGlobalFilters(new FailuresFilter());
  app.useWebSocketAdapter(new WsAdapter(app));
  serveOpenApi(app);
  try {
    await app.listen(port, host);
  } catch (error) {
    await app.close();
    throw error;
  }
  return { url: await app.getUrl(), close: () => app.close() };
}
