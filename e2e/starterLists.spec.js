// A fresh install with no key and no backend. One server on loopback stands in for the publishers.
import { readFileSync } from 'node:fs';
import { expectAccessible } from './access.js';
import { ayah, button, expect, killAndReopen, shownText, tab, test } from './media.js';

const SOUNDS = '/d1.islamhouse.com/data/ar/ih_sounds';
const FIRST_SERMON = `${SOUNDS}/single_02/ar-Alkhalayil-Almhmdyh.mp3`;
const KIDS = '/d1.islamhouse.com/data/ar/ih_videos/mp4/chain/kids';
const KIDS_PICTURE = '/d1.islamhouse.com/data/ar/ih_videos/pic/pic_index/2837399.jpg';
/** 37 s. The film at hand is too short to have a place in it, and a video element plays sound alone too. */
const LONGER = readFileSync('../shared/data/media/shuraim/001.mp3');

const segment = (page, name) => page.getByRole('radio', { name });
const filter = (page) => page.getByRole('textbox').filter({ visible: true });
const shownButton = (page, name) => button(page, name).filter({ visible: true });
const back = (page) => shownButton(page, 'رجوع').click();
const miniPlayer = (page) => page.getByTestId('mini-player').filter({ visible: true });
const video = (page) => page.locator('video');

/** The browser has decoded and played a second of a file whose path ends so. */
const expectPlayed = (page, end) =>
  expect.poll(() => page.evaluate('[...window.played]')).toContainEqual(expect.stringMatching(`${end}$`));

test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    window.played = new Set();
    const start = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      window.sound = this;
      this.addEventListener('timeupdate', () => this.currentTime > 1 && window.played.add(this.currentSrc));
      return start.call(this);
    };
  }),
);

async function openSermons(page, speaker) {
  await page.goto('/listen');
  await segment(page, 'الخطب').click();
  await filter(page).fill(speaker);
  await page.getByTestId(/^speaker:/).click();
}

async function openSheet(page, id) {
  await page.goto(`/quran/${id.replace(':', '/')}`);
  await ayah(page, id).click({ position: { x: 150, y: 20 } });
}

test.describe('sermons', () => {
  test('speaker, series and track lead to a lesson, which shows its duration', async ({ page }) => {
    await openSermons(page, 'ابن عثيمين');
    await filter(page).fill('حلية');
    await button(page, /^حلية طالب العلم/).click();
    await expect(
      page
        .getByTestId(/^sermon:/)
        .filter({ visible: true })
        .first(),
    ).toContainText('١:٢٢:٢٠');
    await button(page, /^شغّل: حلية طالب العلم - ١،/).click();
    await expectPlayed(page, '/sounds.binothaimeen.net/.*/hilyat_talib_al3ilm_othaimeen_L_01.mp3');

    await openSermons(page, 'العصيمي');
    await button(page, /^تقريرات/).click();
    await expect(button(page, /^شغّل: التقريرات على شرح لامية/)).toContainText(/١٣١\sم\.ب/);
  });

  test('a sermon with no duration gains one, and keeps it once finished', async ({ page, media }) => {
    media.put(FIRST_SERMON, LONGER);
    await openSermons(page, 'السديس');
    const sermon = (shown) => button(shown, /: الشمائل النبوية/).filter({ hasNotText: 'السديس' });
    await expect(sermon(page)).not.toContainText(':');
    await sermon(page).click();
    await expectPlayed(page, FIRST_SERMON);
    await page.evaluate(() => (window.sound.currentTime = 36.5));
    await expect(miniPlayer(page)).toContainText('الحج موسم الخيرات');
    await back(page);
    await tab(page, 'الرئيسية').click();
    await expect(page.getByTestId('continue-listening')).toContainText('الحج موسم الخيرات');

    const reopened = await killAndReopen(page);
    await openSermons(reopened, 'السديس');
    await expect(sermon(reopened)).toContainText('٠:٣٧');
  });

  for (const [name, fault] of [
    ['that says so', { status: 404 }],
    ['whose reply the browser may not read', { status: 404, noCors: true }],
  ]) {
    test(`a dead address ${name} is named, and the next sermon plays`, async ({ page, media }) => {
      media.misbehave(FIRST_SERMON, fault);
      await openSermons(page, 'السديس');
      await button(page, /^شغّل: الشمائل النبوية/).dblclick();
      await expect(shownText(page, 'رابط «الشمائل النبوية والخلائل المحمدية» لا يعمل')).toBeVisible();
      await expect(miniPlayer(page)).toContainText('الحج موسم الخيرات');
      await expectPlayed(page, '.mp3');
    });
  }
});

test.describe('videos', () => {
  test('one plays from each segment, and Watch asks only for the picture that it shows', async ({ page, media }) => {
    await page.goto('/');
    await expect(page.getByTestId('hijri-date')).toBeVisible();
    expect(media.requests).toEqual([]);
    await tab(page, 'شاهد').click();
    await expect(page.getByTestId(/^series:/).locator('img')).toHaveJSProperty('naturalWidth', 1024);
    expect([...new Set(media.requests.map(({ path }) => path))]).toEqual([KIDS_PICTURE]);

    for (const [name, title, file] of [
      ['التعليم', 'العقيدة - الجزء الأول', 'ar_01_akidah.mp4'],
      ['النصائح', 'صور من حياة الصحابة ١', 'ar-01-alsahaba.mp4'],
      ['الدروس', 'حج المريض ( أحكام الحج )', 'ar_01_hajj_almreed.mp4'],
    ]) {
      await segment(page, name).click();
      await button(page, `شاهد: ${title}،`).click();
      await expectPlayed(page, file);
      expect(await video(page).evaluate((film) => film.getVideoPlaybackQuality().totalVideoFrames)).toBeGreaterThan(0);
      await back(page);
    }
  });

  test('one keeps its place and speed, is not offered on Home, and leads to the next part', async ({ page, media }) => {
    media.put(`${KIDS}/ar_01_akidah.mp4`, LONGER);
    await page.goto('/watch');
    await button(page, 'ابدأ من الحلقة الأولى').dblclick();
    await expectPlayed(page, 'ar_01_akidah.mp4');
    await segment(page, 'سرعة ١٫٥').click();
    await expect(video(page)).toHaveJSProperty('playbackRate', 1.5);
    await video(page).evaluate(async (film) => {
      film.pause();
      film.currentTime = 20;
      await new Promise((seeked) => film.addEventListener('seeked', seeked));
    });
    await expectAccessible(page);
    const [film, next] = await Promise.all([video(page), button(page, /^التالي/)].map((one) => one.boundingBox()));
    expect(film.y + film.height).toBeLessThanOrEqual(next.y);
    await back(page);
    await expect(shownText(page, 'توقفت عند ٠:٢٠')).toBeVisible();
    // Writes take turns, so once the favourite is listed the place is on the disk too.
    await button(page, 'أضف إلى المفضلة: العقيدة - الجزء الأول').click();
    await tab(page, 'أنا').click();
    await shownButton(page, 'المفضلة').click();
    await segment(page, 'المرئيات').click();
    await expect(shownButton(page, /^شاهد: العقيدة - الجزء الأول، مالا يسع/)).toBeVisible();

    const reopened = await killAndReopen(page);
    await tab(reopened, 'شاهد').click();
    await button(reopened, 'تابع: العقيدة - الجزء الأول').click();
    await expect(reopened.getByTestId('continue-listening')).toHaveCount(0);
    await expectPlayed(reopened, 'ar_01_akidah.mp4');
    expect(await video(reopened).evaluate((film) => [film.played.start(0), film.playbackRate])).toEqual([20, 1.5]);
    await button(reopened, 'التالي: العقيدة - الجزء الثاني').dblclick();
    await expectPlayed(reopened, 'ar_02_akidah.mp4');
    await expect(video(reopened)).toHaveJSProperty('playbackRate', 1.5);
    await expect(video(reopened)).toHaveJSProperty('ended', true);
    await back(reopened);
    await expect(button(reopened, /^شاهد: العقيدة - الجزء الثاني.*شاهدته/)).toBeVisible();
    await expect(button(reopened, 'تابع: العقيدة - الجزء الثالث')).toBeVisible();
  });

  test('a missing picture leaves its placeholder, and a dead part says so and offers the next', async ({
    page,
    media,
  }) => {
    media.misbehave(KIDS_PICTURE, { status: 404 });
    media.misbehave(`${KIDS}/ar_01_akidah.mp4`, { status: 404 });
    await page.goto('/watch');
    await expect.poll(() => media.requests.map(({ path }) => path)).toContain(KIDS_PICTURE);
    await expect(page.getByTestId(/^series:/).locator('img')).toHaveCount(0);
    await expect(page.getByTestId(/^series:/).locator('svg')).toBeVisible();
    await button(page, 'ابدأ من الحلقة الأولى').click();
    await expect(shownText(page, 'رابط هذا المقطع لا يعمل')).toBeVisible();
    await button(page, /^التالي/).click();
    await expectPlayed(page, 'ar_02_akidah.mp4');
  });
});

test("each tafsir plays from the ayah's sheet, which keeps the choice", async ({ page }) => {
  for (const [id, name, file] of [
    ['tafsir:saadi', 'تفسير السعدي', 'ar_112_Tafceer_Saadi_Al-Ahmad.mp3'],
    ['tafsir:1', 'الخلاصة من تفسير الطبري', 'tabri/112.mp3'],
    ['tafsir:mukhtasar', 'المختصر في التفسير', 'ar-112-mokhtasar-fe-tafceer.mp3'],
  ]) {
    await openSheet(page, '112:1');
    await button(page, 'غيّر التفسير الصوتي').click();
    await page.getByTestId(id).click();
    await button(page, `تفسير صوتي: ${name}`).click();
    await expectPlayed(page, file);
  }
  await openSheet(page, '16:80');
  await expect(button(page, 'تفسير صوتي: المختصر في التفسير')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'غيّر التفسير الصوتي').click();
  await expect(page.getByTestId('tafsir:1')).toContainText('ليس فيه مقطع لهذه الآية');
});

test('search finds a sermon and a video by title, series or speaker, in Latin letters too', async ({ page }) => {
  await page.goto('/search');
  for (const [text, name] of [
    ['الشمائل النبويه', /^شغّل: الشمائل النبوية/],
    ['Sudais', /^شغّل: الشمائل النبوية/],
    ['اطفال المسلمين جهله', /^شاهد: العقيدة - الجزء الأول/],
    ['الشويعر', /^شاهد: حج المريض \( أحكام الحج/],
  ]) {
    await filter(page).fill('zzzz');
    await expect(shownText(page, 'لا توجد كلمات عربية في بحثك')).toBeVisible();
    await filter(page).fill(text);
    await expect(button(page, name)).toBeVisible();
  }
});

test('reciters open with the recent, and the picker marks who is followed and who is downloaded', async ({ page }) => {
  const order = () =>
    page
      .getByRole('heading')
      .or(page.getByTestId(/^reciter:/))
      .filter({ visible: true });
  await page.goto('/listen');
  await expect(order().nth(1)).toHaveText('من أشهر القرّاء');
  await filter(page).fill('علي الحذيفي');
  await page.getByTestId('reciter:74').click();
  await page.getByTestId('recitation:74').click();
  await button(page, 'نزّل سورة الفاتحة').click();
  await expect(button(page, 'احذف تنزيل سورة الفاتحة')).toBeVisible();
  await button(page, /^شغّل: سورة الفاتحة/).click();
  await expectPlayed(page, '(blob:.*|001.mp3)');
  await back(page);
  await back(page);
  await filter(page).fill('');
  await expect(order().nth(1)).toHaveText('استمعت إليهم مؤخرًا');
  await expect(order().nth(2)).toContainText('الحذيفي');

  await openSheet(page, '1:1');
  await page.getByTestId('reciter').click();
  const marks = async (id) => (await page.getByTestId(`recitation:${id}`).innerText()).match(/تظليل|منزَّلة/g);
  await expect.poll(() => Promise.all([74, 118, 31, 112].map(marks))).toEqual([['منزَّلة'], ['تظليل'], ['تظليل'], null]);
});
