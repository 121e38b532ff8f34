import html from 'escape-html-template-tag';
import { renderDocument } from './document';
import type { Words } from './language';
import { mark, wordsIn } from './parts';

/** The same for what is private, deleted or never was. It also fits an embedded player's frame. */
export const missingPage = (words: Words) =>
  renderDocument({
    kind: 'site',
    words,
    title: `${words.missing} · Mynah`,
    head: html`<meta name="robots" content="noindex" /><link rel="icon" href="/favicon.svg" />`,
    body: html`<main class="missing">
      ${mark(56)}
      <h1 ${wordsIn(words, words.missing)}>${words.missing}</h1>
      <p>${words.missingHint}</p>
      <a class="button" href="/" target="_top">${words.explore}</a>
    </main>`,
  });
