import type { Podcast } from '@mynah/core/api/podcasts';
import { can } from '@mynah/core/roles';
import type { InferResult } from 'kysely';
import type { Context } from '../../context';
import { anyOf } from '../../db/any-of';
import type { PodcastRow } from '../../db/tables/podcasts';
import { selectTeamRoles, type PodcastAccess } from '../access';
import { coverUrl, ownFeedUrl } from './podcast-addresses';
import { planOf } from '../accounts/users';

export const isEmailInFeed = (ctx: Context, { emailInFeedUntil }: PodcastRow) =>
  emailInFeedUntil !== null && emailInFeedUntil > ctx.now();

const selectWithCounts = (ctx: Context) =>
  ctx.db
    .selectFrom('podcasts')
    .innerJoin('users', 'users.id', 'podcasts.ownerId')
    .innerJoinLateral(
      (podcast) =>
        podcast
          .selectFrom('episodes')
          .select(({ fn }) => [
            fn.countAll<number>().filterWhere('status', '=', 'published').as('publishedCount'),
            fn.countAll<number>().filterWhere('status', '=', 'draft').as('draftCount'),
            fn.countAll<number>().filterWhere('status', '=', 'scheduled').as('scheduledCount'),
            fn.countAll<number>().filterWhere('status', '=', 'failed').as('failedCount'),
          ])
          .whereRef('episodes.podcastId', '=', 'podcasts.id')
          .where('episodes.deletedAt', 'is', null)
          .as('counts'),
      (join) => join.onTrue(),
    )
    .selectAll(['podcasts', 'counts'])
    .select(['users.plan', 'users.proExpiresAt']);

type CountedPodcast = InferResult<ReturnType<typeof selectWithCounts>>[number];

function present(ctx: Context, podcast: CountedPodcast, { role, holderId }: Omit<PodcastAccess, 'podcast'>): Podcast {
  return {
    ...podcast,
    ...(!can(role, 'edit') && { draftCount: 0, scheduledCount: 0, failedCount: 0 }),
    role,
    plan: planOf(ctx, podcast),
    coverUrl: coverUrl(ctx, { podcast, holderId }),
    rssUrl: ownFeedUrl(ctx, { podcast, holderId }),
    status: podcast.deletedAt ? 'deleted' : 'active',
    emailInFeedUntil: isEmailInFeed(ctx, podcast) ? podcast.emailInFeedUntil!.toISOString() : null,
    createdAt: podcast.createdAt.toISOString(),
  };
}

export async function readPodcast(ctx: Context, access: PodcastAccess): Promise<Podcast> {
  const podcast = await selectWithCounts(ctx).where('podcasts.id', '=', access.podcast.id).executeTakeFirstOrThrow();
  return present(ctx, podcast, access);
}

/** Those that the user owns, and those on whose teams they are. */
export async function listOwnPodcasts(ctx: Context, userId: string): Promise<Podcast[]> {
  const roles = new Map((await selectTeamRoles(ctx, userId).execute()).map(({ podcastId, role }) => [podcastId, role]));
  const podcasts = await selectWithCounts(ctx)
    .where((is) => is('ownerId', '=', userId).or('podcasts.id', '=', anyOf([...roles.keys()])))
    .where('podcasts.deletedAt', 'is', null)
    .orderBy('podcasts.createdAt', 'desc')
    .execute();
  return podcasts.map((podcast) => present(ctx, podcast, { role: roles.get(podcast.id) ?? 'owner', holderId: userId }));
}

export async function setTheme(ctx: Context, access: PodcastAccess, themePiece: string | null): Promise<Podcast> {
  await ctx.db.updateTable('podcasts').set({ themePiece }).where('id', '=', access.podcast.id).execute();
  return readPodcast(ctx, access);
}
