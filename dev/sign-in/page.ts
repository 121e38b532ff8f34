import html from 'escape-html-template-tag';
import { SAMPLE_CREATOR } from '../samples/accounts';

export const PROVIDER_NAME = 'Local ID';

export const SIGN_IN_PAGE = String(
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <meta name="color-scheme" content="light dark" />
      <link rel="icon" href="data:," />
      <title>${PROVIDER_NAME}</title>
      <style>
        form {
          display: grid;
          gap: 12px;
          max-width: 320px;
          margin: 64px auto;
          font:
            15px/1.5 system-ui,
            sans-serif;
        }
        h1,
        p {
          margin: 0;
        }
        input,
        button {
          padding: 10px 12px;
          border: 1px solid GrayText;
          border-radius: 8px;
          font: inherit;
        }
        button:first-of-type {
          border-color: #3949ab;
          background: #3949ab;
          color: white;
        }
      </style>
      <form method="post">
        <h1>${PROVIDER_NAME}</h1>
        <p>An OpenID Connect provider on this machine. It believes whatever email you give it.</p>
        <input name="email" type="email" aria-label="Email" value="${SAMPLE_CREATOR}" required />
        <button>Continue to Mynah</button>
        <button name="cancel" formnovalidate>Cancel</button>
      </form>
    </html>`,
);
