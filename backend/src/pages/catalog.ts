import { renderXml } from './xml';

interface Entry {
  title: string;
  language: string;
  category: string;
  feedUrl: string;
  pageUrl: string;
}

export interface Catalog {
  title: string;
  shows: Entry[];
}

const outlineOf = ({ title, language, category, feedUrl, pageUrl }: Entry) => ({
  '@type': 'rss',
  '@text': title,
  '@title': title,
  '@xmlUrl': feedUrl,
  '@htmlUrl': pageUrl,
  '@language': language,
  '@category': `/${category}`,
});

/** An OPML 2.0 subscription list. The format allows no empty body, so with no shows it holds one plain line. */
export function renderCatalog({ title, shows }: Catalog): string {
  const outline = shows.length > 0 ? shows.map(outlineOf) : { '@text': 'No shows yet' };
  return renderXml({ opml: { '@version': '2.0', head: { title }, body: { outline } } });
}
