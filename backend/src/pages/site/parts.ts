import { coverAt } from '@mynah/core/covers';
import { markSvg } from '@mynah/core/mark';
import { hasIndianScript } from '@mynah/core/scripts';
import html from 'escape-html-template-tag';
import { textToHtml } from '../feed-text';
import type { SiteEpisode, SiteShow } from './content';
import { packagedText } from './files';

/** Markup of our own, which goes into a page unescaped. */
export const trusted = (markup: string) => html(Object.assign([markup], { raw: [markup] }));

const iconNamed = (name: string) =>
  trusted(
    packagedText(`lucide-static/icons/${name}.svg`)
      .replace(/^.*?<svg/s, '<svg aria-hidden="true"')
      .replace(/\s+/g, ' '),
  );

export const ICONS = {
  play: iconNamed('play'),
  pause: iconNamed('pause'),
  back: iconNamed('rotate-ccw'),
  forward: iconNamed('rotate-cw'),
  microphone: iconNamed('mic'),
  feed: iconNamed('rss'),
  outside: iconNamed('arrow-up-right'),
  previous: iconNamed('chevron-left'),
  next: iconNamed('chevron-right'),
};

export const mark = (size: number) => html`<span class="mark" aria-hidden="true">${trusted(markSvg({ size }))}</span>`;

export const scriptOf = (text: string) => (hasIndianScript(text) ? 'data-indian' : '');

/** The attributes of an element that holds a creator's words, which may be in any script. */
export const wordsIn = ({ language }: { language: string }, text: string) =>
  html`lang="${language}" dir="auto" ${scriptOf(text)}`;

export const prose = (show: SiteShow, text: string) =>
  html`<div class="prose" ${wordsIn(show, text)}>${trusted(textToHtml(text, { rel: 'nofollow ugc' }))}</div>`;

export const cover = ({ coverUrl }: SiteShow, side: number) =>
  html`<img class="cover" src="${coverAt(coverUrl, side * 2)}" width="${side}" height="${side}" alt="" />`;

export const publishedOn = ({ words }: SiteShow, { publishedAt }: SiteEpisode) =>
  html`<time datetime="${publishedAt!.toISOString()}">${words.days.format(publishedAt!)}</time>`;

/** Beside a date, a length such as 1:30 would read as the time of day. */
export function roundedLength({ words }: SiteShow, { durationSec }: SiteEpisode): string {
  const all = Math.max(1, Math.round(durationSec / 60));
  const [hours, minutes] = [Math.floor(all / 60), all % 60];
  return [...(hours ? [hours, words.hours] : []), ...(minutes ? [minutes, words.minutes] : [])].join('\u00a0');
}
