import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../config/log';
import type { Settings } from '../config/settings';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

// Counts and byte sizes are bigints, and far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** A pool that outlives a restart of PostgreSQL: a broken connection is dropped, and the next query opens another. */
export function openPool(settings: Settings, log: Log, max: number): pg.Pool {
  const pool = new pg.Pool({ connectionString: settings.databaseUrl, max, connectionTimeoutMillis: 20_000 });
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', (err) => log.debug({ err }, 'lost a database connection')));
  return pool;
}

export const openDatabase = (settings: Settings, log: Log): Database =>
  new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: openPool(settings, log, settings.databaseConnections) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
