import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import type { Log } from '../log';
import { LOG } from '../tokens';
import { JobRunner } from './job-runner.service';

// Well above the mailer's timeouts, which bound the slowest job.
const LOCK_TIMEOUT_SECONDS = 120;

/**
 * Releases the jobs of a process that died, which graphile-worker would leave locked for four
 * hours. If the holder is only slow, its jobs run twice: at worst, a mail is sent twice.
 */
@Injectable()
export class StaleLocks implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobRunner,
    @Inject(LOG) private readonly log: Log,
  ) {}

  onModuleInit(): void {
    this.jobs.repeat('releaseStaleLocks', '* * * * *', () => this.releaseLocks());
  }

  private async releaseLocks(): Promise<void> {
    // `locked_at` comes from the database's clock, so its age is measured on that one.
    const holders = await this.database.query<{ workerId: string }>(
      sql`SELECT DISTINCT locked_by AS "workerId" FROM graphile_worker.jobs
        WHERE locked_at < now() - ${LOCK_TIMEOUT_SECONDS} * interval '1 second'`,
    );
    const workerIds = holders.map(({ workerId }) => workerId);
    if (workerIds.length === 0) return;
    await this.database.query(sql`SELECT graphile_worker.force_unlock_workers(${workerIds})`);
    this.log.warn({ workerIds }, 'released stale job locks');
  }
}
