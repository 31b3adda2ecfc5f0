import Database from 'better-sqlite3';
import { ADDRESSES } from '../scripts/content/media/addresses.js';
import { button, expect, shownText, test } from './app.js';

test.describe('on a device set to Egypt', () => {
  test.use({ locale: 'ar-EG' });

  test('the location picks the week and the digits, and only its country is kept', async ({ page, context }) => {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 33.9716, longitude: -6.8498 });
    await page.goto('/me');
    await expect(shownText(page, 'من إعدادات جهازك، وأول الأسبوع السبت')).toBeVisible();
    await button(page, 'استخدم موقعي').click();
    await expect(shownText(page, 'من موقعك، وأول الأسبوع الاثنين')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'الأرقام المغربية' })).toBeChecked();
    const stored = await page.evaluate(() => JSON.stringify(localStorage));
    expect(stored).toContain('MA');
    expect(stored).not.toMatch(/33\.9|6\.8/);
    await button(page, 'امسح موقعي').click();
    await expect(page.getByRole('radio', { name: 'الأرقام المشرقية' })).toBeChecked();
  });

  test('refusing the location changes nothing', async ({ page, context }) => {
    await context.grantPermissions([]);
    await page.goto('/me');
    await button(page, 'استخدم موقعي').click();
    await expect(page.getByRole('alert')).toContainText('تعذّر تحديد موقعك');
    expect(await page.evaluate(() => localStorage.settings)).toBeUndefined();
  });
});

test('the privacy page names every publisher in the catalog, and only the services of this build', async ({ page }) => {
  const addresses = new Database('content/catalog.db', { readonly: true }).prepare(ADDRESSES).pluck().all();
  await page.goto('/privacy');
  for (const site of new Set(addresses.map((url) => new URL(url).host.split('.').slice(-2).join('.'))))
    await expect(shownText(page, site)).toBeVisible();
  await expect(shownText(page, /AdMob|البحث عبر الإنترنت|تحديث المحتوى/)).toHaveCount(0);

  await page.addInitScript(() => (window.appConfig = { searchUrl: 'http://localhost:9200/companion' }));
  await page.reload();
  await expect(shownText(page, 'localhost:9200')).toBeVisible();
});
