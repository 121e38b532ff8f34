import { hasFeature } from '@mynah/core/plans';
import type { Context } from '../../context';
import { renderFeed, type Channel, type Item } from '../../pages/feed';
import { SECOND } from '../../time';
import type { FeedAccess } from '../open-access';
import { chaptersUrl, coverUrl, enclosureUrl, feedUrl, publicPageUrl, transcriptUrl } from './podcast-addresses';
import { isEmailInFeed } from './podcasts';
import { planOf } from '../accounts/users';

function channelFor(ctx: Context, access: FeedAccess): Channel {
  const { podcast, owner, token } = access;
  const plan = planOf(ctx, owner);
  const website = hasFeature(plan, 'website_link') && podcast.websiteUrl;
  return {
    podcast,
    author: owner.displayName || podcast.title,
    ownerEmail: isEmailInFeed(ctx, podcast) ? owner.email : undefined,
    feedUrl: feedUrl(ctx, podcast.id, token),
    pageUrl: website ? new URL(website).href : publicPageUrl(ctx, podcast),
    coverUrl: coverUrl(ctx, access, { watermarked: !hasFeature(plan, 'plain_cover') }),
  };
}

async function itemsFor(ctx: Context, access: FeedAccess): Promise<Item[]> {
  const episodes = await ctx.db
    .selectFrom('episodes')
    .selectAll()
    .where('podcastId', '=', access.podcast.id)
    .where('status', '=', 'published')
    .orderBy('publishedAt', 'desc')
    .orderBy('id')
    .execute();
  return episodes.map((episode) => ({
    episode,
    pageUrl: publicPageUrl(ctx, access.podcast, episode.id),
    audioUrl: enclosureUrl(ctx, access, episode, 'feed'),
    chaptersUrl: episode.chapters.length > 0 ? chaptersUrl(ctx, access, episode.id) : undefined,
    transcriptUrl: episode.transcriptId ? transcriptUrl(ctx, access, episode.id) : undefined,
  }));
}

/** Differs whenever the feed would: it holds the whole channel, whose `feedVersion` stands for the episodes. */
export const feedState = (ctx: Context, access: FeedAccess) => JSON.stringify(channelFor(ctx, access));

export const feedOf = async (ctx: Context, access: FeedAccess) =>
  renderFeed(channelFor(ctx, access), await itemsFor(ctx, access));

/** A published episode's chapters, in the JSON format of Podcasting 2.0. */
export async function chaptersDocument(ctx: Context, episodeId: string) {
  const { chapters } = await ctx.db
    .selectFrom('episodes')
    .select('chapters')
    .where('id', '=', episodeId)
    .executeTakeFirstOrThrow();
  return {
    version: '1.2.0',
    chapters: chapters.map(({ title, startMs, endMs }) => ({
      title,
      startTime: startMs / SECOND,
      endTime: endMs / SECOND,
    })),
  };
}
