import type { Context } from '../context';
import { coverVersion } from '../covers/draw';
import type { PodcastRow } from '../db/tables/podcasts';

type Addressed = Pick<PodcastRow, 'id' | 'title' | 'visibility' | 'feedToken'>;

const tokenQuery = ({ visibility, feedToken }: Addressed) => (visibility === 'private' ? `?token=${feedToken}` : '');

// Addresses hold the id and never the title, so a renamed show keeps them.
export const publicFeedUrl = (ctx: Context, id: string) => `${ctx.settings.publicUrl}/feeds/${id}.xml`;

export const feedUrl = (ctx: Context, podcast: Addressed) => publicFeedUrl(ctx, podcast.id) + tokenQuery(podcast);

export const coverUrl = (ctx: Context, podcast: Addressed) =>
  `${ctx.settings.publicUrl}/covers/${podcast.id}/${coverVersion(podcast)}.jpg${tokenQuery(podcast)}`;

export const showPageUrl = (ctx: Context, id: string) => `${ctx.settings.publicUrl}/shows/${id}`;
