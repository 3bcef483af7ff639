import type { OnApplicationShutdown } from '@nestjs/common';
import { QueryTypes, Sequelize, Transaction } from 'sequelize';
import type { Sql } from 'sql-template-tag';
import { PREPARED_PREFIX, preparingDriver } from './prepared-statements';
import { defineRowModels, type RowModels } from './row-models';
import { defineServerModels, type ServerModels } from './server-models';

const WAIT_MS = 10_000;
const ABANDONED_AFTER_MS = 30_000;

/** The connection pool and its models. Each instance has its own, so a process may hold several. */
export class Database implements OnApplicationShutdown {
  readonly sequelize: Sequelize;
  readonly models: RowModels & ServerModels;

  constructor(
    readonly url: string,
    poolSize: number,
  ) {
    this.sequelize = new Sequelize(url, {
      dialectModule: preparingDriver,
      logging: false,
      // One connection stays open, so a request after an idle period finds its plans cached.
      pool: { min: 1, max: poolSize, acquire: 2 * WAIT_MS },
      define: { freezeTableName: true, timestamps: false },
      dialectOptions: {
        application_name: 'hourwell',
        keepAlive: true,
        connectionTimeoutMillis: WAIT_MS,
        lock_timeout: WAIT_MS,
        // Compiling a large report's plan would take longer than running it.
        options: '-c jit=off',
        // A process that vanishes in mid-write must not keep its business locked.
        idle_in_transaction_session_timeout: ABANDONED_AFTER_MS,
      },
    });
    this.models = { ...defineRowModels(this.sequelize), ...defineServerModels(this.sequelize) };
  }

  /** Runs one statement with bound values. */
  query<Row extends object>(
    { text, values }: Pick<Sql, 'text' | 'values'>,
    transaction?: Transaction,
  ): Promise<Row[]> {
    return this.sequelize.query<Row>(text, { bind: values, type: QueryTypes.SELECT, transaction });
  }

  /**
   * Like `query`, but PostgreSQL may reuse the plan. Use it for frequent statements whose best plan
   * does not depend on their values.
   */
  queryPrepared<Row extends object>(
    { text, values }: Sql,
    transaction?: Transaction,
  ): Promise<Row[]> {
    return this.query({ text: PREPARED_PREFIX + text, values }, transaction);
  }

  /** Lets several reads see the database as it was at one moment. */
  snapshot<Result>(read: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
    return this.sequelize.transaction({ isolationLevel }, read);
  }

  onApplicationShutdown(): Promise<void> {
    return this.sequelize.close();
  }
}
