import { palettes, type Colors } from '@mynah/core/palettes';
import html, { type HtmlSafeString } from 'escape-html-template-tag';
import type { MailMessage } from '../integrations/mail';
import type { Reader } from './reader';

interface MailContent {
  subject: string;
  heading: string;
  lead: string;
  /** The one thing that the mail is for: a code to type or a link to follow. */
  focus: { code: string } | { label: string; url: string };
  /** An address to copy, shown in full. */
  address?: { label: string; url: string };
  footnote: string;
}

const FONT = 'font-family:Inter,-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif';

const PARTS = {
  page: (colors: Colors) => `background:${colors.card};color:${colors.text};`,
  card: (colors: Colors) => `background:${colors.page};border:1px solid ${colors.border};`,
  well: (colors: Colors) => `background:${colors.raised};`,
  code: (colors: Colors) => `background:${colors.raised};color:${colors.accent};`,
  button: (colors: Colors) => `background:${colors.accent};color:${colors.onAccent};`,
  brand: (colors: Colors) => `color:${colors.accent};`,
  quiet: (colors: Colors) => `color:${colors.secondary};`,
};

const DARK_RULES = Object.entries(PARTS)
  .map(([part, colorsOf]) => `.${part}{${colorsOf(palettes.dark).replaceAll(';', '!important;')}}`)
  .join('');

/** Inline and light, because many mail apps drop style sheets. Those that keep them also get the dark colours. */
const styled = (part: keyof typeof PARTS, style: string) =>
  html`class="${part}" style="${PARTS[part](palettes.light)}${style}"`;

const CODE = 'padding:20px 0;border-radius:14px;font-size:34px;font-weight:800;letter-spacing:8px;text-align:center';
const BUTTON = 'display:inline-block;padding:11px 22px;border-radius:10px;font-weight:700;text-decoration:none';

const focusHtml = (focus: MailContent['focus']): HtmlSafeString =>
  'code' in focus
    ? html`<div ${styled('code', CODE)}>${focus.code}</div>`
    : html`<a href="${focus.url}" ${styled('button', BUTTON)}>${focus.label}</a>`;

const addressHtml = ({ label, url }: NonNullable<MailContent['address']>) =>
  html`<p ${styled('quiet', 'margin:24px 0 6px;font-size:13px')}>${label}</p>
    <p ${styled('well', 'margin:0;padding:12px;border-radius:10px;font-size:13px;word-break:break-all')}>${url}</p>`;

const asText = (part: MailContent['focus']) => ('code' in part ? part.code : `${part.label}: ${part.url}`);

/** Every mail has this one shape, as text and as HTML. */
export const composeMail = (
  { to, locale }: Reader,
  { subject, heading, lead, focus, address, footnote }: MailContent,
): MailMessage => ({
  to,
  subject,
  text: [heading, lead, asText(focus), ...(address ? [asText(address)] : []), footnote].join('\n\n'),
  html: html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <meta name="color-scheme" content="light dark" />
        <title>${subject}</title>
        <style>
          ${`@media (prefers-color-scheme:dark){${DARK_RULES}}`}
        </style>
      </head>
      <body ${styled('page', `margin:0;padding:32px 16px;${FONT}`)}>
        <div style="max-width:440px;margin:0 auto;font-size:15px;line-height:1.55;word-wrap:break-word">
          <p ${styled('brand', 'margin:0 4px 12px;font-size:20px;font-weight:900;letter-spacing:-0.5px')}>Mynah</p>
          <div ${styled('card', 'padding:24px 20px;border-radius:20px')}>
            <h1 dir="auto" style="margin:0 0 8px;font-size:20px;font-weight:800;line-height:1.4">${heading}</h1>
            <p ${styled('quiet', 'margin:0 0 24px')}>${lead}</p>
            ${focusHtml(focus)} ${address ? addressHtml(address) : ''}
          </div>
          <p ${styled('quiet', 'margin:16px 4px 0;font-size:13px')}>${footnote}</p>
        </div>
      </body>
    </html>`.toString(),
});
