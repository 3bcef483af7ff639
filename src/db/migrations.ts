import type { SqlConnection } from '@/services/device';

/**
 * Each entry takes the database one version further. Add to the end and never edit a released one.
 * When the shape of a row changes, clearing `accounts.cursor` makes every phone load afresh. The
 * queue exists nowhere else, so a change to a command's input has to rewrite it here.
 */
export const migrations = [
  `CREATE TABLE accounts (
     id TEXT PRIMARY KEY,
     email TEXT NOT NULL,
     cursor TEXT,
     version INTEGER NOT NULL DEFAULT 0,
     loaded_at INTEGER
   );
   CREATE TABLE cached_rows (
     seq INTEGER PRIMARY KEY,
     account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
     kind TEXT NOT NULL,
     id TEXT NOT NULL,
     json TEXT NOT NULL,
     UNIQUE (account_id, kind, id)
   );
   CREATE TABLE queue (
     account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
     place INTEGER NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (account_id, place)
   );
   CREATE TABLE answers (
     seq INTEGER PRIMARY KEY,
     account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
     request TEXT NOT NULL,
     json TEXT NOT NULL,
     UNIQUE (account_id, request)
   );`,
];

export async function migrate(sql: SqlConnection): Promise<void> {
  const [header] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const current = header?.user_version ?? 0;
  if (current > migrations.length) throw new Error('The database is from a newer Hourwell');
  for (const [index, script] of migrations.entries()) {
    if (index < current) continue;
    await sql.withTransactionAsync(() =>
      sql.execAsync(`${script} PRAGMA user_version = ${index + 1};`),
    );
  }
}
