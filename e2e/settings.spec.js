import icons from '../content/icons.js';
import { addBookmark, button, expect, shownText, tab, test } from './app.js';

test.describe('in Riyadh', () => {
  test.use({ timezoneId: 'Asia/Riyadh' });

  test('2025-03-29 is 29/9/1446, and 1/10/1446 with offset +1, in either digits', async ({ page }) => {
    // Still the 28th in UTC.
    await page.clock.setFixedTime(new Date('2025-03-29T00:30+03:00'));
    await page.goto('/');
    await expect(page.getByTestId('hijri-date')).toHaveText('٢٩ رمضان ١٤٤٦ هـ');
    await expect(shownText(page, '٢٩ مارس ٢٠٢٥')).toBeVisible();

    await tab(page, 'أنا').click();
    await button(page, 'زد يومًا').click();
    await tab(page, 'الرئيسية').click();
    await expect(page.getByTestId('hijri-date')).toHaveText('١ شوال ١٤٤٦ هـ');

    await tab(page, 'أنا').click();
    await page.getByRole('radio', { name: 'الأرقام المغربية' }).click();
    await page.goto('/');
    await expect(page.getByTestId('hijri-date')).toHaveText('1 شوال 1446 هـ');
    await expect(shownText(page, '29 مارس 2025')).toBeVisible();
  });
});

test('the theme follows the system until one is chosen', async ({ page }) => {
  const ground = page.locator('html');
  await page.goto('/me');
  await expect(page.getByRole('radio', { name: 'تلقائي' })).toBeChecked();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(ground).toHaveCSS('color-scheme', 'dark');
  await page.getByRole('radio', { name: 'فاتح' }).click();
  await page.reload();
  await expect(ground).toHaveCSS('color-scheme', 'light');
  await expect(page.getByRole('heading', { name: 'أنا' })).toHaveCSS('color', 'rgb(20, 80, 60)');
});

test('the tabs run right to left', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('tab').first()).toHaveAccessibleName('الرئيسية');
  const lefts = await page.getByRole('tab').evaluateAll((tabs) => tabs.map((each) => each.getBoundingClientRect().x));
  expect(lefts).toEqual(lefts.toSorted((a, b) => b - a));
  expect((await tab(page, 'أنا').boundingBox()).x).toBe(0);
});

test('clear all my data asks first, then leaves nothing', async ({ page }) => {
  await addBookmark(page, '18:10');
  await page.goto('/me');
  await button(page, 'كبّر الخط').click();
  await button(page, 'امسح كل بياناتي').click();
  await button(page, 'إلغاء').click();
  await tab(page, 'الرئيسية').click();
  await button(page, 'كل العلامات').click();
  await expect(button(page, /^سورة الكهف، الآية ١٠/)).toBeVisible();
  await button(page, 'رجوع').click();

  await tab(page, 'أنا').click();
  await button(page, 'امسح كل بياناتي').click();
  await button(page, 'امسح نهائيًا').click();
  await expect(page.getByRole('alert')).toHaveText('مُسحت كل بياناتك');
  await page.goto('/');
  await expect(page.getByTestId('continue-reading')).toContainText('ابدأ القراءة');
  await button(page, 'كل العلامات').click();
  await expect(page.getByRole('status')).toContainText('لا توجد علامات بعد');
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('the sources are credited and the licences open', async ({ page }) => {
  await page.goto('/me');
  await button(page, 'المصادر والتراخيص').click();
  await expect(shownText(page, 'مجمع الملك فهد')).toBeVisible();
  await expect(button(page, 'tanzil.net')).toBeVisible();
  await button(page, 'تراخيص الخطوط').click();
  await expect(shownText(page, 'SIL OPEN FONT LICENSE')).toHaveCount(2);
});

test('the cut-down icon font draws every icon in use', async ({ page }) => {
  await page.goto('/me');
  await expect(page.getByRole('radio').first()).toBeVisible();
  const unused = 0xf0005;
  const lacking = await page.evaluate(
    (codePoints) => {
      const pen = Object.assign(document.createElement('canvas').getContext('2d'), {
        font: '40px MaterialDesignIcons',
      });
      return codePoints.filter((codePoint) => pen.measureText(String.fromCodePoint(codePoint)).width !== 40);
    },
    [...Object.values(icons), unused],
  );
  expect(lacking).toEqual([unused]);
});
