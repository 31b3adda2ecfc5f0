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
      // SQLite's files open in one tab only. The lock is taken here, while the app's code loads.
      window.storageLock = new Promise((granted, failed) => {
        const holdForever = () => new Promise(() => completeFilePool().then(granted, failed));
        navigator.locks.request('storage', holdForever).catch(failed);
      });

      // SQLite makes its six files once. A first visit cut short would leave it too few for good.
      async function completeFilePool() {
        const root = await navigator.storage.getDirectory();
        const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
        let count = 0;
        for await (const _name of pool.keys()) count += 1;
        for (; count > 0 && count < 6; count += 1) await pool.getFileHandle(crypto.randomUUID(), { create: true });
      }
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
