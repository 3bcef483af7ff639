import type { Id } from '@hourwell/core';
import type { Database } from './Database';

export function addAccount(database: Database, id: Id, email: string): Promise<void> {
  return database.transact((sql) =>
    sql.runAsync(
      'INSERT INTO accounts (id, email) VALUES (?, ?) ON CONFLICT DO UPDATE SET email = excluded.email',
      [id, email],
    ),
  );
}

/** Removes the account with its rows, answers and queue. */
export function wipeAccount(database: Database, id: Id): Promise<void> {
  return database.transact((sql) => sql.runAsync('DELETE FROM accounts WHERE id = ?', [id]));
}

/**
 * For an address that the server no longer knows. The account may only have been given a new
 * address, so its unsent changes stay, and all that the server could send again goes.
 */
export function wipeCacheOf(database: Database, email: string): Promise<void> {
  const owned = 'account_id IN (SELECT id FROM accounts WHERE email = ?)';
  return database.transact(async (sql) => {
    await sql.runAsync(`DELETE FROM cached_rows WHERE ${owned}`, [email]);
    await sql.runAsync(`DELETE FROM answers WHERE ${owned}`, [email]);
    await sql.runAsync('UPDATE accounts SET cursor = NULL, loaded_at = NULL WHERE email = ?', [
      email,
    ]);
  });
}
