<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0f172a" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" href="/app/favicon.svg" type="image/svg+xml" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0f172a;
      }
      #root {
        display: flex;
      }
      #root .maplibregl-ctrl-attrib,
      #root .maplibregl-ctrl-attrib a {
        background: var(--credit-ground);
        color: var(--credit-ink);
        font:
          11px/24px Inter_400Regular,
          sans-serif;
        border-top-left-radius: 10px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
