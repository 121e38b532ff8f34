/** What the microsite and the embedded player show. Both are only ever of a public show's published episodes. */
import type { Page } from '@mynah/core/api/common';
import { hasFeature } from '@mynah/core/plans';
import type { Context } from '../../context';
import { readPage } from '../../db/paging';
import type { EpisodeRow } from '../../db/tables/podcasts';
import { notFound } from '../../errors';
import type { SiteEpisode, SiteShow } from '../../pages/site/content';
import { wordsFor } from '../../pages/site/language';
import { requireFeed } from '../open-access';
import { coverUrl, embedUrl, enclosureUrl, feedUrl, publicPageUrl } from '../hosting/podcast-addresses';
import { planOf } from '../accounts/users';

type Outlet = 'site' | 'embed';

export async function requireSiteShow(ctx: Context, id: string): Promise<SiteShow> {
  const { podcast, owner } = await requireFeed(ctx, id);
  return {
    ...podcast,
    author: owner.displayName,
    websiteUrl: hasFeature(planOf(ctx, owner), 'website_link') ? podcast.websiteUrl : null,
    coverUrl: coverUrl(ctx, { podcast, holderId: null }),
    feedUrl: feedUrl(ctx, id),
    pageUrl: publicPageUrl(ctx, podcast),
    words: wordsFor(podcast.language),
  };
}

const selectPublished = (ctx: Context, { id }: SiteShow) =>
  ctx.db.selectFrom('episodes').selectAll().where('podcastId', '=', id).where('status', '=', 'published');

const present = (ctx: Context, podcast: SiteShow, episode: EpisodeRow, outlet: Outlet): SiteEpisode => ({
  ...episode,
  audioUrl: enclosureUrl(ctx, { podcast, holderId: null }, episode, outlet),
  pageUrl: publicPageUrl(ctx, podcast, episode.id),
  embedUrl: embedUrl(ctx, podcast.id, episode.id),
});

export async function listSiteEpisodes(
  ctx: Context,
  show: SiteShow,
  outlet: Outlet,
  page = 1,
): Promise<Page<SiteEpisode>> {
  const newestFirst = selectPublished(ctx, show).orderBy('publishedAt', 'desc').orderBy('id');
  const { items, nextPage } = await readPage(newestFirst, page);
  if (page > 1 && items.length === 0) throw notFound('page');
  return { items: items.map((episode) => present(ctx, show, episode, outlet)), nextPage };
}

export async function requireSiteEpisode(ctx: Context, show: SiteShow, outlet: Outlet, id: string) {
  const episode = await selectPublished(ctx, show).where('id', '=', id).executeTakeFirst();
  if (!episode) throw notFound('episode');
  return present(ctx, show, episode, outlet);
}
