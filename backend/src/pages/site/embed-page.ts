import html from 'escape-html-template-tag';
import type { SiteEpisode, SiteShow } from './content';
import { renderDocument } from './document';
import type { Palette } from './palette';
import { cover, mark, wordsIn } from './parts';
import { lengthOf, nowPlaying, PLAY_OR_PAUSE, player, plays } from './player';

const rowOf = (show: SiteShow, episode: SiteEpisode) =>
  html`<li>
    <a href="${episode.embedUrl}" target="_self" aria-label="${show.words.play} ${episode.title}" ${plays(episode)}>
      ${PLAY_OR_PAUSE}
      <span class="title" ${wordsIn(show, episode.title)}>${episode.title}</span>
      <span class="time">${lengthOf(episode)}</span>
    </a>
  </li>`;

const listOf = (show: SiteShow, episodes: SiteEpisode[]) =>
  html`<ol class="latest" aria-label="${show.words.latestEpisodes}">
    ${episodes.map((episode) => rowOf(show, episode))}
  </ol>`;

/** A player that fills the frame it is given. `episode` is missing while the show has none. */
export const embedPage = (show: SiteShow, episode: SiteEpisode | undefined, latest: SiteEpisode[], palette?: Palette) =>
  renderDocument({
    kind: 'embed',
    words: show.words,
    title: show.title,
    palette,
    head: html`<meta name="robots" content="noindex" /><base target="_blank" />`,
    body: html`<main>
      <div class="top">
        ${cover(show, 128)}
        <div class="words">
          <h1 class="label" ${wordsIn(show, show.title)}>${show.title}</h1>
          ${episode ? nowPlaying(show, episode, latest) : html`<p class="now">${show.words.noEpisodes}</p>`}
        </div>
        <a class="home" href="${show.pageUrl}" aria-label="${show.words.onMynah(show.title)}">${mark(22)}</a>
        ${episode ? player(show, episode) : ''}
      </div>
      ${latest.length > 0 ? listOf(show, latest) : ''}
    </main>`,
  });
