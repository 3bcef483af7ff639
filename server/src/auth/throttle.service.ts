import { MINUTE_MS, refuse, toInstant, type Clock } from '@hourwell/core';
import { Inject, Injectable } from '@nestjs/common';
import { Op } from 'sequelize';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import { CLOCK } from '../tokens';
import { digestOf } from './secrets';

const WINDOW_MS = 15 * MINUTE_MS;

/**
 * Attempts allowed in a window. A network address is charged only for accounts that do not
 * exist, so nobody can lock out the colleagues with whom they share one.
 */
const allowances = { passwordsPerAccount: 10, codesPerAccount: 5, strangersPerAddress: 30 };

type Allowance = keyof typeof allowances;

/** Counts attempts in PostgreSQL, so that the limits hold across server processes. */
@Injectable()
export class Throttle {
  constructor(
    private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** Counts before the attempt is judged, so that a burst of them cannot outrun the limit. */
  async spend(allowance: Allowance, who: string): Promise<void> {
    const now = this.clock();
    const isOver = sql`attempts."resetsAt" <= ${toInstant(now)}`;
    const [spent] = await this.database.query<{ count: number }>(
      sql`INSERT INTO attempts (subject, count, "resetsAt")
        VALUES (${digestOf(allowance + who)}, 1, ${toInstant(now + WINDOW_MS)})
        ON CONFLICT (subject) DO UPDATE SET
          count = CASE WHEN ${isOver} THEN 1 ELSE attempts.count + 1 END,
          "resetsAt" = CASE WHEN ${isOver} THEN excluded."resetsAt" ELSE attempts."resetsAt" END
        RETURNING count`,
    );
    if (!spent || spent.count > allowances[allowance]) refuse('tooFast');
  }

  async restore(allowance: Allowance, who: string): Promise<void> {
    await this.database.models.attempts.destroy({ where: { subject: digestOf(allowance + who) } });
  }

  async forgetExpired(): Promise<void> {
    const resetsAt = { [Op.lte]: new Date(this.clock()) };
    await this.database.models.attempts.destroy({ where: { resetsAt } });
  }
}
