import { doubleTextSize, expectAccessible, tabTo } from './access.js';
import { addBookmark, ayah, button, expect, expectOnTop, storeSettings, tab, test } from './app.js';

const focused = (page) => page.locator(':focus');
const ayahsOf = (page, surah, name) =>
  button(page, name).filter({ has: page.getByTestId(new RegExp(`^ayah-${surah}-`)) });
const spokenAyah = (page, number, surah = 112) => ayahsOf(page, surah, new RegExp(`^الآية ${number}[:،]`));
const PLAIN_TEXT = /: [ء-ي ]+$/;

async function choose(page, control) {
  await tabTo(page, control);
  await page.keyboard.press('Enter');
}

test('Home, the index, Me and the pages under them are accessible before any use', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('continue-reading')).toHaveAccessibleName(/صفحة ١ ابدأ القراءة [ء-ي ]+$/);
  await expectAccessible(page);

  await choose(page, tab(page, 'أنا'));
  await expect(button(page, 'الخصوصية')).toBeAttached();
  await expectAccessible(page);
  for (const [name, text] of [
    ['العلامات', 'لا توجد علامات بعد'],
    ['الخصوصية', 'ما يبقى في جهازك'],
    ['المصادر والتراخيص', 'تراخيص الخطوط'],
  ]) {
    await button(page, name).click();
    await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
    await expectAccessible(page);
    await button(page, 'رجوع').click();
  }
});

test('the keyboard filters the index, which says how many it found, and goes to an ayah', async ({ page }) => {
  await storeSettings(page, { view: 'flow' });
  await page.goto('/quran');
  await tabTo(page, page.getByRole('textbox'));
  await page.keyboard.insertText('الان');
  await expect(page.getByText('٦ سور')).toHaveAttribute('aria-live', 'polite');
  await expectAccessible(page);

  await choose(page, button(page, 'انتقل إلى'));
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await tabTo(page, page.getByRole('dialog').getByLabel('اسم السورة أو رقمها'));
  await page.keyboard.insertText('18');
  await page.keyboard.press('Tab');
  await page.keyboard.insertText('10');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expectOnTop(page, '18:10');
});

test('Tab walks ayahs taller than the screen, saves the place, and goes on to the next surah', async ({ page }) => {
  await storeSettings(page, { fontSize: 40 });
  await page.goto('/quran/2/281');
  await expectOnTop(page, '2:281');
  await tabTo(page, button(page, 'اعرض صفحة المصحف'));
  for (const number of ['٢٨١', '٢٨٢', '٢٨٣', '٢٨٤', '٢٨٥', '٢٨٦']) {
    await expect(spokenAyah(page, number, 2)).toHaveAccessibleName(PLAIN_TEXT);
    await page.keyboard.press('Tab');
    await expect(spokenAyah(page, number, 2)).toBeFocused();
  }
  await expect.poll(() => page.evaluate(() => JSON.parse(localStorage.readingPlace).ayah)).toBe(286);
  await expectOnTop(page, '2:286');
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'اعرض صفحة المصحف')).toBeFocused();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(spokenAyah(page, '١', 3)).toBeFocused();
  await expect(page).toHaveURL('/quran/3/1');
  await expectAccessible(page);
});

test('Tab takes ayahs that share a line one at a time, and after the last surah starts again', async ({ page }) => {
  await page.goto('/quran/113');
  await expect(spokenAyah(page, '١', 114)).toHaveAccessibleName(PLAIN_TEXT);
  await tabTo(page, button(page, 'اعرض صفحة المصحف'));
  for (const id of [
    '113:1',
    '113:2',
    '113:3',
    '113:4',
    '113:5',
    '114:1',
    '114:2',
    '114:3',
    '114:4',
    '114:5',
    '114:6',
  ]) {
    await page.keyboard.press('Tab');
    await expect(ayah(page, id).locator('..')).toBeFocused();
  }
  await expectOnTop(page, '114:6');
  await page.keyboard.press('Space');
  await expect(page.getByRole('dialog')).toContainText('سورة الناس، الآية ٦');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');

  await choose(page, button(page, 'عُد إلى أول المصحف'));
  await expect(focused(page)).toHaveText('سورة الفاتحة');
  await page.keyboard.press('Tab');
  await expect(spokenAyah(page, '١', 1)).toBeFocused();
});

test("a screen reader's cursor finds the ayahs on both sides of the longest", async ({ page }) => {
  await storeSettings(page, { fontSize: 40 });
  await page.goto('/quran/2/282');
  await expectOnTop(page, '2:282');
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 1000);
  await expect.poll(async () => (await ayah(page, '2:282').boundingBox()).y).toBeLessThan(-900);
  await expect(page.getByTestId(/^ayah-/)).toContainText([/٢٨١$/, /٢٨٢$/, /٢٨٣$/]);
});

test("the keyboard bookmarks an ayah, whose name then says so, and the sheet's steps keep the focus", async ({
  page,
}) => {
  await page.goto('/quran/112');
  const sheet = page.getByRole('dialog');
  await choose(page, spokenAyah(page, '٢'));
  await expect(button(sheet, 'استمع من هنا')).toBeEnabled();
  await expectAccessible(page);
  await choose(page, button(sheet, 'ضع علامة'));
  await expect(sheet.locator(':focus')).toContainText('ملاحظة');
  await page.keyboard.press('Tab');
  await page.keyboard.insertText('مراجعة');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(sheet.locator(':focus')).toContainText('لم تُحفظ ملاحظتك');
  await choose(page, button(sheet, 'تابع الكتابة'));
  await choose(page, button(sheet, 'احفظ العلامة'));
  await expect(focused(page)).toHaveAccessibleName(/^الآية ٢، عليها علامة: [ء-ي ]+$/);

  await page.keyboard.press('Enter');
  await expect(sheet.locator(':focus')).toHaveCount(1);
  await expect(button(sheet, 'كرّر للحفظ')).toBeEnabled();
  await choose(page, button(sheet, 'كرّر للحفظ'));
  await expect(sheet.locator(':focus')).toContainText('من الآية');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(spokenAyah(page, '٢')).toBeFocused();

  await page.keyboard.press('Enter');
  await choose(page, button(sheet, /^التفسير$/));
  await expect(page.getByRole('heading', { name: 'التفسير الميسر' })).toBeFocused();
});

test('a hidden ayah is not spoken until it is shown', async ({ page }) => {
  await page.goto('/quran/112?visit=1');
  await expect(spokenAyah(page, '٢')).toHaveAccessibleName(PLAIN_TEXT);
  const [, words] = (await spokenAyah(page, '٢').getAttribute('aria-label')).split(': ');
  await choose(page, button(page, 'أخفِ الآيات'));
  await expect(ayahsOf(page, 112, 'أظهر الآية ٢')).toBeVisible();
  expect(await page.locator('body').ariaSnapshot()).not.toContain(words);
  expect(await ayahsOf(page, 112, 'أظهر الآية ٢').ariaSnapshot()).toBe('- button "أظهر الآية ٢"');

  await expectAccessible(page);
  await choose(page, ayahsOf(page, 112, 'أظهر الآية ٢'));
  await expect(focused(page)).toHaveAccessibleName(`الآية ٢: ${words}`);

  await choose(page, button(page, 'تابع من هنا'));
  await expect(focused(page)).toHaveCount(1);
  await button(page, 'حجم الخط').click();
  await expectAccessible(page);
});

test('deleting a bookmark passes the focus to its neighbour, and the last one to the page', async ({ page }) => {
  await addBookmark(page, '112:1', 'الأولى');
  await addBookmark(page, '112:2', 'الثانية');
  await page.goto('/');
  await expect(page.getByTestId(/^marked-112-/).first()).toBeVisible();
  await expectAccessible(page);
  await choose(page, button(page, 'كل العلامات'));
  const bin = (number) => button(page, `احذف علامة سورة الإخلاص، الآية ${number}`);
  await expect(bin('٢')).toBeVisible();
  await expectAccessible(page);
  await choose(page, bin('٢'));
  await expect(focused(page)).toHaveAccessibleName(/^سورة الإخلاص، الآية ١ [ء-ي ]+ الأولى$/);
  await choose(page, bin('١'));
  await expect(focused(page)).toContainText('لا توجد علامات بعد');
});

test('the message in a second tab is accessible', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByTestId('hijri-date')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('التطبيق مفتوح في تبويب آخر')).toBeVisible();
  await expectAccessible(second);
});

test('at 200% text on a narrow screen, titles and settings keep their words whole', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await doubleTextSize(page);
  const linesOf = (text) =>
    page.getByText(text, { exact: true }).evaluate((e) => e.offsetHeight / parseFloat(getComputedStyle(e).lineHeight));
  await page.goto('/quran');
  expect(await linesOf('القرآن الكريم')).toBeCloseTo(1, 1);
  await page.goto('/me');
  expect(await linesOf('المنطقة')).toBeCloseTo(1, 1);
});

test('Tab goes through a long list in order, though its rows are reused', async ({ page }) => {
  await page.goto('/quran');
  await page.getByTestId('surah-1').focus();
  for (let surah = 2; surah <= 60; surah += 1) {
    await expect(page.getByTestId(`surah-${surah}`)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(page.getByTestId(`surah-${surah}`)).toBeFocused();
  }
});
