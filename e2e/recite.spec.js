import { doubleTextSize, expectAccessible, tabTo } from './access.js';
import { button, expect, shownText, tapAyah, test } from './media.js';
import { expectPage, line, word } from './page.js';

const wordsOn = (page, number) => page.getByTestId(new RegExp(`^line-${number}-`)).locator('span');
const hiddenCount = (page, number) =>
  wordsOn(page, number).evaluateAll(
    (words) => words.filter((each) => getComputedStyle(each).color === 'rgba(0, 0, 0, 0)').length,
  );
const expectHidden = (page, number, count) => expect.poll(() => hiddenCount(page, number)).toBe(count);
const placesOf = (page, number) =>
  wordsOn(page, number).evaluateAll((words) => words.map((each) => each.getBoundingClientRect().toJSON()));
const spoken = (page, text) => page.getByRole('status').filter({ hasText: text });

async function choose(page, control) {
  await tabTo(page, control);
  await page.keyboard.press('Enter');
}

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The taps carry their own times, 60 ms apart, so a busy machine cannot slow them. */
async function tapQuickly(page, points) {
  const session = await page.context().newCDPSession(page);
  const start = Date.now();
  const events = points.flatMap((point, at) =>
    ['mousePressed', 'mouseReleased'].map((type) => ({ type, ...point, timestamp: (start + 60 * at) / 1000 })),
  );
  await Promise.all(
    events.map((event) => session.send('Input.dispatchMouseEvent', { ...event, button: 'left', clickCount: 1 })),
  );
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-04T12:00:00Z'));

test('hiding, revealing and marking move no word, and leave the numbers in sight', async ({ page }) => {
  await page.goto('/hifz/page/604');
  await expectPage(page, 604);
  await expectAccessible(page);
  const places = await placesOf(page, 604);

  await button(page, /^سمِّع/).click();
  await expectHidden(page, 604, 58);
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/الصمد|الخناس/);
  expect(await placesOf(page, 604)).toEqual(places);
  await page.getByRole('switch', { name: /^الأوائل/ }).click();
  await expectHidden(page, 604, 58 - 15);
  await button(page, 'اكشف آية').click();
  await expectHidden(page, 604, 58 - 15 - 3);
  await line(page, 604, 3).locator('span').nth(1).tap();
  await expect(page.getByTestId('slip')).toBeVisible();
  expect(await placesOf(page, 604)).toEqual(places);
  await expectAccessible(page);
});

test('quick taps all count, but a double tap on one word is one tap', async ({ page }) => {
  await page.goto('/hifz/page/604?mode=revise');
  await expectHidden(page, 604, 58);
  const words = await Promise.all([0, 1, 2, 3].map((at) => centreOf(line(page, 604, 3).locator('span').nth(at))));
  await tapQuickly(page, [...words, words[3]]);
  await expectHidden(page, 604, 54);
  await tapQuickly(page, Array(10).fill(await centreOf(button(page, 'اكشف كلمة'))));
  await expectHidden(page, 604, 44);
  await expect(page.getByTestId('slip')).toHaveCount(0);
  await tapQuickly(page, words.slice(0, 3));
  await expect(page.getByTestId('slip')).toHaveCount(3);
});

test('a reveal changes its own line and no other', async ({ page }) => {
  await page.goto('/hifz/page/3?mode=revise');
  await button(page, 'اكشف كلمة').click();
  await expect(spoken(page, 'إن')).toBeAttached();
  await page.getByTestId('page-3').evaluate((leaf) => {
    window.changed = new Set();
    const note = ({ target }) => window.changed.add(target.closest('[data-testid^=line-]')?.dataset.testid);
    const watched = { subtree: true, childList: true, attributeFilter: ['style', 'class'] };
    new MutationObserver((changes) => changes.forEach(note)).observe(leaf, watched);
  });
  await button(page, 'اكشف كلمة').click();
  await expect(spoken(page, 'الذين')).toBeAttached();
  expect(await page.evaluate(() => [...window.changed])).toEqual(['line-3-1']);
});

test('by keyboard, a page is recited, marked and rated, and its slip shows on the next day', async ({ page }) => {
  await page.goto('/hifz/page/604?mode=revise');
  await expectHidden(page, 604, 58);
  for (const key of ['ArrowLeft', 'ArrowLeft', 'x', 'ArrowDown', 'ArrowDown', 'ArrowRight']) {
    await page.keyboard.press(key);
  }
  await expectHidden(page, 604, 54);
  await choose(page, button(page, 'الآية ١، خطأ اليوم: قل هو الله أحد'));
  await expect(page.getByRole('checkbox', { name: 'هو' })).toBeChecked();
  await page.keyboard.press('ArrowLeft');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expectHidden(page, 604, 54);

  await choose(page, button(page, 'أنهيت'));
  await expectHidden(page, 604, 0);
  await expectAccessible(page);
  await choose(page, button(page, 'جيد'));
  await expect(spoken(page, 'سُجّلت')).toBeAttached();
  await expectAccessible(page);

  await page.clock.setSystemTime('2027-01-05T12:00:00Z');
  await page.goto('/hifz/page/604');
  await expectHidden(page, 604, 58);
  await expect(line(page, 604, 3).getByTestId('earlierSlip')).toBeVisible();
  await expect(button(page, /^الآية ١، خطأ سابق.*: مخفية$/)).toBeAttached();
});

test('a range is learnt page by page, and a double tap records it once', async ({ page }) => {
  await page.goto('/hifz/page/603?from=111:4&to=112:2');
  await button(page, 'حفظتها').dblclick();
  await choose(page, button(page, /^إلى صفحة\s٦٠٤/));
  await expectPage(page, 604);
  await expect(page).toHaveURL(/^[^?]*\/hifz\/page\/604\?.*to=112%3A2/);
  await button(page, /^سمِّع/).click();
  await expectHidden(page, 604, 6);

  await button(page, 'الخيارات والعلامات').click();
  await expectAccessible(page);
  await button(page, 'الصفحة كلها').click();
  await expect(page).toHaveURL('/hifz/page/604?mode=learn');
});

test('the reader leads here, and the page leads to look-alikes and to a drill', async ({ page }) => {
  await page.goto('/quran/2/48');
  await tapAyah(page, '2:48');
  await button(page, 'حفظ وتسميع').click();
  await expectPage(page, 7);
  await word(page, 7, '٤٨').tap();
  await button(page, 'ابدأ من هذه الآية').click();
  await expect(shownText(page, 'للآية ٤٨ متشابهات').first()).toBeVisible();
  await button(page, 'متشابهات الآية ٤٨').click();
  await expect(page).toHaveURL('/similar/2/48');
  await page.goBack();

  await button(page, 'استمع وكرّر').click();
  await expect(page.getByRole('dialog')).toContainText('٤٨');
});

test('the page and every key fit a small phone with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTextSize(page);
  await page.goto('/hifz/page/3?mode=revise');
  await expectPage(page, 3);
  const labels = page.getByTestId('recite-bar').locator('[dir=auto]:not([aria-hidden])');
  await expect(labels).toHaveCount(6);
  for (const label of await labels.all()) {
    await expect(label).toBeInViewport({ ratio: 1 });
    expect(await label.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
  }
});

test('a phone on its side follows the words as they are revealed', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto('/hifz/page/3?mode=revise');
  await expect(line(page, 3, 1)).toBeInViewport();
  await tapQuickly(page, Array(11).fill(await centreOf(button(page, 'اكشف آية'))));
  await expect(line(page, 3, 15)).toBeInViewport();
});
