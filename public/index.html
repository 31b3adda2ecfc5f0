<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F8F2E4" />
    <title>رفيق المسلم</title>
    <script>
      // SQLite's files open in one tab only. The lock is asked for here, while the app's code loads.
      window.storageLock = new Promise((granted) => {
        navigator.locks.request('storage', () => new Promise(() => granted()));
      });
      // Wakes the browser's file system, which SQLite would otherwise wait for.
      navigator.storage?.getDirectory();
    </script>
    <style>
      html {
        background: #f8f2e4;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0f1211;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #96762f;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>يحتاج التطبيق إلى تفعيل JavaScript في المتصفح.</noscript>
    <div id="root"></div>
  </body>
</html>
