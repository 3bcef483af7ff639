import { stripVTControlCharacters } from 'node:util';
import { ConnectionError } from 'sequelize';

/** Tells the operator in a line why a program cannot go on, and makes it end as failed. */
export function reportFailure(error: unknown): void {
  const cause = error instanceof Error ? error.message : String(error);
  const lead = error instanceof ConnectionError ? 'Cannot use the database at DATABASE_URL: ' : '';
  process.stderr.write(`${lead}${stripVTControlCharacters(cause)}\n`);
  process.exitCode = 1;
}
