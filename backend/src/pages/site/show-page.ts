import type { Page } from '@mynah/core/api/common';
import html from 'escape-html-template-tag';
import { summaryOf } from '../../services/listening/summary';
import type { Site, SiteEpisode, SiteShow } from './content';
import { explicitBadge, renderSitePage, section } from './frame';
import { cover, ICONS, prose, publishedOn, roundedLength, wordsIn } from './parts';
import { nowPlaying, PLAY_OR_PAUSE, player, plays } from './player';

const urlOf = ({ pageUrl }: SiteShow, page: number) => (page === 1 ? pageUrl : `${pageUrl}?page=${page}`);

/** A short description stands whole under the title. A long one starts there, and has a section below the episodes. */
const isLong = ({ description }: SiteShow) => summaryOf(description) !== description.replace(/\s+/g, ' ');

const summary = (show: SiteShow, text: string) =>
  html`<p class="summary" ${wordsIn(show, text)}>${summaryOf(text)}</p>`;

const heroOf = (show: SiteShow) =>
  html`${cover(show, 240)}
    <div class="words">
      <p class="label">
        ${show.words.category(show.category)} · ${show.words.languages.of(show.language)} ${explicitBadge(show)}
      </p>
      <h1 ${wordsIn(show, show.title)}>${show.title}</h1>
      ${show.author && html`<p class="byline" ${wordsIn(show, show.author)}>${show.author}</p>`}
    </div>
    ${show.description && (isLong(show) ? summary : prose)(show, show.description)}`;

function rowOf(show: SiteShow, episode: SiteEpisode) {
  const about = episode.description || episode.showNotes;
  return html`<li>
    <div class="words">
      <p class="label">${publishedOn(show, episode)} · <span class="accent">${roundedLength(show, episode)}</span></p>
      <h3 ${wordsIn(show, episode.title)}><a href="${episode.pageUrl}">${episode.title}</a></h3>
      ${about && summary(show, about)}
    </div>
    <a class="disc" href="${episode.pageUrl}" aria-label="${show.words.play} ${episode.title}" ${plays(episode)}
      >${PLAY_OR_PAUSE}</a
    >
  </li>`;
}

function pagerOf(show: SiteShow, page: number, nextPage: number | null) {
  if (page === 1 && !nextPage) return '';
  const { pages, newer, older } = show.words;
  return html`<nav class="pager" aria-label="${pages}">
    ${page > 1 ? html`<a class="button" rel="prev" href="${urlOf(show, page - 1)}">${ICONS.previous}${newer}</a>` : ''}
    ${nextPage ? html`<a class="button" rel="next" href="${urlOf(show, nextPage)}">${older}${ICONS.next}</a>` : ''}
  </nav>`;
}

const noEpisodes = ({ words }: SiteShow) =>
  html`<div class="none">
    <span class="disc">${ICONS.microphone}</span>
    <strong>${words.noEpisodes}</strong>
    <p>${words.subscribeHint}</p>
  </div>`;

function episodesOf(show: SiteShow, { items, nextPage }: Page<SiteEpisode>, page: number) {
  const { words } = show;
  const [first] = items;
  if (!first) return section(words.episodes, noEpisodes(show));
  const list = html`<ol class="episodes">
      ${items.map((episode) => rowOf(show, episode))}
    </ol>
    ${pagerOf(show, page, nextPage)}`;
  return html`<div class="deck">${nowPlaying(show, first, items)}${player(show, first)}</div>
    ${section(words.episodeCount(words.numbers.format(show.episodeCount)), list)}`;
}

export function showPage(site: Site, episodes: Page<SiteEpisode>, page: number): string {
  const { show } = site;
  const about = isLong(show) ? section(show.words.aboutShow, prose(show, show.description)) : '';
  return renderSitePage(site, {
    title: show.title,
    description: show.description,
    url: urlOf(show, page),
    hero: heroOf(show),
    content: html`${episodesOf(show, episodes, page)}${about}`,
  });
}
