/**
 * Replaces the content of one of the browser build's SQLite files. It leaves the app to do so.
 * @param {import('@playwright/test').Page} page On the app's origin.
 * @param {string} name
 * @param {Buffer} bytes
 */
export async function replaceDatabase(page, name, bytes) {
  await page.goto(new URL('/metadata.json', page.url()).href);
  await page.evaluate(
    async ([name, base64]) => {
      // Each file of SQLite's pool has a random name, and a header that starts with its real one.
      const HEADER = 4096;
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const entry of pool.values()) {
        const handle = /** @type {FileSystemFileHandle} */ (entry);
        const header = await (await handle.getFile()).slice(0, HEADER).arrayBuffer();
        if (!new TextDecoder().decode(header).includes(`/${name}\0`)) continue;
        const writer = await handle.createWritable();
        await writer.write(new Blob([header, Uint8Array.from(atob(base64), (char) => char.charCodeAt(0))]));
        return writer.close();
      }
      throw new Error(`The app has not created ${name}`);
    },
    [name, bytes.toString('base64')],
  );
}
