import { randomUUID } from 'node:crypto';
import { isSameTitle, type NewPodcast, type Podcast, type PodcastChange } from '@mynah/core/api/podcasts';
import { LIMITS } from '@mynah/core/limits';
import type { Plan } from '@mynah/core/plans';
import { v5 as uuidV5 } from 'uuid';
import type { Context } from '../../context';
import type { PodcastRow, PodcastUpdate } from '../../db/tables/podcasts';
import { ApiError } from '../../errors';
import { DAY, later } from '../../time';
import type { PodcastAccess } from '../access';
import { stopRuns } from '../ai/ai-runs';
import { requireOwnCover } from './covers';
import { requireFeature, requireWithin, withPlan } from '../pro/plans';
import { feedUrl } from './podcast-addresses';
import { readPodcast } from './podcasts';
import { randomToken } from '../secrets';
import { indexNewTitle, indexShow } from '../listening/search-entries';

const PODCAST_GUID_NAMESPACE = 'ead4c236-bf58-58c6-a2c6-a6b28d128cb6';

export const podcastGuid = (feed: string) => uuidV5(feed.replace(/^\w+:\/\/|\/+$/g, ''), PODCAST_GUID_NAMESPACE);

/** Only what is new meets the plan's limits, so that a lapsed Pro can still edit everything else. */
async function requireAllowed(
  tx: Context,
  plan: Plan,
  { id, ownerId }: Pick<PodcastRow, 'id' | 'ownerId'>,
  change: PodcastChange,
) {
  const own = tx.db.selectFrom('podcasts').where('ownerId', '=', ownerId).where('deletedAt', 'is', null);
  const before = await own.selectAll().where('id', '=', id).executeTakeFirst();
  if (change.visibility === 'private' && before?.visibility !== 'private') {
    const others = await own.select('id').where('visibility', '=', 'private').execute();
    requireWithin(plan, 'private_podcasts', others.length + 1);
  }
  if (change.websiteUrl && change.websiteUrl !== before?.websiteUrl) await requireFeature(tx, ownerId, 'website_link');
  if (change.coverId) await requireOwnCover(tx, ownerId, change.coverId);
}

export function createPodcast(
  ctx: Context,
  ownerId: string,
  details: NewPodcast,
  id: string = randomUUID(),
): Promise<Podcast> {
  return withPlan(ctx, ownerId, async (tx, plan) => {
    await requireAllowed(tx, plan, { id, ownerId }, details);
    const now = tx.now();
    const podcast = await tx.db
      .insertInto('podcasts')
      .values({ ...details, id, ownerId, feedGuid: podcastGuid(feedUrl(tx, id)), createdAt: now, updatedAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    await indexShow(tx, id);
    return readPodcast(tx, { podcast, role: 'owner', holderId: ownerId });
  });
}

const updatePodcast = (ctx: Context, id: string, change: PodcastUpdate) =>
  ctx.db
    .updateTable('podcasts')
    .set({ ...change, updatedAt: ctx.now() })
    .where('id', '=', id)
    .execute();

export function changePodcast(ctx: Context, access: PodcastAccess, change: PodcastChange): Promise<Podcast> {
  const { emailInFeed, ...details } = change;
  const emailInFeedUntil = emailInFeed ? later(ctx.now(), LIMITS.emailInFeedDays * DAY) : null;
  // So that an owner who has shared their own private feed has a way to end it.
  const isSwitching = details.visibility === 'private' && access.podcast.visibility === 'public';
  return withPlan(ctx, access.podcast.ownerId, async (tx, plan) => {
    await requireAllowed(tx, plan, access.podcast, details);
    await updatePodcast(tx, access.podcast.id, {
      ...details,
      ...(isSwitching && { feedToken: randomToken() }),
      ...(emailInFeed !== undefined && { emailInFeedUntil }),
    });
    await indexShow(tx, access.podcast.id);
    if (details.title) await indexNewTitle(tx, access.podcast.id, details.title);
    return readPodcast(tx, access);
  });
}

/** Nothing brings it back. Its feed answers 410 until it is purged. */
export async function softDeletePodcast(ctx: Context, id: string): Promise<void> {
  await updatePodcast(ctx, id, { deletedAt: ctx.now() });
  await stopRuns(ctx, { podcastId: id });
}

export async function deletePodcast(ctx: Context, { podcast }: PodcastAccess, typedTitle: string): Promise<void> {
  if (!isSameTitle(typedTitle, podcast.title)) {
    throw new ApiError(400, 'wrong_title', 'title: Type the title of the podcast to delete it.');
  }
  await softDeletePodcast(ctx, podcast.id);
}
