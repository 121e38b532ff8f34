/** Addresses hold ids and never a title, so they are ASCII and a renamed show keeps them. */
import { hash } from 'node:crypto';
import type { Context } from '../../context';
import type { EpisodeRow, PodcastRow } from '../../db/tables/podcasts';
import { nextExpiry } from '../media/media-addresses';
import { makePass } from '../passes';

/** Whom an address is for. Those of a private show work only for as long as the holder has access. */
export interface Audience {
  podcast: Pick<PodcastRow, 'id' | 'title' | 'visibility' | 'coverId'>;
  /** A user, or an invited listener's invitation. Null when nobody is signed in. */
  holderId: string | null;
}

/** Where a listener got an episode's address: a feed in an outside app, our own app, the microsite or the embed. */
export const OUTLETS = ['feed', 'app', 'site', 'embed'] as const;
export type Outlet = (typeof OUTLETS)[number];

export const feedSubject = (podcastId: string) => `feed ${podcastId}`;

const passFor = (ctx: Context, { podcast, holderId }: Audience, subject: string, expires?: number) =>
  podcast.visibility === 'private' && holderId ? makePass(ctx, subject, holderId, expires) : undefined;

const withToken = (address: string, token?: string) => (token ? `${address}?token=${token}` : address);

export const feedUrl = (ctx: Context, podcastId: string, token?: string) =>
  withToken(`${ctx.settings.publicUrl}/feeds/${podcastId}.xml`, token);

/** The feed for someone who works on the show. Only the owner gets the token that cannot be taken back. */
export function ownFeedUrl(ctx: Context, audience: Audience & { podcast: PodcastRow }): string {
  const { id, ownerId, feedToken } = audience.podcast;
  const pass = passFor(ctx, audience, feedSubject(id));
  return feedUrl(ctx, id, pass && audience.holderId === ownerId ? feedToken : pass);
}

export const WATERMARK_SUFFIX = '-mynah';

/** Changes when the cover does. It goes in the address, since directories fetch a cover again only from a new one. */
export const coverVersion = ({ coverId, title }: Audience['podcast'], watermarked: boolean) =>
  hash('sha256', coverId ?? title).slice(0, 8) + (watermarked ? WATERMARK_SUFFIX : '');

export function coverUrl(ctx: Context, audience: Audience, { watermarked = false } = {}): string {
  const { podcast } = audience;
  const name = `${coverVersion(podcast, watermarked)}.jpg`;
  return withToken(`${ctx.settings.publicUrl}/covers/${podcast.id}/${name}`, passFor(ctx, audience, podcast.id));
}

/** The show's screen in the web app. */
export const showPageUrl = (ctx: Context, id: string) => `${ctx.settings.publicUrl}/show/${id}`;

export const episodePageUrl = (ctx: Context, id: string) => `${ctx.settings.publicUrl}/episode/${id}`;

const showOrEpisode = (id: string, episodeId?: string) => (episodeId ? `${id}/episodes/${episodeId}` : id);

export const micrositeUrl = (ctx: Context, id: string, episodeId?: string) =>
  `${ctx.settings.publicUrl}/shows/${showOrEpisode(id, episodeId)}`;

export const embedUrl = (ctx: Context, id: string, episodeId?: string) =>
  `${ctx.settings.publicUrl}/embed/${showOrEpisode(id, episodeId)}`;

/** Where to send people for a show or one of its episodes: the microsite if it has one, or else the app. */
export function publicPageUrl(
  ctx: Context,
  { id, visibility, micrositeEnabled }: Pick<PodcastRow, 'id' | 'visibility' | 'micrositeEnabled'>,
  episodeId?: string,
): string {
  if (visibility === 'public' && micrositeEnabled) return micrositeUrl(ctx, id, episodeId);
  return episodeId ? episodePageUrl(ctx, episodeId) : showPageUrl(ctx, id);
}

/** A published episode's audio. The pass is in the path, because podcast apps want an address that ends in .mp3. */
export function enclosureUrl(
  ctx: Context,
  audience: Audience,
  { id, audioId }: Pick<EpisodeRow, 'id' | 'audioId'>,
  outlet: Outlet,
): string {
  const pass = passFor(ctx, audience, id, outlet === 'feed' ? undefined : nextExpiry(ctx)) ?? 'public';
  return `${ctx.settings.publicUrl}/enclosures/${id}/${outlet}/${pass}/${audioId}.mp3`;
}

export const chaptersUrl = (ctx: Context, audience: Audience, episodeId: string) =>
  withToken(`${ctx.settings.publicUrl}/chapters/${episodeId}.json`, passFor(ctx, audience, episodeId));

export const transcriptUrl = (ctx: Context, audience: Audience, episodeId: string) =>
  withToken(`${ctx.settings.publicUrl}/transcripts/${episodeId}.vtt`, passFor(ctx, audience, episodeId));
