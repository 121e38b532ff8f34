import type { Distribution, Mark } from '@mynah/core/api/distribution';
import { platformOfListing } from '@mynah/core/platforms';
import { v5 as uuidV5 } from 'uuid';
import type { Context } from '../../context';
import type { DistributionRow } from '../../db/tables/distribution';
import type { PodcastRow } from '../../db/tables/podcasts';
import { ApiError, notFound } from '../../errors';
import { enqueue } from '../../jobs/queue';
import type { Catalog } from '../../pages/catalog';
import { mayHear } from '../access';
import { destinationsOf, requireDestination, type Destination } from './destinations';
import { feedUrl, publicPageUrl } from '../hosting/podcast-addresses';

/** With the queue's growing waits, these span about a day. */
const SENDING_ATTEMPTS = 14;

const idOf = (podcastId: string, platform: string) => uuidV5(`${podcastId}/${platform}`, uuidV5.URL);

/** The rows of shows that are public at this moment. */
export const selectDistributed = (ctx: Context, platform: string) =>
  ctx.db
    .selectFrom('distributions')
    .innerJoin('podcasts', 'podcasts.id', 'distributions.podcastId')
    .where('platform', '=', platform)
    .where(mayHear(ctx, null));

async function record(ctx: Context, podcastId: string, platform: string, change: Partial<DistributionRow>) {
  const values = { delivery: null, reason: null, checkedAt: null, updatedAt: ctx.now(), ...change };
  await ctx.db
    .insertInto('distributions')
    .values({ id: idOf(podcastId, platform), podcastId, platform, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
}

function present(ctx: Context, podcast: PodcastRow, destination: Destination, row?: DistributionRow): Distribution {
  const { id: platform, name, method } = destination;
  const form = method === 'form' ? destination.form : undefined;
  const hasLostCatalog = row?.status === 'submitted' && row.submittedBy === 'catalog' && method !== 'catalog';
  return {
    id: idOf(podcast.id, platform),
    podcastId: podcast.id,
    platform,
    name,
    method,
    status: !row || hasLostCatalog ? 'not_submitted' : row.status,
    listingUrl: row?.listingUrl ?? null,
    updatedAt: (row?.updatedAt ?? podcast.createdAt).toISOString(),
    formUrl: form?.replace('{feed}', encodeURIComponent(feedUrl(ctx, podcast.id))) ?? null,
    mailsOwner: Boolean(form && destination.mailsOwner),
    delivery: (method === 'api' && row?.delivery) || null,
    reason: row?.reason ?? null,
  };
}

export async function listDistributions(ctx: Context, podcast: PodcastRow): Promise<Distribution[]> {
  const rows = await ctx.db.selectFrom('distributions').selectAll().where('podcastId', '=', podcast.id).execute();
  const byPlatform = new Map(rows.map((row) => [row.platform, row]));
  return destinationsOf(ctx).map((destination) => present(ctx, podcast, destination, byPlatform.get(destination.id)));
}

function requireEpisodes({ episodeCount }: PodcastRow): void {
  if (episodeCount === 0) throw new ApiError(409, 'no_episodes', 'Publish an episode first. Platforms need one.');
}

async function send(ctx: Context, { id, podcastId, platform, method }: Distribution): Promise<void> {
  if (method === 'catalog') return record(ctx, podcastId, platform, { status: 'submitted', submittedBy: 'catalog' });
  await record(ctx, podcastId, platform, { status: 'not_submitted', delivery: 'sending' });
  await enqueue(ctx, 'submitToPodcastIndex', { id }, { key: id, attempts: SENDING_ATTEMPTS });
}

/** Does all that a machine can. What a platform has rejected is left for the creator to submit again. */
export async function submitEverywhere(ctx: Context, podcast: PodcastRow): Promise<void> {
  requireEpisodes(podcast);
  for (const each of await listDistributions(ctx, podcast)) {
    if (each.method !== 'form' && each.status === 'not_submitted') await send(ctx, each);
  }
}

export async function submitTo(ctx: Context, podcast: PodcastRow, platform: string): Promise<void> {
  const distribution = (await listDistributions(ctx, podcast)).find((each) => each.platform === platform);
  if (!distribution) throw notFound('platform');
  const { name, method, status } = distribution;
  if (method === 'form') throw new ApiError(409, 'needs_form', `${name} takes shows only through its own form.`);
  requireEpisodes(podcast);
  if (status === 'not_submitted' || status === 'rejected') await send(ctx, distribution);
}

/** Takes the creator's word for what only they can see. */
export async function markPlatform(ctx: Context, podcastId: string, platform: string, mark: Mark): Promise<void> {
  const { name, method, listing } = requireDestination(ctx, platform);
  const { status, listingUrl } = mark;
  if (status === 'submitted' && method !== 'form') {
    throw new ApiError(409, 'sent_by_mynah', `Mynah submits to ${name} itself. Use Submit.`);
  }
  if (status === 'live' && listingUrl && listing && platformOfListing(listingUrl)?.id !== platform) {
    throw new ApiError(400, 'not_a_listing', `listingUrl: This is not a show's page on ${name}.`);
  }
  await record(ctx, podcastId, platform, {
    status,
    listingUrl: status === 'live' ? listingUrl : null,
    ...(status === 'submitted' && { submittedBy: 'form' }),
    ...((status === 'not_submitted' || status === 'rejected') && { submittedBy: null }),
  });
}

/** Differs whenever this partner's catalogue would. */
export async function partnerCatalogState(ctx: Context, platform: string): Promise<string> {
  if (requireDestination(ctx, platform).method !== 'catalog') throw notFound('platform');
  const { changedBy } = await ctx.db.selectFrom('catalogVersion').select('changedBy').executeTakeFirstOrThrow();
  return `${platform} ${changedBy}`;
}

/** The trigger `outdate_catalogs` has to watch every column that this reads. */
export async function partnerCatalog(ctx: Context, platform: string): Promise<Catalog> {
  const { name } = requireDestination(ctx, platform);
  const shows = await selectDistributed(ctx, platform)
    .select(['podcasts.id', 'title', 'language', 'category', 'visibility', 'micrositeEnabled'])
    .where('submittedBy', '=', 'catalog')
    .orderBy('podcasts.id')
    .execute();
  return {
    title: `Mynah shows for ${name}`,
    shows: shows.map((show) => ({ ...show, feedUrl: feedUrl(ctx, show.id), pageUrl: publicPageUrl(ctx, show) })),
  };
}
