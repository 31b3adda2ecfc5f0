// Chromium without what an older iPhone's Safari lacks.
import { addBookmark, button, expect, shownText, tab, test as withMedia } from './media.js';
import { test as withPack } from './storage.js';

function likeSafari16() {
  delete FileSystemFileHandle.prototype.createWritable;
  delete StorageManager.prototype.estimate;
  delete Element.prototype.checkVisibility;
  for (const name of ['vibrate', 'wakeLock', 'connection']) delete Navigator.prototype[name];
  delete window.requestIdleCallback;
  delete window.cancelIdleCallback;
}

withMedia('reading, bookmarks, tabs and a full count work', async ({ page }) => {
  await page.addInitScript(likeSafari16);
  await addBookmark(page, '2:255', 'باقية');
  await page.goto('/');
  await button(page, 'كل العلامات').click();
  await expect(shownText(page, 'باقية')).toBeVisible();
  await button(page, 'رجوع').click();
  await tab(page, 'القرآن').click();
  await expect(page.getByTestId('surah-1')).toBeVisible();
  await tab(page, 'الرئيسية').click();
  await button(page, 'المسبحة').click();
  for (let taps = 0; taps < 33; taps += 1) await page.getByTestId('tasbih-tap').click();
  await expect(page.getByTestId('tasbih-count')).toHaveText('٣٣');
});

withMedia('a download asks for a newer browser, at once and without a request', async ({ page, media }) => {
  await page.addInitScript(likeSafari16);
  await page.goto('/listen/recitation:31');
  const row = page.getByTestId('recitation:31:1');
  await button(row, /^نزّل/).click();
  await expect(row).toContainText('حدّث المتصفح');
  expect(await row.textContent()).not.toContain('ستُعاد المحاولة');
  expect(media.requests).toEqual([]);
});

withPack('a content update asks for a newer browser', async ({ diskPage: page, offerUpdate }) => {
  await page.addInitScript(likeSafari16);
  await offerUpdate();
  await page.goto('/me');
  await expect(button(page, /تحديث المحتوى/)).toContainText('حدّث المتصفح');
});
