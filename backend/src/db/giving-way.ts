import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { transaction, type Context } from '../context';
import { isLockTimeout } from './faults';

/** Well under the second after which PostgreSQL ends a deadlock by failing either side. */
const PATIENCE_MS = 100;
const TRIES = 150;

/**
 * A transaction for work that cannot take its locks in everyone else's order. Where it finds a row locked for more than
 * a moment, it lets go of all its own and starts again.
 */
export async function givingWay(ctx: Context, work: (tx: Context) => Promise<void>): Promise<void> {
  for (let tries = 1; ; tries++) {
    try {
      return await transaction(ctx, async (tx) => {
        await sql`set local lock_timeout = ${sql.lit(PATIENCE_MS)}`.execute(tx.db);
        await work(tx);
      });
    } catch (error) {
      if (!isLockTimeout(error) || tries === TRIES) throw error;
      await setTimeout(PATIENCE_MS);
    }
  }
}
