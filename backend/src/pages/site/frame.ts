/** What the show's page and an episode's page share. */
import { coverAt } from '@mynah/core/covers';
import html, { type HtmlSafeString } from 'escape-html-template-tag';
import { summaryOf } from '../../services/listening/summary';
import type { Site, SiteShow } from './content';
import { renderDocument } from './document';
import { ICONS, mark } from './parts';

const PREVIEW_SIDE = 640;
const LONG_TITLE = 36;

interface SitePage {
  title: string;
  description: string;
  url: string;
  hero: HtmlSafeString;
  content: HtmlSafeString;
}

export const section = (heading: string, content: HtmlSafeString) =>
  html`<section>
    <h2 class="label">${heading}</h2>
    ${content}
  </section>`;

export const explicitBadge = ({ explicit, words }: SiteShow) =>
  explicit ? html`<span class="badge">${words.explicit}</span>` : '';

function headOf(show: SiteShow, { title, description, url }: SitePage) {
  const summary = summaryOf(description) || show.words.listenTo(show.title);
  return html`<meta name="description" content="${summary}" />
    <link rel="canonical" href="${url}" />
    <link rel="alternate" type="application/rss+xml" title="${show.title}" href="${show.feedUrl}" />
    <link rel="icon" href="${coverAt(show.coverUrl, 160)}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${show.title}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${summary}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:image" content="${coverAt(show.coverUrl, PREVIEW_SIDE)}" />
    <meta property="og:image:width" content="${PREVIEW_SIDE}" />
    <meta property="og:image:height" content="${PREVIEW_SIDE}" />
    <meta name="twitter:card" content="summary" />`;
}

const place = (name: string, url: string, icon = ICONS.outside) =>
  html`<li>
    <a href="${url}" rel="nofollow ugc"><span>${name}</span>${icon}</a>
  </li>`;

const placesOf = ({ show, links }: Site) =>
  html`<ul class="places">
    ${links.map(({ name, url }) => place(name, url))}
    ${show.websiteUrl ? place(show.words.website, show.websiteUrl) : ''}
    ${place(show.words.feed, show.feedUrl, ICONS.feed)}
  </ul>`;

export const renderSitePage = (site: Site, page: SitePage) =>
  renderDocument({
    kind: 'site',
    words: site.show.words,
    title: page.title === site.show.title ? page.title : `${page.title} · ${site.show.title}`,
    head: headOf(site.show, page),
    body: html`<header class="bar">
        <div class="column">
          <a class="brand" href="/">${mark(28)}Mynah</a>
          <a class="button" href="${site.appUrl}">${site.show.words.openInApp}</a>
        </div>
      </header>
      <main>
        <div class="hero ${page.title.length > LONG_TITLE ? 'long' : ''}"><div class="column">${page.hero}</div></div>
        <div class="column panes">
          <div class="side">${section(site.show.words.listenOn, placesOf(site))}</div>
          <div class="content">${page.content}</div>
        </div>
      </main>
      <footer class="column"><a href="/">${site.show.words.hostedWith}</a></footer>`,
  });
