import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { Client } from 'pg';

const example = parseEnv(readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8'));

function urlOf(databaseName) {
  const url = new URL(process.env.DATABASE_URL || example.DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function query(url, text, values?) {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database of its own, on the PostgreSQL server that DATABASE_URL names. */
export async function createDatabase() {
  const name = `hourwell_test_${randomBytes(6).toString('hex')}`;
  await query(urlOf('postgres'), `CREATE DATABASE ${name}`);
  return {
    url: urlOf(name),
    query: (text, values?) => query(urlOf(name), text, values),
    drop: () => query(urlOf('postgres'), `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
