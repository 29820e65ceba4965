<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #eceae4;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      /* A list reuses its rows in any order, so Tab follows the reading-order that each one is given. */
      [data-list] > * > * {
        reading-flow: source-order;
      }
      /* Room for a field's label and its error. */
      input,
      textarea {
        scroll-margin: 32px 0;
      }
    </style>
  </head>
  <body>
    <noscript>Ronda needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
