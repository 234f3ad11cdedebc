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
    </style>
  </head>
  <body>
    <noscript>Athlete needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
