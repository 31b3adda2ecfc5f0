import { ayah, button, expect, expectOnTop, killAndReopen, scrollTo, shownText, tab, test, touch } from './app.js';

test('check 1: a fresh install shows surah 2 offline, and no bookmarks', async ({ page, context, server }) => {
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await page.close();
  server.close();
  await context.setOffline(true);

  // With all but the downloaded build erased, this is a first launch.
  const fresh = await context.newPage();
  const session = await context.newCDPSession(fresh);
  await session.send('Storage.clearDataForOrigin', { origin: server.url, storageTypes: 'file_systems,local_storage' });
  await fresh.goto('/');
  await tab(fresh, 'القرآن').click();
  await fresh.getByTestId('surah-2').click();
  await expect(ayah(fresh, '2:2')).toBeInViewport();
  await button(fresh, 'رجوع').click();
  await button(fresh, 'العلامات').click();
  await expect(fresh).toHaveURL('/bookmarks');
  await expect(fresh.getByRole('status')).toContainText('لا توجد علامات بعد');
  await expect(shownText(fresh, 'العلامات').first()).toBeVisible();
});

test('check 2: after a kill, Home continues at 18:10 and a tap lands there', async ({ page }) => {
  await page.goto('/quran');
  await page.getByRole('textbox').fill('الكهف');
  await page.getByTestId('surah-18').click();
  await scrollTo(page, '18:10');
  await page.waitForTimeout(1000);

  const reopened = await killAndReopen(page);
  await expect(reopened.getByTestId('continue-reading')).toContainText('سورة الكهف، الآية ١٠');
  await reopened.getByTestId('continue-reading').click();
  await expectOnTop(reopened, '18:10');
});

test('check 3: a bookmark with a note appears, and disappears when deleted', async ({ page }) => {
  await page.goto('/quran/36/12');
  await expectOnTop(page, '36:12');
  await touch(page, [{ x: 195, y: 100 }], 900);
  await button(page, 'ضع علامة').click();
  await page.getByRole('textbox').fill('review');
  await button(page, 'احفظ العلامة').click();
  await button(page, 'رجوع').click();
  await button(page, 'كل العلامات').click();

  await expect(button(page, /سورة يس، الآية ١٢.*review/)).toBeVisible();
  await button(page, 'احذف علامة سورة يس، الآية ١٢').click();
  await expect(page.getByRole('status')).toContainText('لا توجد علامات بعد');
  await page.reload();
  await expect(page.getByRole('status')).toContainText('لا توجد علامات بعد');
});
