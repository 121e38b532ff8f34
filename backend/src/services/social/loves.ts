import type { Love } from '@mynah/core/api/reactions';
import type { Context } from '../../context';
import type { Caller } from '../access';

export function readLove({ db }: Context, caller: Caller, episodeId: string): Promise<Love> {
  const own = db
    .selectFrom('loves')
    .select('userId')
    .where('episodeId', '=', episodeId)
    .where('userId', '=', caller?.id ?? null);
  return db
    .selectFrom('episodes')
    .select((row) => ['loveCount', row.exists(own).$castTo<boolean>().as('loved')])
    .where('id', '=', episodeId)
    .executeTakeFirstOrThrow();
}

export async function addLove(ctx: Context, userId: string, episodeId: string): Promise<Love> {
  await ctx.db
    .insertInto('loves')
    .values({ userId, episodeId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readLove(ctx, { id: userId }, episodeId);
}

export async function removeLove(ctx: Context, userId: string, episodeId: string): Promise<Love> {
  await ctx.db.deleteFrom('loves').where('userId', '=', userId).where('episodeId', '=', episodeId).execute();
  return readLove(ctx, { id: userId }, episodeId);
}
