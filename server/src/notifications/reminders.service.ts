import {
  dueReminderDay,
  recordReminders,
  type Clock,
  type Day,
  type DueReminders,
  type Id,
  type ReminderClock,
} from '@hourwell/core';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import { JobRunner } from '../jobs/job-runner.service';
import type { Log } from '../log';
import { Writer } from '../rows/writer.service';
import { CLOCK, LOG } from '../tokens';

interface Reader extends ReminderClock {
  practitionerId: Id;
  businessId: Id;
  signedInAt: Date;
  lastDay: Day | null;
}

/** Puts each day's summary and course reminder into the list of everyone who is signed in. */
@Injectable()
export class Reminders implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly writer: Writer,
    private readonly jobs: JobRunner,
    @Inject(CLOCK) private readonly clock: Clock,
    @Inject(LOG) private readonly log: Log,
  ) {}

  onModuleInit(): void {
    this.jobs.repeat('recordReminders', '* * * * *', () => this.recordDue());
  }

  private async recordDue(): Promise<void> {
    for (const [businessId, due] of await this.dueByBusiness()) {
      try {
        await this.writer.write(businessId, (write) =>
          write.run((context) => recordReminders(context, due)),
        );
      } catch (err) {
        this.log.warn({ err, businessId }, 'reminders not recorded; the next minute tries again');
      }
    }
  }

  private async dueByBusiness(): Promise<Map<Id, DueReminders[]>> {
    const readers = await this.database.query<Reader>(
      sql`SELECT "practitionerId", reader."businessId", "summaryTime", timezone AS zone, "signedInAt",
          (SELECT max(subject) FROM notifications
            WHERE "practitionerId" = reader.id AND kind = 'dailySummary') AS "lastDay"
        FROM (SELECT "practitionerId", min("startedAt") AS "signedInAt" FROM sessions GROUP BY 1) phones
        JOIN practitioners reader ON reader.id = "practitionerId" AND reader.active
        JOIN branches ON branches.id = reader."branchIds"[1]`,
    );
    const due = new Map<Id, DueReminders[]>();
    for (const { practitionerId, businessId, signedInAt, lastDay, ...clock } of readers) {
      const day = dueReminderDay(clock, signedInAt.getTime(), this.clock());
      if (day === null || day === lastDay) continue;
      due.set(businessId, [...(due.get(businessId) ?? []), { practitionerId, day }]);
    }
    return due;
  }
}
