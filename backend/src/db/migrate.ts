import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Context } from '../context';
import { queueLogger } from '../jobs/logger';
import { MIGRATIONS } from './migrations';

const toMigration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

const provider = {
  getMigrations: async () =>
    Object.fromEntries(Object.entries(MIGRATIONS).map(([name, statements]) => [name, toMigration(statements)])),
};

/** Brings the job queue's tables and our own up to date. Of several processes that start together, one does it. */
export async function migrate(ctx: Pick<Context, 'settings' | 'db' | 'log'>): Promise<void> {
  await ctx.db.connection().execute(async (lock) => {
    await sql`select pg_advisory_lock(hashtext('mynah.migrate'))`.execute(lock);
    try {
      await runMigrations({ connectionString: ctx.settings.databaseUrl, logger: queueLogger(ctx.log) });
      const { error } = await new Migrator({ db: ctx.db, provider, allowUnorderedMigrations: true }).migrateToLatest();
      if (error) throw new Error('A migration failed, and the database is as it was.', { cause: error });
    } finally {
      await sql`select pg_advisory_unlock(hashtext('mynah.migrate'))`.execute(lock);
    }
  });
}
