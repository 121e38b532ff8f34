import type { TranscriptLine } from '@mynah/core/api/transcripts';
import { formatClock } from '@mynah/core/clock';
import html from 'escape-html-template-tag';
import { SECOND } from '../../time';
import type { Site, SiteEpisode, SiteShow } from './content';
import { explicitBadge, renderSitePage, section } from './frame';
import { cover, ICONS, prose, publishedOn, roundedLength, wordsIn } from './parts';
import { player } from './player';

const heroOf = (show: SiteShow, episode: SiteEpisode) =>
  html`${cover(show, 160)}
    <div class="words of-episode">
      <p class="label">${publishedOn(show, episode)} · ${roundedLength(show, episode)} ${explicitBadge(show)}</p>
      <h1 ${wordsIn(show, episode.title)}>${episode.title}</h1>
      <p class="byline" ${wordsIn(show, show.title)}><a href="${show.pageUrl}">${show.title}</a></p>
    </div>`;

/** Plays from a moment. Without the script it opens the audio there. */
const moment = (show: SiteShow, { audioUrl }: SiteEpisode, atMs: number, text: string) =>
  html`<li>
    <a href="${audioUrl}#t=${atMs / SECOND}" rel="nofollow" data-at="${atMs / SECOND}">
      <span class="accent">${formatClock(atMs)}</span> <span ${wordsIn(show, text)}>${text}</span>
    </a>
  </li>`;

const chaptersOf = (show: SiteShow, episode: SiteEpisode) =>
  html`<ol class="moments">
    ${episode.chapters.map(({ startMs, title }) => moment(show, episode, startMs, title))}
  </ol>`;

const transcriptOf = (show: SiteShow, episode: SiteEpisode, lines: TranscriptLine[]) =>
  html`<ol class="moments transcript">
    ${lines.map(({ startMs, text }) => moment(show, episode, startMs, text))}
  </ol>`;

export function episodePage(site: Site, episode: SiteEpisode, transcript: TranscriptLine[]): string {
  const { show } = site;
  const { words } = show;
  const { description, showNotes, chapters } = episode;
  const sections = [
    description && section(words.aboutEpisode, prose(show, description)),
    chapters.length > 0 ? section(words.chapters, chaptersOf(show, episode)) : '',
    showNotes && section(words.showNotes, prose(show, showNotes)),
    transcript.length > 0 ? section(words.transcript, transcriptOf(show, episode, transcript)) : '',
  ];
  return renderSitePage(site, {
    title: episode.title,
    description: description || showNotes,
    url: episode.pageUrl,
    hero: heroOf(show, episode),
    content: html`<div class="deck">${player(show, episode)}</div>
      ${sections}
      <p><a class="button" href="${show.pageUrl}">${ICONS.previous}${words.allEpisodes}</a></p>`,
  });
}
