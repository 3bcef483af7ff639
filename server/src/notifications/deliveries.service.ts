import {
  DAY_MS,
  MINUTE_MS,
  isStillNews,
  toInstant,
  type Clock,
  type Notification,
  type Status,
} from '@hourwell/core';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import type { Transaction } from 'sequelize';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../database/database';
import { addJob } from '../jobs/add-job';
import { JobRunner } from '../jobs/job-runner.service';
import { queueMail } from '../mail/queue-mail';
import { CLOCK } from '../tokens';
import { missedMail, type Missed } from './missed-mail';

const MAIL_MISSED = 'mailMissedNotifications';
const PATIENCE_MS = MINUTE_MS;
const SHORTEST_WAIT_MS = 1000;
/** Anything older is imported or restored history. */
const NEWS_FOR_MS = DAY_MS;

const undelivered = sql`"deliveredAt" IS NULL AND kind IN ('request', 'appointmentChange')`;

interface Overdue extends Missed, Pick<Notification, 'kind' | 'readAt'> {
  email: string;
  status: Status;
}

/** Notes which requests and changes have reached a phone, and e-mails the rest. */
@Injectable()
export class Deliveries implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobRunner,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.repeat(MAIL_MISSED, '* * * * *', async () => {
      const deadline = this.clock() - PATIENCE_MS;
      await this.database.sequelize.transaction((within) => this.mailUpTo(deadline, within));
      await this.wakeForFirstAfter(deadline);
    });
  }

  /** A pull without an unread notification, as nearly all are, costs no query. */
  async notePulled(notifications: Notification[] = []): Promise<void> {
    const ids = notifications.filter(({ readAt }) => !readAt).map(({ id }) => id);
    if (ids.length > 0) await this.database.query(this.markDelivered(sql`id = ANY (${ids})`));
  }

  /** A locked row is being delivered or marked as read, and waiting for it could deadlock. */
  private markDelivered(which: Sql): Sql {
    return sql`UPDATE notifications SET "deliveredAt" = ${toInstant(this.clock())}
      WHERE id = ANY (ARRAY(
        SELECT id FROM notifications WHERE ${undelivered} AND ${which} FOR UPDATE SKIP LOCKED))`;
  }

  private async mailUpTo(deadline: number, transaction: Transaction): Promise<void> {
    const old = sql`"createdAt" BETWEEN ${toInstant(deadline - NEWS_FOR_MS)} AND ${toInstant(deadline)}`;
    const overdue = await this.database.query<Overdue>(
      sql`WITH overdue AS (${this.markDelivered(old)} RETURNING *)
        SELECT kind, subject, "readAt"::text, status, start, timezone,
          reader.email, actor.name AS actor, branches.name AS branch
        FROM overdue
        JOIN practitioners reader ON reader.id = overdue."practitionerId" AND reader.active
        LEFT JOIN practitioners actor ON actor.id = "actorId"
        JOIN appointments ON appointments.id = "refId"
        JOIN branches ON branches.id = "branchId"
        ORDER BY "createdAt", overdue.version`,
      transaction,
    );
    const news = overdue.filter((missed) => isStillNews(missed, missed.status));
    for (const address of new Set(news.map(({ email }) => email))) {
      const theirs = news.filter(({ email }) => email === address);
      await queueMail(this.database, missedMail(address, theirs), transaction);
    }
  }

  /** Keeps the minute exact, without a job for every write. */
  private async wakeForFirstAfter(deadline: number): Promise<void> {
    const [first] = await this.database.query<{ createdAt: Date }>(
      sql`SELECT "createdAt" FROM notifications
        WHERE ${undelivered} AND "createdAt" > ${toInstant(deadline)} ORDER BY 1 LIMIT 1`,
    );
    if (!first) return;
    const delayMs = Math.max(first.createdAt.getTime() - deadline, SHORTEST_WAIT_MS);
    await addJob(this.database, {
      task: MAIL_MISSED,
      key: MAIL_MISSED,
      payload: {},
      delayMs,
      tries: 1,
    });
  }
}
