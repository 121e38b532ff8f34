import type { Show, ShowDetails, ShowsQuery } from '@mynah/core/api/catalog';
import type { Page } from '@mynah/core/api/common';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../../context';
import { anyOf } from '../../db/any-of';
import { readPage } from '../../db/paging';
import { mayHear, type Caller, type PodcastAccess } from '../access';
import { coverUrl } from '../hosting/podcast-addresses';
import { summaryOf } from './summary';

export const LATEST_FIRST = sql`podcasts.last_published_at desc nulls last, podcasts.id`;

/** The shows that the caller may hear. */
export const selectShows = (ctx: Context, caller: Caller) =>
  ctx.db
    .selectFrom('podcasts')
    .select([
      'podcasts.id',
      'podcasts.title',
      'podcasts.description',
      'podcasts.category',
      'podcasts.language',
      'podcasts.explicit',
      'podcasts.visibility',
      'podcasts.coverId',
      'podcasts.episodeCount',
      'podcasts.lastPublishedAt',
      sql<string>`(select display_name from users where id = podcasts.owner_id)`.as('author'),
    ])
    .where(mayHear(ctx, caller));

type ShowRow = InferResult<ReturnType<typeof selectShows>>[number];

export const presentShow = (ctx: Context, caller: Caller, podcast: ShowRow): Show => ({
  ...podcast,
  summary: summaryOf(podcast.description),
  coverUrl: coverUrl(ctx, { podcast, holderId: caller?.id ?? null }),
  lastPublishedAt: podcast.lastPublishedAt?.toISOString() ?? null,
});

export async function findShows(ctx: Context, caller: Caller, ids: string[]): Promise<Show[]> {
  if (ids.length === 0) return [];
  const shows = await selectShows(ctx, caller).where('podcasts.id', '=', anyOf(ids)).execute();
  return shows.map((show) => presentShow(ctx, caller, show));
}

/** Public shows, the most heard in the last week first. Those with no episode yet come last. */
export async function listShows(ctx: Context, { category, language, page }: ShowsQuery): Promise<Page<Show>> {
  const trending = selectShows(ctx, null)
    .where((show) => show.and({ category, language }))
    .orderBy('weeklyListens', 'desc')
    .orderBy(LATEST_FIRST);
  const { items, nextPage } = await readPage(trending, page);
  return { items: items.map((show) => presentShow(ctx, null, show)), nextPage };
}

export async function readShow(ctx: Context, caller: Caller, { podcast, role }: PodcastAccess): Promise<ShowDetails> {
  const { author, notify } = await ctx.db
    .selectFrom('users')
    .leftJoin('subscriptions', (join) => join.on('podcastId', '=', podcast.id).on('userId', '=', caller?.id ?? null))
    .select(['users.displayName as author', 'subscriptions.notify'])
    .where('users.id', '=', podcast.ownerId)
    .executeTakeFirstOrThrow();
  return {
    ...podcast,
    ...presentShow(ctx, caller, { ...podcast, author }),
    role,
    subscription: notify === null ? null : { notify },
  };
}
