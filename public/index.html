<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black-translucent" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      #loading {
        margin: auto;
        padding: 1rem;
        font: 1.125rem sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root"><p id="loading" role="status">Loading Pipe Fitting Reference…</p></div>
    <noscript
      ><style>
        #loading {
          display: none;
        }
        #root {
          height: auto;
        }</style
      >This app needs JavaScript.</noscript
    >
    <script>
      addEventListener(
        'error',
        ({ target }) => {
          const notice = document.getElementById('loading');
          if (notice && target.tagName === 'SCRIPT')
            notice.textContent = "Couldn't load the app. Check the signal, then reload.";
        },
        true,
      );
    </script>
  </body>
</html>
