import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import html from 'escape-html-template-tag';
import type { Inbox, ReceivedMail } from './smtp';

const SHOWN = 50;

const card = ({ to, subject, code, html: body, receivedAt }: ReceivedMail) =>
  html`<details>
    <summary>
      <span><b>${subject}</b><small>To ${to} at ${receivedAt.toLocaleTimeString()}</small></span>
      ${code ? html`<code>${code}</code>` : ''}
    </summary>
    <iframe
      title="${subject}"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${body}<base target=_blank>"
    ></iframe>
  </details>`;

const page = (mails: ReceivedMail[]) =>
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <title>Mynah inbox</title>
      <style>
        body {
          max-width: 640px;
          margin: 0 auto;
          padding: 32px 16px;
          background: #081014;
          color: #f3fbfa;
          font:
            15px/1.5 Inter,
            system-ui,
            sans-serif;
        }
        h1 {
          margin: 0;
          font-size: 24px;
          font-weight: 900;
        }
        p,
        small {
          display: block;
          margin: 0;
          color: #a2b4b8;
        }
        header {
          margin-bottom: 24px;
        }
        details,
        main > p {
          margin-bottom: 12px;
          border: 1px solid #1d2b32;
          border-radius: 14px;
          background: #0d171c;
          overflow: hidden;
        }
        summary,
        main > p {
          display: flex;
          gap: 16px;
          align-items: center;
          justify-content: space-between;
          padding: 16px;
        }
        summary {
          cursor: pointer;
        }
        code {
          color: #10b981;
          font: inherit;
          font-size: 24px;
          font-weight: 800;
          letter-spacing: 2px;
          user-select: all;
        }
        iframe {
          display: block;
          width: 100%;
          height: 440px;
          border: 0;
        }
      </style>
      <header>
        <h1>Inbox</h1>
        <p>Mail from Mynah on this machine lands here, and goes nowhere else.</p>
      </header>
      <main data-count="${mails.length}">
        ${mails.length > 0 ? mails.slice(0, SHOWN).map(card) : html`<p>Nothing yet. Sign in with any email address.</p>`}
      </main>
      <script>
        setInterval(async () => {
          const count = await (await fetch('/count')).text();
          if (count !== document.querySelector('main').dataset.count) location.reload();
        }, 1000);
      </script>
    </html>`;

/** A page that shows the inbox's mail as it arrives. */
export async function serveInboxPage({ mails }: Inbox, port: number): Promise<Server> {
  const server = createServer((request, response) => {
    response.setHeader('content-type', 'text/html; charset=utf-8');
    response.end(String(request.url === '/count' ? mails.length : page(mails)));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
