import { readFileSync } from 'node:fs';
import { doubleTextSize, expectAccessible } from './access.js';
import { button, expect, recitationPath, shownText, storeSettings, tapAyah, test, timingsPath } from './media.js';
import { expectTimingsSaved, exposeSound, pressMediaButton } from './sound.js';

const SHURAIM = 31;
/** Where the basmala and each ayah start, and where the last ends. Those of 113 are made up, over another real file. */
const EDGES = { 112: [0, 2.661, 4.662, 6.388, 8.598, 11.866], 113: [0, 2.656, 5.652, 8.047, 9, 10, 11.804] };

test.beforeEach(exposeSound);

// What the browser's own audio element does: a stretch for each file and each seek, with every report in it.
test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    window.stretches = [];
    window.Audio = class extends window.Audio {
      constructor(source) {
        super(source);
        this.begin(0);
        this.addEventListener('timeupdate', () => {
          const isRunning = !this.paused || this.ended;
          if (isRunning) window.stretches.at(-1).reports.push({ time: this.currentTime, muted: this.muted });
        });
      }
      begin(start) {
        // A download's address names no surah.
        window.stretches.push({ surah: Number(/(\d+)\.mp3/.exec(this.src)?.[1] ?? 112), start, reports: [] });
      }
      get currentTime() {
        return super.currentTime;
      }
      set currentTime(start) {
        this.begin(start);
        super.currentTime = start;
      }
    };
  }),
);

test.beforeEach(({ media }) => {
  const rows = EDGES[113]
    .slice(1)
    .map((end, ayah) => ({ ayah, start_time: 1000 * EDGES[113][ayah], end_time: 1000 * end }));
  media.put(timingsPath(SHURAIM, 113), JSON.stringify(rows));
  media.put(recitationPath('shuraim', 113), readFileSync(`../shared/data/media${recitationPath('shuraim', 108)}`));
});

const miniPlayer = (page) => page.getByTestId('mini-player').filter({ visible: true });
const recited = (page) => page.locator('[aria-current=true]').getByTestId(/^ayah-/);
const sound = (page) => page.evaluate(() => ({ paused: window.sound.paused, muted: window.sound.muted }));
const toggle = (page, name) => page.getByRole('switch', { name });

/** Such as "112:1-2", or "(112:1-2)" if it was muted. It must run from an ayah's very start to an ayah's end. */
function nameOf({ surah, start, reports }) {
  const edges = EDGES[surah];
  const first = edges.findIndex((edge) => Math.abs(edge - start) < 0.001);
  // The last report is the one that ended it, so however late that came, the one before is still inside.
  const last = edges.findLastIndex((edge) => edge <= reports.at(-2).time);
  const name = `${surah}:${first}${last === first ? '' : `-${last}`}`;
  if (reports.at(-1).time < edges[last + 1] - 0.2) return `${name} cut short`;
  if (new Set(reports.map(({ muted }) => muted)).size > 1) return `${name} partly muted`;
  return reports[0].muted ? `(${name})` : name;
}

async function expectPlayed(page, expected) {
  const played = () => page.evaluate(() => window.stretches.filter(({ reports }) => reports.length > 1));
  const isOver = async () => (await played()).length >= expected.split(' ').length && (await sound(page)).paused;
  await expect.poll(isOver, { timeout: 60_000 }).toBe(true);
  expect((await played()).map(nameOf).join(' ')).toBe(expected);
  expect(await sound(page)).toEqual({ paused: true, muted: false });
}

async function chooseReciter(page, id, name) {
  await page.getByTestId('reciter').click();
  await page.getByRole('textbox').fill(name);
  await page.getByTestId(`recitation:${id}`).click();
  await expect(page.getByTestId('reciter')).toContainText(name);
}

/** The form, for an ayah and some more after it. */
async function openForm(page, id, more) {
  await page.goto(`/quran/${id.replace(':', '/')}`);
  await tapAyah(page, id);
  await button(page, 'كرّر للحفظ').click();
  for (let added = 0; added < more; added += 1) await button(page, 'زد: إلى الآية').click();
}

async function openWithShuraim(page, id, more, drill) {
  await storeSettings(page, { drill: { times: 1, ...drill } });
  await openForm(page, id, more);
  await chooseReciter(page, SHURAIM, 'الشريم');
}

const start = (page) => button(page, 'ابدأ التكرار').click();

/** As the lock screen's button does. */
const pauseAtFirstSilence = (page) =>
  page.evaluate(() => {
    const timer = setInterval(() => window.sound?.muted && (window.sound.pause(), clearInterval(timer)), 20);
  });

/** As under a locked screen, from the next tap on. */
const freezeTimersAtTap = (page) =>
  page.evaluate(() => {
    const freeze = () => (window.setTimeout = window.setInterval = window.requestAnimationFrame = () => 0);
    window.addEventListener('click', freeze, { capture: true });
  });

const MODES = [
  ['each ayah, and the whole', '112:2', 1, { times: 2, rounds: 2 }, '112:2 112:2-3 112:3 112:2 112:2-3 112:3'],
  [
    'a silence after each ayah, and a longer one between rounds',
    '112:1',
    1,
    { rounds: 2, hasSilence: true, hasRoundSilence: true },
    '112:1 (112:1) 112:2 (112:2) (112:1-2) 112:1 (112:1) 112:2 (112:2)',
  ],
  ['cumulative', '112:1', 2, { isCumulative: true }, '112:1 112:1-2 112:1-3'],
  ['cumulative with silences', '112:1', 1, { isCumulative: true, hasSilence: true }, '112:1 (112:1) 112:1-2 (112:1-2)'],
  ['across surahs', '112:4', 1, { hasSilence: true }, '112:4 (112:4) 113:0-1 (113:0-1)'],
];

for (const [name, id, more, drill, expected] of MODES) {
  for (const isFrozen of [false, true]) {
    test(`${name}${isFrozen ? ', with timers frozen' : ''}`, async ({ page }) => {
      await openWithShuraim(page, id, more, drill);
      if (isFrozen) await freezeTimersAtTap(page);
      await start(page);
      await expectPlayed(page, expected);
    });
  }
}

test('offline it plays from a download', async ({ page, context }) => {
  await storeSettings(page, { drill: { times: 2, hasSilence: true } });
  await page.goto('/listen/recitation:31');
  await page.getByRole('textbox').fill('112');
  const row = page.getByTestId('recitation:31:112');
  await button(row, /^نزّل/).click();
  await expect(button(row, /^احذف/)).toBeVisible();
  await expectTimingsSaved(page);
  await openForm(page, '112:4', 1);
  await context.setOffline(true);
  await expect(shownText(page, 'هذه الآيات غير متاحة دون اتصال')).toBeVisible();
  await expect(button(page, 'ابدأ التكرار')).toBeDisabled();
  await button(page, 'أنقص: إلى الآية').click();
  await expect(page.getByTestId('reciter')).toContainText('الشريم');
  await start(page);
  await expectPlayed(page, '112:4 (112:4) 112:4 (112:4)');
});

test('the form is remembered, and the page and the players say where the drill is', async ({ page, media }) => {
  await openForm(page, '112:2', 0);
  await button(page, 'زد: عدد الجولات').click();
  await toggle(page, 'مهلة بعد كل آية').click();
  await expect(button(page, 'ابدأ التكرار')).toBeEnabled();
  expect(media.requests).toEqual([]);
  await chooseReciter(page, SHURAIM, 'الشريم');
  await expectAccessible(page);

  await openForm(page, '112:2', 1);
  await expect(toggle(page, 'مهلة بعد كل آية')).toBeChecked();
  await expect(page.getByTestId('reciter')).toContainText('الشريم');
  await pauseAtFirstSilence(page);
  await start(page);
  await expect(button(miniPlayer(page), /^شغّل$/)).toBeVisible();
  await expect(miniPlayer(page)).toContainText('سورة الإخلاص، الآية ٢دورك، المرة ١ من ٣، الجولة ١ من ٢');
  await expect(recited(page)).toHaveAttribute('data-testid', 'ayah-112-2');

  await button(page, 'افتح المشغّل').click();
  const place = page.getByTestId('drill');
  await expect(place).toContainText('دورك: الآية ٢');
  await expectAccessible(page);
  await button(page, 'تخطَّ المهلة').click();
  await expect(place).toContainText('المرة ٢ من ٣');
  expect(await sound(page)).toEqual({ paused: true, muted: false });
  await pressMediaButton(page, 'nexttrack');
  await expect(place).toContainText(/^الآية ٣.*المرة ١ من ٣/);

  await button(page, 'غيّر القارئ').click();
  await page.getByRole('textbox').fill('الحذيفي');
  await page.getByTestId('recitation:74').click();
  await expect(page.getByRole('alert')).toContainText('فبقي القارئ كما هو');
  await button(place, 'أنهِ التكرار').click();
  await expect(place).toHaveCount(0);
});

test('a page is chosen in one tap, and the next in another', async ({ page }) => {
  await openForm(page, '112:2', 0);
  const form = page.getByRole('dialog');
  await button(page, 'الصفحة كلها').click();
  await expect(form).toContainText(/من الآيةالإخلاص، صفحة ٦٠٤.*١.*إلى الآيةالناس، صفحة ٦٠٤.*٦/);
  await openForm(page, '1:3', 0);
  await button(page, 'الصفحة كلها').click();
  await button(page, 'أضف صفحة').press('Enter');
  await expect(form).toContainText(/من الآيةالفاتحة، صفحة ١.*إلى الآيةالبقرة، صفحة ٢.*٥/);
});

test('after a restart it is offered again, and goes on from the same play', async ({ page }) => {
  await openWithShuraim(page, '112:2', 1, { times: 2, hasSilence: true });
  await pauseAtFirstSilence(page);
  await start(page);
  await expect(button(miniPlayer(page), /^شغّل$/)).toBeVisible();
  await pressMediaButton(page, 'nexttrack');
  await pressMediaButton(page, 'nexttrack');
  await button(page, 'أغلق المشغّل').click();
  // The form reads it from the database, so by now it is stored.
  await tapAyah(page, '112:1');
  await button(page, 'كرّر للحفظ').click();
  const offer = page.getByTestId('unfinished-drill');
  await expect(offer).toContainText('سورة الإخلاص، الآية ٣، المرة ١ من ٢');
  await expectAccessible(page);

  await page.goto('/player');
  await offer.click();
  await expectPlayed(page, '112:3 (112:3) 112:3 (112:3)');
});

test('it says which reciters have timings, and will not start with one whose timings are wrong', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTextSize(page);
  await openForm(page, '112:2', 0);
  await page.getByTestId('reciter').click();
  await expect(page.getByTestId(/^recitation:/).nth(1)).toContainText(/الشريم.*تصلح للتكرار/);
  await page.getByRole('textbox').fill('الحذيفي');
  await expect(page.getByTestId('recitation:74')).not.toContainText('تصلح للتكرار');
  await page.getByTestId('recitation:74').click();
  await expect(shownText(page, 'لا يتوفر الآن توقيت لهذه الآيات')).toBeVisible();
  await expect(button(page, 'ابدأ التكرار')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'كرّر بصوت الحصري').click();
  await expect(page.getByTestId('reciter')).toContainText('الحصري');
});
