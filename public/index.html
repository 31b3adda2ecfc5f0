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
      // Apart, and in old syntax, for a browser that cannot read the other scripts.
      addEventListener('error', showFailure, true);
      function showFailure(event) {
        if (event.target === window || event.target.tagName === 'SCRIPT') document.documentElement.className = 'failed';
      }
    </script>
    <script>
      // SQLite's files open in one tab only. The lock is taken here, while the app's code loads.
      // This gives the error if there is one, since nothing is there yet to catch it.
      window.storageLock = new Promise((settle) => {
        const holdForever = () => new Promise(() => prepareFilePool().then(settle, settle));
        const request = async () => navigator.locks.request('storage', holdForever);
        request().catch(refuse).catch(settle);
      });

      // A browser says "never" in many ways: a missing API, a SecurityError, or an UnknownError in a private window.
      function refuse(cause) {
        if (cause.name === 'QuotaExceededError') throw cause;
        throw Object.assign(new Error(`${cause.name}: ${cause.message}`), { name: 'NoStorageError' });
      }

      async function prepareFilePool() {
        const openRoot = async () => navigator.storage.getDirectory();
        const root = await openRoot().catch(refuse);
        const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
        let count = 0;
        for await (const _name of pool.keys()) count += 1;
        // Where SQLite has made its files, the browser has already proved itself.
        const error = count < 6 && (await inWorker(tryDirectAccess));
        if (error) refuse(error);
        // SQLite makes its six files once. A first visit cut short would leave it too few for good.
        for (; count > 0 && count < 6; count += 1) await pool.getFileHandle(crypto.randomUUID(), { create: true });
        // After a reload, the last page's SQLite can outlive its lock, and a start that meets it fails for good.
        if (sessionStorage.wasOpen) await inWorker(untilFilesAreFree);
        sessionStorage.wasOpen = true;
      }

      async function tryDirectAccess() {
        const root = await navigator.storage.getDirectory();
        const file = await root.getFileHandle(crypto.randomUUID(), { create: true });
        try {
          // Before Safari 16.4 these calls give promises, which SQLite cannot wait for.
          if ((await file.createSyncAccessHandle()).close()) throw new TypeError('File access is asynchronous');
        } finally {
          await root.removeEntry(file.name);
        }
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

      // Gives the task's error, if it had one.
      async function inWorker(task) {
        const report = '.then(() => postMessage(null), ({ name, message }) => postMessage({ name, message }))';
        const worker = new Worker(URL.createObjectURL(new Blob([`(${task})()${report}`])));
        const { data } = await new Promise((onmessage, onerror) => Object.assign(worker, { onmessage, onerror }));
        worker.terminate();
        return data;
      }
    </script>
    <style>
      html {
        background: #f8f2e4;
        color: #1d2721;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0f1211;
          color: #ede6d4;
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
      #cannot-start {
        display: none;
        position: fixed;
        top: 35%;
        right: 24px;
        left: 24px;
        font: 1rem/1.7 sans-serif;
        text-align: center;
      }
      .failed #cannot-start {
        display: block;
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
    <div id="root">
      <!-- The app takes its place as soon as it runs. -->
      <p id="cannot-start" role="alert">
        <strong>تعذّر تحميل التطبيق</strong><br />
        تحقّق من اتصالك بالإنترنت ثم أعد تحميل الصفحة. إن تكرر ذلك فحدّث المتصفح، أو استخدم متصفحًا آخر.
      </p>
    </div>
  </body>
</html>
