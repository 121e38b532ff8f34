import html from 'escape-html-template-tag';
import { renderDocument } from './document';
import { mark } from './parts';

/** The same for what is private, deleted or never was. It also fits an embedded player's frame. */
export const missingPage = () =>
  renderDocument({
    kind: 'site',
    title: 'Not available · Mynah',
    head: html`<meta name="robots" content="noindex" /><link rel="icon" href="/favicon.svg" />`,
    body: html`<main class="missing">
      ${mark(56)}
      <h1>This isn’t available</h1>
      <p>It may have been removed, or the link may be wrong.</p>
      <a class="button" href="/" target="_top">Explore Mynah</a>
    </main>`,
  });
