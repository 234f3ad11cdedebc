<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Athlete</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #020617;
        color-scheme: dark;
      }
      /* In a wide window the app is a phone-width column. */
      #root {
        display: flex;
        max-width: 520px;
        margin: 0 auto;
        background: #0f172a;
      }
      /* Covered screens and tabs keep their layout, as on a phone, so a list keeps its place. */
      #root [aria-hidden='true'][style*='display: none'],
      #root [style*='z-index: -1'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Athlete needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
