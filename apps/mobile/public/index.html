<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#1264a3" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <script>
      // An update can replace the app's script while this page loads. Each script gets one reload.
      addEventListener(
        "error",
        ({ target }) => {
          if (!target.defer || sessionStorage.getItem(target.src)) return;
          sessionStorage.setItem(target.src, "reloaded");
          location.reload();
        },
        true,
      );
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#e5e7eb, #0d0f12);
      }
      /* In a wide window the app keeps a phone's width. */
      #root {
        display: flex;
        max-width: 430px;
        margin: auto;
        overflow: clip;
        background: light-dark(#ffffff, #1a1d21);
        box-shadow: 0 0 0 1px light-dark(#d1d5db, #374151);
      }
      #loading {
        margin: auto;
        padding: 24px;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      /* Focusing a field in a sheet that is still rising must not scroll the sheet's frame. */
      [role="dialog"] > div {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"><p id="loading" role="status">Loading…</p></div>
  </body>
</html>
