import { writeBackup } from '../src/utils/storage/backup/rules/file.js';
import { sha256 } from '../test/packs.js';
import { expectAccessible } from './access.js';
import { ayah, button, expect, killAndReopen, shownText, storeSettings, test } from './app.js';
import { readAyahs } from './mushaf.js';
import { exportedData, importFile } from './storage.js';

const textbox = (page, name) => page.getByRole('textbox', { name });
const choices = (page) => page.getByTestId('quiz-choice');
const review = (page) => page.getByTestId('quiz-review');
const radio = (page, name) => page.getByRole('radio', { name });

/** Makes the app's draws the same in every run. */
const seedDraws = (page) =>
  page.addInitScript(() => {
    let seed = 1;
    Math.random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  });

async function setUp(page, surah, mode) {
  await page.goto('/quiz');
  await page.getByTestId('quiz-surah').click();
  await textbox(page, 'اسم السورة أو رقمها').fill(surah);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await radio(page, mode).click();
}

/** Picks the right choice, or a wrong one, and returns the right one's text. */
async function choose(page, isRight, rightly, count = 4) {
  await expect(page.getByTestId('quiz-verdict')).toHaveText('');
  const texts = await choices(page).allTextContents();
  expect(new Set(texts).size).toBe(count);
  expect(texts.filter(isRight)).toHaveLength(1);
  await choices(page)
    .nth(texts.findIndex((text) => isRight(text) === rightly))
    .click();
  await expect(page.getByTestId('quiz-verdict')).toHaveText(rightly ? 'إجابة صحيحة' : 'إجابة غير صحيحة');
  // No wrong choice keeps its words.
  expect((await choices(page).allTextContents()).filter((left) => texts.some((text) => left.startsWith(text)))).toEqual(
    [expect.stringContaining(texts.find(isRight))],
  );
  return texts.find(isRight);
}

test('check 9: one ayah is too few for "the next ayah"', async ({ page }) => {
  await setUp(page, '108', 'الآية التالية');
  await textbox(page, 'من الآية').fill('3');
  await textbox(page, 'إلى الآية').fill('3');
  await expect(button(page, 'ابدأ الاختبار')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveText('اختر آيتين على الأقل');

  await radio(page, 'الكلمة الناقصة').click();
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

test('a test of pages crosses surahs, asks what comes before, and names each mistake', async ({ page }) => {
  await page.goto('/quiz?pages=604');
  await expect(textbox(page, 'إلى الصفحة')).toHaveValue('٦٠٤');
  await radio(page, 'الآية السابقة').click();
  await textbox(page, 'عدد الأسئلة').fill('30');
  await expect(shownText(page, 'الحد الأقصى ١٢ سؤالًا.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'ابدأ الاختبار').click();
  for (const surah of [114, 113, 112]) {
    const ayahs = readAyahs(surah);
    for (let shown = ayahs.length; shown > 1; shown -= 1) {
      await expect(page.getByTestId('shown-ayah')).toContainText(ayahs[shown - 1]);
      await choose(page, (text) => ayahs[shown - 2].startsWith(text.replace('\u00a0…', '')), shown > 2);
      if (surah === 114 && shown === 2) await expectAccessible(page);
      await button(page, /السؤال التالي|اعرض النتيجة/).click();
    }
  }
  await expect(page.getByTestId('quiz-score')).toHaveText('٩ من ١٢');
  await button(page, /^تم$/).click();
  await expect(review(page)).toHaveText('للمراجعة اليوم: ٣ أسئلة');
  await button(page, 'الاختبارات السابقة').click();
  await expect(page.getByTestId('quiz-attempt')).toHaveText([/صفحة\s٦٠٤.*٩ من ١٢.*الآية السابقة/s]);
  await page.getByTestId('quiz-attempt').click();
  await expect(page.getByTestId('asked-ayah')).toHaveText([112, 113, 114].map((surah) => `${readAyahs(surah)[0]} ١`));
});

test('a test of a juz refuses a bad number, and asks its ayahs', async ({ page }) => {
  await page.goto('/quiz');
  await radio(page, 'جزء').click();
  await textbox(page, 'رقم الجزء').fill('31');
  await expect(shownText(page, 'اكتب عددًا من ١ إلى ٣٠.')).toBeVisible();
  await expect(button(page, 'ابدأ الاختبار')).toBeDisabled();
  await textbox(page, 'رقم الجزء').fill('٢');
  await button(page, 'ابدأ الاختبار').click();
  const shown = (await page.getByTestId('shown-ayah').last().textContent()).replace(/\u00a0[٠-٩]+$/, '');
  expect(readAyahs(2).slice(141, 252)).toContain(shown);
});

test('a look-alike offers two wordings, tells where the wrong one belongs, and opens both', async ({ page }) => {
  const right = readAyahs(2)[47];
  await setUp(page, '2', 'المتشابهات');
  await textbox(page, 'من الآية').fill('48');
  await textbox(page, 'إلى الآية').fill('48');
  await button(page, 'ابدأ الاختبار').click();
  await expect(page.getByTestId('quiz-gap')).toBeInViewport();
  await expectAccessible(page);
  await choose(page, (text) => right.includes(text), false, 2);
  await expect(page.getByTestId('asked-ayah')).toHaveText(`${right} ٤٨`);
  await expect(shownText(page, 'ما اخترته ورد في سورة البقرة، الآية ١٢٣')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'قارن بين الآيتين').click();
  await expect(page.getByTestId('similar-2-123')).toBeVisible();
  await button(page, 'رجوع').click();
  await button(page, 'اعرض النتيجة').click();
  await expect(page.getByTestId('quiz-score')).toHaveText('صفر من ١');
});

test('a test of what is memorized asks only that, and a mistake makes its page due', async ({ page }) => {
  await page.clock.setFixedTime('2027-03-10T12:00:00');
  await page.goto('/quiz?scope=memorized');
  await expect(button(page, 'حدّد ما تحفظه')).toBeVisible();
  await expect(button(page, 'ابدأ الاختبار')).toBeDisabled();
  await expectAccessible(page);

  const schedule = { stability: 30, difficulty: 5, seen_on: '2027-03-09', interval_days: 30, revisions: 3 };
  const surah112 = { page: 604, known: '1111'.padEnd(15, '0'), ...schedule, recent_left: 0, updated_at: 1 };
  await page.goto('/backup');
  await importFile(page, await writeBackup({ format: 8, exportedAt: 0, tables: { hifz_page: [surah112] } }, sha256));
  await expect(shownText(page, 'استُعيدت نسخة')).toBeVisible();
  await page.goto('/quiz?scope=memorized');
  await expect(shownText(page, 'الحد الأقصى ٣ أسئلة.')).toBeVisible();
  await button(page, 'ابدأ الاختبار').click();
  for (const [at, next] of readAyahs(112).slice(1).entries()) {
    await expect(page.getByTestId('shown-ayah')).toContainText(readAyahs(112)[at]);
    await choose(page, (text) => text === next, at > 0);
    await button(page, /السؤال التالي|اعرض النتيجة/).click();
  }
  await button(page, /^تم$/).click();
  await expect(review(page)).toHaveText('للمراجعة اليوم: سؤال واحد');
  await page.goto('/backup');
  expect((await exportedData(page)).tables).toMatchObject({
    hifz_page: [{ page: 604, slipped_on: '2027-03-10' }],
    hifz_slip: [{ surah: 112, ayah: 2, word: 0 }],
    quiz_attempt: [{ kind: 'memorized', correct: 2, total: 3 }],
  });
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1024, height: 768 },
]) {
  test(`on the longest ayah, the gap and every choice are in view at ${viewport.width} px`, async ({ page }) => {
    async function startOn(from, to, mode) {
      await radio(page, mode).click();
      await textbox(page, 'من الآية').fill(from);
      await textbox(page, 'إلى الآية').fill(to);
      await button(page, 'ابدأ الاختبار').click();
      await expect(choices(page)).toHaveCount(4);
    }
    async function expectInView(asked) {
      for (const part of [asked, ...(await choices(page).all())]) await expect(part).toBeInViewport({ ratio: 0.99 });
      await button(page, 'رجوع').click();
    }
    await page.setViewportSize(viewport);
    await seedDraws(page);
    await setUp(page, '2', 'الكلمة الناقصة');
    for (let draw = 0; draw < 6; draw += 1) {
      await startOn('282', '282', 'الكلمة الناقصة');
      await expectInView(page.getByTestId('quiz-gap'));
    }
    if (viewport.height < 700) return;
    await startOn('282', '283', 'الآية التالية');
    await expectInView(page.getByTestId('shown-ayah').getByText('٢٨٢', { exact: true }));
    await startOn('281', '282', 'الآية السابقة');
    await expectInView(page.getByTestId('shown-ayah'));
  });
}
