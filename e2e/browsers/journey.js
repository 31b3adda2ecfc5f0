import assert from 'node:assert/strict';
import Database from 'better-sqlite3';
import { button, pageOf, testId, text } from './page.js';

const NOTE = 'للمراجعة';
const BACK = button('رجوع');
const TASBIH = button('المسبحة');

/** Reads, bookmarks, searches and counts, and finds it all again after a restart. */
export async function useTheApp(t, browser, site) {
  const page = pageOf(browser, site);
  const expectCount = (count) =>
    page.waitFor(async () => (await page.textOf(testId('tasbih-count'))) === count, `a count of ${count}`);

  await t.test('a link opens its ayah, letter for letter, in its font and from the right', async () => {
    await page.open('/quran/2/255');
    const { element } = await page.see(testId('ayah-2-255'));
    const stored = new Database('content/quran.db', { readonly: true })
      .prepare("SELECT text FROM ayah WHERE encoding = 'kingFahd' AND surah = 2 AND ayah = 255")
      .pluck()
      .get();
    assert.equal(await page.textOf(testId('ayah-2-255')), `${stored}\u00a0٢٥٥`);
    const style = await page.run((ayah) => {
      const { direction, fontFamily } = getComputedStyle(ayah);
      return [
        direction,
        [...document.fonts].find(({ family }) => fontFamily.includes(family.replaceAll('"', '')))?.status,
      ];
    }, element);
    assert.deepEqual(style, ['rtl', 'loaded']);
  });

  await t.test('a bookmark is saved', async () => {
    await page.tap(testId('ayah-2-255'));
    await page.tap(button('ضع علامة'));
    await page.type(NOTE);
    await page.tap(button('احفظ العلامة'));
    await page.see(text('حُفظت العلامة'));
  });

  await t.test('the tasbih counts every tap', async () => {
    await page.tap(BACK);
    await page.tap(TASBIH);
    for (const count of ['١', '٢', '٣']) {
      await page.tap(testId('tasbih-tap'));
      await expectCount(count);
    }
  });

  await t.test('a search finds an ayah and a hadith, and opens them', async () => {
    await page.tap(BACK);
    await page.tap(button('ابحث في القرآن والكتب'));
    await page.type('الرحمن');
    await page.tap(testId('result-1:1'));
    await page.see(testId('ayah-1-1'));
    await page.tap(BACK);
    await page.type('انما الاعمال بالنيات');
    await page.tap(testId('result-bukhari:1:1'));
    await page.see(testId('bukhari:1:1'));
  });

  await t.test('nothing failed out of sight', async () => {
    // A browser may refuse to keep the screen awake.
    const errors = (await page.errors()).filter((line) => !line.startsWith('keep the screen awake'));
    assert.deepEqual(errors, []);
  });

  await t.test('the place, the bookmark and the count outlive a restart', async () => {
    await browser.restart();
    await page.open('/');
    await page.tap(testId('continue-reading'));
    await page.see(testId('ayah-2-255'));
    await page.tap(BACK);
    await page.tap(TASBIH);
    await expectCount('٣');
    await page.open('/bookmarks');
    await page.see(text(NOTE));
  });
}
