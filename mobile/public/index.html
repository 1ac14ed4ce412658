<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Voice calls with people who suit your personality type." />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Voice Match</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Drawn inside the control, where no scrolling parent can clip it. */
      [tabindex]:focus-visible,
      a:focus-visible {
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Voice Match needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
