import { button, expect, shownText, tab, test } from './media.js';

const segment = (page, name) => page.getByRole('radio', { name });
const filter = (page) => page.getByRole('textbox').filter({ visible: true });
const row = (page, id) => page.getByTestId(id).filter({ visible: true });
const play = (page, id) => button(row(page, id), /^شغّل/).click();

/** The top of the list: rows are placed by position, not by their order in the page. */
const topRow = (page, pattern) =>
  row(page, pattern).evaluateAll(
    (rows) => rows.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)[0]?.dataset.testid,
  );

/** The browser has decoded and played a second of the file at this path. */
const expectHeard = (page, path) => expect.poll(() => page.evaluate('[...window.heard]')).toContain(path);

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.heard = new Set();
    const start = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      const note = () => this.currentTime > 1 && window.heard.add(new URL(this.currentSrc).pathname);
      this.addEventListener('timeupdate', note);
      return start.call(this);
    };
  }),
);

test('one track plays from each segment', async ({ page }) => {
  await page.goto('/');
  await tab(page, 'استمع').click();
  await filter(page).fill('الشريم سعود');
  await row(page, 'reciter:31').click();
  await play(page, 'recitation:31:1');
  await expectHeard(page, '/shuraim/001.mp3');
  await button(page, 'رجوع').click();

  await segment(page, 'التفسير').click();
  await row(page, 'tafsir:1').click();
  await filter(page).fill('الاخلاص');
  await play(page, 'tafsir:1:314');
  await expectHeard(page, '/server17.mp3quran.net/tafseer/tabri/112.mp3');
  await button(page, 'رجوع').click();

  await segment(page, 'الأدعية').click();
  await row(page, 'supplication:fortress:chapter:1').click();
  await play(page, 'supplication:fortress:2');
  await expectHeard(page, '/www.hisnmuslim.com/audio/ar/2.mp3');
  await button(page, 'رجوع').click();

  await segment(page, 'الفتاوى').click();
  await filter(page).fill('الربا');
  await button(page, /^الربا والصرف/).click();
  await play(page, 'ruling:fatwa:983');
  await expectHeard(page, '/files.zadapps.info/binbaz.org.sa/fatawa/jame3_kabeer/fjk1_12.mp3');
  await button(row(page, 'ruling:fatwa:983'), /^أوقف مؤقتًا/).click();
  await expect(button(row(page, 'ruling:fatwa:983'), /^شغّل/)).toBeVisible();
});

test('a reciter is found however his name is spaced, and as a favourite comes first', async ({ page }) => {
  await page.goto('/listen');
  await filter(page).fill('زززز');
  await expect(shownText(page, 'لم نجد ما يطابق بحثك')).toBeVisible();
  await filter(page).fill('عبد الباسط');
  await button(page, /عبدالباسط عبدالصمد/).click();
  await expect(button(page, /ورش عن نافع، مرتل/)).toBeVisible();
  await button(page, 'أضف إلى المفضلة').click();
  await expect(button(page, 'أزل من المفضلة')).toBeVisible();

  await page.goto('/listen');
  await expect.poll(() => topRow(page, /^reciter:/)).toBe('reciter:51');
});

test('offline, the list marks what was not downloaded, and the rest plays', async ({ page, context, media }) => {
  await page.goto('/listen/recitation:31');
  await button(page, 'نزّل سورة الفاتحة').click();
  await expect(button(page, 'احذف تنزيل سورة الفاتحة')).toBeVisible();
  await context.setOffline(true);
  media.close();

  await expect(row(page, 'recitation:31:2')).toContainText('غير متاح دون اتصال');
  await expect(row(page, 'recitation:31:1')).not.toContainText('غير متاح');
  await play(page, 'recitation:31:1');
  await expect.poll(() => page.evaluate('window.heard.size')).toBe(1);

  await context.setOffline(false);
  await expect(row(page, 'recitation:31:2')).not.toContainText('غير متاح');
});

test('the tab leads to Downloads', async ({ page }) => {
  await page.goto('/listen');
  await button(page, 'التنزيلات').click();
  await expect(page).toHaveURL(/\/downloads$/);
});

for (const link of ['/listen/recitation:0', "/listen/speaker/'"]) {
  test(`${link} ends in a message`, async ({ page }) => {
    await page.goto(link);
    await expect(shownText(page, 'لم نجد هذه الصفحة')).toBeVisible();
  });
}

test('search finds a reciter and a track, and favourites keep both', async ({ page }) => {
  await page.goto(`/search?q=${encodeURIComponent('سعود الشريم')}`);
  await row(page, 'reciter:31').click();
  await button(page, 'أضف إلى المفضلة').click();
  await expect(button(page, 'أزل من المفضلة')).toBeVisible();

  await page.goto(`/search?q=${encodeURIComponent('الفاتحة الشريم')}`);
  await play(page, 'recitation:31:1');
  await expectHeard(page, '/shuraim/001.mp3');
  await button(page, /^افتح المشغّل/).click();
  await button(page, 'أضف إلى المفضلة').click();
  await expect(button(page, 'أزل من المفضلة')).toBeVisible();

  await page.goto('/favourites');
  await segment(page, 'الصوتيات').click();
  await expect(row(page, 'reciter:31')).toBeVisible();
  await button(row(page, 'recitation:31:1'), /^أزل من المفضلة/).click();
  await expect(row(page, 'recitation:31:1')).toBeHidden();
  await button(page, 'تراجع').click();
  await expect(row(page, 'recitation:31:1')).toBeVisible();
});

test('a text with a recording plays it', async ({ page }) => {
  await page.goto('/library/fatwa/fatwa:983');
  await button(page, 'استمع').click();
  await expectHeard(page, '/files.zadapps.info/binbaz.org.sa/fatawa/jame3_kabeer/fjk1_12.mp3');
});
