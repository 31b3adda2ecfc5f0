import Database from 'better-sqlite3';
import { ayah, button, expect, killAndReopen, shownText, storeSettings, test } from './app.js';

const readAyahs = (surah) =>
  new Database('content/quran.db', { readonly: true })
    .prepare("SELECT text FROM ayah WHERE encoding = 'kingFahd' AND surah = ? ORDER BY ayah")
    .pluck()
    .all(surah);
const textbox = (page, name) => page.getByRole('textbox', { name });
const choices = (page) => page.getByTestId('quiz-choice');
const review = (page) => page.getByTestId('quiz-review');

async function setUp(page, surah, mode) {
  await page.goto('/quiz');
  await page.getByTestId('quiz-surah').click();
  await textbox(page, 'اسم السورة أو رقمها').fill(surah);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('radio', { name: mode }).click();
}

/** Picks the right choice, or a wrong one, and returns the right one's text. */
async function choose(page, isRight, rightly) {
  await expect(page.getByTestId('quiz-verdict')).toHaveText('');
  const texts = await choices(page).allTextContents();
  expect(new Set(texts).size).toBe(4);
  expect(texts.filter(isRight)).toHaveLength(1);
  await choices(page)
    .nth(texts.findIndex((text) => isRight(text) === rightly))
    .click();
  await expect(page.getByTestId('quiz-verdict')).toHaveText(rightly ? 'إجابة صحيحة' : 'إجابة غير صحيحة');
  return texts.find(isRight);
}

test('check 9: one ayah is too few for "the next ayah"', async ({ page }) => {
  await setUp(page, '108', 'الآية التالية');
  await textbox(page, 'من الآية').fill('3');
  await textbox(page, 'إلى الآية').fill('3');
  await expect(button(page, 'ابدأ الاختبار')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveText('اختر آيتين على الأقل');

  await page.getByRole('radio', { name: 'الكلمة الناقصة' }).click();
  await expect(button(page, 'ابدأ الاختبار')).toBeEnabled();
  for (const [name, typed, refusal] of [
    ['عدد الأسئلة', '31', 'اكتب عددًا من ٥ إلى ٣٠.'],
    ['إلى الآية', '٤', 'اكتب عددًا من ١ إلى ٣.'],
    ['إلى الآية', '۲', 'آية النهاية قبل آية البداية.'],
  ]) {
    await textbox(page, name).fill(typed);
    await expect(shownText(page, refusal)).toBeVisible();
    await expect(button(page, 'ابدأ الاختبار')).toBeDisabled();
  }
});

test('a mistake shows its ayah, opens the Reader, is kept in the history and returns for review', async ({ page }) => {
  await storeSettings(page, { view: 'flow' });
  const ayahs = readAyahs(108);
  const is = (number) => (text) => text === ayahs[number - 1];
  await page.clock.install();
  await setUp(page, 'الكوثر', 'الآية التالية');
  await expect(shownText(page, 'الحد الأقصى سؤالان.')).toBeVisible();
  await button(page, 'ابدأ الاختبار').click();
  await choose(page, is(2), false);
  await expect(page.getByTestId('asked-ayah')).toHaveText(`${ayahs[1]} ٢`);
  await button(page, 'افتح في المصحف').click();
  await expect(ayah(page, '108:2')).toBeVisible();
  await expect(shownText(page, 'موضع قراءتك لم يتغير')).toBeVisible();
  await button(page, 'رجوع').click();
  await button(page, 'السؤال التالي').click();
  await choose(page, is(3), true);
  await button(page, 'اعرض النتيجة').click();
  await expect(page.getByTestId('quiz-score')).toHaveText('١ من ٢');
  await button(page, /^تم$/).click();

  for (const next of ['غدًا', 'بعد ٣ أيام']) {
    await expect(review(page)).toHaveText('للمراجعة اليوم: سؤال واحد');
    await button(page, 'راجع أخطائي').click();
    await choose(page, is(2), true);
    await button(page, 'اعرض النتيجة').click();
    await button(page, /^تم$/).click();
    await expect(review(page)).toHaveText(`مراجعتك القادمة ${next}`);
    await page.clock.fastForward('24:00:00');
  }

  await button(page, 'الاختبارات السابقة').click();
  await expect(page.getByTestId('quiz-attempt')).toHaveText([/سورة الكوثر.*١ من ٢/s]);
  await page.getByTestId('quiz-attempt').click();
  await page.reload();
  await expect(page.getByTestId('asked-ayah')).toHaveText(`${ayahs[1]} ٢`);
});

test('only the right word is drawn in the gap, and a kill loses no mistake', async ({ page }) => {
  const [first] = readAyahs(112);
  await setUp(page, 'الإخلاص', 'الكلمة الناقصة');
  await button(page, 'ابدأ الاختبار').click();
  const asked = page.getByTestId('asked-ayah');
  const gapped = await asked.textContent();
  const fits = (word) => gapped.replace(/\u00a0+؟\u00a0{7}/, word) === `${first}\u00a0١`;
  const word = await choose(page, fits, false);
  expect(first.split(' ')).toContain(word);
  expect(await asked.textContent()).toBe(`${first}\u00a0١`);

  await button(page, 'رجوع').click();
  await button(page, 'أنهِ الاختبار').click();
  await expect(review(page)).toHaveText('للمراجعة اليوم: سؤال واحد');
  const reopened = await killAndReopen(page);
  await reopened.goto('/quiz');
  await button(reopened, 'راجع أخطائي').click();
  expect(await reopened.getByTestId('asked-ayah').textContent()).toBe(gapped);
});

test("the browser's back button asks before it drops a test", async ({ page }) => {
  await page.goto('/');
  await button(page, 'اختبار الحفظ').click();
  await button(page, 'ابدأ الاختبار').click();
  await choices(page).first().click();
  await page.evaluate(() => history.back());
  await button(page, 'إلغاء').click();
  await expect(page).toHaveURL('/quiz');
  await expect(button(page, 'السؤال التالي')).toBeEnabled();
});

test('an empty history says so, and a link to an unknown result ends at "not found"', async ({ page }) => {
  await page.goto('/quiz/history');
  await expect(shownText(page, 'لا توجد اختبارات بعد')).toBeVisible();
  await page.goto('/quiz/history/none');
  await expect(shownText(page, 'لم نجد هذه الصفحة')).toBeVisible();
});
