<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0D1117" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <title>Weight Loss Coaching</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0d1117;
        color: #fff;
        /* Each weight is a font of its own, which the browser must not thicken again. */
        font-synthesis: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #868e9688 transparent;
      }
      /* Drawn inside, so that a card cannot clip it, and in two tones, so that it shows on any ground. */
      [tabindex='0']:focus-visible:not(input, textarea) {
        outline: 2px solid #fff;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #0d1117;
      }
      h1:focus {
        outline: none;
      }
      div:has(> input[type='date']:focus-within) {
        outline: 2px solid #c47f0e;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Weight Loss Coaching needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
