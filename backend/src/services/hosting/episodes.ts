import { randomUUID } from 'node:crypto';
import type { Page } from '@mynah/core/api/common';
import type { Episode, EpisodeChange, NewEpisode } from '@mynah/core/api/episodes';
import { can } from '@mynah/core/roles';
import { sql } from 'kysely';
import { transaction, type Context } from '../../context';
import { readPage } from '../../db/paging';
import type { EpisodeRow, EpisodeUpdate } from '../../db/tables/podcasts';
import { ApiError, notFound } from '../../errors';
import type { EpisodeAccess, PodcastAccess } from '../access';
import { stopRuns } from '../ai/ai-runs';
import { mergesOf, NO_MERGE } from '../studio/merge-status';
import { enclosureUrl } from './podcast-addresses';
import { indexEpisode } from '../listening/search-entries';

/** One podcast's episodes as the caller sees them: a merge is work in progress, so listeners are shown none. */
export async function presentEpisodes(ctx: Context, access: PodcastAccess, episodes: EpisodeRow[]): Promise<Episode[]> {
  const merges = can(access.role, 'edit') ? await mergesOf(ctx, episodes, access.holderId!) : undefined;
  return episodes.map((episode) => {
    const merge = merges?.get(episode.id);
    const isPublished = episode.status === 'published';
    return {
      ...episode,
      audioUrl: isPublished ? enclosureUrl(ctx, access, episode, 'app') : (merge?.url ?? null),
      chapters: isPublished ? episode.chapters : [],
      hasNewerMerge: isPublished && !!merge?.mediaId && merge.mediaId !== episode.audioId,
      scheduledAt: episode.scheduledAt?.toISOString() ?? null,
      publishedAt: (isPublished ? episode.publishedAt?.toISOString() : null) ?? null,
      updatedAt: episode.updatedAt.toISOString(),
      merge: merge ?? NO_MERGE,
    };
  });
}

export async function presentEpisode(ctx: Context, access: PodcastAccess, episode: EpisodeRow): Promise<Episode> {
  const [presented] = await presentEpisodes(ctx, access, [episode]);
  return presented!;
}

/** Every change to an episode goes through here, which also keeps its feed and its search entry fresh. */
export const updateEpisode = (ctx: Context, id: string, change: EpisodeUpdate): Promise<EpisodeRow> =>
  transaction(ctx, async (tx) => {
    const episode = await tx.db
      .updateTable('episodes')
      .set({ ...change, updatedAt: tx.now() })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('episode'));
    await indexEpisode(tx, episode);
    return episode;
  });

const selectTakenDown = (ctx: Context) => ctx.db.selectFrom('episodeTakedowns').select('episodeId');

export async function listEpisodes(
  ctx: Context,
  access: PodcastAccess,
  { page, deleted }: { page: number; deleted: boolean },
): Promise<Page<Episode>> {
  const newestFirst = ctx.db
    .selectFrom('episodes')
    .selectAll()
    .where('podcastId', '=', access.podcast.id)
    .where('deletedAt', deleted ? 'is not' : 'is', null)
    .$if(deleted, (restorable) => restorable.where('id', 'not in', selectTakenDown(ctx)))
    .orderBy('createdAt', 'desc')
    .orderBy('id');
  const { items, nextPage } = await readPage(newestFirst, page);
  return { items: await presentEpisodes(ctx, access, items), nextPage };
}

/** Repeated with the same id, it changes nothing and gives the episode as it now is. */
export async function createEpisode(ctx: Context, access: PodcastAccess, details: NewEpisode): Promise<Episode> {
  const id = details.id ?? randomUUID();
  const now = ctx.now();
  await ctx.db
    .insertInto('episodes')
    .values({ ...details, id, podcastId: access.podcast.id, createdAt: now, updatedAt: now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();

  const episode = await ctx.db.selectFrom('episodes').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  if (episode.podcastId !== access.podcast.id) throw new ApiError(409, 'id_taken', 'Another episode has this id.');
  if (episode.deletedAt) throw new ApiError(410, 'episode_deleted', 'This episode was deleted.');
  return presentEpisode(ctx, access, episode);
}

export async function changeEpisode(ctx: Context, access: EpisodeAccess, change: EpisodeChange): Promise<Episode> {
  return presentEpisode(ctx, access, await updateEpisode(ctx, access.episode.id, change));
}

const MERGED_SECONDS = sql<number>`coalesce((
  select round(duration_ms / 1000.0) from merges join media on media.id = media_id where episode_id = episodes.id
), 0)`;

export const AS_DRAFT: EpisodeUpdate = {
  status: 'draft',
  scheduledAt: null,
  audioId: null,
  durationSec: MERGED_SECONDS,
};

/** Its takes stay until the purge. It also becomes a draft, so no query for published or scheduled episodes finds it. */
export async function deleteEpisode(ctx: Context, id: string): Promise<void> {
  await updateEpisode(ctx, id, { ...AS_DRAFT, deletedAt: ctx.now() });
  await stopRuns(ctx, { id });
}

export const restoreEpisode = (ctx: Context, access: PodcastAccess, id: string): Promise<Episode> =>
  transaction(ctx, async (tx) => {
    const restored = await tx.db
      .updateTable('episodes')
      .set({ deletedAt: null })
      .where('id', '=', id)
      .where('podcastId', '=', access.podcast.id)
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('episode'));
    if (await selectTakenDown(tx).where('episodeId', '=', id).executeTakeFirst()) {
      throw new ApiError(403, 'taken_down', 'A moderator took this episode down, so it cannot be restored.');
    }
    return presentEpisode(tx, access, restored);
  });
