import type { Context } from '../context';
import type { PodcastRow } from '../db/tables/podcasts';
import { renderFeed } from '../pages/feed';
import { coverUrl, feedUrl, showPageUrl } from './podcast-addresses';

export async function feedOf(ctx: Context, podcast: PodcastRow): Promise<string> {
  const owner = await ctx.db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', podcast.ownerId)
    .executeTakeFirstOrThrow();
  return renderFeed({
    podcast,
    author: owner.displayName || podcast.title,
    feedUrl: feedUrl(ctx, podcast),
    pageUrl: showPageUrl(ctx, podcast.id),
    coverUrl: coverUrl(ctx, podcast),
  });
}
