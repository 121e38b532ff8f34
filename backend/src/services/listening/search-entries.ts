/** Writes the words that shows and episodes are found by. Triggers take them out of search, whatever hides them. */
import { sql } from 'kysely';
import { transaction, type Context } from '../../context';
import type { SearchEntry } from '../../db/tables/catalog';
import type { EpisodeRow, PodcastRow } from '../../db/tables/podcasts';
import { titleKeyOf, vectorOf } from '../../search/words';

/** The lock keeps a show from being renamed or hidden between this read and the entry that is made from it. */
const lockShow = (tx: Context, id: string) =>
  tx.db.selectFrom('podcasts').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow();

const entryOf = ({ id, title }: EpisodeRow | PodcastRow, show: PodcastRow) => ({
  id,
  listed: show.visibility === 'public' && !show.deletedAt,
  titleKey: titleKeyOf(title),
  title: vectorOf({ title }),
});

async function writeEntry(tx: Context, table: 'showEntries' | 'episodeEntries', entry: SearchEntry): Promise<void> {
  await tx.db
    .insertInto(table)
    .values(entry)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(entry))
    .execute();
}

export const indexShow = (ctx: Context, id: string) =>
  transaction(ctx, async (tx) => {
    const show = await lockShow(tx, id);
    const owner = tx.db.selectFrom('users').select('displayName').where('id', '=', show.ownerId);
    const labels = `${(await owner.executeTakeFirstOrThrow()).displayName} ${show.category}`;
    const words = vectorOf({ title: show.title, labels, text: show.description });
    await writeEntry(tx, 'showEntries', { ...entryOf(show, show), prominence: show.weeklyListens, words });
  });

export async function indexShowsOf(ctx: Context, ownerId: string): Promise<void> {
  const shows = await ctx.db.selectFrom('podcasts').select('id').where('ownerId', '=', ownerId).execute();
  for (const { id } of shows) await indexShow(ctx, id);
}

export async function indexEpisode(ctx: Context, episode: EpisodeRow): Promise<void> {
  if (episode.status !== 'published') return;
  await transaction(ctx, async (tx) => {
    const show = await lockShow(tx, episode.podcastId);
    const text = `${episode.description} ${episode.showNotes}`;
    const words = vectorOf({ showTitle: show.title, title: episode.title, text });
    const prominence = episode.publishedAt!.getTime();
    await writeEntry(tx, 'episodeEntries', { ...entryOf(episode, show), prominence, words });
  });
}

/** Swaps the show's title in the entries of its episodes, where it alone has weight C. */
export async function indexNewTitle(ctx: Context, podcastId: string, showTitle: string): Promise<void> {
  await ctx.db
    .updateTable('episodeEntries')
    .set({ words: sql`${vectorOf({ showTitle })}::tsvector || ts_filter(words, '{a,b,d}')` })
    .where('id', 'in', ctx.db.selectFrom('episodes').select('id').where('podcastId', '=', podcastId))
    .execute();
}

/** Safe while the server is in use. Returns the number of shows. */
export async function indexEverything(ctx: Context, signal?: AbortSignal): Promise<number> {
  const shows = await ctx.db.selectFrom('podcasts').select('id').where('deletedAt', 'is', null).execute();
  for (const { id } of shows) {
    signal?.throwIfAborted();
    await transaction(ctx, async (tx) => {
      const episodes = tx.db.selectFrom('episodes').selectAll().where('podcastId', '=', id).forShare();
      for (const episode of await episodes.execute()) await indexEpisode(tx, episode);
      await indexShow(tx, id);
    });
  }
  return shows.length;
}
