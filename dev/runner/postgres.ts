import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { Client, escapeIdentifier } from 'pg';
import { repoRoot } from './expo';

const CONNECT_TIMEOUT_MS = 5000;

function addressIn(name: string): string | undefined {
  const file = path.join(repoRoot, name);
  if (!existsSync(file)) return undefined;
  return (parseEnv(readFileSync(file, 'utf8')) as NodeJS.Dict<string>).DATABASE_URL;
}

export const databaseUrl =
  process.env.DATABASE_URL ?? addressIn('.env') ?? addressIn('.env.example') ?? '';

/** Another database on the same PostgreSQL. */
export function databaseNamed(name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

async function beside(
  url: string,
  task: (client: Client, name: string) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: databaseNamed('postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const tried = Object.assign(new URL(databaseUrl), { password: '', search: '' });
    throw new Error(
      `Cannot reach PostgreSQL at ${tried} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    await task(client, decodeURIComponent(new URL(url).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

/** Does nothing if the database is there. */
export function createDatabase(url: string): Promise<void> {
  return beside(url, async (client, name) => {
    const found = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (!found.rowCount) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  });
}

export function dropDatabase(url: string): Promise<void> {
  return beside(url, (client, name) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`),
  );
}
