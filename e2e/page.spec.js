import { readFileSync } from 'node:fs';
import { doubleTextSize, expectAccessible, tabTo } from './access.js';
import { ayah, button, expect, expectOnTop, shownText, storeSettings, tab, test } from './app.js';
import { expectPage, hold, line, swipe, word } from './page.js';

const AYAHS = JSON.parse(readFileSync('node_modules/@ghoran/text/json/quran-text-hafs.json', 'utf8'));
const place = (page) => page.evaluate(() => JSON.parse(localStorage.readingPlace ?? 'null'));

test.describe('with the page chosen', () => {
  test.beforeEach(({ page }) => storeSettings(page, { view: 'page' }));

  test('a line holds its words and numbers alone, and the margins name the place', async ({ page }) => {
    await page.goto('/page/604');
    const [first, second, third] = AYAHS.slice(-15);
    await expect(line(page, 604, 3)).toHaveText(`${first} ١ ${second} ٢ ${third.split(' ', 2).join(' ')}`);
    await page.goto('/page/121');
    await expect(page.getByTestId('page-121')).toContainText(/^سورة المائدةالجزء ٦.*الحزب ١٣١٢١$/s);
    await page.goto('/page/176');
    await expect(page.getByTestId('page-176')).toContainText(/سجدة١٧٦$/);
    await page.goto('/page/605');
    await expect(page.getByRole('status')).toContainText('صفحات المصحف من ١ إلى ٦٠٤');
  });

  test('a swipe, a key, a button and the mouse turn from right to left, and stop at the covers', async ({ page }) => {
    await page.goto('/page/49');
    await expectPage(page, 49);
    await swipe(page, 200);
    await expectPage(page, 50);
    await expect(page.getByRole('heading', { name: 'سورة آل عمران' }).first()).toBeVisible();
    await page.keyboard.press('ArrowLeft');
    await expectPage(page, 51);
    await button(page, 'الصفحة التالية').dblclick();
    await expectPage(page, 53);
    await swipe(page, -200);
    await expectPage(page, 52);
    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(100, 400, { steps: 5 });
    await page.mouse.up();
    await expectPage(page, 51);
    await expect(page).toHaveURL('/page/51');
    await expect(button(page, 'الصفحة التالية')).toBeVisible();

    await button(page, 'انتقل').click();
    await page.getByRole('textbox').fill('٦٠٤');
    await page.keyboard.press('ArrowRight');
    await expect(page).toHaveURL('/page/51');
    await page.keyboard.press('Enter');
    await expectPage(page, 604);
    await swipe(page, 200);
    await page.keyboard.press('ArrowLeft');
    await expect(page).toHaveURL('/page/604');
    await expectPage(page, 604);
  });

  test('a tap hides and shows the bars, and a double tap counts once', async ({ page }) => {
    await page.goto('/page/42');
    await line(page, 42, 2).dblclick();
    await expect(button(page, 'رجوع')).toBeHidden();
    await expectPage(page, 42);
    await line(page, 42, 12).tap({ position: { x: 300, y: 20 } });
    await expect(button(page, 'رجوع')).toBeVisible();
  });

  test('an ayah is highlighted across its lines, and switching views keeps it', async ({ page }) => {
    await page.goto('/page/42');
    await word(page, 42, '٢٥٥').tap();
    await expect(page.getByRole('dialog', { name: 'سورة البقرة، الآية ٢٥٥' })).toBeVisible();
    await expect(page.getByTestId('marked-2-255')).toHaveCount(6);
    await page.keyboard.press('Escape');
    await button(page, 'اعرض النص المتصل').click();
    await expectOnTop(page, '2:255');
    await page.waitForTimeout(400);
    await button(page, 'اعرض صفحة المصحف').click();
    await expect(page.getByTestId('marked-2-255')).toHaveCount(6);
    await expect(page).toHaveURL('/page/42?ayah=2%3A255');
    await button(page, 'رجوع').click();
    await expect(page.getByTestId('continue-reading')).toContainText('الآية ٢٥٥');
  });

  test('a visit opens the page at its ayah and leaves the place alone, in either view', async ({ page }) => {
    await page.goto('/search?q=36:12');
    await button(page, /سورة يس، الآية ١٢/)
      .first()
      .click();
    await expect(page.getByTestId('marked-36-12').first()).toBeInViewport();
    await page.keyboard.press('ArrowLeft');
    await expect(page).toHaveURL(/page\/441/);
    await button(page, 'اعرض النص المتصل').click();
    await expect(ayah(page, '36:13')).toBeInViewport();
    expect(await place(page)).toBeNull();
    await button(page, 'تابع من هنا').click();
    await expect.poll(() => place(page)).toMatchObject({ surah: 36, ayah: 13 });
  });

  test('hidden ayahs keep their lines and numbers, and show when tapped', async ({ page }) => {
    await page.goto('/page/604');
    const [first, second] = [0, 5].map((at) => line(page, 604, 3).locator('span').nth(at));
    await button(page, 'أخفِ الآيات للتسميع').click();
    await expect(first).toHaveCSS('color', 'rgba(0, 0, 0, 0)');
    await expect(word(page, 604, '١').first()).not.toHaveCSS('color', 'rgba(0, 0, 0, 0)');
    await first.tap();
    await expect(first).not.toHaveCSS('color', 'rgba(0, 0, 0, 0)');
    await expect(second).toHaveCSS('color', 'rgba(0, 0, 0, 0)');
    await hold(page, second);
    await expect(page.getByRole('dialog', { name: 'سورة الإخلاص، الآية ٢' })).toBeVisible();
  });

  test('holding a word gives its meaning, and leads to its root', async ({ page }) => {
    await page.goto('/page/604');
    await hold(page, line(page, 604, 3).locator('span').nth(6));
    await expect(button(page, 'ضع علامة')).toBeVisible();
    await page.getByTestId('held-word').click();
    await expect(page.getByTestId('chosen-word')).toHaveText(AYAHS.at(-14).split(' ')[1]);
    await expect(page.getByTestId('meaning')).toBeVisible();
    await button(page, /ص\sم\sد/).click();
    await expect(page.getByTestId('result-112:2')).toBeVisible();
  });

  test('a wide screen faces two pages, and a phone on its side scrolls one', async ({ page }) => {
    await page.setViewportSize({ width: 1024, height: 768 });
    await page.goto('/page/42');
    await Promise.all([expectPage(page, 41), expectPage(page, 42)]);
    const [odd, even] = await Promise.all([41, 42].map((number) => page.getByTestId(`page-${number}`).boundingBox()));
    expect(odd.x).toBeGreaterThan(even.x);
    await page.keyboard.press('ArrowLeft');
    await Promise.all([expectPage(page, 43), expectPage(page, 44)]);

    await page.setViewportSize({ width: 844, height: 390 });
    await expect.poll(async () => (await line(page, 43, 1).boundingBox())?.width).toBeGreaterThan(700);
    await expect(line(page, 43, 15)).not.toBeInViewport();
    await page.mouse.move(400, 200);
    await page.mouse.wheel(0, 2000);
    await expect(line(page, 43, 15)).toBeInViewport({ ratio: 0.99 });
    await expectAccessible(page);
  });

  test('the keyboard and a screen reader get whole ayahs in order', async ({ page }) => {
    await page.goto('/page/1');
    const ayahs = button(page, /^الآية [٠-٩]/);
    await expect(ayahs.nth(1)).toHaveAccessibleName('الآية ٢: الحمد لله رب العالمين');
    await expect(ayahs).toHaveCount(7);
    await expectAccessible(page);
    await tabTo(page, ayahs.first());
    await page.keyboard.press('Tab');
    await expect(page.getByTestId('marked-1-2')).toBeVisible();
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog', { name: 'سورة الفاتحة، الآية ٢' })).toBeVisible();
    await page.goto('/page/582');
    await expect(ayahs).toHaveCount(30);
    await expectAccessible(page);
  });
});

test('an upgrade keeps flowing text, and offers the page once', async ({ page }) => {
  await page.addInitScript(() => (localStorage.readingPlace ??= '{"surah":18,"ayah":10,"updatedAt":1}'));
  await page.goto('/');
  await page.getByTestId('continue-reading').click();
  await expectOnTop(page, '18:10');
  await expect(page.getByRole('alert')).toContainText('صفحات مصحف المدينة');
  await page.reload();
  await expectOnTop(page, '18:10');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.evaluate(() => localStorage.removeItem('settings'));
  await page.reload();
  await button(page, 'جرّبها').click();
  await expectPage(page, 294);
  await page.goto('/me');
  await expect(page.getByRole('radio', { name: 'صفحات' })).toBeChecked();
});

test('with large text, a new install starts in flowing text', async ({ page }) => {
  await doubleTextSize(page);
  await page.goto('/');
  await tab(page, 'القرآن').click();
  await page.getByTestId('surah-2').click();
  await expect(ayah(page, '2:1')).toBeInViewport();
  await expect(shownText(page, 'جرّبها')).toHaveCount(0);
});
