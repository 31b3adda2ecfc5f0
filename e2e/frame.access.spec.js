import { doubleTextSize, expectAccessible, tabTo } from './access.js';
import { ayah, button, expect, tab, test } from './app.js';

test('the page for a wrong link is accessible', async ({ page }) => {
  await page.goto('/nowhere');
  await expect(page.getByRole('status')).toBeVisible();
  await expectAccessible(page);
});

test('the keyboard reaches a tab, flips a switch, and stays inside a sheet until Escape', async ({ page }) => {
  await page.goto('/');
  await tabTo(page, tab(page, 'أنا'));
  await page.keyboard.press('Enter');
  const wifiOnly = page.getByRole('switch').first();
  await tabTo(page, wifiOnly);
  await expect(wifiOnly).toBeChecked();
  await page.keyboard.press('Space');
  await expect(wifiOnly).not.toBeChecked();

  const opener = button(page, /امسح/);
  await tabTo(page, opener);
  await page.keyboard.press('Enter');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeVisible();
  await expectAccessible(page);
  for (const key of [...Array(6).fill('Tab'), ...Array(6).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});

test('the focus follows a page that opens, returns to its opener, and never enters a covered tab', async ({ page }) => {
  await page.goto('/quran');
  await tab(page, 'أنا').click();
  await tabTo(page, button(page, 'الخصوصية'));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'الخصوصية' })).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(button(page, 'الخصوصية')).toBeFocused();
  for (let presses = 0; presses < 40; presses += 1) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
});

test("text follows the browser's font size", async ({ page }) => {
  await doubleTextSize(page);
  await page.goto('/quran/2');
  await expect(ayah(page, '2:1')).toHaveCSS('font-size', '52px');
});
