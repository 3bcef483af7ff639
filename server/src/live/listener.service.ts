import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { Client } from 'pg';
import { Database } from '../database/database';
import type { Log } from '../log';
import { LOG } from '../tokens';
import { LIVE_CHANNEL, type Announcement } from './announcements';
import { Phones } from './phones.service';

const RECONNECT_MS = 500;
const PATIENCE_MS = 10_000;

/** Hears what any server process announces, on a connection of its own that it keeps open. */
@Injectable()
export class Listener implements OnModuleInit, OnModuleDestroy {
  private client?: Client;
  private retry?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    private readonly database: Database,
    private readonly phones: Phones,
    @Inject(LOG) private readonly log: Log,
  ) {}

  onModuleInit(): Promise<void> {
    return this.listen();
  }

  async onModuleDestroy(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.retry);
    await this.client?.end();
  }

  private async listen(): Promise<void> {
    const client = new Client({
      connectionString: this.database.url,
      application_name: 'hourwell live',
      connectionTimeoutMillis: PATIENCE_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: PATIENCE_MS,
    });
    this.client = client;
    const giveUp = (err: unknown): void => {
      this.log.warn({ err }, 'live connection to the database lost');
      void client.end();
    };
    client.on('error', giveUp);
    client.once('end', () => {
      if (!this.isStopped) this.retry = setTimeout(() => void this.listen(), RECONNECT_MS);
    });
    client.on('notification', ({ payload }) => {
      if (payload) this.phones.hear(JSON.parse(payload) as Announcement);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${LIVE_CHANNEL}`);
      // Whatever was announced while nobody listened is gone.
      this.phones.checkAll();
    } catch (error) {
      giveUp(error);
    }
  }
}
