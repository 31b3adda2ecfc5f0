import { ayah, button, expect, shownText, test } from './app.js';

const tafsir = (page) => page.getByTestId('tafsir-text');

test("the ayah's sheet leads to its tafsir, which turns, survives a reload and leads back", async ({ page }) => {
  await page.goto('/quran/2/255');
  await ayah(page, '2:255').click({ position: { x: 150, y: 20 } });
  const whole = await ayah(page, '2:255').textContent();
  await button(page, /^التفسير$/).click();
  await expect(tafsir(page)).toContainText('الله الذي لا يستحق الألوهية');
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
  await expect(tafsir(page)).toContainText(/^الرحمن \S+ الإنسان/);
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
  await expect(page).toHaveURL('/tafsir/6/115');
  await expect(tafsir(page)).toContainText('العليم ببواطن');
});
