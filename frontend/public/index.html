<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141213" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icons/maskable-512.png" />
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
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 16px;
        padding: 16px;
        font-family: system-ui, sans-serif;
        background: #ffffff;
        color: #211f1e;
      }
      @media (prefers-color-scheme: dark) {
        #splash {
          background: #141213;
          color: #f5f2f2;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <img src="/app/icons/icon-192.png" width="96" height="96" alt="Dayfarer is opening" />
      <noscript>Dayfarer needs JavaScript. Turn it on, then reload this page.</noscript>
    </div>
  </body>
</html>
