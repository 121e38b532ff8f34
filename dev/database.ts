import { unreachableDatabase } from '@mynah/backend/db/faults';
import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/mynah_dev';

const DROPS_AT_ONCE = 16;

/** The address of another database on the same server. */
export function databaseUrlOf(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export async function query(url: string, statement: string, values?: string[]) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  await client.connect().catch((cause: Error) => {
    throw unreachableDatabase(DEV_DATABASE_URL, cause);
  });
  try {
    return await client.query<{ name: string }>(statement, values);
  } finally {
    await client.end();
  }
}

const onServer = (statement: string, values?: string[]) => query(databaseUrlOf('postgres'), statement, values);

/** Returns the new database's address. */
export async function createDatabase(name: string, template = 'template0'): Promise<string> {
  await onServer(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
  return databaseUrlOf(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

export async function dropDatabasesStartingWith(prefix: string): Promise<void> {
  const { rows } = await onServer('select datname as name from pg_database where starts_with(datname, $1)', [prefix]);
  // Drops that run together share a checkpoint, but each takes one of the server's connections.
  while (rows.length > 0) await Promise.all(rows.splice(0, DROPS_AT_ONCE).map(({ name }) => dropDatabase(name)));
}

export async function ensureDevDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  await query(DEV_DATABASE_URL, 'select').catch(() => createDatabase(name));
}
