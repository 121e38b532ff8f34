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

function focusHtml(focus: MailContent['focus']): HtmlSafeString {
  return 'code' in focus
    ? html`<div
        style="padding:20px 0;border:1px solid #a7f3d0;border-radius:14px;background:#ecfdf5;color:#065f46;
          font-size:34px;font-weight:800;letter-spacing:8px;text-align:center"
      >
        ${focus.code}
      </div>`
    : html`<a
        href="${focus.url}"
        style="display:inline-block;padding:13px 22px;border-radius:10px;background:#047857;color:#ffffff;
          font-size:15px;font-weight:700;text-decoration:none"
        >${focus.label}</a
      >`;
}

const addressHtml = ({ label, url }: NonNullable<MailContent['address']>) =>
  html`<p style="margin:24px 0 6px;color:#52525b;font-size:13px">${label}</p>
    <p style="margin:0;padding:12px;border-radius:10px;background:#f8f8f9;font-size:13px;word-break:break-all">
      ${url}
    </p>`;

const asText = (part: MailContent['focus']) => ('code' in part ? part.code : `${part.label}: ${part.url}`);

/** Every mail has this one shape, as text and as HTML. Styles are inline because mail apps drop style sheets. */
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
        <title>${subject}</title>
      </head>
      <body style="margin:0;padding:32px 16px;background:#f8f8f9;color:#18181b;${FONT}">
        <div style="max-width:440px;margin:0 auto">
          <p style="margin:0 4px 16px;color:#047857;font-size:20px;font-weight:900;letter-spacing:-0.5px">Mynah</p>
          <div style="padding:28px 24px;border:1px solid #e4e4e7;border-radius:20px;background:#ffffff">
            <h1 style="margin:0 0 8px;font-size:22px;font-weight:800">${heading}</h1>
            <p style="margin:0 0 24px;color:#52525b;font-size:15px;line-height:22px">${lead}</p>
            ${focusHtml(focus)} ${address ? addressHtml(address) : ''}
          </div>
          <p style="margin:16px 4px 0;color:#67676f;font-size:13px;line-height:19px">${footnote}</p>
        </div>
      </body>
    </html>`.toString(),
});
