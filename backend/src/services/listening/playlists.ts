import type { Playlist, PlaylistSummary } from '@mynah/core/api/playlists';
import { LIMITS } from '@mynah/core/limits';
import { sum } from '@mynah/core/numbers';
import { sql } from 'kysely';
import { transaction, type Context } from '../../context';
import { lockRow } from '../../db/lock-row';
import type { UserRow } from '../../db/tables/accounts';
import { ApiError, notFound } from '../../errors';
import { presentPlayable, selectPlayable } from './playable-episodes';
import { coverUrl } from '../hosting/podcast-addresses';

const MOST_COVERS = 4;

const playlistsOf = (ctx: Context, user: UserRow) =>
  ctx.db.selectFrom('playlists').select(['id', 'name']).where('userId', '=', user.id);

/** Every reading of a playlist goes through this, so none shows an episode that its owner may no longer hear. */
const selectItems = (ctx: Context, user: UserRow) =>
  selectPlayable(ctx, user).innerJoin('playlistItems', 'playlistItems.episodeId', 'episodes.id');

const itemsIn = (ctx: Context, user: UserRow, id: string) =>
  selectItems(ctx, user).where('playlistId', '=', id).orderBy('position');

/** A row for each show in each of the user's playlists. */
const tallyShows = (ctx: Context, user: UserRow, episodeId: string | null) =>
  selectItems(ctx, user)
    .innerJoin('playlists', 'playlists.id', 'playlistItems.playlistId')
    .clearSelect()
    .select([
      'playlistId',
      'podcasts.id',
      'podcasts.title',
      'podcasts.coverId',
      'podcasts.visibility',
      sql<number>`count(*)::int`.as('episodeCount'),
      sql<number>`sum(episodes.duration_sec)::int`.as('durationSec'),
      sql<boolean | null>`bool_or(episodes.id = ${episodeId})`.as('hasEpisode'),
    ])
    .where('playlists.userId', '=', user.id)
    .groupBy(['playlistId', 'podcasts.id'])
    .orderBy(({ fn }) => fn.min('position'))
    .execute();

export async function listPlaylists(ctx: Context, user: UserRow, episodeId?: string): Promise<PlaylistSummary[]> {
  const [playlists, allShows] = await Promise.all([
    playlistsOf(ctx, user).orderBy('createdAt', 'desc').orderBy('id').execute(),
    tallyShows(ctx, user, episodeId ?? null),
  ]);
  return playlists.map((playlist) => {
    const shows = allShows.filter(({ playlistId }) => playlistId === playlist.id);
    return {
      ...playlist,
      episodeCount: sum(shows.map((show) => show.episodeCount)),
      durationSec: sum(shows.map((show) => show.durationSec)),
      coverUrls: shows.slice(0, MOST_COVERS).map((podcast) => coverUrl(ctx, { podcast, holderId: user.id })),
      hasEpisode: shows.some((show) => show.hasEpisode),
    };
  });
}

const requirePlaylist = (playlists: ReturnType<typeof playlistsOf>, id: string) =>
  playlists.where('id', '=', id).executeTakeFirstOrThrow(() => notFound('playlist'));

export async function readPlaylist(ctx: Context, user: UserRow, id: string): Promise<Playlist> {
  const playlist = await requirePlaylist(playlistsOf(ctx, user), id);
  const rows = await itemsIn(ctx, user, id).execute();
  return {
    ...playlist,
    userId: user.id,
    items: rows.map((row, order) => ({ episodeId: row.id, order })),
    episodes: rows.map((row) => presentPlayable(ctx, user, row)),
  };
}

export const createPlaylist = (ctx: Context, user: UserRow, name: string): Promise<Playlist> =>
  transaction(ctx, async (tx) => {
    await lockRow(tx, 'users', user.id);
    if ((await playlistsOf(tx, user).execute()).length >= LIMITS.playlists) {
      throw new ApiError(409, 'too_many_playlists', `You can keep ${LIMITS.playlists} playlists. Delete one first.`);
    }
    const { id } = await tx.db
      .insertInto('playlists')
      .values({ userId: user.id, name, createdAt: ctx.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    return readPlaylist(tx, user, id);
  });

/** Makes one change at a time to a playlist of the user's, and returns the result. */
const changePlaylist = (ctx: Context, user: UserRow, id: string, change: (tx: Context) => Promise<unknown>) =>
  transaction(ctx, async (tx) => {
    await requirePlaylist(playlistsOf(tx, user).forUpdate(), id);
    await change(tx);
    return readPlaylist(tx, user, id);
  });

export const renamePlaylist = (ctx: Context, user: UserRow, id: string, name: string) =>
  changePlaylist(ctx, user, id, ({ db }) => db.updateTable('playlists').set({ name }).where('id', '=', id).execute());

export async function deletePlaylist(ctx: Context, user: UserRow, id: string): Promise<void> {
  await requirePlaylist(playlistsOf(ctx, user), id);
  await ctx.db.deleteFrom('playlists').where('id', '=', id).execute();
}

interface Item {
  id: string;
  episodeId: string;
}

/** Frees a position, or with none given finds the one after the last. */
async function makeRoom({ db }: Context, id: string, position: number | undefined) {
  if (position === undefined) {
    const items = db.selectFrom('playlistItems').where('playlistId', '=', id);
    const last = await items.select('position').orderBy('position', 'desc').limit(1).executeTakeFirst();
    return last ? last.position + 1 : 0;
  }
  await db
    .updateTable('playlistItems')
    .set((item) => ({ position: item('position', '+', 1) }))
    .where('playlistId', '=', id)
    .where('position', '>=', position)
    .execute();
  return position;
}

/** Adds an episode, or moves it. With no order, a new one goes last and one that is there already stays. */
export const placeEpisode = (ctx: Context, user: UserRow, { id, episodeId }: Item, order?: number) =>
  changePlaylist(ctx, user, id, async (tx) => {
    await selectPlayable(tx, user)
      .where('episodes.id', '=', episodeId)
      .executeTakeFirstOrThrow(() => notFound('episode'));
    const shown = await itemsIn(tx, user, id).clearSelect().select(['episodeId', 'position']).execute();
    const others = shown.filter((item) => item.episodeId !== episodeId);
    const isNew = others.length === shown.length;
    if (!isNew && order === undefined) return;
    if (isNew && shown.length >= LIMITS.playlistEpisodes) {
      throw new ApiError(409, 'playlist_full', `A playlist holds up to ${LIMITS.playlistEpisodes} episodes.`);
    }
    const position = await makeRoom(tx, id, others[order ?? others.length]?.position);
    await tx.db
      .insertInto('playlistItems')
      .values({ playlistId: id, episodeId, position })
      .onConflict((conflict) => conflict.columns(['playlistId', 'episodeId']).doUpdateSet({ position }))
      .execute();
  });

export const removeEpisode = (ctx: Context, user: UserRow, { id, episodeId }: Item) =>
  changePlaylist(ctx, user, id, ({ db }) =>
    db.deleteFrom('playlistItems').where('playlistId', '=', id).where('episodeId', '=', episodeId).execute(),
  );
