import { readFileSync } from 'node:fs';
import { replaceDatabase } from '../scripts/lib/browserFiles.js';
import { addBookmark, ayah, button, expect, shownText, test } from './app.js';

test.describe('with a bookmark stored', () => {
  test.beforeEach(({ page }) => addBookmark(page, '2:255', 'باقية'));

  test.afterEach(async ({ page }) => {
    await page.goto('/bookmarks');
    await expect(button(page, /سورة البقرة، الآية ٢٥٥.*باقية/)).toBeVisible();
  });

  test('a damaged setting and place give way to defaults', async ({ page }) => {
    await page.goto('/me');
    await page.evaluate(() =>
      Object.assign(localStorage, { settings: '{"fontSize":', readingPlace: '{"surah":2,"ayah":999}' }),
    );
    await page.goto('/');
    await button(page, 'ابدأ القراءة').click();
    await button(page, 'اعرض النص المتصل').click();
    await expect(ayah(page, '1:1')).toHaveCSS('font-size', '26px');
  });

  test('a half-copied database is copied again', async ({ page }) => {
    const whole = readFileSync('content/quran.db');
    await replaceDatabase(page, 'quran.db', whole.subarray(0, whole.length / 2));
    await page.goto('/quran/114');
    await expect(ayah(page, '114:6')).toBeVisible();
  });

  test('a wrong link gets a message and a way on, and leaves the place alone', async ({ page }) => {
    for (const [link, message] of [
      ['/quran/2/999', 'آيات سورة البقرة من ١ إلى ٢٨٦'],
      ['/quran/115', 'أرقام السور من ١ إلى ١١٤'],
      ['/quran/abc/1', 'أرقام السور من ١ إلى ١١٤'],
      ['/no/such/page', 'لم نجد هذه الصفحة'],
      ['/quran/%E0', 'لم نجد'],
    ]) {
      await page.goto(link);
      await expect(page.getByRole('status')).toContainText(message);
    }
    await button(page, 'افتح الفهرس').click();
    await expect(page.getByTestId('surah-1')).toBeVisible();
    await page.goto('/');
    await expect(page.getByTestId('continue-reading')).toContainText('سورة البقرة، الآية ٢٥٥');
  });

  test('reloads at any moment of launch do no harm', async ({ page }) => {
    for (let wait = 0; wait < 400; wait += 25) {
      await page.goto('/quran/2/255', { waitUntil: 'commit' });
      await page.waitForTimeout(wait);
    }
    await page.goto('/quran/2/255');
    await expect(ayah(page, '2:255')).toBeVisible();
  });
});

test('a first visit cut short while SQLite made its files still ends in a working app', async ({ page }) => {
  await page.goto('/metadata.json');
  await page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first', { create: true });
  });
  await addBookmark(page, '112:1');
});

test('unreadable bookmarks get a message, and the Reader still works', async ({ page }) => {
  await addBookmark(page, '112:1');
  await replaceDatabase(page, 'user.db', Buffer.from('not a database'.repeat(100)));
  await page.goto('/');
  await expect(page.getByRole('status')).toContainText('تعذّر فتح العلامات');
  await page.getByTestId('continue-reading').click();
  await expect(ayah(page, '112:1')).toBeVisible();
});

test('a second tab gets a message, and takes over when the first closes', async ({ page, context }) => {
  await addBookmark(page, '2:255', 'باقية');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('status')).toContainText('التطبيق مفتوح في تبويب آخر');
  await page.close();
  await button(second, 'كل العلامات').click();
  await expect(shownText(second, 'باقية')).toBeVisible();
});

test("a reload waits for the last page's SQLite to let go of its files", async ({ page, context }) => {
  await addBookmark(page, '112:1');
  await page.goto('/metadata.json');
  const lingering = await context.newPage();
  await lingering.goto('/metadata.json');
  async function holdOneFile() {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const { value: file } = await pool.values().next();
    let handle;
    while (!handle) handle = await file.createSyncAccessHandle().catch(() => null);
    postMessage('held');
    setTimeout(() => handle.close(), 2500);
  }
  await lingering.evaluate(
    (code) => new Promise((held) => (new Worker(URL.createObjectURL(new Blob([code]))).onmessage = () => held())),
    `(${holdOneFile})()`,
  );
  await page.goto('/quran/112');
  await expect(ayah(page, '112:1')).toBeVisible();
});
