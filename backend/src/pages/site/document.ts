import { hash } from 'node:crypto';
import html, { type HtmlSafeString } from 'escape-html-template-tag';
import { asset } from './files';
import { FONT_RULES } from './fonts';
import type { Words } from './language';
import { paletteRules, type Palette } from './palette';
import { scriptOf, trusted } from './parts';

const SCRIPT = asset('player.js');
export const SCRIPT_HASH = hash('sha256', SCRIPT, 'base64');

const COMMON_STYLES = FONT_RULES + asset('base.css') + asset('player.css');
const STYLES = { site: COMMON_STYLES + asset('site.css'), embed: COMMON_STYLES + asset('embed.css') };

interface Parts {
  kind: keyof typeof STYLES;
  words: Words;
  title: string;
  palette?: Palette;
  head: HtmlSafeString;
  body: HtmlSafeString;
}

/** The styles and the script are inside, so a page shows and plays after one request. */
export const renderDocument = ({ kind, words, title, palette, head, body }: Parts) =>
  html`<!doctype html>
    <html lang="${words.language}" ${scriptOf(words.episodes)}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${head} ${trusted(`<style>${paletteRules(palette)}${STYLES[kind]}</style><script>${SCRIPT}</script>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`
    .toString()
    // Neither needs escaping in text or a quoted attribute, and not every link-preview crawler decodes them.
    .replaceAll('&#x2F;', '/')
    .replaceAll('&#x3D;', '=');
