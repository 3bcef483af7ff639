import { Logger, runMigrations } from 'graphile-worker';
import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { Umzug, type UmzugStorage } from 'umzug';
import { Database } from './database';
import { setup } from './migrations/001-setup';
import { practice } from './migrations/002-practice';
import { sync } from './migrations/003-sync';
import { access } from './migrations/004-access';
import { reports } from './migrations/005-reports';
import { notifications } from './migrations/006-notifications';

/** In order. A released migration is never edited: a change is a new one. */
const scripts = {
  '001-setup': setup,
  '002-practice': practice,
  '003-sync': sync,
  '004-access': access,
  '005-reports': reports,
  '006-notifications': notifications,
};

/** Records migrations in their own transaction, which Umzug's Sequelize storage cannot. */
function storageWithin(database: Database, transaction: Transaction): UmzugStorage {
  return {
    async executed() {
      const create = sql`CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`;
      await database.query(create, transaction);
      const list = sql`SELECT name FROM migrations`;
      return (await database.query<{ name: string }>(list, transaction)).map(({ name }) => name);
    },
    async logMigration({ name }) {
      await database.query(sql`INSERT INTO migrations VALUES (${name})`, transaction);
    },
    async unlogMigration({ name }) {
      await database.query(sql`DELETE FROM migrations WHERE name = ${name}`, transaction);
    },
  };
}

async function migrate(database: Database): Promise<void> {
  const { sequelize, url } = database;
  await sequelize.transaction(async (transaction) => {
    // Processes that start together take turns, however long a migration runs.
    await sequelize.query(
      `SET LOCAL lock_timeout = 0;
       SET LOCAL idle_in_transaction_session_timeout = 0;
       SELECT pg_advisory_xact_lock(hashtext('hourwell migrations'))`,
      { transaction },
    );
    await runMigrations({ connectionString: url, logger: new Logger(() => () => undefined) });
    const migrations = Object.entries(scripts).map(([name, script]) => ({
      name,
      up: () => sequelize.query(script, { transaction }),
    }));
    const storage = storageWithin(database, transaction);
    await new Umzug({ migrations, storage, logger: undefined }).up();
  });
}

export async function openMigratedDatabase(url: string, poolSize: number): Promise<Database> {
  const database = new Database(url, poolSize);
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.sequelize.close();
    throw error;
  }
}
