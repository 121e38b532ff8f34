import type { EpisodeDetails, PlayableEpisode, ShowsQuery } from '@mynah/core/api/catalog';
import type { Page } from '@mynah/core/api/common';
import type { InferResult } from 'kysely';
import type { Context } from '../../context';
import { anyOf } from '../../db/any-of';
import { readPage } from '../../db/paging';
import { mayHear, type Caller, type EpisodeAccess } from '../access';
import { coverUrl, enclosureUrl } from '../hosting/podcast-addresses';
import { LATEST_FIRST } from './shows';
import { summaryOf } from './summary';

/** The published episodes that the caller may hear. Narrow it, and hand its rows to `presentPlayable`. */
export const selectPlayable = (ctx: Context, caller: Caller) =>
  ctx.db
    .selectFrom('episodes')
    .innerJoin('podcasts', 'podcasts.id', 'episodes.podcastId')
    .select([
      'episodes.id',
      'episodes.podcastId',
      'episodes.title',
      'episodes.description',
      'episodes.durationSec',
      'episodes.audioId',
      'episodes.audioBytes',
      'episodes.chapters',
      'episodes.publishedAt',
      'episodes.loveCount',
      'episodes.commentCount',
      'podcasts.title as showTitle',
      'podcasts.coverId',
      'podcasts.explicit',
      'podcasts.visibility',
    ])
    .where('episodes.status', '=', 'published')
    .where(mayHear(ctx, caller));

type PlayableRow = InferResult<ReturnType<typeof selectPlayable>>[number];

export function presentPlayable(ctx: Context, caller: Caller, row: PlayableRow): PlayableEpisode {
  const { podcastId: id, showTitle: title, coverId, visibility } = row;
  const audience = { podcast: { id, title, coverId, visibility }, holderId: caller?.id ?? null };
  return {
    ...row,
    summary: summaryOf(row.description),
    audioUrl: enclosureUrl(ctx, audience, row, 'app'),
    coverUrl: coverUrl(ctx, audience),
    publishedAt: row.publishedAt!.toISOString(),
  };
}

/** In the order of `ids`, without those that the caller may not hear. */
export async function findPlayable(ctx: Context, caller: Caller, ids: string[]): Promise<PlayableEpisode[]> {
  if (ids.length === 0) return [];
  const rows = await selectPlayable(ctx, caller).where('episodes.id', '=', anyOf(ids)).execute();
  const byId = new Map(rows.map((row) => [row.id, presentPlayable(ctx, caller, row)]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export function presentDetails(ctx: Context, caller: Caller, access: EpisodeAccess): EpisodeDetails {
  const { episode, podcast, role } = access;
  const row = { ...podcast, ...episode, showTitle: podcast.title };
  return { ...row, ...presentPlayable(ctx, caller, row), role };
}

export async function listShowEpisodes(
  ctx: Context,
  caller: Caller,
  podcastId: string,
  page: number,
): Promise<Page<PlayableEpisode>> {
  const newestFirst = selectPlayable(ctx, caller)
    .where('episodes.podcastId', '=', podcastId)
    .orderBy('episodes.publishedAt', 'desc')
    .orderBy('episodes.id');
  const { items, nextPage } = await readPage(newestFirst, page);
  return { items: items.map((row) => presentPlayable(ctx, caller, row)), nextPage };
}

/** One episode for each show, so that a busy show cannot crowd out the others. */
const selectLatest = (ctx: Context, caller: Caller) =>
  ctx.db
    .selectFrom('podcasts')
    .select('lastEpisodeId')
    .where(mayHear(ctx, caller))
    .where('lastPublishedAt', 'is not', null)
    .orderBy(LATEST_FIRST);

async function readLatest(ctx: Context, caller: Caller, shows: ReturnType<typeof selectLatest>, page: number) {
  const { items, nextPage } = await readPage(shows, page);
  const ids = items.map((show) => show.lastEpisodeId!);
  return { items: await findPlayable(ctx, caller, ids), nextPage };
}

export function listNewEpisodes(ctx: Context, { language, page }: Omit<ShowsQuery, 'category'>) {
  const shows = selectLatest(ctx, null).where((show) => show.and({ language }));
  return readLatest(ctx, null, shows, page);
}

export function listSubscribedEpisodes(ctx: Context, user: NonNullable<Caller>, page: number) {
  const subscribed = ctx.db.selectFrom('subscriptions').select('podcastId').where('userId', '=', user.id);
  return readLatest(ctx, user, selectLatest(ctx, user).where('podcasts.id', 'in', subscribed), page);
}
