/** Access for podcast apps, players and pictures, which cannot sign in: a private show opens only by its address. */
import type { Titles } from '../audio/mp3/tags';
import type { Context } from '../context';
import type { EpisodeRow, PodcastRow } from '../db/tables/podcasts';
import { ApiError, notFound } from '../errors';
import { roleIn } from './access';
import { holderOf } from './passes';
import { feedSubject } from './hosting/podcast-addresses';
import { isSameSecret } from './secrets';

type Guarded = Pick<PodcastRow, 'id' | 'ownerId' | 'visibility' | 'deletedAt'>;

const selectInvitation = (ctx: Context, podcastId: string) =>
  ctx.db.selectFrom('invitedListeners').select('id').where('podcastId', '=', podcastId);

async function currentHolder(ctx: Context, podcast: Guarded, subject: string, pass?: string): Promise<string | null> {
  const id = holderOf(ctx, subject, pass);
  if (!id) return null;
  const isInvited = await selectInvitation(ctx, podcast.id).where('id', '=', id).executeTakeFirst();
  return isInvited || (await roleIn(ctx, podcast, { id })) ? id : null;
}

/** Gives the holder for a private show. That it was deleted is told only to those who could open it. */
async function admit(podcast: Guarded, findHolder: () => Promise<string | null>): Promise<string | null> {
  const isPrivate = podcast.visibility === 'private';
  const holderId = isPrivate ? await findHolder() : null;
  if (isPrivate && !holderId) throw notFound('address');
  if (podcast.deletedAt) throw new ApiError(410, 'podcast_deleted', 'This podcast was deleted.');
  return holderId;
}

const unknownAddress = () => notFound('address');

/** The show and its owner, for a feed's token: the owner's own, an invited listener's, or a pass. */
export async function requireFeed(ctx: Context, id: string, token = '') {
  const { displayName, email, plan, proExpiresAt, ...podcast } = await ctx.db
    .selectFrom('podcasts')
    .innerJoin('users', 'users.id', 'podcasts.ownerId')
    .selectAll('podcasts')
    .select(['users.displayName', 'users.email', 'users.plan', 'users.proExpiresAt'])
    .where('podcasts.id', '=', id)
    .executeTakeFirstOrThrow(unknownAddress);
  const holderId = await admit(podcast, async () => {
    if (isSameSecret(token, podcast.feedToken)) return podcast.ownerId;
    const invitation = await selectInvitation(ctx, id).where('token', '=', token).executeTakeFirst();
    return invitation?.id ?? currentHolder(ctx, podcast, feedSubject(id), token);
  });
  return { podcast, holderId, token: holderId ? token : undefined, owner: { displayName, email, plan, proExpiresAt } };
}
export type FeedAccess = Awaited<ReturnType<typeof requireFeed>>;

export async function requireCover(ctx: Context, id: string, pass?: string): Promise<PodcastRow> {
  const podcast = await ctx.db
    .selectFrom('podcasts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(unknownAddress);
  await admit(podcast, () => currentHolder(ctx, podcast, id, pass));
  return podcast;
}

export type PublishedAudio = Pick<EpisodeRow, 'podcastId' | 'audioBytes' | 'durationSec'> & {
  audioId: string;
  titles: Titles;
};

/** For what a feed's item links to, such as its audio and chapters. */
export async function requirePublished(ctx: Context, episodeId: string, pass?: string): Promise<PublishedAudio> {
  const { audioId, audioBytes, durationSec, title, podcastTitle, ...podcast } = await ctx.db
    .selectFrom('episodes')
    .innerJoin('podcasts', 'podcasts.id', 'episodes.podcastId')
    .select(['audioId', 'audioBytes', 'durationSec', 'podcasts.id', 'ownerId', 'visibility', 'podcasts.deletedAt'])
    .select(['episodes.title', 'podcasts.title as podcastTitle'])
    .where('episodes.id', '=', episodeId)
    .where('episodes.status', '=', 'published')
    .$narrowType<{ audioId: string }>()
    .executeTakeFirstOrThrow(unknownAddress);
  await admit(podcast, () => currentHolder(ctx, podcast, episodeId, pass));
  return { podcastId: podcast.id, audioId, audioBytes, durationSec, titles: { title, podcastTitle } };
}
