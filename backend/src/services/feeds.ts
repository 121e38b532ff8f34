import type { Context } from '../context';
import { renderFeed } from '../pages/feed';
import type { FeedAccess } from './open-access';
import { coverUrl, feedUrl, showPageUrl } from './podcast-addresses';

export function feedOf(ctx: Context, access: FeedAccess): string {
  const { podcast, owner, token } = access;
  return renderFeed({
    podcast,
    author: owner.displayName || podcast.title,
    feedUrl: feedUrl(ctx, podcast.id, token),
    pageUrl: showPageUrl(ctx, podcast.id),
    coverUrl: coverUrl(ctx, access),
  });
}
