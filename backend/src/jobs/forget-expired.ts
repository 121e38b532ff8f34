import type { Context } from '../context';

export async function forgetExpired({ db, now }: Context): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('rateLimits').where('resetsAt', '<=', now()).execute();
}
