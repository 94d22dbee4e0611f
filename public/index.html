<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F9F5EE" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#12161C" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f9f5ee, #12161c);
      }
      #root {
        display: flex;
      }
      svg {
        flex-shrink: 0;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Bunting needs JavaScript. Please switch it on and reload.</noscript>
    <div id="root"></div>
    <script>
      // The first use of Intl is slow, so it is made while the bundle is still on its way.
      setTimeout(() => new Intl.DateTimeFormat([], { hour: 'numeric' }), 50);
    </script>
  </body>
</html>
