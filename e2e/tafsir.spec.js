import { ayah, button, expect, shownText, test } from './app.js';

const tafsir = (page) => page.getByTestId('tafsir-text');
/** A test's first text waits for the library to be installed. */
const INSTALLING = { timeout: 60_000 };

test("the ayah's sheet leads to its tafsir, which turns, survives a reload and leads back", async ({ page }) => {
  await page.goto('/quran/2/255');
  await ayah(page, '2:255').click({ position: { x: 150, y: 20 } });
  const whole = await ayah(page, '2:255').textContent();
  await button(page, /^التفسير$/).click();
  await expect(tafsir(page)).toContainText('الله الذي لا يستحق الألوهية', INSTALLING);
  await expect(page.getByTestId('tafsir-ayah-2-255')).toHaveText(whole);
  await button(page, 'التالي').click();
  await expect(page).toHaveURL('/tafsir/2/256');
  await button(page, 'رجوع').click();
  await expect(ayah(page, '2:255')).toBeInViewport();

  await page.goto('/tafsir/2/286');
  await button(page, 'التالي').click();
  await expect(page).toHaveURL('/tafsir/3/1');
  await page.reload();
  await button(page, 'افتح الآية في المصحف').click();
  await expect(ayah(page, '3:1')).toBeInViewport();
  await expect(shownText(page, 'موضع قراءتك لم يتغير')).toBeVisible();
});

test('a sentence is shown whole, damage is admitted, and an ayah can be bookmarked', async ({ page }) => {
  await page.goto('/tafsir/55/1');
  await expect(tafsir(page)).toContainText(/^الرحمن \S+ الإنسان/, INSTALLING);
  await page.getByTestId('tafsir-ayah-55-2').click();
  await expect(page.getByRole('dialog')).toContainText('سورة الرحمن، الآية ٢');
  await button(page, 'ضع علامة').click();
  await button(page, 'احفظ العلامة').click();
  await expect(page.getByRole('alert')).toHaveText('حُفظت العلامة');

  await page.goto('/library/tafsir/tafsir:38:1');
  await expect(page.getByTestId('tafsir-damage')).toContainText('مضطرب');
  await expect(page).toHaveURL('/tafsir/38/1');
});

test('a search result opens the page', async ({ page }) => {
  await page.goto('/search?q=العليم ببواطن أمورهم وظواهرها');
  await page.getByTestId('result-tafsir:6:115').click();
  await expect(page).toHaveURL(/\/tafsir\/6\/115\?match=/);
  await expect(page.getByTestId('current-match').first()).toBeInViewport();
  await expect(tafsir(page)).toContainText('العليم ببواطن');
});

test('the choice of tafsir outlasts a reload, and a result opens its own at the match', async ({ page }) => {
  const work = (name) => page.getByRole('radio', { name, exact: true });
  await page.goto('/tafsir/2/255');
  await work('المختصر').click();
  await expect(tafsir(page)).toContainText('الحي حياة كاملة', INSTALLING);
  await page.reload();
  await expect(work('المختصر')).toBeChecked();

  await page.goto('/search?q=آخر تفسير سورة الكهف ولله الحمد');
  await page.getByTestId('result-tafsir:18:110:saadi').click({ timeout: 60_000 });
  await expect(work('السعدي')).toBeChecked();
  await expect(page.getByTestId('current-match').last()).toBeInViewport();
  await page.goto('/tafsir/2/255');
  await expect(work('المختصر')).toBeChecked();
});

test('a swipe turns the page either way, and an upward one scrolls it', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  async function swipe(across, down = 0) {
    const touch = (type, step) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: step === undefined ? [] : [{ x: 195 + across * step, y: 450 + down * step }],
      });
    await touch('touchStart', 0);
    for (let step = 1; step <= 8; step += 1) await touch('touchMove', step);
    await touch('touchEnd');
  }
  await page.goto('/tafsir/2/281');
  await expect(tafsir(page)).toBeVisible(INSTALLING);
  await swipe(20);
  await expect(page.getByTestId('tafsir-ayah-2-282')).toBeVisible();
  await swipe(0, -30);
  await expect.poll(() => page.getByTestId('library-page').evaluate((view) => view.scrollTop)).toBeGreaterThan(100);
  await swipe(-20);
  await expect(page).toHaveURL('/tafsir/2/281');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
