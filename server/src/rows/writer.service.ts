import type { Clock, Id } from '@hourwell/core';
import { Inject, Injectable } from '@nestjs/common';
import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import { CLOCK } from '../tokens';
import { Setups } from './setups.service';
import { Write, type Counter } from './write';

/** The one way in which a business's rows change. */
@Injectable()
export class Writer {
  constructor(
    private readonly database: Database,
    private readonly setups: Setups,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /**
   * Runs `work` with the business locked. Its queries must name the write's transaction, or they
   * would wait for a second connection. Work that throws or saves nothing is rolled back whole.
   */
  async write<Result>(businessId: Id, work: (write: Write) => Promise<Result>): Promise<Result> {
    const transaction = await this.database.sequelize.transaction();
    let keep = false;
    try {
      const counter = await this.stepCounter(businessId, transaction);
      const setup = await this.setups.at(counter, transaction);
      const write = new Write(this.database, transaction, counter, setup, this.clock());
      const result = await work(write);
      keep = write.isSaved;
      return result;
    } finally {
      await (keep ? transaction.commit() : transaction.rollback());
    }
  }

  private async stepCounter(businessId: Id, transaction: Transaction): Promise<Counter> {
    const [counter] = await this.database.queryPrepared<Counter>(
      sql`INSERT INTO counters ("businessId") VALUES (${businessId})
        ON CONFLICT ("businessId") DO UPDATE SET version = counters.version + 1
        RETURNING "businessId", version::float8, "lastInvoiceNumber", "setupStamp"`,
      transaction,
    );
    if (!counter) throw new Error('Stepping the counter returned no row');
    return counter;
  }
}
