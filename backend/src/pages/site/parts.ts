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
  feed: iconNamed('rss'),
  outside: iconNamed('arrow-up-right'),
  previous: iconNamed('chevron-left'),
  next: iconNamed('chevron-right'),
};

export const mark = (size: number) => html`<span class="mark" aria-hidden="true">${trusted(markSvg({ size }))}</span>`;

/** The attributes of an element that holds a creator's words, which may be in any script. */
export const wordsIn = ({ language }: SiteShow, text: string) =>
  html`lang="${language}" dir="auto" ${hasIndianScript(text) ? 'data-indian' : ''}`;

export const prose = (show: SiteShow, text: string) =>
  html`<div class="prose" ${wordsIn(show, text)}>${trusted(textToHtml(text, { rel: 'nofollow ugc' }))}</div>`;

export const cover = ({ coverUrl }: SiteShow, side: number) =>
  html`<img class="cover" src="${coverAt(coverUrl, side * 2)}" width="${side}" height="${side}" alt="" />`;

const days = new Intl.DateTimeFormat('en', { dateStyle: 'medium', timeZone: 'UTC' });

export const publishedOn = ({ publishedAt }: SiteEpisode) =>
  html`<time datetime="${publishedAt!.toISOString()}">${days.format(publishedAt!)}</time>`;

/** Beside a date, a length such as 1:30 would read as the time of day. */
export const minutesOf = ({ durationSec }: SiteEpisode) => `${Math.max(1, Math.round(durationSec / 60))} min`;
