import { button, expect, test } from './app.js';
import { expectPage } from './page.js';

test.beforeEach(({ page }) => page.goto('/quran'));

test('the filter finds surah 7 however it is typed', async ({ page }) => {
  for (const typed of ['الاعراف', 'الأعراف', '7', '٧']) {
    await page.getByRole('textbox').fill('لا شيء');
    await expect(page.getByRole('status')).toContainText('لا توجد سورة');
    await page.getByRole('textbox').fill(typed);
    await expect(page.getByTestId(/^surah-/)).toHaveText([/٧الأعرافمكية، ٢٠٦ آيات/]);
  }
  await button(page, 'امسح البحث').click();
  await expect(page.getByTestId('surah-1')).toBeVisible();
});

test('a juz opens at its first ayah', async ({ page }) => {
  await page.getByRole('radio', { name: 'الأجزاء' }).click();
  await page.getByTestId('juz-4').click();
  await expect(page).toHaveURL('/page/62?ayah=3%3A93');
  await expect(page.getByTestId('marked-3-93').first()).toBeInViewport();
});

test('go to an ayah names each mistake, then goes', async ({ page }) => {
  await button(page, 'انتقل إلى').click();
  const sheet = page.getByRole('dialog');
  for (const [surah, number, message] of [
    ['115', '1', 'رقمها من ١ إلى ١١٤'],
    ['الان', '1', 'رقمها من ١ إلى ١١٤'],
    ['الأنف', '1', 'الأنفال أم الانفطار'],
    ['البقره', '٢٨٧', 'آيات سورة البقرة من ١ إلى ٢٨٦'],
  ]) {
    await sheet.getByLabel('اسم السورة أو رقمها').fill(surah);
    await sheet.getByLabel('رقم الآية').fill(number);
    await button(sheet, 'انتقل').click();
    await expect(sheet.getByRole('alert')).toContainText(message);
  }
  await sheet.getByLabel('رقم الآية').fill('۲۵۵');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('marked-2-255').first()).toBeInViewport();
});

test('go to a page refuses 605, and opens 42', async ({ page }) => {
  await button(page, 'انتقل إلى').click();
  await page.getByRole('radio', { name: 'صفحة' }).click();
  await page.getByLabel('رقم الصفحة').fill('605');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('من ١ إلى ٦٠٤');
  await page.getByLabel('رقم الصفحة').fill('٤٢');
  await page.keyboard.press('Enter');
  await expectPage(page, 42);
});

test('the filter and "go to" understand what search does', async ({ page }) => {
  await page.getByRole('textbox').fill('ياسين');
  await expect(page.getByTestId(/^surah-/)).toHaveText([/٣٦يس/]);
  await page.getByRole('textbox').fill('صفحة 700');
  await expect(page.getByRole('status')).toContainText('من ١ إلى ٦٠٤');
  await page.getByRole('textbox').fill('جزء عم');
  await page.getByTestId('go-to-juz:30').click();
  await expectPage(page, 582);

  await page.goto('/quran');
  await button(page, 'انتقل إلى').click();
  await page.getByRole('dialog').getByLabel('اسم السورة أو رقمها').fill('آية الكرسي');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('marked-2-255').first()).toBeInViewport();
});
