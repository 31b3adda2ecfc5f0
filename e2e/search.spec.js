import { ayah, button, expect, expectOnTop, shownText, storeSettings, test } from './app.js';

const box = (page) => page.getByRole('textbox', { name: 'ابحث في القرآن والكتب' });
const result = (page, id) => page.getByTestId(`result-${id}`);
const filter = (page, name) => page.getByRole('radio', { name });
const linkTo = (text) => `/search?q=${encodeURIComponent(text)}`;

test('offline, a search finds ayahs', async ({ page, context }) => {
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.goto('/search');
  await box(page).pressSequentially('الرحمن');
  const match = await result(page, '1:1').getByTestId('match').textContent();
  expect(match.replace(/\p{M}/gu, '')).toBe('ٱلرحمن');
  await expect(page).toHaveURL(linkTo('الرحمن'));
});

test('a group has its true total, and scrolls on to its last result', async ({ page }) => {
  await page.goto(linkTo('يا ايها الذين امنوا'));
  await filter(page, 'القرآن الكريم، ٨٩ نتيجة').click();
  await expect(page.getByTestId(/^result-/).first()).toHaveAttribute('data-testid', 'result-2:104');
  await expect(result(page, '66:8')).toHaveCount(0);
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(result(page, '66:8')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('opening an ayah is a visit, and back returns to the results', async ({ page }) => {
  await page.goto('/quran/18/10');
  await expectOnTop(page, '18:10');
  await expect.poll(() => page.evaluate(() => localStorage.readingPlace)).toContain('"surah":18');
  const place = await page.evaluate(() => localStorage.readingPlace);

  await page.goto(linkTo('وسع كرسيه'));
  await result(page, '2:255').click();
  await expectOnTop(page, '2:255');
  await expect(shownText(page, 'موضع قراءتك لم يتغير')).toBeVisible();
  await button(page, 'رجوع').click();
  await expect(box(page)).toHaveValue('وسع كرسيه');
  await expect(result(page, '2:255')).toBeVisible();
  expect(await page.evaluate(() => localStorage.readingPlace)).toBe(place);
});

test('a reference goes to its ayah', async ({ page }) => {
  await storeSettings(page, { view: 'flow' });
  await page.goto('/search');
  await box(page).fill('2:255');
  await expect(result(page, '2:255')).toBeVisible();
  await box(page).fill('٣٦:٥٨');
  await box(page).press('Enter');
  await expect(ayah(page, '36:58')).toBeVisible();
});

test('a hadith is found without its vowels, and opens', async ({ page }) => {
  await page.goto(linkTo('انما الاعمال بالنيات'));
  await result(page, 'bukhari:1:1').click({ timeout: 60_000 });
  await expect(page).toHaveURL(/library\/bukhari\/bukhari/);
});

test('ayahs show while the library has not arrived', async ({ browser, baseURL }) => {
  const context = await browser.newContext({ baseURL, serviceWorkers: 'block' });
  const held = [];
  await context.route(/library.*\.db/, (route) => held.push(route));
  const page = await context.newPage();
  await page.goto(linkTo('الصمد'));
  await expect(result(page, '112:2')).toBeVisible();
  await expect.poll(() => held.length).toBe(1);
  await expect(shownText(page, 'جارٍ البحث في الكتب')).toBeVisible();
  await box(page).fill('الكوثر');
  await expect(result(page, '108:1')).toBeVisible();
  await context.close();
});

test('what cannot be searched gets a clear answer', async ({ page }) => {
  await page.goto('/search');
  for (const [text, answer] of [
    ['؟!.', 'لا توجد كلمات عربية في بحثك'],
    ['الله '.repeat(2000), 'نص البحث طويل جدًا'],
    ['2:300', 'آيات سورة البقرة من ١ إلى ٢٨٦.'],
    ['ظظظظظظظظ', 'لم نجد نتائج'],
    ['', 'ابحث في القرآن والأذكار والحديث والفقه'],
  ]) {
    await box(page).fill(text);
    await expect(shownText(page, answer)).toBeVisible({ timeout: 60_000 });
  }
});

test('a result opens at its words, far down a hadith, and the marks can be put away', async ({ page }) => {
  await page.goto(linkTo('اسلم تسلم'));
  await filter(page, /^صحيح البخاري/).click({ timeout: 60_000 });
  await page
    .getByTestId(/^result-bukhari/)
    .filter({ hasText: '٤٥٥٣' })
    .click();
  const match = page.getByTestId('current-match').first();
  await expect(match).toBeInViewport();
  expect((await match.textContent()).replace(/\p{M}/gu, '')).toBe('أسلم تسلم');
  await page.reload();
  await expect(match).toBeInViewport();
  await button(page, 'أزل تمييز الكلمات').click();
  await expect(match).toHaveCount(0);
  await expect(page).not.toHaveURL(/match/);
});

test('every match of a long text comes into view in turn', async ({ page }) => {
  await page.goto('/library/bukhari/bukhari:64:185?match=مسطح');
  const status = page.getByText(/^الموضع . من /);
  for (const rank of '١٢٣') {
    await expect(status).toContainText(`الموضع ${rank} من`, { timeout: 60_000 });
    await expect(page.getByTestId('current-match').first()).toBeInViewport();
    await button(page, 'الموضع التالي').click();
  }
});

test('a group chosen for one query does not narrow the next', async ({ page }) => {
  await page.goto(linkTo('الصبر'));
  await filter(page, /^صحيح البخاري/).click({ timeout: 60_000 });
  await expect(page.getByTestId('group-ayah')).toHaveCount(0);
  await box(page).fill('الصلاة');
  await expect(filter(page, /^الكل/)).toBeChecked();
  await expect(page.getByTestId('group-ayah')).toBeVisible();
});

test("a hadith's number leads to it, and is then offered again", async ({ page }) => {
  await page.goto('/search');
  await box(page).fill('البخاري 6405');
  await page.getByTestId('go-to-bukhari:80:100').click({ timeout: 60_000 });
  await expect(page.getByTestId('bukhari:80:100')).toBeVisible();
  await page.goto('/search');
  await expect(page.getByTestId('recent-search')).toHaveText([/البخاري 6405/]);
});

test('a half-remembered ayah comes first, as the nearest wording', async ({ page }) => {
  await page.goto(linkTo('اذا جاءكم فاسق بنبا فتبينوا'));
  await expect(page.getByTestId('group-ayah')).toContainText('أقرب صياغة');
  await expect(page.getByTestId(/^result-/).first()).toHaveAttribute('data-testid', 'result-49:6');
  await box(page).fill('ان جاءكم فاسق بنبا فتبينوا');
  await expect(page.getByTestId('group-ayah')).not.toContainText('أقرب صياغة');
});

test('a root that comes late moves no result', async ({ browser, baseURL }) => {
  const context = await browser.newContext({ baseURL, serviceWorkers: 'block' });
  const page = await context.newPage();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await context.route(/study\.\w+\.db/, (route) => released.then(() => route.continue()));
  await page.goto(linkTo('الرحمن'));
  const first = page.getByTestId('result-1:1');
  await expect(first).toBeVisible();
  const before = await first.boundingBox();
  await expect(button(page, /^الجذر/)).toHaveCount(0);
  release();
  await expect(button(page, /^الجذر/)).toBeVisible();
  expect(await first.boundingBox()).toEqual(before);
  await context.close();
});
