import type { Context } from '../context';
import { forgetEmptySeries } from './queue';

export async function forgetExpired(ctx: Context): Promise<void> {
  const { db, now } = ctx;
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('signInAttempts').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('signInGrants').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('rateLimits').where('resetsAt', '<=', now()).execute();
  await forgetEmptySeries(ctx);
}
