import { PUSH_PLATFORMS, type Device } from '@mynah/core/api/devices';
import { sql } from 'kysely';
import { transaction, type Context } from '../../context';
import { sessionHashOf } from '../accounts/sessions';

/** The platforms that have a sender. */
export const pushPlatforms = (ctx: Context) => PUSH_PLATFORMS.filter((platform) => ctx.integrations.push[platform]);

/** Makes this the session's one device. A token that another session held leaves it, with whatever was waiting. */
export function registerDevice(ctx: Context, sessionToken: string, device: Device): Promise<void> {
  const sessionHash = sessionHashOf(ctx, sessionToken);
  return transaction(ctx, async ({ db }) => {
    // Two sessions that bring the same token at once take turns.
    await sql`select pg_advisory_xact_lock(hashtext('mynah.device'), hashtext(${device.token}))`.execute(db);
    await db.deleteFrom('devices').where('token', '=', device.token).where('sessionHash', '<>', sessionHash).execute();
    await db
      .insertInto('devices')
      .values({ ...device, sessionHash })
      .onConflict((conflict) => conflict.column('sessionHash').doUpdateSet(device))
      .execute();
  });
}

export async function forgetDevice(ctx: Context, token: string): Promise<void> {
  await ctx.db.deleteFrom('devices').where('token', '=', token).execute();
}
