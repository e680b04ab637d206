<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <!-- What must hold before the app starts, or cannot be said in its styles. The colours are the theme's. -->
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #130827;
        color-scheme: dark;
      }
      #root {
        display: flex;
        flex: 1;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #3a2f50 transparent;
      }
      :where(:focus-visible) {
        outline: 2px solid #e9c349;
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Astrology Guidance needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
