<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <script src="/theme.js"></script>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#ffffff, #081014);
        -webkit-font-smoothing: antialiased;
        text-wrap-style: pretty;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        outline-offset: 2px;
      }
      :focus-visible,
      input[type='range']:focus-visible + * {
        outline: 2px solid light-dark(#047857, #10b981);
      }
      input:focus-visible,
      textarea:focus-visible,
      [tabindex='-1']:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Mynah needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
