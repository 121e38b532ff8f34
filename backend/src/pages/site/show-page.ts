import type { Page } from '@mynah/core/api/common';
import html from 'escape-html-template-tag';
import { summaryOf } from '../../services/listening/summary';
import type { Site, SiteEpisode, SiteShow } from './content';
import { explicitBadge, renderSitePage, section } from './frame';
import { cover, ICONS, minutesOf, prose, publishedOn, wordsIn } from './parts';
import { nowPlaying, PLAY_OR_PAUSE, player, plays } from './player';

const languages = new Intl.DisplayNames('en', { type: 'language' });

const urlOf = ({ pageUrl }: SiteShow, page: number) => (page === 1 ? pageUrl : `${pageUrl}?page=${page}`);

/** A short description stands whole under the title. A long one starts there, and has a section below the episodes. */
const isLong = ({ description }: SiteShow) => summaryOf(description) !== description.replace(/\s+/g, ' ');

const heroOf = (show: SiteShow) =>
  html`${cover(show, 240)}
    <div class="words">
      <p class="label">${show.category} · ${languages.of(show.language)} ${explicitBadge(show)}</p>
      <h1 ${wordsIn(show, show.title)}>${show.title}</h1>
      ${show.author && html`<p class="byline" ${wordsIn(show, show.author)}>${show.author}</p>`}
    </div>
    ${show.description && prose(show, isLong(show) ? summaryOf(show.description) : show.description)} `;

function rowOf(show: SiteShow, episode: SiteEpisode) {
  const summary = summaryOf(episode.description || episode.showNotes);
  return html`<li>
    <div class="words">
      <p class="label">${publishedOn(episode)} · <span class="accent">${minutesOf(episode)}</span></p>
      <h3 ${wordsIn(show, episode.title)}><a href="${episode.pageUrl}">${episode.title}</a></h3>
      ${summary && html`<p class="summary" ${wordsIn(show, summary)}>${summary}</p>`}
    </div>
    <a class="disc" href="${episode.pageUrl}" aria-label="Play ${episode.title}" ${plays(episode)}>${PLAY_OR_PAUSE}</a>
  </li>`;
}

function pagerOf(show: SiteShow, page: number, nextPage: number | null) {
  if (page === 1 && !nextPage) return '';
  return html`<nav class="pager" aria-label="Pages">
    ${page > 1 ? html`<a class="button" rel="prev" href="${urlOf(show, page - 1)}">${ICONS.previous}Newer</a>` : ''}
    ${nextPage ? html`<a class="button" rel="next" href="${urlOf(show, nextPage)}">Older${ICONS.next}</a>` : ''}
  </nav>`;
}

function episodesOf(show: SiteShow, { items, nextPage }: Page<SiteEpisode>, page: number) {
  const [first] = items;
  if (!first) {
    return section('Episodes', html`<p class="none">No episodes yet. Follow the show to hear the first one.</p>`);
  }
  const list = html`<ol class="episodes">
      ${items.map((episode) => rowOf(show, episode))}
    </ol>
    ${pagerOf(show, page, nextPage)}`;
  return html`<div class="deck">${nowPlaying(show, first, items)}${player(show, first)}</div>
    ${section(show.episodeCount === 1 ? '1 episode' : `${show.episodeCount.toLocaleString('en')} episodes`, list)}`;
}

export function showPage(site: Site, episodes: Page<SiteEpisode>, page: number): string {
  const { show } = site;
  const about = isLong(show) ? section('About the show', prose(show, show.description)) : '';
  return renderSitePage(site, {
    title: show.title,
    description: show.description,
    url: urlOf(show, page),
    hero: heroOf(show),
    content: html`${episodesOf(show, episodes, page)}${about}`,
  });
}
