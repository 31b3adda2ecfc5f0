import Database from 'better-sqlite3';
import { doubleTextSize, expectAccessible, tabTo } from './access.js';
import { button, expect, shownText, test } from './app.js';

const library = new Database('content/library.db', { readonly: true });
const firstItem = (where) => library.prepare(`SELECT * FROM item WHERE ${where} ORDER BY doc`).get();
const byId = (page, id) => page.getByTestId(id).filter({ visible: true });
const status = (page, text) => page.getByRole('status').filter({ hasText: text });

async function enter(page, control) {
  await tabTo(page, control);
  await page.keyboard.press('Enter');
}

test('adhkar are counted, made favourites and reset by keyboard', async ({ page }) => {
  await page.goto('/library/dhikr');
  await expect(byId(page, 'dhikr:morning')).toBeVisible();
  await expectAccessible(page);
  await enter(page, button(page, /^أذكار الاستيقاظ/));
  await enter(page, button(page, /^عُدّ.*الذكر ١$/));
  await expect(status(page, 'أتممت ١ من')).toBeVisible();
  await enter(page, button(page, 'أضف إلى المفضلة: الذكر ١'));
  await enter(page, button(page, 'المصدر: الذكر ١'));
  await expect(button(page, 'المصدر: الذكر ١')).toHaveAttribute('aria-expanded', 'true');
  await expectAccessible(page);
  await enter(page, button(page, 'تصفير'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await enter(page, button(page, 'صفّر العدّادات'));
  await expect(status(page, 'أمامك')).toBeVisible();

  await page.goto('/favourites');
  await tabTo(page, button(page, /^أزل من المفضلة: /));
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(page.locator(':focus')).toContainText('لا شيء في المفضلة بعد');
  await expectAccessible(page);
  await enter(page, page.getByRole('radio', { name: 'الصوتيات' }));
  await expect(page.getByRole('radio', { name: 'الصوتيات' })).toBeChecked();
  await expectAccessible(page);
});

test('the books are filtered, entered by number and turned by keyboard', async ({ page }) => {
  await page.goto('/library/bukhari');
  await tabTo(page, page.getByRole('textbox'));
  await page.keyboard.type('بدء الوحي');
  await expect(status(page, 'عنوانان')).toHaveCount(1);
  await page.keyboard.type('ظ');
  await expect(button(page, 'ابحث في النصوص كلها')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox').clear();

  await page.keyboard.press('Shift+Tab');
  await enter(page, button(page, 'انتقل إلى…'));
  await expect(page.getByLabel('رقم الحديث')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.type('1');
  await page.keyboard.press('Enter');
  await enter(page, button(page, 'التالي'));
  await expect(status(page, 'صحيح البخاري، الحديث ٢')).toHaveCount(1);
  await expect(button(page, 'التالي')).toBeFocused();
  await expectAccessible(page);
  await enter(page, button(page, 'رجوع'));
  await expect(byId(page, 'resume-book')).toBeVisible();
  await expectAccessible(page);

  for (const link of ['/library/fatwa/fatwa:3282', '/tafsir/38/1', '/tafsir/19/1?work=saadi&match=الله']) {
    await page.goto(link);
    await expect(page.getByRole('heading', { name: 'المصدر' })).toBeVisible();
    await expectAccessible(page);
  }
});

test('a quotation is compared with its ayah by keyboard', async ({ page }) => {
  await page.goto('/library/bukhari/bukhari:65:33');
  const compare = page.getByRole('link', { name: 'قارن بالآية' });
  await tabTo(page, compare);
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toContainText('الآية ١٨٤ من سورة البقرة');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(compare).toBeFocused();
});

test('search says its total, speaks ayahs in plain text, and keeps the focus', async ({ page }) => {
  await page.goto('/search');
  await expect(page.getByRole('textbox')).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.type('وسع كرسيه');
  await expect(status(page, /نتائج|نتيجة/)).toHaveCount(1, { timeout: 60_000 });
  await expect(byId(page, 'result-2:255')).toHaveAccessibleName('سورة البقرة، الآية ٢٥٥: وسع كرسيه السماوات والأرض');
  await expectAccessible(page);
  await enter(page, button(page, 'عرض الكل: الأذكار'));
  await expect(page.getByRole('radio', { name: /^الأذكار/, checked: true })).toBeFocused();
  await expectAccessible(page);
  await page.getByRole('textbox').fill('ظظظظظظظظ');
  await expect(shownText(page, 'لم نجد نتائج')).toBeVisible();
  await expect(status(page, 'لا نتائج')).toHaveCount(1);
});

test('at 200% text on a small phone, the bars leave most of the screen to the contents', async ({ page }) => {
  await doubleTextSize(page);
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/library/bukhari');
  await byId(page, /^bukhari:/)
    .first()
    .click();
  await byId(page, firstItem("section = 'bukhari'").category_id).click();
  await expect(byId(page, 'library-page')).toBeVisible();
  await button(page, 'رجوع').click();
  await button(page, 'رجوع').click();
  await expect(byId(page, 'resume-book')).toBeVisible();
  const bar = await byId(page, 'resume-book').boundingBox();
  const firstRow = await byId(page, /^bukhari:/)
    .first()
    .boundingBox();
  expect(bar.y - firstRow.y).toBeGreaterThan(320);
});
