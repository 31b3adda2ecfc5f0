import { copyFileSync } from 'node:fs';
import { serveMedia } from '../test/mediaServer.js';
import { addVideos, offerPack, oldCatalog, packedDatabase } from '../test/packs.js';
import { button, expect, killAndReopen, nameBackend, shownText, tab, test } from './backend.js';

const VIDEO = 'flower.mp4,تفتّح زهرة الربيع,advice,متحدث تجريبي,picture.png,';
const SERMON = 'talk.mp3,تسجيل عن زهرة الربيع,sermon,خطيب تجريبي,,picture.png';

const segment = (page, name) => page.getByRole('radio', { name });
const updateRow = (page) => page.getByTestId('content-update');
const videoRow = (page) => button(page, /^شاهد: تفتّح زهرة الربيع، متحدث تجريبي، في ٥ ثوانٍ/);
const sermonRow = (page) => button(page, /^شغّل: تسجيل عن زهرة الربيع/);
const group = (page, type) => page.getByTestId(`group-${type}`);
const audioState = (page) =>
  page.evaluate(() => ({ paused: window.sound?.paused, played: window.sound?.currentTime > 0.5 }));

/** Pictures have been decoded, and time moves. */
const expectPlaying = (page) =>
  expect
    .poll(() =>
      page
        .locator('video')
        .evaluate((video) => video.currentTime > 0.3 && video.getVideoPlaybackQuality().totalVideoFrames > 0),
    )
    .toBe(true);

test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    const start = HTMLAudioElement.prototype.play;
    HTMLAudioElement.prototype.play = function () {
      window.sound = this;
      return start.call(this);
    };
  }),
);

async function updateFromMe(page, version) {
  await tab(page, 'أنا').click();
  await updateRow(page).click();
  await expect(updateRow(page)).toContainText(`إصدار المحتوى ${version}`);
}

async function search(page, text) {
  await tab(page, 'الرئيسية').click();
  await button(page, /ابحث/).click();
  await page.getByRole('textbox').filter({ visible: true }).fill(text);
}

test('a video and a sermon are published, and the running app updates, finds and plays both', async ({
  page,
  backend,
}) => {
  const firstCheck = page.waitForResponse(`${backend.url}/catalog?since=0`);
  await page.goto('/watch');
  await segment(page, 'النصائح').click();
  await expect(button(page, 'ابدأ من الحلقة الأولى')).toBeVisible();
  await tab(page, 'استمع').click();
  await segment(page, 'الخطب').click();
  await expect(button(page, /^سعود الشريم، خطب/)).toBeVisible();
  expect((await firstCheck).status()).toBe(204);

  await backend.publish(VIDEO, SERMON);
  await updateFromMe(page, '١');
  await tab(page, 'شاهد').click();
  await expect(videoRow(page).locator('img')).toHaveJSProperty('naturalWidth', 1024);
  await tab(page, 'استمع').click();
  await expect(button(page, /^خطيب تجريبي/).locator('img')).toHaveJSProperty('naturalWidth', 1024);

  await search(page, 'زهره الربيع');
  await sermonRow(page).click();
  await expect.poll(() => audioState(page)).toEqual({ paused: false, played: true });
  await videoRow(page).click();
  await expectPlaying(page);
  expect((await audioState(page)).paused).toBe(true);
  await button(page, 'رجوع').click();
  await expect(page.locator('video')).toHaveCount(0);
});

test('an open search shows a pack as soon as it is applied', async ({ page, context }) => {
  const backend = await serveMedia();
  const catalog = packedDatabase('catalog', 1, addVideos(30));
  const library = packedDatabase('library', 1, "UPDATE item_index SET keys = replace(keys, 'درس', 'سرد')");
  offerPack(backend, 1, [catalog, library]);
  backend.misbehave('/catalog?since=0', { holdAt: 5 });
  await nameBackend(context, backend.url);
  await page.goto(`/search?q=${encodeURIComponent('درس')}`);
  const fatwas = await group(page, 'fatwa').innerText();
  await expect.poll(() => backend.requests.length).toBe(1);
  backend.release();
  await expect(group(page, 'video')).toContainText('٣٠ نتيجة', { timeout: 45_000 });
  await expect.poll(() => group(page, 'fatwa').allInnerTexts()).not.toEqual([fatwas]);
  backend.close();
});

test('a pack of 0.6.0 adds its videos and sermons to this release’s books', async ({ page, context }) => {
  const backend = await serveMedia();
  offerPack(backend, 1, [oldCatalog(), { name: 'library', edition: 'old' }]);
  await nameBackend(context, backend.url);
  await page.goto('/watch');
  await expect(page.getByTestId('video:own:d')).toBeVisible();
  backend.close();
  await page.goto(`/search?q=${encodeURIComponent('الخطبة الأولى')}`);
  await expect(button(page, /^شغّل: الخطبة الأولى/)).toBeVisible();
  await page.goto(`/search?q=${encodeURIComponent('أذكار الصباح')}`);
  await expect(group(page, 'fortress')).toBeVisible();
});

test('offline, a downloaded sermon plays, and a video says why it cannot until the network is back', async ({
  page,
  context,
  backend,
}) => {
  await backend.publish(VIDEO, SERMON);
  await page.goto('/listen');
  await segment(page, 'الخطب').click();
  await button(page, /^خطيب تجريبي/).click();
  await button(page.getByTestId(/^sermon:/), /^نزّل/).click();
  await expect(button(page.getByTestId(/^sermon:/), /^احذف/)).toBeVisible();
  await context.setOffline(true);
  await sermonRow(page).click();
  await expect.poll(() => audioState(page)).toEqual({ paused: false, played: true });

  await button(page, 'رجوع').click();
  await tab(page, 'شاهد').click();
  await segment(page, 'النصائح').click();
  await expect(shownText(page, 'أنت غير متصل')).toBeVisible();
  await videoRow(page).click();
  await expect(shownText(page, 'غير متاح دون اتصال')).toBeVisible();
  await context.setOffline(false);
  await expectPlaying(page);
});

test('a downloaded sermon that the operator replaces is fetched again', async ({ page, context, backend }) => {
  const row = page.getByTestId(/^download-sermon:/);
  await backend.publish(SERMON);
  await page.goto('/listen');
  await segment(page, 'الخطب').click();
  await button(page, /^خطيب تجريبي/).click();
  await button(page.getByTestId(/^sermon:/), /^نزّل/).click();
  await expect(button(page.getByTestId(/^sermon:/), /^احذف/)).toBeVisible();
  await button(page, 'رجوع').click();

  copyFileSync('../shared/data/media/shuraim/112.mp3', `${backend.folder}/talk.mp3`);
  await backend.publish('talk.mp3,عنوان جديد,sermon,خطيب تجريبي,,');
  await updateFromMe(page, '٢');
  await button(page, 'التنزيلات').filter({ visible: true }).click();
  await expect(button(row, 'احذف تنزيل عنوان جديد')).toBeVisible();
  await context.setOffline(true);
  await button(row, /^شغّل/).click();
  await expect.poll(() => page.evaluate(() => window.sound?.duration)).toBeLessThan(20);
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test('a video that fails or stalls says so, and plays at another try', async ({ page, backend }) => {
    await backend.publish(VIDEO);
    await page.clock.install();
    await page.goto('/watch');
    await segment(page, 'النصائح').click();
    await page.route('**/*.mp4', (route) => route.fulfill({ status: 503 }));
    await videoRow(page).click();
    await expect(shownText(page, 'تعذّر تشغيل المقطع')).toBeVisible();

    await page.route('**/*.mp4', () => {});
    await button(page, /المحاولة/).click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await page.clock.fastForward(20_000);
    await page.unrouteAll();
    await button(page, /المحاولة/).click();
    await expectPlaying(page);
  });
});

test('a favourite video is listed, and does no harm once a pack removes it', async ({ page, backend }) => {
  await backend.publish(VIDEO);
  await page.goto('/watch');
  await segment(page, 'النصائح').click();
  await button(page, 'أضف إلى المفضلة: تفتّح').click();
  async function expectFavourites(shown) {
    await tab(page, 'أنا').click();
    await button(page, 'المفضلة').click();
    await segment(page, 'المرئيات').click();
    await expect(shown).toBeVisible();
    await button(page, 'رجوع').click();
  }
  await expectFavourites(videoRow(page));
  await backend.publish(SERMON);
  await updateFromMe(page, '٢');
  await expectFavourites(shownText(page, 'لا توجد مرئيات في المفضلة بعد'));
});

test("beside the operator's video, a starter series is one row, which leads to its parts", async ({
  page,
  backend,
}) => {
  await backend.publish(VIDEO);
  await page.goto('/watch');
  await segment(page, 'النصائح').click();
  await expect(videoRow(page)).toBeVisible();
  await button(page, /^سلسلة: صور من حياة الصحابة، .*١٠٨ حلقات$/).click();
  await expect(button(page, /^شاهد: صور من حياة الصحابة ٢،/)).toBeVisible();
  await page.reload();
  await expect(button(page, /^شاهد: صور من حياة الصحابة ٢،/)).toBeVisible();
  await page.goto("/watch/series/'");
  await expect(shownText(page, 'لم نجد هذه الصفحة')).toBeVisible();
});

test('a link to no video says so', async ({ page }) => {
  await page.goto("/watch/video:'");
  await expect(shownText(page, 'لم نجد هذا المقطع')).toBeVisible();
});

test('a kill while a whole pack is swapped in loses nothing, and the list then scrolls to its end', async ({
  page,
  context,
}) => {
  const backend = await serveMedia();
  await nameBackend(context, backend.url);
  backend.misbehave('/catalog?since=0', { status: 204 });
  // All four files of the browser's pool are in use.
  await page.goto('/library/fatwa/fatwa:983');
  await button(page, 'أضف إلى المفضلة').click();
  await button(page, 'رجوع').click();
  await tab(page, 'القرآن').click();
  await page.getByTestId('surah-1').click();
  await expect(page.getByTestId('line-1-2')).toBeVisible();
  await button(page, 'رجوع').click();
  await tab(page, 'أنا').click();
  await expect(updateRow(page)).toContainText('لديك أحدث محتوى');

  offerPack(backend, 1, [packedDatabase('catalog', 1, addVideos(120)), packedDatabase('library', 1)]);
  backend.misbehave('/catalog?since=0', {});
  await updateRow(page).click();
  await expect(updateRow(page)).toContainText(/تثبيت|اكتمل/, { timeout: 45_000 });
  backend.close();
  const reopened = await killAndReopen(page);
  await tab(reopened, 'أنا').click();
  await expect(updateRow(reopened)).toContainText('إصدار المحتوى ١', { timeout: 45_000 });
  await button(reopened, 'المفضلة').click();
  await expect(reopened.getByTestId('fatwa:983')).toBeVisible();
  await button(reopened, 'رجوع').click();

  await tab(reopened, 'شاهد').click();
  await reopened.getByTestId('video:1').hover();
  await expect(async () => {
    await reopened.mouse.wheel(0, 2000);
    await expect(reopened.getByTestId('video:120')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('other tabs are drawn ahead of their use, but no picture is fetched until Watch is opened', async ({
  page,
  backend,
}) => {
  await backend.publish(VIDEO.replace('advice', 'teaching'));
  const pictures = [];
  page.on('request', (request) => /\/media\/files\/|islamhouse/.test(request.url()) && pictures.push(request.url()));
  await page.goto('/');
  await expect(page.getByTestId('surah-1')).toHaveCount(1);
  await expect(updateRow(page)).toContainText('اكتمل التحديث');
  await page.waitForTimeout(500);
  expect(pictures).toEqual([]);
  await tab(page, 'شاهد').click();
  await expect(videoRow(page).locator('img')).toHaveJSProperty('naturalWidth', 1024);
  expect(pictures).not.toEqual([]);
});
