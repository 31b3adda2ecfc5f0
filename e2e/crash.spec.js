import { sha256 } from '../test/packs.js';
import { addBookmark, button, expect, shownText } from './app.js';
import { backupOf, exportedData, importFile, test } from './storage.js';

const SESSIONS = 2000;
const SEEDS = [1, 2, 3, 4, 5, 6];

/** Runs first in SQLite's worker. It stops dead at a write to `file`: the one numbered `fatalWrite`, from 1. */
function stopWriting(file, fatalWrite) {
  const { prototype } = self.FileSystemSyncAccessHandle;
  const { write } = prototype;
  let writes = 0;
  prototype.write = function (...args) {
    const written = write.apply(this, args);
    const header = new Uint8Array(64);
    this.read(header, { at: 0 });
    if (!new TextDecoder().decode(header).includes(`/${file}\0`) || (writes += 1) < fatalWrite) return written;
    console.log('stopped');
    for (;;);
  };
}

/** Crashes the page in the middle of what `work` starts, and gives a new one. */
async function crashDuring(page, file, fatalWrite, work) {
  await page.route(/worker-\w+\.js/, async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: `(${stopWriting})('${file}', ${fatalWrite});${script}`,
    });
  });
  const session = await page.context().newCDPSession(page);
  await Promise.all([page.waitForEvent('console', (message) => message.text() === 'stopped'), work()]);
  const crashed = page.waitForEvent('crash');
  session.send('Page.crash').catch(() => {});
  await crashed;
  await page.close();
  return page.context().newPage();
}

/** The journals in SQLite's pool of files. A hot one must be played back. */
async function journalsLeft(page) {
  await page.goto('/metadata.json');
  return page.evaluate(async () => {
    const HEADER = 4096;
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const found = {};
    for await (const file of pool.values()) {
      const start = new Uint8Array(await (await file.getFile()).slice(0, HEADER + 1).arrayBuffer());
      const [, name] = /(\w+)\.db-journal/.exec(new TextDecoder().decode(start)) ?? [];
      if (name) found[name] = start[HEADER] ? 'hot' : 'cold';
    }
    return found;
  });
}

test('a crash in the middle of a commit is rolled back, and what was saved before stays', async ({ diskPage }) => {
  let page = diskPage;
  async function importWhole(count) {
    await importFile(page, await backupOf(SESSIONS, count));
    await expect(shownText(page, 'استُعيدت نسخة')).toBeVisible();
    await button(page, 'تم').click();
    return exportedData(page);
  }
  await addBookmark(page, '2:255', 'باقية');
  await page.goto('/backup');
  const before = await importWhole(10);

  for (const seed of SEEDS) {
    // The import rewrites more pages than this.
    const fatalWrite = 1 + (parseInt(sha256(String(seed)).slice(0, 4), 16) % 20);
    page = await crashDuring(page, 'user.db', fatalWrite, async () => {
      await page.goto('/backup');
      await importFile(page, await backupOf(SESSIONS, 10 + seed));
    });
    expect((await journalsLeft(page)).user, `seed ${seed}`).toBe('hot');
    await page.goto('/backup');
    expect(await exportedData(page), `seed ${seed}`).toEqual({ ...before, exportedAt: expect.any(Number) });
  }
  const { tables, readingPlace } = await importWhole(30);
  expect([tables.bookmark[0].note, tables.tasbih_session.at(-1).count, readingPlace.ayah]).toEqual(['باقية', 30, 30]);
});

test('crashes while two databases are installed stop neither a save nor their next use', async ({ diskPage }) => {
  let page = diskPage;
  page = await crashDuring(page, 'catalog.db', 20, () => page.goto('/listen'));
  expect((await journalsLeft(page)).catalog).toBe('hot');
  page = await crashDuring(page, 'library.db', 20, () => page.goto('/library/bukhari'));
  expect((await journalsLeft(page)).library).toBe('hot');

  await addBookmark(page, '112:2');
  await page.goto('/listen/recitation:31');
  await expect(page.getByTestId('recitation:31:1')).toBeVisible();
  await page.goto('/library/bukhari');
  await expect(shownText(page, 'كتاب الإيمان')).toBeVisible();
});

test('a crash in the middle of a swap is finished at the next launch', async ({ diskPage, offerUpdate }) => {
  await diskPage.goto('/listen/recitation:31');
  await expect(diskPage.getByTestId('recitation:31:1')).toBeVisible();
  await offerUpdate();
  const page = await crashDuring(diskPage, 'catalog.db', 20, () => diskPage.goto('/me'));
  expect((await journalsLeft(page)).catalog).toBe('hot');
  await page.goto('/watch');
  await expect(shownText(page, 'درس ٣')).toBeVisible();
});
