import { expectAccessible } from './access.js';
import { ayah, button, expect, expectOnTop, killAndReopen, scrollTo, storeSettings, tab, test } from './app.js';

const segment = (page, name) => page.getByRole('radio', { name });

test('ten look-ups and a Friday reading cost no place, even after a kill, and reading on adds none', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/quran/2/100');
  await expect(ayah(page, '2:100')).toBeVisible();
  await page.clock.runFor(31_000);
  await button(page, 'رجوع').click();
  await tab(page, 'القرآن').click();
  for (const surah of [3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 18]) {
    await page.getByRole('textbox').fill(String(surah));
    await page.getByTestId(`surah-${surah}`).click();
    await expect(ayah(page, `${surah}:1`)).toBeVisible();
    if (surah !== 18) await button(page, 'رجوع').click();
  }
  await scrollTo(page, '18:10');
  await expect(page).toHaveURL('/quran/18/10');
  await page.clock.runFor(31_000);
  // The browser writes to its disk a moment later.
  await page.waitForTimeout(1000);

  const reopened = await killAndReopen(page);
  await expect(reopened.getByTestId('continue-reading')).toContainText('سورة الكهف، الآية ١٠');
  await expect(reopened.getByTestId(/^place-/)).toHaveText(['البقرةالآية ١٠٠']);
  await expectAccessible(reopened);
  await reopened.getByTestId('place-2-100').click();
  await expectOnTop(reopened, '2:100');
  await scrollTo(reopened, '2:103');
  await expect(reopened).toHaveURL('/quran/2/103');
  await button(reopened, 'رجوع').click();

  await tab(reopened, 'القرآن').click();
  await segment(reopened, 'مواضعي').click();
  await expect(reopened.getByTestId(/^recent-/)).toHaveText([/البقرة.*الآية ١٠٣/, /الكهف.*الآية ١٠،/]);
  await expectAccessible(reopened);
  await reopened.getByTestId('recent-18-10').click();
  await expectOnTop(reopened, '18:10');
});

test("at 320 px the index's lists are accessible, and a quarter shows its ayah's words and opens there", async ({
  page,
}) => {
  await storeSettings(page, { view: 'flow' });
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/quran');
  await segment(page, 'مواضعي').click();
  await expect(page.getByRole('status')).toContainText('لا توجد مواضع بعد');
  await segment(page, 'الأجزاء').click();
  await expect(button(page, /^شغّل: الجزء ٢$/)).toBeVisible();
  await expectAccessible(page);

  await segment(page, 'الأحزاب').click();
  const quarter = page.getByTestId('quarter-3');
  await expect(quarter).toHaveAccessibleName(/^نصف الحزب ١ صفحة.٧ سورة البقرة، الآية ٤٤ [ء-ي ]+$/);
  await expectAccessible(page);
  const [, words] = (await quarter.textContent()).match(/٤٤(.{20,}?)\u00a0…/);
  await quarter.click();
  await expectOnTop(page, '2:44');
  expect((await ayah(page, '2:44').textContent()).slice(0, words.length)).toBe(words);
});
