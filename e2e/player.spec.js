import { readFileSync } from 'node:fs';
import {
  ayah,
  button,
  expect,
  killAndReopen,
  recitationPath,
  shownText,
  storeSettings,
  tapAyah,
  test,
  timingsPath,
  touch,
} from './media.js';
import { expectPage } from './page.js';
import { expectTimingsSaved, exposeSound, pressMediaButton } from './sound.js';

const SHURAIM = 31;
const HUDHAIFI = 74;
const NAMES = { [SHURAIM]: 'الشريم', [HUDHAIFI]: 'الحذيفي' };
const FATIHA = readFileSync(`../shared/data/media${recitationPath('shuraim', 1)}`);
const FATIHA_STARTS = [2, 5.419, 8.957, 12.084, 14.91, 19.688, 23.303];

test.beforeEach(exposeSound);

const sound = (page) =>
  page.evaluate(() => {
    const { src, currentTime: time, paused, playbackRate: speed, preservesPitch } = window.sound ?? {};
    return { file: src?.replace(/.*(\/\w+\/\w+\.mp3)/, '$1'), time, paused, speed, preservesPitch };
  });
const time = async (page) => (await sound(page)).time;
const expectSound = (page, expected) => expect.poll(() => sound(page)).toMatchObject(expected);
const exactly = (page, name) => page.getByRole('button', { name, exact: true }).filter({ visible: true });
const miniPlayer = (page) => page.getByTestId('mini-player').filter({ visible: true });
const slider = (page) => page.getByRole('slider', { name: 'موضع التشغيل' });
const continueCard = (page) => page.getByTestId('continue-listening').filter({ visible: true });
const recited = (page) => page.locator('[aria-current=true]').getByTestId(/^ayah-/);
/** As the lock screen's seek bar does. */
const seekFromOutside = (page, seconds) => page.evaluate((to) => (window.sound.currentTime = to), seconds);

async function openSheet(page, id, reciter = SHURAIM) {
  await page.goto(`/quran/${id.replace(':', '/')}`);
  await tapAyah(page, id);
  await page.getByTestId('reciter').click();
  await page.getByRole('textbox').fill(NAMES[reciter]);
  await page.getByTestId(`recitation:${reciter}`).click();
  await expect(page.getByTestId('reciter')).toContainText(NAMES[reciter]);
}

async function playFrom(page, id) {
  await openSheet(page, id);
  await button(page, 'استمع من هنا').click();
  await expect(recited(page)).toHaveCount(1);
}

/** The full player, paused at the start of Shuraim's al-Fatiha. */
async function openPlayer(page) {
  await playFrom(page, '1:1');
  await exactly(page, 'أوقف مؤقتًا').click();
  await button(page, 'افتح المشغّل').click();
  await slider(page).press('Home');
  await expectSound(page, { time: 0, paused: true });
}

/** Surah 36 with made-up timings over a real file, for a surah that is longer than the screen. */
function serveLongSurah(media) {
  const rows = Array.from({ length: 83 }, (_, i) => ({ ayah: i + 1, start_time: i * 440, end_time: (i + 1) * 440 }));
  media.put(timingsPath(SHURAIM, 36), JSON.stringify(rows));
  media.misbehave(recitationPath('shuraim', 36), { redirect: recitationPath('shuraim', 1) });
}

/** Al-Baqarah with made-up timings over a real file, in which ayah 282 lasts from 3 s to 33 s. */
function serveLongAyah(media) {
  const startOf = (ayah) => (ayah <= 282 ? 3000 - (282 - ayah) * 10 : 33_000 + (ayah - 283) * 1000);
  const rows = Array.from({ length: 286 }, (_, i) => ({
    ayah: i + 1,
    start_time: startOf(i + 1),
    end_time: startOf(i + 2),
  }));
  media.put(timingsPath(SHURAIM, 2), JSON.stringify(rows));
  media.put(recitationPath('shuraim', 2), FATIHA);
}

/** Whether the line this far through a text lies inside whatever scrolls it. */
const isLineShown = (text, share) =>
  text.evaluate((element, part) => {
    let scroller = element;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    const [box, frame] = [element, scroller].map((one) => one.getBoundingClientRect());
    const line = box.top + part * box.height;
    return line >= frame.top && line <= frame.bottom;
  }, share);

async function download(page, surah) {
  await page.goto('/listen/recitation:31');
  const row = page.getByTestId(`recitation:31:${surah}`);
  await button(row, /^نزّل/).click();
  await expect(button(row, /^احذف/)).toBeVisible();
}

test.describe('in the Reader', () => {
  test("Shuraim's al-Fatiha is highlighted in step", async ({ page }) => {
    await openSheet(page, '1:1');
    await page.evaluate(() => {
      window.marks = [];
      new MutationObserver(() => {
        const id = document.querySelector('[aria-current=true] [data-testid^=ayah-]')?.dataset.testid;
        if (id && window.marks.at(-1)?.id !== id) window.marks.push({ id, time: window.sound.currentTime });
      }).observe(document.body, { subtree: true, attributeFilter: ['aria-current'] });
    });
    await button(page, 'استمع من هنا').click();
    await expect(recited(page)).toHaveAttribute('data-testid', 'ayah-1-7', { timeout: 45_000 });
    const marks = await page.evaluate(() => window.marks);
    expect(marks.map(({ id }) => id)).toEqual(FATIHA_STARTS.map((_, index) => `ayah-1-${index + 1}`));
    marks.slice(1).forEach((mark, index) => {
      expect(mark.time - FATIHA_STARTS[index + 1]).toBeGreaterThan(-0.1);
      expect(mark.time - FATIHA_STARTS[index + 1]).toBeLessThan(1.5);
    });
  });

  test('"play from here" sounds nothing before the ayah', async ({ page }) => {
    await playFrom(page, '1:7');
    await expect.poll(() => time(page)).toBeGreaterThan(FATIHA_STARTS[6] + 0.5);
    expect(await page.evaluate(() => window.sound.played.start(0))).toBeCloseTo(FATIHA_STARTS[6], 1);
  });

  test("Hudhaifi's timings are refused, so the surah plays from its start with no highlight", async ({ page }) => {
    await openSheet(page, '1:5', HUDHAIFI);
    await expect(button(page, 'استمع إلى السورة')).toBeVisible();
    await expect(button(page, /استمع من هنا|كرّر للحفظ/)).toHaveCount(0);
    await button(page, 'استمع إلى السورة').click();
    await expect.poll(() => time(page)).toBeGreaterThan(0.5);
    expect(await page.evaluate(() => window.sound.played.start(0))).toBe(0);
    await seekFromOutside(page, 15);
    await expect.poll(() => time(page)).toBeGreaterThan(16);
    await expect(recited(page)).toHaveCount(0);
  });

  test('sound timings over another reciter’s file are refused once its length is known', async ({ page, media }) => {
    media.misbehave(recitationPath('shuraim', 112), { redirect: recitationPath('hudhaifi', 112) });
    await openSheet(page, '112:3');
    await button(page, 'استمع من هنا').click();
    await expect(page.getByRole('alert')).toContainText('لذا تبدأ السورة من أولها');
    await tapAyah(page, '112:2');
    await expect(button(page, 'استمع إلى السورة')).toBeVisible();
  });

  test('opening an ayah asks no server anything for someone who has never listened', async ({ page, media }) => {
    await page.goto('/quran/1');
    await tapAyah(page, '1:2');
    await expect(button(page, 'استمع من هنا')).toBeEnabled();
    await expect(page.getByTestId('reciter')).toContainText('الحصري');
    await page.waitForTimeout(500);
    expect(media.requests).toEqual([]);
  });

  test('the page follows, lets the reader scroll away, and leads back', async ({ page, media }) => {
    serveLongSurah(media);
    await playFrom(page, '36:1');
    await expect(ayah(page, '36:18')).toBeInViewport({ timeout: 30_000 });
    await page.mouse.move(195, 400);
    // A hand turns the wheel many notches, and the browser drops one that meets a glide.
    for (let notch = 0; notch < 12; notch += 1) {
      await page.mouse.wheel(0, -600);
      await page.waitForTimeout(80);
    }
    await expect(button(page, 'عُد إلى الآية المتلوّة')).toBeVisible();
    const leftAt = await time(page);
    await expect.poll(() => time(page)).toBeGreaterThan(leftAt + 3);
    // The wheel has gone back past the surah's start.
    await expect(page).toHaveURL(/\/quran\/3[0-5]\//);

    await button(page, 'عُد إلى الآية المتلوّة').click();
    await expect(recited(page)).toBeInViewport();
    await expect(ayah(page, '36:60')).toBeInViewport({ timeout: 30_000 });
  });

  test('a turn of the wheel that the browser drops still stops the following', async ({ page, media }) => {
    serveLongSurah(media);
    await playFrom(page, '36:1');
    await expect(ayah(page, '36:18')).toBeInViewport({ timeout: 30_000 });
    await expect(async () => {
      await page
        .getByTestId(/^ayah-/)
        .last()
        .dispatchEvent('wheel', { deltaY: -100, bubbles: true });
      await expect(button(page, 'عُد إلى الآية المتلوّة')).toBeVisible({ timeout: 400 });
    }).toPass({ intervals: [0], timeout: 15_000 });
  });

  test('the page catches up after the full player, which also opens the Reader at the ayah', async ({
    page,
    media,
  }) => {
    serveLongSurah(media);
    await playFrom(page, '36:20');
    await exactly(page, 'أوقف مؤقتًا').click();
    await button(page, 'افتح المشغّل').click();
    await button(page, 'تقدّم ١٠ ثوانٍ').click();
    await exactly(page, 'رجوع').click();
    await expect(recited(page)).toBeInViewport();

    await button(page, 'افتح المشغّل').click();
    await button(page, 'تقدّم ١٠ ثوانٍ').click();
    await button(page, 'تابع في المصحف').click();
    await expect(shownText(page, 'موضع قراءتك لم يتغير')).toBeVisible();
    await expect(recited(page).last()).toBeInViewport();
    await expect(button(page, 'عُد إلى الآية المتلوّة')).toHaveCount(0);
  });

  test('a download keeps its timings for use offline', async ({ page, context, media }) => {
    await download(page, 1);
    await expectTimingsSaved(page);
    await openSheet(page, '1:4');
    await context.setOffline(true);
    await button(page, 'استمع من هنا').click();
    await expect(recited(page)).toHaveAttribute('data-testid', 'ayah-1-5');
    expect(media.requests.filter(({ path }) => path === timingsPath(SHURAIM, 1))).toHaveLength(1);
  });

  test('offline, "play from here" takes the reciter whose file is downloaded', async ({ page, context }) => {
    await download(page, 1);
    await expectTimingsSaved(page);
    await page.goto('/quran/1');
    await tapAyah(page, '1:4');
    await expect(page.getByTestId('reciter')).toContainText('الحصري');
    await context.setOffline(true);
    await expect(page.getByTestId('reciter')).toContainText(NAMES[SHURAIM]);
    await button(page, 'استمع من هنا').click();
    await expect(recited(page)).toHaveCount(1);
    await expect.poll(() => time(page)).toBeGreaterThan(FATIHA_STARTS[3] + 0.5);
    expect(await page.evaluate(() => window.sound.played.start(0))).toBeCloseTo(FATIHA_STARTS[3], 1);
  });

  test('the page and the full player follow inside an ayah that is longer than they are', async ({ page, media }) => {
    serveLongAyah(media);
    await storeSettings(page, { fontSize: 40 });
    await playFrom(page, '2:282');
    await exactly(page, 'أوقف مؤقتًا').click();
    const text = ayah(page, '2:282');
    async function expectToFollow(shown, share) {
      await seekFromOutside(page, 3 + 30 * share);
      await expect.poll(() => isLineShown(shown, share)).toBe(true);
    }
    await exactly(page, 'شغّل').click();
    await expect.poll(() => isLineShown(text, 0.4)).toBe(true);
    await exactly(page, 'أوقف مؤقتًا').click();
    await page.waitForTimeout(1000);
    await expectToFollow(text, 0.95);
    await page.waitForTimeout(1000);
    await expectToFollow(text, 0.1);

    await page.waitForTimeout(1000);
    await page.mouse.move(195, 400);
    await page.mouse.wheel(0, 1200);
    await button(page, 'عُد إلى الآية المتلوّة').click();
    await expect.poll(() => isLineShown(text, 0.1)).toBe(true);

    await button(page, 'افتح المشغّل').click();
    await expect.poll(() => isLineShown(page.getByTestId('recited-ayah'), 0.1)).toBe(true);
    await expectToFollow(page.getByTestId('recited-ayah'), 0.7);
  });

  test('the Reader turns to the next surah with the recitation', async ({ page, media }) => {
    media.misbehave(recitationPath('shuraim', 109), { redirect: recitationPath('shuraim', 1) });
    await playFrom(page, '108:3');
    await expect(ayah(page, '109:1')).toBeVisible();
    await expectSound(page, { file: '/shuraim/109.mp3', paused: false });
  });

  test('the page follows the reciter into a surah that begins below it', async ({ page, media }) => {
    serveLongSurah(media);
    await storeSettings(page, { fontSize: 40 });
    await page.setViewportSize({ width: 390, height: 500 });
    media.misbehave(recitationPath('shuraim', 35), { redirect: recitationPath('shuraim', 1) });
    const rows = Array.from({ length: 45 }, (_, i) => ({ ayah: i + 1, start_time: i * 800, end_time: (i + 1) * 800 }));
    media.put(timingsPath(SHURAIM, 35), JSON.stringify(rows));
    await playFrom(page, '35:45');
    await expect(page).toHaveURL(/\/quran\/36\//);
    await expect(ayah(page, '36:12')).toBeInViewport({ timeout: 30_000 });
    await expect(button(page, 'عُد إلى الآية المتلوّة')).toHaveCount(0);
  });

  test('the tafsir track covers the ayah, and its one gap is admitted', async ({ page }) => {
    await page.goto('/quran/16/80');
    await tapAyah(page, '16:80');
    await expect(shownText(page, 'ليس فيه مقطع لهذه الآية')).toBeVisible();
    await expect(button(page, 'تفسير صوتي: تفسير السعدي')).toBeEnabled();
    await page.goto('/quran/16/90');
    await tapAyah(page, '16:90');
    await button(page, 'تفسير صوتي').click();
    await expect(page.getByTestId('mini-player').filter({ visible: true })).toContainText('٩٠');
    await expect.poll(() => time(page)).toBeGreaterThan(0);
  });
});

test('the page plays from its first ayah, turns with the reciter, and stays where the reader turns it', async ({
  page,
  media,
}) => {
  serveLongSurah(media);
  await storeSettings(page, { view: 'page' });
  await openSheet(page, '36:1');
  await page.goto('/page/441');
  await exactly(page, 'استمع').click();
  await expect(page.getByTestId(/^recited-36-/).first()).toBeInViewport();
  expect(await page.evaluate(() => window.sound.played.start(0))).toBeCloseTo(12 * 0.44, 1);
  await exactly(page, 'أوقف مؤقتًا').click();
  await seekFromOutside(page, 27.5 * 0.44);
  await expectPage(page, 442);
  await expect(page.getByTestId('recited-36-28')).toHaveCount(2);

  await page.keyboard.press('ArrowRight');
  await expectPage(page, 441);
  await seekFromOutside(page, 41.5 * 0.44);
  await expect(page.getByTestId('recited-36-28')).toHaveCount(0);
  await expectPage(page, 441);
  await button(page, 'عُد إلى الآية المتلوّة').click();
  await expectPage(page, 443);
});

test.describe('the full player', () => {
  test('the seek bar runs from the right, by touch, mouse and keyboard', async ({ page }) => {
    await openPlayer(page);
    const duration = Number(await slider(page).getAttribute('aria-valuemax'));
    const box = await slider(page).boundingBox();
    const at = (share) => ({ x: box.x + box.width * (1 - share), y: box.y + box.height / 2 });
    const expectAt = (seconds) => expect.poll(() => time(page)).toBeCloseTo(seconds, 0);

    await touch(page, [at(0.1), at(0.3), at(0.5), at(0.75)]);
    await expectAt(0.75 * duration);
    await page.mouse.click(at(0.25).x, at(0.25).y);
    await expectAt(0.25 * duration);
    await slider(page).press('ArrowLeft');
    await expectAt(0.25 * duration + 10);
    await slider(page).press('Home');
    await button(page, 'تقدّم ١٠ ثوانٍ').click();
    await button(page, 'تقدّم ١٠ ثوانٍ').click();
    await button(page, 'ارجع ١٠ ثوانٍ').click();
    await expectAt(10);
    await expect(slider(page)).toHaveAttribute('aria-valuetext', 'بعد ١٠ ثوانٍ، من ٣٧ ثانية');
  });

  test('speed keeps the pitch, repeat-one starts again, and the system is told the title', async ({ page }) => {
    await openPlayer(page);
    await page.getByRole('radio', { name: 'سرعة ١٫٥' }).click();
    await page.getByRole('switch', { name: 'تكرار المقطع' }).click();
    await slider(page).press('End');
    await exactly(page, 'شغّل').click();
    await expect.poll(() => time(page).then((seconds) => seconds > 1 && seconds < 20)).toBe(true);
    await expectSound(page, { file: '/shuraim/001.mp3', paused: false, speed: 1.5, preservesPitch: true });
    expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toBe('سورة الفاتحة');

    await page.evaluate(() => window.sound.pause());
    await expect(exactly(page, 'شغّل')).toBeVisible();
  });

  test('the sleep timer pauses while timers are frozen', async ({ page }) => {
    await openPlayer(page);
    await exactly(page, 'شغّل').click();
    await button(page, 'مؤقّت النوم').click();
    await button(page, 'بعد ١٥ دقيقة').click();
    await expect(button(page, 'مؤقّت النوم: بعد ١٥ دقيقة')).toBeVisible();
    await page.evaluate(() => {
      for (let id = setTimeout(() => {}); id > 0; id -= 1) clearTimeout(id);
      window.setTimeout = window.setInterval = () => 0;
      const RealDate = Date;
      window.Date = class extends RealDate {
        constructor() {
          super(RealDate.now() + 15 * 60_000);
        }
      };
    });
    await expectSound(page, { paused: true, file: '/shuraim/001.mp3' });
  });

  test('another reciter takes over, and sounds only if the player was on', async ({ page }) => {
    async function choose(reciter) {
      await exactly(page, 'غيّر القارئ').click();
      await page.getByRole('textbox').fill(NAMES[reciter]);
      await page.getByTestId(`recitation:${reciter}`).click();
    }
    await openPlayer(page);
    await choose(HUDHAIFI);
    await expect(page.getByText(NAMES[HUDHAIFI]).filter({ visible: true })).toHaveCount(1);
    await expect(slider(page)).not.toHaveAttribute('aria-valuemax', /^(0|37)$/);
    await expectSound(page, { file: '/hudhaifi/001.mp3', paused: true, time: 0 });
    await exactly(page, 'شغّل').click();
    await choose(SHURAIM);
    await expectSound(page, { file: '/shuraim/001.mp3', paused: false });
  });

  test('the picker finds a reciter by a fuller name than the catalog has', async ({ page }) => {
    await openPlayer(page);
    await exactly(page, 'غيّر القارئ').click();
    await page.getByRole('textbox').fill('مشاري راشد العفاسي');
    await expect(page.getByTestId(/^recitation:/).first()).toContainText('مشاري العفاسي');
  });

  test('a tafsir track opens the Reader at its first ayah', async ({ page }) => {
    await page.goto('/quran/2/255');
    await tapAyah(page, '2:255');
    await button(page, 'تفسير صوتي').click();
    await button(page, 'افتح المشغّل').click();
    await button(page, 'تابع في المصحف').click();
    await expect(page).toHaveURL(/\/quran\/2\/253\?visit/);
  });

  test('Home shows the place that a tap begins at', async ({ page }) => {
    await playFrom(page, '1:1');
    await exactly(page, 'أوقف مؤقتًا').click();
    await seekFromOutside(page, 29.5);
    await exactly(page, 'رجوع').click();
    await expect(continueCard(page)).toContainText('٠:٢٩ من ٠:٣٧');
    const reopened = await killAndReopen(page);
    await expect(continueCard(reopened)).toContainText('من البداية');
    await continueCard(reopened).click();
    await expect.poll(() => time(reopened)).toBeGreaterThan(0.5);
    expect(await reopened.evaluate(() => window.sound.played.start(0))).toBe(0);
  });

  test('a surah that begins by itself offers the place where it was left', async ({ page, media }) => {
    media.put(recitationPath('shuraim', 2), Buffer.concat(Array(20).fill(FATIHA)));
    await page.goto('/listen/recitation:31');
    await button(page, /^شغّل: سورة البقرة/).click();
    await expect.poll(() => time(page)).toBeGreaterThan(0);
    await exactly(page, 'أوقف مؤقتًا').click();
    await seekFromOutside(page, 200);
    await page.evaluate(
      () => window.sound.seeking && new Promise((resolve) => window.sound.addEventListener('seeked', () => resolve())),
    );
    await button(page, /^شغّل: سورة الفاتحة/).click();
    await expectSound(page, { file: '/shuraim/001.mp3', paused: false });
    await button(page, 'افتح المشغّل').click();
    await expect(slider(page)).toHaveAttribute('aria-valuemax', '37');
    await slider(page).press('End');
    await button(page, 'تابع من حيث توقفت (٣:٢٠)').click();
    await expect.poll(() => time(page)).toBeGreaterThan(200);
    await expect(button(page, 'تابع من حيث توقفت')).toHaveCount(0);
  });

  test('after a kill, the link offers to continue from the saved position', async ({ page }) => {
    await playFrom(page, '1:5');
    await exactly(page, 'أوقف مؤقتًا').click();
    const pausedAt = Math.floor(await time(page));
    await page.waitForTimeout(1500);
    const reopened = await killAndReopen(page);
    await reopened.goto('/player');
    await expect(shownText(reopened, 'لا يوجد مقطع قيد التشغيل')).toBeVisible();
    await continueCard(reopened).click();
    await expect.poll(() => time(reopened)).toBeGreaterThan(pausedAt + 0.5);
    const resumedAt = await reopened.evaluate(() => window.sound.played.start(0));
    expect(Math.abs(resumedAt - pausedAt)).toBeLessThanOrEqual(1);
  });
});

test('a failed stream offers a retry', async ({ page, media }) => {
  media.misbehave(recitationPath('shuraim', 1), { status: 503 });
  await openSheet(page, '1:3');
  await button(page, 'استمع من هنا').click();
  await expect(page.getByRole('alert')).toHaveText('تعذّر تشغيل هذا المقطع');
  media.misbehave(recitationPath('shuraim', 1), {});
  await button(page, 'أعد المحاولة').click();
  await expect(recited(page)).toHaveAttribute('data-testid', 'ayah-1-3');
  await button(page, 'أغلق المشغّل').click();
  await expect(page.getByTestId('mini-player')).toHaveCount(0);
  await expectSound(page, { paused: true });
});

test("the system's buttons retry, pause, and go to the next and previous surah", async ({ page, media }) => {
  media.put(recitationPath('shuraim', 2), FATIHA);
  media.misbehave(recitationPath('shuraim', 1), { status: 503 });
  await page.goto('/listen/recitation:31');
  await button(page.getByTestId('recitation:31:1'), /^شغّل/).click();
  await expect(page.getByRole('alert')).toHaveText('تعذّر تشغيل هذا المقطع');
  media.misbehave(recitationPath('shuraim', 1), {});
  await pressMediaButton(page, 'play');
  await expect.poll(() => time(page)).toBeGreaterThan(0);

  await pressMediaButton(page, 'nexttrack');
  await expectSound(page, { file: '/shuraim/002.mp3', paused: false });
  await expect.poll(() => time(page)).toBeGreaterThan(0);
  expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toBe('سورة البقرة');
  await pressMediaButton(page, 'pause');
  await expect(exactly(miniPlayer(page), 'شغّل')).toBeVisible();
  await seekFromOutside(page, 20);
  await page.evaluate(
    () => window.sound.seeking && new Promise((resolve) => window.sound.addEventListener('seeked', () => resolve())),
  );
  await pressMediaButton(page, 'previoustrack');
  await expectSound(page, { file: '/shuraim/002.mp3', time: 0, paused: true });
  await pressMediaButton(page, 'previoustrack');
  await expectSound(page, { file: '/shuraim/001.mp3', paused: false });
});

test.describe('on a failing network', () => {
  const PATH = recitationPath('shuraim', 1);

  /** A long file that stops arriving. Chromium starts only once it has about a megabyte. */
  async function playUntilSilent(page, media) {
    media.put(PATH, Buffer.concat(Array(20).fill(FATIHA)));
    media.misbehave(PATH, { holdAt: 3 * FATIHA.length });
    await page.clock.install();
    await page.goto('/listen/recitation:31');
    await button(page, /^شغّل: سورة الفاتحة/).click();
    await expect(exactly(page, 'أوقف مؤقتًا')).toHaveAttribute('aria-busy', 'false');
    await page.evaluate(() => (window.sound.playbackRate = 16));
    // At this speed there are brief waits before the real one.
    let stoppedAt;
    await expect(async () => {
      stoppedAt = await time(page);
      await page.waitForTimeout(1000);
      expect(await time(page)).toBe(stoppedAt);
    }).toPass({ timeout: 30_000 });
    await expect(exactly(page, 'أوقف مؤقتًا')).toHaveAttribute('aria-busy', 'true');
    expect(stoppedAt).toBeGreaterThan(5);
    return stoppedAt;
  }

  async function expectToGoOn(page, stoppedAt) {
    await expect.poll(() => time(page)).toBeGreaterThan(stoppedAt + 0.5);
    await expectSound(page, { paused: false, speed: 1 });
    expect(await page.evaluate(() => window.sound.played.start(0))).toBeLessThanOrEqual(stoppedAt);
  }

  test('a stream that stalls shows the wait, and reconnects by itself', async ({ page, media }) => {
    const stoppedAt = await playUntilSilent(page, media);
    media.misbehave(PATH, {});
    await page.clock.fastForward(20_000);
    await expectToGoOn(page, stoppedAt);
    expect(await page.evaluate(() => window.sound.played.start(0))).toBeGreaterThan(5);
  });

  test('a stream that was downloaded meanwhile goes on from the file', async ({ page, context, media }) => {
    media.put(PATH, Buffer.concat(Array(20).fill(FATIHA)));
    media.misbehave(PATH, { holdAt: 3 * FATIHA.length, times: 1 });
    await page.goto('/listen/recitation:31');
    const row = page.getByTestId('recitation:31:1');
    await button(row, /^شغّل/).click();
    // A download that ends while the stream is still starting takes over at once, from the beginning.
    await expect.poll(() => time(page)).toBeGreaterThan(1);
    await expect(exactly(page, 'أوقف مؤقتًا')).toHaveAttribute('aria-busy', 'false');
    await button(row, /^نزّل/).click();
    await expect(button(row, /^احذف/)).toBeVisible();
    await context.setOffline(true);
    await page.evaluate(() => (window.sound.playbackRate = 16));
    await expect
      .poll(() => sound(page), { timeout: 30_000 })
      .toMatchObject({ file: expect.stringMatching(/^blob:/), paused: false });
    await expect
      .poll(() => page.evaluate(() => window.sound.played.length && window.sound.played.start(0)))
      .toBeGreaterThan(5);
    await expect(miniPlayer(page)).toContainText('سعود الشريم');
  });

  test('in a tunnel it says that it is offline, and goes on after it', async ({ page, context, media }) => {
    const stoppedAt = await playUntilSilent(page, media);
    await context.setOffline(true);
    await page.clock.fastForward(20_000);
    await expect(miniPlayer(page)).toContainText('غير متاح دون اتصال');
    media.misbehave(PATH, {});
    await context.setOffline(false);
    await expectToGoOn(page, stoppedAt);
    await expect(miniPlayer(page)).toContainText('سعود الشريم');
  });
});
