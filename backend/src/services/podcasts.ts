import { randomUUID } from 'node:crypto';
import type { NewPodcast, Podcast } from '@mynah/core/api/podcasts';
import { v5 as uuidV5 } from 'uuid';
import type { Context } from '../context';
import type { PodcastRow } from '../db/tables/podcasts';
import { coverUrl, feedUrl, publicFeedUrl } from './podcast-addresses';

const PODCAST_GUID_NAMESPACE = 'ead4c236-bf58-58c6-a2c6-a6b28d128cb6';

export const podcastGuid = (feed: string) => uuidV5(feed.replace(/^\w+:\/\/|\/+$/g, ''), PODCAST_GUID_NAMESPACE);

const selectWithCounts = (ctx: Context) =>
  ctx.db
    .selectFrom('podcasts')
    .innerJoinLateral(
      (podcast) =>
        podcast
          .selectFrom('episodes')
          .select(({ fn }) => [
            fn.countAll<number>().filterWhere('status', '=', 'published').as('publishedCount'),
            fn.countAll<number>().filterWhere('status', '=', 'draft').as('draftCount'),
          ])
          .whereRef('episodes.podcastId', '=', 'podcasts.id')
          .where('episodes.deletedAt', 'is', null)
          .as('counts'),
      (join) => join.onTrue(),
    )
    .selectAll(['podcasts', 'counts']);

const present = (ctx: Context, podcast: PodcastRow & Pick<Podcast, 'publishedCount' | 'draftCount'>): Podcast => ({
  ...podcast,
  coverUrl: coverUrl(ctx, podcast),
  rssUrl: feedUrl(ctx, podcast),
  status: podcast.deletedAt ? 'deleted' : 'active',
  createdAt: podcast.createdAt.toISOString(),
});

export async function readPodcast(ctx: Context, id: string): Promise<Podcast> {
  return present(ctx, await selectWithCounts(ctx).where('podcasts.id', '=', id).executeTakeFirstOrThrow());
}

export async function listOwnPodcasts(ctx: Context, ownerId: string): Promise<Podcast[]> {
  const podcasts = await selectWithCounts(ctx)
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();
  return podcasts.map((podcast) => present(ctx, podcast));
}

export async function createPodcast(ctx: Context, ownerId: string, details: NewPodcast): Promise<Podcast> {
  const id = randomUUID();
  const now = ctx.now();
  await ctx.db
    .insertInto('podcasts')
    .values({ ...details, id, ownerId, feedGuid: podcastGuid(publicFeedUrl(ctx, id)), createdAt: now, updatedAt: now })
    .execute();
  return readPodcast(ctx, id);
}

export async function setTheme(ctx: Context, { id }: PodcastRow, themePiece: string | null): Promise<Podcast> {
  await ctx.db.updateTable('podcasts').set({ themePiece }).where('id', '=', id).execute();
  return readPodcast(ctx, id);
}
