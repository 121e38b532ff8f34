import type { ShowLink } from '@mynah/core/api/distribution';
import { platformOfListing, siteOf } from '@mynah/core/platforms';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { PodcastRow } from '../../db/tables/podcasts';
import { ApiError } from '../../errors';
import { listDistributions, markPlatform } from './distribution';

const MOST_OTHER_LINKS = 20;

const selectOthers = (ctx: Context, podcastId: string) =>
  ctx.db.selectFrom('showLinks').select(['id', 'url']).where('podcastId', '=', podcastId).orderBy('createdAt');

/** The platforms' listings, found or pasted, and then any other links. */
export async function listLinks(ctx: Context, podcast: PodcastRow): Promise<ShowLink[]> {
  const platforms = await listDistributions(ctx, podcast);
  const others = await selectOthers(ctx, podcast.id).execute();
  return [
    ...platforms.flatMap(({ id, name, listingUrl: url }) => (url ? [{ id, name, url }] : [])),
    ...others.map(({ id, url }) => ({ id, name: siteOf(url), url })),
  ];
}

/** A link to the show's page on a platform also says that it is live there. */
export async function addLink(ctx: Context, podcastId: string, url: string): Promise<void> {
  const platform = platformOfListing(url);
  if (platform) return markPlatform(ctx, podcastId, platform.id, { status: 'live', listingUrl: url });

  const others = await selectOthers(ctx, podcastId).execute();
  if (others.some((other) => other.url === url)) return;
  if (others.length >= MOST_OTHER_LINKS) {
    throw new ApiError(409, 'too_many_links', `A podcast can have ${MOST_OTHER_LINKS} links besides its platforms.`);
  }
  await ctx.db.insertInto('showLinks').values({ podcastId, url, createdAt: ctx.now() }).execute();
}

/** Without its link, a platform goes back to what is otherwise known of it. */
export async function removeLink(ctx: Context, podcastId: string, id: string): Promise<void> {
  await ctx.db.deleteFrom('showLinks').where('id', '=', id).where('podcastId', '=', podcastId).execute();
  await ctx.db
    .updateTable('distributions')
    .set({
      status: sql`case when submitted_by is null then 'not_submitted' else 'submitted' end`,
      listingUrl: null,
      updatedAt: ctx.now(),
    })
    .where('id', '=', id)
    .where('podcastId', '=', podcastId)
    .where('listingUrl', 'is not', null)
    .execute();
}
