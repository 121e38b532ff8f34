import { createLog, type Log } from './config/log';
import type { Settings } from './config/settings';
import { openDatabase, type Database } from './db/database';
import type { Integrations } from './integrations/integrations';

/** All that a service needs from outside. Every service takes it as its first argument. */
export interface Context {
  settings: Settings;
  db: Database;
  log: Log;
  integrations: Integrations;
  /** The one clock. Rules about time use it, never `new Date()` or SQL's `now()`. */
  now: () => Date;
}

export function createContext(
  settings: Settings,
  integrations: Integrations,
  { log = createLog(settings.logLevel), now = () => new Date() }: Partial<Pick<Context, 'log' | 'now'>> = {},
): Context {
  return { settings, integrations, log, now, db: openDatabase(settings, log) };
}

/**
 * Runs `work` with a context whose queries and queued jobs commit together. Inside another transaction, it joins that
 * one. Use only `tx` inside: the outer context would wait for a second connection.
 */
export function transaction<Result>(ctx: Context, work: (tx: Context) => Promise<Result>): Promise<Result> {
  return ctx.db.isTransaction ? work(ctx) : ctx.db.transaction().execute((db) => work({ ...ctx, db }));
}
