import type { EpisodeRow, PodcastRow } from '../db/tables/podcasts';
import { fitDescription, textToHtml, withTrackingPrefix } from './feed-text';
import { renderXml } from './xml';

export interface Channel {
  podcast: PodcastRow;
  author: string;
  ownerEmail?: string;
  feedUrl: string;
  pageUrl: string;
  coverUrl: string;
}

export interface Item {
  episode: EpisodeRow;
  pageUrl: string;
  audioUrl: string;
  chaptersUrl?: string;
  transcriptUrl?: string;
}

function itemOf({ explicit, trackingPrefix }: PodcastRow, item: Item) {
  const { episode, pageUrl, audioUrl, chaptersUrl, transcriptUrl } = item;
  const text = [episode.description, episode.showNotes].filter(Boolean).join('\n\n') || episode.title;
  return {
    title: episode.title,
    link: pageUrl,
    guid: { '@isPermaLink': 'false', '#text': episode.id },
    pubDate: episode.publishedAt!.toUTCString(),
    description: fitDescription(episode.description || text),
    'content:encoded': textToHtml(text),
    enclosure: {
      '@url': withTrackingPrefix(trackingPrefix, audioUrl),
      '@length': episode.audioBytes,
      '@type': 'audio/mpeg',
    },
    'itunes:duration': episode.durationSec,
    'itunes:explicit': explicit,
    'itunes:episodeType': 'full',
    ...(chaptersUrl && { 'podcast:chapters': { '@url': chaptersUrl, '@type': 'application/json+chapters' } }),
    ...(transcriptUrl && { 'podcast:transcript': { '@url': transcriptUrl, '@type': 'text/vtt', '@rel': 'captions' } }),
  };
}

function channelOf({ podcast, author, ownerEmail, feedUrl, pageUrl, coverUrl }: Channel, items: Item[]) {
  const text = podcast.description || podcast.title;
  const changes = [podcast, ...items.map(({ episode }) => episode)].map(({ updatedAt }) => updatedAt.getTime());
  return {
    'atom:link': { '@href': feedUrl, '@rel': 'self', '@type': 'application/rss+xml' },
    title: podcast.title,
    description: fitDescription(text),
    'content:encoded': textToHtml(text),
    link: pageUrl,
    language: podcast.language,
    generator: 'Mynah',
    lastBuildDate: new Date(Math.max(...changes)).toUTCString(),
    image: { url: coverUrl, title: podcast.title, link: pageUrl },
    'itunes:author': author,
    'itunes:category': { '@text': podcast.category },
    'itunes:explicit': podcast.explicit,
    'itunes:image': { '@href': coverUrl },
    'itunes:type': 'episodic',
    ...(ownerEmail && { 'itunes:owner': { 'itunes:name': author, 'itunes:email': ownerEmail } }),
    ...(podcast.visibility === 'private' && { 'itunes:block': 'Yes', 'podcast:block': 'yes' }),
    // Another host mails the owner before it imports a show, so the one switch opens both.
    'podcast:locked': ownerEmail ? 'no' : 'yes',
    'podcast:guid': podcast.feedGuid,
    item: items.map((item) => itemOf(podcast, item)),
  };
}

/** RSS 2.0 as the Podcast Standards Project's PSP-1 asks for it. */
export function renderFeed(channel: Channel, items: Item[]): string {
  return renderXml({
    rss: {
      '@version': '2.0',
      '@xmlns:atom': 'http://www.w3.org/2005/Atom',
      '@xmlns:content': 'http://purl.org/rss/1.0/modules/content/',
      '@xmlns:itunes': 'http://www.itunes.com/dtds/podcast-1.0.dtd',
      '@xmlns:podcast': 'https://podcastindex.org/namespace/1.0',
      channel: channelOf(channel, items),
    },
  });
}
