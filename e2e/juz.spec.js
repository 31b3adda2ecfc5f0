import { readFileSync } from 'node:fs';
import { expectAccessible } from './access.js';
import { ayah, button, expect, recitationPath, shownText, test, timingsPath } from './media.js';

const SHURAIM = 31;
// No long surah is at hand, so Shuraim's al-Fatiha stands in for two, with its time shared among their ayahs.
const FATIHA = readFileSync(`../shared/data/media${recitationPath('shuraim', 1)}`);
const { chapters } = JSON.parse(readFileSync(`../shared/data/reference/timings/read-${SHURAIM}.json`, 'utf8'));
const FATIHA_MS = chapters[0].aya_timing.at(-1).end_time;
const AYAH_COUNTS = { 2: 286, 3: 200 };
const endOf = (surah, number) => Math.round((FATIHA_MS * number) / AYAH_COUNTS[surah]);

const miniPlayer = (page) => page.getByTestId('mini-player').filter({ visible: true });
const sound = (page) =>
  page.evaluate(() => ({
    file: window.sound?.src.slice(-7),
    time: window.sound?.currentTime,
    paused: window.sound?.paused,
  }));

function serveSurah(media, folder, id, surah) {
  const rows = Array.from({ length: AYAH_COUNTS[surah] }, (_, at) => ({
    ayah: at + 1,
    start_time: endOf(surah, at),
    end_time: endOf(surah, at + 1),
  }));
  media.put(recitationPath(folder, surah), FATIHA);
  media.put(timingsPath(id, surah), JSON.stringify(rows));
}

test.beforeEach(async ({ page, media }) => {
  for (const surah of [2, 3]) serveSurah(media, 'shuraim', SHURAIM, surah);
  // The app's audio element is never in the document.
  await page.addInitScript(() => {
    window.starts = [];
    window.Audio = class extends Audio {
      constructor(source) {
        super(source);
        window.sound = this;
        this.addEventListener('play', () => window.starts.push([this.src.slice(-7), this.currentTime]));
      }
    };
  });
  await page.goto('/quran/112');
  await ayah(page, '112:1').click();
  await page.getByTestId('reciter').click();
  await page.getByRole('textbox').fill('الشريم');
  await page.getByTestId(`recitation:${SHURAIM}`).click();
  await expect(page.getByTestId('reciter')).toContainText('الشريم');
  await page.goto('/quran');
  await page.getByRole('radio', { name: 'الأجزاء' }).click();
});

test("juz 3 plays from 2:253 into the next surah in the user's voice, and stops after 3:92", async ({ page }) => {
  await page.getByTestId('play-juz-3').dblclick();
  await expect(miniPlayer(page)).toContainText(/سورة البقرة.*الجزء ٣، .*الشريم/);
  await expect(miniPlayer(page)).toContainText(/سورة آل عمران.*الجزء ٣، /);
  await expect(page.getByTestId('play-juz-3')).toHaveAccessibleName('أوقف مؤقتًا: الجزء ٣');
  await expect(miniPlayer(page)).not.toContainText('الجزء', { timeout: 40_000 });

  const { file, time, paused } = await sound(page);
  expect([file, paused]).toEqual(['003.mp3', true]);
  expect(Math.abs(time - endOf(3, 92) / 1000)).toBeLessThan(0.5);
  expect(await page.evaluate(() => window.starts)).toEqual([
    ['002.mp3', expect.closeTo(endOf(2, 252) / 1000, 0)],
    ['003.mp3', expect.closeTo(0, 0)],
  ]);
});

test('without timings for its end nothing plays, and the sheet offers another voice or the whole surahs', async ({
  page,
  media,
}) => {
  media.put(timingsPath(SHURAIM, 3), '[]');
  await page.getByTestId('play-juz-3').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/لا يتوفر الآن توقيت لآياتها بصوت .*الشريم/);
  await expect(button(sheet, 'استمع إليه بصوت الحصري')).toBeVisible();
  await expectAccessible(page);
  expect(await page.evaluate(() => window.starts)).toEqual([]);

  await button(sheet, 'استمع إلى سور الجزء كاملة').click();
  await expect.poll(() => page.evaluate(() => window.starts)).toEqual([['002.mp3', expect.closeTo(0, 0)]]);
  await button(miniPlayer(page), /^افتح المشغّل: سورة البقرة، سور الجزء ٣ كاملة/).click();
  await expect(shownText(page, 'غيّر القارئ لتسمع الجزء وحده')).toBeVisible();
  await expectAccessible(page);
});

test('another reciter goes on with the same juz, and stops at its end', async ({ page, media }) => {
  serveSurah(media, 'hudhaifi', 74, 2);
  await page.getByTestId('play-juz-2').click();
  await button(page, 'أوقف مؤقتًا: الجزء ٢').click({ delay: 400 });
  await button(miniPlayer(page), /^افتح المشغّل/).click();
  await button(page, 'غيّر القارئ').click();
  await page.getByRole('dialog').getByRole('textbox').fill('الحذيفي');
  await page.getByTestId('recitation:74').click();
  await expect.poll(() => page.evaluate(() => window.sound.src)).toContain('hudhaifi');
  await expect(button(page, 'اخرج من الجزء')).toBeVisible();
  await button(page, /^شغّل$/).filter({ visible: true }).click();
  await expect(button(page, 'اخرج من الجزء')).toBeHidden({ timeout: 40_000 });
  expect(Math.abs((await sound(page)).time - endOf(2, 252) / 1000)).toBeLessThan(0.5);
});
