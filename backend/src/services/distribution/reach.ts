import type { Reach } from '@mynah/core/api/distribution';
import { transaction, type Context } from '../../context';
import { lockRow } from '../../db/lock-row';
import type { PodcastRow } from '../../db/tables/podcasts';
import { ApiError } from '../../errors';
import { requirePodcast, type Caller } from '../access';
import { listDistributions } from './distribution';
import { playerColorsOf } from './player-colors';
import { embedUrl, micrositeUrl } from '../hosting/podcast-addresses';
import { listLinks } from './show-links';

export async function requireDistributable(ctx: Context, caller: Caller, id: string): Promise<PodcastRow> {
  const { podcast } = await requirePodcast(ctx, caller, id, 'manage');
  if (podcast.visibility === 'public') return podcast;
  throw new ApiError(409, 'private_podcast', 'A private podcast is not distributed. Make it public first.');
}

export const readReach = async (ctx: Context, podcast: PodcastRow): Promise<Reach> => ({
  platforms: await listDistributions(ctx, podcast),
  links: await listLinks(ctx, podcast),
  micrositeUrl: micrositeUrl(ctx, podcast.id),
  embedUrl: embedUrl(ctx, podcast.id),
  playerColors: await playerColorsOf(ctx, podcast),
});

/** Makes one change for the podcast's owner. A podcast's changes run in turn, so each sees the one before. */
export async function changeReach(
  ctx: Context,
  caller: Caller,
  id: string,
  change: (tx: Context, podcast: PodcastRow) => Promise<void>,
): Promise<Reach> {
  const podcast = await requireDistributable(ctx, caller, id);
  return transaction(ctx, async (tx) => {
    await lockRow(tx, 'podcasts', id);
    await change(tx, podcast);
    return readReach(tx, podcast);
  });
}
