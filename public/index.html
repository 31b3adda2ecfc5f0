<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- The address holds the ayah being read, which no server needs to know. -->
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" content="#F8F2E4" />
    <title>رفيق المسلم</title>
    <script>
      // SQLite's files open in one tab only. The lock is taken here, while the app's code loads.
      window.storageLock = new Promise((granted, failed) => {
        const holdForever = () => new Promise(() => prepareFilePool().then(granted, failed));
        navigator.locks.request('storage', holdForever).catch(failed);
      });

      async function prepareFilePool() {
        const root = await navigator.storage.getDirectory();
        const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
        // SQLite makes its six files once. A first visit cut short would leave it too few for good.
        let count = 0;
        for await (const _name of pool.keys()) count += 1;
        for (; count > 0 && count < 6; count += 1) await pool.getFileHandle(crypto.randomUUID(), { create: true });
        // After a reload, the last page's SQLite can outlive its lock, and a start that meets it fails for good.
        if (sessionStorage.wasOpen) await inWorker(untilFilesAreFree);
        sessionStorage.wasOpen = true;
      }

      async function untilFilesAreFree() {
        const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        for await (const file of pool.values()) {
          for (let tries = 0; tries < 200; tries += 1) {
            const handle = await file.createSyncAccessHandle().catch(() => new Promise((next) => setTimeout(next, 25)));
            handle?.close();
            if (handle) break;
          }
        }
      }

      function inWorker(task) {
        const code = new Blob([`(${task})().finally(() => { postMessage('done'); close(); })`]);
        return new Promise((done) => (new Worker(URL.createObjectURL(code)).onmessage = done));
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
      /* A covered screen is not painted or reached by the keyboard, but keeps its layout for the way back. */
      [aria-hidden='true'] [data-page] {
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>يحتاج التطبيق إلى تفعيل JavaScript في المتصفح.</noscript>
    <div id="root"></div>
  </body>
</html>
