import { doubleTextSize, expectAccessible, tabTo } from './access.js';
import { button, expect, shownText, test } from './app.js';
import { readAyahs } from './mushaf.js';
import { expectPage } from './page.js';

const card = (page, id) => page.getByTestId(`similar-${id.replace(':', '-')}`);
const marked = (page, id) => card(page, id).getByTestId('differing');
const baqarah = readAyahs(2);
const wordsOf = (ayah, from, to) => baqarah[ayah - 1].split(' ').slice(from, to).join(' ');

test('look-alikes are shown whole and together, with their places and the words that differ', async ({ page }) => {
  await page.goto('/similar/2/48');
  await expect(card(page, '2:48').getByTestId('compared-ayah')).toHaveText(`${baqarah[47]} ٤٨`);
  await expect(card(page, '2:123').getByTestId('compared-ayah')).toHaveText(`${baqarah[122]} ١٢٣`);
  await expect(marked(page, '2:48')).toHaveText([wordsOf(48, 11, 12), wordsOf(48, 13, 16)]);
  await expect(marked(page, '2:123')).toHaveText([wordsOf(123, 11, 12), wordsOf(123, 13, 15)]);
  await expect(card(page, '2:48')).toContainText(/سورة البقرة، الآية\s٤٨.*صفحة\s٧/);
  await expect(card(page, '2:123')).toContainText(/سورة البقرة، الآية\s١٢٣.*صفحة\s١٩/);
  await expect(card(page, '2:123')).toBeInViewport({ ratio: 0.99 });
  await expect.poll(() => card(page, '2:48').ariaSnapshot()).toMatch(/تختلف في: شفاعة، يؤخذ منها عدل/);
  await expectAccessible(page);

  await tabTo(page, button(page, /الآية\s١٢٣.*افتح في المصحف/));
  await page.keyboard.press('Enter');
  await expectPage(page, 19);
});

test('of several look-alikes each is shown once, and any can be set beside the ayah', async ({ page }) => {
  const cards = page.getByTestId(/^similar-/);
  const ids = () => cards.evaluateAll((all) => all.map((one) => one.dataset.testid));
  await page.goto('/similar/2/49?with=14:6');
  await expect(cards.nth(1)).toHaveAttribute('data-testid', 'similar-14-6');
  await page.getByRole('radio', { name: /الأعراف/ }).click();
  await expect.poll(ids).toEqual(['similar-2-49', 'similar-7-141', 'similar-14-6']);
  const theirs = readAyahs(7)[140].split(' ');
  await expect(marked(page, '7:141')).toHaveText([theirs[1], theirs[8]]);
  await expectAccessible(page);
});

test('identical ayahs show what follows each', async ({ page }) => {
  await page.goto('/similar/3/89?with=24:5');
  await expect(card(page, '3:89')).toContainText(readAyahs(3)[89]);
  await expect(card(page, '24:5')).toContainText(readAyahs(24)[5]);
  await expect(marked(page, '24:5')).toHaveCount(0);
});

test('an ayah with no look-alike says so, and so does a link to no ayah', async ({ page }) => {
  await page.goto('/similar/108/1');
  await expect(shownText(page, 'لا متشابهات لهذه الآية في قائمتنا')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/similar/2/287');
  await expect(shownText(page, /٢٨٦/)).toBeVisible();
  await expect(page.getByTestId(/^similar-/)).toHaveCount(0);
});

test('large text on a small phone is not cut', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTextSize(page);
  await page.goto('/similar/2/49');
  await expect(card(page, '14:6')).toBeAttached();
  const overflowing = await page
    .getByTestId(/^similar-/)
    .evaluateAll((all) => all.filter((one) => one.scrollWidth > one.clientWidth).length);
  expect(overflowing).toBe(0);
});
