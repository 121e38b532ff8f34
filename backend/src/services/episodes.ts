import { randomUUID } from 'node:crypto';
import type { Page } from '@mynah/core/api/common';
import type { Episode, EpisodeChange, NewEpisode } from '@mynah/core/api/episodes';
import { LIMITS } from '@mynah/core/limits';
import { can, type Role } from '@mynah/core/roles';
import type { Context } from '../context';
import { readPage } from '../db/paging';
import type { EpisodeRow } from '../db/tables/podcasts';
import { ApiError, notFound } from '../errors';
import { DAY, earlier } from '../time';
import type { EpisodeAccess, PodcastAccess } from './access';
import { mergesOf, NO_MERGE } from './merge-status';

/** Episodes as someone in this role sees them: a merge is work in progress, so listeners are shown none. */
async function presentEpisodes(ctx: Context, episodes: EpisodeRow[], role: Role): Promise<Episode[]> {
  const merges = can(role, 'edit') ? await mergesOf(ctx, episodes) : undefined;
  return episodes.map((episode) => ({
    ...episode,
    audioUrl: merges?.get(episode.id)?.url ?? null,
    scheduledAt: episode.scheduledAt?.toISOString() ?? null,
    publishedAt: episode.publishedAt?.toISOString() ?? null,
    updatedAt: episode.updatedAt.toISOString(),
    merge: merges?.get(episode.id) ?? NO_MERGE,
  }));
}

export async function presentEpisode(ctx: Context, episode: EpisodeRow, role: Role): Promise<Episode> {
  const [presented] = await presentEpisodes(ctx, [episode], role);
  return presented!;
}

export async function listEpisodes(
  ctx: Context,
  { podcast, role }: PodcastAccess,
  { page, deleted }: { page: number; deleted: boolean },
): Promise<Page<Episode>> {
  const newestFirst = ctx.db
    .selectFrom('episodes')
    .selectAll()
    .where('podcastId', '=', podcast.id)
    .where('deletedAt', deleted ? 'is not' : 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('id');
  const { items, nextPage } = await readPage(newestFirst, page);
  return { items: await presentEpisodes(ctx, items, role), nextPage };
}

/** Repeated with the same id, it changes nothing and gives the episode as it now is. */
export async function createEpisode(
  ctx: Context,
  { podcast, role }: PodcastAccess,
  details: NewEpisode,
): Promise<Episode> {
  const id = details.id ?? randomUUID();
  const now = ctx.now();
  await ctx.db
    .insertInto('episodes')
    .values({ ...details, id, podcastId: podcast.id, createdAt: now, updatedAt: now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();

  const episode = await ctx.db.selectFrom('episodes').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  if (episode.podcastId !== podcast.id) throw new ApiError(409, 'id_taken', 'Another episode has this id.');
  if (episode.deletedAt) throw new ApiError(410, 'episode_deleted', 'This episode was deleted.');
  return presentEpisode(ctx, episode, role);
}

export async function changeEpisode(
  ctx: Context,
  { episode, role }: EpisodeAccess,
  change: EpisodeChange,
): Promise<Episode> {
  const changed = await ctx.db
    .updateTable('episodes')
    .set({ ...change, updatedAt: ctx.now() })
    .where('id', '=', episode.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return presentEpisode(ctx, changed, role);
}

/** Its takes stay until the purge. It also becomes a draft, so no query for published or scheduled episodes finds it. */
export async function deleteEpisode(ctx: Context, { episode }: EpisodeAccess): Promise<void> {
  const now = ctx.now();
  await ctx.db
    .updateTable('episodes')
    .set({ status: 'draft', scheduledAt: null, deletedAt: now, updatedAt: now })
    .where('id', '=', episode.id)
    .execute();
}

export async function restoreEpisode(ctx: Context, { podcast, role }: PodcastAccess, id: string): Promise<Episode> {
  const restored = await ctx.db
    .updateTable('episodes')
    .set({ deletedAt: null })
    .where('id', '=', id)
    .where('podcastId', '=', podcast.id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('episode'));
  return presentEpisode(ctx, restored, role);
}

export async function purgeDeletedEpisodes(ctx: Context): Promise<void> {
  const deletedBefore = earlier(ctx.now(), LIMITS.removedTakeDays * DAY);
  await ctx.db.deleteFrom('episodes').where('deletedAt', '<', deletedBefore).execute();
}
