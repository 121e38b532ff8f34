/** The markup that `assets/player.js` brings to life. Without the script, the browser's own controls show. */
import { formatClock } from '@mynah/core/clock';
import { coverAt } from '@mynah/core/covers';
import html from 'escape-html-template-tag';
import { SECOND } from '../../time';
import type { SiteEpisode, SiteShow } from './content';
import { ICONS, wordsIn } from './parts';

export const PLAY_OR_PAUSE = html`${ICONS.play}${ICONS.pause}`;

export const lengthOf = ({ durationSec }: SiteEpisode) => formatClock(durationSec * SECOND);

/** The attributes of a link that, with the script, plays this episode where it is. */
export const plays = ({ audioUrl, title, pageUrl, durationSec }: SiteEpisode) =>
  html`data-audio="${audioUrl}" data-title="${title}" data-page="${pageUrl}" data-seconds="${durationSec}"`;

/** The title of the episode in the player, which follows as others are chosen. */
export const nowPlaying = (show: SiteShow, { title, pageUrl }: SiteEpisode, others: SiteEpisode[]) =>
  html`<a class="now" href="${pageUrl}" ${wordsIn(show, title + others.map((other) => other.title).join())}
    >${title}</a
  >`;

const scriptWords = ({ words: { play, pause, positionOf, speed } }: SiteShow) =>
  JSON.stringify({ play, pause, positionOf, speed });

/** `preload="none"` matters: plays are counted from the audio's requests. */
export const player = (show: SiteShow, episode: SiteEpisode) =>
  html`<div
    class="player"
    data-show="${show.title}"
    data-cover="${coverAt(show.coverUrl, 640)}"
    data-words="${scriptWords(show)}"
  >
    <audio controls preload="none" src="${episode.audioUrl}" title="${episode.title}"></audio>
    <div class="controls">
      <button class="disc toggle" aria-label="${show.words.play}">${PLAY_OR_PAUSE}</button>
      <div class="track">
        <input type="range" min="0" max="${episode.durationSec}" value="0" aria-label="${show.words.position}" />
        <span class="elapsed">0:00</span><span class="length">${lengthOf(episode)}</span>
      </div>
      <button class="skip back" data-skip="-15" aria-label="${show.words.back}">${ICONS.back}15</button>
      <button class="skip forward" data-skip="15" aria-label="${show.words.forward}">15${ICONS.forward}</button>
      <button class="speed" aria-label="${show.words.speed}: 1×">1×</button>
    </div>
    <p class="trouble" role="alert" hidden>${show.words.trouble}</p>
  </div>`;
