import { readFileSync } from 'node:fs';
import { serveMedia } from '../test/mediaServer.js';
import { button, expect, killAndReopen, recitationPath, shownText, test } from './media.js';

const PATH = recitationPath('shuraim', 1);
const FATIHA = readFileSync(`../shared/data/media${PATH}`);
const OTHER = readFileSync(`../shared/data/media${recitationPath('hudhaifi', 1)}`);
const RETRIES = { timeout: 60_000 };

const listRow = (page, surah) => page.getByTestId(`recitation:31:${surah}`).filter({ visible: true });
const downloadRow = (page, surah) => page.getByTestId(`download-recitation:31:${surah}`);
const download = (page, surah) => button(listRow(page, surah), /^نزّل/).click();
const expectDone = (row) => expect(button(row, /^احذف تنزيل/)).toBeVisible(RETRIES);
const requestsFor = (media, path) => media.requests.filter((request) => request.path === path);

/** The audio files in the browser's storage, finished or not, by the end of their names. */
const storedAudio = (page) =>
  page
    .evaluate(async () => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('downloads', { create: true });
      const found = [];
      for await (const [name, handle] of folder) {
        const ending = /\.mp3(\.part)?$/.exec(name)?.[0];
        if (ending) found.push([ending, new Uint8Array(await (await handle.getFile()).arrayBuffer()).join()]);
      }
      return found;
    })
    .then((found) => found.map(([ending, bytes]) => [ending, Buffer.from(bytes ? bytes.split(',').map(Number) : [])]));

async function expectOnlyStored(page, bytes) {
  // A cancelled row goes before its file does.
  const compared = async () => (await storedAudio(page)).map(([ending, content]) => [ending, content.equals(bytes)]);
  await expect(async () => expect(await compared()).toEqual([['.mp3', true]])).toPass({ timeout: 15_000 });
}

/** Leaves surah 1 waiting offline with 100,000 bytes stored, and the server mended. */
async function loseNetworkMidway(page, media) {
  media.misbehave(PATH, { holdAt: 100_000, times: 1 });
  await download(page, 1);
  await expect(listRow(page, 1)).toContainText(/[١-٩][٠-٩]*\sك.ب من ٣٥٤/);
  await page.context().setOffline(true);
  await expect.poll(async () => (await storedAudio(page).catch(() => []))[0]?.[1].length).toBeGreaterThan(0);
}

test('check 4: a downloaded surah plays offline, and another says that it cannot', async ({ page, context, media }) => {
  await context.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.sounding = this;
      return play.call(this);
    };
  });
  await page.goto('/listen/recitation:31');
  await download(page, 1);
  await expectDone(listRow(page, 1));
  await expectOnlyStored(page, FATIHA);
  await page.evaluate(() => navigator.serviceWorker.ready);

  media.close();
  await context.setOffline(true);
  await page.reload();
  await button(listRow(page, 1), /^شغّل/).click();
  await expect.poll(() => page.evaluate('window.sounding?.currentTime')).toBeGreaterThan(1);
  await expect(listRow(page, 2)).toContainText('غير متاح دون اتصال');
  await button(listRow(page, 2), /^شغّل/).click();
  await expect(page.getByRole('alert')).toHaveText('غير متاح دون اتصال');

  await page.goto('/downloads');
  await button(page, 'شغّل سورة الفاتحة').click();
  await expect.poll(() => page.evaluate('window.sounding?.currentTime')).toBeGreaterThan(1);
});

test('check 5: under Wi-Fi only a download waits on cellular, and starts on Wi-Fi', async ({ page, media }) => {
  await page.addInitScript(() => {
    const connection = Object.assign(new EventTarget(), { type: 'cellular' });
    Object.defineProperty(navigator, 'connection', { value: connection });
  });
  await page.goto('/listen/recitation:31');
  await download(page, 1);
  await expect(listRow(page, 1)).toContainText('في انتظار شبكة واي فاي');
  await page.goto('/downloads');
  await expect(page.getByRole('switch', { name: 'التنزيل عبر واي فاي فقط' })).toBeChecked();
  await expect(downloadRow(page, 1)).toContainText('في انتظار شبكة واي فاي');
  expect(media.requests).toEqual([]);

  await page.evaluate(() => Object.assign(navigator.connection, { type: 'wifi' }).dispatchEvent(new Event('change')));
  await expectDone(downloadRow(page, 1));
  await page.getByRole('switch').press('Space');
  await expect(page.getByRole('switch')).not.toBeChecked();
  await expect(shownText(page, /^المساحة المستخدمة: ٣٥٤\sك.ب$/)).toBeVisible();
});

test.describe('from a reciter’s list', () => {
  test.beforeEach(({ page }) => page.goto('/listen/recitation:31'));

  test('a cut body, a web page, a wrong redirect and a 404 fail, each with its reason', async ({ page, media }) => {
    const faults = [
      [{ cutAt: 400 }, 'انقطع الاتصال بالخادم'],
      [{ status: 200, type: 'audio/mpeg' }, 'وصل من الخادم ملف غير صحيح'],
      [{ redirect: recitationPath('shuraim', 112) }, 'وصل من الخادم ملف غير صحيح'],
      [{ status: 404 }, 'الملف غير موجود في مصدره'],
      [{ redirect: '/hudhaifi/005.mp3' }, 'وصل من الخادم ملف غير صحيح'],
    ];
    media.put('/hudhaifi/005.mp3', OTHER);
    media.put(recitationPath('shuraim', 6), OTHER);
    faults.forEach(([fault], index) => media.misbehave(recitationPath('shuraim', index + 1), fault));
    for (const surah of [1, 2, 3, 4, 5, 6]) await download(page, surah);
    for (const [index, [, reason]] of faults.entries()) {
      await expect(button(listRow(page, index + 1), /^أعد تنزيل/)).toBeVisible(RETRIES);
      await expect(listRow(page, index + 1)).toContainText(reason);
    }
    await expectDone(listRow(page, 6));
    expect((await storedAudio(page)).filter(([, bytes]) => bytes.length > 400)).toHaveLength(1);

    media.misbehave(PATH, {});
    await button(listRow(page, 1), /^أعد تنزيل/).click();
    await expectDone(listRow(page, 1));
    expect((await storedAudio(page)).filter(([, bytes]) => bytes.equals(FATIHA))).toHaveLength(1);
  });

  test('a link that drops every 400 KB finishes 2.5 MB', async ({ page, media }) => {
    media.put(PATH, Buffer.concat(Array(7).fill(FATIHA)));
    media.misbehave(PATH, { cutAfter: 400_000 });
    await download(page, 1);
    await expectDone(listRow(page, 1));
    await expect(listRow(page, 1)).toContainText(/٢٫٥\sم.ب/);
  });

  test('twelve queued surahs outlast forty seconds of Wi-Fi that leads nowhere', async ({ page, media }) => {
    test.slow();
    const surahs = Array.from({ length: 12 }, (_, index) => index + 1);
    const setFault = (fault) => surahs.forEach((surah) => media.misbehave(recitationPath('shuraim', surah), fault));
    surahs.forEach((surah) => media.put(recitationPath('shuraim', surah), FATIHA));
    setFault({ noReply: true });
    for (const surah of surahs) await download(page, surah);
    await page.waitForTimeout(40_000);
    setFault({});
    // The list draws only the rows near the screen, and stands at the last one.
    for (const surah of surahs.reverse()) {
      await listRow(page, surah).scrollIntoViewIfNeeded();
      await expectDone(listRow(page, surah));
    }
  });

  test('a move to another host is followed', async ({ page, media }) => {
    const cdn = await serveMedia({ '/audio/saud-shuraim/r1/001.mp3': FATIHA });
    media.misbehave(PATH, { redirect: `${cdn.url}/audio/saud-shuraim/r1/001.mp3` });
    await download(page, 1);
    await expectDone(listRow(page, 1)).finally(cdn.close);
    await expectOnlyStored(page, FATIHA);
  });

  test('a host that forbids browsers is named as the reason at once', async ({ page, media }) => {
    media.misbehave(PATH, { noCors: true });
    await download(page, 1);
    await expect(listRow(page, 1)).toContainText('المصدر لا يسمح بالتنزيل في المتصفح');
    await expect(button(listRow(page, 1), /^أعد تنزيل/)).toBeVisible();
  });

  for (const [name, change, bytes, requests] of [
    ['goes on from where it was', () => {}, FATIHA, 2],
    ['starts again if Range is ignored', (media) => media.misbehave(PATH, { ignoreRange: true }), FATIHA, 3],
    [
      'starts again if the file changed',
      (media) => media.put(PATH, OTHER.subarray(0, FATIHA.length)),
      OTHER.subarray(0, FATIHA.length),
      3,
    ],
  ]) {
    test(`when the network returns, a download ${name}`, async ({ page, context, media }) => {
      await loseNetworkMidway(page, media);
      change(media);
      await context.setOffline(false);
      await expectDone(listRow(page, 1));
      await expectOnlyStored(page, bytes);
      expect(requestsFor(media, PATH)[1].range).toMatch(/^bytes=[1-9]\d*-$/);
      expect(requestsFor(media, PATH)).toHaveLength(requests);
    });
  }

  test('storage that fills midway is reported, and the download finishes once there is room', async ({
    page,
    media,
    server,
  }) => {
    media.misbehave(PATH, { holdAt: 1000, times: 1 });
    await download(page, 1);
    await expect(listRow(page, 1)).toContainText(/١\sك.ب من/);
    const session = await page.context().newCDPSession(page);
    const origin = server.url;
    const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
    await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage - 1 });
    media.release();
    await expect(listRow(page, 1)).toContainText('لا توجد مساحة تخزين كافية');
    await session.send('Storage.overrideQuotaForOrigin', { origin });
    // Coming back to the app looks at the free space again.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expectDone(listRow(page, 1));
    await expectOnlyStored(page, FATIHA);
  });

  test('a whole reciter runs three at a time, outlasts a kill, and is cancelled and deleted as one', async ({
    page,
    media,
  }) => {
    for (let surah = 2; surah <= 114; surah += 1) {
      media.put(recitationPath('shuraim', surah), OTHER);
      media.misbehave(recitationPath('shuraim', surah), { holdAt: 1000 });
    }
    const asked = () => [...new Set(media.requests.map(({ path }) => path).filter((path) => path.endsWith('.mp3')))];
    await button(page, 'نزّل الكل').click();
    await button(page, 'ابدأ التنزيل').click();
    await expect(button(page, 'نُزّل ١ من ١١٤')).toBeVisible();
    await expect.poll(asked).toHaveLength(4);

    const reopened = await killAndReopen(page);
    await reopened.goto('/downloads');
    await button(reopened, /سعود الشريم.*اكتمل ١ من ١١٤/).click();
    await expect(downloadRow(reopened, 4)).toContainText(/من ٣٧٥/);
    await expect(downloadRow(reopened, 5)).toContainText('في انتظار دوره');
    expect(asked()).toHaveLength(4);

    await button(reopened, 'ألغِ الباقي').click();
    await expect(reopened.getByTestId(/^download-/).filter({ visible: true })).toHaveCount(1);
    await expectOnlyStored(reopened, FATIHA);
    await button(reopened, 'احذف تنزيل سورة الفاتحة').click();
    await reopened.getByRole('button', { name: 'احذف', exact: true }).click();
    await expect(shownText(reopened, 'لا توجد تنزيلات بعد')).toBeVisible();
    expect(await storedAudio(reopened)).toEqual([]);
  });
});
