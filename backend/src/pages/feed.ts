import XMLBuilder from 'fast-xml-builder';
import type { PodcastRow } from '../db/tables/podcasts';

interface Channel {
  podcast: PodcastRow;
  author: string;
  feedUrl: string;
  pageUrl: string;
  coverUrl: string;
}

const xml = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressBooleanAttributes: false,
  suppressEmptyNode: true,
});

/** RSS 2.0 as the Podcast Standards Project's PSP-1 asks for it. */
export const renderFeed = ({ podcast, author, feedUrl, pageUrl, coverUrl }: Channel): string =>
  xml.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    rss: {
      '@version': '2.0',
      '@xmlns:atom': 'http://www.w3.org/2005/Atom',
      '@xmlns:itunes': 'http://www.itunes.com/dtds/podcast-1.0.dtd',
      '@xmlns:podcast': 'https://podcastindex.org/namespace/1.0',
      channel: {
        'atom:link': { '@href': feedUrl, '@rel': 'self', '@type': 'application/rss+xml' },
        title: podcast.title,
        description: podcast.description || podcast.title,
        link: pageUrl,
        language: podcast.language,
        generator: 'Mynah',
        lastBuildDate: podcast.updatedAt.toUTCString(),
        'itunes:author': author,
        'itunes:category': { '@text': podcast.category },
        'itunes:explicit': podcast.explicit,
        'itunes:image': { '@href': coverUrl },
        ...(podcast.visibility === 'private' && { 'itunes:block': 'Yes' }),
        'podcast:locked': 'yes',
        'podcast:guid': podcast.feedGuid,
      },
    },
  });
