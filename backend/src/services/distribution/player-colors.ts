import type { PlayerColors } from '@mynah/core/api/distribution';
import { hasFeature } from '@mynah/core/plans';
import type { Context } from '../../context';
import type { PodcastRow } from '../../db/tables/podcasts';
import { readPlan, requireFeature } from '../pro/plans';

/** When Pro lapses the colours are kept, and rest until it returns. */
export async function playerColorsOf(ctx: Context, { id, ownerId }: PodcastRow): Promise<PlayerColors | null> {
  const colors = await ctx.db
    .selectFrom('playerColors')
    .select(['background', 'accent'])
    .where('podcastId', '=', id)
    .executeTakeFirst();
  return colors && hasFeature(await readPlan(ctx, ownerId), 'custom_player') ? colors : null;
}

export async function setPlayerColors(ctx: Context, { id, ownerId }: PodcastRow, colors: PlayerColors): Promise<void> {
  await requireFeature(ctx, ownerId, 'custom_player');
  await ctx.db
    .insertInto('playerColors')
    .values({ podcastId: id, ...colors })
    .onConflict((conflict) => conflict.column('podcastId').doUpdateSet(colors))
    .execute();
}

export async function resetPlayerColors(ctx: Context, { id }: PodcastRow): Promise<void> {
  await ctx.db.deleteFrom('playerColors').where('podcastId', '=', id).execute();
}
