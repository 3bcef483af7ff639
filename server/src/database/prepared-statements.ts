import pg from 'pg';
import sql, { raw, type Sql } from 'sql-template-tag';

/** A statement that starts with this comment is parsed and planned once per connection. */
export const PREPARED_PREFIX = '/* prepared */ ';

// PostgreSQL holds a prepared statement's plan in memory until the connection closes.
const MAX_STATEMENTS_PER_CONNECTION = 200;
const MAX_STATEMENT_LENGTH = 8000;

type QueryArguments = Parameters<pg.Client['query']>;

/** pg prepares the statements that have a name, and Sequelize has no option to pass one. */
class PreparingClient extends pg.Client {
  private readonly statementNames = new Map<string, string>();

  // `never` is the only return type that is assignable to all of pg's overloads.
  override query(query: unknown, ...rest: unknown[]): never {
    const name = typeof query === 'string' && this.getStatementName(query);
    const config = name ? { name, text: query } : query;
    return super.query(...([config, ...rest] as QueryArguments)) as never;
  }

  private getStatementName(text: string): string | undefined {
    if (!text.startsWith(PREPARED_PREFIX) || text.length > MAX_STATEMENT_LENGTH) return undefined;
    const names = this.statementNames;
    if (!names.has(text) && names.size < MAX_STATEMENTS_PER_CONNECTION) {
      names.set(text, `hourwell_${names.size}`);
    }
    return names.get(text);
  }
}

/** The value of Sequelize's `dialectModule` option. */
export const preparingDriver = { ...pg, Client: PreparingClient };

/**
 * A bound value that the planner cannot inspect. PostgreSQL plans a prepared statement anew on
 * each execution for as long as its actual values give a lower cost estimate than unknown ones.
 */
export function bindOpaque(value: unknown, type: 'uuid' | 'date' | 'timestamptz' | 'text[]'): Sql {
  return sql`(SELECT ${value}::${raw(type)})`;
}
